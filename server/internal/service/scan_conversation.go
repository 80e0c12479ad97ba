package service

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// ReplyToFinder adds the owner's message to one of their scan events.
func (s *Service) ReplyToFinder(
	ctx context.Context,
	ownerID uuid.UUID,
	message model.ScanMessage,
) (model.ScanMessage, error) {
	message.Sender = model.SenderOwner
	if err := message.Normalize(); err != nil {
		return model.ScanMessage{}, err
	}
	if _, err := s.Store.GetScanEvent(ctx, ownerID, message.ScanEventID); err != nil {
		return model.ScanMessage{}, err
	}
	return s.Store.CreateScanMessage(ctx, message)
}

// ReadFinderConversation returns the messages between this browser and the pet's owner, oldest
// first, and marks the owner's as read.
func (s *Service) ReadFinderConversation(
	ctx context.Context,
	pet model.Pet,
	browserID uuid.UUID,
) ([]model.ScanMessage, error) {
	messages, err := s.Store.ListBrowserScanMessages(ctx, pet.ID, browserID)
	unreadReplies := lo.Filter(messages, func(message model.ScanMessage, _ int) bool {
		return message.Sender == model.SenderOwner && message.ReadAt == nil
	})
	if err != nil || len(unreadReplies) == 0 {
		return messages, err
	}
	return messages, s.runTransaction(ctx, func(tx *transaction) error {
		for _, reply := range unreadReplies {
			if err := tx.MarkScanMessagesRead(ctx, reply.ScanEventID, model.SenderOwner, reply.CreatedAt); err != nil {
				return err
			}
		}
		tx.invalidateAfterCommit(pet.OwnerID, model.ResourceScans)
		return nil
	})
}
