package store

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// recipientColumns includes the devices, which saves a round trip in every scan.
const recipientColumns = `users.*, (
	SELECT json_agg(json_build_object('Token', token, 'Platform', platform))
	FROM devices WHERE user_id = users.id) AS devices`

// GetRecipient returns the user with the given id and their devices.
func (s *Store) GetRecipient(ctx context.Context, userID uuid.UUID) (model.Recipient, error) {
	return takeRow[model.Recipient](s.db.WithContext(ctx).Raw(`
		SELECT `+recipientColumns+` FROM users WHERE id = ?`, userID))
}

// LockPetAndGetOwner locks the pet until the transaction ends. Holding this lock makes the merging
// of scans and the SMS limit race-free across instances.
func (s *Store) LockPetAndGetOwner(ctx context.Context, petID uuid.UUID) (model.Recipient, error) {
	return takeRow[model.Recipient](s.db.WithContext(ctx).Raw(`
		SELECT `+recipientColumns+` FROM pets JOIN users ON users.id = pets.owner_id
		WHERE pets.id = ? FOR NO KEY UPDATE OF pets`, petID))
}
