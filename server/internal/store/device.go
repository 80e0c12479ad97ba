package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// SaveDevice replaces the session's push token. A token that another session holds moves to this one.
func (s *Store) SaveDevice(ctx context.Context, device model.Device) error {
	return s.RunTransaction(ctx, func(tx *Store) error {
		if err := tx.DeleteSessionDevice(ctx, device.SessionID); err != nil {
			return err
		}
		return insertRows(tx.db.Clauses(clause.OnConflict{UpdateAll: true}), []model.Device{device})
	})
}

// HasDevice reports whether the push token is still registered to the user.
func (s *Store) HasDevice(ctx context.Context, userID uuid.UUID, token string) (bool, error) {
	deviceCount, err := countRows[model.Device](s.db.WithContext(ctx).Where("token = ? AND user_id = ?", token, userID))
	return deviceCount > 0, err
}

// DeleteSessionDevice deletes the session's push token, if it has one.
func (s *Store) DeleteSessionDevice(ctx context.Context, sessionID uuid.UUID) error {
	return deleteRows[model.Device](s.db.WithContext(ctx).Where("session_id = ?", sessionID))
}

// DeleteDevice deletes a push token, if it is registered.
func (s *Store) DeleteDevice(ctx context.Context, token string) error {
	return deleteRows[model.Device](s.db.WithContext(ctx).Where("token = ?", token))
}
