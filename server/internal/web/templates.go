package web

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"errors"
	"fmt"
	"html/template"
	"net/url"

	"github.com/tdewolff/minify/v2/minify"
)

var (
	//go:embed templates/*.tmpl
	templateFiles embed.FS
	//go:embed inline/tokens.css
	tokenStyle string
	//go:embed inline/page.css
	pageStyle string
	//go:embed inline/page.js
	pageScript string
)

// iconPaths are stroked on a 24 × 24 grid.
var iconPaths = map[string]string{
	"alert":   "M12 3a9 9 0 100 18 9 9 0 000-18zm0 5v5m0 3v.1",
	"care":    "M3 8h18v12H3zm6 0V4h6v4m-3 3v6m-3-3h6",
	"check":   "M5 12l5 5 9-10",
	"home":    "M3 11l9-8 9 8M5 10v11h5v-6h4v6h5V10",
	"message": "M12 3a9 9 0 00-8 13l-1 5 5-1a9 9 0 104-17z",
	"phone":   "M4 4h5l1 5-2 2q2 3 5 5l2-2 5 1v5A16 16 0 014 4z",
	"pin":     "M12 22s7-7 7-13A7 7 0 005 9c0 6 7 13 7 13zm0-15a2 2 0 100 4 2 2 0 000-4z",
	"search":  "M10 3a7 7 0 100 14 7 7 0 000-14zm5 12l6 6",
	"tag":     "M3 3h8l10 10-8 8L3 11zm5 5v.1",
}

// loadTemplates returns the templates and the Content-Security-Policy that admits exactly their
// inline style and script.
//
//nolint:gosec // The unescaped values are embedded files, constants and parsed E.164 numbers.
func loadTemplates() (templates *template.Template, contentSecurityPolicy string, err error) {
	style, styleErr := minify.CSS(tokenStyle + pageStyle)
	script, scriptErr := minify.JS(pageScript)
	templates, parseErr := template.New("").Funcs(template.FuncMap{
		"getStyle":      func() template.CSS { return template.CSS(style) },
		"getScript":     func() template.JS { return template.JS(script) },
		"buildPhoneURL": func(phone string) template.URL { return template.URL("tel:" + phone) },
		"escapePath":    url.PathEscape,
		"renderIcon": func(name string) template.HTML {
			return template.HTML(
				`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="` + iconPaths[name] + `"/></svg>`,
			)
		},
	}).ParseFS(templateFiles, "templates/*.tmpl")
	if err := errors.Join(styleErr, scriptErr, parseErr); err != nil {
		return nil, "", fmt.Errorf("load page templates: %w", err)
	}
	contentSecurityPolicy = fmt.Sprintf("default-src 'none'; style-src '%s'; script-src '%s'; img-src 'self' data:; "+
		"connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'", hashSource(style), hashSource(script))
	return templates, contentSecurityPolicy, nil
}

func hashSource(source string) string {
	digest := sha256.Sum256([]byte(source))
	return "sha256-" + base64.StdEncoding.EncodeToString(digest[:])
}
