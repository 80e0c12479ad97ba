package test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

// blockFixture holds content that author created before a block between author and viewer.
type blockFixture struct {
	*testserver.Server
	viewer      *testserver.Owner
	author      *testserver.Owner
	authorPost  openapi.Post
	neutralPost openapi.Post
}

// runInBothDirections runs check once with the viewer as the blocker and once with the author.
func runInBothDirections(t *testing.T, check func(t *testing.T, fixture blockFixture)) {
	t.Parallel()
	for name, isViewerBlocker := range map[string]bool{"viewer blocks": true, "author blocks": false} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			viewer, author := server.CreateOwner(), server.CreateOwner()
			authorPost := author.CreatePost(body{"photoKey": author.UploadFile(createJPEG(8, 8))})
			neutralPost := server.CreateOwner().CreatePost(nil)
			addComment(author, neutralPost).RequireSuccess()
			author.SendMessage(viewer, "Hello").RequireSuccess()
			server.DiscardSent()

			blocker, blocked := lo.Ternary(isViewerBlocker, viewer, author), lo.Ternary(isViewerBlocker, author, viewer)
			blocker.Put("/blocks/"+blocked.User.ID.String(), nil).RequireSuccess()
			check(t, blockFixture{server, viewer, author, authorPost, neutralPost})
		})
	}
}

func TestBlock_HidesPosts(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, fixture blockFixture) {
		assert.NotContains(t, fixture.viewer.Get("/posts").RequireSuccess().GetText(), fixture.authorPost.ID.String())
	})
}

func TestBlock_HidesComments(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, fixture blockFixture) {
		postPath := "/posts/" + fixture.neutralPost.ID.String()

		assert.Empty(t, testserver.DecodeItems[openapi.Comment](fixture.viewer.Get(postPath+"/comments")))
		assert.Zero(t, testserver.DecodeBody[openapi.Post](fixture.viewer.Get(postPath)).CommentCount)
	})
}

func TestBlock_RefusesComments(t *testing.T) {
	runInBothDirections(t, func(_ *testing.T, fixture blockFixture) {
		addComment(fixture.viewer, fixture.authorPost).RequireProblem(http.StatusNotFound, "not_found")
	})
}

func TestBlock_HidesPhotos(t *testing.T) {
	runInBothDirections(t, func(_ *testing.T, fixture blockFixture) {
		fixture.viewer.Get(fixture.authorPost.PhotoPath.MustGet()).RequireProblem(http.StatusNotFound, "not_found")
	})
}

func TestBlock_HidesTheOwnerCard(t *testing.T) {
	runInBothDirections(t, func(_ *testing.T, fixture blockFixture) {
		fixture.viewer.Get("/owners/"+fixture.author.User.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
	})
}

func TestBlock_HidesTheConversation(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, fixture blockFixture) {
		assert.Empty(t, testserver.DecodeItems[openapi.Conversation](fixture.viewer.Get("/conversations")))
		assert.Empty(t, testserver.DecodeItems[openapi.Message](fixture.viewer.Get("/messages")))
		assert.Zero(t, testserver.DecodeBody[openapi.UnreadCounts](fixture.viewer.Get("/me/unread-counts")).Messages)
	})
}

func TestBlock_RefusesMessages(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, fixture blockFixture) {
		fixture.author.SendMessage(fixture.viewer, "Hello").RequireProblem(http.StatusForbidden, "blocked")

		assert.Empty(t, fixture.ListSent(model.ChannelPush))
	})
}

func TestBlock_SendsNoLiveEvent(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, fixture blockFixture) {
		viewerPost := fixture.viewer.CreatePost(nil)
		socket := connectSocket(t, fixture.Server, fixture.viewer)

		fixture.author.SendMessage(fixture.viewer, "Hello")
		addComment(fixture.CreateOwner(), viewerPost)

		assert.Equal(t, "comments", readResource(t, socket), "the first frame must be for the later, unblocked comment")
	})
}

func TestUnblock_RestoresMessaging(t *testing.T) {
	server := testserver.Start(t)
	blocker, blocked := server.CreateOwner(), server.CreateOwner()
	blocker.Put("/blocks/"+blocked.User.ID.String(), nil).RequireSuccess()

	blocker.Delete("/blocks/" + blocked.User.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusCreated, blocked.SendMessage(blocker, "Hello").Status)
}
