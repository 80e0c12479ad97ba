// Package seed creates the demo account through the real use cases. Its helpers panic through
// lo.Must, since any failure here is a programming error that should stop the dev server.
package seed

import (
	"context"
	"time"

	"github.com/samber/lo"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/internal/store"
)

const (
	demoEmail = "demo@example.com"
	demoPhone = "+12025550142"
	day       = 24 * time.Hour
)

type seeder struct {
	*service.Service
	owner model.User
}

// CreateDemoAccount seeds the account unless it exists, and returns the URL of one of its active tags.
func CreateDemoAccount(ctx context.Context, useCases *service.Service) (tagURL string, err error) {
	newUser := model.NewUser(demoEmail, model.Preferences{Units: model.UnitPound}, useCases.Now().Add(-150*day))
	newUser.DisplayName, newUser.Phone, newUser.PhoneVerified = "Demo Owner", new(demoPhone), true
	owner, err := useCases.Store.GetOrCreateUser(ctx, newUser)
	if err != nil {
		return "", err
	}
	if owner.ID == newUser.ID {
		s := seeder{Service: useCases, owner: owner}
		dog, cat := s.createDog(ctx), s.createCat(ctx)
		s.createCareRecords(ctx, dog, cat)
		s.createScans(ctx, dog, cat)
		s.createCommunity(ctx, cat)
		s.createBackupContacts(ctx)
	}

	tags, err := useCases.Store.ListTags(ctx, store.PetFilter{OwnerID: owner.ID}, model.PageRequest{})
	if tag, isFound := lo.Find(tags.Items, func(tag model.Tag) bool { return tag.State == model.TagActive }); isFound {
		tagURL = useCases.BuildProfileURL(tag.Code)
	}
	return tagURL, err
}

// withClockOffset returns the use cases as they would run at the given distance from now.
func (s seeder) withClockOffset(offset time.Duration) *service.Service {
	useCases := *s.Service
	useCases.Now = func() time.Time { return s.Now().Add(offset) }
	return &useCases
}
