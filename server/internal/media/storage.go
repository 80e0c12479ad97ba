// Package media stores files in a bucket and converts uploaded images to photos.
package media

import (
	"context"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// URLs.
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"

	"pawhail/server/internal/model"
)

const (
	// maxUploadingBytes is the total size of the files that are being written to the bucket at once.
	maxUploadingBytes = 2 * model.MaxFileSizeBytes
	// s3PartSizeBytes is the smallest part that S3 accepts.
	s3PartSizeBytes = 5 << 20
	writeTimeout    = 2 * time.Minute
)

// Storage is a bucket of file variants.
type Storage struct {
	bucket *blob.Bucket
	// decodedPixels bounds the memory of all concurrent photo conversions together.
	decodedPixels *semaphore.Weighted
	// uploadingBytes bounds the buffers of the S3 client.
	uploadingBytes *semaphore.Weighted
}

// Content is an open file variant. The caller closes it.
type Content struct {
	io.ReadCloser
	Mime      string
	SizeBytes int64
}

// OpenStorage opens a file:// or s3:// bucket.
func OpenStorage(ctx context.Context, storageURL string) (*Storage, error) {
	parsedURL, err := url.Parse(storageURL)
	if err != nil {
		return nil, fmt.Errorf("parse storageURL: %w", err)
	}
	if parsedURL.Scheme == fileblob.Scheme {
		// By default fileblob writes to the temporary directory and renames, which fails across mounts.
		query := parsedURL.Query()
		query.Set("no_tmp_dir", "true")
		parsedURL.RawQuery = query.Encode()
	}
	bucket, err := blob.OpenBucket(ctx, parsedURL.String())
	if err != nil {
		return nil, fmt.Errorf("open bucket: %w", err)
	}
	return &Storage{
		bucket:         bucket,
		decodedPixels:  semaphore.NewWeighted(maxPixelCount),
		uploadingBytes: semaphore.NewWeighted(maxUploadingBytes),
	}, nil
}

// Close releases the bucket.
func (s *Storage) Close() error {
	return s.bucket.Close()
}

func (s *Storage) writeVariant(
	ctx context.Context, objectKey string, variant model.FileVariant, mime string, content io.Reader,
) error {
	// A cancelled context would also cancel the abort of a multipart upload, and leave its parts in S3.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), writeTimeout)
	defer cancel()
	options := &blob.WriterOptions{ContentType: mime, BufferSize: s3PartSizeBytes, MaxConcurrency: 1}
	if err := s.bucket.Upload(ctx, buildBlobKey(objectKey, variant), content, options); err != nil {
		return fmt.Errorf("write blob %s: %w", objectKey, err)
	}
	return nil
}

// OpenVariant opens a stored variant, or returns a CodeNotFound error.
func (s *Storage) OpenVariant(ctx context.Context, objectKey string, variant model.FileVariant) (Content, error) {
	reader, err := s.bucket.NewReader(ctx, buildBlobKey(objectKey, variant), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return Content{}, model.NewError(model.CodeNotFound, "file has no variant %s", variant)
	}
	if err != nil {
		return Content{}, fmt.Errorf("open blob %s: %w", objectKey, err)
	}
	return Content{ReadCloser: reader, Mime: reader.ContentType(), SizeBytes: reader.Size()}, nil
}

// DeleteVariants deletes those of the given variants that exist.
func (s *Storage) DeleteVariants(ctx context.Context, objectKey string, variants []model.FileVariant) error {
	for _, variant := range variants {
		err := s.bucket.Delete(ctx, buildBlobKey(objectKey, variant))
		if err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete blob %s: %w", objectKey, err)
		}
	}
	return nil
}

// GetExtension returns the file name extension of a detected type, with its dot, or "".
func GetExtension(mime string) string {
	if detected := mimetype.Lookup(mime); detected != nil {
		return detected.Extension()
	}
	return ""
}

// buildBlobKey spreads the random keys over 256 directories.
func buildBlobKey(objectKey string, variant model.FileVariant) string {
	return fmt.Sprintf("%s/%s.%s", objectKey[:2], objectKey, variant)
}
