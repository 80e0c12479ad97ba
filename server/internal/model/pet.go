package model

import (
	"time"

	"github.com/google/uuid"
)

// PetStatus is safe or lost.
type PetStatus string

// Pet statuses.
const (
	StatusSafe PetStatus = "safe"
	StatusLost PetStatus = "lost"
)

// PublicField names a field of Pet that the owner can show on the public profile.
type PublicField string

// Public fields.
const (
	PublicSpecies      PublicField = "species"
	PublicBreed        PublicField = "breed"
	PublicSex          PublicField = "sex"
	PublicBirthDate    PublicField = "birthDate"
	PublicColour       PublicField = "colour"
	PublicMedicalNotes PublicField = "medicalNotes"
)

// SpeciesOther is the species of a pet whose owner chose none.
const SpeciesOther = "other"

// maxUTCOffset is how far the earliest time zone is ahead of UTC.
const maxUTCOffset = 14 * time.Hour

// Pet is a pet's profile.
type Pet struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	PublicID     string
	Name         string
	Species      string
	Breed        *string
	Sex          *string
	BirthDate    *Date
	Colour       *string
	MedicalNotes *string
	PublicFields []PublicField `gorm:"serializer:json"`
	CareFlags    []string      `gorm:"serializer:json"`
	Status       PetStatus
	LostSince    *time.Time
	LostDetails  LostDetails `gorm:"embedded;embeddedPrefix:lost_"`
	CoverPhotoID *uuid.UUID
	Contact      ContactCard `gorm:"embedded;embeddedPrefix:contact_"`
	CreatedAt    time.Time
	UpdatedAt    time.Time
}

// ContactCard holds the contacts that the owner can show on one pet's public profile.
type ContactCard struct {
	Phone     *string
	Email     *string
	ShowPhone bool
	ShowEmail bool
}

// LostDetails is what the public profile adds while the pet is lost.
type LostDetails struct {
	LastSeen         *string
	Note             *string
	ShowPhone        bool
	ShowMedicalNotes bool
}

// NewPet returns a safe pet whose birth date, medical notes and contacts are hidden.
func NewPet(id, ownerID uuid.UUID) Pet {
	return Pet{
		ID:           id,
		OwnerID:      ownerID,
		PublicID:     GenerateCode(PublicIDLength),
		Species:      SpeciesOther,
		PublicFields: []PublicField{PublicSpecies, PublicBreed, PublicSex, PublicColour},
		CareFlags:    []string{},
		Status:       StatusSafe,
	}
}

// Normalize cleans and validates the owner's input, and derives the fields that follow Status.
func (p *Pet) Normalize(now time.Time, phoneRegion string) error {
	p.Name = NormalizeLine(p.Name)
	p.Breed = normalizeOptional(p.Breed, NormalizeLine)
	p.Colour = normalizeOptional(p.Colour, NormalizeLine)
	p.MedicalNotes = normalizeOptional(p.MedicalNotes, NormalizeText)
	p.LostDetails.LastSeen = normalizeOptional(p.LostDetails.LastSeen, NormalizeLine)
	p.LostDetails.Note = normalizeOptional(p.LostDetails.Note, NormalizeText)

	if p.Status == StatusSafe {
		p.LostSince = nil
		p.LostDetails = LostDetails{}
	} else if p.LostSince == nil {
		p.LostSince = &now
	}

	if err := requireText("name", p.Name); err != nil {
		return err
	}
	if err := validateBirthDate(p.BirthDate, now); err != nil {
		return err
	}
	return p.Contact.normalize(phoneRegion)
}

func validateBirthDate(birthDate *Date, now time.Time) error {
	if birthDate == nil {
		return nil
	}
	midnight, err := birthDate.parse("birthDate")
	if err != nil {
		return err
	}
	if midnight.After(now.Add(maxUTCOffset)) {
		return NewFieldError("birthDate", FieldFutureDate)
	}
	return nil
}

func (c *ContactCard) normalize(phoneRegion string) error {
	if c.Phone = normalizeOptional(c.Phone, NormalizeLine); c.Phone != nil {
		phone, err := ParsePhone("contact.phone", *c.Phone, phoneRegion)
		if err != nil {
			return err
		}
		c.Phone = &phone
	}
	if c.Email = normalizeOptional(c.Email, NormalizeLine); c.Email != nil {
		email, err := ParseEmail("contact.email", *c.Email)
		if err != nil {
			return err
		}
		c.Email = &email
	}
	return nil
}
