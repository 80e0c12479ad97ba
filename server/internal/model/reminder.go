package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// ReminderState is derived from the reminder's times; it is not stored.
type ReminderState string

// Reminder states.
const (
	ReminderScheduled ReminderState = "scheduled"
	ReminderDone      ReminderState = "done"
	ReminderMissed    ReminderState = "missed"
)

// missedAfter is how long a reminder stays scheduled past its due time.
const missedAfter = 24 * time.Hour

// Reminder is one occurrence of a care task.
type Reminder struct {
	ID       uuid.UUID
	PetID    uuid.UUID
	OwnerID  uuid.UUID
	Title    string
	Type     string
	DueAt    time.Time
	TimeZone string
	Repeat   Repeat
	// SeriesStartAt is the first occurrence, from which every later one is computed.
	SeriesStartAt time.Time
	CompletedAt   *time.Time
}

// Normalize cleans and validates the owner's input.
func (r *Reminder) Normalize() error {
	r.Title = NormalizeLine(r.Title)
	if err := requireText("title", r.Title); err != nil {
		return err
	}
	if _, err := r.loadLocation(); err != nil {
		return err
	}
	return ValidateYear("dueAt", r.DueAt)
}

// ComputeState returns the state at the given time.
func (r *Reminder) ComputeState(now time.Time) ReminderState {
	switch {
	case r.CompletedAt != nil:
		return ReminderDone
	case now.Sub(r.DueAt) >= missedAfter:
		return ReminderMissed
	default:
		return ReminderScheduled
	}
}

// ComputeNextDueAt returns the first occurrence of a repeating reminder that is after DueAt and
// not yet missed at completedAt, so that completing yesterday's dose does not skip today's.
func (r *Reminder) ComputeNextDueAt(completedAt time.Time) (time.Time, error) {
	location, err := r.loadLocation()
	if err != nil {
		return time.Time{}, err
	}
	after := lo.Latest(r.DueAt, completedAt.Add(-missedAfter))
	return findOccurrenceAfter(r.SeriesStartAt.In(location), r.Repeat, after).UTC(), nil
}

func (r *Reminder) loadLocation() (*time.Location, error) {
	location, err := time.LoadLocation(r.TimeZone)
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	if err != nil || r.TimeZone == "" || r.TimeZone == "Local" {
		return nil, NewFieldError("timeZone", FieldInvalid)
	}
	return location, nil
}
