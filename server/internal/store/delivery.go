package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// CountPetSMS counts the text messages queued about a pet after the given time.
func (s *Store) CountPetSMS(ctx context.Context, petID uuid.UUID, after time.Time) (int, error) {
	return countRows[model.Delivery](s.db.WithContext(ctx).Where("quota_pet_id = ? AND created_at > ?", petID, after))
}

// DeletePendingContactDeliveries cancels what has not yet been sent to a backup contact.
func (s *Store) DeletePendingContactDeliveries(ctx context.Context, contactID uuid.UUID) error {
	return deleteRows[model.Delivery](s.db.WithContext(ctx).
		Where("backup_contact_id = ? AND state = ?", contactID, model.JobPending))
}
