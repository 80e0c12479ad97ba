// Command dev runs the server with fake gateways, sample data and test logins. Nothing in this
// directory is part of the production binary.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"

	"pawhail/server/dev/fakegateway"
	"pawhail/server/dev/seed"
	"pawhail/server/internal/app"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/fake"
)

func main() {
	temporaryDatabase := flag.String("temporary-database", "", "drop, create and use the database of this `name`")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *temporaryDatabase)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, temporaryDatabase string) error {
	settings, err := prepareSettings(ctx, temporaryDatabase)
	if err != nil {
		return err
	}
	if settings.RedisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		settings.RedisURL = "redis://" + redisServer.Addr()
	}

	gateway := &fakegateway.Gateway{}
	application, err := app.New(ctx, settings, newFakeDependencies(gateway))
	if err != nil {
		return err
	}
	defer application.Close()
	application.Handler = newDevelopmentHandler(application, gateway)

	if err := application.Service.Store.Migrate(ctx); err != nil {
		return err
	}
	demoTagURL, err := seed.CreateDemoAccount(ctx, application.Service)
	if err != nil {
		return fmt.Errorf("seed the demo account: %w", err)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	printAddresses(settings, demoTagURL)
	return application.Run(ctx, listener)
}

// newFakeDependencies has one chip database for each sync state: synced, pending and failed.
func newFakeDependencies(gateway *fakegateway.Gateway) service.Dependencies {
	return service.Dependencies{
		Senders: gateway.NewSenders(),
		Google:  fakeGoogleVerifier{},
		ChipRegistries: map[string]service.ChipRegistry{
			"Example Pet Registry":    fake.NewChipRegistry(nil),
			"Fictional Chip Network":  fake.NewChipRegistry(errors.New("simulated outage")),
			"Imaginary Animal Lookup": fake.NewChipRegistry(fmt.Errorf("simulated refusal: %w", model.ErrPermanent)),
		},
		Now:    time.Now,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})),
	}
}

func printAddresses(settings config.Config, demoTagURL string) {
	fmt.Printf("Pawhail is running.\n"+
		"  App preview:           http://localhost:8082\n"+
		"  Demo tag:              %s\n"+
		"  E-mail, SMS and push:  %s/dev/deliveries\n",
		cmp.Or(demoTagURL, "the demo account has no active tag"), settings.PublicBaseURL)
}
