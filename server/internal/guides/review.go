package guides

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/notifications"
	"firnline/internal/paging"
)

var (
	errOwnApplication  = apperror.Forbidden("Another moderator has to review your application.")
	errReasonRequired  = apperror.InvalidField("reason", "Give a reason. The applicant will see it.")
	errAlreadyReviewed = apperror.Conflict("already_reviewed", "This application has changed since you opened it.")
)

// transition is the effect of a moderator's decision.
type transition struct {
	from, to api.GuideStatus
	role     api.Role
	kind     notifications.Kind
}

var transitions = map[api.GuideDecision]transition{
	api.GuideDecisionVerify: {
		from: api.GuideStatusPending, to: api.GuideStatusVerified, role: api.RoleGuide,
		kind: newKind("guide_verified", "You are now a verified guide"),
	},
	api.GuideDecisionReject: {
		from: api.GuideStatusPending, to: api.GuideStatusRejected, role: api.RoleClimber,
		kind: newKind("guide_rejected", "Your guide application was not accepted"),
	},
	api.GuideDecisionRevoke: {
		from: api.GuideStatusVerified, to: api.GuideStatusRevoked, role: api.RoleClimber,
		kind: newKind("guide_revoked", "Your guide verification was withdrawn"),
	},
}

func newKind(name, template string) notifications.Kind {
	return notifications.Kind{
		Name: name, Category: api.NotificationCategoryAccount, SubjectType: api.NotificationSubjectTypeGuideApplication, Template: template,
	}
}

// submittedKind has the certificate as its subject, since the notification outlives the applicant's account.
var submittedKind = notifications.Kind{
	Name: "guide_applied", Category: api.NotificationCategoryAccount, SubjectType: api.NotificationSubjectTypeGuideReview,
	Template: "{actor} applied as a guide",
}

func (s *Service) notifyModerators(tx *gorm.DB, application Profile) error {
	var moderatorIDs []uuid.UUID
	// The first condition selects the partial index users_guide_name_idx.
	err := tx.Model(&account.User{}).Scopes(account.WhereActive).Where("role <> 'climber' AND role = 'moderator'").Pluck("id", &moderatorIDs).Error
	if err != nil {
		return fmt.Errorf("query moderators: %w", err)
	}
	return s.notifications.Notify(tx, notifications.Notice{
		Kind: submittedKind, RecipientIDs: moderatorIDs, ActorID: application.UserID, SubjectID: *application.CertificateID,
	})
}

// ListApplications returns a page of the applications with a status, oldest first.
func (s *Service) ListApplications(ctx context.Context, params api.ListGuideApplicationsParams) (paging.Page[Application], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Application]{}, err
	}
	query := queryApplications(s.db.WithContext(ctx)).Where("status = ?", params.Status).Order("submitted_at, user_id")
	if after != nil {
		query = query.Where("(submitted_at, user_id) > (?, ?)", after.Time, after.ID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(row Application) paging.TimeKey {
		return paging.TimeKey{Time: row.SubmittedAt, ID: row.UserID}
	})
}

// Review applies a moderator's decision to the application of review.SubmittedAt. A repeat changes nothing.
func (s *Service) Review(ctx context.Context, moderatorID, applicantID uuid.UUID, review api.GuideReview) (Application, error) {
	if moderatorID == applicantID {
		return Application{}, errOwnApplication
	}
	var reason string
	if review.Decision != api.GuideDecisionVerify {
		if reason = strings.TrimSpace(api.GetOrDefault(review.Reason, "")); reason == "" {
			return Application{}, errReasonRequired
		}
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.applyTransition(tx, applicantID, review.SubmittedAt, transitions[review.Decision], reason)
	})
	if err != nil {
		return Application{}, err
	}
	return s.GetApplication(ctx, applicantID)
}

func (s *Service) applyTransition(tx *gorm.DB, applicantID uuid.UUID, submittedAt time.Time, change transition, reason string) error {
	profile, err := lockProfile(tx, applicantID)
	switch {
	case err != nil:
		return err
	case !profile.SubmittedAt.Equal(submittedAt):
		return errAlreadyReviewed
	case profile.Status == change.to:
		return nil
	case profile.Status != change.from:
		return errAlreadyReviewed
	}
	profile.Status, profile.RejectionReason = change.to, reason
	if err := tx.Save(&profile).Error; err != nil {
		return fmt.Errorf("set guide status to %s: %w", change.to, err)
	}
	// A moderator who also guides stays a moderator.
	err = tx.Model(&account.User{ID: applicantID}).Where("role <> ?", api.RoleModerator).Update("role", change.role).Error
	if err != nil {
		return fmt.Errorf("set role to %s: %w", change.role, err)
	}
	if change.from == api.GuideStatusVerified {
		if err := s.onRevoke(tx, applicantID); err != nil {
			return err
		}
	}
	return s.notifications.Notify(tx, notifications.Notice{
		Kind: change.kind, RecipientIDs: []uuid.UUID{applicantID}, SubjectID: applicantID, Detail: reason,
	})
}
