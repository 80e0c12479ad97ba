package model

import (
	"errors"
	"time"

	"github.com/google/uuid"
)

// JobKind names an outbox. The value is the name of its table.
type JobKind string

// Job kinds.
const (
	JobDelivery     JobKind = "deliveries"
	JobEscalation   JobKind = "escalations"
	JobChipSync     JobKind = "chip_syncs"
	JobChipRemoval  JobKind = "chip_removals"
	JobFileDeletion JobKind = "file_deletions"
)

// JobKinds lists every outbox. Escalations come first because they create deliveries.
var JobKinds = []JobKind{JobEscalation, JobDelivery, JobChipSync, JobChipRemoval, JobFileDeletion}

// JobState is the progress of an outbox row.
type JobState string

// Job states. Only deliveries are limited (over the SMS limit) or unavailable (no gateway).
const (
	JobPending     JobState = "pending"
	JobSucceeded   JobState = "succeeded"
	JobFailed      JobState = "failed"
	JobLimited     JobState = "limited"
	JobUnavailable JobState = "unavailable"
)

// ErrPermanent marks a job failure that a retry cannot fix.
var ErrPermanent = errors.New("permanent failure")

// Job holds the columns that every outbox table has.
type Job struct {
	ID            uuid.UUID
	State         JobState
	AttemptCount  int
	NextAttemptAt time.Time
	LastAttemptAt *time.Time
	LastError     *string
}

// NewJob returns a pending job that is due at dueAt.
func NewJob(dueAt time.Time) Job {
	return Job{ID: NewID(), State: JobPending, NextAttemptAt: dueAt}
}

// JobReference identifies one outbox row.
type JobReference struct {
	Kind JobKind
	ID   uuid.UUID
}

// Escalation is the delayed job that alerts again unless the owner opens the scan event first.
type Escalation struct {
	Job
	ScanEventID uuid.UUID
}
