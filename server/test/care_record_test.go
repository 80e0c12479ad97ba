package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/test/testserver"
)

func createReminder(fixture petFixture, fields body) openapi.Reminder {
	return testserver.DecodeBody[openapi.Reminder](
		fixture.owner.Post("/reminders", fixture.newPetRecord(reminderFields, fields)),
	)
}

func completeReminder(fixture petFixture, reminder openapi.Reminder) testserver.Response {
	return fixture.owner.Post(
		fmt.Sprintf("/reminders/%s/complete", reminder.ID),
		body{"nextId": uuid.New(), "completedAt": reminder.DueAt},
	)
}

func listOpenReminders(fixture petFixture) []openapi.Reminder {
	return testserver.DecodeItems[openapi.Reminder](fixture.owner.Get("/reminders?done=false"))
}

func TestWeight_StoresKilogramsBesideTheEnteredValue(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.Post("/weights", fixture.newPetRecord(weightFields, body{"enteredValue": 10})).RequireSuccess()

	entry := testserver.DecodeItems[openapi.WeightEntry](fixture.owner.Get("/weights"))[0]
	assert.InDelta(t, 4.54, entry.Kg, 0)
	assert.InDelta(t, 10, entry.EnteredValue, 0)
}

func TestWeight_AcceptsOnlyTheValidRange(t *testing.T) {
	fixture := createPetFixture(t)

	for kilograms, expectedStatus := range map[float64]int{
		0.049: http.StatusBadRequest, 0.05: http.StatusCreated, 150: http.StatusCreated, 150.001: http.StatusBadRequest, 1e308: http.StatusBadRequest,
	} {
		response := fixture.owner.Post(
			"/weights",
			fixture.newPetRecord(weightFields, body{"enteredValue": kilograms, "enteredUnit": "kg"}),
		)
		assert.Equal(t, expectedStatus, response.Status, "%g kg", kilograms)
	}
}

func TestListWeights_PagesThroughEntriesOfOneDate(t *testing.T) {
	fixture := createPetFixture(t)
	var expectedIDs, actualIDs []uuid.UUID
	for range 5 {
		expectedIDs = append(
			expectedIDs,
			testserver.DecodeBody[openapi.WeightEntry](
				fixture.owner.Post("/weights", fixture.newPetRecord(weightFields)),
			).ID,
		)
	}

	for query := "?limit=2"; ; {
		page := testserver.DecodeBody[openapi.WeightEntryPage](fixture.owner.Get("/weights" + query))
		for _, entry := range page.Items {
			actualIDs = append(actualIDs, entry.ID)
		}
		if page.NextCursor.IsNull() {
			break
		}
		query = "?limit=2&cursor=" + page.NextCursor.MustGet()
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
}

func TestCompleteReminder_KeepsTheSeriesDayOfMonth(t *testing.T) {
	fixture := createPetFixture(t)

	completeReminder(
		fixture,
		createReminder(fixture, body{"dueAt": "2027-01-31T14:00:00Z", "repeat": "monthly"}),
	).RequireSuccess()
	completeReminder(fixture, listOpenReminders(fixture)[0]).RequireSuccess()

	assert.Equal(t, "2027-03-31T13:00:00Z", listOpenReminders(fixture)[0].DueAt.UTC().Format(time.RFC3339))
}

func TestCompleteReminder_CreatesOneNextForTwoPhones(t *testing.T) {
	fixture := createPetFixture(t)
	reminder := createReminder(fixture, nil)

	statusCounts := sendConcurrently(2, func(int) testserver.Response { return completeReminder(fixture, reminder) })

	assert.Equal(t, map[int]int{http.StatusOK: 2}, statusCounts)
	assert.Len(t, listOpenReminders(fixture), 1)
}

func TestCompleteReminder_EndsAOneTimeReminder(t *testing.T) {
	fixture := createPetFixture(t)

	completeReminder(fixture, createReminder(fixture, body{"repeat": "none"})).RequireSuccess()

	assert.Empty(t, listOpenReminders(fixture))
}

func TestReminder_IsMissedAfter24Hours(t *testing.T) {
	fixture := createPetFixture(t)
	createReminder(fixture, body{"dueAt": testserver.StartTime})
	fixture.Clock.AdvanceBy(24*time.Hour - time.Second)
	require.Equal(t, openapi.ReminderStateScheduled, listOpenReminders(fixture)[0].State)

	fixture.Clock.AdvanceBy(time.Second)

	assert.Equal(t, openapi.ReminderStateMissed, listOpenReminders(fixture)[0].State)
}

func TestReminder_RejectsAnUnknownTimeZone(t *testing.T) {
	fixture := createPetFixture(t)

	response := fixture.owner.Post("/reminders", fixture.newPetRecord(reminderFields, body{"timeZone": "Mars/Olympus"}))

	response.RequireFieldError("timeZone", "invalid")
}

func TestUpdateWeight_RecomputesKilograms(t *testing.T) {
	fixture := createPetFixture(t)
	request := fixture.newPetRecord(weightFields)
	fixture.owner.Post("/weights", request).RequireSuccess()

	response := fixture.owner.Patch(fmt.Sprintf("/weights/%s", request["id"]), body{"enteredValue": 10})

	assert.InDelta(t, 4.54, testserver.DecodeBody[openapi.WeightEntry](response).Kg, 0)
}

func TestUpdateReminder_RestartsTheSeriesAtTheNewTime(t *testing.T) {
	fixture := createPetFixture(t)
	reminder := createReminder(fixture, nil)

	fixture.owner.Patch("/reminders/"+reminder.ID.String(), body{"dueAt": "2027-06-10T16:00:00Z"}).RequireSuccess()
	completeReminder(fixture, reminder).RequireSuccess()

	assert.Equal(t, "2028-06-10T16:00:00Z", listOpenReminders(fixture)[0].DueAt.UTC().Format(time.RFC3339))
}
