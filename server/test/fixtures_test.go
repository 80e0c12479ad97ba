package test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net/url"
	"regexp"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

const (
	chipNumber = "985120018088900"
	markupName = `<b>Zoë</b> & "Łatka" 🐶`
)

type body = testserver.Body

// petFixture is a server with one owner, one pet and one active tag.
type petFixture struct {
	*testserver.Server
	owner   *testserver.Owner
	pet     openapi.Pet
	tag     openapi.Tag
	petPath string
	tagPath string
}

func createPetFixture(t *testing.T, options ...testserver.Option) petFixture {
	t.Helper()
	server := testserver.Start(t, options...)
	owner := server.CreateOwner()
	pet := owner.CreatePet(nil)
	tag := owner.CreateTag(pet.ID)
	return petFixture{
		Server:  server,
		owner:   owner,
		pet:     pet,
		tag:     tag,
		petPath: "/pets/" + pet.ID.String(),
		tagPath: "/p/" + tag.Code,
	}
}

func (f petFixture) updatePet(fields body) openapi.Pet {
	return testserver.DecodeBody[openapi.Pet](f.owner.Patch(f.petPath, fields))
}

// scanTag opens the tag's page in a new browser and returns that browser.
func (f petFixture) scanTag() *testserver.Client {
	browser := f.NewClient()
	browser.Get(f.tagPath).RequireSuccess()
	return browser
}

func (f petFixture) getProfileText() string {
	return f.NewClient().Get(f.tagPath).GetText()
}

func (f petFixture) sendFinderMessage(browser *testserver.Client, text, phone string) testserver.Response {
	return browser.PostForm(f.tagPath+"/messages", url.Values{"text": {text}, "phone": {phone}})
}

func (f petFixture) shareLocation(browser *testserver.Client) testserver.Response {
	return browser.PostForm(
		f.tagPath+"/location",
		url.Values{"lat": {"40.7231"}, "lng": {"-73.9512"}, "accuracyM": {"18"}},
	)
}

func (f petFixture) getLatestScan() openapi.ScanEventDetail {
	return testserver.DecodeBody[openapi.ScanEventDetail](
		f.owner.Get("/scans/" + f.owner.ListScanEvents()[0].ID.String()),
	)
}

func (f petFixture) openAlert(event openapi.ScanEvent) {
	f.owner.Post(fmt.Sprintf("/scans/%s/open", event.ID), body{"lastActivityAt": event.LastActivityAt}).RequireSuccess()
}

// newPetRecord returns a request body with a new id, the fixture's pet and the given fields.
func (f petFixture) newPetRecord(fields ...body) body {
	return testserver.NewRecord(append([]body{{"petId": f.pet.ID}}, fields...)...)
}

func (f petFixture) addCoverPhoto(content []byte) testserver.Response {
	return f.owner.Post("/photos", f.newPetRecord(body{"objectKey": f.owner.UploadFile(content), "setAsCover": true}))
}

var (
	weightFields   = body{"enteredValue": 22, "enteredUnit": "lb", "measuredOn": "2027-01-01"}
	reminderFields = body{
		"title":    "Rabies",
		"type":     "vaccination",
		"dueAt":    "2027-03-01T14:00:00Z",
		"timeZone": "America/New_York",
		"repeat":   "yearly",
	}
)

func createJPEG(width, height int) []byte {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// findInLatestNotification returns the first match of pattern in the channel's latest notification.
func findInLatestNotification(t *testing.T, server *testserver.Server, channel model.Channel, pattern string) string {
	t.Helper()
	match := regexp.MustCompile(pattern).FindString(lo.LastOrEmpty(server.ListSent(channel)).Body)
	require.NotEmpty(t, match, "latest %s has no match for %s", channel, pattern)
	return match
}

// sendConcurrently runs send requestCount times at once, and counts the responses by status.
func sendConcurrently(requestCount int, send func(index int) testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	return lo.CountValues(statuses)
}
