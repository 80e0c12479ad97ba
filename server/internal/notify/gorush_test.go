package notify

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/test/fake"
)

const gorushSuccess = `{"counts": 1, "logs": [], "success": "ok"}`

func sendPush(t *testing.T, platform model.Platform, status int, responseBody string) (*fake.HTTPEndpoint, error) {
	t.Helper()
	gateway := fake.StartHTTPEndpoint(t, status, responseBody)
	sender := NewGorushSender(config.Gorush{URL: gateway.URL, IOSBundleID: "app.pawhail"})
	return gateway, sender.Send(
		t.Context(),
		model.Notification{Recipient: "abc", Platform: platform, Title: "Title", Body: "Body", Route: "/alerts/1"},
	)
}

func buildGorushFailure(reason string) string {
	return fmt.Sprintf(
		`{"counts": 1, "logs": [{"type": "failed-push", "token": "***", "error": %q}], "success": "ok"}`,
		reason,
	)
}

func TestGorushSender_SendsTheBundleIDAsTopicOnIOS(t *testing.T) {
	gateway, err := sendPush(t, model.PlatformIOS, http.StatusOK, gorushSuccess)

	require.NoError(t, err)
	assert.Equal(t, "/api/push", gateway.LastRequest.URL.Path)
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["abc"], "platform": 1, "topic": "app.pawhail", "title": "Title", "message": "Body",
		"priority": "high", "sound": "default", "data": {"body": {"route": "/alerts/1"}}
	}]}`, gateway.LastBody)
}

func TestGorushSender_SendsNoTopicOnAndroid(t *testing.T) {
	gateway, err := sendPush(t, model.PlatformAndroid, http.StatusOK, gorushSuccess)

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["abc"], "platform": 2, "title": "Title", "message": "Body",
		"priority": "high", "sound": "default", "data": {"body": "{\"route\":\"/alerts/1\"}"},
		"android": {"priority": "high", "notification": {"channel_id": "alerts", "sound": "default"}}
	}]}`, gateway.LastBody)
}

func TestGorushSender_RecognizesAnUnregisteredToken(t *testing.T) {
	for _, reason := range []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."} {
		_, err := sendPush(t, model.PlatformIOS, http.StatusOK, buildGorushFailure(reason))

		assert.ErrorIs(t, err, model.ErrDeviceUnregistered, reason)
	}
}

func TestGorushSender_TreatsOtherFailuresAsRetryable(t *testing.T) {
	for responseBody, status := range map[string]int{
		buildGorushFailure("ServiceUnavailable"):     http.StatusOK,
		`{"counts": 0, "logs": [], "success": "ok"}`: http.StatusOK,
		`<html></html>`: http.StatusOK,
		`{"code": 400, "message": "Missing notifications field."}`: http.StatusBadRequest,
	} {
		_, err := sendPush(t, model.PlatformIOS, status, responseBody)

		require.Error(t, err, responseBody)
		assert.NotErrorIs(t, err, model.ErrPermanent, responseBody)
	}
}
