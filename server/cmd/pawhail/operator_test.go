package main

import (
	"context"
	"encoding/csv"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/app"
	"pawhail/server/test/testserver"
)

// runSubcommand runs the command line on the test server's database and returns its output.
func runSubcommand(t *testing.T, server *testserver.Server, arguments ...string) string {
	t.Helper()
	command := newRootCommand(func(ctx context.Context) (*app.App, error) {
		return app.New(ctx, server.App.Service.Config, server.App.Service.Dependencies)
	})
	var output strings.Builder
	command.SetOut(&output)
	command.SetArgs(arguments)
	require.NoError(t, command.ExecuteContext(t.Context()))
	return output.String()
}

func TestGenerateTags_PrintsCodesThatCanBeLinked(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()

	rows := lo.Must(csv.NewReader(strings.NewReader(runSubcommand(t, server, "generate-tags", "3"))).ReadAll())

	require.Len(t, rows, 4)
	owner.Post("/tags", testserver.NewRecord(testserver.Body{"petId": owner.CreatePet(nil).ID, "code": rows[1][1]})).
		RequireSuccess()
}

func TestReleaseChip_FreesTheNumber(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()
	owner.RegisterChip(owner.CreatePet(nil).ID, "985120018088900").RequireSuccess()

	runSubcommand(t, server, "release-chip", "985 120 018 088 900")

	assert.Equal(t, http.StatusCreated, owner.RegisterChip(owner.CreatePet(nil).ID, "985120018088900").Status)
}

func TestListReports_PrintsTheReportedText(t *testing.T) {
	server := testserver.Start(t)

	post := server.CreateOwner().CreatePost(testserver.Body{"text": "Buy now"})
	server.CreateOwner().
		Post("/reports", testserver.NewRecord(testserver.Body{"targetType": "post", "targetId": post.ID, "reason": "spam"}))

	assert.Contains(t, runSubcommand(t, server, "list-reports"), "Buy now")
}

func TestRemovePost_DeletesIt(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()

	runSubcommand(t, server, "remove-post", owner.CreatePost(nil).ID.String())

	assert.Empty(t, testserver.DecodeItems[openapi.Post](owner.Get("/posts")))
}

func TestRemoveComment_DeletesIt(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()
	commentsPath := fmt.Sprintf("/posts/%s/comments", owner.CreatePost(nil).ID)
	comment := testserver.DecodeBody[openapi.Comment](
		owner.Post(commentsPath, testserver.NewRecord(testserver.Body{"text": "Rude"})),
	)

	runSubcommand(t, server, "remove-comment", comment.ID.String())

	assert.Empty(t, testserver.DecodeItems[openapi.Comment](owner.Get(commentsPath)))
}
