package chipregistry

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/model"
	"pawhail/server/test/fake"
)

var record = model.ChipRecord{Number: "985120018088900", Species: "dog", ProfileURL: "https://example.com/p/7KQ4M9XD"}

func TestPutChip_FollowsTheDocumentedContract(t *testing.T) {
	endpoint := fake.StartHTTPEndpoint(t, http.StatusNoContent, "")

	require.NoError(t, NewHTTPRegistry(endpoint.URL+"/chips/", "token").PutChip(t.Context(), record))

	request := endpoint.LastRequest
	assert.Equal(t, "PUT /chips/985120018088900", request.Method+" "+request.URL.Path)
	assert.Equal(t, "Bearer token", request.Header.Get("Authorization"))
	assert.JSONEq(
		t,
		`{"number": "985120018088900", "species": "dog", "profileUrl": "https://example.com/p/7KQ4M9XD"}`,
		endpoint.LastBody,
	)
}

func TestPutChip_FailsWithoutAConfirmation(t *testing.T) {
	for _, status := range []int{http.StatusAccepted, http.StatusFound, http.StatusNotFound, http.StatusInternalServerError} {
		registry := NewHTTPRegistry(fake.StartHTTPEndpoint(t, status, "").URL, "")

		assert.Error(t, registry.PutChip(t.Context(), record), "status %d", status)
	}
}

func TestDeleteChip_AcceptsAnAbsentRecord(t *testing.T) {
	registry := NewHTTPRegistry(fake.StartHTTPEndpoint(t, http.StatusNotFound, "").URL, "")

	assert.NoError(t, registry.DeleteChip(t.Context(), record.Number))
}
