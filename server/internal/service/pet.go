package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

const (
	previewAudience = "preview"
	previewLifetime = time.Hour
)

// CreatePet validates and stores a new pet.
func (s *Service) CreatePet(ctx context.Context, pet model.Pet) (model.Pet, error) {
	if err := pet.Normalize(s.Now(), s.Config.PhoneRegion); err != nil {
		return model.Pet{}, err
	}
	return s.Store.CreatePet(ctx, pet)
}

// UpdatePet lets apply change the pet, and syncs its chips again if their outside record changed.
func (s *Service) UpdatePet(ctx context.Context, ownerID, id uuid.UUID, apply func(*model.Pet)) (model.Pet, error) {
	var updatedPet model.Pet
	filter := store.PetFilter{OwnerID: ownerID, PetID: &id}
	err := s.runTransaction(ctx, func(tx *transaction) (err error) {
		var previousPet model.Pet
		updatedPet, err = tx.UpdatePet(ctx, ownerID, id, func(pet *model.Pet) error {
			previousPet = *pet
			apply(pet)
			if pet.CoverPhotoID != nil {
				if _, err := tx.GetPhoto(ctx, filter, *pet.CoverPhotoID); err != nil {
					return err
				}
			}
			return pet.Normalize(s.Now(), s.Config.PhoneRegion)
		})
		if err != nil || s.buildChipRecord("", previousPet) == s.buildChipRecord("", updatedPet) {
			return err
		}
		return s.queuePetChipSyncs(ctx, tx, filter)
	})
	return updatedPet, err
}

// DeletePet deletes the pet with its records and files. Its tag codes stay, deactivated.
func (s *Service) DeletePet(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.deleteWithFiles(ctx, ownerID, func(tx *transaction) error {
		if _, err := tx.LockPets(ctx, ownerID); err != nil {
			return err
		}
		return s.deletePetRows(ctx, tx, ownerID, id)
	})
}

func (s *Service) deletePetRows(ctx context.Context, tx *transaction, ownerID, id uuid.UUID) error {
	filter := store.PetFilter{OwnerID: ownerID, PetID: &id}
	chips, err := tx.ListAllMicrochips(ctx, filter)
	if err != nil {
		return err
	}
	for _, chip := range chips {
		if err := s.deleteChip(ctx, tx, chip); err != nil {
			return err
		}
	}
	if err := tx.DetachPetTags(ctx, filter); err != nil {
		return err
	}
	return tx.DeletePet(ctx, ownerID, id)
}

// CreatePreviewURL returns a short-lived URL that shows the public profile and records no scan.
func (s *Service) CreatePreviewURL(ctx context.Context, ownerID, id uuid.UUID) (string, error) {
	pet, err := s.Store.GetPet(ctx, ownerID, id)
	if err != nil {
		return "", err
	}
	token, err := s.Signer.SignToken(previewAudience, pet.PublicID, previewLifetime)
	return s.BuildPublicURL("/preview/" + token), err
}

// ResolvePreviewToken returns the pet of a preview URL.
func (s *Service) ResolvePreviewToken(ctx context.Context, token string) (model.ScanTarget, error) {
	publicID, err := s.Signer.VerifyToken(previewAudience, token)
	if err != nil {
		return model.ScanTarget{}, err
	}
	return s.Store.GetTargetByPublicID(ctx, publicID)
}
