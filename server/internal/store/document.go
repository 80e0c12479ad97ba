package store

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// ListDocuments returns a page of documents.
func (s *Store) ListDocuments(
	ctx context.Context, filter PetFilter, request model.PageRequest,
) (model.Page[model.Document], error) {
	return findPage(s.filterByPet(ctx, filter), request, "created_at", func(document model.Document) cursor {
		return cursor{document.CreatedAt, document.ID}
	})
}

// GetDocument returns one of the owner's documents.
func (s *Store) GetDocument(ctx context.Context, ownerID, id uuid.UUID) (model.Document, error) {
	return takeRow[model.Document](s.filterByID(ctx, ownerID, id))
}

// InsertDocument inserts the document unless its id exists.
func (s *Store) InsertDocument(ctx context.Context, document model.Document) (isInserted bool, err error) {
	return insertOnce(s.db.WithContext(ctx), &document)
}

// UpdateDocument locks the document, lets apply change it, and writes it back.
func (s *Store) UpdateDocument(
	ctx context.Context, ownerID, id uuid.UUID, apply func(*model.Document) error,
) (model.Document, error) {
	return updateOwned(ctx, s, ownerID, id, apply)
}

// DeleteDocument deletes one of the owner's documents, but not its file.
func (s *Store) DeleteDocument(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.Document](s.filterByID(ctx, ownerID, id))
}
