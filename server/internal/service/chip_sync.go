package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (s *Service) buildChipRecord(number string, pet model.Pet) model.ChipRecord {
	return model.NewChipRecord(number, pet, s.BuildProfileURL(pet.PublicID))
}

func (s *Service) queueChipSyncs(ctx context.Context, tx *transaction, chip model.Microchip, databases []string) error {
	for _, database := range databases {
		chipSync := model.ChipSync{Job: model.NewJob(s.Now()), ChipID: chip.ID, Database: database}
		if err := tx.ReplaceChipSync(ctx, chipSync); err != nil {
			return err
		}
		tx.enqueueAfterCommit(model.JobChipSync, chipSync.ID)
	}
	tx.invalidateAfterCommit(chip.OwnerID, model.ResourceChips)
	return nil
}

func (s *Service) queuePetChipSyncs(ctx context.Context, tx *transaction, filter store.PetFilter) error {
	chips, err := tx.ListAllMicrochips(ctx, filter)
	if err != nil {
		return err
	}
	for _, chip := range chips {
		if err := s.queueChipSyncs(ctx, tx, chip, s.ListChipDatabases()); err != nil {
			return err
		}
	}
	return nil
}

// syncChip is the handler of model.JobChipSync.
func (s *Service) syncChip(ctx context.Context, id uuid.UUID) (*model.Invalidation, error) {
	chipSync, err := s.Store.GetChipSync(ctx, id)
	if err != nil {
		return nil, err
	}
	invalidation := &model.Invalidation{UserID: chipSync.Chip.OwnerID, Resource: model.ResourceChips}
	return invalidation, s.reconcileChip(ctx, chipSync.Chip.Number, chipSync.Database)
}

// removeChip is the handler of model.JobChipRemoval.
func (s *Service) removeChip(ctx context.Context, id uuid.UUID) (*model.Invalidation, error) {
	removal, err := store.GetJob[model.ChipRemoval](ctx, s.Store, id)
	if err != nil {
		return nil, err
	}
	return nil, s.reconcileChip(ctx, removal.Number, removal.Database)
}

// reconcileChip makes the outside database hold the number's current record, or none. It sends
// again if the record changed during the call, so jobs for one number may finish in any order: a
// late removal cannot erase a new registration, nor a late sync restore a hidden phone.
func (s *Service) reconcileChip(ctx context.Context, number, database string) error {
	registry, isConfigured := s.ChipRegistries[database]
	if !isConfigured {
		return fmt.Errorf("chip database %q is not configured", database)
	}
	var sentRecord *model.ChipRecord
	for {
		record, isRegistered, err := s.loadChipRecord(ctx, number)
		if err != nil || (sentRecord != nil && *sentRecord == record) {
			return err
		}
		if isRegistered {
			err = registry.PutChip(ctx, record)
		} else {
			err = registry.DeleteChip(ctx, number)
		}
		if err != nil {
			return err
		}
		sentRecord = &record
	}
}

func (s *Service) loadChipRecord(
	ctx context.Context,
	number string,
) (record model.ChipRecord, isRegistered bool, err error) {
	target, err := s.Store.GetTargetByChipNumber(ctx, number)
	if err != nil {
		return model.ChipRecord{}, false, ignoreNotFound(err)
	}
	return s.buildChipRecord(number, target.Pet), true, nil
}
