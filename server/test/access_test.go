package test

import (
	"cmp"
	"fmt"
	"io/fs"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

// These tests walk openapi.yaml, so a new operation is checked as soon as it is added. It must
// answer 404 for another owner's ids unless one of these lists exempts it.
var (
	anonymousOperations = []string{"POST /auth/code", "POST /auth/verify", "POST /auth/google"}
	// sharedOperations act on other owners by design. block_test.go covers their limits.
	sharedOperations = []string{
		"GET /posts",
		"GET /posts/{id}",
		"GET /posts/{id}/photo",
		"GET /posts/{id}/comments",
		"POST /posts/{id}/comments",
		"GET /owners/{userId}",
		"PUT /blocks/{userId}",
		"POST /reports",
	}
	// selfOperations take no record id and can reach only the caller's own rows.
	selfOperations = []string{
		"DELETE /auth/session", "PATCH /me", "DELETE /me", "POST /me/phone/code", "POST /me/phone/verify",
		"PUT /me/device", "DELETE /me/device", "POST /me/test-alert", "POST /conversations/{userId}/read",
		"POST /me/routine-alerts/open",
	}
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct {
	*openapi3.Operation
	name   string
	method string
	path   string
}

func listOperations(excludedNames ...[]string) []operation {
	var operations []operation
	for path, item := range lo.Must(openapi.GetSpec()).Paths.Map() {
		for method, definition := range item.Operations() {
			if name := method + " " + path; !slices.Contains(slices.Concat(excludedNames...), name) {
				operations = append(operations, operation{definition, name, method, path})
			}
		}
	}
	return operations
}

// sendWithForeignIDs sends a valid request whose path, id and petId name the fixture's records.
func sendWithForeignIDs(
	fixture accountFixture,
	caller *testserver.Owner,
	target operation,
	recordID string,
) testserver.Response {
	foreignID := fixture.idsByCollection[strings.Split(target.path, "/")[1]]
	var requestBody body
	if target.RequestBody != nil {
		validFields := lo.Assign(weightFields, reminderFields, body{
			"id": cmp.Or(
				recordID,
				foreignID,
			),
			"petId":          fixture.pet.ID,
			"toId":           fixture.owner.User.ID,
			"nextId":         uuid.New(),
			"objectKey":      caller.UploadFile(createJPEG(8, 8)),
			"name":           "Name",
			"text":           "Text",
			"label":          "Label",
			"number":         "985120018088901",
			"brand":          "other",
			"database":       testserver.ChipDatabaseName,
			"address":        backupPhone,
			"completedAt":    fixture.Clock.Now(),
			"lastActivityAt": fixture.Clock.Now(),
		})
		requestBody = lo.PickByKeys(validFields, listBodyFields(target))
	}
	return caller.SendJSON(target.method, pathParameterPattern.ReplaceAllString(target.path, foreignID), requestBody)
}

func listBodyFields(target operation) []string {
	if target.RequestBody == nil || target.path == "/files" {
		return nil
	}
	return lo.Keys(target.RequestBody.Value.Content["application/json"].Schema.Value.Properties)
}

func isListOperation(target operation) bool {
	return target.method == http.MethodGet && !pathParameterPattern.MatchString(target.path)
}

func TestAccess_MissingTokenGetsNothing(t *testing.T) {
	server := testserver.Start(t)

	for _, target := range listOperations(anonymousOperations) {
		response := server.NewClient().
			SendJSON(target.method, pathParameterPattern.ReplaceAllString(target.path, uuid.NewString()), nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status, target.name)
	}
}

func TestAccess_AnotherOwnersRecordIsNotFoundAndUnchanged(t *testing.T) {
	fixture := createAccountFixture(t)
	caller := fixture.CreateOwner()
	expectedRows := lo.OmitByKeys(dumpTables(t, fixture.Server), []string{"files"})

	for _, target := range listOperations(anonymousOperations, sharedOperations, selfOperations, []string{"POST /files"}) {
		if !isListOperation(target) {
			assert.Equal(t, http.StatusNotFound, sendWithForeignIDs(fixture, caller, target, "").Status, target.name)
		}
	}

	assert.Equal(t, expectedRows, lo.OmitByKeys(dumpTables(t, fixture.Server), []string{"files"}))
}

func TestAccess_AnotherOwnersPetTakesNoNewRecord(t *testing.T) {
	fixture := createAccountFixture(t)
	caller := fixture.CreateOwner()

	for _, target := range listOperations() {
		if slices.Contains(listBodyFields(target), "petId") {
			assert.Equal(
				t,
				http.StatusNotFound,
				sendWithForeignIDs(fixture, caller, target, uuid.NewString()).Status,
				target.name,
			)
		}
	}
}

func TestAccess_ListsOmitAnotherOwnersRecords(t *testing.T) {
	fixture := createAccountFixture(t)
	caller := fixture.CreateOwner()
	foreignFilter := fmt.Sprintf("?petId=%s&peerId=%s", fixture.pet.ID, fixture.owner.User.ID)

	for _, target := range lo.Filter(listOperations(sharedOperations), func(target operation, _ int) bool { return isListOperation(target) }) {
		text := caller.Get(target.path).RequireSuccess().GetText() + caller.Get(target.path+foreignFilter).GetText()

		for _, id := range fixture.idsByCollection {
			assert.NotContains(t, text, id, target.name)
		}
	}
}

func TestAccess_ExportOmitsAnotherOwnersRecords(t *testing.T) {
	fixture := createAccountFixture(t)

	archive := downloadExport(fixture.CreateOwner())

	for _, file := range archive.File {
		if file.Name != "account.json" {
			assert.JSONEq(t, "[]", string(lo.Must(fs.ReadFile(archive, file.Name))), file.Name)
		}
	}
}
