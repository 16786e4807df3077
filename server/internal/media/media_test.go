package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/media"
)

const week = 7 * 24 * time.Hour

// exifSegment is a big-endian APP1 segment with orientation 6 and a GPS latitude reference.
var exifSegment = []byte("\xFF\xE1\x00\x40Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
	"\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // GPS directory offset
	"\x00\x00\x00\x00" +
	"\x00\x01" +
	"\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + // GPSLatitudeRef
	"\x00\x00\x00\x00")

// createRotatedJPEG returns 64 by 32 stored pixels whose left half, the top when upright, is white.
func createRotatedJPEG(t *testing.T) []byte {
	pixels := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(pixels, image.Rect(0, 0, 32, 32), image.White, image.Point{}, draw.Src)
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, pixels, nil))
	return slices.Insert(buffer.Bytes(), 2, exifSegment...)
}

func createTransparentPNG(t *testing.T, width, height int) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

// createPNGHeader returns the 33 bytes of a PNG that declare its dimensions, with no pixels to decode.
func createPNGHeader(t *testing.T, width, height uint32) []byte {
	header := createTransparentPNG(t, 1, 1)[:33]
	binary.BigEndian.PutUint32(header[16:], width)
	binary.BigEndian.PutUint32(header[20:], height)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))
	return header
}

func uploadImage(client *testkit.Client, data []byte) api.Media {
	return testkit.Decode[api.Media](client.UploadFile(api.MediaPurposePost, data), http.StatusCreated)
}

