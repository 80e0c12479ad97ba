package test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

func registerChip(fixture petFixture) openapi.Microchip {
	return testserver.DecodeBody[openapi.Microchip](fixture.owner.RegisterChip(fixture.pet.ID, chipNumber))
}

func lookUp(fixture petFixture, input string) testserver.Response {
	return fixture.NewClient().Get("/lookup?chip=" + url.QueryEscape(input))
}

func TestChip_RegistrationAndLookupReadInputAlike(t *testing.T) {
	fixture := createPetFixture(t)

	for input, expected := range map[string]string{
		"985 120 018 088 900": chipNumber, "985.120.018.088.900": chipNumber, "985-120018088900": chipNumber,
		"3D9.1BF1A2B3C4": chipNumber, "AVID*012*345*678": "012345678", "FDX-A 0a01234567": "0A01234567",
		"00-0123-ABCD": "000123ABCD", "LA 982 000001088420\r\n": "982000001088420",
		"040098100000001": "040098100000001", "\u200f٠١٢٣٤٥٦٧٨\u200b": "012345678",
	} {
		chip := testserver.DecodeBody[openapi.Microchip](fixture.owner.RegisterChip(fixture.pet.ID, input))

		assert.Equal(t, expected, chip.Number)
		assert.Contains(t, lookUp(fixture, input).GetText(), "Hi, I’m Biscuit", input)
		fixture.owner.Delete("/chips/" + chip.ID.String()).RequireSuccess()
	}
}

func TestChip_RegistrationAndLookupNameTheSameFault(t *testing.T) {
	fixture := createPetFixture(t)

	for _, testCase := range []struct {
		input        string
		expectedCode openapi.FieldErrorCode
		expectedText string
	}{
		{"98512001808890", "chip_digit_missing", "14 digits, so one is missing"},
		{"9.85121E+14", "chip_rounded", "A spreadsheet rounded"},
		{"23456789", "chip_invalid_length", "15 digits, or 9 or 10"},
	} {
		fixture.owner.RegisterChip(fixture.pet.ID, testCase.input).RequireFieldError("number", testCase.expectedCode)
		assert.Contains(t, lookUp(fixture, testCase.input).GetText(), testCase.expectedText)
	}
}

func TestRegisterChip_RefusesADuplicate(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)

	response := fixture.owner.RegisterChip(fixture.owner.CreatePet(nil).ID, "985 120 018 088 900")

	response.RequireProblem(http.StatusConflict, "chip_already_registered")
}

func TestRegisterChip_SucceedsWhenReplayed(t *testing.T) {
	fixture := createPetFixture(t)

	request := fixture.newPetRecord(body{"number": chipNumber, "brand": "avid"})
	fixture.owner.Post("/chips", request).RequireSuccess()

	assert.Equal(t, http.StatusCreated, fixture.owner.Post("/chips", request).Status)
}

func TestRegisterChip_LeavesOneOwnerUnderConcurrency(t *testing.T) {
	server := testserver.Start(t)
	owners := []*testserver.Owner{server.CreateOwner(), server.CreateOwner()}
	pets := []openapi.Pet{owners[0].CreatePet(nil), owners[1].CreatePet(nil)}

	statusCounts := sendConcurrently(
		2,
		func(index int) testserver.Response { return owners[index].RegisterChip(pets[index].ID, chipNumber) },
	)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, statusCounts)
}

func TestLookup_AlertsTheOwner(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)

	lookUp(fixture, chipNumber)

	assert.Contains(t, fixture.ListSent(model.ChannelSMS)[0].Body, "Biscuit's chip was looked up")
}

func TestLookup_RecordsTheSourceOfEachKindOfInput(t *testing.T) {
	fixture := createPetFixture(t)

	registerChip(fixture)

	for input, expected := range map[string]openapi.ScanSource{chipNumber: "chip", fixture.tag.Code: "tag", "ID " + fixture.pet.PublicID: "web"} {
		lookUp(fixture, input).RequireSuccess()
		assert.Equal(t, expected, fixture.getLatestScan().Event.Source)
	}
}

func TestLookup_PrefersATagCodeToAChipNumber(t *testing.T) {
	fixture := createPetFixture(t)

	otherOwner := fixture.CreateOwner()
	otherOwner.RegisterChip(otherOwner.CreatePet(body{"name": "Miso"}).ID, "4A2B3C4D5E").RequireSuccess()
	tag := model.NewActiveTag(uuid.New(), fixture.owner.User.ID, fixture.pet.ID)
	tag.Code = "4A2B3C4D5E"
	lo.Must(fixture.App.Service.Store.CreateTag(t.Context(), tag))

	assert.Contains(t, lookUp(fixture, tag.Code).GetText(), "Hi, I’m Biscuit")
}

func TestLookup_GuidesToOutsideDatabases(t *testing.T) {
	fixture := createPetFixture(t)

	text := lookUp(fixture, chipNumber).GetText()

	for _, expected := range []string{"Not registered here", "985 120 018 088 900", "<b>HomeAgain</b></p>", "petmicrochiplookup.org"} {
		assert.Contains(t, text, expected)
	}
}

func TestLookup_AllowsAShelterSixtyInARow(t *testing.T) {
	fixture := createPetFixture(t)

	for range 60 {
		require.Equal(t, http.StatusNotFound, lookUp(fixture, chipNumber).Status)
	}
}

func TestLookupLimit_HidesEverythingButAnActiveTag(t *testing.T) {
	fixture := createPetFixture(t)
	registerChip(fixture)
	for range 220 {
		lookUp(fixture, "1")
	}

	// The limit may regain one request in the meantime.
	statusCounts := sendConcurrently(3, func(int) testserver.Response { return lookUp(fixture, chipNumber) })

	assert.GreaterOrEqual(t, statusCounts[http.StatusTooManyRequests], 2)
	assert.Contains(t, fixture.getProfileText(), "Hi, I’m Biscuit")
}
