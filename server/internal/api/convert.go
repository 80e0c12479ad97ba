package api

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func newPageRequest(cursor *string, limit *int) model.PageRequest {
	return model.PageRequest{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtr(limit)}
}

func newPetFilter(ctx context.Context, petID *uuid.UUID) store.PetFilter {
	return store.PetFilter{OwnerID: getUserID(ctx), PetID: petID}
}

// convertItems never returns nil, which JSON would encode as null.
func convertItems[From, To any](items []From, convert func(From) To) []To {
	return lo.Map(items, func(item From, _ int) To { return convert(item) })
}

func convertStrings[To, From ~string](items []From) []To {
	return convertItems(items, func(item From) To { return To(item) })
}

func toNullable[Value any](value *Value) nullable.Nullable[Value] {
	if value == nil {
		return nullable.NewNullNullable[Value]()
	}
	return nullable.NewNullableWithValue(*value)
}

// applyValue copies a request field that is present.
func applyValue[Value any](target, field *Value) {
	if field != nil {
		*target = *field
	}
}

// applyString is applyValue across two string types.
func applyString[To, From ~string](target *To, field *From) {
	if field != nil {
		*target = To(*field)
	}
}

// applyNullableString copies a request field that is present, where null clears the target.
func applyNullableString[To, From ~string](target **To, field nullable.Nullable[From]) {
	if field.IsNull() {
		*target = nil
	} else if field.IsSpecified() {
		*target = new(To(field.MustGet()))
	}
}
