package model

import (
	"time"

	"github.com/google/uuid"
)

// Post is an entry in the community feed. With PetID set, it shows that pet's current status.
type Post struct {
	ID        uuid.UUID
	AuthorID  uuid.UUID
	Author    User
	Text      string
	PhotoKey  *string
	PetID     *uuid.UUID
	Pet       *Pet
	CreatedAt time.Time

	CommentCount int `gorm:"->"`
}

// Comment is a reply to a Post.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  uuid.UUID
	Author    User
	Text      string
	CreatedAt time.Time
}

// Message is a private message between two owners.
type Message struct {
	ID        uuid.UUID
	FromID    uuid.UUID
	ToID      uuid.UUID
	Text      string
	Read      bool
	CreatedAt time.Time
}

// Conversation is the latest Message between the viewer and one peer.
type Conversation struct {
	Message
	PeerID      uuid.UUID
	Peer        User
	UnreadCount int
}

// Block hides two users from each other.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
}

// ReportTargetType is the kind of record that a Report is about.
type ReportTargetType string

// Report target types.
const (
	ReportUser    ReportTargetType = "user"
	ReportPost    ReportTargetType = "post"
	ReportComment ReportTargetType = "comment"
)

// Report is a complaint for the operator.
type Report struct {
	ID             uuid.UUID
	ReporterID     uuid.UUID
	ReportedUserID uuid.UUID
	TargetType     ReportTargetType
	TargetID       uuid.UUID
	TargetText     string
	Reason         string
	Details        string
	CreatedAt      time.Time
}

// ParseCommunityText cleans the text of a post, comment or message and requires it to be non-empty.
func ParseCommunityText(input string) (string, error) {
	text := NormalizeText(input)
	return text, requireText("text", text)
}
