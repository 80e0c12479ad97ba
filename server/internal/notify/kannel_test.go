package notify

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/test/fake"
)

func sendSMS(t *testing.T, gatewayURL, password, text string) error {
	t.Helper()
	sender := NewKannelSender(config.Kannel{URL: gatewayURL, Username: "pawhail", Password: password, From: "Pawhail"})
	return sender.Send(t.Context(), model.Notification{Recipient: "+12025550142", Body: text})
}

func TestKannelSender_TreatsOnlyStatus400AsPermanent(t *testing.T) {
	for _, status := range []int{http.StatusBadRequest, http.StatusForbidden, http.StatusServiceUnavailable} {
		err := sendSMS(t, fake.StartHTTPEndpoint(t, status, "").URL, "secret", "Hello")

		require.Error(t, err)
		assert.Equal(t, status == http.StatusBadRequest, errors.Is(err, model.ErrPermanent), "status %d", status)
	}
}

func TestKannelSender_OmitsTheURLFromNetworkErrors(t *testing.T) {
	gateway := httptest.NewServer(
		http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }),
	)
	defer gateway.Close()

	err := sendSMS(t, gateway.URL, "secret", "Hello")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
