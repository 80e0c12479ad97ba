package app

import (
	"time"

	"github.com/redis/go-redis/v9"
)

const workerRetryDelay = 200 * time.Millisecond

// newRequestRedis never retries: while Redis is down, a request fails over to the outbox at once.
func newRequestRedis(options redis.Options) *redis.Client {
	options.ContextTimeoutEnabled = true
	options.MaxRetries = -1
	options.DialerRetries = 1
	return redis.NewClient(&options)
}

// newWorkerRedis waits and retries once, because asynq repeats a failed poll without any delay.
func newWorkerRedis(options redis.Options) *redis.Client {
	options.MaxRetries = 1
	options.MinRetryBackoff, options.MaxRetryBackoff = workerRetryDelay, workerRetryDelay
	return redis.NewClient(&options)
}
