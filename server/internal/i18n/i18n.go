// Package i18n holds the message catalogs of the public pages and of notifications.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"strings"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

//go:embed locales/*.json
var localeFiles embed.FS

// Languages lists the languages of the public pages. The first is the default.
var Languages = []language.Tag{
	language.English, language.Spanish, language.French, language.German, language.Portuguese, language.Chinese,
}

// Values are the parameters of a message. The value of Count also selects the plural form.
type Values = map[string]any

// Catalog holds one Translator for each of Languages, in the same order.
type Catalog struct {
	Translators []*Translator
	matcher     language.Matcher
}

// Translator renders the messages of one language.
type Translator struct {
	Language  string
	localizer *i18n.Localizer
	// staticTexts holds the messages without parameters, which need no rendering.
	staticTexts map[string]string
}

// LoadCatalog parses the embedded message files.
func LoadCatalog() (*Catalog, error) {
	catalog := &Catalog{matcher: language.NewMatcher(Languages)}
	for _, tag := range Languages {
		translator, err := loadTranslator(tag)
		if err != nil {
			return nil, fmt.Errorf("load messages for %s: %w", tag, err)
		}
		catalog.Translators = append(catalog.Translators, translator)
	}
	return catalog, nil
}

func loadTranslator(tag language.Tag) (*Translator, error) {
	paths, err := fs.Glob(localeFiles, fmt.Sprintf("locales/*.%s.json", tag))
	if err != nil {
		return nil, err
	}
	bundle := i18n.NewBundle(tag)
	staticTexts := map[string]string{}
	for _, path := range paths {
		file, err := bundle.LoadMessageFileFS(localeFiles, path)
		if err != nil {
			return nil, err
		}
		for _, message := range file.Messages {
			if !strings.Contains(message.Other, "{{") {
				staticTexts[message.ID] = message.Other
			}
		}
	}
	return &Translator{Language: tag.String(), localizer: i18n.NewLocalizer(bundle), staticTexts: staticTexts}, nil
}

// GetTranslator matches language codes or Accept-Language values, most preferred first.
func (c *Catalog) GetTranslator(preferences ...string) *Translator {
	_, index := language.MatchStrings(c.matcher, preferences...)
	return c.Translators[index]
}

// Translate renders a message as plain text. An unknown id is a programming error and panics.
func (t *Translator) Translate(id string, values Values) string {
	if text, isStatic := t.staticTexts[id]; isStatic {
		return text
	}
	return t.localizer.MustLocalize(
		&i18n.LocalizeConfig{MessageID: id, TemplateData: values, PluralCount: values["Count"]},
	)
}
