package test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/dev/fakegateway"
	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

const backupPhone = "+12025550199"

func inviteBackupContact(fixture petFixture, address string) testserver.Response {
	return fixture.owner.Post("/backup-contacts", testserver.NewRecord(body{"name": "Neighbour", "address": address}))
}

// createBackupContact invites backupPhone, submits each given state, and returns the contact's page.
func createBackupContact(t *testing.T, fixture petFixture, states ...string) (path string) {
	t.Helper()
	inviteBackupContact(fixture, backupPhone).RequireSuccess()
	path = findInLatestNotification(t, fixture.Server, model.ChannelSMS, `/backup/\w+`)
	for _, state := range states {
		fixture.NewClient().PostForm(path, url.Values{"state": {state}}).RequireSuccess()
	}
	return path
}

// listSMSAfter returns the text messages that the passing of duration causes, by recipient.
func listSMSAfter(fixture petFixture, duration time.Duration) map[string]string {
	fixture.DiscardSent()
	fixture.Clock.AdvanceBy(duration)
	return lo.SliceToMap(fixture.ListSent(model.ChannelSMS), func(sent fakegateway.SentNotification) (string, string) {
		return sent.Recipient, sent.Body
	})
}

func TestBackupContact_IsNotConfirmedByOpeningTheLink(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.NewClient().Get(createBackupContact(t, fixture)).RequireSuccess()

	assert.Equal(
		t,
		openapi.BackupContactStatePending,
		testserver.DecodeItems[openapi.BackupContact](fixture.owner.Get("/backup-contacts"))[0].State,
	)
}

func TestBackupContact_IsLimitedToThree(t *testing.T) {
	fixture := createPetFixture(t)

	statusCounts := sendConcurrently(5, func(index int) testserver.Response {
		return inviteBackupContact(fixture, fmt.Sprintf("backup%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 2}, statusCounts)
}

func TestBackupContact_RefusesADuplicateAddress(t *testing.T) {
	fixture := createPetFixture(t)

	inviteBackupContact(fixture, backupPhone).RequireSuccess()

	inviteBackupContact(fixture, "(202) 555-0199").RequireProblem(http.StatusConflict, "backup_contact_duplicate")
}

func TestEscalation_AlertsTheOwnerOnceAfterTenMinutes(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "")

	assert.Empty(t, listSMSAfter(fixture, 10*time.Minute-time.Second))
	assert.Contains(t, listSMSAfter(fixture, time.Second)[testserver.OwnerPhone], "unopened alert")
	assert.Empty(t, listSMSAfter(fixture, time.Hour))
}

func TestEscalation_GivesBackupTheNumberAndLocationOnly(t *testing.T) {
	fixture := createPetFixture(t)
	createBackupContact(t, fixture, "confirmed")
	browser := fixture.scanTag()
	fixture.shareLocation(browser)
	fixture.sendFinderMessage(browser, "On my porch", "+12025550177")

	text := listSMSAfter(fixture, 10*time.Minute)[backupPhone]

	assert.Contains(t, text, "+12025550177")
	assert.Contains(t, text, "40.72310,-73.95120")
	assert.NotContains(t, text, "porch")
}

func TestEscalation_IsListedOnTheAlert(t *testing.T) {
	fixture := createPetFixture(t)
	createBackupContact(t, fixture, "confirmed")
	fixture.shareLocation(fixture.scanTag())

	listSMSAfter(fixture, 10*time.Minute)

	assert.Equal(t, "Neighbour", lo.LastOrEmpty(fixture.getLatestScan().Deliveries).BackupContactName.MustGet())
}

func TestEscalation_DoesNotFireOnceTheAlertIsOpened(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "")

	fixture.openAlert(fixture.getLatestScan().Event)

	assert.Empty(t, listSMSAfter(fixture, time.Hour))
}

func TestEscalation_FollowsABareScanOnlyWhileLost(t *testing.T) {
	for status, expectedCount := range map[string]int{"lost": 1, "safe": 0} {
		t.Run(status, func(t *testing.T) {
			fixture := createPetFixture(t)
			fixture.updatePet(body{"status": status})

			fixture.scanTag()

			assert.Len(t, listSMSAfter(fixture, 10*time.Minute), expectedCount)
		})
	}
}

func TestEscalation_IgnoresAWebViewOfALostPet(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"status": "lost"})

	fixture.NewClient().Get("/p/" + fixture.pet.PublicID)

	assert.Empty(t, listSMSAfter(fixture, time.Hour))
}

func TestEscalation_SkipsContactWithoutConsent(t *testing.T) {
	for name, states := range map[string][]string{"pending": nil, "opted out": {"confirmed", "opted_out"}} {
		t.Run(name, func(t *testing.T) {
			fixture := createPetFixture(t)
			createBackupContact(t, fixture, states...)

			fixture.shareLocation(fixture.scanTag())

			assert.Equal(t, []string{testserver.OwnerPhone}, lo.Keys(listSMSAfter(fixture, 10*time.Minute)))
		})
	}
}

func TestEscalation_ObeysTheSMSLimit(t *testing.T) {
	fixture := createPetFixture(t)

	createBackupContact(t, fixture, "confirmed")
	for range 5 {
		fixture.shareLocation(fixture.scanTag())
	}

	assert.Empty(t, listSMSAfter(fixture, 10*time.Minute))
}
