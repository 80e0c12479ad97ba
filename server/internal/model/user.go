package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// User is an account.
type User struct {
	ID uuid.UUID
	// AuthSubject is the Google account's subject, once one is linked.
	AuthSubject         *string
	Email               string
	Phone               *string
	PhoneVerified       bool
	DisplayName         string
	Units               WeightUnit
	Locale              string
	PushEnabled         bool
	SMSEnabled          bool
	ContactsConfirmedAt time.Time
	CreatedAt           time.Time
}

// Preferences are the settings that a new account takes from the phone. Empty values are defaults.
type Preferences struct {
	Locale string
	Units  WeightUnit
}

// NewUser returns an account with both alert channels enabled and no display name.
func NewUser(email string, preferences Preferences, now time.Time) User {
	return User{
		ID:                  uuid.New(),
		Email:               email,
		Units:               cmp.Or(preferences.Units, UnitKilogram),
		Locale:              cmp.Or(preferences.Locale, "en"),
		PushEnabled:         true,
		SMSEnabled:          true,
		ContactsConfirmedAt: now,
		CreatedAt:           now,
	}
}

// SetDisplayName normalizes and validates the name that other owners see.
func (u *User) SetDisplayName(displayName string) error {
	u.DisplayName = NormalizeLine(displayName)
	return requireText("displayName", u.DisplayName)
}

// GoogleIdentity holds the claims of a verified Google ID token.
type GoogleIdentity struct {
	Subject       string
	Email         string
	EmailVerified bool
	HostedDomain  string
}
