package worker

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"pawhail/server/internal/metrics"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

const (
	requeueInterval     = time.Second
	requeueBatchSize    = 500
	maintenanceInterval = time.Hour
	// shutdownTimeout lets an attempt finish, so that a deployment sends no alert twice.
	shutdownTimeout = 15 * time.Second
)

// pools lists the asynq servers. An idle server polls Redis every pollInterval, which is most of
// an alert's latency.
var pools = []struct {
	queueName    string
	concurrency  int
	pollInterval time.Duration
}{
	{alertQueue, 32, 50 * time.Millisecond},
	{backgroundQueue, 8, 500 * time.Millisecond},
}

// Worker runs the jobs of one instance. Every field is required.
type Worker struct {
	Service *service.Service
	Queue   *Queue
	Redis   *redis.Client
	Metrics *metrics.Metrics
}

// Run processes jobs until ctx is cancelled, and then waits for the running attempts.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, kind := range model.JobKinds {
		mux.HandleFunc(string(kind), w.handleTask)
	}
	for _, pool := range pools {
		server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
			Queues:            map[string]int{w.Queue.qualifyName(pool.queueName): 1},
			Concurrency:       pool.concurrency,
			TaskCheckInterval: pool.pollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{w.Service.Logger},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(mux); err != nil {
			return fmt.Errorf("start %s workers: %w", pool.queueName, err)
		}
		defer server.Shutdown()
	}

	var loops sync.WaitGroup
	loops.Go(func() { w.runPeriodically(ctx, requeueInterval, w.requeueOverdueJobs) })
	loops.Go(func() { w.runPeriodically(ctx, maintenanceInterval, w.Service.RunMaintenance) })
	loops.Wait()
	return nil
}

// handleTask does not return a database error to asynq, which would archive the task: the row is
// still pending, and requeueOverdueJobs retries it.
func (w *Worker) handleTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse payload of %s task: %w", task.Type(), err)
	}
	reference := model.JobReference{Kind: model.JobKind(task.Type()), ID: id}
	state, err := w.Service.RunJob(ctx, reference)
	if err != nil {
		w.Service.Logger.ErrorContext(
			ctx,
			"job state could not be stored",
			"kind",
			reference.Kind,
			"id",
			id,
			"error",
			err,
		)
	}
	if state != "" {
		w.Metrics.CountJobAttempt(reference.Kind, state)
	}
	return nil
}

// requeueOverdueJobs finds retries, delayed jobs, and jobs whose task was lost in a crash.
func (w *Worker) requeueOverdueJobs(ctx context.Context) error {
	references, err := w.Service.ListDueJobs(ctx, requeueBatchSize)
	if err != nil {
		return err
	}
	for _, reference := range references {
		if err := w.Queue.EnqueueJob(ctx, reference); err != nil {
			return err
		}
	}
	return nil
}

func (w *Worker) runPeriodically(ctx context.Context, interval time.Duration, run func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			w.Service.Logger.ErrorContext(ctx, "periodic task failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
