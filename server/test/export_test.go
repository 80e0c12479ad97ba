package test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

func downloadExport(owner *testserver.Owner) *zip.Reader {
	content := owner.Get("/me/export").RequireSuccess().Body
	return lo.Must(zip.NewReader(bytes.NewReader(content), int64(len(content))))
}

func TestExport_HoldsEveryKindOfRecord(t *testing.T) {
	fixture := createAccountFixture(t)

	archive := downloadExport(fixture.owner)

	var allJSON []byte
	for _, name := range lo.Must(fs.Glob(archive, "*.json")) {
		content := lo.Must(fs.ReadFile(archive, name))
		require.True(t, json.Valid(content), name)
		allJSON = append(allJSON, content...)
	}
	for collection, id := range lo.OmitByKeys(fixture.idsByCollection, []string{"files"}) {
		assert.Contains(t, string(allJSON), id, collection)
	}
}

func TestExport_HoldsTheOriginalFileUnderASafeName(t *testing.T) {
	fixture := createPetFixture(t)
	document := createDocument(fixture, "%PDF-1.7")

	content, err := fs.ReadFile(
		downloadExport(fixture.owner),
		"documents/Rabies-certificate_"+document.ObjectKey+".pdf",
	)

	require.NoError(t, err)
	assert.Equal(t, "%PDF-1.7", string(content))
}

func TestExport_HoldsMoreThanOnePage(t *testing.T) {
	fixture := createPetFixture(t)

	for range 501 {
		entry := model.WeightEntry{
			ID:          uuid.New(),
			PetID:       fixture.pet.ID,
			OwnerID:     fixture.owner.User.ID,
			Kg:          1,
			EnteredUnit: "kg",
			MeasuredOn:  "2027-01-01",
		}
		lo.Must(fixture.App.Service.Store.CreateWeightEntry(t.Context(), entry))
	}

	var entries []openapi.WeightEntry
	require.NoError(t, json.Unmarshal(lo.Must(fs.ReadFile(downloadExport(fixture.owner), "weights.json")), &entries))
	assert.Len(t, entries, 501)
}
