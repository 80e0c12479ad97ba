package model

import (
	"time"

	"github.com/google/uuid"
)

// Microchip is a chip number registered to a pet.
type Microchip struct {
	ID           uuid.UUID
	PetID        uuid.UUID
	OwnerID      uuid.UUID
	Number       string
	Brand        string
	RegisteredAt time.Time  `gorm:"autoCreateTime"`
	Syncs        []ChipSync `gorm:"foreignKey:ChipID"`
}

// ChipSync is the job that sends one chip's record to one outside database.
type ChipSync struct {
	Job
	ChipID   uuid.UUID
	Chip     *Microchip
	Database string
}

// ChipRemoval is the job that removes a deleted chip from one outside database.
type ChipRemoval struct {
	Job
	Number   string
	Database string
}

// ChipRecord is all that an outside database receives about a pet.
type ChipRecord struct {
	Number     string `json:"number"`
	Species    string `json:"species"`
	ProfileURL string `json:"profileUrl"`
	Phone      string `json:"phone,omitempty"`
	Email      string `json:"email,omitempty"`
}

// NewChipRecord includes the contacts that are always public, never one shown only while the pet
// is lost: an outside database may keep its copy.
func NewChipRecord(number string, pet Pet, profileURL string) ChipRecord {
	return ChipRecord{
		Number:     number,
		Species:    pet.Species,
		ProfileURL: profileURL,
		Phone:      copyIfVisible(pet.Contact.Phone, pet.Contact.ShowPhone),
		Email:      copyIfVisible(pet.Contact.Email, pet.Contact.ShowEmail),
	}
}
