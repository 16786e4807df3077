package main

import (
	"bytes"
	"context"
	"embed"
	"image/jpeg"

	"firnline/internal/api"
	"firnline/internal/media"
)

// photoFiles holds computer-rendered landscapes and a certificate.
//
//go:embed photos/*.jpg
var photoFiles embed.FS

// uploadPhoto stores the landscape photos/<name>.jpg as an unattached upload of user. It skips
// POST /media, whose re-encoding would take most of the seed's time.
func (s *seeder) uploadPhoto(ctx context.Context, user *seedUser, purpose api.MediaPurpose, name string) (api.Media, error) {
	data, err := photoFiles.ReadFile("photos/" + name + ".jpg")
	if err != nil {
		return api.Media{}, err
	}
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return api.Media{}, err
	}
	upload, err := s.app.Media.Store(ctx, user.ID, purpose, media.Content{
		ContentType: media.ContentTypeJPEG, Data: data, Thumbnail: data, Width: config.Width, Height: config.Height,
	})
	return upload.ToAPI(), err
}
