package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// CompleteReminder marks the reminder done and, if it repeats, creates the next occurrence under
// nextID. Completing it again changes nothing, whatever nextID is.
func (s *Service) CompleteReminder(
	ctx context.Context,
	ownerID, id, nextID uuid.UUID,
	completedAt time.Time,
) (model.Reminder, error) {
	if err := model.ValidateYear("completedAt", completedAt); err != nil {
		return model.Reminder{}, err
	}
	var completedReminder model.Reminder
	err := s.runTransaction(ctx, func(tx *transaction) (err error) {
		completedReminder, err = tx.UpdateReminder(ctx, ownerID, id, func(reminder *model.Reminder) error {
			if reminder.CompletedAt != nil {
				return nil
			}
			if reminder.Repeat != model.RepeatNone {
				if err := createNextReminder(ctx, tx, *reminder, nextID, completedAt); err != nil {
					return err
				}
			}
			reminder.CompletedAt = &completedAt
			return nil
		})
		return err
	})
	return completedReminder, err
}

func createNextReminder(
	ctx context.Context,
	tx *transaction,
	reminder model.Reminder,
	nextID uuid.UUID,
	completedAt time.Time,
) error {
	dueAt, err := reminder.ComputeNextDueAt(completedAt)
	if err != nil {
		return err
	}
	reminder.ID, reminder.DueAt = nextID, dueAt
	nextReminder, err := tx.CreateReminder(ctx, reminder)
	if err == nil && !nextReminder.DueAt.Equal(dueAt) {
		return model.NewError(model.CodeConflict, "nextId %s belongs to another reminder", nextID)
	}
	return err
}
