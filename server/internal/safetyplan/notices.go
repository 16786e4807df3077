package safetyplan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/notifications"
	"firnline/internal/summits"
)

var (
	kindCheckedIn   = newKind("alarm_checked_in", "{actor} checked you in from {subject}, so your alarm is off")
	kindMoved       = newKind("alarm_moved", "Your alarm moved with the {subject} outing")
	kindEnded       = newKind("alarm_ended", "Your alarm for {subject} has ended, so nobody will be alerted")
	kindAlerted     = newKind("alarm_alerted", "Your home contact was told that you are overdue from {subject}")
	kindDeclined    = newKind("home_contact_declined", "Your home contact for {subject} declined, so nobody will be alerted")
	kindMailRefused = newKind("home_contact_unreachable", "The email to your home contact for {subject} was refused, so nobody will be alerted")
)

// newKind uses the account category, whose mail cannot be switched off.
func newKind(name, template string) notifications.Kind {
	return notifications.Kind{Name: name, Category: api.NotificationCategoryAccount, SubjectType: api.NotificationSubjectTypeOuting, Template: template}
}

func (s *Service) notifyClimber(tx *gorm.DB, plan Plan, kind notifications.Kind, actorID uuid.UUID) error {
	var outing plannedOuting
	if err := tx.Joins("Summit").Take(&outing, "outings.id = ?", plan.OutingID).Error; err != nil {
		return fmt.Errorf("query outing of safety plan: %w", err)
	}
	return s.sendNotice(tx, plan, outing.Summit, kind, actorID)
}

// sendNotice names no contact, because a notification outlives the plan.
func (s *Service) sendNotice(tx *gorm.DB, plan Plan, summit summits.Summit, kind notifications.Kind, actorID uuid.UUID) error {
	notice := notifications.Notice{Kind: kind, RecipientIDs: []uuid.UUID{plan.UserID}, ActorID: actorID, SubjectID: plan.OutingID, SubjectName: summit.Name}
	if plan.State == stateArmed && !plan.IsMailRefused && plan.AlarmAt.After(s.Clock.Now()) {
		location, err := time.LoadLocation(summit.TimeZone)
		if err != nil {
			return fmt.Errorf("load summit time zone: %w", err)
		}
		notice.Detail = "Check in by " + formatTime(plan.AlarmAt, location)
	}
	return s.Notifications.Notify(tx, notice)
}
