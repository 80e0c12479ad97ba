package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

const maxSMSPerPetPerHour = 10

// notificationContent holds one body per channel. A channel with an empty body is not used.
type notificationContent struct {
	title     string
	route     string
	pushBody  string
	smsBody   string
	emailBody string
}

// buildUserDeliveries returns one delivery for each channel and device that the user has enabled.
func (s *Service) buildUserDeliveries(user model.Recipient, content notificationContent) []model.Delivery {
	var deliveries []model.Delivery
	addDelivery := func(channel model.Channel, recipient, body string, platform model.Platform) {
		deliveries = append(deliveries, s.newDelivery(channel, model.Notification{
			UserID:    user.ID,
			Recipient: recipient,
			Platform:  platform,
			Title:     content.title,
			Body:      body,
			Route:     content.route,
		}))
	}
	if user.PushEnabled {
		for _, device := range user.Devices {
			addDelivery(model.ChannelPush, device.Token, content.pushBody, device.Platform)
		}
	}
	if content.smsBody != "" && user.SMSEnabled && user.PhoneVerified {
		addDelivery(model.ChannelSMS, *user.Phone, content.smsBody, "")
	}
	if content.emailBody != "" {
		addDelivery(model.ChannelEmail, user.Email, content.emailBody, "")
	}
	return deliveries
}

func (s *Service) newDelivery(channel model.Channel, notification model.Notification) model.Delivery {
	delivery := model.Delivery{Job: model.NewJob(s.Now()), Notification: notification, Channel: channel}
	if !s.HasChannel(channel) {
		delivery.State = model.JobUnavailable
	}
	return delivery
}

// queueEventDeliveries applies the pet's SMS limit in the order given. It requires the pet's lock.
func (s *Service) queueEventDeliveries(
	ctx context.Context,
	tx *transaction,
	event model.ScanEvent,
	deliveries []model.Delivery,
) error {
	isPendingSMS := func(delivery model.Delivery) bool {
		return delivery.Channel == model.ChannelSMS && delivery.State == model.JobPending
	}
	smsCount := 0
	if lo.SomeBy(deliveries, isPendingSMS) {
		var err error
		if smsCount, err = tx.CountPetSMS(ctx, event.PetID, s.Now().Add(-time.Hour)); err != nil {
			return err
		}
	}
	for index := range deliveries {
		delivery := &deliveries[index]
		delivery.ScanEventID = &event.ID
		if !isPendingSMS(*delivery) {
			continue
		}
		if smsCount++; smsCount > maxSMSPerPetPerHour {
			delivery.State = model.JobLimited
		} else {
			delivery.QuotaPetID = &event.PetID
		}
	}
	return queueDeliveries(ctx, tx, deliveries)
}

func queueDeliveries(ctx context.Context, tx *transaction, deliveries []model.Delivery) error {
	for _, delivery := range deliveries {
		if delivery.State == model.JobPending {
			tx.enqueueAfterCommit(model.JobDelivery, delivery.ID)
		}
	}
	return store.InsertJobs(ctx, tx.Store, deliveries)
}

// sendDelivery is the handler of model.JobDelivery.
func (s *Service) sendDelivery(ctx context.Context, id uuid.UUID) (*model.Invalidation, error) {
	delivery, err := store.GetJob[model.Delivery](ctx, s.Store, id)
	if err != nil {
		return nil, err
	}
	var invalidation *model.Invalidation
	if delivery.ScanEventID != nil {
		invalidation = &model.Invalidation{UserID: delivery.UserID, Resource: model.ResourceScans}
	}
	if err := s.checkDeliverable(ctx, delivery); err != nil {
		return invalidation, err
	}
	err = s.Senders[delivery.Channel].Send(ctx, delivery.Notification)
	if errors.Is(err, model.ErrDeviceUnregistered) {
		err = errors.Join(err, s.Store.DeleteDevice(ctx, delivery.Recipient))
	}
	return invalidation, err
}

// checkDeliverable covers what can change between queueing a delivery and an attempt to send it.
func (s *Service) checkDeliverable(ctx context.Context, delivery model.Delivery) error {
	if !s.HasChannel(delivery.Channel) {
		return fmt.Errorf("channel %s has no gateway", delivery.Channel)
	}
	if delivery.Channel != model.ChannelPush {
		return nil
	}
	isRegistered, err := s.Store.HasDevice(ctx, delivery.UserID, delivery.Recipient)
	if err == nil && !isRegistered {
		return fmt.Errorf("device has signed out: %w", model.ErrPermanent)
	}
	return err
}

// SendTestAlert queues an alert on the channels that a tag scan would use, and returns them.
func (s *Service) SendTestAlert(ctx context.Context, userID uuid.UUID) ([]model.Channel, error) {
	if err := s.Limiter.CheckLimit(ctx, testAlertsPerUser, userID.String()); err != nil {
		return nil, err
	}
	user, err := s.Store.GetRecipient(ctx, userID)
	if err != nil {
		return nil, err
	}
	translator := s.Catalog.GetTranslator(user.Locale)
	title, body := translator.Translate("alert.test.title", nil), translator.Translate("alert.test.body", nil)
	content := notificationContent{
		title:    title,
		route:    "/alerts",
		pushBody: body,
		smsBody:  formatSMS(translator, title, []string{body}),
	}

	deliveries := s.buildUserDeliveries(user, content)
	err = s.runTransaction(ctx, func(tx *transaction) error { return queueDeliveries(ctx, tx, deliveries) })
	return lo.Uniq(lo.FilterMap(deliveries, func(delivery model.Delivery, _ int) (model.Channel, bool) {
		return delivery.Channel, delivery.State == model.JobPending
	})), err
}
