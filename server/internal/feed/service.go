package feed

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/media"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
	"firnline/internal/summits"
)

var (
	// ErrPostNotFound answers a post that is unknown, deleted or hidden from the caller.
	ErrPostNotFound = apperror.NotFound("This post is no longer available.")

	errUnknownSummit    = apperror.InvalidField("summitId", "Choose a summit from the list.")
	errForeignOuting    = apperror.InvalidField("outingId", "Choose an outing that you were on.")
	errOutingSummit     = apperror.InvalidField("outingId", "This outing went to another summit.")
	errOutingNotClimbed = apperror.InvalidField("outingId", "Choose an outing that has taken place.")
	errPhotoInUse       = apperror.InvalidField("photoIds", "One of these photos is already in a post.")
)

// DeleteHook runs in the transaction that deletes a post or a comment, under its author's row lock.
type DeleteHook func(tx *gorm.DB, targetType api.ReportTargetType, targetID uuid.UUID) error

// Service owns posts, likes and comments.
type Service struct {
	db            *gorm.DB
	limiter       *ratelimit.Limiter
	hub           *realtime.Hub
	notifications *notifications.Service
	onDelete      DeleteHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, hub *realtime.Hub, notifications *notifications.Service, onDelete DeleteHook) *Service {
	return &Service{db: db, limiter: limiter, hub: hub, notifications: notifications, onDelete: onDelete}
}

// CreatePost stores a post and attaches its photos. A repeat returns the stored post, or
// ErrPostNotFound if it is deleted or another user's.
func (s *Service) CreatePost(ctx context.Context, authorID uuid.UUID, request api.PostCreate) (Detail, error) {
	post := Post{ID: request.ID, AuthorID: authorID, Caption: strings.TrimSpace(request.Caption)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		summit, err := summits.FindVisible(tx, authorID, request.SummitID)
		if errors.Is(err, summits.ErrNotFound) {
			return errUnknownSummit
		}
		if err != nil {
			return err
		}
		post.SummitID = summit.ID
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&post)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if request.OutingID != nil {
			if err := linkOuting(tx, post, *request.OutingID); err != nil {
				return err
			}
		}
		return attachPhotos(tx, post, request.PhotoIds)
	})
	if err != nil {
		return Detail{}, err
	}
	detail, err := s.GetPost(ctx, authorID, post.ID)
	if err == nil && detail.AuthorID != authorID {
		return Detail{}, ErrPostNotFound
	}
	return detail, err
}

func linkOuting(tx *gorm.DB, post Post, outingID uuid.UUID) error {
	var outing outings.Outing
	err := tx.Scopes(outings.WhereParticipant(post.AuthorID)).Take(&outing, "outings.id = ?", outingID).Error
	switch {
	case err != nil:
		return database.MapNotFound(err, errForeignOuting)
	case outing.SummitID != post.SummitID:
		return errOutingSummit
	case outing.Status == api.OutingStatusCancelled || outing.StartAt.After(tx.NowFunc()):
		return errOutingNotClimbed
	}
	return tx.Model(&post).Update("outing_id", outingID).Error
}

func attachPhotos(tx *gorm.DB, post Post, mediaIDs []uuid.UUID) error {
	if _, err := media.Attach(tx, post.AuthorID, api.MediaPurposePost, mediaIDs...); err != nil {
		return err
	}
	photos := make([]Photo, len(mediaIDs))
	for position, mediaID := range mediaIDs {
		photos[position] = Photo{MediaID: mediaID, PostID: post.ID, Position: position}
	}
	err := tx.Create(&photos).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errPhotoInUse
	}
	return err
}

// DeletePost succeeds for a deleted or unknown post, and returns ErrPostNotFound for another user's.
func (s *Service) DeletePost(ctx context.Context, authorID, postID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, authorID); err != nil {
			return err
		}
		var post Post
		if err := tx.Take(&post, "id = ?", postID).Error; err != nil {
			return database.MapNotFound(err, nil)
		}
		if post.AuthorID != authorID {
			return ErrPostNotFound
		}
		return s.RemovePost(tx, postID)
	})
}

// RemovePost erases a post's content, likes and comments. tx must hold the author's row lock.
func (s *Service) RemovePost(tx *gorm.DB, postID uuid.UUID) error {
	changes := database.Changes{"deleted_at": tx.NowFunc(), "caption": "", "outing_id": nil}
	if err := tx.Model(&Post{ID: postID}).Updates(changes).Error; err != nil {
		return fmt.Errorf("delete post: %w", err)
	}
	var mediaIDs []uuid.UUID
	if err := tx.Model(&Photo{}).Where("post_id = ?", postID).Pluck("media_id", &mediaIDs).Error; err != nil {
		return fmt.Errorf("list photos: %w", err)
	}
	if err := media.Detach(tx, mediaIDs...); err != nil {
		return fmt.Errorf("detach photos: %w", err)
	}
	for _, model := range []any{&Photo{}, &Like{}, &Comment{}} {
		if err := tx.Unscoped().Delete(model, "post_id = ?", postID).Error; err != nil {
			return fmt.Errorf("delete rows of %T: %w", model, err)
		}
	}
	return s.onDelete(tx, api.ReportTargetTypePost, postID)
}

// HidePost hides a post from everyone but its author.
func HidePost(tx *gorm.DB, postID uuid.UUID) error {
	return tx.Model(&Post{ID: postID}).Where("hidden_at IS NULL").Update("hidden_at", tx.NowFunc()).Error
}

// RestorePost undoes HidePost. The post of an inactive account stays invisible.
func RestorePost(tx *gorm.DB, postID uuid.UUID) error {
	return tx.Model(&Post{ID: postID}).Update("hidden_at", nil).Error
}

// SetLike is idempotent. It returns the post, or ErrPostNotFound.
func (s *Service) SetLike(ctx context.Context, userID, postID uuid.UUID, isLiked bool) (Detail, error) {
	db := s.db.WithContext(ctx)
	post, err := findVisiblePost(db, userID, postID)
	if err != nil {
		return Detail{}, err
	}
	like := Like{PostID: postID, UserID: userID}
	if isLiked {
		err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&like).Error
	} else {
		err = db.Delete(&like).Error
	}
	if err != nil {
		return Detail{}, fmt.Errorf("set like: %w", err)
	}
	s.publishPostChange(db, post, userID)
	return s.GetPost(ctx, userID, postID)
}

// publishPostChange tells a post's author that actorID has changed its likes or comments.
func (s *Service) publishPostChange(tx *gorm.DB, post Post, actorID uuid.UUID) {
	if actorID != post.AuthorID {
		s.hub.Publish(tx, []uuid.UUID{post.AuthorID}, realtime.Event{Type: "post_changed", Data: api.PostReference{PostID: post.ID}})
	}
}
