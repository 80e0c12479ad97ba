package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

func preloadSyncs(query *gorm.DB) *gorm.DB {
	return query.Preload("Syncs", func(syncs *gorm.DB) *gorm.DB { return syncs.Order("database") })
}

// ListMicrochips returns a page of chips with their Syncs.
func (s *Store) ListMicrochips(
	ctx context.Context, filter PetFilter, request model.PageRequest,
) (model.Page[model.Microchip], error) {
	query := preloadSyncs(s.filterByPet(ctx, filter))
	return findPage(query, request, "registered_at", func(chip model.Microchip) cursor {
		return cursor{chip.RegisteredAt, chip.ID}
	})
}

// ListAllMicrochips returns every chip that filter matches, without Syncs.
func (s *Store) ListAllMicrochips(ctx context.Context, filter PetFilter) ([]model.Microchip, error) {
	return findRows[model.Microchip](s.filterByPet(ctx, filter))
}

// GetMicrochip returns one of the owner's chips with its Syncs.
func (s *Store) GetMicrochip(ctx context.Context, ownerID, id uuid.UUID) (model.Microchip, error) {
	return takeRow[model.Microchip](preloadSyncs(s.filterByID(ctx, ownerID, id)))
}

// GetMicrochipByNumber returns the chip with a parsed number, whoever owns it.
func (s *Store) GetMicrochipByNumber(ctx context.Context, number string) (model.Microchip, error) {
	return takeRow[model.Microchip](s.db.WithContext(ctx).Where("number = ?", number))
}

// InsertMicrochip inserts the chip unless its id exists.
func (s *Store) InsertMicrochip(ctx context.Context, chip model.Microchip) (isInserted bool, err error) {
	isInserted, err = insertOnce(s.db.WithContext(ctx), &chip)
	if model.HasCode(err, model.CodeConflict) {
		return false, model.NewError(model.CodeChipAlreadyRegistered, "chip number is already registered")
	}
	return isInserted, err
}

// DeleteMicrochip deletes one of the owner's chips and its syncs.
func (s *Store) DeleteMicrochip(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.Microchip](s.filterByID(ctx, ownerID, id))
}

// GetChipSync returns the sync job with its Chip.
func (s *Store) GetChipSync(ctx context.Context, id uuid.UUID) (model.ChipSync, error) {
	return takeRow[model.ChipSync](s.db.WithContext(ctx).InnerJoins("Chip").Where("chip_syncs.id = ?", id))
}

// ReplaceChipSync restarts the sync of one chip and database. The row takes the new job's id, so an
// attempt that is still running with older data cannot mark it as synced.
func (s *Store) ReplaceChipSync(ctx context.Context, chipSync model.ChipSync) error {
	return insertRows(s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "chip_id"}, {Name: "database"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "state", "attempt_count", "next_attempt_at", "last_error"}),
	}), []model.ChipSync{chipSync})
}

// InsertMissingChipSyncs queues every chip that has no sync with the given database.
func (s *Store) InsertMissingChipSyncs(ctx context.Context, database string, now time.Time) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO chip_syncs (id, chip_id, database, state, attempt_count, next_attempt_at)
		SELECT gen_random_uuid(), id, ?, 'pending', 0, ? FROM microchips
		WHERE NOT EXISTS (SELECT FROM chip_syncs WHERE chip_id = microchips.id AND database = ?)
		ON CONFLICT DO NOTHING`, database, now, database).Error
	return wrapError("insert missing ChipSync", err)
}
