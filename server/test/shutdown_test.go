package test

import (
	"context"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/testserver"
)

// blockingService is an external service whose one call stays in progress until it is released.
type blockingService struct {
	called, released chan struct{}
}

func newBlockingService() blockingService {
	return blockingService{called: make(chan struct{}), released: make(chan struct{})}
}

func (s blockingService) waitForRelease(ctx context.Context) error {
	close(s.called)
	<-s.released
	return ctx.Err()
}

func (s blockingService) Send(ctx context.Context, _ model.Notification) error {
	return s.waitForRelease(ctx)
}

func (s blockingService) VerifyIDToken(ctx context.Context, _ string) (model.GoogleIdentity, error) {
	return model.GoogleIdentity{Subject: "1", Email: "owner@gmail.com", EmailVerified: true}, s.waitForRelease(ctx)
}

// stopServerDuringCall releases the call only after the server has closed its port.
func (s blockingService) stopServerDuringCall(t *testing.T, server *testserver.Server) {
	<-s.called
	go server.Stop()
	assert.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || connection.Close() != nil
	}, 10*time.Second, 10*time.Millisecond)
	close(s.released)
}

func TestShutdown_FinishesARequestInProgress(t *testing.T) {
	google := newBlockingService()
	server := testserver.Start(t, func(_ *config.Config, dependencies *service.Dependencies) {
		dependencies.Google = google
	})
	go google.stopServerDuringCall(t, server)

	response := server.NewClient().Post("/auth/google", body{"idToken": "token"})

	assert.Contains(t, response.RequireSuccess().GetText(), "owner@gmail.com")
}

func TestShutdown_FinishesADeliveryInProgress(t *testing.T) {
	gateway := newBlockingService()
	fixture := createPetFixture(t, testserver.WithWorker, func(_ *config.Config, dependencies *service.Dependencies) {
		dependencies.Senders[model.ChannelSMS] = gateway
	})
	fixture.owner.Patch("/me", body{"pushEnabled": false}).RequireSuccess()
	fixture.scanTag()

	gateway.stopServerDuringCall(t, fixture.Server)
	fixture.Stop()

	fixture.owner.BaseURL = fixture.StartSecondInstance().URL
	assert.Equal(t, openapi.DeliveryStateSent, fixture.getLatestScan().Deliveries[0].State)
}
