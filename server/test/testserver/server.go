// Package testserver starts the real application on PostgreSQL, with fake external services.
package testserver

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/dev/fakegateway"
	"pawhail/server/internal/app"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/database"
	"pawhail/server/test/fake"
)

// ChipDatabaseName is the name under which Server.Registry is configured.
const ChipDatabaseName = "Example Registry"

// StartTime is where every server's clock starts.
var StartTime = time.Date(2027, time.January, 1, 12, 0, 0, 0, time.UTC)

// Server is a running instance with a database of its own. Its worker is off unless WithWorker is
// given, so that a test decides when jobs run.
type Server struct {
	URL              string
	App              *app.App
	Clock            *fake.Clock
	Gateway          *fakegateway.Gateway
	Registry         *fake.ChipRegistry
	StorageDirectory string
	// Stop shuts the server down as SIGTERM does, and returns once its connections are closed.
	Stop func()

	t *testing.T
}

// Option changes the settings or dependencies before the server starts.
type Option func(*config.Config, *service.Dependencies)

// WithWorker runs the asynq worker.
func WithWorker(settings *config.Config, _ *service.Dependencies) {
	settings.WorkerEnabled = true
}

// Start marks the test as parallel and runs a server until it ends. It uses the Redis at REDIS_URL,
// or miniredis.
func Start(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	server := &Server{
		Clock: fake.NewClock(
			StartTime,
		),
		Gateway:          &fakegateway.Gateway{},
		Registry:         fake.NewChipRegistry(nil),
		StorageDirectory: t.TempDir(),
		t:                t,
	}
	name := "pawhail_test_" + strings.ToLower(rand.Text())
	settings := config.Config{
		PublicBaseURL:          "http://pawhail.test",
		DatabaseURL:            createDatabase(t, name),
		DatabaseMaxConnections: 4,
		RedisURL:               os.Getenv("REDIS_URL"),
		RedisNamespace:         name,
		StorageURL:             "file://" + server.StorageDirectory,
		JWTSecret:              "test",
		SupportEmail:           "support@example.com",
		PhoneRegion:            "US",
	}
	if settings.RedisURL == "" {
		settings.RedisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	dependencies := service.Dependencies{
		Senders:        server.Gateway.NewSenders(),
		ChipRegistries: map[string]service.ChipRegistry{ChipDatabaseName: server.Registry},
		Now:            server.Clock.Now,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	}
	for _, option := range options {
		option(&settings, &dependencies)
	}
	server.runApp(settings, dependencies)
	return server
}

// StartSecondInstance runs another instance on the same database, Redis and bucket.
func (s *Server) StartSecondInstance() *Server {
	instance := *s
	instance.runApp(s.App.Service.Config, s.App.Service.Dependencies)
	return &instance
}

// RunDueJobs attempts jobs until none is due.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	for {
		references, err := s.App.Service.ListDueJobs(s.t.Context(), 1000)
		require.NoError(s.t, err)
		if len(references) == 0 {
			return
		}
		for _, reference := range references {
			_, err := s.App.Service.RunJob(s.t.Context(), reference)
			require.NoError(s.t, err)
		}
	}
}

// ListSent runs the due jobs and returns what the gateway has accepted on one channel.
func (s *Server) ListSent(channel model.Channel) []fakegateway.SentNotification {
	s.t.Helper()
	s.RunDueJobs()
	return lo.Filter(
		s.Gateway.ListNotifications(),
		func(sent fakegateway.SentNotification, _ int) bool { return sent.Channel == channel },
	)
}

// DiscardSent runs the due jobs and forgets what they sent, to end the arrangement of a test.
func (s *Server) DiscardSent() {
	s.t.Helper()
	s.RunDueJobs()
	s.Gateway.ClearNotifications()
}

func createDatabase(t *testing.T, name string) (databaseURL string) {
	t.Helper()
	databaseURL, err := database.BuildURL(name)
	require.NoError(t, err)
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))
	t.Cleanup(func() { assert.NoError(t, database.DropIfExists(context.Background(), databaseURL)) })
	return databaseURL
}

func (s *Server) runApp(settings config.Config, dependencies service.Dependencies) {
	ctx, cancel := context.WithCancel(s.t.Context())
	application, err := app.New(ctx, settings, dependencies)
	require.NoError(s.t, err)
	require.NoError(s.t, application.Service.Store.Migrate(ctx))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)

	runErrors := make(chan error, 1)
	go func() { runErrors <- application.Run(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.t, <-runErrors)
		assert.NoError(s.t, application.Close())
	})
	s.t.Cleanup(s.Stop)
	s.App, s.URL = application, "http://"+listener.Addr().String()
}
