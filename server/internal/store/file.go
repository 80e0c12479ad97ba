package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// InsertFile inserts the row of an upload.
func (s *Store) InsertFile(ctx context.Context, file model.File) error {
	return insertRows(s.db.WithContext(ctx), []model.File{file})
}

// GetFile returns one of the owner's files.
func (s *Store) GetFile(ctx context.Context, ownerID uuid.UUID, objectKey string) (model.File, error) {
	return takeRow[model.File](s.db.WithContext(ctx).
		Where("object_key = ? AND owner_id = ?", model.NormalizeLine(objectKey), ownerID))
}

// AttachFile writes file, whose RecordID is set, unless another record already uses it.
func (s *Store) AttachFile(ctx context.Context, file model.File) error {
	result := s.db.WithContext(ctx).Model(&file).
		Where("record_id IS NULL OR (record_id = ? AND is_photo = ?)", file.RecordID, file.IsPhoto).
		Select("*").Updates(file)
	if result.Error == nil && result.RowsAffected == 0 {
		return model.NewError(model.CodeFileInUse, "file %s belongs to another record", file.ObjectKey)
	}
	return wrapError("attach File", result.Error)
}

// DeleteOrphanedFiles deletes and returns the owner's files whose record no longer exists.
func (s *Store) DeleteOrphanedFiles(ctx context.Context, ownerID uuid.UUID) ([]model.File, error) {
	return deleteAndReturnRows[model.File](s.db.WithContext(ctx).Where(`
		owner_id = ? AND record_id IS NOT NULL
		AND NOT EXISTS (SELECT FROM documents WHERE object_key = files.object_key)
		AND NOT EXISTS (SELECT FROM photos WHERE object_key = files.object_key)
		AND NOT EXISTS (SELECT FROM posts WHERE photo_key = files.object_key)`, ownerID))
}

// DeleteUnattachedFiles deletes and returns the uploads from before createdBefore that no record took.
func (s *Store) DeleteUnattachedFiles(ctx context.Context, createdBefore time.Time) ([]model.File, error) {
	return deleteAndReturnRows[model.File](
		s.db.WithContext(ctx).Where("record_id IS NULL AND created_at < ?", createdBefore),
	)
}

// DeleteOwnerFiles deletes and returns all of the owner's files. Their posts with a photo cascade.
func (s *Store) DeleteOwnerFiles(ctx context.Context, ownerID uuid.UUID) ([]model.File, error) {
	return deleteAndReturnRows[model.File](s.db.WithContext(ctx).Where("owner_id = ?", ownerID))
}
