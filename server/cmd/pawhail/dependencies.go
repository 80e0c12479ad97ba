package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"pawhail/server/internal/app"
	"pawhail/server/internal/auth"
	"pawhail/server/internal/chipregistry"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/notify"
	"pawhail/server/internal/service"
)

const googleKeysTimeout = 10 * time.Second

func openProductionApp(ctx context.Context) (*app.App, error) {
	settings, err := config.LoadProduction(env.ToMap(os.Environ()))
	if err != nil {
		return nil, fmt.Errorf("invalid configuration:\n%w", err)
	}
	dependencies, err := buildDependencies(ctx, settings)
	if err != nil {
		return nil, err
	}
	return app.New(ctx, settings.Config, dependencies)
}

// buildDependencies leaves out each external service that has no address.
func buildDependencies(ctx context.Context, settings config.Production) (service.Dependencies, error) {
	emailSender, err := notify.NewSMTPSender(settings.SMTP)
	if err != nil {
		return service.Dependencies{}, err
	}
	dependencies := service.Dependencies{
		Senders:        map[model.Channel]service.Sender{model.ChannelEmail: emailSender},
		ChipRegistries: map[string]service.ChipRegistry{},
		Now:            time.Now,
		Logger:         slog.New(slog.NewJSONHandler(os.Stderr, nil)),
	}
	if settings.Gorush.URL != "" {
		dependencies.Senders[model.ChannelPush] = notify.NewGorushSender(settings.Gorush)
	}
	if settings.Kannel.URL != "" {
		dependencies.Senders[model.ChannelSMS] = notify.NewKannelSender(settings.Kannel)
	}
	for name, baseURL := range settings.ChipDatabaseURLs {
		dependencies.ChipRegistries[name] = chipregistry.NewHTTPRegistry(baseURL, settings.ChipDatabaseTokens[name])
	}
	if settings.GoogleClientID != "" {
		dependencies.Google, err = auth.NewGoogleVerifier(
			ctx,
			settings.GoogleClientID,
			&http.Client{Timeout: googleKeysTimeout},
		)
	}
	return dependencies, err
}
