package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// GetUser returns the user with the given id.
func (s *Store) GetUser(ctx context.Context, id uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.db.WithContext(ctx).Where("id = ?", id))
}

// LockUser is GetUser with a lock that lasts until the transaction ends.
func (s *Store) LockUser(ctx context.Context, id uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.db.WithContext(ctx).Clauses(rowLock).Where("id = ?", id))
}

// GetUserByAuthSubject returns the user linked to a Google subject.
func (s *Store) GetUserByAuthSubject(ctx context.Context, subject string) (model.User, error) {
	return takeRow[model.User](s.db.WithContext(ctx).Where("auth_subject = ?", subject))
}

// GetOrCreateUser returns the user with user.Email, inserting user if there is none.
func (s *Store) GetOrCreateUser(ctx context.Context, user model.User) (model.User, error) {
	db := s.db.WithContext(ctx)
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&user).Error; err != nil {
		return model.User{}, wrapError("insert User", err)
	}
	return takeRow[model.User](db.Where("email = ?", user.Email))
}

// UpdateUser locks the user, lets apply change it, and writes it back.
func (s *Store) UpdateUser(ctx context.Context, id uuid.UUID, apply func(*model.User) error) (model.User, error) {
	var user model.User
	err := s.RunTransaction(ctx, func(tx *Store) (err error) {
		if user, err = tx.LockUser(ctx, id); err != nil {
			return err
		}
		if err := apply(&user); err != nil {
			return err
		}
		return saveRow(tx.db, &user)
	})
	return user, err
}

// DeleteUser deletes a user who has no pets or files left. Their other rows cascade.
func (s *Store) DeleteUser(ctx context.Context, id uuid.UUID) error {
	return deleteRow[model.User](s.db.WithContext(ctx).Where("id = ?", id))
}

// UnreadCounts are the numbers on the tab badges.
type UnreadCounts struct {
	Alerts   int
	Messages int
}

// GetUnreadCounts counts up to 100 of each, so that its cost does not grow with the account.
func (s *Store) GetUnreadCounts(ctx context.Context, userID uuid.UUID) (UnreadCounts, error) {
	return takeRow[UnreadCounts](s.db.WithContext(ctx).Raw(`
		SELECT
			(SELECT count(*) FROM (
				SELECT FROM scan_events WHERE owner_id = ? AND opened_at IS NULL LIMIT 100
			) AS unopened) AS alerts,
			(SELECT count(*) FROM (
				SELECT FROM messages WHERE to_id = ? AND NOT read AND ? LIMIT 100
			) AS unread) AS messages`,
		userID, userID, excludeBlocked("from_id", userID)))
}
