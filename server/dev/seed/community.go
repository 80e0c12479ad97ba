package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

func (s seeder) createCommunity(ctx context.Context, lostPet model.Pet) {
	neighbour := s.createOwner(ctx, "neighbour@example.com", "Demo Neighbour")
	volunteer := s.createOwner(ctx, "volunteer@example.com", "Sample Volunteer")

	s.createPost(ctx, 3*day, model.Post{
		AuthorID: volunteer.ID,
		Text:     "A reminder from the shelter desk: if you’ve moved or changed your number, update your chip registration today.",
	})
	s.createPost(ctx, 30*time.Hour, model.Post{
		AuthorID: neighbour.ID,
		Text:     "Clover’s first afternoon in the garden. The parsley did not survive.",
		PhotoKey: new(s.uploadSampleFile(ctx, neighbour, "rabbit-garden.jpg")),
	})
	lostPost := s.createPost(ctx, 20*time.Hour, model.Post{
		AuthorID: s.owner.ID,
		Text:     "Miso is lost. Last seen: McGolrick Park. Please check under your porch.",
		PetID:    &lostPet.ID,
	})
	lo.Must(s.CreateComment(ctx, model.Comment{
		ID: uuid.New(), PostID: lostPost.ID, AuthorID: volunteer.ID, CreatedAt: s.Now().Add(-18 * time.Hour),
		Text: "No ginger cats came in today. I’ll look again tomorrow.",
	}))

	s.createMessage(ctx, 5*time.Hour, neighbour, s.owner, "I can put up posters on my walk. Want me to?")
	s.createMessage(ctx, 4*time.Hour, s.owner, neighbour, "Yes please, that would help a lot.")
	lo.Must0(s.MarkConversationRead(ctx, s.owner.ID, neighbour.ID, s.Now()))
	lo.Must0(s.MarkConversationRead(ctx, neighbour.ID, s.owner.ID, s.Now()))
	s.createMessage(ctx, time.Hour, neighbour, s.owner, "Twelve posters are up around the park.")
}

func (s seeder) createOwner(ctx context.Context, email, displayName string) model.User {
	user := model.NewUser(email, model.Preferences{}, s.Now().Add(-90*day))
	user.DisplayName = displayName
	return lo.Must(s.Store.GetOrCreateUser(ctx, user))
}

func (s seeder) createPost(ctx context.Context, age time.Duration, post model.Post) model.Post {
	post.ID, post.CreatedAt = uuid.New(), s.Now().Add(-age)
	return lo.Must(s.CreatePost(ctx, post))
}

func (s seeder) createMessage(ctx context.Context, age time.Duration, sender, recipient model.User, text string) {
	lo.Must(
		s.SendMessage(
			ctx,
			model.Message{
				ID:        uuid.New(),
				FromID:    sender.ID,
				ToID:      recipient.ID,
				Text:      text,
				CreatedAt: s.Now().Add(-age),
			},
		),
	)
}
