package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// SendMessage stores a message to another owner and notifies them, unless either blocks the other.
func (s *Service) SendMessage(ctx context.Context, message model.Message) (model.Message, error) {
	var err error
	if message.Text, err = model.ParseCommunityText(message.Text); err != nil {
		return model.Message{}, err
	}
	if message.FromID == message.ToID {
		return model.Message{}, model.NewFieldError("toId", model.FieldInvalid)
	}
	if err := s.Limiter.CheckLimit(ctx, messagesPerUser, message.FromID.String()); err != nil {
		return model.Message{}, err
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		recipient, err := tx.GetRecipient(ctx, message.ToID)
		if err != nil {
			return err
		}
		sender, err := tx.GetVisibleUser(ctx, recipient.ID, message.FromID)
		if model.HasCode(err, model.CodeNotFound) {
			return model.NewError(model.CodeBlocked, "user %s does not accept messages from the caller", message.ToID)
		}
		if err != nil {
			return err
		}
		if isInserted, err := tx.InsertMessage(ctx, message); err != nil || !isInserted {
			return err
		}
		tx.invalidateAfterCommit(recipient.ID, model.ResourceMessages)
		return s.queueMessagePush(ctx, tx, message, sender, recipient)
	})
	if err != nil {
		return model.Message{}, err
	}
	return s.Store.GetSentMessage(ctx, message.FromID, message.ID)
}

func (s *Service) queueMessagePush(
	ctx context.Context,
	tx *transaction,
	message model.Message,
	sender model.User,
	recipient model.Recipient,
) error {
	deliveries := s.buildUserDeliveries(recipient, notificationContent{
		title:    formatOwnerName(s.Catalog.GetTranslator(recipient.Locale), sender),
		pushBody: truncatePushBody(message.Text),
		route:    "/messages/" + sender.ID.String(),
	})
	for index := range deliveries {
		deliveries[index].MessageID = &message.ID
	}
	return queueDeliveries(ctx, tx, deliveries)
}

// MarkConversationRead marks the peer's messages up to createdUntil, and tells both sides.
func (s *Service) MarkConversationRead(ctx context.Context, viewerID, peerID uuid.UUID, createdUntil time.Time) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		isChanged, err := tx.MarkMessagesRead(ctx, viewerID, peerID, createdUntil)
		if isChanged {
			tx.invalidateAfterCommit(viewerID, model.ResourceMessages)
			tx.invalidateAfterCommit(peerID, model.ResourceMessages)
		}
		return err
	})
}
