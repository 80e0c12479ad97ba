package test

import (
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/testserver"
)

func withoutSMSGateway(_ *config.Config, dependencies *service.Dependencies) {
	delete(dependencies.Senders, model.ChannelSMS)
}

func getDeliveryStates(fixture petFixture) map[openapi.Channel]openapi.DeliveryState {
	return lo.SliceToMap(
		fixture.getLatestScan().Deliveries,
		func(delivery openapi.Delivery) (openapi.Channel, openapi.DeliveryState) {
			return delivery.Channel, delivery.State
		},
	)
}

func TestAlert_ReachesTheGatewaysThroughTheWorker(t *testing.T) {
	fixture := createPetFixture(t, testserver.WithWorker)

	fixture.scanTag()

	assert.Eventually(
		t,
		func() bool { return len(fixture.Gateway.ListNotifications()) == 2 },
		30*time.Second,
		10*time.Millisecond,
	)
}

func TestAlert_PushOpensTheScanEvent(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.scanTag()

	assert.Equal(t, "/alerts/"+fixture.getLatestScan().Event.ID.String(), fixture.ListSent(model.ChannelPush)[0].Route)
}

func TestAlert_SkipsDisabledChannel(t *testing.T) {
	for setting, channel := range map[string]model.Channel{"pushEnabled": model.ChannelPush, "smsEnabled": model.ChannelSMS} {
		t.Run(setting, func(t *testing.T) {
			fixture := createPetFixture(t)
			fixture.owner.Patch("/me", body{setting: false}).RequireSuccess()

			fixture.scanTag()

			assert.Empty(t, fixture.ListSent(channel))
			assert.Len(t, fixture.Gateway.ListNotifications(), 1)
		})
	}
}

func TestAlert_SkipsUnverifiedPhone(t *testing.T) {
	fixture := createPetFixture(t)
	requestPhoneCode(t, fixture, "+12025550142")
	fixture.DiscardSent()

	fixture.scanTag()

	assert.Empty(t, fixture.ListSent(model.ChannelSMS))
}

func TestAlert_SkipsDeviceThatSignedOutAfterTheScan(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.scanTag()

	fixture.owner.Delete("/auth/session").RequireSuccess()

	assert.Empty(t, fixture.ListSent(model.ChannelPush))
}

func TestAlert_SkipsDeviceThatMovedToAnotherAccount(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.CreateOwner().
		Put("/me/device", body{"token": "device-" + fixture.owner.User.ID.String(), "platform": "ios"}).
		RequireSuccess()

	fixture.scanTag()

	assert.Empty(t, fixture.ListSent(model.ChannelPush))
}

func TestAlert_WebViewSendsPushButNoSMS(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.NewClient().Get("/p/" + fixture.pet.PublicID)

	assert.Len(t, fixture.ListSent(model.ChannelPush), 1)
	assert.Empty(t, fixture.ListSent(model.ChannelSMS))
}

func TestAlert_IsNotRepeatedByAReload(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.scanTag().Get(fixture.tagPath)

	assert.Len(t, fixture.ListSent(model.ChannelPush), 1)
}

func TestAlert_IsRepeatedWithTheLocation(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	fixture.DiscardSent()

	fixture.shareLocation(browser)

	assert.Contains(t, fixture.ListSent(model.ChannelSMS)[0].Body, "40.72310,-73.95120")
}

func TestAlert_UsesTheOwnersLanguage(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.owner.Patch("/me", body{"locale": "es"}).RequireSuccess()

	fixture.scanTag()

	assert.Equal(t, "Escanearon la placa de Biscuit", fixture.ListSent(model.ChannelPush)[0].Title)
}

func TestAlert_KeepsTheNameAsText(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"name": markupName})

	fixture.sendFinderMessage(fixture.NewClient(), "Hello", "")

	assert.Contains(t, fixture.ListSent(model.ChannelSMS)[0].Body, markupName)
	assert.Contains(t, fixture.ListSent(model.ChannelEmail)[0].Title, markupName)
}

