package safetyplan

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/jobs"
	"firnline/internal/mail"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/pages"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
)

const (
	maxAlarmDelay = api.MaxAlarmDelayDays * 24 * time.Hour
	// minLateExtension bounds the mail that extensions cause. A rate limit would delay a check-in queued behind one.
	minLateExtension = 15 * time.Minute
	retention        = 7 * 24 * time.Hour
)

var (
	errContactDeclined   = apperror.InvalidField("contactEmail", "This person declined for this outing. Choose someone else.")
	errAlarmNotInFuture  = apperror.InvalidField("alarmAt", "Choose a time in the future.")
	errAlarmBeforeStart  = apperror.InvalidField("alarmAt", "Choose a time after the outing starts.")
	errAlarmTooLate      = apperror.InvalidField("alarmAt", fmt.Sprintf("Choose a time within %d days of the outing's last day.", api.MaxAlarmDelayDays))
	errExtensionTooShort = apperror.InvalidField("alarmAt", "Your alarm has gone off. Choose a time at least 15 minutes from now.")
	errNotArmed          = apperror.Conflict("alarm_not_set", "No alarm is set for this outing.")
	errNotStarted        = apperror.Conflict("outing_not_started", "You can check in once the outing has started.")

	saveRule = ratelimit.Rule{Name: "safety-plan-save", MaxAttempts: 20, Window: time.Hour}
	// newContactRule counts the saves that mail a new trip plan.
	newContactRule = ratelimit.Rule{Name: "safety-plan-contact", MaxAttempts: 15, Window: 24 * time.Hour}
)

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Limiter       *ratelimit.Limiter
	Queue         *jobs.Queue
	MailSender    mail.Sender
	Hub           *realtime.Hub
	Notifications *notifications.Service
	Outings       *outings.Service
	PublicURL     pages.PublicURL
}

// Service owns safety plans. A change locks the outing, if it needs to, before the plans.
type Service struct {
	Dependencies
}

// NewService returns a Service and registers its job.
func NewService(dependencies Dependencies) *Service {
	s := &Service{dependencies}
	jobs.Register(s.Queue, deliverJobKind, s.deliverMail)
	return s
}

// GetOverview returns userID's plans, soonest alarm first.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (Overview, error) {
	db := s.DB.WithContext(ctx)
	overview := Overview{PartnerAlarmOutingIDs: []uuid.UUID{}}
	err := db.Joins("Outing").Joins("Outing.Summit").Order("alarm_at, safety_plans.id").
		Find(&overview.Plans, "user_id = ? AND NOT is_removed", userID).Error
	if err != nil {
		return Overview{}, fmt.Errorf("list safety plans: %w", err)
	}
	for index := range overview.Plans {
		if err := markOutdatedPreview(db, &overview.Plans[index]); err != nil {
			return Overview{}, err
		}
	}
	var remembered []homeContact
	if err := db.Find(&remembered, "user_id = ?", userID).Error; err != nil {
		return Overview{}, fmt.Errorf("query home contact: %w", err)
	}
	if len(remembered) > 0 {
		overview.RememberedContact = &remembered[0].Contact
	}
	err = db.Model(&Plan{}).Joins("JOIN participations USING (outing_id)").Scopes(outings.WhereAccepted).
		Where("participations.user_id = ? AND safety_plans.user_id <> ? AND state = ? AND NOT is_mail_refused", userID, userID, stateArmed).
		Distinct().Order("outing_id").Pluck("outing_id", &overview.PartnerAlarmOutingIDs).Error
	return overview, err
}

// armPlan needs plan.Outing. It returns a 422 error if alarmAt is out of range.
func (s *Service) armPlan(tx *gorm.DB, plan *Plan, alarmAt time.Time) error {
	now := s.Clock.Now()
	switch {
	case !alarmAt.After(now):
		return errAlarmNotInFuture
	case !alarmAt.After(plan.Outing.StartAt):
		return errAlarmBeforeStart
	case alarmAt.After(plan.Outing.EndsAt.Add(maxAlarmDelay)):
		return errAlarmTooLate
	}
	plan.State, plan.AlarmAt, plan.ArmedAt, plan.CheckedInAt = stateArmed, alarmAt.UTC().Truncate(time.Microsecond), now, nil
	return s.storePlan(tx, plan)
}

// Extend moves userID's armed alarm to alarmAt, also after it has gone off. An alarmAt that is not
// later changes nothing, so a late or repeated request never shortens the time.
func (s *Service) Extend(ctx context.Context, userID, outingID uuid.UUID, alarmAt time.Time) (Plan, error) {
	var plan Plan
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := outings.LockAsParticipant(tx, userID, outingID)
		if err != nil {
			return err
		}
		if plan, err = lockArmedPlan(tx, userID, outingID); err != nil {
			return err
		}
		plan.Outing = plannedOuting{Outing: detail.Outing, Summit: detail.Summit}
		if err := markOutdatedPreview(tx, &plan); err != nil || !alarmAt.After(plan.AlarmAt) {
			return err
		}
		now := s.Clock.Now()
		if !now.Before(plan.AlarmAt) && alarmAt.Before(now.Add(minLateExtension)) {
			return errExtensionTooShort
		}
		return s.armPlan(tx, &plan, alarmAt)
	})
	return plan, err
}

