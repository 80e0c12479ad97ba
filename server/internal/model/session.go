package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one sign-in. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Platform is a phone's operating system.
type Platform string

// Platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Device is the push token of one session.
type Device struct {
	Token     string `gorm:"primaryKey"`
	SessionID uuid.UUID
	UserID    uuid.UUID
	Platform  Platform
}
