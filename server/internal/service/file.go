package service

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

// UploadFile stores source in the bucket as a file that no record uses yet.
func (s *Service) UploadFile(ctx context.Context, ownerID uuid.UUID, source io.Reader) (model.File, error) {
	err := s.Limiter.CheckLimit(ctx, uploadsPerUser, ownerID.String())
	if err != nil {
		return model.File{}, err
	}
	file := model.File{ObjectKey: uuid.NewString(), OwnerID: ownerID}
	if file.Mime, file.SizeBytes, err = s.Storage.WriteOriginal(ctx, file.ObjectKey, source); err != nil {
		return model.File{}, err
	}
	if err := s.Store.InsertFile(ctx, file); err != nil {
		return model.File{}, errors.Join(
			err,
			s.Storage.DeleteVariants(context.WithoutCancel(ctx), file.ObjectKey, model.FileVariants),
		)
	}
	return file, nil
}

// OpenFile opens one of the owner's files. isThumbnail applies to photos only.
func (s *Service) OpenFile(
	ctx context.Context,
	ownerID uuid.UUID,
	objectKey string,
	isThumbnail bool,
) (media.Content, error) {
	file, err := s.Store.GetFile(ctx, ownerID, objectKey)
	if err != nil {
		return media.Content{}, err
	}
	variant := model.VariantOriginal
	if file.IsPhoto {
		variant = lo.Ternary(isThumbnail, model.VariantThumbnail, model.VariantFull)
	}
	return s.Storage.OpenVariant(ctx, file.ObjectKey, variant)
}

// deleteWithFiles runs deleteRecords and then deletes the owner's files that have lost their record.
func (s *Service) deleteWithFiles(
	ctx context.Context,
	ownerID uuid.UUID,
	deleteRecords func(tx *transaction) error,
) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		if err := deleteRecords(tx); err != nil {
			return err
		}
		files, err := tx.DeleteOrphanedFiles(ctx, ownerID)
		if err != nil {
			return err
		}
		return s.queueFileDeletions(ctx, tx, files)
	})
}

// queueFileDeletions leaves the enqueueing to the worker's poll, since there may be thousands.
func (s *Service) queueFileDeletions(ctx context.Context, tx *transaction, files []model.File) error {
	return store.InsertJobs(ctx, tx.Store, lo.Map(files, func(file model.File, _ int) model.FileDeletion {
		return model.FileDeletion{Job: model.NewJob(s.Now()), ObjectKey: file.ObjectKey, Variants: model.FileVariants}
	}))
}

// deleteFileVariants is the handler of model.JobFileDeletion.
func (s *Service) deleteFileVariants(ctx context.Context, id uuid.UUID) (*model.Invalidation, error) {
	deletion, err := store.GetJob[model.FileDeletion](ctx, s.Store, id)
	if err != nil {
		return nil, err
	}
	return nil, s.Storage.DeleteVariants(ctx, deletion.ObjectKey, deletion.Variants)
}
