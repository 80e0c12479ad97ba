package model

import (
	"time"

	"github.com/google/uuid"
)

// VerificationCode is the hash of the one outstanding code for a subject: an e-mail address that
// signs in, or a user's phone number.
type VerificationCode struct {
	Subject      string `gorm:"primaryKey"`
	UserID       *uuid.UUID
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// GenerateVerificationCode returns six random digits.
func GenerateVerificationCode() string {
	return generateRandomString("0123456789", 6)
}

// NormalizeVerificationCode removes the separators from a typed or pasted code.
func NormalizeVerificationCode(input string) string {
	return removeSeparators(foldTypedInput(input))
}
