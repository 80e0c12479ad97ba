package model

import (
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

// ScanSource says how a finder reached the public profile.
type ScanSource string

// Scan sources.
const (
	SourceTag  ScanSource = "tag"
	SourceChip ScanSource = "chip"
	SourceWeb  ScanSource = "web"
)

// ScanTarget is the pet that a tag code, chip number or public id resolves to.
type ScanTarget struct {
	Pet    Pet `gorm:"embedded"`
	Source ScanSource
	// Code is what the profile's URLs use: the tag code for SourceTag, otherwise the public id.
	Code  string
	TagID *uuid.UUID
}

// ScanEvent is one finder's visit to a public profile, with all that they sent afterwards.
type ScanEvent struct {
	ID      uuid.UUID
	PetID   uuid.UUID
	OwnerID uuid.UUID
	TagID   *uuid.UUID
	// BrowserID is the value of the finder's cookie.
	BrowserID        uuid.UUID
	Source           ScanSource
	ScannedAt        time.Time
	Consent          bool
	Lat              *float64
	Lng              *float64
	AccuracyM        *float64
	LocationSharedAt *time.Time
	FinderMessage    *string
	FinderPhone      *string
	ReportedFoundAt  *time.Time
	LastActivityAt   time.Time
	// OpenedAt is nil while the owner has not seen the latest activity.
	OpenedAt *time.Time

	Messages   []ScanMessage
	Deliveries []Delivery
}

// NewScanEvent returns an unopened event without a location.
func NewScanEvent(target ScanTarget, browserID uuid.UUID, now time.Time) ScanEvent {
	return ScanEvent{
		ID:             NewID(),
		PetID:          target.Pet.ID,
		OwnerID:        target.Pet.OwnerID,
		TagID:          target.TagID,
		BrowserID:      browserID,
		Source:         target.Source,
		ScannedAt:      now,
		LastActivityAt: now,
	}
}

// SetLocation stores a location that the finder agreed to share.
func (e *ScanEvent) SetLocation(location Location, now time.Time) {
	e.Consent = true
	e.Lat, e.Lng, e.AccuracyM = &location.Lat, &location.Lng, &location.AccuracyM
	e.LocationSharedAt = &now
}

// Location is a position from the finder's browser.
type Location struct {
	Lat       float64
	Lng       float64
	AccuracyM float64
}

// maxAccuracyM is half the Earth's circumference.
const maxAccuracyM = 20_000_000

// Validate checks the ranges. The comparisons also reject NaN.
func (l Location) Validate() error {
	isInRange := l.Lat >= -90 && l.Lat <= 90 && l.Lng >= -180 && l.Lng <= 180 &&
		l.AccuracyM >= 0 && l.AccuracyM <= maxAccuracyM
	if !isInRange {
		return NewFieldError("location", FieldOutOfRange)
	}
	return nil
}

// MessageSender is one side of the conversation on a scan event.
type MessageSender string

// Message senders.
const (
	SenderFinder MessageSender = "finder"
	SenderOwner  MessageSender = "owner"
)

// MaxScanMessageLength is the limit of a ScanMessage's text, in code points.
const MaxScanMessageLength = 1000

// ScanMessage is one message between a finder and the owner.
type ScanMessage struct {
	ID          uuid.UUID
	ScanEventID uuid.UUID
	Sender      MessageSender
	Text        string
	CreatedAt   time.Time
	ReadAt      *time.Time
}

// Normalize cleans and validates the text.
func (m *ScanMessage) Normalize() error {
	m.Text = NormalizeText(m.Text)
	if utf8.RuneCountInString(m.Text) > MaxScanMessageLength {
		return NewFieldError("text", FieldTooLong)
	}
	return requireText("text", m.Text)
}