func downloadImage(t *testing.T, client *testkit.Client, url string) image.Image {
	response := client.Get(url)
	response.RequireStatus(http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func getBrightness(photo image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(photo.At(x, y)).(color.Gray).Y
}

func uploadAttachedPhoto(t *testing.T, server *testkit.Server, owner *testkit.Client, purpose api.MediaPurpose) api.Media {
	photo := owner.UploadPhoto(purpose)
	_, err := media.Attach(server.DB, owner.ID, purpose, photo.ID)
	require.NoError(t, err)
	return photo
}

func listStoredFiles(t *testing.T, server *testkit.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.App.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadRotatesAJPEGWithOrientation6(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	photo := downloadImage(t, client, uploadImage(client, createRotatedJPEG(t)).URL)
	assert.Equal(t, image.Pt(32, 64), photo.Bounds().Size())
	assert.Greater(t, getBrightness(photo, 16, 8), uint8(240))
	assert.Less(t, getBrightness(photo, 16, 56), uint8(16))
}

func TestUploadDropsEXIFFromPhotoAndThumbnail(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	upload := uploadImage(client, createRotatedJPEG(t))
	for _, url := range []string{upload.URL, upload.ThumbnailURL} {
		response := client.Get(url)
		response.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(response.Body), "Exif")
	}
}

func TestUploadScalesPhotoAndThumbnailDown(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	upload := uploadImage(client, createTransparentPNG(t, 4096, 128))
	assert.Equal(t, image.Pt(2048, 64), downloadImage(t, client, upload.URL).Bounds().Size())
	assert.Equal(t, image.Pt(640, 20), downloadImage(t, client, upload.ThumbnailURL).Bounds().Size())
}

func TestUploadKeepsAPixelOnTheShortEdge(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	upload := uploadImage(client, createTransparentPNG(t, 5000, 1))
	assert.Equal(t, 1, downloadImage(t, client, upload.ThumbnailURL).Bounds().Dy())
}

func TestUploadTurnsTransparencyWhite(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	photo := downloadImage(t, client, uploadImage(client, createTransparentPNG(t, 8, 8)).URL)
	assert.Greater(t, getBrightness(photo, 4, 4), uint8(240))
}

func TestUploadRefusesHugeDimensionsFromTheHeader(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	for _, edge := range []uint32{6_000, 100_000} {
		response := client.UploadFile(api.MediaPurposePost, createPNGHeader(t, edge, edge))
		assert.Contains(t, response.RequireFieldError("file"), "25 megapixels")
	}
}

func TestUploadRefusesATruncatedImage(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	assert.Contains(t, client.UploadFile(api.MediaPurposePost, createPNGHeader(t, 8, 8)).RequireFieldError("file"), "damaged")
}

func TestUploadRefusesAPhotoOver2MB(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	data := append(createRotatedJPEG(t), make([]byte, 2<<20)...)
	client.UploadFile(api.MediaPurposePost, data).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestUploadRefusesAPDFAsAPhoto(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	assert.Contains(t, client.UploadFile(api.MediaPurposePost, testkit.PDF).RequireFieldError("file"), "JPEG or PNG")
}

func TestUploadStoresAPDFCertificateUnchanged(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	upload := testkit.Decode[api.Media](client.UploadFile(api.MediaPurposeCertificate, testkit.PDF), http.StatusCreated)
	response := client.Get(upload.URL)
	assert.Equal(t, media.ContentTypePDF, response.Header.Get("Content-Type"))
	assert.Equal(t, testkit.PDF, response.Body)
}

func TestUploadRefusesABodyThatIsNotMultipart(t *testing.T) {
	t.Parallel()
	client := testkit.NewServer(t).SignUp()

	client.Post("/media?purpose=post", testkit.JSON{}).RequireFieldError("file")
}

func TestDownloadAuthorization(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	owner, stranger, moderator := server.SignUp(), server.SignUp(), server.SignUpWithRole(api.RoleModerator)
	profilePhoto := uploadAttachedPhoto(t, server, owner, api.MediaPurposeProfile)
	certificate := uploadAttachedPhoto(t, server, owner, api.MediaPurposeCertificate)
	chatPhoto := uploadAttachedPhoto(t, server, owner, api.MediaPurposeChat)

	for name, scenario := range map[string]struct {
		client         *testkit.Client
		upload         api.Media
		expectedStatus int
	}{
		"profile photo, stranger":    {stranger, profilePhoto, http.StatusOK},
		"profile photo, no token":    {server.NewClient(""), profilePhoto, http.StatusUnauthorized},
		"unattached photo, stranger": {stranger, owner.UploadPhoto(api.MediaPurposeProfile), http.StatusNotFound},
		"certificate, owner":         {owner, certificate, http.StatusOK},
		"certificate, moderator":     {moderator, certificate, http.StatusOK},
		"certificate, stranger":      {stranger, certificate, http.StatusNotFound},
		"chat photo, stranger":       {stranger, chatPhoto, http.StatusNotFound},
		"chat photo, moderator":      {moderator, chatPhoto, http.StatusNotFound},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, scenario.expectedStatus, scenario.client.Get(scenario.upload.URL).Status)
			assert.Equal(t, scenario.expectedStatus, scenario.client.Get(scenario.upload.ThumbnailURL).Status)
		})
	}
}

func TestAttachRefusesAnUploadForAnotherPurpose(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	owner := server.SignUp()

	_, err := media.Attach(server.DB, owner.ID, api.MediaPurposePost, owner.UploadPhoto(api.MediaPurposeCertificate).ID)

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, "media_missing", refusal.Code)
}

func TestDeleteExpiredRemovesOnlyUnattachedUploadsAfterAWeek(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	owner := server.SignUp()
	attached := uploadAttachedPhoto(t, server, owner, api.MediaPurposeProfile)
	unattached := owner.UploadPhoto(api.MediaPurposePost)
	server.Clock.Advance(week)
	recent := owner.UploadPhoto(api.MediaPurposePost)

	require.NoError(t, server.App.Jobs.RunAll(t.Context()))

	owner.Get(unattached.URL).RequireStatus(http.StatusNotFound)
	owner.Get(attached.URL).RequireStatus(http.StatusOK)
	owner.Get(recent.URL).RequireStatus(http.StatusOK)
	assert.Len(t, listStoredFiles(t, server), 4)
}

func TestDeleteUserFilesLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	owner := server.SignUp()
	uploadAttachedPhoto(t, server, owner, api.MediaPurposeProfile)

	require.NoError(t, server.App.Media.DeleteUserFiles(t.Context(), owner.ID))

	assert.Empty(t, listStoredFiles(t, server))
}
