// Package metrics holds the Prometheus metrics of one instance.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

const queryTimeout = 2 * time.Second

// Metrics records measurements. Handler serves them.
type Metrics struct {
	Handler          http.Handler
	requestDurations *prometheus.HistogramVec
	jobAttempts      *prometheus.CounterVec
}

// New registers the metrics in a registry of their own.
func New(dataStore *store.Store, now func() time.Time) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	factory := promauto.With(registry)

	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "pawhail_database_queries_total", Help: "SQL queries that read rows.",
	}, func() float64 { return float64(dataStore.GetQueryCount()) })
	for _, kind := range model.JobKinds {
		factory.NewGaugeFunc(prometheus.GaugeOpts{
			Name:        "pawhail_due_jobs",
			Help:        "Jobs that are due and unclaimed, across all instances.",
			ConstLabels: prometheus.Labels{"kind": string(kind)},
		}, func() float64 { return countDueJobs(dataStore, kind, now()) })
	}
	return &Metrics{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "pawhail_http_request_duration_seconds", Help: "HTTP request duration.",
		}, []string{"route", "status"}),
		jobAttempts: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "pawhail_job_attempts_total", Help: "Job attempts by the state that they left.",
		}, []string{"kind", "state"}),
	}
}

// ObserveRequest records one request. route is a method and pattern, never a path.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountJobAttempt records one attempt. The state pending means that it will be retried.
func (m *Metrics) CountJobAttempt(kind model.JobKind, state model.JobState) {
	m.jobAttempts.WithLabelValues(string(kind), string(state)).Inc()
}

// countDueJobs returns NaN when PostgreSQL does not answer.
func countDueJobs(dataStore *store.Store, kind model.JobKind, now time.Time) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	jobCount, err := dataStore.CountDueJobs(ctx, kind, now)
	if err != nil {
		return math.NaN()
	}
	return float64(jobCount)
}
