package test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

// createRotatedJPEG has EXIF orientation 6 and a GPS directory.
func createRotatedJPEG(width, height int) []byte {
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // GPSInfo offset
		"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00" // GPSLatitudeRef
	content := createJPEG(width, height)
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), content[2:])
}

func createNoisePNG(sidePixels int) []byte {
	noise := image.NewGray(image.Rect(0, 0, sidePixels, sidePixels))
	lo.Must(rand.NewChaCha8([32]byte{}).Read(noise.Pix))
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, noise))
	return content.Bytes()
}

func TestPhoto_IsUprightScaledAndWithoutMetadata(t *testing.T) {
	fixture := createPetFixture(t)

	photo := testserver.DecodeBody[openapi.Photo](fixture.addCoverPhoto(createRotatedJPEG(4032, 3024)))

	content := fixture.owner.Get("/files/" + photo.ObjectKey).Body
	header := lo.Must(jpeg.DecodeConfig(bytes.NewReader(content)))
	assert.Equal(t, image.Pt(1536, 2048), image.Pt(header.Width, header.Height))
	assert.NotContains(t, string(content), "Exif")
}

func TestPhoto_OriginalIsDeleted(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.addCoverPhoto(createRotatedJPEG(8, 8)).RequireSuccess()

	assert.NotContains(t, strings.Join(listStoredFiles(fixture), " "), "original")
}

func TestPhoto_RefusesHEICAndNamesTheType(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.addCoverPhoto([]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"))

	assert.Contains(
		t,
		response.RequireProblem(http.StatusUnsupportedMediaType, "image_unsupported").Detail,
		"image/heic",
	)
}

func TestPhoto_RefusesATruncatedImage(t *testing.T) {
	fixture := createPetFixture(t)

	content := createJPEG(400, 400)

	fixture.addCoverPhoto(content[:len(content)/2]).RequireProblem(http.StatusUnprocessableEntity, "image_corrupt")
}

func TestPhoto_RefusesEnormousDimensions(t *testing.T) {
	fixture := createPetFixture(t)

	content := createJPEG(8, 8)
	frameHeaderIndex := bytes.Index(content, []byte{0xff, 0xc0})
	copy(content[frameHeaderIndex+5:], []byte{0xf0, 0x00, 0xf0, 0x00})

	fixture.addCoverPhoto(content).RequireProblem(http.StatusUnprocessableEntity, "image_too_large")
}

func TestCoverPhoto_FitsThePageBudgetEvenForNoise(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.addCoverPhoto(createNoisePNG(720)).RequireSuccess()

	assert.LessOrEqual(t, len(fixture.NewClient().Get(fixture.tagPath+"/photo").RequireSuccess().Body), 53_000)
}

func TestCoverPhoto_IsNoLongerPublicOnceDeleted(t *testing.T) {
	fixture := createPetFixture(t)
	photo := testserver.DecodeBody[openapi.Photo](fixture.addCoverPhoto(createJPEG(8, 8)))

	fixture.owner.Delete("/photos/" + photo.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, fixture.NewClient().Get(fixture.tagPath+"/photo").Status)
}

func TestCoverPhoto_MustBelongToThePet(t *testing.T) {
	fixture := createPetFixture(t)

	photo := testserver.DecodeBody[openapi.Photo](fixture.addCoverPhoto(createJPEG(8, 8)))
	otherPet := fixture.owner.CreatePet(nil)

	fixture.owner.Patch("/pets/"+otherPet.ID.String(), body{"coverPhotoId": photo.ID}).
		RequireProblem(http.StatusNotFound, "not_found")
}
