package store

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// ListPets returns a page of the owner's pets.
func (s *Store) ListPets(
	ctx context.Context,
	ownerID uuid.UUID,
	request model.PageRequest,
) (model.Page[model.Pet], error) {
	query := s.db.WithContext(ctx).Where("owner_id = ?", ownerID)
	return findPage(query, request, "created_at", func(pet model.Pet) cursor {
		return cursor{pet.CreatedAt, pet.ID}
	})
}

// GetPet returns one of the owner's pets.
func (s *Store) GetPet(ctx context.Context, ownerID, id uuid.UUID) (model.Pet, error) {
	return takeRow[model.Pet](s.filterByID(ctx, ownerID, id))
}

// LockPets returns all of the owner's pets, locked until the transaction ends.
func (s *Store) LockPets(ctx context.Context, ownerID uuid.UUID) ([]model.Pet, error) {
	return findRows[model.Pet](s.db.WithContext(ctx).Clauses(rowLock).Where("owner_id = ?", ownerID).Order("id"))
}

// CreatePet inserts the pet once and returns what is stored under its id.
func (s *Store) CreatePet(ctx context.Context, pet model.Pet) (model.Pet, error) {
	return createOwned(ctx, s, pet.OwnerID, pet.ID, pet)
}

// UpdatePet locks the pet, lets apply change it, and writes it back.
func (s *Store) UpdatePet(ctx context.Context, ownerID, id uuid.UUID, apply func(*model.Pet) error) (model.Pet, error) {
	return updateOwned(ctx, s, ownerID, id, apply)
}

// DeletePet deletes a pet that has no tags or chips left. Its other rows cascade.
func (s *Store) DeletePet(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.Pet](s.filterByID(ctx, ownerID, id))
}
