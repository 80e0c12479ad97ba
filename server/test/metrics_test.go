package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/config"
	"pawhail/server/internal/service"
	"pawhail/server/test/process"
	"pawhail/server/test/testserver"
)

func withMetrics(settings *config.Config, _ *service.Dependencies) {
	settings.MetricsAddress = process.FormatAddress(process.FindFreePorts(1)[0])
}

func TestMetrics_AreServedOnTheirOwnPort(t *testing.T) {
	fixture := createPetFixture(t, withMetrics)
	scraper := fixture.NewClient()
	scraper.BaseURL = "http://" + fixture.App.Service.Config.MetricsAddress

	fixture.scanTag()

	metrics := scraper.Get("/metrics").RequireSuccess().GetText()
	assert.Contains(t, metrics, `pawhail_http_request_duration_seconds_count{route="GET /p/:code",status="200"} 1`)
	assert.Contains(t, metrics, `pawhail_due_jobs{kind="deliveries"} 2`)
}

func TestMetrics_AreNotServedOnThePublicPort(t *testing.T) {
	server := testserver.Start(t, withMetrics)

	assert.Equal(t, http.StatusNotFound, server.NewClient().Get("/metrics").Status)
}
