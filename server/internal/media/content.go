package media

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const (
	// maxPixelCount admits a 24-megapixel photo, and bounds the memory of a decode.
	maxPixelCount = 25_000_000
	// maxSourceEdge bounds the resampling tables, which grow with the edge and not with the area.
	maxSourceEdge = 20_000
	maxStoredEdge = 2048
	thumbnailEdge = 640
	jpegQuality   = 82
)

var (
	errPhotoTooLarge       = apperror.New(http.StatusRequestEntityTooLarge, "too_large", "A photo can be up to 2 MB.")
	errCertificateTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "too_large", "A certificate can be up to 8 MB.")
	errPhotoType           = apperror.InvalidField("file", "Choose a JPEG or PNG photo.")
	errCertificateType     = apperror.InvalidField("file", "Choose a PDF, JPEG or PNG file.")
	errTooManyPixels       = apperror.InvalidField("file", "This image is too large. It can have up to 25 megapixels.")
	errCorruptImage        = apperror.InvalidField("file", "This image is damaged and can't be opened.")
)

// Content is a file that is ready to be stored. A PDF has no Thumbnail, Width or Height.
type Content struct {
	ContentType string
	Data        []byte
	Thumbnail   []byte
	Width       int
	Height      int
}

// validateFile checks size, type and dimensions from the header of data alone, and returns its content type.
func validateFile(purpose api.MediaPurpose, data []byte) (string, error) {
	isCertificate := purpose == api.MediaPurposeCertificate
	contentType := http.DetectContentType(data)
	switch {
	case isCertificate && len(data) > api.MaxCertificateBytes:
		return "", errCertificateTooLarge
	case !isCertificate && len(data) > api.MaxPhotoBytes:
		return "", errPhotoTooLarge
	case contentType == ContentTypeJPEG || contentType == "image/png":
		return contentType, validateDimensions(data)
	case isCertificate && contentType == ContentTypePDF:
		return contentType, nil
	case isCertificate:
		return "", errCertificateType
	default:
		return "", errPhotoType
	}
}

func validateDimensions(data []byte) error {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return errCorruptImage
	}
	if max(config.Width, config.Height) > maxSourceEdge || config.Width*config.Height > maxPixelCount {
		return errTooManyPixels
	}
	return nil
}

// reencodeImage applies the EXIF orientation and encodes the pixels alone, which drops all metadata.
func reencodeImage(data []byte) (Content, error) {
	source, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return Content{}, errCorruptImage
	}
	photo := imaging.Fit(source, maxStoredEdge, maxStoredEdge, imaging.CatmullRom)
	content := Content{ContentType: ContentTypeJPEG, Width: photo.Bounds().Dx(), Height: photo.Bounds().Dy()}
	if content.Data, err = encodeJPEG(photo); err != nil {
		return Content{}, err
	}
	content.Thumbnail, err = encodeJPEG(imaging.Fit(photo, thumbnailEdge, thumbnailEdge, imaging.Linear))
	return content, err
}

// encodeJPEG composites source over white, because JPEG would turn transparent pixels black.
func encodeJPEG(source image.Image) ([]byte, error) {
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, canvas, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
