package test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/fake"
	"pawhail/server/test/testserver"
)

var chipSyncDelays = []time.Duration{time.Minute, 10 * time.Minute, time.Hour, 6 * time.Hour}

// getSyncState runs the due jobs and returns the state of the only sync.
func getSyncState(fixture petFixture) openapi.ChipSyncState {
	fixture.RunDueJobs()
	return testserver.DecodeItems[openapi.Microchip](fixture.owner.Get("/chips"))[0].Syncs[0].State
}

// getRegistryRecords runs the due jobs and returns what the outside database holds.
func getRegistryRecords(fixture petFixture) map[string]model.ChipRecord {
	fixture.RunDueJobs()
	return fixture.Registry.GetRecords()
}

func TestChipSync_IsPendingUntilTheDatabaseConfirms(t *testing.T) {
	fixture := createPetFixture(t)

	chip := registerChip(fixture)

	assert.Equal(t, openapi.ChipSyncStatePending, chip.Syncs[0].State)
	assert.Equal(t, openapi.ChipSyncStateSynced, getSyncState(fixture))
}

func TestChipSync_FollowsTheRetryScheduleAndThenFails(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.Registry.SetError(errors.New("registry is down"))
	registerChip(fixture)

	for index, delay := range chipSyncDelays {
		require.Equal(t, openapi.ChipSyncStatePending, getSyncState(fixture))
		fixture.Clock.AdvanceBy(delay - time.Second)
		fixture.RunDueJobs()
		require.Equal(t, index+1, fixture.Registry.GetCallCount(), "one second before the retry after %s", delay)
		fixture.Clock.AdvanceBy(time.Second)
	}

	assert.Equal(t, openapi.ChipSyncStateFailed, getSyncState(fixture))
	assert.Equal(t, 5, fixture.Registry.GetCallCount())
}

func TestChipSync_RetryRestartsAFailedSync(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.Registry.SetError(model.ErrPermanent)
	chip := registerChip(fixture)
	require.Equal(t, openapi.ChipSyncStateFailed, getSyncState(fixture))
	fixture.Registry.SetError(nil)

	fixture.owner.Post(fmt.Sprintf("/chips/%s/retry", chip.ID), body{"database": testserver.ChipDatabaseName}).
		RequireSuccess()

	assert.Equal(t, openapi.ChipSyncStateSynced, getSyncState(fixture))
}

func TestChipSync_OmitsAPhoneShownOnlyWhileLost(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(privateFields)
	fixture.updatePet(body{"status": "lost", "lostDetails": body{"showPhone": true}})

	registerChip(fixture)

	expected := model.ChipRecord{Number: chipNumber, Species: "dog", ProfileURL: fixture.pet.PublicURL}
	assert.Equal(t, expected, getRegistryRecords(fixture)[chipNumber])
}

func TestChipSync_RepeatsAfterAContactEdit(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)
	fixture.RunDueJobs()

	fixture.updatePet(body{"contact": body{"phone": "+12025550142", "showPhone": true}})

	assert.Equal(t, "+12025550142", getRegistryRecords(fixture)[chipNumber].Phone)
}

func TestChipSync_RemovesTheChipOfADeletedPet(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)
	require.NotEmpty(t, getRegistryRecords(fixture))

	fixture.owner.Delete(fixture.petPath).RequireSuccess()

	assert.Empty(t, getRegistryRecords(fixture))
}

func TestChipSync_LateRemovalKeepsANewRegistration(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.owner.Delete("/chips/" + registerChip(fixture).ID.String()).RequireSuccess()

	registerChip(fixture)

	assert.Contains(t, getRegistryRecords(fixture), chipNumber)
}

func TestChipSync_ReachesADatabaseConfiguredLater(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)
	newRegistry := fake.NewChipRegistry(nil)
	fixture.App.Service.ChipRegistries["New Registry"] = newRegistry

	require.NoError(t, fixture.App.Service.RunMaintenance(t.Context()))
	fixture.RunDueJobs()

	assert.Contains(t, newRegistry.GetRecords(), chipNumber)
}
