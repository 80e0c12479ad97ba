// Package realtime tells connected phones which resources to refetch. It sends no record data.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"pawhail/server/internal/model"
)

// resourceAll asks the app to refetch everything, because invalidations may have been missed.
const resourceAll model.Resource = "all"

// subscriberBufferSize is the backlog after which a connection counts as stalled and is closed.
const subscriberBufferSize = 64

type subscriber struct {
	resources  chan model.Resource
	disconnect context.CancelFunc
}

// Hub relays invalidations from Redis pub/sub to this instance's connections.
type Hub struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]*subscriber
}

// NewHub returns a Hub whose Redis channel starts with namespace.
func NewHub(redisClient *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:       redisClient,
		channel:     namespace + ":invalidations",
		logger:      logger,
		subscribers: map[uuid.UUID][]*subscriber{},
	}
}

// PublishInvalidation sends the invalidation to every instance.
func (h *Hub) PublishInvalidation(ctx context.Context, invalidation model.Invalidation) error {
	payload, err := json.Marshal(invalidation)
	if err == nil {
		err = h.redis.Publish(ctx, h.channel, payload).Err()
	}
	if err != nil {
		return fmt.Errorf("publish invalidation of %s: %w", invalidation.Resource, err)
	}
	return nil
}

// Run relays invalidations until ctx is cancelled, and then closes every connection.
func (h *Hub) Run(ctx context.Context) error {
	subscription := h.redis.Subscribe(ctx, h.channel)
	received := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			h.visitSubscribers(func(connection *subscriber) { connection.disconnect() })
			return subscription.Close()
		case item := <-received:
			if message, isMessage := item.(*redis.Message); isMessage {
				h.relayInvalidation(message.Payload)
			} else {
				// go-redis has subscribed again after an outage.
				h.visitSubscribers(func(connection *subscriber) { connection.sendResource(resourceAll) })
			}
		}
	}
}

func (h *Hub) relayInvalidation(payload string) {
	var invalidation model.Invalidation
	if err := json.Unmarshal([]byte(payload), &invalidation); err != nil {
		h.logger.Error("invalidation could not be decoded", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, connection := range h.subscribers[invalidation.UserID] {
		connection.sendResource(invalidation.Resource)
	}
}

func (h *Hub) visitSubscribers(visit func(*subscriber)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, connections := range h.subscribers {
		for _, connection := range connections {
			visit(connection)
		}
	}
}

func (h *Hub) addSubscriber(userID uuid.UUID, connection *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID] = append(h.subscribers[userID], connection)
}

func (h *Hub) removeSubscriber(userID uuid.UUID, connection *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID] = slices.DeleteFunc(
		h.subscribers[userID],
		func(other *subscriber) bool { return other == connection },
	)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

// sendResource never blocks. A disconnected app reconnects and refetches everything.
func (s *subscriber) sendResource(resource model.Resource) {
	select {
	case s.resources <- resource:
	default:
		s.disconnect()
	}
}
