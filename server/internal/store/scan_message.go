package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// GetScanMessage returns the message with the given id.
func (s *Store) GetScanMessage(ctx context.Context, id uuid.UUID) (model.ScanMessage, error) {
	return takeRow[model.ScanMessage](s.db.WithContext(ctx).Where("id = ?", id))
}

// CreateScanMessage inserts the message once and returns what its event holds under that id.
func (s *Store) CreateScanMessage(ctx context.Context, message model.ScanMessage) (model.ScanMessage, error) {
	db := s.db.WithContext(ctx)
	isInserted, err := insertOnce(db, &message)
	if err != nil || isInserted {
		return message, err
	}
	return takeRow[model.ScanMessage](db.Where("id = ? AND scan_event_id = ?", message.ID, message.ScanEventID))
}

// ListBrowserScanMessages returns the messages of all of a browser's events for a pet, oldest first.
func (s *Store) ListBrowserScanMessages(ctx context.Context, petID, browserID uuid.UUID) ([]model.ScanMessage, error) {
	return findRows[model.ScanMessage](orderByCreation(s.db.WithContext(ctx).
		Where("scan_event_id IN (SELECT id FROM scan_events WHERE pet_id = ? AND browser_id = ?)", petID, browserID)))
}

// MarkScanMessagesRead sets ReadAt on the event's unread messages from sender, up to createdUntil.
func (s *Store) MarkScanMessagesRead(
	ctx context.Context, eventID uuid.UUID, sender model.MessageSender, createdUntil time.Time,
) error {
	err := s.db.WithContext(ctx).Model(&model.ScanMessage{}).
		Where("scan_event_id = ? AND sender = ? AND read_at IS NULL AND created_at <= ?", eventID, sender, createdUntil).
		Update("read_at", s.db.NowFunc()).Error
	return wrapError("mark ScanMessage read", err)
}
