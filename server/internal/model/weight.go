package model

import (
	"math"
	"time"

	"github.com/google/uuid"
)

// WeightUnit is kg or lb.
type WeightUnit string

// Weight units.
const (
	UnitKilogram WeightUnit = "kg"
	UnitPound    WeightUnit = "lb"
)

const (
	kilogramsPerPound = 0.45359237
	minWeightKg       = 0.05
	maxWeightKg       = 150
)

// WeightEntry is one measurement. The entered value is kept because converting Kg back is lossy:
// 10 lb would come back as 10.01.
type WeightEntry struct {
	ID           uuid.UUID
	PetID        uuid.UUID
	OwnerID      uuid.UUID
	Kg           float64
	EnteredValue float64
	EnteredUnit  WeightUnit
	MeasuredOn   Date
	CreatedAt    time.Time
}

// Normalize validates the entry and derives Kg from the entered value.
func (w *WeightEntry) Normalize() error {
	w.EnteredValue = math.Round(w.EnteredValue*1000) / 1000
	kilograms := w.EnteredValue
	if w.EnteredUnit == UnitPound {
		kilograms *= kilogramsPerPound
	}
	if kilograms < minWeightKg || kilograms > maxWeightKg {
		return NewFieldError("enteredValue", FieldOutOfRange)
	}
	w.Kg = math.Round(kilograms*100) / 100
	_, err := w.MeasuredOn.parse("measuredOn")
	return err
}
