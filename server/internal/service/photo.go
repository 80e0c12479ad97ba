package service

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

// CreatePhoto converts one of the owner's uploads and adds it to a pet's gallery.
func (s *Service) CreatePhoto(ctx context.Context, photo model.Photo, setAsCover bool) (model.Photo, error) {
	file, err := s.convertToPhoto(ctx, photo.OwnerID, photo.ObjectKey, photo.ID)
	if err != nil {
		return model.Photo{}, err
	}
	photo.ObjectKey, photo.Width, photo.Height = file.ObjectKey, file.Width, file.Height
	err = s.runTransaction(ctx, func(tx *transaction) error {
		if isInserted, err := tx.InsertPhoto(ctx, photo); err != nil || !isInserted {
			return err
		}
		if err := s.attachPhotoFile(ctx, tx, file); err != nil || !setAsCover {
			return err
		}
		_, err := tx.UpdatePet(ctx, photo.OwnerID, photo.PetID, func(pet *model.Pet) error {
			pet.CoverPhotoID = &photo.ID
			return nil
		})
		return err
	})
	if err != nil {
		return model.Photo{}, err
	}
	return s.Store.GetPhoto(ctx, store.PetFilter{OwnerID: photo.OwnerID}, photo.ID)
}

// DeletePhoto deletes the photo and its file. A pet whose cover it was has none afterwards.
func (s *Service) DeletePhoto(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.deleteWithFiles(ctx, ownerID, func(tx *transaction) error { return tx.DeletePhoto(ctx, ownerID, id) })
}

// OpenCoverPhoto opens a variant of the pet's current cover photo.
func (s *Service) OpenCoverPhoto(ctx context.Context, pet model.Pet, variant model.FileVariant) (media.Content, error) {
	if pet.CoverPhotoID == nil {
		return media.Content{}, model.NewError(model.CodeNotFound, "pet has no cover photo")
	}
	photo, err := s.Store.GetPhoto(ctx, store.PetFilter{OwnerID: pet.OwnerID}, *pet.CoverPhotoID)
	if err != nil {
		return media.Content{}, err
	}
	return s.Storage.OpenVariant(ctx, photo.ObjectKey, variant)
}

// convertToPhoto writes the photo variants, outside any transaction because it is slow. The file's
// row is unchanged until attachPhotoFile stores the result.
func (s *Service) convertToPhoto(
	ctx context.Context,
	ownerID uuid.UUID,
	objectKey string,
	recordID uuid.UUID,
) (model.File, error) {
	file, err := s.Store.GetFile(ctx, ownerID, objectKey)
	switch {
	case err != nil:
		return model.File{}, err
	case file.RecordID == nil:
		file.RecordID = &recordID
		return s.Storage.CreatePhotoVariants(ctx, file)
	case *file.RecordID == recordID && file.IsPhoto:
		return file, nil
	default:
		return model.File{}, model.NewError(model.CodeFileInUse, "file %s belongs to another record", file.ObjectKey)
	}
}

// attachPhotoFile also queues the deletion of the original, which may hold GPS metadata.
func (s *Service) attachPhotoFile(ctx context.Context, tx *transaction, file model.File) error {
	if err := tx.AttachFile(ctx, file); err != nil {
		return err
	}
	deletion := model.FileDeletion{
		Job:       model.NewJob(s.Now()),
		ObjectKey: file.ObjectKey,
		Variants:  []model.FileVariant{model.VariantOriginal},
	}
	return store.InsertJobs(ctx, tx.Store, []model.FileDeletion{deletion})
}
