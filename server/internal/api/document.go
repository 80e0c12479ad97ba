package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
)

func (h *handler) ListDocuments(
	ctx context.Context, request openapi.ListDocumentsRequestObject,
) (openapi.ListDocumentsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListDocuments(
		ctx,
		newPetFilter(ctx, params.PetID),
		newPageRequest(params.Cursor, params.Limit),
	)
	return openapi.ListDocuments200JSONResponse{
		Items: convertItems(page.Items, toDocument), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateDocument(
	ctx context.Context, request openapi.CreateDocumentRequestObject,
) (openapi.CreateDocumentResponseObject, error) {
	body := request.Body
	document, err := h.service.CreateDocument(ctx, model.Document{
		ID: body.ID, PetID: body.PetID, OwnerID: getUserID(ctx), Title: body.Title, ObjectKey: body.ObjectKey,
	})
	return openapi.CreateDocument201JSONResponse(toDocument(document)), err
}

func (h *handler) UpdateDocument(
	ctx context.Context, request openapi.UpdateDocumentRequestObject,
) (openapi.UpdateDocumentResponseObject, error) {
	document, err := h.store.UpdateDocument(ctx, getUserID(ctx), request.ID, func(document *model.Document) error {
		document.Title = request.Body.Title
		return document.Normalize()
	})
	return openapi.UpdateDocument200JSONResponse(toDocument(document)), err
}

func (h *handler) DeleteDocument(
	ctx context.Context, request openapi.DeleteDocumentRequestObject,
) (openapi.DeleteDocumentResponseObject, error) {
	return openapi.DeleteDocument204Response{}, h.service.DeleteDocument(ctx, getUserID(ctx), request.ID)
}

func toDocument(document model.Document) openapi.Document {
	return openapi.Document{
		ID:        document.ID,
		PetID:     document.PetID,
		Title:     document.Title,
		Mime:      document.Mime,
		Extension: media.GetExtension(document.Mime),
		ObjectKey: document.ObjectKey,
		SizeBytes: document.SizeBytes,
		CreatedAt: document.CreatedAt,
	}
}
