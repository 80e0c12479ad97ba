// Package fakegateway records e-mail, SMS and push notifications in memory instead of sending them.
package fakegateway

import (
	"context"
	"slices"
	"sync"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

// SentNotification is a notification that a Gateway accepted.
type SentNotification struct {
	Channel   model.Channel `json:"channel"`
	Recipient string        `json:"recipient"`
	Title     string        `json:"title"`
	Body      string        `json:"body"`
	Route     string        `json:"route"`
}

// Gateway records the e-mail, SMS and push notifications sent through it.
type Gateway struct {
	mutex         sync.Mutex
	notifications []SentNotification
	err           error
}

// NewSenders returns a sender for every channel.
func (g *Gateway) NewSenders() map[model.Channel]service.Sender {
	senders := map[model.Channel]service.Sender{}
	for _, channel := range []model.Channel{model.ChannelEmail, model.ChannelSMS, model.ChannelPush} {
		senders[channel] = channelSender{gateway: g, channel: channel}
	}
	return senders
}

// ListNotifications returns what was sent, oldest first.
func (g *Gateway) ListNotifications() []SentNotification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.notifications)
}

// ClearNotifications forgets what was sent.
func (g *Gateway) ClearNotifications() {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.notifications = nil
}

// SetError makes every later Send return err. nil restores delivery.
func (g *Gateway) SetError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.err = err
}

type channelSender struct {
	gateway *Gateway
	channel model.Channel
}

func (s channelSender) Send(_ context.Context, notification model.Notification) error {
	s.gateway.mutex.Lock()
	defer s.gateway.mutex.Unlock()
	if s.gateway.err != nil {
		return s.gateway.err
	}
	s.gateway.notifications = append(s.gateway.notifications, SentNotification{
		Channel:   s.channel,
		Recipient: notification.Recipient,
		Title:     notification.Title,
		Body:      notification.Body,
		Route:     notification.Route,
	})
	return nil
}
