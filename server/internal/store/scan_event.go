package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pawhail/server/internal/model"
)

// ScanEventFilter selects scan events. LocatedSince keeps those with a location shared since then.
type ScanEventFilter struct {
	PetFilter
	LocatedSince *time.Time
	// WithDetails loads what GetScanEventDetail loads.
	WithDetails bool
}

func orderByCreation(query *gorm.DB) *gorm.DB {
	return query.Order("created_at, id")
}

func preloadScanDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Messages", orderByCreation).
		Preload("Deliveries", orderByCreation).
		Preload("Deliveries.BackupContact")
}

// ListScanEvents returns a page of scan events.
func (s *Store) ListScanEvents(
	ctx context.Context, filter ScanEventFilter, request model.PageRequest,
) (model.Page[model.ScanEvent], error) {
	query := s.filterByPet(ctx, filter.PetFilter)
	if filter.LocatedSince != nil {
		query = query.Where("location_shared_at >= ?", *filter.LocatedSince)
	}
	if filter.WithDetails {
		query = preloadScanDetails(query)
	}
	return findPage(query, request, "scanned_at", func(event model.ScanEvent) cursor {
		return cursor{event.ScannedAt, event.ID}
	})
}

// GetScanEvent returns one of the owner's scan events.
func (s *Store) GetScanEvent(ctx context.Context, ownerID, id uuid.UUID) (model.ScanEvent, error) {
	return takeRow[model.ScanEvent](s.filterByID(ctx, ownerID, id))
}

// GetScanEventDetail is GetScanEvent with Messages and Deliveries, oldest first.
func (s *Store) GetScanEventDetail(ctx context.Context, ownerID, id uuid.UUID) (model.ScanEvent, error) {
	return takeRow[model.ScanEvent](preloadScanDetails(s.filterByID(ctx, ownerID, id)))
}

// GetBrowserScanEvent returns the browser's latest event for the pet that either has the id eventID
// or began after scannedAfter.
func (s *Store) GetBrowserScanEvent(
	ctx context.Context, petID, browserID, eventID uuid.UUID, scannedAfter time.Time,
) (model.ScanEvent, error) {
	return takeRow[model.ScanEvent](s.db.WithContext(ctx).
		Where("pet_id = ? AND browser_id = ? AND (id = ? OR scanned_at > ?)", petID, browserID, eventID, scannedAfter).
		Order("scanned_at DESC"))
}

// InsertScanEvent inserts a new event.
func (s *Store) InsertScanEvent(ctx context.Context, event model.ScanEvent) error {
	return insertRows(s.db.WithContext(ctx), []model.ScanEvent{event})
}

// SaveScanEvent writes an event that was read under its pet's lock.
func (s *Store) SaveScanEvent(ctx context.Context, event model.ScanEvent) error {
	return saveRow(s.db.WithContext(ctx), &event)
}

// OpenRoutineScanEvents marks the events up to lastActivityAt that need no attention: those with no
// message, no location and no escalation.
func (s *Store) OpenRoutineScanEvents(ctx context.Context, ownerID uuid.UUID, lastActivityAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.ScanEvent{}).
		Where("owner_id = ? AND opened_at IS NULL AND last_activity_at <= ?", ownerID, lastActivityAt).
		Where("finder_message IS NULL AND NOT consent").
		Where("NOT EXISTS (SELECT FROM escalations WHERE scan_event_id = scan_events.id)").
		Update("opened_at", s.db.NowFunc()).Error
	return wrapError("open routine ScanEvent", err)
}
