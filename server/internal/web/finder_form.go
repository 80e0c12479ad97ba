package web

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

// finderForm is the body of each of the profile's three forms.
type finderForm struct {
	Kind   string `binding:"oneof=message found where" form:"kind,default=message"`
	FormID string `                                    form:"formId"`
	Text   string `                                    form:"text"`
	Phone  string `                                    form:"phone"`
}

// sheet is one form of the profile. With an error, it is rendered open.
type sheet struct {
	Form       finderForm
	Title      string
	Label      string
	TextError  string
	PhoneError string
}

func newSheets(layout page) []sheet {
	newSheet := func(kind, titleID string) sheet {
		return sheet{
			Form:  finderForm{Kind: kind},
			Title: layout.Translate(titleID),
			Label: layout.Translate("form." + kind + ".label"),
		}
	}
	return []sheet{
		newSheet("message", "action.message"),
		newSheet("found", "action.reportFound"),
		newSheet("where", "action.typeLocation"),
	}
}

func (h *handler) submitFinderForm(c *gin.Context) {
	ctx := c.Request.Context()
	target, err := h.service.ResolveCode(ctx, c.Param("code"), getClientIP(c))
	if err != nil {
		h.showError(c, err)
		return
	}
	finder := h.identifyFinder(c)
	view := h.newProfileView(c, target, finder)

	var form finderForm
	if c.ShouldBindWith(&form, binding.FormPost) != nil {
		// The page's own forms fail to bind only when they exceed maxFormSizeBytes.
		h.showFormError(c, view, view.Sheets[0].Form, model.NewFieldError("text", model.FieldTooLong))
		return
	}
	submission := service.FinderSubmission{
		FormID: cmp.Or(
			parseOptionalID(form.FormID),
			uuid.New(),
		),
		Text:          form.Text,
		Phone:         form.Phone,
		IsFoundReport: form.Kind == "found",
	}
	if submission.IsFoundReport {
		submission.Text = cmp.Or(strings.TrimSpace(form.Text), view.Translate("form.found.defaultText"))
	}
	if err := h.service.SubmitFinderForm(ctx, target, finder, submission); err != nil {
		h.showFormError(c, view, form, err)
		return
	}

	if finder.IsNewBrowser {
		// A browser that refuses cookies would see no confirmation after a redirect.
		view.Messages = []model.ScanMessage{{Sender: model.SenderFinder, Text: submission.Text}}
		h.renderPage(c, http.StatusOK, "profile", view)
		return
	}
	c.Redirect(http.StatusSeeOther, view.BuildURL("")+"#conversation")
}

// showFormError renders the profile with the submitted sheet open and its input kept.
func (h *handler) showFormError(c *gin.Context, view profileView, form finderForm, err error) {
	submittedSheet := &view.Sheets[slices.IndexFunc(view.Sheets, func(candidate sheet) bool { return candidate.Form.Kind == form.Kind })]
	submittedSheet.Form = form

	status, codedError := http.StatusBadRequest, model.AsError(err)
	switch {
	case codedError.Field == "phone":
		submittedSheet.PhoneError = view.Translate("error." + string(codedError.FieldCode))
	case codedError.Field == "text":
		submittedSheet.TextError = view.Translate("error." + string(codedError.FieldCode))
	case codedError.Code == model.CodeRateLimited:
		status, submittedSheet.TextError = http.StatusTooManyRequests, view.Translate("error.rate_limited")
	default:
		status, submittedSheet.TextError = http.StatusInternalServerError, view.Translate("error.internal")
	}
	recordServerError(c, status, err)
	h.renderPage(c, status, "profile", view)
}

// redirectToProfile handles a restored tab that last showed the response to a form.
func redirectToProfile(c *gin.Context) {
	profileURL := url.URL{Path: "/p/" + c.Param("code"), RawQuery: c.Request.URL.RawQuery}
	c.Redirect(http.StatusSeeOther, profileURL.String())
}
