package notify

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"pawhail/server/internal/config"
	"pawhail/server/internal/httpclient"
	"pawhail/server/internal/model"
)

// gsmTextPattern matches the ASCII part of the GSM 03.38 basic alphabet. Other text is sent as
// UCS-2, which fits 70 characters in a segment instead of 160.
var gsmTextPattern = regexp.MustCompile(`^[\n -Z_a-z]*$`)

// KannelSender sends text messages through Kannel's sendsms interface.
type KannelSender struct {
	settings config.Kannel
}

// NewKannelSender returns a sender for the configured gateway.
func NewKannelSender(settings config.Kannel) *KannelSender {
	return &KannelSender{settings: settings}
}

// Send submits the notification's Body to one phone number.
func (s *KannelSender) Send(ctx context.Context, notification model.Notification) error {
	query := url.Values{
		"username": {s.settings.Username},
		"password": {s.settings.Password},
		"from":     {s.settings.From},
		"to":       {notification.Recipient},
		"text":     {notification.Body},
		"charset":  {"UTF-8"},
	}
	if !gsmTextPattern.MatchString(notification.Body) {
		query.Set("coding", "2")
	}
	status, err := httpclient.SendRequest(ctx, httpclient.Request{
		Method: http.MethodGet,
		URL:    strings.TrimSuffix(s.settings.URL, "/") + "/cgi-bin/sendsms?" + query.Encode(),
	})
	switch {
	case err != nil:
		return fmt.Errorf("send SMS: %w", err)
	case status == http.StatusAccepted:
		return nil
	case status == http.StatusBadRequest:
		return fmt.Errorf("send SMS: Kannel returned status %d: %w", status, model.ErrPermanent)
	default:
		// This includes 403, so that queued alerts leave once the operator corrects the credentials.
		return fmt.Errorf("send SMS: Kannel returned status %d", status)
	}
}
