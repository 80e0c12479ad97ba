package model

import (
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"
)

// BackupContactState says whether a backup contact has agreed to receive alerts.
type BackupContactState string

// Backup contact states.
const (
	BackupContactPending   BackupContactState = "pending"
	BackupContactConfirmed BackupContactState = "confirmed"
	BackupContactOptedOut  BackupContactState = "opted_out"
)

// BackupContact is a person who is alerted when the owner does not open an urgent alert.
type BackupContact struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Owner   *User
	Name    string
	Channel Channel
	Address string
	State   BackupContactState
	// Token authorizes the page on which the contact confirms or opts out.
	Token     string
	CreatedAt time.Time
}

// NewBackupContact validates the name and the address, which is a phone number or an e-mail address.
func NewBackupContact(id, ownerID uuid.UUID, name, address, phoneRegion string) (BackupContact, error) {
	contact := BackupContact{
		ID:      id,
		OwnerID: ownerID,
		Name:    NormalizeLine(name),
		State:   BackupContactPending,
		Token:   rand.Text(),
	}
	err := requireText("name", contact.Name)
	if err != nil {
		return BackupContact{}, err
	}
	if strings.Contains(address, "@") {
		contact.Channel = ChannelEmail
		contact.Address, err = ParseEmail("address", address)
	} else {
		contact.Channel = ChannelSMS
		contact.Address, err = ParsePhone("address", address, phoneRegion)
	}
	return contact, err
}
