// Package service holds the use cases that have rules or side effects, and declares the interfaces
// of the external services that they call.
package service

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"pawhail/server/internal/auth"
	"pawhail/server/internal/config"
	"pawhail/server/internal/i18n"
	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
	"pawhail/server/internal/ratelimit"
	"pawhail/server/internal/store"
)

// Sender delivers a notification on one channel. An error that wraps model.ErrPermanent is not retried.
type Sender interface {
	Send(ctx context.Context, notification model.Notification) error
}

// GoogleVerifier verifies a Google ID token.
type GoogleVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (model.GoogleIdentity, error)
}

// ChipRegistry is an outside microchip database. Both methods are idempotent, and return nil only
// when the database has confirmed the change.
type ChipRegistry interface {
	PutChip(ctx context.Context, record model.ChipRecord) error
	DeleteChip(ctx context.Context, number string) error
}

// JobQueue hands a committed outbox row to a worker.
type JobQueue interface {
	EnqueueJob(ctx context.Context, reference model.JobReference) error
}

// Publisher sends an invalidation to the user's phones, on whichever instance they are connected.
type Publisher interface {
	PublishInvalidation(ctx context.Context, invalidation model.Invalidation) error
}

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	// Senders has no entry for a channel without a gateway.
	Senders map[model.Channel]Sender
	// Google is nil when Google sign-in is not configured.
	Google GoogleVerifier
	// ChipRegistries is keyed by the database name that owners see.
	ChipRegistries map[string]ChipRegistry
	Now            func() time.Time
	Logger         *slog.Logger
}

// Service runs the use cases. Every field is required.
type Service struct {
	Dependencies
	Config    config.Config
	Store     *store.Store
	Storage   *media.Storage
	Signer    *auth.Signer
	Limiter   *ratelimit.Limiter
	Catalog   *i18n.Catalog
	Queue     JobQueue
	Publisher Publisher
}

// BuildPublicURL returns the absolute URL of a path that starts with a slash.
func (s *Service) BuildPublicURL(path string) string {
	return strings.TrimSuffix(s.Config.PublicBaseURL, "/") + path
}

// BuildProfileURL returns the public profile's URL for a tag code or public id.
func (s *Service) BuildProfileURL(code string) string {
	return s.BuildPublicURL("/p/" + code)
}

// HasChannel reports whether the channel has a gateway.
func (s *Service) HasChannel(channel model.Channel) bool {
	return s.Senders[channel] != nil
}
