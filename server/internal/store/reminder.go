package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// ReminderFilter selects reminders. With IsDone nil, it selects both open and completed ones.
type ReminderFilter struct {
	PetFilter
	IsDone *bool
}

// ListReminders returns a page of reminders, latest due first.
func (s *Store) ListReminders(
	ctx context.Context, filter ReminderFilter, request model.PageRequest,
) (model.Page[model.Reminder], error) {
	query := s.filterByPet(ctx, filter.PetFilter)
	if filter.IsDone != nil {
		query = query.Where(lo.Ternary(*filter.IsDone, "completed_at IS NOT NULL", "completed_at IS NULL"))
	}
	return findPage(query, request, "due_at", func(reminder model.Reminder) cursor {
		return cursor{reminder.DueAt, reminder.ID}
	})
}

// CreateReminder inserts the reminder once and returns what is stored under its id.
func (s *Store) CreateReminder(ctx context.Context, reminder model.Reminder) (model.Reminder, error) {
	return createOwned(ctx, s, reminder.OwnerID, reminder.ID, reminder)
}

// UpdateReminder locks the reminder, lets apply change it, and writes it back.
func (s *Store) UpdateReminder(
	ctx context.Context, ownerID, id uuid.UUID, apply func(*model.Reminder) error,
) (model.Reminder, error) {
	return updateOwned(ctx, s, ownerID, id, apply)
}

// DeleteReminder deletes one of the owner's reminders.
func (s *Store) DeleteReminder(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.Reminder](s.filterByID(ctx, ownerID, id))
}
