package safetyplan

import (
	"context"
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/outings"
)

// Save sets userID's contact and arms the alarm. The same address keeps its page, and gets no second
// mail. Another address gets a new page, and the previous contact is told that their alarm has ended.
func (s *Service) Save(ctx context.Context, userID, outingID uuid.UUID, request api.SafetyPlanSave) (Plan, error) {
	contact, err := parseContact(request)
	if err != nil {
		return Plan{}, err
	}
	if err := s.authorizeSave(ctx, userID, outingID, &contact.ContactEmail); err != nil {
		return Plan{}, err
	}
	var plan Plan
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		outing, err := lockForSave(tx, userID, outingID)
		if err != nil {
			return err
		}
		if plan, err = s.preparePlan(tx, userID, outing, contact, api.GetOrDefault(request.Note, "")); err != nil {
			return err
		}
		return s.armPlan(tx, &plan, request.AlarmAt)
	})
	return plan, err
}

// Update is Save for the fields of patch. It returns a 409 error unless the alarm is armed, so an
// edit never undoes a check-in. Without patch.AlarmAt the alarm keeps its time, also after it has gone off.
func (s *Service) Update(ctx context.Context, userID, outingID uuid.UUID, patch api.SafetyPlanPatch) (Plan, error) {
	if err := s.authorizeSave(ctx, userID, outingID, patch.ContactEmail); err != nil {
		return Plan{}, err
	}
	var plan Plan
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		outing, err := lockForSave(tx, userID, outingID)
		if err != nil {
			return err
		}
		stored, err := lockArmedPlan(tx, userID, outingID)
		if err != nil {
			return err
		}
		contact, err := patchContact(stored.Contact, patch)
		if err != nil {
			return err
		}
		if plan, err = s.preparePlan(tx, userID, outing, contact, api.GetOrDefault(patch.Note, stored.Note)); err != nil {
			return err
		}
		if patch.AlarmAt == nil && plan.ID == stored.ID {
			return s.storePlan(tx, &plan)
		}
		return s.armPlan(tx, &plan, api.GetOrDefault(patch.AlarmAt, stored.AlarmAt))
	})
	return plan, err
}

// authorizeSave returns a 403 error if userID is unverified, and a 429 error if userID saves too often or mails too many trip plans.
// contactEmail is nil if the save keeps the address.
func (s *Service) authorizeSave(ctx context.Context, userID, outingID uuid.UUID, contactEmail *string) error {
	db := s.DB.WithContext(ctx)
	if err := account.RequireVerifiedEmail(db, userID); err != nil {
		return err
	}
	if err := s.Limiter.Consume(ctx, saveRule, userID.String()); err != nil || contactEmail == nil {
		return err
	}
	isCurrentContact, err := database.Exists(db.Model(&Plan{}).
		Where("outing_id = ? AND user_id = ? AND contact_email = ? AND NOT is_removed", outingID, userID, account.NormalizeEmail(*contactEmail)))
	if err != nil || isCurrentContact {
		return err
	}
	return s.Limiter.Consume(ctx, newContactRule, userID.String())
}

// lockForSave locks the user and the outing. It returns a 409 error if the outing is cancelled.
func lockForSave(tx *gorm.DB, userID, outingID uuid.UUID) (plannedOuting, error) {
	if err := account.LockUser(tx, userID); err != nil {
		return plannedOuting{}, err
	}
	detail, err := outings.LockAsParticipant(tx, userID, outingID)
	if err != nil {
		return plannedOuting{}, err
	}
	if detail.Status == api.OutingStatusCancelled {
		return plannedOuting{}, outings.ErrClosed
	}
	return plannedOuting{Outing: detail.Outing, Summit: detail.Summit}, nil
}

// preparePlan remembers contact, and returns userID's plan with contact, note and the outing's current preview. The caller stores it.
func (s *Service) preparePlan(tx *gorm.DB, userID uuid.UUID, outing plannedOuting, contact Contact, note string) (Plan, error) {
	plan, err := s.replacePlan(tx, userID, outing.ID, contact.ContactEmail)
	if err != nil {
		return Plan{}, err
	}
	plan.Outing, plan.Contact, plan.Note, plan.IsMailRefused = outing, contact, strings.TrimSpace(note), false
	if plan.Preview, err = loadPreview(tx, outing.Outing); err != nil {
		return Plan{}, err
	}
	// The page has told the contact that the climber is down, so a new alarm is announced.
	plan.IsMoveUnannounced = plan.IsMoveUnannounced || plan.State == stateCheckedIn
	return plan, tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&homeContact{UserID: userID, Contact: contact}).Error
}

// replacePlan returns the user's plan if it has contactEmail. Otherwise it removes that plan and returns a new, unsaved one.
func (s *Service) replacePlan(tx *gorm.DB, userID, outingID uuid.UUID, contactEmail string) (Plan, error) {
	plans, err := lockPlans(tx, "outing_id = ? AND user_id = ?", outingID, userID)
	if err != nil {
		return Plan{}, err
	}
	result := Plan{ID: uuid.New(), OutingID: outingID, UserID: userID, PageToken: rand.Text()}
	for _, plan := range plans {
		switch {
		case plan.ContactEmail == contactEmail && plan.State == stateDeclined:
			return Plan{}, errContactDeclined
		case plan.IsRemoved:
		case plan.ContactEmail == contactEmail:
			result = plan
		default:
			if err := s.removePlan(tx, &plan); err != nil {
				return Plan{}, err
			}
		}
	}
	return result, nil
}
