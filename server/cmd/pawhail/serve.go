package main

import (
	"errors"
	"fmt"
	"net"

	"github.com/spf13/cobra"

	"pawhail/server/internal/app"
)

func runServer(command *cobra.Command, application *app.App, _ []string) error {
	ctx := command.Context()
	hasPendingMigrations, err := application.Service.Store.HasPendingMigrations(ctx)
	if err != nil {
		return err
	}
	if hasPendingMigrations {
		return errors.New("database has pending migrations: run `pawhail migrate` first")
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", application.Service.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	application.Service.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return application.Run(ctx, listener)
}

func applyMigrations(command *cobra.Command, application *app.App, _ []string) error {
	return application.Service.Store.Migrate(command.Context())
}
