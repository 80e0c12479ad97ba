package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListWeightEntries(
	ctx context.Context, request openapi.ListWeightEntriesRequestObject,
) (openapi.ListWeightEntriesResponseObject, error) {
	params := request.Params
	page, err := h.store.ListWeightEntries(
		ctx,
		newPetFilter(ctx, params.PetID),
		newPageRequest(params.Cursor, params.Limit),
	)
	return openapi.ListWeightEntries200JSONResponse{
		Items: convertItems(page.Items, toWeightEntry), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateWeightEntry(
	ctx context.Context, request openapi.CreateWeightEntryRequestObject,
) (openapi.CreateWeightEntryResponseObject, error) {
	body := request.Body
	entry := model.WeightEntry{
		ID:           body.ID,
		PetID:        body.PetID,
		OwnerID:      getUserID(ctx),
		EnteredValue: body.EnteredValue,
		EnteredUnit:  model.WeightUnit(body.EnteredUnit),
		MeasuredOn:   model.Date(body.MeasuredOn),
	}
	if err := entry.Normalize(); err != nil {
		return nil, err
	}
	entry, err := h.store.CreateWeightEntry(ctx, entry)
	return openapi.CreateWeightEntry201JSONResponse(toWeightEntry(entry)), err
}

func (h *handler) UpdateWeightEntry(
	ctx context.Context, request openapi.UpdateWeightEntryRequestObject,
) (openapi.UpdateWeightEntryResponseObject, error) {
	entry, err := h.store.UpdateWeightEntry(ctx, getUserID(ctx), request.ID, func(entry *model.WeightEntry) error {
		applyValue(&entry.EnteredValue, request.Body.EnteredValue)
		applyString(&entry.EnteredUnit, request.Body.EnteredUnit)
		applyString(&entry.MeasuredOn, request.Body.MeasuredOn)
		return entry.Normalize()
	})
	return openapi.UpdateWeightEntry200JSONResponse(toWeightEntry(entry)), err
}

func (h *handler) DeleteWeightEntry(
	ctx context.Context, request openapi.DeleteWeightEntryRequestObject,
) (openapi.DeleteWeightEntryResponseObject, error) {
	return openapi.DeleteWeightEntry204Response{}, h.store.DeleteWeightEntry(ctx, getUserID(ctx), request.ID)
}

func toWeightEntry(entry model.WeightEntry) openapi.WeightEntry {
	return openapi.WeightEntry{
		ID:           entry.ID,
		PetID:        entry.PetID,
		Kg:           entry.Kg,
		EnteredValue: entry.EnteredValue,
		EnteredUnit:  openapi.WeightUnit(entry.EnteredUnit),
		MeasuredOn:   string(entry.MeasuredOn),
		CreatedAt:    entry.CreatedAt,
	}
}
