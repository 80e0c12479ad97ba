package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"pawhail/server/internal/model"
)

const (
	// maxPixelCount admits a 16-megapixel camera original. The app sends at most 2048 × 2048.
	maxPixelCount = 4096 * 4096

	photoMime           = "image/jpeg"
	fullSidePixels      = 2048
	pageSidePixels      = 720
	thumbnailSidePixels = 480
	fullQuality         = 85
	reducedQuality      = 70
	// maxPageSizeBytes leaves room for the HTML within the public page's budget of 60 KB.
	maxPageSizeBytes = 50_000
)

var supportedImageTypes = []string{"image/jpeg", "image/png", "image/webp"}

// CreatePhotoVariants stores upright JPEG variants of file's original, without metadata, and
// returns file as it describes the full variant.
func (s *Storage) CreatePhotoVariants(ctx context.Context, file model.File) (model.File, error) {
	pixelCount, err := s.validateImage(ctx, file)
	if err != nil {
		return model.File{}, err
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return model.File{}, fmt.Errorf("wait for image memory: %w", err)
	}
	defer s.decodedPixels.Release(pixelCount)

	full, err := s.decodeImage(ctx, file.ObjectKey)
	if err != nil {
		return model.File{}, err
	}
	variants, err := encodeVariants(full)
	if err != nil {
		return model.File{}, err
	}
	for variant, content := range variants {
		if err := s.writeVariant(ctx, file.ObjectKey, variant, photoMime, bytes.NewReader(content)); err != nil {
			return model.File{}, err
		}
	}
	file.IsPhoto = true
	file.Mime = photoMime
	file.SizeBytes = int64(len(variants[model.VariantFull]))
	file.Width, file.Height = full.Bounds().Dx(), full.Bounds().Dy()
	return file, nil
}

// validateImage reads only the header, so that enormous dimensions allocate nothing.
func (s *Storage) validateImage(ctx context.Context, file model.File) (pixelCount int64, err error) {
	if !slices.Contains(supportedImageTypes, file.Mime) {
		return 0, model.NewError(model.CodeImageUnsupported, "type %s is not one of %v", file.Mime, supportedImageTypes)
	}
	original, err := s.OpenVariant(ctx, file.ObjectKey, model.VariantOriginal)
	if err != nil {
		return 0, err
	}
	defer original.Close()

	header, _, err := image.DecodeConfig(original)
	pixelCount = int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, model.NewError(model.CodeImageCorrupt, "image header cannot be decoded")
	}
	if pixelCount > maxPixelCount {
		return 0, model.NewError(
			model.CodeImageTooLarge,
			"image of %d × %d exceeds %d pixels",
			header.Width,
			header.Height,
			maxPixelCount,
		)
	}
	return pixelCount, nil
}

// decodeImage returns the original upright, within fullSidePixels and without transparency.
func (s *Storage) decodeImage(ctx context.Context, objectKey string) (*image.NRGBA, error) {
	original, err := s.OpenVariant(ctx, objectKey, model.VariantOriginal)
	if err != nil {
		return nil, err
	}
	defer original.Close()

	decoded, err := imaging.Decode(original, imaging.AutoOrientation(true))
	if err != nil {
		return nil, model.NewError(model.CodeImageCorrupt, "image data cannot be decoded")
	}
	full := imaging.Fit(decoded, fullSidePixels, fullSidePixels, imaging.CatmullRom)
	if full.Opaque() {
		return full, nil
	}
	return imaging.OverlayCenter(imaging.New(full.Bounds().Dx(), full.Bounds().Dy(), color.White), full, 1), nil
}

func encodeVariants(full *image.NRGBA) (map[model.FileVariant][]byte, error) {
	fullContent, err := encodeJPEG(full, fullQuality)
	if err != nil {
		return nil, err
	}
	page := imaging.Fit(full, pageSidePixels, pageSidePixels, imaging.CatmullRom)
	thumbnailContent, err := encodeJPEG(
		imaging.Fit(page, thumbnailSidePixels, thumbnailSidePixels, imaging.CatmullRom),
		reducedQuality,
	)
	if err != nil {
		return nil, err
	}
	pageContent, err := encodePageVariant(page)
	return map[model.FileVariant][]byte{
		model.VariantFull:      fullContent,
		model.VariantThumbnail: thumbnailContent,
		model.VariantPage:      pageContent,
	}, err
}

// encodePageVariant shrinks a detailed image until it fits maxPageSizeBytes.
func encodePageVariant(page image.Image) ([]byte, error) {
	for sidePixels := pageSidePixels; ; sidePixels = sidePixels * 5 / 6 {
		content, err := encodeJPEG(imaging.Fit(page, sidePixels, sidePixels, imaging.CatmullRom), reducedQuality)
		if err != nil || len(content) <= maxPageSizeBytes {
			return content, err
		}
	}
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var content bytes.Buffer
	if err := imaging.Encode(&content, source, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return content.Bytes(), nil
}
