// Package worker runs the outbox jobs through asynq. A task carries only a row id: PostgreSQL
// holds the job's state and retry schedule, so losing Redis loses nothing.
package worker

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"pawhail/server/internal/model"
)

// uniqueTaskTTL keeps the requeue poll from piling up copies of a task that is still waiting.
const uniqueTaskTTL = 10 * time.Second

// Alerts have their own queue and workers, so that a slow chip database cannot delay them.
const (
	alertQueue      = "alerts"
	backgroundQueue = "background"
)

// Queue enqueues tasks.
type Queue struct {
	client    *asynq.Client
	namespace string
}

// NewQueue returns a Queue whose queue names start with namespace.
func NewQueue(redisClient *redis.Client, namespace string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace}
}

// EnqueueJob asks a worker to attempt the job now.
func (q *Queue) EnqueueJob(ctx context.Context, reference model.JobReference) error {
	queueName := backgroundQueue
	if reference.Kind == model.JobDelivery || reference.Kind == model.JobEscalation {
		queueName = alertQueue
	}
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(string(reference.Kind), []byte(reference.ID.String())),
		asynq.Queue(q.qualifyName(queueName)), asynq.MaxRetry(0), asynq.Unique(uniqueTaskTTL))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue %s job %s: %w", reference.Kind, reference.ID, err)
	}
	return nil
}

func (q *Queue) qualifyName(queueName string) string {
	return q.namespace + "." + queueName
}
