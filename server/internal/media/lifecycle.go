package media

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

const (
	deleteBatchSize = 200
	missingMessage  = "This upload is no longer available. Add it again."
)

// Attach keeps uploads from expiring, and returns them in the order of mediaIDs. If one is expired,
// another user's or for another purpose, it returns a 422 media_missing with those ids as fields.
func Attach(tx *gorm.DB, ownerID uuid.UUID, purpose api.MediaPurpose, mediaIDs ...uuid.UUID) ([]Media, error) {
	var attached []Media
	err := tx.Model(&attached).Clauses(clause.Returning{}).
		Where("id IN ? AND owner_id = ? AND purpose = ?", mediaIDs, ownerID, purpose).
		Where("expires_at IS NULL OR expires_at > ?", tx.NowFunc()).
		Update("expires_at", nil).Error
	if err != nil {
		return nil, fmt.Errorf("attach media: %w", err)
	}
	var uploads []Media
	missingFields := map[string]string{}
	for _, mediaID := range mediaIDs {
		if index := slices.IndexFunc(attached, func(upload Media) bool { return upload.ID == mediaID }); index >= 0 {
			uploads = append(uploads, attached[index])
		} else {
			missingFields[mediaID.String()] = missingMessage
		}
	}
	if len(missingFields) > 0 {
		return nil, &apperror.Error{Status: http.StatusUnprocessableEntity, Code: "media_missing", Message: missingMessage, Fields: missingFields}
	}
	return uploads, nil
}

// Detach expires uploads at once. The next DeleteExpired removes their rows and files.
func Detach(tx *gorm.DB, mediaIDs ...uuid.UUID) error {
	return tx.Model(&Media{}).Where("id IN ?", mediaIDs).Update("expires_at", tx.NowFunc()).Error
}

// DeleteExpired removes the uploads that have expired or whose owner was purged.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.deleteMatching(ctx, "expires_at <= ? OR owner_id IS NULL", s.clock.Now())
}

// DeleteUserFiles removes all uploads of a user. It resumes if it was interrupted.
func (s *Service) DeleteUserFiles(ctx context.Context, userID uuid.UUID) error {
	return s.deleteMatching(ctx, "owner_id = ?", userID)
}

func (s *Service) deleteMatching(ctx context.Context, condition string, argument any) error {
	for {
		var uploads []Media
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
				Where(condition, argument).Limit(deleteBatchSize).Find(&uploads).Error
			if err != nil || len(uploads) == 0 {
				return err
			}
			if err := s.deleteFiles(ctx, uploads); err != nil {
				return err
			}
			return tx.Delete(&uploads).Error
		})
		if err != nil || len(uploads) == 0 {
			return err
		}
	}
}

func (s *Service) deleteFiles(ctx context.Context, uploads []Media) error {
	for _, upload := range uploads {
		for _, key := range []string{upload.getFileKey(), upload.getThumbnailKey()} {
			if err := s.storage.Delete(ctx, key); err != nil {
				return fmt.Errorf("delete file %s: %w", key, err)
			}
		}
	}
	return nil
}
