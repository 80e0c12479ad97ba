package web

import (
	"bytes"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/i18n"
)

const (
	languageParameter   = "lang"
	pageBufferSizeBytes = 16 << 10
)

// page is the data that the layout needs.
type page struct {
	Title      string
	Translator *i18n.Translator
	// URL is the relative address that shows this page again.
	URL           string
	LanguageLinks []languageLink
}

type languageLink struct {
	Language  string
	Name      string
	URL       string
	IsCurrent bool
}

// Translate renders a message that has no parameters.
func (p page) Translate(id string) string {
	return p.Translator.Translate(id, nil)
}

// newPage builds the layout data for the page that a GET of path and query shows.
func (h *handler) newPage(c *gin.Context, path string, query url.Values) page {
	buildURL := func() string { return (&url.URL{Path: path, RawQuery: query.Encode()}).String() }
	layout := page{Translator: h.selectTranslator(c), URL: buildURL()}
	for _, translator := range h.service.Catalog.Translators {
		query.Set(languageParameter, translator.Language)
		layout.LanguageLinks = append(layout.LanguageLinks, languageLink{
			Language:  translator.Language,
			Name:      translator.Translate("language.name", nil),
			URL:       buildURL(),
			IsCurrent: translator == layout.Translator,
		})
	}
	return layout
}

// selectTranslator prefers the language switch, then its cookie, then Accept-Language.
func (h *handler) selectTranslator(c *gin.Context) *i18n.Translator {
	requestedLanguage := c.Query(languageParameter)
	storedLanguage, _ := c.Cookie(languageCookieName)
	translator := h.service.Catalog.GetTranslator(requestedLanguage, storedLanguage, c.GetHeader("Accept-Language"))
	if requestedLanguage != "" {
		h.setCookie(c, languageCookieName, translator.Language)
	}
	return translator
}

// renderPage buffers the page, because a template makes hundreds of small writes.
func (h *handler) renderPage(c *gin.Context, status int, templateName string, data any) {
	content := bytes.NewBuffer(make([]byte, 0, pageBufferSizeBytes))
	if err := h.templates.ExecuteTemplate(content, templateName, data); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
		return
	}
	c.Data(status, "text/html; charset=utf-8", content.Bytes())
}

// recordServerError adds err to the request log if status says that the server is at fault.
func recordServerError(c *gin.Context, status int, err error) {
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
}
