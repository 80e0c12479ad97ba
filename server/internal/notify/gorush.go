package notify

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"pawhail/server/internal/config"
	"pawhail/server/internal/httpclient"
	"pawhail/server/internal/model"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID is the notification channel that the app creates for alerts.
	androidChannelID = "alerts"
)

var unregisteredTokenErrors = []string{
	"Unregistered",
	"ExpiredToken",
	"NotRegistered",
	"Requested entity was not found",
}

// GorushSender sends pushes through a gorush server that runs with core.sync enabled.
type GorushSender struct {
	settings config.Gorush
}

// NewGorushSender returns a sender for the configured gateway.
func NewGorushSender(settings config.Gorush) *GorushSender {
	return &GorushSender{settings: settings}
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send pushes to one device token.
func (s *GorushSender) Send(ctx context.Context, notification model.Notification) error {
	var response gorushResponse
	status, err := httpclient.SendRequest(ctx, httpclient.Request{
		Method:       http.MethodPost,
		URL:          strings.TrimSuffix(s.settings.URL, "/") + "/api/push",
		Body:         map[string]any{"notifications": []any{s.buildPayload(notification)}},
		ResponseBody: &response,
	})
	// gorush answers 200 for a failed push too, and describes the failure in logs.
	switch {
	case err != nil:
		return fmt.Errorf("send push: %w", err)
	case status != http.StatusOK:
		return fmt.Errorf("send push: gorush returned status %d", status)
	case len(response.Logs) > 0:
		return classifyPushError(strings.ReplaceAll(response.Logs[0].Error, notification.Recipient, "[token]"))
	case response.Counts != 1:
		return fmt.Errorf(
			"send push: gorush counted %d notifications; is %s enabled?",
			response.Counts,
			notification.Platform,
		)
	default:
		return nil
	}
}

// buildPayload puts the route in data.body, which expo-notifications reads as an object on iOS and
// as a JSON string on Android.
func (s *GorushSender) buildPayload(notification model.Notification) map[string]any {
	payload := map[string]any{
		"tokens":   []string{notification.Recipient},
		"title":    notification.Title,
		"message":  notification.Body,
		"priority": "high",
		"sound":    "default",
	}
	if notification.Platform == model.PlatformIOS {
		payload["platform"] = gorushPlatformIOS
		// On Android, a topic would broadcast the push.
		payload["topic"] = s.settings.IOSBundleID
		payload["data"] = map[string]any{"body": map[string]string{"route": notification.Route}}
		return payload
	}
	payload["platform"] = gorushPlatformAndroid
	payload["data"] = map[string]any{"body": fmt.Sprintf(`{"route":%q}`, notification.Route)}
	payload["android"] = map[string]any{
		"priority":     "high",
		"notification": map[string]string{"channel_id": androidChannelID, "sound": "default"},
	}
	return payload
}

func classifyPushError(message string) error {
	if slices.ContainsFunc(
		unregisteredTokenErrors,
		func(reason string) bool { return strings.Contains(message, reason) },
	) {
		return fmt.Errorf("send push: %w", model.ErrDeviceUnregistered)
	}
	return fmt.Errorf("send push: %s", message)
}
