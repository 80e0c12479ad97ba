package test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/i18n"
	"pawhail/server/test/testserver"
)

var privateFields = body{
	"birthDate":    "2020-06-15",
	"medicalNotes": "Diabetic",
	"contact":      body{"phone": "+12025550142", "email": "contact@example.com"},
}

func TestProfile_HidesPrivateFieldsByDefault(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(privateFields)

	text := fixture.getProfileText()

	for _, hidden := range []string{"Jun 15", "Diabetic", "555-0142", "tel:", "contact@example.com", fixture.owner.User.Email, fixture.pet.PublicID} {
		assert.NotContains(t, text, hidden)
	}
}

func TestProfile_ShowsFieldsMadePublic(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(privateFields)
	fixture.updatePet(
		body{
			"publicFields": []string{"birthDate", "medicalNotes"},
			"contact":      body{"showPhone": true, "showEmail": true},
		},
	)

	text := fixture.getProfileText()

	for _, expected := range []string{"Jun 15, 2020", "Diabetic", `href="tel:+12025550142"`, "contact@example.com"} {
		assert.Contains(t, text, expected)
	}
}

func TestProfile_DropsPhoneOnceHidden(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"contact": body{"phone": "+12025550142", "showPhone": true}})

	fixture.updatePet(body{"contact": body{"showPhone": false}})

	assert.NotContains(t, fixture.getProfileText(), "2025550142")
}

func TestProfile_HiddenSpeciesHasNeutralArt(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.updatePet(body{"publicFields": []string{}})

	assert.Contains(t, fixture.getProfileText(), "/assets/other.svg")
}

func TestProfile_ShowsLostDetailsOnlyWhileLost(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(privateFields)
	fixture.updatePet(
		body{
			"status":      "lost",
			"lostDetails": body{"lastSeen": "Mill Park", "showPhone": true, "showMedicalNotes": true},
		},
	)
	lostText := fixture.getProfileText()

	fixture.updatePet(body{"status": "safe"})

	safeText := fixture.getProfileText()
	for _, detail := range []string{"Biscuit is lost", "Mill Park", "2025550142", "Diabetic"} {
		assert.Contains(t, lostText, detail)
		assert.NotContains(t, safeText, detail)
	}
}

func TestProfile_EscapesTheName(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"name": markupName})

	response := fixture.NewClient().Get(fixture.tagPath)

	assert.NotContains(t, string(response.Body), "<b>Zoë")
	assert.Contains(t, response.GetText(), markupName)
}

func TestProfile_HasRestrictiveHeaders(t *testing.T) {
	fixture := createPetFixture(t)

	header := fixture.NewClient().Get(fixture.tagPath).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "noindex", header.Get("X-Robots-Tag"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestProfile_FollowsAcceptLanguage(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.updatePet(body{"status": "lost", "careFlags": []string{"needsMedicine"}})
	fixture.Clock.AdvanceBy(49 * time.Hour)

	for acceptLanguage, expected := range map[string]string{
		"es-MX": "Desapareció hace 2 días", "fr-CA,en;q=0.5": "médicament", "de": "Seit 2 Tagen",
		"pt-BR": "remédio", "zh-CN": "每天需要服药", "ko": "Missing for 2 days",
	} {
		browser := fixture.NewClient()
		browser.Header.Set("Accept-Language", acceptLanguage)
		assert.Contains(t, browser.Get(fixture.tagPath).GetText(), expected)
	}
}

func TestProfile_RemembersTheLanguageSwitch(t *testing.T) {
	fixture := createPetFixture(t)
	browser := fixture.NewClient()

	browser.Get(fixture.tagPath + "?lang=de")

	assert.Contains(t, browser.Get(fixture.tagPath).GetText(), "Hallo, ich bin Biscuit")
}

func TestProfile_StaysWithinSevenKilobytesInEveryLanguage(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.updatePet(body{
		"breed":        "Cavalier King Charles Spaniel",
		"colour":       "Chestnut and white",
		"sex":          "male",
		"status":       "lost",
		"medicalNotes": "Diabetic. Needs insulin every 12 hours, with food. Allergic to chicken and penicillin.",
		"careFlags":    []string{"needsMedicine", "doNotChase", "deaf", "blind", "friendly", "mayBite"},
		"contact": body{
			"phone":     "+12025550142",
			"email":     "contact@example.com",
			"showPhone": true,
			"showEmail": true,
		},
		"lostDetails": body{
			"lastSeen":         "North gate of Mill Park",
			"note":             "He hides under porches and comes for treats.",
			"showMedicalNotes": true,
		},
	})

	for _, language := range i18n.Languages {
		browser := fixture.NewClient()
		browser.Header = http.Header{"Accept-Encoding": {"gzip"}, "Accept-Language": {language.String()}}
		assert.LessOrEqual(t, len(browser.Get(fixture.tagPath).RequireSuccess().Body), 7000, language.String())
	}
}

func TestOwnerPreview_RecordsNoScan(t *testing.T) {
	fixture := createPetFixture(t)
	link := testserver.DecodeBody[openapi.PreviewLink](fixture.owner.Post(fixture.petPath+"/preview-link", nil))

	text := fixture.NewClient().Get(lo.Must(url.Parse(link.URL)).Path).GetText()

	assert.Contains(t, text, "Hi, I’m Biscuit")
	assert.Empty(t, fixture.owner.ListScanEvents())
}

func TestLinkPreview_HasStatusButNoContacts(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"status": "lost", "contact": body{"phone": "+12025550142", "showPhone": true}})
	crawler := fixture.NewClient()
	crawler.Header.Set("User-Agent", "WhatsApp/2.23.20.0")

	text := crawler.Get(fixture.tagPath).GetText()

	assert.Contains(t, text, `<meta property="og:title" content="Biscuit is lost">`)
	assert.NotContains(t, text, "0142")
}
