package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

const (
	sessionAudience = "session"
	// sessionLifetime counts from the last use. It is kept in the row, so the token needs no refresh.
	sessionLifetime        = 365 * 24 * time.Hour
	sessionRenewalInterval = 24 * time.Hour
)

// CreateSession signs the user in and returns the bearer token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (token string, err error) {
	session := model.Session{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := s.Store.CreateSession(ctx, session); err != nil {
		return "", err
	}
	return s.Signer.SignToken(sessionAudience, session.ID.String(), 0)
}

// AuthenticateToken returns the token's session and renews it, or returns a CodeUnauthorized error.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (model.Session, error) {
	subject, err := s.Signer.VerifyToken(sessionAudience, token)
	if err != nil {
		return model.Session{}, err
	}
	sessionID, err := uuid.Parse(subject)
	if err != nil {
		return model.Session{}, fmt.Errorf("parse session id: %w", err)
	}
	session, err := s.Store.GetSession(ctx, sessionID, s.Now())
	if model.HasCode(err, model.CodeNotFound) {
		return model.Session{}, model.NewError(model.CodeUnauthorized, "session is revoked or expired")
	}
	if err != nil {
		return model.Session{}, err
	}
	if expiresAt := s.Now().Add(sessionLifetime); expiresAt.Sub(session.ExpiresAt) > sessionRenewalInterval {
		err = s.Store.RenewSession(ctx, session.ID, expiresAt)
	}
	return session, err
}
