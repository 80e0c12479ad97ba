package model

import (
	"time"

	"github.com/google/uuid"
)

// MaxFileSizeBytes is the limit of one upload.
const MaxFileSizeBytes = 25 << 20

// FileVariant is one stored form of a File.
type FileVariant string

// File variants. A document has only the original. A photo has the other three, without metadata.
const (
	VariantOriginal  FileVariant = "original"
	VariantFull      FileVariant = "full"
	VariantThumbnail FileVariant = "thumbnail"
	VariantPage      FileVariant = "page"
)

// FileVariants lists every variant.
var FileVariants = []FileVariant{VariantOriginal, VariantFull, VariantThumbnail, VariantPage}

// File is an upload.
type File struct {
	ObjectKey string `gorm:"primaryKey"`
	OwnerID   uuid.UUID
	// RecordID is the document, photo or post that uses the file; nil until one is created.
	RecordID  *uuid.UUID
	IsPhoto   bool
	Mime      string
	SizeBytes int64
	Width     int
	Height    int
	CreatedAt time.Time
}

// FileDeletion is the job that deletes a file's variants from the bucket.
type FileDeletion struct {
	Job
	ObjectKey string
	Variants  []FileVariant `gorm:"serializer:json"`
}

// Document is a file in a pet's records.
type Document struct {
	ID        uuid.UUID
	PetID     uuid.UUID
	OwnerID   uuid.UUID
	Title     string
	Mime      string
	ObjectKey string
	SizeBytes int64
	CreatedAt time.Time
}

// Normalize cleans and validates the title.
func (d *Document) Normalize() error {
	d.Title = NormalizeLine(d.Title)
	return requireText("title", d.Title)
}

// Photo is an image in a pet's gallery.
type Photo struct {
	ID        uuid.UUID
	PetID     uuid.UUID
	OwnerID   uuid.UUID
	ObjectKey string
	Width     int
	Height    int
	CreatedAt time.Time
}
