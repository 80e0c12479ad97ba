package main

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/rs/cors"
	"github.com/samber/lo"

	"pawhail/server/dev/fakegateway"
	"pawhail/server/internal/app"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

//go:embed deliveries.tmpl
var deliveriesSource string

var deliveriesTemplate = template.Must(template.New("deliveries").Parse(deliveriesSource))

// newDevelopmentHandler adds the /dev/ routes, and CORS for the browser preview on its own port.
func newDevelopmentHandler(application *app.App, gateway *fakegateway.Gateway) http.Handler {
	engine := gin.New()
	engine.GET("/dev/deliveries", func(c *gin.Context) { showDeliveries(c, gateway) })
	engine.POST("/dev/sessions", func(c *gin.Context) { createTestSession(c, application.Service) })
	engine.GET("/dev/blank-tag", func(c *gin.Context) { redirectToBlankTag(c, application.Service) })

	mux := http.NewServeMux()
	mux.Handle("/dev/", engine)
	mux.Handle("/", application.Handler)
	return cors.AllowAll().Handler(mux)
}

func showDeliveries(c *gin.Context, gateway *fakegateway.Gateway) {
	notifications := lo.CoalesceSliceOrEmpty(gateway.ListNotifications())
	if c.NegotiateFormat(gin.MIMEHTML, gin.MIMEJSON) == gin.MIMEJSON {
		c.JSON(http.StatusOK, gin.H{"items": notifications})
		return
	}
	slices.Reverse(notifications)
	c.Render(http.StatusOK, render.HTML{Template: deliveriesTemplate, Data: notifications})
}

// createTestSession signs in to the account of the email query parameter without a code.
func createTestSession(c *gin.Context, useCases *service.Service) {
	var token string
	ctx := c.Request.Context()
	user, err := useCases.Store.GetOrCreateUser(
		ctx,
		model.NewUser(c.Query("email"), model.Preferences{}, useCases.Now()),
	)
	if err == nil {
		token, err = useCases.CreateSession(ctx, user.ID)
	}
	if err != nil {
		c.String(http.StatusInternalServerError, "create test session: %v", err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"token": token, "userId": user.ID})
}

// redirectToBlankTag creates a blank tag and opens its page, whose URL the app can link.
func redirectToBlankTag(c *gin.Context, useCases *service.Service) {
	tags, err := useCases.Store.CreateBlankTags(c.Request.Context(), 1)
	if err != nil {
		c.String(http.StatusInternalServerError, "create blank tag: %v", err)
		return
	}
	c.Redirect(http.StatusSeeOther, useCases.BuildProfileURL(tags[0].Code))
}

// fakeGoogleVerifier accepts the one token that the browser preview's Google adapter returns.
type fakeGoogleVerifier struct{}

func (fakeGoogleVerifier) VerifyIDToken(_ context.Context, idToken string) (model.GoogleIdentity, error) {
	if idToken != "preview" {
		return model.GoogleIdentity{}, model.NewError(model.CodeUnauthorized, "idToken is not the preview's token")
	}
	return model.GoogleIdentity{
		Subject:       "preview",
		Email:         "google@example.com",
		EmailVerified: true,
		HostedDomain:  "example.com",
	}, nil
}
