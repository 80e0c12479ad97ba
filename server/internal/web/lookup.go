package web

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/model"
)

// lookupView is the data of the front page and of every page that found no pet. Each offers the
// lookup field or a retry, so that a finder always has a next step.
type lookupView struct {
	page
	Icon       string
	Text       string
	Input      string
	InputError string
	IsFocused  bool
	CanRetry   bool
	Chip       *unregisteredChip
}

type unregisteredChip struct {
	Number          string
	FormattedNumber string
	Brand           string
	Lookups         []outsideLookup
}

type outsideLookup struct {
	Name string
	Host string
}

var outsideLookups = []outsideLookup{
	{"AAHA", "petmicrochiplookup.org"},
	{"PetLink", "petlink.net"},
	{"HomeAgain", "homeagain.com"},
	{"AKC Reunite", "akcreunite.org"},
	{"24Petwatch", "24petwatch.com"},
	{"Europetnet", "europetnet.org"},
	{"PetMaxx", "petmaxx.com"},
}

type errorPage struct {
	status    int
	messageID string
	icon      string
	canRetry  bool
}

var errorPagesByCode = map[model.ErrorCode]errorPage{
	model.CodeTagDeactivated: {http.StatusGone, "inactive", "tag", false},
	model.CodeTagUnassigned:  {http.StatusOK, "blank", "tag", false},
	model.CodeNotFound:       {http.StatusNotFound, "unknown", "search", false},
	model.CodeUnauthorized:   {http.StatusGone, "expired", "alert", false},
	model.CodeRateLimited:    {http.StatusTooManyRequests, "limited", "alert", true},
	model.CodeInternal:       {http.StatusInternalServerError, "failure", "alert", true},
}

func (h *handler) newLookupView(c *gin.Context, messageID, icon string) lookupView {
	path := c.Request.URL.Path
	if c.FullPath() == "" {
		// An unknown path such as //host would turn the language links into links to another site.
		path = "/"
	}
	view := lookupView{page: h.newPage(c, path, c.Request.URL.Query()), Icon: icon, IsFocused: messageID == "lookup"}
	view.Title, view.Text = view.Translate(messageID+".title"), view.Translate(messageID+".text")
	return view
}

func (h *handler) showFrontPage(c *gin.Context) {
	h.renderPage(c, http.StatusOK, "lookup", h.newLookupView(c, "lookup", "search"))
}

func (h *handler) showLookupResult(c *gin.Context) {
	input := c.Query("chip")
	if strings.TrimSpace(input) == "" {
		h.showFrontPage(c)
		return
	}
	target, err := h.service.ResolveLookup(c.Request.Context(), input, getClientIP(c))
	switch {
	case err == nil:
		h.showScannedProfile(c, target)
	case model.HasCode(err, model.CodeChipNotRegistered):
		h.showUnregisteredChip(c, input)
	case model.HasCode(err, model.CodeInvalidRequest):
		view := h.newLookupView(c, "lookup", "search")
		view.Input, view.InputError = input, view.Translate("error."+string(model.AsError(err).FieldCode))
		h.renderPage(c, http.StatusBadRequest, "lookup", view)
	default:
		h.showError(c, err)
	}
}

func (h *handler) showUnregisteredChip(c *gin.Context, input string) {
	number, err := model.ParseChipNumber(input)
	if err != nil {
		h.showError(c, err)
		return
	}
	view := h.newLookupView(c, "unregistered", "search")
	view.Chip = &unregisteredChip{
		Number:          number,
		FormattedNumber: model.FormatChipNumber(number),
		Brand:           model.GuessChipBrand(number),
		Lookups:         outsideLookups,
	}
	h.renderPage(c, http.StatusNotFound, "lookup", view)
}

func (h *handler) showError(c *gin.Context, err error) {
	description, isKnown := errorPagesByCode[model.AsError(err).Code]
	if !isKnown {
		description = errorPagesByCode[model.CodeInternal]
	}
	recordServerError(c, description.status, err)
	view := h.newLookupView(c, description.messageID, description.icon)
	view.CanRetry = description.canRetry
	h.renderPage(c, description.status, "lookup", view)
}
