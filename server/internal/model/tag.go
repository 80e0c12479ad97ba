package model

import (
	"time"

	"github.com/google/uuid"
)

// TagState is a tag's position in its one-way life cycle.
type TagState string

// Tag states.
const (
	TagUnassigned  TagState = "unassigned"
	TagActive      TagState = "active"
	TagDeactivated TagState = "deactivated"
)

// Tag is a QR tag. PetID and OwnerID are nil for a blank tag, and after its pet is deleted.
type Tag struct {
	ID        uuid.UUID
	PetID     *uuid.UUID
	OwnerID   *uuid.UUID
	Code      string
	State     TagState
	Label     string
	Colour    string
	Caption   string
	CreatedAt time.Time

	ScanCount     int        `gorm:"->"`
	LastScannedAt *time.Time `gorm:"->"`
}

// NewBlankTag returns an unassigned tag with a random code.
func NewBlankTag() Tag {
	return Tag{ID: NewID(), Code: GenerateCode(TagCodeLength), State: TagUnassigned, Colour: "teal"}
}

// NewActiveTag returns a pet's tag with a random code.
func NewActiveTag(id, ownerID, petID uuid.UUID) Tag {
	tag := NewBlankTag()
	tag.ID, tag.OwnerID, tag.PetID, tag.State = id, &ownerID, &petID, TagActive
	return tag
}

// Normalize cleans the owner's input.
func (t *Tag) Normalize() {
	t.Label = NormalizeLine(t.Label)
	t.Caption = NormalizeLine(t.Caption)
}

// SetState refuses to reactivate a tag, since whoever holds it could open the profile again.
func (t *Tag) SetState(state TagState) error {
	if t.State == TagDeactivated && state != TagDeactivated {
		return NewError(CodeTagDeactivated, "tag %s cannot leave state %s", t.ID, t.State)
	}
	t.State = state
	return nil
}

// ParseTagCode is ParseCode for input that must be a tag code.
func ParseTagCode(input string) (string, error) {
	code, ok := ParseCode(input)
	if !ok || len(code) != TagCodeLength {
		return "", NewFieldError("code", FieldInvalidTagCode)
	}
	return code, nil
}
