package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
)

type codeRequest struct {
	subject   string
	userID    *uuid.UUID
	channel   model.Channel
	recipient string
	locale    string
	// messageID is the prefix of the catalog's title and body messages.
	messageID string
}

// sendVerificationCode bypasses the outbox, where the code would be stored as plain text.
func (s *Service) sendVerificationCode(ctx context.Context, request codeRequest) error {
	if err := s.Limiter.CheckLimit(ctx, codesPerRecipient, request.recipient); err != nil {
		return err
	}
	code := model.GenerateVerificationCode()
	err := s.Store.SaveVerificationCode(ctx, model.VerificationCode{
		Subject:   request.subject,
		UserID:    request.userID,
		CodeHash:  s.Signer.HashCode(request.subject, code),
		ExpiresAt: s.Now().Add(codeLifetime),
	})
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, externalCallTimeout)
	defer cancel()
	translator, values := s.Catalog.GetTranslator(request.locale), i18n.Values{"Code": code}
	err = s.Senders[request.channel].Send(ctx, model.Notification{
		UserID:    lo.FromPtr(request.userID),
		Recipient: request.recipient,
		Title:     translator.Translate(request.messageID+".title", values),
		Body:      translator.Translate(request.messageID+".body", values),
	})
	if err != nil {
		return errors.Join(
			model.NewError(model.CodeUnavailable, "%s gateway did not accept the code", request.channel),
			err,
		)
	}
	return nil
}

func (s *Service) consumeVerificationCode(ctx context.Context, subject, input string) error {
	codeHash := s.Signer.HashCode(subject, model.NormalizeVerificationCode(input))
	isConsumed, err := s.Store.ConsumeVerificationCode(ctx, subject, codeHash, maxCodeAttemptCount, s.Now())
	if err == nil && !isConsumed {
		return model.NewError(model.CodeInvalidCode, "code is wrong, expired or already used")
	}
	return err
}
