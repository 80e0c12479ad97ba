// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"path"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/nyaruka/phonenumbers"
	"github.com/samber/lo"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

// temporaryDirectories are emptied by the operating system, so they cannot hold owners' files.
var temporaryDirectories = []string{"/tmp/", "/var/tmp/", "/dev/shm/", "/run/"}

// Config holds the settings that the production, development and test entries share.
type Config struct {
	HTTPAddress            string   `env:"HTTP_ADDRESS"             envDefault:":8080"`
	MetricsAddress         string   `env:"METRICS_ADDRESS"          envDefault:"127.0.0.1:9090"`
	PublicBaseURL          string   `env:"PUBLIC_BASE_URL,notEmpty"`
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string   `env:"REDIS_NAMESPACE"          envDefault:"pawhail"`
	StorageURL             string   `env:"STORAGE_URL,notEmpty"`
	JWTSecret              string   `env:"JWT_SECRET,notEmpty"`
	SupportEmail           string   `env:"SUPPORT_EMAIL,notEmpty"`
	PhoneRegion            string   `env:"PHONE_REGION"             envDefault:"US"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	WorkerEnabled          bool     `env:"WORKER_ENABLED"           envDefault:"true"`
}

// Production adds the addresses and credentials of the external services.
type Production struct {
	Config
	SMTP               SMTP              `envPrefix:"SMTP_"`
	Gorush             Gorush            `envPrefix:"GORUSH_"`
	Kannel             Kannel            `envPrefix:"KANNEL_"`
	GoogleClientID     string            `                    env:"GOOGLE_CLIENT_ID"`
	ChipDatabaseURLs   map[string]string `                    env:"CHIP_DATABASE_URLS"   envKeyValSeparator:"="`
	ChipDatabaseTokens map[string]string `                    env:"CHIP_DATABASE_TOKENS" envKeyValSeparator:"="`
}

// SMTP configures the mail server. TLS is starttls, implicit or none.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT"          envDefault:"587"`
	TLS      string `env:"TLS"           envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Gorush configures the push gateway. Without a URL, push is unavailable.
type Gorush struct {
	URL         string `env:"URL"`
	IOSBundleID string `env:"IOS_BUNDLE_ID" envDefault:"app.pawhail"`
}

// Kannel configures the SMS gateway. Without a URL, SMS is unavailable.
type Kannel struct {
	URL      string `env:"URL"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// LoadProduction parses and validates every setting.
func LoadProduction(environment map[string]string) (Production, error) {
	production, err := env.ParseAsWithOptions[Production](env.Options{Environment: environment})
	if err != nil {
		return Production{}, err
	}
	return production, production.validate()
}

func (p Production) validate() error {
	var problems []error
	require := func(isValid bool, message string) {
		if !isValid {
			problems = append(problems, errors.New(message))
		}
	}
	require(isHTTPSOrigin(p.PublicBaseURL), "PUBLIC_BASE_URL must be an https:// URL without a path")
	require(len(p.JWTSecret) >= minSecretLength && len(lo.Uniq([]byte(p.JWTSecret))) >= minSecretDistinctBytes,
		fmt.Sprintf("JWT_SECRET must be at least %d random characters", minSecretLength))
	require(
		isDurableStorage(p.StorageURL),
		"STORAGE_URL must be s3://BUCKET or file:///PATH outside temporary directories",
	)
	require(isEmailAddress(p.SupportEmail), "SUPPORT_EMAIL must be an e-mail address")
	require(
		phonenumbers.GetCountryCodeForRegion(p.PhoneRegion) != 0,
		"PHONE_REGION must be an ISO 3166 code such as US",
	)
	require(p.DatabaseMaxConnections > 1, "DATABASE_MAX_CONNECTIONS must be at least 2")
	require(isEmailAddress(p.SMTP.From), "SMTP_FROM must be an e-mail address")
	require(
		slices.Contains([]string{"starttls", "implicit", "none"}, p.SMTP.TLS),
		"SMTP_TLS must be starttls, implicit or none",
	)
	require(p.Gorush.URL == "" || isHTTPURL(p.Gorush.URL), "GORUSH_URL must be an http:// or https:// URL")
	require(p.Kannel.URL == "" || isHTTPURL(p.Kannel.URL), "KANNEL_URL must be an http:// or https:// URL")
	require(p.Kannel.URL == "" || (p.Kannel.Username != "" && p.Kannel.Password != "" && p.Kannel.From != ""),
		"KANNEL_URL needs KANNEL_USERNAME, KANNEL_PASSWORD and KANNEL_FROM")
	for name, databaseURL := range p.ChipDatabaseURLs {
		require(
			isHTTPURL(databaseURL),
			fmt.Sprintf("CHIP_DATABASE_URLS entry %q must be an http:// or https:// URL", name),
		)
	}
	return errors.Join(problems...)
}

func isHTTPURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

func isHTTPSOrigin(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Host != "" && strings.TrimSuffix(rawURL, "/") == "https://"+parsed.Host
}

func isDurableStorage(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return false
	}
	isTemporary := slices.ContainsFunc(temporaryDirectories, func(directory string) bool {
		return strings.HasPrefix(path.Clean(parsed.Path)+"/", directory)
	})
	isDirectory := parsed.Scheme == "file" && parsed.Host == "" && path.IsAbs(parsed.Path)
	return (parsed.Scheme == "s3" && parsed.Host != "") || (isDirectory && !isTemporary)
}

func isEmailAddress(address string) bool {
	_, err := mail.ParseAddress(address)
	return err == nil
}
