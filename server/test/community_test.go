package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

func addComment(author *testserver.Owner, post openapi.Post) testserver.Response {
	return author.Post(fmt.Sprintf("/posts/%s/comments", post.ID), testserver.NewRecord(body{"text": "Nice"}))
}

func TestPost_CountsCodePoints(t *testing.T) {
	fixture := createPetFixture(t)

	fixture.owner.CreatePost(body{"text": strings.Repeat("🐶", 2000)})

	fixture.owner.Post("/posts", testserver.NewRecord(body{"text": strings.Repeat("🐶", 2001)})).
		RequireFieldError("text", "too_long")
}

func TestPost_IsRateLimited(t *testing.T) {
	fixture := createPetFixture(t)

	for range 10 {
		fixture.owner.CreatePost(nil)
	}

	fixture.owner.Post("/posts", testserver.NewRecord(body{"text": "Hello"})).
		RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestPost_PhotoIsVisibleToAnotherOwner(t *testing.T) {
	fixture := createPetFixture(t)
	post := fixture.owner.CreatePost(body{"photoKey": fixture.owner.UploadFile(createJPEG(8, 8))})

	response := fixture.CreateOwner().Get(post.PhotoPath.MustGet())

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestPost_FollowsItsPetsStatus(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.updatePet(body{"status": "lost"})
	post := fixture.owner.CreatePost(body{"petId": fixture.pet.ID})
	require.Equal(t, fixture.pet.PublicURL, post.Pet.MustGet().URL.MustGet())

	fixture.updatePet(body{"status": "safe"})

	pet := testserver.DecodeItems[openapi.Post](fixture.CreateOwner().Get("/posts"))[0].Pet.MustGet()
	assert.Equal(t, openapi.PetStatusSafe, pet.Status)
	assert.True(t, pet.URL.IsNull())
}

func TestOwnerCard_HasOnlyNameAndMembership(t *testing.T) {
	fixture := createPetFixture(t)

	card := testserver.DecodeBody[map[string]any](
		fixture.CreateOwner().Get("/owners/" + fixture.owner.User.ID.String()),
	)

	assert.ElementsMatch(t, []string{"id", "displayName", "memberSince"}, lo.Keys(card))
}

func TestMessage_IsPushedOnceWhenReplayed(t *testing.T) {
	server := testserver.Start(t)
	sender, recipient := server.CreateOwner(), server.CreateOwner()
	request := testserver.NewRecord(body{"toId": recipient.User.ID, "text": "Hello"})

	sender.Post("/messages", request).RequireSuccess()
	sender.Post("/messages", request).RequireSuccess()

	assert.Len(t, server.ListSent(model.ChannelPush), 1)
}

func TestConversation_HasLatestMessageAndUnreadCount(t *testing.T) {
	server := testserver.Start(t)
	sender, recipient := server.CreateOwner(), server.CreateOwner()
	recipient.SendMessage(sender, "First")
	sender.SendMessage(recipient, "Second")
	sender.SendMessage(recipient, "Third")

	conversations := testserver.DecodeItems[openapi.Conversation](recipient.Get("/conversations"))

	require.Len(t, conversations, 1)
	assert.Equal(t, sender.User.ID, conversations[0].Peer.ID)
	assert.Equal(t, "Third", conversations[0].LastMessage.Text)
	assert.Equal(t, 2, conversations[0].UnreadCount)
}

func TestConversations_ListEachPeerOnceByLatestMessage(t *testing.T) {
	server := testserver.Start(t)
	viewer, sender, recipient := server.CreateOwner(), server.CreateOwner(), server.CreateOwner()
	viewer.SendMessage(recipient, "First")
	sender.SendMessage(viewer, "Second")
	viewer.SendMessage(recipient, "Third")
	sender.SendMessage(recipient, "Not for the viewer")

	conversations := testserver.DecodeItems[openapi.Conversation](viewer.Get("/conversations"))

	texts := lo.Map(conversations, func(item openapi.Conversation, _ int) string { return item.LastMessage.Text })
	assert.Equal(t, []string{"Third", "Second"}, texts)
}

func TestMarkConversationRead_StopsAtTheSeenMessage(t *testing.T) {
	server := testserver.Start(t)
	sender, recipient := server.CreateOwner(), server.CreateOwner()
	seenMessage := testserver.DecodeBody[openapi.Message](sender.SendMessage(recipient, "First"))
	sender.SendMessage(recipient, "Second")

	recipient.Post(fmt.Sprintf("/conversations/%s/read", sender.User.ID), body{"until": seenMessage.CreatedAt}).
		RequireSuccess()

	assert.Equal(t, 1, testserver.DecodeBody[openapi.UnreadCounts](recipient.Get("/me/unread-counts")).Messages)
}

func TestReport_KeepsTheTextOfADeletedPost(t *testing.T) {
	fixture := createPetFixture(t)
	post := fixture.owner.CreatePost(body{"text": "Buy now"})
	fixture.CreateOwner().
		Post("/reports", testserver.NewRecord(body{"targetType": "post", "targetId": post.ID, "reason": "spam"})).
		RequireSuccess()

	fixture.owner.Delete("/posts/" + post.ID.String()).RequireSuccess()

	assert.Equal(t, "Buy now", lo.Must(fixture.App.Service.Store.ListReports(t.Context(), 1))[0].TargetText)
}
