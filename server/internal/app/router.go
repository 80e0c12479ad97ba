package app

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"pawhail/server/internal/api"
	"pawhail/server/internal/web"
)

const readinessTimeout = 2 * time.Second

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func (a *App) newRouter() (http.Handler, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.Use(a.observeRequest, recoverPanic, setDefaultHeaders)
	engine.Match(
		[]string{http.MethodGet, http.MethodHead},
		"/healthz",
		func(c *gin.Context) { c.Status(http.StatusOK) },
	)
	engine.GET("/readyz", a.checkReadiness)
	engine.GET("/events", gin.WrapF(a.hub.NewHandler(a.Service)))

	compress, compressErr := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"text/html", "application/json", "image/svg+xml"}),
		gzhttp.EnableZstd(false),
		// The default level takes twice the time to make a profile page a tenth smaller.
		gzhttp.CompressionLevel(gzip.BestSpeed),
	)
	err := errors.Join(
		compressErr,
		// Gin trusts every proxy by default, which would let a client choose its own address.
		engine.SetTrustedProxies(a.Service.Config.TrustedProxies),
		api.RegisterRoutes(engine, a.Service),
		web.RegisterRoutes(engine, a.Service),
	)
	if err != nil {
		return nil, err
	}
	return compress(engine), nil
}

// checkReadiness reports Redis but does not depend on it, since the public pages work without it.
func (a *App) checkReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	isDatabaseUp := a.Service.Store.Ping(ctx) == nil
	status := http.StatusOK
	if !isDatabaseUp {
		status = http.StatusServiceUnavailable
	}
	c.JSON(status, gin.H{"postgres": isDatabaseUp, "redis": a.redis.Ping(ctx).Err() == nil})
}
