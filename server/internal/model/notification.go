package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Channel is a way to reach a person.
type Channel string

// Channels.
const (
	ChannelPush  Channel = "push"
	ChannelSMS   Channel = "sms"
	ChannelEmail Channel = "email"
)

// ErrDeviceUnregistered means that the push service no longer knows the device token.
var ErrDeviceUnregistered = fmt.Errorf("device token is unregistered: %w", ErrPermanent)

// Recipient is a user with the token and platform of each of their devices.
type Recipient struct {
	User
	Devices []Device `gorm:"serializer:json"`
}

// Notification is one message to one recipient.
type Notification struct {
	UserID uuid.UUID
	// Recipient is a device token, an E.164 phone number or an e-mail address.
	Recipient string
	// Platform is set for a push.
	Platform Platform
	// Title is not part of an SMS.
	Title string
	Body  string
	// Route is the screen that a tap on a push opens.
	Route string
}

// Delivery is the outbox row of a Notification.
type Delivery struct {
	Job
	Notification
	Channel         Channel
	ScanEventID     *uuid.UUID
	MessageID       *uuid.UUID
	BackupContactID *uuid.UUID
	BackupContact   *BackupContact
	// QuotaPetID is set on an SMS that counts towards that pet's hourly limit.
	QuotaPetID *uuid.UUID
	CreatedAt  time.Time
}

// Resource names data that the app caches. The value is the root of its query key in the app.
type Resource string

// Resources that change without a request from the user's own phone.
const (
	ResourceScans          Resource = "scans"
	ResourceChips          Resource = "chips"
	ResourceMessages       Resource = "messages"
	ResourceComments       Resource = "comments"
	ResourceBackupContacts Resource = "backupContacts"
)

// Invalidation tells a user's connected phones to refetch a resource.
type Invalidation struct {
	UserID   uuid.UUID `json:"userId"`
	Resource Resource  `json:"resource"`
}
