package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"pawhail/server/internal/worker"
)

const (
	headerTimeout      = 10 * time.Second
	requestTimeout     = time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	maxHeaderSizeBytes = 32 << 10
)

// Run serves on listener until ctx is cancelled, and then finishes the requests and jobs in progress.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if address := a.Service.Config.MetricsAddress; address != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, a.metrics.Handler) })
	}
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.hub.Run(ctx) })
	if a.Service.Config.WorkerEnabled {
		jobWorker := &worker.Worker{Service: a.Service, Queue: a.queue, Redis: a.workerRedis, Metrics: a.metrics}
		group.Go(func() error { return jobWorker.Run(ctx) })
	}
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderSizeBytes,
		ErrorLog:          slog.NewLogLogger(a.Service.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
