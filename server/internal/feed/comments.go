package feed

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/notifications"
	"firnline/internal/paging"
	"firnline/internal/ratelimit"
)

const defaultCommentPageSize = 30

var (
	// ErrCommentNotFound answers a comment that is deleted or another user's.
	ErrCommentNotFound = apperror.NotFound("This comment is no longer available.")

	commentsPerUser = ratelimit.Rule{Name: "comments", MaxAttempts: 60, Window: 10 * time.Minute}

	postCommented = notifications.Kind{
		Name:        "post_commented",
		Category:    api.NotificationCategoryComments,
		SubjectType: api.NotificationSubjectTypePost,
		Template:    "{actor} commented on your climb of {subject}",
	}
)

func queryVisibleComments(db *gorm.DB, viewerID, postID uuid.UUID) *gorm.DB {
	return db.Model(&Comment{}).InnerJoins("Author").
		Where("comments.post_id = ?", postID).Where(isCommentVisible, sql.Named("viewer", viewerID))
}

// ListComments returns a page of a visible post's comments, newest first.
func (s *Service) ListComments(ctx context.Context, viewerID, postID uuid.UUID, params api.ListCommentsParams) (paging.Page[Comment], error) {
	db := s.db.WithContext(ctx)
	if _, err := findVisiblePost(db, viewerID, postID); err != nil {
		return paging.Page[Comment]{}, err
	}
	query, err := orderNewestFirst(queryVisibleComments(db, viewerID, postID), "comments", params.Cursor)
	if err != nil {
		return paging.Page[Comment]{}, err
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultCommentPageSize), func(comment Comment) paging.TimeKey {
		return paging.TimeKey{Time: comment.CreatedAt, ID: comment.ID}
	})
}

// CreateComment stores a comment and notifies the post's author. A repeat returns the stored
// comment, or ErrCommentNotFound if it is deleted or another user's.
func (s *Service) CreateComment(ctx context.Context, authorID, postID uuid.UUID, request api.CommentCreate) (Comment, error) {
	if err := s.limiter.Consume(ctx, commentsPerUser, authorID.String()); err != nil {
		return Comment{}, err
	}
	post, err := s.GetPost(ctx, authorID, postID)
	if err != nil {
		return Comment{}, err
	}
	db := s.db.WithContext(ctx)
	err = db.Transaction(func(tx *gorm.DB) error {
		comment := Comment{ID: request.ID, PostID: postID, AuthorID: authorID, Body: strings.TrimSpace(request.Body)}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&comment)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		s.publishPostChange(tx, post.Post, authorID)
		return s.notifications.Notify(tx, notifications.Notice{
			Kind: postCommented, RecipientIDs: []uuid.UUID{post.AuthorID}, ActorID: authorID, SubjectID: postID, SubjectName: post.Summit.Name,
		})
	})
	if err != nil {
		return Comment{}, fmt.Errorf("insert comment: %w", err)
	}
	var comment Comment
	err = queryVisibleComments(db, authorID, postID).Take(&comment, "comments.id = ? AND comments.author_id = ?", request.ID, authorID).Error
	return comment, database.MapNotFound(err, ErrCommentNotFound)
}

// DeleteComment succeeds for a deleted or unknown comment. It returns ErrCommentNotFound unless
// userID wrote the comment or its post.
func (s *Service) DeleteComment(ctx context.Context, userID, commentID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var comment Comment
		if err := tx.Take(&comment, "id = ?", commentID).Error; err != nil {
			return database.MapNotFound(err, nil)
		}
		var post Post
		if err := tx.Take(&post, "id = ?", comment.PostID).Error; err != nil {
			return database.MapNotFound(err, nil)
		}
		if userID != comment.AuthorID && userID != post.AuthorID {
			return ErrCommentNotFound
		}
		if err := account.LockAnyUser(tx, comment.AuthorID); err != nil {
			return err
		}
		s.publishPostChange(tx, post, userID)
		return s.RemoveComment(tx, commentID)
	})
}

// RemoveComment erases a comment's text. tx must hold the author's row lock.
func (s *Service) RemoveComment(tx *gorm.DB, commentID uuid.UUID) error {
	if err := tx.Model(&Comment{ID: commentID}).Updates(database.Changes{"deleted_at": tx.NowFunc(), "body": ""}).Error; err != nil {
		return fmt.Errorf("delete comment: %w", err)
	}
	return s.onDelete(tx, api.ReportTargetTypeComment, commentID)
}
