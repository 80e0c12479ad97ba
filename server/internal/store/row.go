package store

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	// rowLock excludes other writers but not the foreign key checks of concurrent inserts.
	rowLock          = clause.Locking{Strength: "NO KEY UPDATE"}
	ignoreIDConflict = clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}
)

// PetFilter selects an owner's records: those of one pet, or of all pets when PetID is nil.
type PetFilter struct {
	OwnerID uuid.UUID
	PetID   *uuid.UUID
}

func (s *Store) filterByPet(ctx context.Context, filter PetFilter) *gorm.DB {
	query := s.db.WithContext(ctx).Where("owner_id = ?", filter.OwnerID)
	if filter.PetID != nil {
		query = query.Where("pet_id = ?", *filter.PetID)
	}
	return query
}

func (s *Store) filterByID(ctx context.Context, ownerID, id uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("id = ? AND owner_id = ?", id, ownerID)
}

func getTypeName[Row any]() string {
	return reflect.TypeFor[Row]().Name()
}

func takeRow[Row any](query *gorm.DB) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	return row, wrapError("get "+getTypeName[Row](), err)
}

func findRows[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	err := query.Find(&rows).Error
	return rows, wrapError("list "+getTypeName[Row](), err)
}

func countRows[Row any](query *gorm.DB) (int, error) {
	var rowCount int64
	err := query.Model(new(Row)).Count(&rowCount).Error
	return int(rowCount), wrapError("count "+getTypeName[Row](), err)
}

func insertRows[Row any](db *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return wrapError("insert "+getTypeName[Row](), db.Omit(clause.Associations).Create(&rows).Error)
}

// insertOnce inserts row unless its id exists, which makes a replayed request harmless.
func insertOnce[Row any](db *gorm.DB, row *Row) (isInserted bool, err error) {
	result := db.Clauses(ignoreIDConflict).Omit(clause.Associations).Create(row)
	return result.RowsAffected == 1, wrapError("insert "+getTypeName[Row](), result.Error)
}

// createOwned inserts row once and returns what is stored under its id.
func createOwned[Row any](ctx context.Context, s *Store, ownerID, id uuid.UUID, row Row) (Row, error) {
	isInserted, err := insertOnce(s.db.WithContext(ctx), &row)
	if err != nil || isInserted {
		return row, err
	}
	return takeRow[Row](s.filterByID(ctx, ownerID, id))
}

// saveRow writes every column. Without Select("*"), Updates skips false and nil, which would leave
// a hidden phone public. Save is avoided because it would insert a concurrently deleted row again.
func saveRow[Row any](db *gorm.DB, row *Row) error {
	err := db.Model(row).Select("*").Omit(clause.Associations).Updates(row).Error
	return wrapError("update "+getTypeName[Row](), err)
}

// updateOwned locks the row, lets apply change it, and writes it back.
func updateOwned[Row any](ctx context.Context, s *Store, ownerID, id uuid.UUID, apply func(*Row) error) (Row, error) {
	var row Row
	err := s.RunTransaction(ctx, func(tx *Store) (err error) {
		if row, err = takeRow[Row](tx.filterByID(ctx, ownerID, id).Clauses(rowLock)); err != nil {
			return err
		}
		if err := apply(&row); err != nil {
			return err
		}
		// GORM omits the key from the predicate when a client has chosen the nil UUID as id.
		return saveRow(tx.filterByID(ctx, ownerID, id), &row)
	})
	return row, err
}

// deleteRow returns a CodeNotFound error when query matches nothing.
func deleteRow[Row any](query *gorm.DB) error {
	return requireAffectedRow("delete "+getTypeName[Row](), query.Delete(new(Row)))
}

// deleteRows deletes all that query matches, which may be nothing.
func deleteRows[Row any](query *gorm.DB) error {
	return wrapError("delete "+getTypeName[Row](), query.Delete(new(Row)).Error)
}

func deleteAndReturnRows[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	err := query.Clauses(clause.Returning{}).Delete(&rows).Error
	return rows, wrapError("delete "+getTypeName[Row](), err)
}

func requireAffectedRow(operation string, result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return wrapError(operation, gorm.ErrRecordNotFound)
	}
	return wrapError(operation, result.Error)
}
