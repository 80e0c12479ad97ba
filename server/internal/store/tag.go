package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pawhail/server/internal/model"
)

const tagColumnsWithScanTotals = `tags.*,
	(SELECT count(*) FROM scan_events WHERE tag_id = tags.id) AS scan_count,
	(SELECT max(scanned_at) FROM scan_events WHERE tag_id = tags.id) AS last_scanned_at`

// ListTags returns a page of tags with their scan totals.
func (s *Store) ListTags(
	ctx context.Context,
	filter PetFilter,
	request model.PageRequest,
) (model.Page[model.Tag], error) {
	query := s.filterByPet(ctx, filter).Select(tagColumnsWithScanTotals)
	return findPage(query, request, "created_at", func(tag model.Tag) cursor {
		return cursor{tag.CreatedAt, tag.ID}
	})
}

// GetTag returns one of the owner's tags with its scan totals.
func (s *Store) GetTag(ctx context.Context, ownerID, id uuid.UUID) (model.Tag, error) {
	return takeRow[model.Tag](s.filterByID(ctx, ownerID, id).Select(tagColumnsWithScanTotals))
}

// GetTagByCode returns a tag in any state.
func (s *Store) GetTagByCode(ctx context.Context, code string) (model.Tag, error) {
	return takeRow[model.Tag](s.db.WithContext(ctx).Where("code = ?", code))
}

// CreateTag inserts an active tag once and returns what is stored under its id.
func (s *Store) CreateTag(ctx context.Context, tag model.Tag) (model.Tag, error) {
	return createOwned(ctx, s, *tag.OwnerID, tag.ID, tag)
}

// CreateBlankTags inserts tagCount unassigned tags, all or none.
func (s *Store) CreateBlankTags(ctx context.Context, tagCount int) ([]model.Tag, error) {
	tags := make([]model.Tag, tagCount)
	for index := range tags {
		tags[index] = model.NewBlankTag()
	}
	return tags, s.RunTransaction(ctx, func(tx *Store) error { return insertRows(tx.db, tags) })
}

// AssignBlankTag overwrites the blank tag that has tag.Code, if there is one, with tag.
func (s *Store) AssignBlankTag(ctx context.Context, tag model.Tag) error {
	err := s.db.WithContext(ctx).Model(&model.Tag{}).
		Where("code = ? AND state = ?", tag.Code, model.TagUnassigned).
		Select("*").Updates(tag).Error
	return wrapError("assign Tag", err)
}

// UpdateTag locks the tag, lets apply change it, and writes it back.
func (s *Store) UpdateTag(ctx context.Context, ownerID, id uuid.UUID, apply func(*model.Tag) error) (model.Tag, error) {
	if _, err := updateOwned(ctx, s, ownerID, id, apply); err != nil {
		return model.Tag{}, err
	}
	return s.GetTag(ctx, ownerID, id)
}

// DetachTag deactivates a tag and erases everything that links it to its owner.
func (s *Store) DetachTag(ctx context.Context, ownerID, id uuid.UUID) error {
	return requireAffectedRow("detach Tag", detachTags(s.filterByID(ctx, ownerID, id)))
}

// DetachPetTags is DetachTag for every tag that filter matches.
func (s *Store) DetachPetTags(ctx context.Context, filter PetFilter) error {
	return wrapError("detach Tag", detachTags(s.filterByPet(ctx, filter)).Error)
}

func detachTags(query *gorm.DB) *gorm.DB {
	return query.Model(&model.Tag{}).Updates(map[string]any{
		"state": model.TagDeactivated, "pet_id": nil, "owner_id": nil, "label": "", "caption": "",
	})
}
