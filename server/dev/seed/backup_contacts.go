package seed

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

func (s seeder) createBackupContacts(ctx context.Context) {
	neighbour := s.inviteContact(ctx, "Next door", "next.door@example.com")
	lo.Must0(s.SetBackupContactState(ctx, neighbour, model.BackupContactConfirmed))
	s.inviteContact(ctx, "Dog walker", "+12025550163")
}

func (s seeder) inviteContact(ctx context.Context, name, address string) model.BackupContact {
	contact := lo.Must(model.NewBackupContact(uuid.New(), s.owner.ID, name, address, s.Config.PhoneRegion))
	return lo.Must(s.InviteBackupContact(ctx, contact))
}
