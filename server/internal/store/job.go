package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// isDueCondition spells out the state, so that a prepared statement can use the partial index.
const isDueCondition = "state = 'pending' AND next_attempt_at <= ?"

func (s *Store) selectOutbox(ctx context.Context, kind model.JobKind) *gorm.DB {
	return s.db.WithContext(ctx).Table(string(kind))
}

// InsertJobs inserts outbox rows of one type.
func InsertJobs[Row any](ctx context.Context, s *Store, rows []Row) error {
	return insertRows(s.db.WithContext(ctx), rows)
}

// GetJob returns the outbox row with the given id.
func GetJob[Row any](ctx context.Context, s *Store, id uuid.UUID) (Row, error) {
	return takeRow[Row](s.db.WithContext(ctx).Where("id = ?", id))
}

// ListDueJobIDs returns up to limit jobs that are due at now, longest overdue first.
func (s *Store) ListDueJobIDs(ctx context.Context, kind model.JobKind, now time.Time, limit int) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.selectOutbox(ctx, kind).
		Where(isDueCondition, now).
		Order("next_attempt_at").
		Limit(limit).
		Pluck("id", &ids).
		Error
	return ids, wrapError("list due "+string(kind), err)
}

// CountDueJobs counts the jobs that are due at now.
func (s *Store) CountDueJobs(ctx context.Context, kind model.JobKind, now time.Time) (int, error) {
	return countRows[model.Job](s.selectOutbox(ctx, kind).Where(isDueCondition, now))
}

// ClaimJob starts an attempt and postpones the job by lease, after which another worker may claim
// it. It returns a CodeNotFound error when the job is finished, claimed, not yet due or deleted.
func (s *Store) ClaimJob(
	ctx context.Context, reference model.JobReference, now time.Time, lease time.Duration,
) (model.Job, error) {
	return takeRow[model.Job](s.db.WithContext(ctx).Raw(`
		UPDATE ? SET attempt_count = attempt_count + 1, last_attempt_at = ?, next_attempt_at = ?
		WHERE id = ? AND `+isDueCondition+`
		RETURNING id, state, attempt_count, next_attempt_at, last_attempt_at`,
		clause.Table{Name: string(reference.Kind)}, now, now.Add(lease), reference.ID, now))
}

// FinishJobAttempt stores an attempt's outcome, unless a later attempt has claimed the job.
func (s *Store) FinishJobAttempt(ctx context.Context, kind model.JobKind, job model.Job) error {
	err := s.selectOutbox(ctx, kind).Where("id = ? AND attempt_count = ?", job.ID, job.AttemptCount).
		Updates(map[string]any{"state": job.State, "next_attempt_at": job.NextAttemptAt, "last_error": job.LastError}).
		Error
	return wrapError("finish attempt in "+string(kind), err)
}

// DeleteJob deletes an outbox row, or returns a CodeNotFound error.
func (s *Store) DeleteJob(ctx context.Context, reference model.JobReference) error {
	return deleteRow[model.Job](s.selectOutbox(ctx, reference.Kind).Where("id = ?", reference.ID))
}
