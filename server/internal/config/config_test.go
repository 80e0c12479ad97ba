package config

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

var validEnvironment = map[string]string{
	"PUBLIC_BASE_URL": "https://pawhail.example",
	"DATABASE_URL":    "postgres://localhost/pawhail",
	"REDIS_URL":       "redis://localhost",
	"STORAGE_URL":     "file:///var/lib/pawhail",
	"JWT_SECRET":      "0123456789abcdefghijklmnopqrstuv",
	"SUPPORT_EMAIL":   "support@pawhail.example",
	"SMTP_HOST":       "localhost",
	"SMTP_FROM":       "Pawhail <alerts@pawhail.example>",
}

func TestLoadProduction_AcceptsTheRequiredSettings(t *testing.T) {
	_, err := LoadProduction(validEnvironment)

	assert.NoError(t, err)
}

func TestLoadProduction_NamesEachMissingSetting(t *testing.T) {
	for name := range validEnvironment {
		_, err := LoadProduction(lo.OmitByKeys(validEnvironment, []string{name}))

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadProduction_NamesEachUnsafeSetting(t *testing.T) {
	for _, assignment := range []string{
		"PUBLIC_BASE_URL=http://pawhail.example",
		"PUBLIC_BASE_URL=https://example.com/pawhail",
		"JWT_SECRET=short-secret",
		"JWT_SECRET=" + strings.Repeat("ab", 20),
		"STORAGE_URL=mem://",
		"STORAGE_URL=file:///tmp",
		"STORAGE_URL=file://relative/path",
		"SMTP_TLS=maybe",
		"KANNEL_URL=http://localhost:13013",
		"CHIP_DATABASE_URLS=Example=registry",
	} {
		name, value, _ := strings.Cut(assignment, "=")

		_, err := LoadProduction(lo.Assign(validEnvironment, map[string]string{name: value}))

		assert.ErrorContains(t, err, name, assignment)
	}
}
