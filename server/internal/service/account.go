package service

import (
	"context"

	"github.com/google/uuid"
)

// DeleteAccount deletes the user with all records and files. Tag codes stay, deactivated.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		user, err := tx.GetUser(ctx, userID)
		if err != nil {
			return err
		}
		pets, err := tx.LockPets(ctx, userID)
		if err != nil {
			return err
		}
		for _, pet := range pets {
			if err := s.deletePetRows(ctx, tx, userID, pet.ID); err != nil {
				return err
			}
		}
		files, err := tx.DeleteOwnerFiles(ctx, userID)
		if err != nil {
			return err
		}
		if err := s.queueFileDeletions(ctx, tx, files); err != nil {
			return err
		}
		if err := tx.DeleteVerificationCode(ctx, buildEmailSubject(user.Email)); err != nil {
			return err
		}
		return tx.DeleteUser(ctx, userID)
	})
}
