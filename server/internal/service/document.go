package service

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// CreateDocument makes one of the owner's uploads a document, leaving its bytes as they are.
func (s *Service) CreateDocument(ctx context.Context, document model.Document) (model.Document, error) {
	if err := document.Normalize(); err != nil {
		return model.Document{}, err
	}
	err := s.runTransaction(ctx, func(tx *transaction) error {
		file, err := tx.GetFile(ctx, document.OwnerID, document.ObjectKey)
		if err != nil {
			return err
		}
		document.ObjectKey, document.Mime, document.SizeBytes = file.ObjectKey, file.Mime, file.SizeBytes
		if isInserted, err := tx.InsertDocument(ctx, document); err != nil || !isInserted {
			return err
		}
		file.RecordID, file.IsPhoto = &document.ID, false
		return tx.AttachFile(ctx, file)
	})
	if err != nil {
		return model.Document{}, err
	}
	return s.Store.GetDocument(ctx, document.OwnerID, document.ID)
}

// DeleteDocument deletes the document and its file.
func (s *Service) DeleteDocument(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.deleteWithFiles(ctx, ownerID, func(tx *transaction) error { return tx.DeleteDocument(ctx, ownerID, id) })
}
