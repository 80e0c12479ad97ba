package web

import (
	"cmp"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

// profileView is the data of the profile template. It reaches the pet only through PublicProfile.
type profileView struct {
	page
	Profile      model.PublicProfile
	Greeting     string
	MissingText  string
	CareFlagText string
	ImagePath    string
	Attributes   []attribute
	Sheets       []sheet
	Messages     []model.ScanMessage
	EventID      string
	FormID       string
	IsPreview    bool
	code         string
}

type attribute struct {
	Label string
	Value string
}

// BuildURL returns the address of the profile or of a route below it, with the event id.
func (v profileView) BuildURL(suffix string) string {
	return "/p/" + v.code + suffix + "?" + eventParameter + "=" + v.EventID
}

func (h *handler) newProfileView(c *gin.Context, target model.ScanTarget, finder service.Finder) profileView {
	profile := model.NewPublicProfile(target.Pet)
	view := profileView{
		Profile:   profile,
		FormID:    uuid.NewString(),
		ImagePath: buildImagePath(target.Code, profile),
		code:      target.Code,
	}
	if finder.EventID != uuid.Nil {
		view.EventID = finder.EventID.String()
	}
	view.page = h.newPage(c, "/p/"+target.Code, url.Values{eventParameter: {view.EventID}})
	view.Title = profile.Name
	if profile.LostSince != nil {
		view.Title = formatStatus(view.Translator, profile)
		view.MissingText = formatMissingDuration(view.Translator, h.service.Now().Sub(*profile.LostSince))
	}
	view.Greeting = view.Translator.Translate("profile.greeting", i18n.Values{"Name": profile.Name})
	view.CareFlagText = strings.Join(
		lo.Map(profile.CareFlags, func(flag string, _ int) string { return view.Translate("flag." + flag) }),
		" ",
	)
	view.Attributes = listAttributes(view.page, profile)
	view.Sheets = newSheets(view.page)
	return view
}

func buildImagePath(code string, profile model.PublicProfile) string {
	if profile.CoverPhotoID == nil {
		return fmt.Sprintf("/assets/%s.svg", cmp.Or(profile.Species, model.SpeciesOther))
	}
	return fmt.Sprintf("/p/%s/photo?v=%.8s", code, profile.CoverPhotoID)
}

func formatStatus(translator *i18n.Translator, profile model.PublicProfile) string {
	return translator.Translate(
		lo.Ternary(profile.LostSince != nil, "profile.lost", "profile.safe"),
		i18n.Values{"Name": profile.Name},
	)
}

// formatMissingDuration gives a duration, not a date, because the finder's time zone is unknown.
func formatMissingDuration(translator *i18n.Translator, duration time.Duration) string {
	hourCount := int(duration.Hours())
	switch {
	case hourCount < 1:
		return translator.Translate("profile.missingNow", nil)
	case hourCount < 24:
		return translator.Translate("profile.missingHours", i18n.Values{"Count": hourCount})
	default:
		return translator.Translate("profile.missingDays", i18n.Values{"Count": hourCount / 24})
	}
}

func listAttributes(layout page, profile model.PublicProfile) []attribute {
	var attributes []attribute
	addAttribute := func(field, value string) {
		if value != "" {
			attributes = append(attributes, attribute{Label: layout.Translate("field." + field), Value: value})
		}
	}
	if profile.Species != "" && profile.Species != model.SpeciesOther {
		addAttribute("species", layout.Translate("species."+profile.Species))
	}
	addAttribute("breed", profile.Breed)
	addAttribute("colour", profile.Colour)
	if profile.Sex != "" {
		addAttribute("sex", layout.Translate("sex."+profile.Sex))
	}
	if birthDate, err := time.Parse(time.DateOnly, string(profile.BirthDate)); err == nil {
		addAttribute("birthDate", birthDate.Format(layout.Translate("dateLayout")))
	}
	addAttribute("phone", model.FormatPhone(profile.Phone))
	return attributes
}
