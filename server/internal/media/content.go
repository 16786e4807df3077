package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const (
	// maxPixelCount admits a 24-megapixel photo.
	maxPixelCount = 25_000_000
	// maxSourceEdge bounds the resampling tables, which grow with the edge and not with the area.
	maxSourceEdge = 20_000
	maxStoredEdge = 2048
	thumbnailEdge = 640
	jpegQuality   = 82
	// decodeBudgetBytes is the memory that all concurrent decodes share.
	decodeBudgetBytes = 290_000_000
)

var (
	errPhotoTooLarge       = apperror.New(http.StatusRequestEntityTooLarge, "too_large", "A photo can be up to 2 MB.")
	errCertificateTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "too_large", "A certificate can be up to 8 MB.")
	errPhotoType           = apperror.InvalidField("file", "Choose a JPEG or PNG photo.")
	errCertificateType     = apperror.InvalidField("file", "Choose a PDF, JPEG or PNG file.")
	errTooManyPixels       = apperror.InvalidField("file", "This image is too large. It can have up to 25 megapixels.")
	errTooMuchMemory       = apperror.InvalidField("file", "This image is too large to process. Choose a smaller copy.")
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

// validateFile checks the size and type of data, and returns its content type.
func validateFile(purpose api.MediaPurpose, data []byte) (string, error) {
	isCertificate := purpose == api.MediaPurposeCertificate
	contentType := http.DetectContentType(data)
	switch {
	case isCertificate && len(data) > api.MaxCertificateBytes:
		return "", errCertificateTooLarge
	case !isCertificate && len(data) > api.MaxPhotoBytes:
		return "", errPhotoTooLarge
	case contentType == ContentTypeJPEG || contentType == "image/png":
		return contentType, nil
	case isCertificate && contentType == ContentTypePDF:
		return contentType, nil
	case isCertificate:
		return "", errCertificateType
	default:
		return "", errPhotoType
	}
}

// estimateDecodeBytes returns the memory that reencodeImage needs, from the header of data alone.
// It returns a 422 error if the image is damaged or past a limit.
func estimateDecodeBytes(data []byte) (int64, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return 0, errCorruptImage
	}
	pixelCount := config.Width * config.Height
	if max(config.Width, config.Height) > maxSourceEdge || pixelCount > maxPixelCount {
		return 0, errTooManyPixels
	}
	// Resizing and encoding hold up to four RGBA copies at the stored size.
	outputBytes := min(pixelCount, maxStoredEdge*maxStoredEdge) * 4 * 4
	decodeBytes := int64(pixelCount*getDecodeBytesPerPixel(config.ColorModel, format, data) + outputBytes)
	if decodeBytes > decodeBudgetBytes {
		return 0, errTooMuchMemory
	}
	return decodeBytes, nil
}

// getDecodeBytesPerPixel counts the decoded image and one copy, for rotation or interlacing.
func getDecodeBytesPerPixel(model color.Model, format string, data []byte) int {
	progressiveJPEGMarker := []byte{0xff, 0xc2}
	// A progressive JPEG also holds 4 bytes for each sample of each channel.
	isProgressive := format == "jpeg" && bytes.Contains(data, progressiveJPEGMarker)
	switch {
	case model == color.CMYKModel:
		return 28
	case isProgressive, model == color.RGBA64Model, model == color.NRGBA64Model, model == color.Gray16Model:
		return 18
	default:
		return 8
	}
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
