package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListMicrochips(
	ctx context.Context, request openapi.ListMicrochipsRequestObject,
) (openapi.ListMicrochipsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListMicrochips(
		ctx,
		newPetFilter(ctx, params.PetID),
		newPageRequest(params.Cursor, params.Limit),
	)
	return openapi.ListMicrochips200JSONResponse{
		Items: convertItems(page.Items, h.toMicrochip), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateMicrochip(
	ctx context.Context, request openapi.CreateMicrochipRequestObject,
) (openapi.CreateMicrochipResponseObject, error) {
	body := request.Body
	chip, err := h.service.RegisterChip(ctx, model.Microchip{
		ID: body.ID, PetID: body.PetID, OwnerID: getUserID(ctx), Number: body.Number, Brand: string(body.Brand),
	})
	return openapi.CreateMicrochip201JSONResponse(h.toMicrochip(chip)), err
}

func (h *handler) DeleteMicrochip(
	ctx context.Context, request openapi.DeleteMicrochipRequestObject,
) (openapi.DeleteMicrochipResponseObject, error) {
	return openapi.DeleteMicrochip204Response{}, h.service.DeleteChip(ctx, getUserID(ctx), request.ID)
}

func (h *handler) RetryChipSync(
	ctx context.Context, request openapi.RetryChipSyncRequestObject,
) (openapi.RetryChipSyncResponseObject, error) {
	err := h.service.RetryChipSync(ctx, getUserID(ctx), request.ID, request.Body.Database)
	return openapi.RetryChipSync204Response{}, err
}

// toMicrochip omits the databases that are no longer configured, whose copy may be out of date.
func (h *handler) toMicrochip(chip model.Microchip) openapi.Microchip {
	syncs := lo.Filter(chip.Syncs, func(chipSync model.ChipSync, _ int) bool {
		return lo.HasKey(h.service.ChipRegistries, chipSync.Database)
	})
	return openapi.Microchip{
		ID:           chip.ID,
		PetID:        chip.PetID,
		Number:       chip.Number,
		Brand:        openapi.ChipBrand(chip.Brand),
		RegisteredAt: chip.RegisteredAt,
		Syncs:        convertItems(syncs, toChipSync),
	}
}

func toChipSync(chipSync model.ChipSync) openapi.ChipSync {
	converted := openapi.ChipSync{
		Database:    chipSync.Database,
		State:       openapi.ChipSyncState(chipSync.State),
		LastAttempt: toNullable(chipSync.LastAttemptAt),
		NextAttempt: toNullable(lo.Ternary(chipSync.State == model.JobPending, &chipSync.NextAttemptAt, nil)),
		// The stored error can name the operator's hosts.
		Error: toNullable(lo.Ternary(chipSync.LastError != nil, new("database did not confirm the record"), nil)),
	}
	if chipSync.State == model.JobSucceeded {
		converted.State = openapi.ChipSyncStateSynced
	}
	return converted
}
