package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// InsertEscalation keeps the event's existing escalation, so more activity does not postpone it.
func (s *Store) InsertEscalation(ctx context.Context, escalation model.Escalation) error {
	db := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true})
	return insertRows(db, []model.Escalation{escalation})
}

// GetEscalatedScanEvent returns the event that an escalation belongs to.
func (s *Store) GetEscalatedScanEvent(ctx context.Context, escalationID uuid.UUID) (model.ScanEvent, error) {
	return takeRow[model.ScanEvent](s.db.WithContext(ctx).
		Where("id = (SELECT scan_event_id FROM escalations WHERE id = ?)", escalationID))
}

// DeleteEscalation cancels the event's escalation, if it has one.
func (s *Store) DeleteEscalation(ctx context.Context, eventID uuid.UUID) error {
	return deleteRows[model.Escalation](s.db.WithContext(ctx).Where("scan_event_id = ?", eventID))
}
