package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// ListWeightEntries returns a page of entries, latest date first.
func (s *Store) ListWeightEntries(
	ctx context.Context, filter PetFilter, request model.PageRequest,
) (model.Page[model.WeightEntry], error) {
	return findPage(s.filterByPet(ctx, filter), request, "measured_on", func(entry model.WeightEntry) cursor {
		return cursor{lo.Must(time.Parse(time.DateOnly, string(entry.MeasuredOn))), entry.ID}
	})
}

// CreateWeightEntry inserts the entry once and returns what is stored under its id.
func (s *Store) CreateWeightEntry(ctx context.Context, entry model.WeightEntry) (model.WeightEntry, error) {
	return createOwned(ctx, s, entry.OwnerID, entry.ID, entry)
}

// UpdateWeightEntry locks the entry, lets apply change it, and writes it back.
func (s *Store) UpdateWeightEntry(
	ctx context.Context, ownerID, id uuid.UUID, apply func(*model.WeightEntry) error,
) (model.WeightEntry, error) {
	return updateOwned(ctx, s, ownerID, id, apply)
}

// DeleteWeightEntry deletes one of the owner's entries.
func (s *Store) DeleteWeightEntry(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.WeightEntry](s.filterByID(ctx, ownerID, id))
}
