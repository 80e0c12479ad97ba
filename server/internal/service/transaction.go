package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

// afterCommitTimeout bounds what an unreachable Redis adds to a request.
const afterCommitTimeout = 500 * time.Millisecond

// transaction is a database transaction that collects the Redis calls to make once it commits.
type transaction struct {
	*store.Store
	jobs          []model.JobReference
	invalidations []model.Invalidation
}

func (tx *transaction) enqueueAfterCommit(kind model.JobKind, id uuid.UUID) {
	tx.jobs = append(tx.jobs, model.JobReference{Kind: kind, ID: id})
}

func (tx *transaction) invalidateAfterCommit(userID uuid.UUID, resource model.Resource) {
	tx.invalidations = append(tx.invalidations, model.Invalidation{UserID: userID, Resource: resource})
}

// runTransaction does not fail when Redis does: the worker finds due outbox rows by itself, and
// the app refetches when it reconnects or returns to the foreground.
func (s *Service) runTransaction(ctx context.Context, run func(tx *transaction) error) error {
	tx := &transaction{}
	err := s.Store.RunTransaction(ctx, func(txStore *store.Store) error {
		tx.Store = txStore
		return run(tx)
	})
	if err != nil {
		return err
	}

	// A finder who closes the page must not cancel the alert.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), afterCommitTimeout)
	defer cancel()
	var redisErr error
	for _, job := range tx.jobs {
		if redisErr = s.Queue.EnqueueJob(ctx, job); redisErr != nil {
			break
		}
	}
	for _, invalidation := range tx.invalidations {
		redisErr = errors.Join(redisErr, s.Publisher.PublishInvalidation(ctx, invalidation))
	}
	if redisErr != nil {
		s.Logger.WarnContext(ctx, "Redis call after commit failed", "error", redisErr)
	}
	return nil
}
