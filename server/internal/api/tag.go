package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListTags(
	ctx context.Context, request openapi.ListTagsRequestObject,
) (openapi.ListTagsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListTags(ctx, newPetFilter(ctx, params.PetID), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListTags200JSONResponse{
		Items: convertItems(page.Items, h.toTag), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateTag(
	ctx context.Context, request openapi.CreateTagRequestObject,
) (openapi.CreateTagResponseObject, error) {
	body := request.Body
	tag := model.NewActiveTag(body.ID, getUserID(ctx), body.PetID)
	applyTagDesign(&tag, openapi.TagUpdate{Label: body.Label, Colour: body.Colour, Caption: body.Caption})
	var err error
	if body.Code == nil {
		tag, err = h.store.CreateTag(ctx, tag)
	} else {
		tag, err = h.service.LinkBlankTag(ctx, tag, *body.Code)
	}
	return openapi.CreateTag201JSONResponse(h.toTag(tag)), err
}

func (h *handler) UpdateTag(
	ctx context.Context, request openapi.UpdateTagRequestObject,
) (openapi.UpdateTagResponseObject, error) {
	tag, err := h.store.UpdateTag(ctx, getUserID(ctx), request.ID, func(tag *model.Tag) error {
		applyTagDesign(tag, *request.Body)
		if request.Body.State != nil {
			return tag.SetState(model.TagState(*request.Body.State))
		}
		return nil
	})
	return openapi.UpdateTag200JSONResponse(h.toTag(tag)), err
}

func (h *handler) DeleteTag(
	ctx context.Context, request openapi.DeleteTagRequestObject,
) (openapi.DeleteTagResponseObject, error) {
	return openapi.DeleteTag204Response{}, h.store.DetachTag(ctx, getUserID(ctx), request.ID)
}

func applyTagDesign(tag *model.Tag, update openapi.TagUpdate) {
	applyValue(&tag.Label, update.Label)
	applyString(&tag.Colour, update.Colour)
	applyValue(&tag.Caption, update.Caption)
	tag.Normalize()
}

func (h *handler) toTag(tag model.Tag) openapi.Tag {
	return openapi.Tag{
		ID:            tag.ID,
		PetID:         lo.FromPtr(tag.PetID),
		Code:          tag.Code,
		URL:           h.service.BuildProfileURL(tag.Code),
		State:         openapi.TagState(tag.State),
		Label:         tag.Label,
		Colour:        openapi.TagColour(tag.Colour),
		Caption:       tag.Caption,
		ScanCount:     tag.ScanCount,
		LastScannedAt: toNullable(tag.LastScannedAt),
		CreatedAt:     tag.CreatedAt,
	}
}
