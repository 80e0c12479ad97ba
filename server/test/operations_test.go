package test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/testserver"
)

func TestInstances_ShareTheSMSLimit(t *testing.T) {
	fixture := createPetFixture(t)
	instances := []*testserver.Server{fixture.Server, fixture.StartSecondInstance()}

	sendConcurrently(
		24,
		func(index int) testserver.Response { return instances[index%2].NewClient().Get(fixture.tagPath) },
	)

	assert.Len(t, fixture.ListSent(model.ChannelSMS), 10)
}

func TestInstances_ShareRateLimits(t *testing.T) {
	server := testserver.Start(t)
	instances := []*testserver.Server{server, server.StartSecondInstance()}

	statusCounts := sendConcurrently(8, func(index int) testserver.Response {
		return instances[index%2].NewClient().Post("/auth/code", body{"email": signInEmail})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, statusCounts)
}

func createFixtureWithRedisDown(t *testing.T) petFixture {
	t.Helper()
	redisServer := miniredis.RunT(t)
	fixture := createPetFixture(t, func(settings *config.Config, _ *service.Dependencies) {
		settings.RedisURL = "redis://" + redisServer.Addr()
	})
	redisServer.SetError("LOADING Redis is loading the dataset in memory")
	return fixture
}

func TestRedisOutage_LosesNoScanOrAlert(t *testing.T) {
	fixture := createFixtureWithRedisDown(t)

	fixture.scanTag()

	assert.Len(t, fixture.ListSent(model.ChannelSMS), 1)
}

func TestRedisOutage_LeavesTheInstanceReady(t *testing.T) {
	fixture := createFixtureWithRedisDown(t)

	assert.JSONEq(
		t,
		`{"postgres": true, "redis": false}`,
		fixture.NewClient().Get("/readyz").RequireSuccess().GetText(),
	)
}

func TestRedisOutage_RefusesSignInCodes(t *testing.T) {
	fixture := createFixtureWithRedisDown(t)

	fixture.NewClient().
		Post("/auth/code", body{"email": signInEmail}).
		RequireProblem(http.StatusServiceUnavailable, "unavailable")
}

func TestDatabaseOutage_FailsReadinessButNotLiveness(t *testing.T) {
	fixture := createPetFixture(t)

	require.NoError(t, fixture.App.Service.Store.Close())

	assert.Equal(t, http.StatusServiceUnavailable, fixture.NewClient().Get("/readyz").Status)
	assert.Equal(t, http.StatusOK, fixture.NewClient().Get("/healthz").Status)
}

func TestDatabaseOutage_IsNotReportedAsAnExpiredSession(t *testing.T) {
	fixture := createPetFixture(t)

	require.NoError(t, fixture.App.Service.Store.Close())

	assert.Equal(
		t,
		"internal server error",
		fixture.owner.Get("/me").RequireProblem(http.StatusInternalServerError, "internal").Detail,
	)
}

func TestDatabaseOutage_OffersTheFinderARetry(t *testing.T) {
	fixture := createPetFixture(t)

	require.NoError(t, fixture.App.Service.Store.Close())

	assert.Contains(t, fixture.getProfileText(), "Try again")
}

func TestLogs_HoldNoPersonalData(t *testing.T) {
	logFile := lo.Must(os.Create(filepath.Join(t.TempDir(), "log")))
	fixture := createPetFixture(t, func(_ *config.Config, dependencies *service.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	})

	signIn(t, fixture.Server, signInEmail)
	registerChip(fixture)
	fixture.owner.RegisterChip(fixture.pet.ID, chipNumber)
	lookUp(fixture, chipNumber)
	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "+12025550177")

	logText := string(lo.Must(os.ReadFile(logFile.Name())))
	require.Contains(t, logText, "GET /p/:code")
	for _, personalData := range []string{signInEmail, chipNumber, fixture.tag.Code, "porch", "2025550177", "127.0.0.1"} {
		assert.NotContains(t, logText, personalData)
	}
}
