// Command pawhail is the production server and its operator subcommands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"pawhail/server/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand(openProductionApp).ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

// subcommand is a command that needs an open App.
type subcommand struct {
	usage         string
	summary       string
	argumentCount int
	run           func(command *cobra.Command, application *app.App, arguments []string) error
}

var subcommands = []subcommand{
	{"serve", "Serve the API and the public pages, and run the jobs", 0, runServer},
	{"migrate", "Apply the pending database migrations", 0, applyMigrations},
	{"generate-tags COUNT", "Create blank tags and print their codes and URLs as CSV", 1, generateTags},
	{"release-chip NUMBER", "Remove a chip's registration, so that its number can be registered again", 1, releaseChip},
	{"list-reports", "Print the newest community reports as JSON lines", 0, listReports},
	{"remove-post ID", "Delete a post with its comments and photo", 1, removePost},
	{"remove-comment ID", "Delete a comment", 1, removeComment},
}

func newRootCommand(openApp func(context.Context) (*app.App, error)) *cobra.Command {
	root := &cobra.Command{
		Use:          "pawhail",
		Short:        "The Pawhail server. Settings come from environment variables.",
		SilenceUsage: true,
	}
	for _, definition := range subcommands {
		root.AddCommand(&cobra.Command{
			Use:   definition.usage,
			Short: definition.summary,
			Args:  cobra.ExactArgs(definition.argumentCount),
			RunE: func(command *cobra.Command, arguments []string) error {
				application, err := openApp(command.Context())
				if err != nil {
					return err
				}
				defer application.Close()
				return definition.run(command, application, arguments)
			},
		})
	}
	return root
}
