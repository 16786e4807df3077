package media

import (
	"context"
	"fmt"
	"maps"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/clock"
	"firnline/internal/ratelimit"
)

const unattachedLifetime = 7 * 24 * time.Hour

var uploadsPerUser = ratelimit.Rule{Name: "uploads", MaxAttempts: 200, Window: time.Hour}

// Service owns uploads.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	limiter     *ratelimit.Limiter
	storage     Storage
	authorizers map[api.MediaPurpose]Authorizer
	// decodeSlots bounds the memory and CPU that concurrent uploads take.
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service that authorizes profile photos and certificates.
// authorizers holds the download rules of the other purposes.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, storage Storage, authorizers map[api.MediaPurpose]Authorizer) *Service {
	s := &Service{
		db:          db,
		clock:       clock,
		limiter:     limiter,
		storage:     storage,
		decodeSlots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0))),
	}
	s.authorizers = map[api.MediaPurpose]Authorizer{
		api.MediaPurposeProfile:     s.authorizeProfilePhoto,
		api.MediaPurposeCertificate: authorizeCertificate,
	}
	maps.Copy(s.authorizers, authorizers)
	return s
}

// Upload validates data, re-encodes it if it is an image, and stores it unattached.
func (s *Service) Upload(ctx context.Context, ownerID uuid.UUID, purpose api.MediaPurpose, data []byte) (Media, error) {
	contentType, err := validateFile(purpose, data)
	if err != nil {
		return Media{}, err
	}
	if err := s.limiter.Consume(ctx, uploadsPerUser, ownerID.String()); err != nil {
		return Media{}, err
	}
	if contentType == ContentTypePDF {
		return s.Store(ctx, ownerID, purpose, Content{ContentType: contentType, Data: data})
	}

	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return Media{}, fmt.Errorf("wait for a decode slot: %w", err)
	}
	defer s.decodeSlots.Release(1)
	content, err := reencodeImage(data)
	if err != nil {
		return Media{}, err
	}
	return s.Store(ctx, ownerID, purpose, content)
}

// Store saves trusted content unattached. The row precedes the files, so that the cleanup
// finds whatever a failure leaves behind.
func (s *Service) Store(ctx context.Context, ownerID uuid.UUID, purpose api.MediaPurpose, content Content) (Media, error) {
	upload := Media{
		ID:          uuid.New(),
		OwnerID:     &ownerID,
		Purpose:     purpose,
		ContentType: content.ContentType,
		Width:       content.Width,
		Height:      content.Height,
		ExpiresAt:   new(s.clock.Now().Add(unattachedLifetime)),
	}
	if err := s.db.WithContext(ctx).Create(&upload).Error; err != nil {
		return Media{}, fmt.Errorf("insert media: %w", err)
	}
	if err := s.storage.Put(ctx, upload.getFileKey(), content.Data); err != nil {
		return Media{}, fmt.Errorf("store file: %w", err)
	}
	if upload.hasThumbnail() {
		if err := s.storage.Put(ctx, upload.getThumbnailKey(), content.Thumbnail); err != nil {
			return Media{}, fmt.Errorf("store thumbnail: %w", err)
		}
	}
	return upload, nil
}
