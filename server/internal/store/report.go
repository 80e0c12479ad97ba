package store

import (
	"context"

	"pawhail/server/internal/model"
)

// CreateReport inserts the report unless its id exists.
func (s *Store) CreateReport(ctx context.Context, report model.Report) error {
	_, err := insertOnce(s.db.WithContext(ctx), &report)
	return err
}

// ListReports returns up to limit reports, newest first.
func (s *Store) ListReports(ctx context.Context, limit int) ([]model.Report, error) {
	return findRows[model.Report](s.db.WithContext(ctx).Order("created_at DESC").Limit(limit))
}