// CheckIn ends userID's alarm, and with request.CoversParty those of the other participants. It leaves
// a partner's alarm that was set or extended after request.MadeAt, because that partner was still out.
func (s *Service) CheckIn(ctx context.Context, userID, outingID uuid.UUID, request api.CheckIn) error {
	madeAt := api.GetOrDefault(request.MadeAt, s.Clock.Now())
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := outings.LockAsParticipant(tx, userID, outingID)
		if err != nil {
			return err
		}
		if s.Clock.Now().Before(detail.StartAt) {
			return errNotStarted
		}
		plans, err := lockPlans(tx, "outing_id = ? AND state = ? AND (user_id = ? OR (? AND armed_at <= ?))",
			outingID, stateArmed, userID, request.CoversParty, madeAt)
		if err != nil {
			return err
		}
		return s.checkInPlans(tx, plans, userID)
	})
}

func (s *Service) checkInPlans(tx *gorm.DB, plans []Plan, actorID uuid.UUID) error {
	for _, plan := range plans {
		plan.State, plan.CheckedInAt = stateCheckedIn, new(s.Clock.Now())
		if err := s.storePlan(tx, &plan); err != nil {
			return err
		}
		if err := s.notifyClimber(tx, plan, kindCheckedIn, actorID); err != nil {
			return err
		}
	}
	return nil
}

// Remove ends userID's alarm, revokes its page, and forgets the contact.
func (s *Service) Remove(ctx context.Context, userID, outingID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := outings.LockAsParticipant(tx, userID, outingID); err != nil {
			return err
		}
		var plan Plan
		query := tx.Clauses(database.ForUpdate).Find(&plan, "outing_id = ? AND user_id = ? AND NOT is_removed", outingID, userID)
		if query.Error != nil || query.RowsAffected == 0 {
			return query.Error
		}
		if err := forgetContact(tx, plan); err != nil {
			return err
		}
		return s.removePlan(tx, &plan)
	})
}

func (s *Service) removePlan(tx *gorm.DB, plan *Plan) error {
	if plan.State == stateArmed {
		plan.State = stateEnded
	}
	plan.IsRemoved = true
	return s.storePlan(tx, plan)
}

// DeleteExpired deletes the plans of outings that ended or were cancelled at least retention ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Exec(`
		DELETE FROM safety_plans USING outings
		WHERE outings.id = outing_id AND (state <> ? OR alarm_at < ?)
			AND least(ends_at, CASE WHEN outings.status = 'cancelled' THEN closed_at END) <= ?`,
		stateArmed, now, now.Add(-retention)).Error
}

// storePlan saves a plan that tx has locked, schedules its next mail, and refreshes the party's apps.
func (s *Service) storePlan(tx *gorm.DB, plan *Plan) error {
	now := s.Clock.Now()
	kind, dueAt := plan.getNextMail(now)
	plan.MailDueAt = nil
	if kind != mailNone {
		plan.MailDueAt = &dueAt
	}
	if err := tx.Omit(clause.Associations).Save(plan).Error; err != nil {
		return fmt.Errorf("save safety plan: %w", err)
	}
	userIDs, err := outings.ListAcceptedUserIDs(tx, plan.OutingID)
	if err != nil {
		return err
	}
	s.Hub.Publish(tx, userIDs, realtime.Event{Type: "safety_plan_changed", Data: api.SafetyPlanChange{OutingID: plan.OutingID}})
	if kind == mailNone || dueAt.After(now) {
		return nil
	}
	// The job only spares the wait for the next run of DeliverDueMail.
	return s.Queue.Enqueue(tx, deliverJobKind, plan.ID)
}

// lockArmedPlan returns a 409 error if userID has no armed alarm for the outing.
func lockArmedPlan(tx *gorm.DB, userID, outingID uuid.UUID) (Plan, error) {
	var plan Plan
	err := tx.Clauses(database.ForUpdate).Take(&plan, "outing_id = ? AND user_id = ? AND state = ?", outingID, userID, stateArmed).Error
	return plan, database.MapNotFound(err, errNotArmed)
}

func lockPlans(tx *gorm.DB, condition string, arguments ...any) ([]Plan, error) {
	var plans []Plan
	err := tx.Clauses(database.ForUpdate).Where(condition, arguments...).Order("id").Find(&plans).Error
	return plans, err
}
