package media

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/gabriel-vasile/mimetype"

	"pawhail/server/internal/model"
)

// WriteOriginal stores an upload and returns the type detected from its content. Nothing is stored
// when source is empty, too large or fails.
//
// The upload goes to a temporary file first. The S3 client buffers most of a file in memory, and
// would hold it for as long as a slow phone takes to send the rest.
func (s *Storage) WriteOriginal(
	ctx context.Context, objectKey string, source io.Reader,
) (mime string, sizeBytes int64, err error) {
	spoolFile, err := os.CreateTemp("", "pawhail-upload-")
	if err != nil {
		return "", 0, fmt.Errorf("create spool file: %w", err)
	}
	// A crash cannot leave an unlinked file behind. Windows unlinks a file only once it is closed.
	if os.Remove(spoolFile.Name()) != nil {
		defer os.Remove(spoolFile.Name())
	}
	defer spoolFile.Close()

	sizeBytes, err = io.Copy(spoolFile, io.LimitReader(source, model.MaxFileSizeBytes+1))
	switch {
	case err != nil:
		return "", 0, fmt.Errorf("receive file %s: %w", objectKey, err)
	case sizeBytes == 0:
		return "", 0, model.NewError(model.CodeFileEmpty, "file is empty")
	case sizeBytes > model.MaxFileSizeBytes:
		return "", 0, model.NewError(model.CodeRequestTooLarge, "file exceeds %d bytes", model.MaxFileSizeBytes)
	}
	detected, err := mimetype.DetectReader(io.NewSectionReader(spoolFile, 0, sizeBytes))
	if err != nil {
		return "", 0, fmt.Errorf("detect type of file %s: %w", objectKey, err)
	}

	if err := s.uploadingBytes.Acquire(ctx, sizeBytes); err != nil {
		return "", 0, fmt.Errorf("wait for upload memory: %w", err)
	}
	defer s.uploadingBytes.Release(sizeBytes)
	mime = detected.String()
	err = s.writeVariant(ctx, objectKey, model.VariantOriginal, mime, io.NewSectionReader(spoolFile, 0, sizeBytes))
	return mime, sizeBytes, err
}
