package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/chat"
	"firnline/internal/database"
	"firnline/internal/feed"
	"firnline/internal/mail"
	"firnline/internal/pages"
	"firnline/internal/ratelimit"
)

// hideThreshold is the number of reporters that hides a post.
const hideThreshold = 3

var (
	errSelfReport = apperror.Invalid("You can't report yourself or what you posted.", nil)

	reportsPerUser = ratelimit.Rule{Name: "reports", MaxAttempts: 30, Window: 10 * time.Minute}
)

// Service owns reports and suspensions.
type Service struct {
	db           *gorm.DB
	limiter      *ratelimit.Limiter
	feed         *feed.Service
	chat         *chat.Service
	outbox       *mail.Outbox
	publicURL    pages.PublicURL
	withdrawUser account.WithdrawFunc
}

// NewService returns a Service.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, feed *feed.Service, chat *chat.Service, outbox *mail.Outbox, publicURL pages.PublicURL, withdrawUser account.WithdrawFunc) *Service {
	return &Service{db: db, limiter: limiter, feed: feed, chat: chat, outbox: outbox, publicURL: publicURL, withdrawUser: withdrawUser}
}

// CreateReport adds a report to the target's open case, or to a new one, and hides a post at hideThreshold reporters.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, request api.ReportCreate) error {
	if err := s.limiter.Consume(ctx, reportsPerUser, reporterID.String()); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reportedUserID, err := lockReportedUser(tx, reporterID, request)
		if err != nil {
			return err
		}
		if reportedUserID == reporterID {
			return errSelfReport
		}
		reportCase, err := findOrOpenCase(tx, reportedUserID, request)
		if err != nil {
			return fmt.Errorf("open case: %w", err)
		}
		report := Report{CaseID: reportCase.ID, ReporterID: reporterID, Reason: strings.TrimSpace(request.Reason)}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report).Error; err != nil {
			return fmt.Errorf("insert report: %w", err)
		}
		return hidePostAtThreshold(tx, reportCase)
	})
}

// lockReportedUser locks the target or its author. It reads the target again under the lock,
// so that no case opens for content that was deleted meanwhile.
func lockReportedUser(tx *gorm.DB, reporterID uuid.UUID, request api.ReportCreate) (uuid.UUID, error) {
	userID, err := findReportedUserID(tx, reporterID, request)
	if err != nil {
		return uuid.Nil, err
	}
	if err := account.LockAnyUser(tx, userID); err != nil {
		return uuid.Nil, err
	}
	return findReportedUserID(tx, reporterID, request)
}

func findReportedUserID(tx *gorm.DB, reporterID uuid.UUID, request api.ReportCreate) (uuid.UUID, error) {
	switch request.TargetType {
	case api.ReportTargetTypePost:
		var post feed.Post
		err := tx.Take(&post, "id = ?", request.TargetID).Error
		return post.AuthorID, database.MapNotFound(err, feed.ErrPostNotFound)
	case api.ReportTargetTypeComment:
		var comment feed.Comment
		err := tx.Take(&comment, "id = ?", request.TargetID).Error
		return comment.AuthorID, database.MapNotFound(err, feed.ErrCommentNotFound)
	case api.ReportTargetTypeMessage:
		message, err := chat.FindReportableMessage(tx, reporterID, request.TargetID)
		return message.AuthorID, err
	default:
		return request.TargetID, nil
	}
}

func queryOpenCase(tx *gorm.DB, targetType api.ReportTargetType, targetID uuid.UUID) *gorm.DB {
	return tx.Model(&Case{}).Where("status = 'open' AND target_type = ? AND target_id = ?", targetType, targetID)
}

func findOrOpenCase(tx *gorm.DB, reportedUserID uuid.UUID, request api.ReportCreate) (Case, error) {
	var openCase Case
	result := queryOpenCase(tx, request.TargetType, request.TargetID).Find(&openCase)
	if result.Error != nil || result.RowsAffected > 0 {
		return openCase, result.Error
	}
	newCase := Case{ID: uuid.New(), TargetType: request.TargetType, ReportedUserID: reportedUserID, Status: statusOpen}
	switch request.TargetType {
	case api.ReportTargetTypePost:
		newCase.PostID = &request.TargetID
	case api.ReportTargetTypeComment:
		newCase.CommentID = &request.TargetID
	case api.ReportTargetTypeMessage:
		newCase.MessageID = &request.TargetID
	}
	return newCase, tx.Create(&newCase).Error
}

// hidePostAtThreshold leaves out the reporters of dismissed cases, so that they cannot hide a restored post again.
func hidePostAtThreshold(tx *gorm.DB, reportCase Case) error {
	if reportCase.PostID == nil {
		return nil
	}
	var reporterCount int64
	err := tx.Model(&Report{}).
		Where("case_id = ? AND NOT EXISTS (SELECT FROM inactive_users WHERE id = reporter_id)", reportCase.ID).
		Where(`reporter_id NOT IN (
			SELECT reporter_id FROM reports JOIN report_cases ON report_cases.id = case_id WHERE post_id = ? AND status = ?
		)`, reportCase.PostID, statusDismissed).
		Count(&reporterCount).Error
	if err != nil || reporterCount < hideThreshold {
		return err
	}
	return feed.HidePost(tx, *reportCase.PostID)
}

// CloseCase is the feed.DeleteHook that takes deleted content out of the queue.
func CloseCase(tx *gorm.DB, targetType api.ReportTargetType, targetID uuid.UUID) error {
	return queryOpenCase(tx, targetType, targetID).Update("status", statusActioned).Error
}
