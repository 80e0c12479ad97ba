package model

import (
	"fmt"
	"time"
)

// Dates and times outside these years are typing mistakes.
const (
	minYear = 1900
	maxYear = 2200
)

// Date is a calendar date in YYYY-MM-DD form. It has no time zone, so no conversion can shift it.
type Date string

// Scan implements sql.Scanner for a PostgreSQL date column.
func (d *Date) Scan(value any) error {
	midnight, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: unexpected type %T", value)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

// parse returns midnight UTC of the date, or an error on the given field.
func (d *Date) parse(field string) (time.Time, error) {
	midnight, err := time.Parse(time.DateOnly, string(*d))
	if err != nil {
		return time.Time{}, NewFieldError(field, FieldInvalid)
	}
	return midnight, ValidateYear(field, midnight)
}

// ValidateYear returns an error on the given field when instant is outside the supported years.
func ValidateYear(field string, instant time.Time) error {
	if instant.Year() < minYear || instant.Year() > maxYear {
		return NewFieldError(field, FieldOutOfRange)
	}
	return nil
}
