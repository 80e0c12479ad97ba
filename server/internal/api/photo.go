package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListPhotos(
	ctx context.Context, request openapi.ListPhotosRequestObject,
) (openapi.ListPhotosResponseObject, error) {
	params := request.Params
	page, err := h.store.ListPhotos(ctx, newPetFilter(ctx, params.PetID), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListPhotos200JSONResponse{
		Items: convertItems(page.Items, toPhoto), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreatePhoto(
	ctx context.Context, request openapi.CreatePhotoRequestObject,
) (openapi.CreatePhotoResponseObject, error) {
	body := request.Body
	photo := model.Photo{ID: body.ID, PetID: body.PetID, OwnerID: getUserID(ctx), ObjectKey: body.ObjectKey}
	photo, err := h.service.CreatePhoto(ctx, photo, lo.FromPtr(body.SetAsCover))
	return openapi.CreatePhoto201JSONResponse(toPhoto(photo)), err
}

func (h *handler) DeletePhoto(
	ctx context.Context, request openapi.DeletePhotoRequestObject,
) (openapi.DeletePhotoResponseObject, error) {
	return openapi.DeletePhoto204Response{}, h.service.DeletePhoto(ctx, getUserID(ctx), request.ID)
}

func toPhoto(photo model.Photo) openapi.Photo {
	return openapi.Photo{
		ID:        photo.ID,
		PetID:     photo.PetID,
		ObjectKey: photo.ObjectKey,
		Width:     photo.Width,
		Height:    photo.Height,
		CreatedAt: photo.CreatedAt,
	}
}
