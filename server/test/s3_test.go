package test

import (
	"crypto/sha256"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/bucket"
)

// TestMain sets the AWS variables for the whole process, because parallel tests cannot use t.Setenv.
func TestMain(m *testing.M) {
	for name, value := range bucket.Environment {
		lo.Must0(os.Setenv(name, value))
	}
	m.Run()
}

func createS3Fixture(t *testing.T) (petFixture, *bucket.Bucket) {
	t.Helper()
	s3Bucket := bucket.Start()
	t.Cleanup(s3Bucket.Close)
	return createPetFixture(t, func(settings *config.Config, _ *service.Dependencies) {
		settings.StorageURL = s3Bucket.StorageURL
	}), s3Bucket
}

func TestS3_ReturnsADocumentUnchanged(t *testing.T) {
	fixture, _ := createS3Fixture(t)

	response := fixture.owner.Get("/files/" + createDocument(fixture, "%PDF-1.7 rabies").ObjectKey)

	assert.Equal(t, "%PDF-1.7 rabies", string(response.Body))
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestS3_ReturnsAMultipartUploadUnchanged(t *testing.T) {
	fixture, _ := createS3Fixture(t)
	// The pattern's length does not divide the part size, so a misplaced part changes the digest.
	content := strings.Repeat("0123456", model.MaxFileSizeBytes/7)

	response := fixture.owner.Get("/files/" + createDocument(fixture, content).ObjectKey)

	assert.Equal(t, sha256.Sum256([]byte(content)), sha256.Sum256(response.Body))
}

func TestS3_DeletesTheObjectOfADeletedDocument(t *testing.T) {
	fixture, s3Bucket := createS3Fixture(t)
	document := createDocument(fixture, "%PDF-1.7 rabies")
	require.Len(t, s3Bucket.ListKeys(), 1)

	fixture.owner.Delete("/documents/" + document.ID.String()).RequireSuccess()
	fixture.RunDueJobs()

	assert.Empty(t, s3Bucket.ListKeys())
}

func TestS3_DeletesEveryPhotoVariantWithTheAccount(t *testing.T) {
	fixture, s3Bucket := createS3Fixture(t)
	fixture.addCoverPhoto(createJPEG(64, 48)).RequireSuccess()
	require.Len(t, s3Bucket.ListKeys(), len(model.FileVariants))

	fixture.owner.Delete("/me").RequireSuccess()
	fixture.RunDueJobs()

	assert.Empty(t, s3Bucket.ListKeys())
}

func TestS3_ServesACoverPhotoFromAnotherInstance(t *testing.T) {
	fixture, _ := createS3Fixture(t)
	fixture.addCoverPhoto(createJPEG(64, 48)).RequireSuccess()

	response := fixture.StartSecondInstance().NewClient().Get(fixture.tagPath + "/photo")

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestS3_StoresNothingOfAnOversizedUpload(t *testing.T) {
	fixture, s3Bucket := createS3Fixture(t)

	response := fixture.owner.SendFile(make([]byte, model.MaxFileSizeBytes+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
	assert.Empty(t, s3Bucket.ListKeys())
}
