package media_test

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/httpserver"
	"firnline/internal/media"
)

// fullDiskStorage writes half of a thumbnail, and then runs out of space.
type fullDiskStorage struct{ media.DiskStorage }

func (s fullDiskStorage) Put(ctx context.Context, key string, data []byte) error {
	if !strings.HasSuffix(key, "-thumbnail") {
		return s.DiskStorage.Put(ctx, key, data)
	}
	if err := s.DiskStorage.Put(ctx, key, data[:len(data)/2]); err != nil {
		return err
	}
	return &fs.PathError{Op: "write", Path: key, Err: syscall.ENOSPC}
}

func storeOnFullDisk(t *testing.T, server *testkit.Server, directory string) error {
	t.Helper()
	service := media.NewService(server.DB, server.Clock, nil, fullDiskStorage{media.DiskStorage{Directory: directory}}, nil)
	content := media.Content{ContentType: media.ContentTypeJPEG, Data: []byte("photo"), Thumbnail: []byte("thumbnail")}
	_, err := service.Store(t.Context(), server.SignUp().ID, api.MediaPurposePost, content)
	return err
}

func TestFullDiskAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()

	err := storeOnFullDisk(t, testkit.NewServer(t), t.TempDir())

	assert.Equal(t, http.StatusServiceUnavailable, httpserver.ToAppError(err).Status)
}

func TestFullDiskLeavesNoFileOrRow(t *testing.T) {
	t.Parallel()
	server, directory := testkit.NewServer(t), t.TempDir()

	require.Error(t, storeOnFullDisk(t, server, directory))

	files, err := fs.Glob(os.DirFS(directory), filepath.Join("*", "*"))
	require.NoError(t, err)
	assert.Empty(t, files)
	var uploads []media.Media
	require.NoError(t, server.DB.Find(&uploads).Error)
	assert.Empty(t, uploads)
}

func TestImageThatNeedsTooMuchMemoryIsRefused(t *testing.T) {
	t.Parallel()
	var file bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&file, image.NewGray16(image.Rect(0, 0, 4000, 3200))))

	message := testkit.NewServer(t).SignUp().UploadFile(api.MediaPurposePost, file.Bytes()).RequireFieldError("file")

	assert.Contains(t, message, "too large to process")
}

func TestUploadPastTheAccountTotalIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	for range 3 {
		lena.UploadPhoto(api.MediaPurposePost)
	}
	require.NoError(t, server.DB.Exec("UPDATE media SET size_bytes = 2000000000").Error)

	lena.UploadFile(api.MediaPurposePost, createTransparentPNG(t, 8, 8)).RequireStatus(http.StatusConflict)
}
