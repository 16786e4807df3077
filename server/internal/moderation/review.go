package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/feed"
	"firnline/internal/paging"
)

const defaultPageSize = 20

var (
	errCaseNotFound    = apperror.NotFound("This report no longer exists.")
	errCaseClosed      = apperror.Conflict("case_closed", "This report has already been handled.")
	errNothingToRemove = apperror.InvalidField("action", "Only a post, a comment or a message can be removed.")
	errOwnCase         = apperror.Forbidden("Another moderator must review reports about you or what you posted.")
)

const (
	reportCountColumn = `(SELECT count(*) FROM reports WHERE case_id = report_cases.id) AS report_count`
	reasonsColumn     = `(
		SELECT coalesce(json_agg(reasons), '[]') FROM (
			SELECT reason, count(*) FROM reports WHERE case_id = report_cases.id
			GROUP BY reason ORDER BY count(*) DESC, reason LIMIT 10
		) reasons
	) AS reasons`
)

// ListOpenCases returns a page of the queue, oldest first, without the cases of deleted accounts
// and those about moderatorID.
func (s *Service) ListOpenCases(ctx context.Context, moderatorID uuid.UUID, params api.ListReportCasesParams) (paging.Page[Case], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Case]{}, err
	}
	query := s.db.WithContext(ctx).Model(&Case{}).Select([]string{"report_cases.*", reportCountColumn, reasonsColumn}).
		InnerJoins("ReportedUser").Preload("Post.Photos", feed.OrderPhotos).Preload("Comment").Preload("Message").
		Where("reported_user_id <> ?", moderatorID).
		Where(`report_cases.status = 'open' AND "ReportedUser".deletion_requested_at IS NULL`).
		Order("report_cases.created_at, report_cases.id")
	if after != nil {
		query = query.Where("(report_cases.created_at, report_cases.id) > (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(reportCase Case) paging.TimeKey {
		return paging.TimeKey{Time: reportCase.CreatedAt, ID: reportCase.ID}
	})
}

// ResolveCase applies action and closes the case. It returns a 409 error if the case is closed already,
// and a 403 error if it is about moderatorID.
func (s *Service) ResolveCase(ctx context.Context, moderatorID, caseID uuid.UUID, action api.ReportAction) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reportCase, user, err := lockOpenCase(tx, caseID)
		if err != nil {
			return err
		}
		if user.ID == moderatorID {
			return errOwnCase
		}
		status := statusActioned
		switch action {
		case api.ReportActionDismiss:
			status, err = statusDismissed, restoreContent(tx, reportCase)
		case api.ReportActionRemove:
			err = s.removeAndNotify(tx, reportCase, user)
		case api.ReportActionSuspend:
			err = s.removeAndSuspend(tx, reportCase, user)
		}
		if err != nil {
			return err
		}
		return tx.Model(&Case{ID: caseID}).Update("status", status).Error
	})
}

// lockOpenCase locks the reported user, and then reads the case again for its current status.
func lockOpenCase(tx *gorm.DB, caseID uuid.UUID) (Case, account.User, error) {
	var reportCase Case
	var user account.User
	if err := tx.Take(&reportCase, "id = ?", caseID).Error; err != nil {
		return reportCase, user, database.MapNotFound(err, errCaseNotFound)
	}
	if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", reportCase.ReportedUserID).Error; err != nil {
		return reportCase, user, database.MapNotFound(err, errCaseNotFound)
	}
	err := tx.Take(&reportCase, "status = 'open'").Error
	return reportCase, user, database.MapNotFound(err, errCaseClosed)
}

func restoreContent(tx *gorm.DB, reportCase Case) error {
	if reportCase.PostID == nil {
		return nil
	}
	return feed.RestorePost(tx, *reportCase.PostID)
}

func (s *Service) removeContent(tx *gorm.DB, reportCase Case) error {
	switch reportCase.TargetType {
	case api.ReportTargetTypePost:
		return s.feed.RemovePost(tx, reportCase.TargetID)
	case api.ReportTargetTypeComment:
		return s.feed.RemoveComment(tx, reportCase.TargetID)
	case api.ReportTargetTypeMessage:
		return s.chat.RemoveMessage(tx, reportCase.TargetID)
	default:
		return nil
	}
}

func (s *Service) removeAndNotify(tx *gorm.DB, reportCase Case, user account.User) error {
	if reportCase.TargetType == api.ReportTargetTypeUser {
		return errNothingToRemove
	}
	if err := s.removeContent(tx, reportCase); err != nil {
		return err
	}
	return s.sendMail(tx, user, fmt.Sprintf("Your %s was removed", reportCase.TargetType),
		fmt.Sprintf("A moderator reviewed reports about one of your %ss on Firnline and removed it.", reportCase.TargetType))
}

func (s *Service) removeAndSuspend(tx *gorm.DB, reportCase Case, user account.User) error {
	if err := s.suspendUser(tx, user); err != nil {
		return err
	}
	return s.removeContent(tx, reportCase)
}

// sendMail skips a deleted account, whose address may have signed up again.
func (s *Service) sendMail(tx *gorm.DB, user account.User, subject, body string) error {
	if user.DeletionRequestedAt != nil {
		return nil
	}
	return account.EnqueueMail(tx, s.outbox, user, subject, body)
}
