package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// observeRequest logs the route pattern only. A path, query or client address would hold tag codes,
// chip numbers and personal data.
func (a *App) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	duration := time.Since(startedAt)

	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	a.metrics.ObserveRequest(route, c.Writer.Status(), duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String(
			"route",
			route,
		),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", duration.Milliseconds()),
	}
	if lastError := c.Errors.Last(); lastError != nil && c.Request.Context().Err() == nil {
		level, attributes = slog.LevelError, append(attributes, slog.String("error", lastError.Error()))
	}
	a.Service.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanic replaces gin.Recovery, which logs the request's headers and swallows
// http.ErrAbortHandler, so that a failed download would end as if it were complete.
func recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, isError := recovered.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(recovered)
		}
		if recovered != nil {
			_ = c.AbortWithError(http.StatusInternalServerError, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
