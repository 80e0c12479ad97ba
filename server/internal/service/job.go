package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

const (
	externalCallTimeout = 10 * time.Second
	// jobLease is how long a job waits for its next attempt after its worker crashed.
	jobLease = externalCallTimeout + 5*time.Second
)

var (
	// persistentRetryDelays ride out a brief outage quickly and a long one for about two days.
	persistentRetryDelays = []time.Duration{
		2 * time.Second, 5 * time.Second, 10 * time.Second, 15 * time.Second, 30 * time.Second, 30 * time.Second,
		time.Minute, time.Minute, 2 * time.Minute, 5 * time.Minute, 10 * time.Minute, 30 * time.Minute,
		time.Hour, 3 * time.Hour, 6 * time.Hour, 12 * time.Hour, 24 * time.Hour,
	}
	chipSyncRetryDelays = []time.Duration{time.Minute, 10 * time.Minute, time.Hour, 6 * time.Hour}
)

type jobDefinition struct {
	// run makes one attempt. The invalidation, if any, is published once the outcome is stored.
	run         func(s *Service, ctx context.Context, id uuid.UUID) (*model.Invalidation, error)
	retryDelays []time.Duration
	// keepsRow is true where the owner sees the finished job.
	keepsRow bool
}

var jobDefinitions = map[model.JobKind]jobDefinition{
	model.JobDelivery:     {run: (*Service).sendDelivery, retryDelays: persistentRetryDelays, keepsRow: true},
	model.JobEscalation:   {run: (*Service).escalateAlert, retryDelays: persistentRetryDelays},
	model.JobChipSync:     {run: (*Service).syncChip, retryDelays: chipSyncRetryDelays, keepsRow: true},
	model.JobChipRemoval:  {run: (*Service).removeChip, retryDelays: persistentRetryDelays},
	model.JobFileDeletion: {run: (*Service).deleteFileVariants, retryDelays: persistentRetryDelays},
}

// RunJob makes one attempt at an outbox row and returns its new state. When the row is not due, it
// does nothing and returns "", so a duplicated task is harmless.
func (s *Service) RunJob(ctx context.Context, reference model.JobReference) (model.JobState, error) {
	job, err := s.Store.ClaimJob(ctx, reference, s.Now(), jobLease)
	if err != nil {
		return "", ignoreNotFound(err)
	}
	definition := jobDefinitions[reference.Kind]

	attemptCtx, cancel := context.WithTimeout(ctx, externalCallTimeout)
	invalidation, err := definition.run(s, attemptCtx, job.ID)
	cancel()
	// A job whose record was deleted during the attempt has nothing left to do.
	if err = ignoreNotFound(err); err != nil {
		s.Logger.WarnContext(
			ctx,
			"job attempt failed",
			"kind",
			reference.Kind,
			"id",
			job.ID,
			"attempt",
			job.AttemptCount,
			"error",
			err,
		)
	}
	job = applyOutcome(job, err, definition.retryDelays, s.Now())

	return job.State, s.runTransaction(ctx, func(tx *transaction) error {
		if invalidation != nil {
			tx.invalidateAfterCommit(invalidation.UserID, invalidation.Resource)
		}
		if job.State == model.JobSucceeded && !definition.keepsRow {
			return ignoreNotFound(tx.DeleteJob(ctx, reference))
		}
		return tx.FinishJobAttempt(ctx, reference.Kind, job)
	})
}

func applyOutcome(job model.Job, attemptErr error, retryDelays []time.Duration, now time.Time) model.Job {
	if attemptErr == nil {
		job.State = model.JobSucceeded
		return job
	}
	job.LastError = new(model.NormalizeLine(attemptErr.Error()))
	if errors.Is(attemptErr, model.ErrPermanent) || job.AttemptCount > len(retryDelays) {
		job.State = model.JobFailed
	} else {
		job.NextAttemptAt = now.Add(retryDelays[job.AttemptCount-1])
	}
	return job
}

// ListDueJobs returns up to limit due jobs of each kind.
func (s *Service) ListDueJobs(ctx context.Context, limit int) ([]model.JobReference, error) {
	var references []model.JobReference
	for _, kind := range model.JobKinds {
		ids, err := s.Store.ListDueJobIDs(ctx, kind, s.Now(), limit)
		if err != nil {
			return nil, err
		}
		for _, id := range ids {
			references = append(references, model.JobReference{Kind: kind, ID: id})
		}
	}
	return references, nil
}

func ignoreNotFound(err error) error {
	if model.HasCode(err, model.CodeNotFound) {
		return nil
	}
	return err
}