func TestAlert_SMSOmitsTheFindersText(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.sendFinderMessage(fixture.NewClient(), "Send money", "")

	assert.NotContains(t, fixture.ListSent(model.ChannelSMS)[0].Body, "Send money")
}

func TestSMSLimit_HoldsUnderConcurrentScans(t *testing.T) {
	fixture := createPetFixture(t)

	sendConcurrently(25, func(int) testserver.Response { return fixture.NewClient().Get(fixture.tagPath) })

	assert.Len(t, fixture.ListSent(model.ChannelSMS), 10)
}

func TestSMSLimit_ResetsAfterAnHour(t *testing.T) {
	fixture := createPetFixture(t)
	for range 11 {
		fixture.scanTag()
	}
	fixture.DiscardSent()

	fixture.Clock.AdvanceBy(time.Hour)
	fixture.scanTag()

	assert.Len(t, fixture.ListSent(model.ChannelSMS), 1)
}

func TestSMSLimit_LeavesTheEmailOfAFindersMessage(t *testing.T) {
	fixture := createPetFixture(t)
	for range 10 {
		fixture.scanTag()
	}

	fixture.sendFinderMessage(fixture.NewClient(), "On my porch", "")

	assert.Contains(t, fixture.ListSent(model.ChannelEmail)[0].Body, "On my porch")
	assert.Equal(t, openapi.DeliveryStateLimited, getDeliveryStates(fixture)["sms"])
}

func TestAlert_FloodFromOneIPIsRecordedButSilenced(t *testing.T) {
	fixture := createPetFixture(t)

	for range 35 {
		fixture.scanTag()
	}

	assert.Len(t, fixture.owner.ListScanEvents(), 35)
	assert.Len(t, fixture.ListSent(model.ChannelPush), 30)
}

func TestDelivery_IsRetriedWithinFiveSeconds(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.Gateway.SetError(errors.New("gateway is down"))
	fixture.scanTag()
	fixture.RunDueJobs()
	fixture.Gateway.SetError(nil)

	fixture.Clock.AdvanceBy(4 * time.Second)
	fixture.RunDueJobs()

	assert.Equal(
		t,
		map[openapi.Channel]openapi.DeliveryState{"push": "sent", "sms": "sent"},
		getDeliveryStates(fixture),
	)
}

func TestDelivery_IsTakenOverAfterAWorkerCrash(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.NewClient().Get("/p/" + fixture.pet.PublicID)
	reference := model.JobReference{Kind: model.JobDelivery, ID: fixture.getLatestScan().Deliveries[0].ID}
	_, err := fixture.App.Service.Store.ClaimJob(t.Context(), reference, fixture.Clock.Now(), 15*time.Second)
	require.NoError(t, err)
	require.Empty(t, fixture.ListSent(model.ChannelPush))

	fixture.Clock.AdvanceBy(15 * time.Second)

	assert.Len(t, fixture.ListSent(model.ChannelPush), 1)
}

func TestDelivery_DeletesAnUnregisteredToken(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.Gateway.SetError(model.ErrDeviceUnregistered)
	fixture.scanTag()
	fixture.RunDueJobs()

	fixture.scanTag()

	assert.NotContains(t, getDeliveryStates(fixture), openapi.ChannelPush)
}

func TestDelivery_WithoutAGatewayIsUnavailable(t *testing.T) {
	fixture := createPetFixture(t, withoutSMSGateway)

	fixture.scanTag()
	fixture.RunDueJobs()

	assert.Equal(t, openapi.DeliveryStateUnavailable, getDeliveryStates(fixture)["sms"])
	assert.False(t, testserver.DecodeBody[openapi.Capabilities](fixture.owner.Get("/capabilities")).SmsAvailable)
}

func TestTestAlert_ReportsOnlyWorkingChannels(t *testing.T) {
	fixture := createPetFixture(t, withoutSMSGateway)

	result := testserver.DecodeBody[openapi.TestAlert](fixture.owner.Post("/me/test-alert", nil))

	assert.Equal(t, []openapi.Channel{"push"}, result.Channels)
	assert.Len(t, fixture.ListSent(model.ChannelPush), 1)
}
