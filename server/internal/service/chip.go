package service

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

// ListChipDatabases returns the names of the configured outside databases, sorted.
func (s *Service) ListChipDatabases() []string {
	return slices.Sorted(maps.Keys(s.ChipRegistries))
}

// RegisterChip parses chip.Number, stores the chip and queues its sync with every database.
func (s *Service) RegisterChip(ctx context.Context, chip model.Microchip) (model.Microchip, error) {
	var err error
	if chip.Number, err = model.ParseChipNumber(chip.Number); err != nil {
		return model.Microchip{}, err
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		if isInserted, err := tx.InsertMicrochip(ctx, chip); err != nil || !isInserted {
			return err
		}
		return s.queueChipSyncs(ctx, tx, chip, s.ListChipDatabases())
	})
	if err != nil {
		return model.Microchip{}, err
	}
	return s.Store.GetMicrochip(ctx, chip.OwnerID, chip.ID)
}

// RetryChipSync restarts the retry schedule of a failed sync, and leaves any other sync as it is.
func (s *Service) RetryChipSync(ctx context.Context, ownerID, id uuid.UUID, database string) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		chip, err := tx.GetMicrochip(ctx, ownerID, id)
		hasFailed := slices.ContainsFunc(chip.Syncs, func(chipSync model.ChipSync) bool {
			return chipSync.Database == database && chipSync.State == model.JobFailed
		})
		if err != nil || !hasFailed {
			return err
		}
		return s.queueChipSyncs(ctx, tx, chip, []string{database})
	})
}

// DeleteChip frees the number and queues its removal from every database.
func (s *Service) DeleteChip(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		chip, err := tx.GetMicrochip(ctx, ownerID, id)
		if err != nil {
			return err
		}
		return s.deleteChip(ctx, tx, chip)
	})
}

// ReleaseChipNumber is DeleteChip for the operator, who knows only the number.
func (s *Service) ReleaseChipNumber(ctx context.Context, input string) error {
	number, err := model.ParseChipNumber(input)
	if err != nil {
		return err
	}
	chip, err := s.Store.GetMicrochipByNumber(ctx, number)
	if err != nil {
		return err
	}
	return s.DeleteChip(ctx, chip.OwnerID, chip.ID)
}

func (s *Service) deleteChip(ctx context.Context, tx *transaction, chip model.Microchip) error {
	var removals []model.ChipRemoval
	for _, database := range s.ListChipDatabases() {
		removal := model.ChipRemoval{Job: model.NewJob(s.Now()), Number: chip.Number, Database: database}
		removals = append(removals, removal)
		tx.enqueueAfterCommit(model.JobChipRemoval, removal.ID)
	}
	if err := store.InsertJobs(ctx, tx.Store, removals); err != nil {
		return err
	}
	tx.invalidateAfterCommit(chip.OwnerID, model.ResourceChips)
	return tx.DeleteMicrochip(ctx, chip.OwnerID, chip.ID)
}
