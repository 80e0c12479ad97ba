package web

import (
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pawhail/server/internal/ratelimit"
	"pawhail/server/internal/service"
)

const (
	browserCookieName  = "pawhail_browser"
	languageCookieName = "pawhail_language"
	cookieLifetime     = 30 * 24 * time.Hour
	eventParameter     = "e"
)

// previewAgents are named one by one, because a generic match such as "bot" would silence a real
// scan from a phone like the Cubot.
var previewAgents = []string{
	"facebookexternalhit",
	"facebot",
	"meta-externalagent",
	"twitterbot",
	"slackbot",
	"slack-imgproxy",
	"telegrambot",
	"discordbot",
	"linkedinbot",
	"skypeuripreview",
	"pinterestbot",
	"redditbot",
	"googlemessages",
	"google-pagerenderer",
	"snap url preview",
	"bluesky cardyb",
	"googlebot",
	"bingbot",
	"applebot",
	"duckduckbot",
	"yandexbot",
	"baiduspider",
}

// isPreviewRequest reports whether no person is looking at the response.
func isPreviewRequest(request *http.Request) bool {
	userAgent := strings.ToLower(request.UserAgent())
	return request.Method == http.MethodHead ||
		// WhatsApp's in-app browser carries the name too, but not at the start.
		strings.HasPrefix(userAgent, "whatsapp") ||
		slices.ContainsFunc(previewAgents, func(agent string) bool { return strings.Contains(userAgent, agent) })
}

// refusePrefetch makes the browser request the page again on navigation, which records the scan.
func refusePrefetch(c *gin.Context) {
	if strings.Contains(c.GetHeader("Sec-Purpose"), "prefetch") {
		c.AbortWithStatus(http.StatusServiceUnavailable)
	}
}

// identifyFinder reads the browser's cookie, and sets one if there is none.
func (h *handler) identifyFinder(c *gin.Context) service.Finder {
	finder := service.Finder{ClientIP: getClientIP(c), EventID: parseOptionalID(c.Query(eventParameter))}
	cookie, _ := c.Cookie(browserCookieName)
	if finder.BrowserID = parseOptionalID(cookie); finder.BrowserID == uuid.Nil {
		finder.BrowserID, finder.IsNewBrowser = uuid.New(), true
		h.setCookie(c, browserCookieName, finder.BrowserID.String())
	}
	return finder
}

func (h *handler) setCookie(c *gin.Context, name, value string) {
	isSecure := strings.HasPrefix(h.service.Config.PublicBaseURL, "https:")
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(name, value, int(cookieLifetime.Seconds()), "/", "", isSecure, true)
}

func getClientIP(c *gin.Context) string {
	return ratelimit.NormalizeIP(c.ClientIP())
}

// parseOptionalID returns uuid.Nil for missing or malformed text.
func parseOptionalID(text string) uuid.UUID {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}
