package guides

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/media"
	"firnline/internal/notifications"
)

var (
	errApplicationNotFound = apperror.NotFound("This application could not be found.")
	errAlreadyApplied      = apperror.Conflict("already_applied", "You have already applied.")
	errNotVerified         = apperror.Forbidden("Only a verified guide can do this.")
)

// RevokeHook runs in the transaction that revokes a guide's verification.
type RevokeHook func(tx *gorm.DB, guideID uuid.UUID) error

// Service owns guide profiles.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notifications.Service
	onRevoke      RevokeHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, notifications *notifications.Service, onRevoke RevokeHook) *Service {
	return &Service{db: db, clock: clock, notifications: notifications, onRevoke: onRevoke}
}

func queryApplications(db *gorm.DB) *gorm.DB {
	return db.Model(&Application{}).InnerJoins("User").Joins("Certificate").Scopes(account.WhereActiveAs("User"))
}

// GetApplication returns the application of userID, or a 404 error. It checks no permission.
func (s *Service) GetApplication(ctx context.Context, userID uuid.UUID) (Application, error) {
	var row Application
	err := queryApplications(s.db.WithContext(ctx)).Take(&row, "user_id = ?", userID).Error
	return row, database.MapNotFound(err, errApplicationNotFound)
}

// lockProfile locks the user first, which also serializes a first application.
func lockProfile(tx *gorm.DB, userID uuid.UUID) (Profile, error) {
	if err := account.LockAnyUser(tx, userID); err != nil {
		return Profile{}, err
	}
	var profile Profile
	err := tx.Clauses(database.ForUpdate).Take(&profile, "user_id = ?", userID).Error
	return profile, database.MapNotFound(err, errApplicationNotFound)
}

// LockVerified locks the user and the profile of a verified guide, or returns a 403 or 404 error.
func LockVerified(tx *gorm.DB, guideID uuid.UUID) (Profile, error) {
	profile, err := lockProfile(tx, guideID)
	if err == nil && profile.Status != api.GuideStatusVerified {
		return Profile{}, errNotVerified
	}
	return profile, err
}

// LockProfile locks the guide's profile alone, which excludes LockBookable until tx ends.
func LockProfile(tx *gorm.DB, guideID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Select("user_id").Find(&[]Profile{}, "user_id = ?", guideID).Error
}

// IsVerified reports whether userID is a verified guide. A moderator can be one, so the role does not tell.
func IsVerified(db *gorm.DB, userID uuid.UUID) (bool, error) {
	return database.Exists(db.Model(&Profile{}).Where("user_id = ? AND status = 'verified'", userID))
}

// Apply stores a first application, or one that follows a rejection or revocation, and notifies
// the moderators. A pending application cannot be replaced.
func (s *Service) Apply(ctx context.Context, userID uuid.UUID, submission api.GuideApplicationSubmission) (Application, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		previous, err := lockProfile(tx, userID)
		if err != nil && !errors.Is(err, errApplicationNotFound) {
			return err
		}
		isSameCertificate := api.GetOrDefault(previous.CertificateID, uuid.Nil) == submission.CertificateID
		if previous.Status == api.GuideStatusPending && isSameCertificate {
			return nil
		}
		if previous.Status == api.GuideStatusPending || previous.Status == api.GuideStatusVerified {
			return errAlreadyApplied
		}
		if _, err := media.Attach(tx, userID, api.MediaPurposeCertificate, submission.CertificateID); err != nil {
			return err
		}
		if previous.CertificateID != nil && !isSameCertificate {
			if err := media.Detach(tx, *previous.CertificateID); err != nil {
				return fmt.Errorf("detach previous certificate: %w", err)
			}
		}
		profile := Profile{UserID: userID, CertificateID: &submission.CertificateID, Status: api.GuideStatusPending, SubmittedAt: s.clock.Now()}
		profile.setPublicFields(submission.Profile)
		// A review identifies the application by SubmittedAt, so a new one must differ at the stored precision.
		if earliest := previous.SubmittedAt.Add(time.Microsecond); profile.SubmittedAt.Before(earliest) {
			profile.SubmittedAt = earliest
		}
		if err := tx.Save(&profile).Error; err != nil {
			return fmt.Errorf("store application: %w", err)
		}
		return s.notifyModerators(tx, profile)
	})
	if err != nil {
		return Application{}, err
	}
	return s.GetApplication(ctx, userID)
}

// UpdateProfile sets the fields in patch on the profile of a verified guide.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, patch api.GuideProfilePatch) (Application, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		profile, err := LockVerified(tx, userID)
		if err != nil {
			return err
		}
		profile.applyPatch(patch)
		return tx.Save(&profile).Error
	})
	if err != nil {
		return Application{}, err
	}
	return s.GetApplication(ctx, userID)
}
