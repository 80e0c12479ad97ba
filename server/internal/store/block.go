package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// excludeBlocked is the condition that userIDColumn has no block with the viewer, in either direction.
func excludeBlocked(userIDColumn string, viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(userIDColumn+` NOT IN (
		SELECT blocked_id FROM blocks WHERE blocker_id = ?
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?)`, viewerID, viewerID)
}

// GetVisibleUser returns a user who has no block with the viewer.
func (s *Store) GetVisibleUser(ctx context.Context, viewerID, id uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.db.WithContext(ctx).Where("id = ?", id).Where(excludeBlocked("id", viewerID)))
}

// ListBlockedUsers returns a page of the users whom blockerID has blocked.
func (s *Store) ListBlockedUsers(
	ctx context.Context, blockerID uuid.UUID, request model.PageRequest,
) (model.Page[model.User], error) {
	query := s.db.WithContext(ctx).Where("id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", blockerID)
	return findPage(query, request, "created_at", func(user model.User) cursor {
		return cursor{user.CreatedAt, user.ID}
	})
}

// CreateBlock inserts the block unless it exists.
func (s *Store) CreateBlock(ctx context.Context, block model.Block) error {
	return insertRows(s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}), []model.Block{block})
}

// DeleteBlock deletes the block, or returns a CodeNotFound error.
func (s *Store) DeleteBlock(ctx context.Context, block model.Block) error {
	return deleteRow[model.Block](s.db.WithContext(ctx).
		Where("blocker_id = ? AND blocked_id = ?", block.BlockerID, block.BlockedID))
}
