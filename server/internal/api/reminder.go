package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (h *handler) ListReminders(
	ctx context.Context, request openapi.ListRemindersRequestObject,
) (openapi.ListRemindersResponseObject, error) {
	params := request.Params
	filter := store.ReminderFilter{PetFilter: newPetFilter(ctx, params.PetID), IsDone: params.Done}
	page, err := h.store.ListReminders(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	return openapi.ListReminders200JSONResponse{
		Items: convertItems(page.Items, h.toReminder), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateReminder(
	ctx context.Context, request openapi.CreateReminderRequestObject,
) (openapi.CreateReminderResponseObject, error) {
	body := request.Body
	reminder := model.Reminder{
		ID:            body.ID,
		PetID:         body.PetID,
		OwnerID:       getUserID(ctx),
		Title:         body.Title,
		Type:          string(body.Type),
		DueAt:         body.DueAt,
		TimeZone:      body.TimeZone,
		Repeat:        model.Repeat(body.Repeat),
		SeriesStartAt: body.DueAt,
	}
	if err := reminder.Normalize(); err != nil {
		return nil, err
	}
	reminder, err := h.store.CreateReminder(ctx, reminder)
	return openapi.CreateReminder201JSONResponse(h.toReminder(reminder)), err
}

func (h *handler) UpdateReminder(
	ctx context.Context, request openapi.UpdateReminderRequestObject,
) (openapi.UpdateReminderResponseObject, error) {
	body := request.Body
	reminder, err := h.store.UpdateReminder(ctx, getUserID(ctx), request.ID, func(reminder *model.Reminder) error {
		previous := *reminder
		applyValue(&reminder.Title, body.Title)
		applyString(&reminder.Type, body.Type)
		applyValue(&reminder.DueAt, body.DueAt)
		applyValue(&reminder.TimeZone, body.TimeZone)
		applyString(&reminder.Repeat, body.Repeat)
		if !reminder.DueAt.Equal(previous.DueAt) || reminder.Repeat != previous.Repeat {
			reminder.SeriesStartAt = reminder.DueAt
		}
		return reminder.Normalize()
	})
	return openapi.UpdateReminder200JSONResponse(h.toReminder(reminder)), err
}

func (h *handler) CompleteReminder(
	ctx context.Context, request openapi.CompleteReminderRequestObject,
) (openapi.CompleteReminderResponseObject, error) {
	reminder, err := h.service.CompleteReminder(
		ctx,
		getUserID(ctx),
		request.ID,
		request.Body.NextID,
		request.Body.CompletedAt,
	)
	return openapi.CompleteReminder200JSONResponse(h.toReminder(reminder)), err
}

func (h *handler) DeleteReminder(
	ctx context.Context, request openapi.DeleteReminderRequestObject,
) (openapi.DeleteReminderResponseObject, error) {
	return openapi.DeleteReminder204Response{}, h.store.DeleteReminder(ctx, getUserID(ctx), request.ID)
}

func (h *handler) toReminder(reminder model.Reminder) openapi.Reminder {
	return openapi.Reminder{
		ID:            reminder.ID,
		PetID:         reminder.PetID,
		Title:         reminder.Title,
		Type:          openapi.ReminderType(reminder.Type),
		DueAt:         reminder.DueAt,
		TimeZone:      reminder.TimeZone,
		Repeat:        openapi.Repeat(reminder.Repeat),
		SeriesStartAt: reminder.SeriesStartAt,
		State:         openapi.ReminderState(reminder.ComputeState(h.service.Now())),
		CompletedAt:   toNullable(reminder.CompletedAt),
	}
}
