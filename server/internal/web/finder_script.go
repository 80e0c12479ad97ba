package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"pawhail/server/internal/model"
)

// The routes in this file are called by inline/page.js.

type locationForm struct {
	Lat       *float64 `binding:"required" form:"lat"`
	Lng       *float64 `binding:"required" form:"lng"`
	AccuracyM *float64 `binding:"required" form:"accuracyM"`
}

func (h *handler) shareLocation(c *gin.Context) {
	var form locationForm
	// Gin binds an empty number as 0, which is a valid coordinate.
	if c.ShouldBindWith(&form, binding.FormPost) != nil || c.PostForm("lat") == "" || c.PostForm("lng") == "" {
		c.Status(http.StatusBadRequest)
		return
	}
	target, err := h.service.ResolveCode(c.Request.Context(), c.Param("code"), getClientIP(c))
	if err == nil {
		location := model.Location{Lat: *form.Lat, Lng: *form.Lng, AccuracyM: *form.AccuracyM}
		err = h.service.ShareLocation(c.Request.Context(), target, h.identifyFinder(c), location)
	}
	switch {
	case err == nil:
		c.Status(http.StatusNoContent)
	case model.HasCode(err, model.CodeInvalidRequest):
		c.Status(http.StatusBadRequest)
	default:
		h.showError(c, err)
	}
}

// showConversation is polled, so it is exempt from the lookup limit. To reveal nothing, it answers
// 204 alike for an unknown code and for a browser without messages.
func (h *handler) showConversation(c *gin.Context) {
	var messages []model.ScanMessage
	finder := h.identifyFinder(c)
	target, err := h.service.ResolveCodeWithoutLimit(c.Request.Context(), c.Param("code"))
	if err == nil {
		messages, err = h.service.ReadFinderConversation(c.Request.Context(), target.Pet, finder.BrowserID)
	}
	switch {
	case model.HasCode(err, model.CodeInternal):
		h.showError(c, err)
	case len(messages) == 0:
		c.Status(http.StatusNoContent)
	default:
		view := h.newProfileView(c, target, finder)
		view.Messages = messages
		h.renderPage(c, http.StatusOK, "conversation", view)
	}
}
