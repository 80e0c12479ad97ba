package test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

func TestScan_RecordsOneEventWithoutLocation(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.NewClient().Get(strings.ToLower(fixture.tagPath))

	events := fixture.owner.ListScanEvents()
	require.Len(t, events, 1)
	assert.Equal(t, openapi.ScanSourceTag, events[0].Source)
	assert.False(t, events[0].Consent)
}

func TestScan_MergesForTenMinutesFromTheFirstHit(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()

	fixture.Clock.AdvanceBy(10*time.Minute - time.Second)
	browser.Get(fixture.tagPath)
	require.Len(t, fixture.owner.ListScanEvents(), 1)

	fixture.Clock.AdvanceBy(time.Second)
	browser.Get(fixture.tagPath)
	assert.Len(t, fixture.owner.ListScanEvents(), 2)
}

func TestScan_MergesConcurrentHitsOfOneBrowser(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	fixture.Clock.AdvanceBy(time.Hour)

	sendConcurrently(10, func(int) testserver.Response { return browser.Get(fixture.tagPath) })

	assert.Len(t, fixture.owner.ListScanEvents(), 2)
}

func TestScan_SeparatesBrowsersBehindOneIP(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.scanTag()
	fixture.scanTag()

	assert.Len(t, fixture.owner.ListScanEvents(), 2)
}

func TestScan_UpgradesAWebViewAndAlerts(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.NewClient()
	browser.Get("/p/" + fixture.pet.PublicID)

	browser.Get(fixture.tagPath)

	events := fixture.owner.ListScanEvents()
	require.Len(t, events, 1)
	assert.Equal(t, openapi.ScanSourceTag, events[0].Source)
	assert.Len(t, fixture.ListSent(model.ChannelSMS), 1)
}

func TestScan_RestoredTabIsNoNewEvent(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	fixture.Clock.AdvanceBy(24 * time.Hour)

	browser.Get(fixture.tagPath + "?e=" + fixture.getLatestScan().Event.ID.String())

	assert.Len(t, fixture.owner.ListScanEvents(), 1)
}

func TestScan_IgnoresEventIDFromAnotherBrowser(t *testing.T) {
	fixture := createPetFixture(t)
	otherBrowser := fixture.scanTag()
	fixture.scanTag()
	fixture.Clock.AdvanceBy(time.Hour)

	otherBrowser.Get(fixture.tagPath + "?e=" + fixture.getLatestScan().Event.ID.String())

	assert.Len(t, fixture.owner.ListScanEvents(), 3)
}

func TestScan_CountsOnlyRequestsThatAPersonSees(t *testing.T) {
	for name, testCase := range map[string]struct {
		method             string
		header             http.Header
		expectedStatus     int
		expectedEventCount int
	}{
		"HEAD":         {http.MethodHead, http.Header{}, http.StatusOK, 0},
		"link preview": {http.MethodGet, http.Header{"User-Agent": {"facebookexternalhit/1.1"}}, http.StatusOK, 0},
		"prefetch":     {http.MethodGet, http.Header{"Sec-Purpose": {"prefetch;prerender"}}, http.StatusServiceUnavailable, 0},
		"Cubot phone":  {http.MethodGet, http.Header{"User-Agent": {"Mozilla/5.0 (Linux; Android 13; CUBOT P80)"}}, http.StatusOK, 1},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := createPetFixture(t)
			client := fixture.NewClient()
			client.Header = testCase.header

			assert.Equal(t, testCase.expectedStatus, client.SendJSON(testCase.method, fixture.tagPath, nil).Status)
			assert.Len(t, fixture.owner.ListScanEvents(), testCase.expectedEventCount)
		})
	}
}

func TestShareLocation_JoinsTheScanEvent(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.shareLocation(fixture.scanTag()).RequireSuccess()

	events := fixture.owner.ListScanEvents()
	require.Len(t, events, 1)
	assert.True(t, events[0].Consent)
	assert.Equal(
		t,
		[]float64{40.7231, -73.9512, 18},
		[]float64{events[0].Lat.MustGet(), events[0].Lng.MustGet(), events[0].AccuracyM.MustGet()},
	)
}

func TestShareLocation_RejectsInvalidCoordinates(t *testing.T) {
	fixture := createPetFixture(t)

	browser := fixture.scanTag()

	for _, latitude := range []string{"91", "NaN", "north", ""} {
		response := browser.PostForm(
			fixture.tagPath+"/location",
			url.Values{"lat": {latitude}, "lng": {"0"}, "accuracyM": {"5"}},
		)
		assert.Equal(t, http.StatusBadRequest, response.Status, latitude)
	}
}

func TestListScanEvents_FiltersByLocationTime(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.shareLocation(fixture.scanTag())
	locatedSince := fixture.Clock.AdvanceBy(time.Hour).Format(time.RFC3339)
	fixture.scanTag()
	fixture.shareLocation(fixture.scanTag())

	assert.Len(t, testserver.DecodeItems[openapi.ScanEvent](fixture.owner.Get("/scans?locatedSince="+locatedSince)), 1)
}

func TestOpenAlert_ClearsTheUnreadCount(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.scanTag()
	fixture.scanTag()

	fixture.openAlert(fixture.getLatestScan().Event)

	assert.Equal(t, 1, testserver.DecodeBody[openapi.UnreadCounts](fixture.owner.Get("/me/unread-counts")).Alerts)
}

func TestOpenAlert_LeavesLaterActivityUnopened(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	seenEvent := fixture.getLatestScan().Event
	fixture.sendFinderMessage(browser, "On my porch", "")

	fixture.openAlert(seenEvent)

	assert.True(t, fixture.getLatestScan().Event.OpenedAt.IsNull())
}

func TestOpenRoutineAlerts_LeavesThoseThatNeedAttention(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.scanTag()
	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "")
	fixture.updatePet(body{"status": "lost"})
	fixture.scanTag()

	fixture.owner.Post("/me/routine-alerts/open", body{"lastActivityAt": fixture.Clock.Now()}).RequireSuccess()

	assert.Equal(t, 2, testserver.DecodeBody[openapi.UnreadCounts](fixture.owner.Get("/me/unread-counts")).Alerts)
}
