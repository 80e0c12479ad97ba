package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

func (h *handler) showProfile(c *gin.Context) {
	target, err := h.service.ResolveCode(c.Request.Context(), c.Param("code"), getClientIP(c))
	if err != nil {
		h.showError(c, err)
		return
	}
	h.showScannedProfile(c, target)
}

// showScannedProfile commits the scan before it responds, so every page shown has its event.
func (h *handler) showScannedProfile(c *gin.Context, target model.ScanTarget) {
	if isPreviewRequest(c.Request) {
		h.showLinkPreview(c, target)
		return
	}
	finder := h.identifyFinder(c)
	event, err := h.service.RecordScanEvent(c.Request.Context(), target, finder)
	finder.EventID = event.ID
	view := h.newProfileView(c, target, finder)
	if err == nil && !finder.IsNewBrowser {
		view.Messages, err = h.service.ReadFinderConversation(c.Request.Context(), target.Pet, finder.BrowserID)
	}
	if err != nil {
		h.showError(c, err)
		return
	}
	h.renderPage(c, http.StatusOK, "profile", view)
}

type linkPreviewView struct {
	page
	ImageURL string
}

// showLinkPreview gives a chat app or search engine only the name, status and photo.
func (h *handler) showLinkPreview(c *gin.Context, target model.ScanTarget) {
	profile := model.NewPublicProfile(target.Pet)
	view := linkPreviewView{page: page{Translator: h.selectTranslator(c)}}
	view.Title = formatStatus(view.Translator, profile)
	// Chat apps do not render the SVG species art.
	view.ImageURL = h.service.BuildPublicURL("/assets/share.png")
	if profile.CoverPhotoID != nil {
		view.ImageURL = h.service.BuildPublicURL(buildImagePath(target.Code, profile))
	}
	h.renderPage(c, http.StatusOK, "linkPreview", view)
}

func (h *handler) showOwnerPreview(c *gin.Context) {
	target, err := h.service.ResolvePreviewToken(c.Request.Context(), c.Param("token"))
	if err != nil {
		h.showError(c, err)
		return
	}
	view := h.newProfileView(c, target, service.Finder{})
	view.IsPreview = true
	view.LanguageLinks = h.newPage(c, c.Request.URL.Path, c.Request.URL.Query()).LanguageLinks
	h.renderPage(c, http.StatusOK, "profile", view)
}

func (h *handler) serveCoverPhoto(c *gin.Context) {
	target, err := h.service.ResolveCode(c.Request.Context(), c.Param("code"), getClientIP(c))
	if err != nil {
		h.showError(c, err)
		return
	}
	content, err := h.service.OpenCoverPhoto(c.Request.Context(), target.Pet, model.VariantPage)
	if err != nil {
		h.showError(c, err)
		return
	}
	defer content.Close()
	c.Header("Cache-Control", "private, max-age=3600")
	c.DataFromReader(http.StatusOK, content.SizeBytes, content.Mime, content, nil)
}
