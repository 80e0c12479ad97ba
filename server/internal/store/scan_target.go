package store

import (
	"context"

	"pawhail/server/internal/model"
)

// GetTargetByTagCode resolves the code of an active tag.
func (s *Store) GetTargetByTagCode(ctx context.Context, code string) (model.ScanTarget, error) {
	return takeRow[model.ScanTarget](s.db.WithContext(ctx).Raw(`
		SELECT pets.*, 'tag' AS source, tags.code, tags.id AS tag_id
		FROM tags JOIN pets ON pets.id = tags.pet_id
		WHERE tags.code = ? AND tags.state = 'active'`, code))
}

// GetTargetByPublicID resolves a pet's public id.
func (s *Store) GetTargetByPublicID(ctx context.Context, publicID string) (model.ScanTarget, error) {
	return takeRow[model.ScanTarget](s.db.WithContext(ctx).Raw(`
		SELECT pets.*, 'web' AS source, public_id AS code FROM pets WHERE public_id = ?`, publicID))
}

// GetTargetByChipNumber resolves a parsed chip number.
func (s *Store) GetTargetByChipNumber(ctx context.Context, number string) (model.ScanTarget, error) {
	return takeRow[model.ScanTarget](s.db.WithContext(ctx).Raw(`
		SELECT pets.*, 'chip' AS source, pets.public_id AS code
		FROM microchips JOIN pets ON pets.id = microchips.pet_id
		WHERE microchips.number = ?`, number))
}
