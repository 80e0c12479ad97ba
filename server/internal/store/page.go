package store

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pawhail/server/internal/model"
)

const defaultPageSize = 50

// cursor is the sort key of the last row of a page.
type cursor struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// findPage returns rows in descending order of sortColumn and id, after the request's cursor.
func findPage[Row any](
	query *gorm.DB, request model.PageRequest, sortColumn string, getCursor func(Row) cursor,
) (model.Page[Row], error) {
	if request.Cursor != "" {
		position, err := decodeCursor(request.Cursor)
		if err != nil {
			return model.Page[Row]{}, err
		}
		query = query.Where(fmt.Sprintf("(%s, id) < (?, ?)", sortColumn), position.Time, position.ID)
	}
	pageSize := cmp.Or(request.Limit, defaultPageSize)
	// The extra row shows whether another page follows.
	rows, err := findRows[Row](query.Order(sortColumn + " DESC, id DESC").Limit(pageSize + 1))
	if err != nil || len(rows) <= pageSize {
		return model.Page[Row]{Items: rows}, err
	}
	nextCursor, err := encodeCursor(getCursor(rows[pageSize-1]))
	return model.Page[Row]{Items: rows[:pageSize], NextCursor: &nextCursor}, err
}

func encodeCursor(position cursor) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), wrapError("encode cursor", err)
}

func decodeCursor(text string) (cursor, error) {
	var position cursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return cursor{}, model.NewFieldError("cursor", model.FieldInvalid)
	}
	return position, nil
}
