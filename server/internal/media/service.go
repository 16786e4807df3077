package media

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"syscall"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/ratelimit"
)

const (
	unattachedLifetime = 7 * 24 * time.Hour
	maxBytesPerUser    = 5 << 30
	maxUploadsPerUser  = 20_000
)

var (
	errQuotaReached = apperror.Conflict("limit_reached", "Your account has no room for more photos. Delete some posts to make room.")
	errDiskFull     = apperror.New(http.StatusServiceUnavailable, "unavailable", "Firnline can’t store files right now. Please try again later.")
)

var uploadsPerUser = ratelimit.Rule{Name: "uploads", MaxAttempts: 200, Window: time.Hour}

// Service owns uploads.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	limiter     *ratelimit.Limiter
	storage     Storage
	authorizers map[api.MediaPurpose]Authorizer
	// decodeMemory is weighted in bytes.
	decodeMemory *semaphore.Weighted
}

// NewService returns a Service that authorizes profile photos and certificates.
// authorizers holds the download rules of the other purposes.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, storage Storage, authorizers map[api.MediaPurpose]Authorizer) *Service {
	s := &Service{
		db:           db,
		clock:        clock,
		limiter:      limiter,
		storage:      storage,
		decodeMemory: semaphore.NewWeighted(decodeBudgetBytes),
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
	if err := s.requireQuota(ctx, ownerID); err != nil {
		return Media{}, err
	}
	if contentType == ContentTypePDF {
		return s.Store(ctx, ownerID, purpose, Content{ContentType: contentType, Data: data})
	}

	decodeBytes, err := estimateDecodeBytes(data)
	if err != nil {
		return Media{}, err
	}
	if err := s.decodeMemory.Acquire(ctx, decodeBytes); err != nil {
		return Media{}, fmt.Errorf("wait for %d bytes of decode memory: %w", decodeBytes, err)
	}
	defer s.decodeMemory.Release(decodeBytes)
	content, err := reencodeImage(data)
	if err != nil {
		return Media{}, err
	}
	return s.Store(ctx, ownerID, purpose, content)
}

// Store saves trusted content unattached. The row precedes the files, so that the cleanup
// finds whatever a crash leaves behind.
func (s *Service) Store(ctx context.Context, ownerID uuid.UUID, purpose api.MediaPurpose, content Content) (Media, error) {
	upload := Media{
		ID:          uuid.New(),
		OwnerID:     &ownerID,
		Purpose:     purpose,
		ContentType: content.ContentType,
		Width:       content.Width,
		Height:      content.Height,
		SizeBytes:   len(content.Data) + len(content.Thumbnail),
		ExpiresAt:   new(s.clock.Now().Add(unattachedLifetime)),
	}
	if err := s.db.WithContext(ctx).Create(&upload).Error; err != nil {
		return Media{}, fmt.Errorf("insert media: %w", err)
	}
	if err := s.putFiles(ctx, upload, content); err != nil {
		if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
			err = errors.Join(errDiskFull, err)
		}
		return Media{}, errors.Join(err, s.deleteMatching(context.WithoutCancel(ctx), "id = ?", upload.ID))
	}
	return upload, nil
}

func (s *Service) putFiles(ctx context.Context, upload Media, content Content) error {
	if err := s.storage.Put(ctx, upload.getFileKey(), content.Data); err != nil {
		return fmt.Errorf("store file: %w", err)
	}
	if !upload.hasThumbnail() {
		return nil
	}
	if err := s.storage.Put(ctx, upload.getThumbnailKey(), content.Thumbnail); err != nil {
		return fmt.Errorf("store thumbnail: %w", err)
	}
	return nil
}

// requireQuota returns a 409 error if ownerID's uploads have reached a total. It takes no lock:
// uploadsPerUser bounds what concurrent uploads can add beyond that total.
func (s *Service) requireQuota(ctx context.Context, ownerID uuid.UUID) error {
	var usage struct{ UploadCount, TotalBytes int64 }
	err := s.db.WithContext(ctx).Model(&Media{}).Where("owner_id = ?", ownerID).
		Select("count(*) AS upload_count, coalesce(sum(size_bytes), 0) AS total_bytes").Scan(&usage).Error
	if err != nil {
		return fmt.Errorf("sum uploads of user: %w", err)
	}
	if usage.UploadCount >= maxUploadsPerUser || usage.TotalBytes >= maxBytesPerUser {
		return errQuotaReached
	}
	return nil
}
