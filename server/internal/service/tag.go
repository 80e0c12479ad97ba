package service

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// LinkBlankTag gives tag's id, pet and design to the blank tag whose code or URL is codeInput.
// Linking a tag to the pet that already has it succeeds.
func (s *Service) LinkBlankTag(ctx context.Context, tag model.Tag, codeInput string) (model.Tag, error) {
	var err error
	if tag.Code, err = model.ParseTagCode(codeInput); err != nil {
		return model.Tag{}, err
	}
	tag.CreatedAt = s.Now()
	if err := s.Store.AssignBlankTag(ctx, tag); err != nil {
		return model.Tag{}, err
	}

	storedTag, err := s.Store.GetTagByCode(ctx, tag.Code)
	switch {
	case model.HasCode(err, model.CodeNotFound):
		return model.Tag{}, model.NewError(model.CodeTagUnknown, "no tag has code %s", tag.Code)
	case err != nil:
		return model.Tag{}, err
	case storedTag.State == model.TagDeactivated:
		return model.Tag{}, model.NewError(model.CodeTagDeactivated, "tag %s is deactivated", tag.Code)
	case lo.FromPtr(storedTag.PetID) != *tag.PetID || lo.FromPtr(storedTag.OwnerID) != *tag.OwnerID:
		return model.Tag{}, model.NewError(model.CodeTagAlreadyLinked, "tag %s belongs to another pet", tag.Code)
	default:
		return storedTag, nil
	}
}
