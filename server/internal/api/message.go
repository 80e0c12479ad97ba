package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (h *handler) ListConversations(
	ctx context.Context, request openapi.ListConversationsRequestObject,
) (openapi.ListConversationsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListConversations(ctx, getUserID(ctx), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListConversations200JSONResponse{
		Items: convertItems(page.Items, toConversation), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) MarkConversationRead(
	ctx context.Context, request openapi.MarkConversationReadRequestObject,
) (openapi.MarkConversationReadResponseObject, error) {
	err := h.service.MarkConversationRead(ctx, getUserID(ctx), request.UserID, request.Body.Until)
	return openapi.MarkConversationRead204Response{}, err
}

func (h *handler) ListMessages(
	ctx context.Context, request openapi.ListMessagesRequestObject,
) (openapi.ListMessagesResponseObject, error) {
	params := request.Params
	filter := store.MessageFilter{ViewerID: getUserID(ctx), PeerID: params.PeerID}
	page, err := h.store.ListMessages(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	return openapi.ListMessages200JSONResponse{
		Items: convertItems(page.Items, toMessage), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateMessage(
	ctx context.Context, request openapi.CreateMessageRequestObject,
) (openapi.CreateMessageResponseObject, error) {
	message, err := h.service.SendMessage(ctx, model.Message{
		ID: request.Body.ID, FromID: getUserID(ctx), ToID: request.Body.ToID, Text: request.Body.Text,
	})
	return openapi.CreateMessage201JSONResponse(toMessage(message)), err
}

func toConversation(conversation model.Conversation) openapi.Conversation {
	return openapi.Conversation{
		Peer:        toOwnerCard(conversation.Peer),
		LastMessage: toMessage(conversation.Message),
		UnreadCount: conversation.UnreadCount,
	}
}

func toMessage(message model.Message) openapi.Message {
	return openapi.Message{
		ID:        message.ID,
		FromID:    message.FromID,
		ToID:      message.ToID,
		Text:      message.Text,
		Read:      message.Read,
		CreatedAt: message.CreatedAt,
	}
}
