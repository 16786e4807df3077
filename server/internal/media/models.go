// Package media stores uploaded photos and certificates, and authorizes their download.
package media

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

const (
	// ContentTypeJPEG is the type of every stored image.
	ContentTypeJPEG = "image/jpeg"
	// ContentTypePDF is accepted for certificates only.
	ContentTypePDF = "application/pdf"
)

// Media is a row of media. ExpiresAt is nil while the upload is attached to a record.
type Media struct {
	ID          uuid.UUID
	OwnerID     *uuid.UUID
	Purpose     api.MediaPurpose
	ContentType string
	Width       int
	Height      int
	// SizeBytes includes the thumbnail. It is 0 for an upload of version 1.0.0.
	SizeBytes int
	CreatedAt time.Time
	ExpiresAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Media) TableName() string {
	return "media"
}

// GetURL returns the download path of an upload.
func GetURL(mediaID uuid.UUID) string {
	return "/media/" + mediaID.String()
}

// GetThumbnailURL returns the download path of an image's thumbnail.
func GetThumbnailURL(mediaID uuid.UUID) string {
	return GetURL(mediaID) + "?thumbnail=true"
}

// ToAPI returns the upload's response.
func (m Media) ToAPI() api.Media {
	response := api.Media{
		ID: m.ID, URL: GetURL(m.ID), ThumbnailURL: GetURL(m.ID), ContentType: m.ContentType, Width: m.Width, Height: m.Height,
	}
	if m.hasThumbnail() {
		response.ThumbnailURL = GetThumbnailURL(m.ID)
	}
	return response
}

func (m Media) hasThumbnail() bool {
	return m.ContentType == ContentTypeJPEG
}

func (m Media) getFileKey() string {
	return m.ID.String()
}

func (m Media) getThumbnailKey() string {
	return m.ID.String() + "-thumbnail"
}
