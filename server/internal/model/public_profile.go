package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// PublicProfile is all that a finder may learn about a pet. A hidden field is empty. It has no
// public id, which would let a finder reopen the profile after its tag is deactivated.
type PublicProfile struct {
	Name         string
	Species      string
	Breed        string
	Sex          string
	BirthDate    Date
	Colour       string
	MedicalNotes string
	CareFlags    []string
	Phone        string
	Email        string
	CoverPhotoID *uuid.UUID
	LostSince    *time.Time
	LastSeen     string
	LostNote     string
}

// NewPublicProfile copies the fields that the owner has made public.
func NewPublicProfile(pet Pet) PublicProfile {
	isPublic := func(field PublicField) bool { return slices.Contains(pet.PublicFields, field) }
	return PublicProfile{
		Name:         pet.Name,
		Species:      copyIfVisible(&pet.Species, isPublic(PublicSpecies)),
		Breed:        copyIfVisible(pet.Breed, isPublic(PublicBreed)),
		Sex:          copyIfVisible(pet.Sex, isPublic(PublicSex)),
		BirthDate:    copyIfVisible(pet.BirthDate, isPublic(PublicBirthDate)),
		Colour:       copyIfVisible(pet.Colour, isPublic(PublicColour)),
		MedicalNotes: copyIfVisible(pet.MedicalNotes, isPublic(PublicMedicalNotes) || pet.LostDetails.ShowMedicalNotes),
		CareFlags:    pet.CareFlags,
		Phone:        copyIfVisible(pet.Contact.Phone, pet.Contact.ShowPhone || pet.LostDetails.ShowPhone),
		Email:        copyIfVisible(pet.Contact.Email, pet.Contact.ShowEmail),
		CoverPhotoID: pet.CoverPhotoID,
		LostSince:    pet.LostSince,
		LastSeen:     lo.FromPtr(pet.LostDetails.LastSeen),
		LostNote:     lo.FromPtr(pet.LostDetails.Note),
	}
}

func copyIfVisible[Value ~string](value *Value, isVisible bool) Value {
	if value == nil || !isVisible {
		return ""
	}
	return *value
}
