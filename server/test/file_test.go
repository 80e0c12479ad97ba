package test

import (
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

// listStoredFiles runs the due jobs and returns the paths of the bucket's files.
func listStoredFiles(fixture petFixture) []string {
	fixture.RunDueJobs()
	return lo.Must(filepath.Glob(filepath.Join(fixture.StorageDirectory, "*", "*")))
}

func createDocument(fixture petFixture, content string) openapi.Document {
	request := fixture.newPetRecord(
		body{"title": "../Rabies certificate", "objectKey": fixture.owner.UploadFile([]byte(content))},
	)
	return testserver.DecodeBody[openapi.Document](fixture.owner.Post("/documents", request))
}

func TestDocument_TakesItsTypeFromTheContent(t *testing.T) {
	fixture := createPetFixture(t)

	assert.Equal(t, "application/pdf", createDocument(fixture, "%PDF-1.7").Mime)
}

func TestDocument_IsServedUnchangedAsAnAttachment(t *testing.T) {
	fixture := createPetFixture(t)
	content := "<html><script>alert(1)</script></html>"

	response := fixture.owner.Get("/files/" + createDocument(fixture, content).ObjectKey)

	assert.Equal(t, content, string(response.Body))
	assert.Equal(t, "attachment", response.Header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestDocument_IsStoredOnceWhenItsUploadIsRepeated(t *testing.T) {
	fixture := createPetFixture(t)
	document := createDocument(fixture, "%PDF-1.7")

	replay := fixture.newPetRecord(
		body{"id": document.ID, "title": "Again", "objectKey": fixture.owner.UploadFile([]byte("%PDF-1.7"))},
	)
	fixture.owner.Post("/documents", replay).RequireSuccess()

	assert.Len(t, testserver.DecodeItems[openapi.Document](fixture.owner.Get("/documents")), 1)
}

func TestDocument_DeletionRemovesItsFile(t *testing.T) {
	fixture := createPetFixture(t)
	document := createDocument(fixture, "%PDF-1.7")

	fixture.owner.Delete("/documents/" + document.ID.String()).RequireSuccess()

	assert.Empty(t, listStoredFiles(fixture))
}

func TestUpload_OfAnotherOwnerCannotBeUsed(t *testing.T) {
	fixture := createPetFixture(t)

	objectKey := fixture.CreateOwner().UploadFile(createJPEG(8, 8))

	for path, request := range map[string]body{
		"/documents": fixture.newPetRecord(body{"objectKey": objectKey, "title": "Title"}),
		"/photos":    fixture.newPetRecord(body{"objectKey": objectKey}),
		"/posts":     testserver.NewRecord(body{"photoKey": objectKey, "text": "Text"}),
	} {
		fixture.owner.Post(path, request).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestUpload_AcceptsExactlyTheLimit(t *testing.T) {
	fixture := createPetFixture(t)

	assert.Equal(t, http.StatusCreated, fixture.owner.SendFile(make([]byte, 25<<20)).Status)
}

func TestUpload_OverTheLimitStoresNothing(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.SendFile(make([]byte, 25<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")

	assert.Empty(t, listStoredFiles(fixture))
}

func TestUpload_RefusesAnEmptyFile(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.SendFile(nil).RequireProblem(http.StatusBadRequest, "file_empty")
}

func TestMaintenance_DeletesOnlyUnusedUploads(t *testing.T) {
	fixture := createPetFixture(t)
	usedKey, unusedKey := createDocument(fixture, "%PDF-1.7").ObjectKey, fixture.owner.UploadFile([]byte("unused"))
	fixture.Clock.AdvanceBy(25 * time.Hour)

	require.NoError(t, fixture.App.Service.RunMaintenance(t.Context()))

	paths := strings.Join(listStoredFiles(fixture), " ")
	assert.Contains(t, paths, usedKey)
	assert.NotContains(t, paths, unusedKey)
}

func TestDeletePet_RemovesItsFiles(t *testing.T) {
	fixture := createPetFixture(t)
	createDocument(fixture, "%PDF-1.7")
	fixture.addCoverPhoto(createJPEG(8, 8)).RequireSuccess()

	fixture.owner.Delete(fixture.petPath).RequireSuccess()

	assert.Empty(t, listStoredFiles(fixture))
}

func TestDeletePet_KeepsTheOwnersOtherFiles(t *testing.T) {
	fixture := createAccountFixture(t)
	expectedPaths := listStoredFiles(fixture.petFixture)

	fixture.owner.Delete("/pets/" + fixture.owner.CreatePet(nil).ID.String()).RequireSuccess()

	assert.Equal(t, expectedPaths, listStoredFiles(fixture.petFixture))
}
