package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

func TestCreatePet_ReturnsStoredRowWhenReplayed(t *testing.T) {
	fixture := createPetFixture(t)

	replayed := fixture.owner.CreatePet(body{"id": fixture.pet.ID, "name": "Other"})

	assert.Equal(t, fixture.pet.PublicID, replayed.PublicID)
	assert.Len(t, testserver.DecodeItems[openapi.Pet](fixture.owner.Get("/pets")), 1)
}

func TestCreatePet_NamesTheInvalidField(t *testing.T) {
	fixture := createPetFixture(t)

	for _, testCase := range []struct {
		fields        body
		expectedField string
		expectedCode  openapi.FieldErrorCode
	}{
		{body{}, "name", "required"},
		{body{"name": " \u200b "}, "name", "required"},
		{body{"name": strings.Repeat("a", 61)}, "name", "too_long"},
		{body{"name": "Miso", "species": "dragon"}, "species", "invalid"},
		{body{"name": "Miso", "birthDate": "2020-02-30"}, "birthDate", "invalid"},
		{body{"name": "Miso", "birthDate": "2030-01-01"}, "birthDate", "future_date"},
		{body{"name": "Miso", "contact": body{"phone": "555"}}, "contact.phone", "invalid_phone"},
		{body{"name": "Miso", "contact": body{"email": "miso"}}, "contact.email", "invalid_email"},
	} {
		fixture.owner.Post("/pets", testserver.NewRecord(testCase.fields)).
			RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestCreatePet_RemovesControlCharacters(t *testing.T) {
	fixture := createPetFixture(t)

	assert.Equal(t, "Mi so", fixture.owner.CreatePet(body{"name": "Mi\x00\r\nso"}).Name)
}

func TestCreatePet_RefusesOversizedBody(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.owner.Post("/pets", testserver.NewRecord(body{"name": strings.Repeat("a", 70_000)}))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUpdatePet_KeepsAbsentFields(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.updatePet(body{"birthDate": "2020-06-15"})

	assert.Equal(t, "2020-06-15", fixture.updatePet(body{"breed": "Beagle"}).BirthDate.MustGet())
}

func TestUpdatePet_ClearsNullField(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"sex": "male"})

	fixture.updatePet(body{"sex": nil})

	assert.True(t, testserver.DecodeBody[openapi.Pet](fixture.owner.Get(fixture.petPath)).Sex.IsNull())
}

func TestMarkLost_KeepsLostSinceWhenReplayed(t *testing.T) {
	fixture := createPetFixture(t)

	expected := fixture.updatePet(body{"status": "lost"}).LostSince.MustGet()
	fixture.Clock.AdvanceBy(time.Hour)

	assert.WithinDuration(t, expected, fixture.updatePet(body{"status": "lost"}).LostSince.MustGet(), 0)
}

func TestMarkFound_ClearsLostSinceAndDetails(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"status": "lost", "lostDetails": body{"lastSeen": "Park", "note": "Shy", "showPhone": true}})

	pet := fixture.updatePet(body{"status": "safe"})

	assert.True(t, pet.LostSince.IsNull())
	assert.Equal(t, fixture.pet.LostDetails, pet.LostDetails)
}

func TestDeletePet_LeavesItsTagInactive(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.scanTag()

	fixture.owner.Delete(fixture.petPath).RequireSuccess()

	assert.Contains(t, fixture.getProfileText(), "This tag is inactive")
}

func TestListPets_RejectsMalformedCursor(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.Get("/pets?cursor=x").RequireFieldError("cursor", "invalid")
}

func TestUpdatePet_AcceptsTheNilUUIDAsID(t *testing.T) {
	owner := testserver.Start(t).CreateOwner()
	owner.CreatePet(body{"id": uuid.Nil})

	pet := testserver.DecodeBody[openapi.Pet](owner.Patch("/pets/"+uuid.Nil.String(), body{"name": "Mochi"}))

	assert.Equal(t, "Mochi", pet.Name)
}
