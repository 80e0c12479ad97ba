package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListBackupContacts(
	ctx context.Context, request openapi.ListBackupContactsRequestObject,
) (openapi.ListBackupContactsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListBackupContacts(ctx, getUserID(ctx), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListBackupContacts200JSONResponse{
		Items: convertItems(page.Items, toBackupContact), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateBackupContact(
	ctx context.Context, request openapi.CreateBackupContactRequestObject,
) (openapi.CreateBackupContactResponseObject, error) {
	body := request.Body
	contact, err := model.NewBackupContact(
		body.ID,
		getUserID(ctx),
		body.Name,
		body.Address,
		h.service.Config.PhoneRegion,
	)
	if err != nil {
		return nil, err
	}
	contact, err = h.service.InviteBackupContact(ctx, contact)
	return openapi.CreateBackupContact201JSONResponse(toBackupContact(contact)), err
}

func (h *handler) DeleteBackupContact(
	ctx context.Context, request openapi.DeleteBackupContactRequestObject,
) (openapi.DeleteBackupContactResponseObject, error) {
	return openapi.DeleteBackupContact204Response{}, h.store.DeleteBackupContact(ctx, getUserID(ctx), request.ID)
}

func toBackupContact(contact model.BackupContact) openapi.BackupContact {
	return openapi.BackupContact{
		ID:        contact.ID,
		Name:      contact.Name,
		Channel:   openapi.Channel(contact.Channel),
		Address:   contact.Address,
		State:     openapi.BackupContactState(contact.State),
		CreatedAt: contact.CreatedAt,
	}
}
