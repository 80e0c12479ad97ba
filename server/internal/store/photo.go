package store

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// ListPhotos returns a page of photos.
func (s *Store) ListPhotos(
	ctx context.Context,
	filter PetFilter,
	request model.PageRequest,
) (model.Page[model.Photo], error) {
	return findPage(s.filterByPet(ctx, filter), request, "created_at", func(photo model.Photo) cursor {
		return cursor{photo.CreatedAt, photo.ID}
	})
}

// GetPhoto returns the photo with the given id if filter matches it.
func (s *Store) GetPhoto(ctx context.Context, filter PetFilter, id uuid.UUID) (model.Photo, error) {
	return takeRow[model.Photo](s.filterByPet(ctx, filter).Where("id = ?", id))
}

// InsertPhoto inserts the photo unless its id exists.
func (s *Store) InsertPhoto(ctx context.Context, photo model.Photo) (isInserted bool, err error) {
	return insertOnce(s.db.WithContext(ctx), &photo)
}

// DeletePhoto deletes one of the owner's photos, but not its file.
func (s *Store) DeletePhoto(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.Photo](s.filterByID(ctx, ownerID, id))
}
