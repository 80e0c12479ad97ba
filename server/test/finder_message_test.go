package test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

func replyToFinder(fixture petFixture, text string) {
	path := fmt.Sprintf("/scans/%s/messages", fixture.getLatestScan().Event.ID)
	fixture.owner.Post(path, testserver.NewRecord(body{"text": text})).RequireSuccess()
}

func TestFinderMessage_JoinsTheScanEvent(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "(202) 555-0177")

	events := fixture.owner.ListScanEvents()
	require.Len(t, events, 1)
	assert.Equal(t, "On my porch", events[0].FinderMessage.MustGet())
	assert.Equal(t, "+12025550177", events[0].FinderPhone.MustGet())
}

func TestFinderMessage_ReadsPhoneInTheOwnersCountry(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"contact": body{"phone": "+442079460000"}})

	fixture.sendFinderMessage(fixture.scanTag(), "Found him", "07700 900123")

	assert.Equal(t, "+447700900123", fixture.getLatestScan().Event.FinderPhone.MustGet())
}

func TestFinderMessage_StoresADoubleSubmitOnce(t *testing.T) {
	fixture := createPetFixture(t)
	browser, form := fixture.scanTag(), url.Values{"formId": {uuid.NewString()}, "text": {"On my porch"}}

	sendConcurrently(2, func(int) testserver.Response { return browser.PostForm(fixture.tagPath+"/messages", form) })

	assert.Len(t, fixture.getLatestScan().Messages, 1)
}

func TestFinderMessage_StoresAnEditedResubmit(t *testing.T) {
	fixture := createPetFixture(t)
	browser, formID := fixture.scanTag(), uuid.NewString()

	for _, text := range []string{"Number 12", "Number 21"} {
		browser.PostForm(fixture.tagPath+"/messages", url.Values{"formId": {formID}, "text": {text}})
	}

	assert.Len(t, fixture.getLatestScan().Messages, 2)
}

func TestFinderMessage_IsConfirmedWithoutACookie(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.sendFinderMessage(fixture.NewClient(), "On my porch", "")

	assert.Contains(t, response.GetText(), "<small>Sent</small>")
}

func TestFinderMessage_KeepsTextWhenPhoneIsInvalid(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "555")

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, response.GetText(), "On my porch</textarea>")
	assert.Contains(t, response.GetText(), "phone number looks incomplete")
}

func TestFinderMessage_IsRateLimited(t *testing.T) {
	fixture := createPetFixture(t)

	browser := fixture.scanTag()
	for range 30 {
		fixture.shareLocation(browser).RequireSuccess()
	}

	assert.Equal(t, http.StatusTooManyRequests, fixture.sendFinderMessage(browser, "Hello", "").Status)
}

func TestReportFound_LeavesThePetLost(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"status": "lost"})

	fixture.scanTag().PostForm(fixture.tagPath+"/messages", url.Values{"kind": {"found"}}).RequireSuccess()

	assert.False(t, fixture.getLatestScan().Event.ReportedFoundAt.IsNull())
	assert.Equal(
		t,
		openapi.PetStatusLost,
		testserver.DecodeBody[openapi.Pet](fixture.owner.Get(fixture.petPath)).Status,
	)
}

func TestConversation_ShowsSeenOnceTheOwnerOpensTheAlert(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	require.NotContains(t, fixture.sendFinderMessage(browser, "On my porch", "").GetText(), "Seen by the owner")

	fixture.openAlert(fixture.getLatestScan().Event)

	assert.Contains(t, browser.Get(fixture.tagPath+"/conversation").GetText(), "Seen by the owner")
}

func TestConversation_ShowsTheReplyOnALaterScan(t *testing.T) {
	fixture := createPetFixture(t)

	browser := fixture.scanTag()
	replyToFinder(fixture, "Ten minutes away")
	fixture.Clock.AdvanceBy(time.Hour)

	assert.Contains(t, browser.Get(fixture.tagPath).GetText(), "Ten minutes away")
}

func TestConversation_MarksTheReplyRead(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.scanTag()
	replyToFinder(fixture, "Ten minutes away")

	browser.Get(fixture.tagPath + "/conversation")

	assert.False(t, fixture.getLatestScan().Messages[0].ReadAt.IsNull())
}

func TestConversation_IsHiddenFromAnotherBrowser(t *testing.T) {
	fixture := createPetFixture(t)

	otherBrowser := fixture.scanTag()
	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "")
	query := "?e=" + fixture.getLatestScan().Event.ID.String()

	assert.NotContains(t, otherBrowser.Get(fixture.tagPath+query).GetText(), "On my porch")
	assert.Empty(t, otherBrowser.Get(fixture.tagPath+"/conversation"+query).Body)
}
