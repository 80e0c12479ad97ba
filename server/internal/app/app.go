// Package app is the wiring that the production, development and test entries share.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"pawhail/server/internal/auth"
	"pawhail/server/internal/config"
	"pawhail/server/internal/i18n"
	"pawhail/server/internal/media"
	"pawhail/server/internal/metrics"
	"pawhail/server/internal/ratelimit"
	"pawhail/server/internal/realtime"
	"pawhail/server/internal/service"
	"pawhail/server/internal/store"
	"pawhail/server/internal/worker"
)

// App is one server instance.
type App struct {
	Service *service.Service
	// Handler serves the API and the public pages. An entry may wrap it before calling Run.
	Handler http.Handler

	redis       *redis.Client
	workerRedis *redis.Client
	hub         *realtime.Hub
	queue       *worker.Queue
	metrics     *metrics.Metrics
}

// New connects to PostgreSQL and the bucket. Redis may still be down. The caller closes the App.
func New(ctx context.Context, settings config.Config, dependencies service.Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("parse REDIS_URL: expected redis://[:PASSWORD@]HOST[:PORT][/DATABASE]")
	}
	useCases, err := openService(ctx, settings, dependencies)
	if err != nil {
		return nil, err
	}
	redisClient := newRequestRedis(*redisOptions)
	application := &App{
		Service:     useCases,
		redis:       redisClient,
		workerRedis: newWorkerRedis(*redisOptions),
		hub:         realtime.NewHub(redisClient, settings.RedisNamespace, dependencies.Logger),
		queue:       worker.NewQueue(redisClient, settings.RedisNamespace),
		metrics:     metrics.New(useCases.Store, useCases.Now),
	}
	useCases.Limiter = ratelimit.New(redisClient, settings.RedisNamespace)
	useCases.Queue, useCases.Publisher = application.queue, application.hub
	if application.Handler, err = application.newRouter(); err != nil {
		return nil, errors.Join(fmt.Errorf("create router: %w", err), application.Close())
	}
	return application, nil
}

// openService returns a Service without the fields that need Redis.
func openService(
	ctx context.Context,
	settings config.Config,
	dependencies service.Dependencies,
) (*service.Service, error) {
	// PostgreSQL stores microseconds, and a time must compare equal after it has been stored.
	readClock := dependencies.Now
	dependencies.Now = func() time.Time { return readClock().UTC().Truncate(time.Microsecond) }

	catalog, err := i18n.LoadCatalog()
	if err != nil {
		return nil, err
	}
	dataStore, err := store.Open(store.Options{
		DatabaseURL:    settings.DatabaseURL,
		MaxConnections: settings.DatabaseMaxConnections,
		Now:            dependencies.Now,
		Logger:         dependencies.Logger,
	})
	if err != nil {
		return nil, err
	}
	storage, err := media.OpenStorage(ctx, settings.StorageURL)
	if err != nil {
		return nil, errors.Join(err, dataStore.Close())
	}
	return &service.Service{
		Dependencies: dependencies,
		Config:       settings,
		Store:        dataStore,
		Storage:      storage,
		Signer:       auth.NewSigner(settings.JWTSecret, dependencies.Now),
		Catalog:      catalog,
	}, nil
}

// Close releases the connections.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), a.workerRedis.Close(), a.Service.Storage.Close(), a.Service.Store.Close())
}
