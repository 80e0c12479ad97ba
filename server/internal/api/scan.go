package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (h *handler) ListScanEvents(
	ctx context.Context, request openapi.ListScanEventsRequestObject,
) (openapi.ListScanEventsResponseObject, error) {
	params := request.Params
	filter := store.ScanEventFilter{PetFilter: newPetFilter(ctx, params.PetID), LocatedSince: params.LocatedSince}
	page, err := h.store.ListScanEvents(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	return openapi.ListScanEvents200JSONResponse{
		Items: convertItems(page.Items, toScanEvent), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) GetScanEvent(
	ctx context.Context, request openapi.GetScanEventRequestObject,
) (openapi.GetScanEventResponseObject, error) {
	event, err := h.store.GetScanEventDetail(ctx, getUserID(ctx), request.ID)
	return openapi.GetScanEvent200JSONResponse(toScanEventDetail(event)), err
}

func (h *handler) OpenScanEvent(
	ctx context.Context, request openapi.OpenScanEventRequestObject,
) (openapi.OpenScanEventResponseObject, error) {
	err := h.service.OpenScanEvent(ctx, getUserID(ctx), request.ID, request.Body.LastActivityAt)
	return openapi.OpenScanEvent204Response{}, err
}

func (h *handler) OpenRoutineAlerts(
	ctx context.Context, request openapi.OpenRoutineAlertsRequestObject,
) (openapi.OpenRoutineAlertsResponseObject, error) {
	err := h.store.OpenRoutineScanEvents(ctx, getUserID(ctx), request.Body.LastActivityAt)
	return openapi.OpenRoutineAlerts204Response{}, err
}

func (h *handler) CreateScanMessage(
	ctx context.Context, request openapi.CreateScanMessageRequestObject,
) (openapi.CreateScanMessageResponseObject, error) {
	message := model.ScanMessage{ID: request.Body.ID, ScanEventID: request.ID, Text: request.Body.Text}
	message, err := h.service.ReplyToFinder(ctx, getUserID(ctx), message)
	return openapi.CreateScanMessage201JSONResponse(toScanMessage(message)), err
}

func toScanEvent(event model.ScanEvent) openapi.ScanEvent {
	return openapi.ScanEvent{
		ID:               event.ID,
		PetID:            event.PetID,
		Source:           openapi.ScanSource(event.Source),
		ScannedAt:        event.ScannedAt,
		Consent:          event.Consent,
		Lat:              toNullable(event.Lat),
		Lng:              toNullable(event.Lng),
		AccuracyM:        toNullable(event.AccuracyM),
		LocationSharedAt: toNullable(event.LocationSharedAt),
		FinderMessage:    toNullable(event.FinderMessage),
		FinderPhone:      toNullable(event.FinderPhone),
		ReportedFoundAt:  toNullable(event.ReportedFoundAt),
		LastActivityAt:   event.LastActivityAt,
		OpenedAt:         toNullable(event.OpenedAt),
	}
}

func toScanEventDetail(event model.ScanEvent) openapi.ScanEventDetail {
	return openapi.ScanEventDetail{
		Event:      toScanEvent(event),
		Messages:   convertItems(event.Messages, toScanMessage),
		Deliveries: convertItems(event.Deliveries, toDelivery),
	}
}

func toScanMessage(message model.ScanMessage) openapi.ScanMessage {
	return openapi.ScanMessage{
		ID:        message.ID,
		Sender:    openapi.MessageSender(message.Sender),
		Text:      message.Text,
		CreatedAt: message.CreatedAt,
		ReadAt:    toNullable(message.ReadAt),
	}
}

func toDelivery(delivery model.Delivery) openapi.Delivery {
	state := openapi.DeliveryState(delivery.State)
	if delivery.State == model.JobSucceeded {
		state = openapi.DeliveryStateSent
	}
	var contactName *string
	if delivery.BackupContact != nil {
		contactName = &delivery.BackupContact.Name
	}
	return openapi.Delivery{
		ID:                delivery.ID,
		Channel:           openapi.Channel(delivery.Channel),
		State:             state,
		BackupContactName: toNullable(contactName),
		AttemptCount:      delivery.AttemptCount,
		CreatedAt:         delivery.CreatedAt,
	}
}
