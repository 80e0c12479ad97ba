// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"pawhail/server/internal/model"
)

// redisTimeout bounds what an unreachable Redis adds to a request.
const redisTimeout = 500 * time.Millisecond

// Limit allows Burst requests in a row and refills at PerHour.
type Limit struct {
	Name    string
	Burst   int
	PerHour int
}

// Limiter checks limits.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// New returns a Limiter whose keys contain namespace.
func New(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// CheckLimit counts one request for key. It returns a CodeRateLimited error over the limit, and a
// CodeUnavailable error when Redis does not answer.
func (l *Limiter) CheckLimit(ctx context.Context, limit Limit, key string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	// The hash keeps e-mail addresses and phone numbers out of Redis.
	redisKey := fmt.Sprintf("%s:%s:%x", l.namespace, limit.Name, sha256.Sum256([]byte(key)))
	result, err := l.limiter.Allow(
		ctx,
		redisKey,
		redis_rate.Limit{Rate: limit.PerHour, Burst: limit.Burst, Period: time.Hour},
	)
	if err != nil {
		return errors.Join(model.NewError(model.CodeUnavailable, "rate limiter is unavailable"), err)
	}
	if result.Allowed == 0 {
		return &model.Error{
			Code:       model.CodeRateLimited,
			Detail:     "limit " + limit.Name + " exceeded",
			RetryAfter: result.RetryAfter,
		}
	}
	return nil
}
