package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

func createBlankTag(t *testing.T, fixture petFixture) (code string) {
	t.Helper()
	tags, err := fixture.App.Service.Store.CreateBlankTags(t.Context(), 1)
	require.NoError(t, err)
	return tags[0].Code
}

func linkTag(fixture petFixture, input string) testserver.Response {
	return fixture.owner.Post("/tags", fixture.newPetRecord(body{"code": input}))
}

func TestCreateTag_ReturnsProfileURLWithUnambiguousCode(t *testing.T) {
	fixture := createPetFixture(t)

	assert.Regexp(t, `^http://pawhail\.test/p/[2-9A-HJKMNP-Z]{10}$`, fixture.tag.URL)
}

func TestLinkTag_OpensThePetsProfile(t *testing.T) {
	fixture := createPetFixture(t)
	code := createBlankTag(t, fixture)

	linkTag(fixture, "https://pawhail.test/p/"+strings.ToLower(code)).RequireSuccess()

	assert.Contains(t, fixture.NewClient().Get("/p/"+code).GetText(), "Biscuit")
}

func TestLinkTag_SucceedsWhenRepeated(t *testing.T) {
	fixture := createPetFixture(t)

	code := createBlankTag(t, fixture)
	expected := testserver.DecodeBody[openapi.Tag](linkTag(fixture, code))

	assert.Equal(t, expected.ID, testserver.DecodeBody[openapi.Tag](linkTag(fixture, code)).ID)
}

func TestLinkTag_RefusesAnotherPetsTag(t *testing.T) {
	fixture := createPetFixture(t)

	otherOwner := fixture.CreateOwner()
	otherTag := otherOwner.CreateTag(otherOwner.CreatePet(nil).ID)

	linkTag(fixture, otherTag.Code).RequireProblem(http.StatusConflict, "tag_already_linked")
}

func TestLinkTag_RefusesUnknownCode(t *testing.T) {
	fixture := createPetFixture(t)

	linkTag(fixture, "2222222222").RequireProblem(http.StatusNotFound, "tag_unknown")
}

func TestDeactivateTag_HidesThePet(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.Patch("/tags/"+fixture.tag.ID.String(), body{"state": "deactivated"}).RequireSuccess()

	text := fixture.getProfileText()
	assert.Contains(t, text, "This tag is inactive")
	assert.NotContains(t, text, "Biscuit")
}

func TestDeactivateTag_IsPermanent(t *testing.T) {
	fixture := createPetFixture(t)

	path := "/tags/" + fixture.tag.ID.String()
	fixture.owner.Patch(path, body{"state": "deactivated"}).RequireSuccess()

	fixture.owner.Patch(path, body{"state": "active"}).RequireProblem(http.StatusConflict, "tag_deactivated")
}

func TestListTags_CountsScans(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.scanTag()
	fixture.scanTag()

	assert.Equal(t, 2, testserver.DecodeItems[openapi.Tag](fixture.owner.Get("/tags"))[0].ScanCount)
}

func TestBlankTagPage_SaysItIsNotLinked(t *testing.T) {
	fixture := createPetFixture(t)

	assert.Contains(t, fixture.NewClient().Get("/p/"+createBlankTag(t, fixture)).GetText(), "isn’t linked yet")
}

func TestUnknownTagPage_OffersTheLookup(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.NewClient().Get("/p/2222222222")

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, response.GetText(), `action="/lookup"`)
}
