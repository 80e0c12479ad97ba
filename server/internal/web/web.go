// Package web serves the public pages that a finder opens without an account or an app.
package web

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

const maxFormSizeBytes = 64 << 10

//go:embed assets
var assetFiles embed.FS

type handler struct {
	service   *service.Service
	templates *template.Template
}

// RegisterRoutes adds the public pages to engine, including its page for unknown routes.
func RegisterRoutes(engine *gin.Engine, useCases *service.Service) error {
	templates, contentSecurityPolicy, err := loadTemplates()
	if err != nil {
		return err
	}
	h := &handler{service: useCases, templates: templates}
	restrictPage := func(c *gin.Context) {
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Header("Referrer-Policy", "no-referrer")
		c.Header("X-Robots-Tag", "noindex")
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormSizeBytes)
	}

	pages := engine.Group("", restrictPage)
	readMethods := []string{http.MethodGet, http.MethodHead}
	pages.Match(readMethods, "/", h.showFrontPage)
	pages.Match(readMethods, "/lookup", refusePrefetch, h.showLookupResult)
	pages.Match(readMethods, "/p/:code", refusePrefetch, h.showProfile)
	pages.Match(readMethods, "/p/:code/photo", h.serveCoverPhoto)
	pages.GET("/p/:code/conversation", h.showConversation)
	pages.POST("/p/:code/location", h.shareLocation)
	pages.POST("/p/:code/messages", h.submitFinderForm)
	pages.GET("/p/:code/messages", redirectToProfile)
	pages.GET("/preview/:token", h.showOwnerPreview)
	pages.Match(readMethods, "/backup/:token", h.showBackupContact)
	pages.POST("/backup/:token", h.updateBackupContact)
	pages.Match(readMethods, "/assets/:name", serveAsset)
	engine.NoRoute(restrictPage, func(c *gin.Context) {
		h.showError(c, model.NewError(model.CodeNotFound, "route does not exist"))
	})
	return nil
}

func serveAsset(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=86400")
	c.FileFromFS("assets/"+c.Param("name"), http.FS(assetFiles))
}
