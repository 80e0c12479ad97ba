package model

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestComputeNextDueAt_MatchesSharedVectors(t *testing.T) {
	var vectors []struct {
		Reminder
		Name     string
		Expected []time.Time
	}
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/recurrence.json")), &vectors))

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			reminder := vector.Reminder
			reminder.DueAt = reminder.SeriesStartAt
			for _, expected := range vector.Expected {
				reminder.DueAt = lo.Must(reminder.ComputeNextDueAt(lo.FromPtrOr(vector.CompletedAt, reminder.DueAt)))

				assert.Equal(t, expected.UTC(), reminder.DueAt)
			}
		})
	}
}
