package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// CreateSession inserts a session.
func (s *Store) CreateSession(ctx context.Context, session model.Session) error {
	return insertRows(s.db.WithContext(ctx), []model.Session{session})
}

// GetSession returns the session if it has not expired at now.
func (s *Store) GetSession(ctx context.Context, id uuid.UUID, now time.Time) (model.Session, error) {
	return takeRow[model.Session](s.db.WithContext(ctx).Where("id = ? AND expires_at > ?", id, now))
}

// RenewSession moves the session's expiry.
func (s *Store) RenewSession(ctx context.Context, id uuid.UUID, expiresAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.Session{}).Where("id = ?", id).Update("expires_at", expiresAt).Error
	return wrapError("renew Session", err)
}

// DeleteSession deletes the session and its device.
func (s *Store) DeleteSession(ctx context.Context, id uuid.UUID) error {
	return deleteRows[model.Session](s.db.WithContext(ctx).Where("id = ?", id))
}

// DeleteExpiredSessions keeps those with a device: an owner who has not opened the app for a long
// time must still get a push when the pet is found.
func (s *Store) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	return deleteRows[model.Session](s.db.WithContext(ctx).
		Where("expires_at <= ? AND NOT EXISTS (SELECT FROM devices WHERE session_id = sessions.id)", now))
}
