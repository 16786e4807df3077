package safetyplan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

// HandleOutingUpdate is the outings.UpdateHook that moves the armed alarms with the outing.
func (s *Service) HandleOutingUpdate(tx *gorm.DB, previous, current outings.Outing) error {
	plans, err := lockPlans(tx, "outing_id = ? AND state = ?", current.ID, stateArmed)
	if err != nil || len(plans) == 0 {
		return err
	}
	previousSummit, err := summits.Find(tx, previous.SummitID)
	if err != nil {
		return err
	}
	summit, err := summits.Find(tx, current.SummitID)
	if err != nil {
		return err
	}
	from, to, err := loadLocations(previousSummit, summit)
	if err != nil {
		return err
	}
	shift := getReturnShift(previous, current, from, to)
	if shift == 0 && !outings.IsRescheduled(previous, current) {
		return nil
	}
	for _, plan := range plans {
		alarmAt := fromWallClock(toWallClock(plan.AlarmAt, from).Add(shift), to)
		// An edit must not set off an alarm, so this one keeps its distance from the start instead.
		if !alarmAt.After(s.Clock.Now()) || !alarmAt.After(current.StartAt) {
			alarmAt = plan.AlarmAt.Add(current.StartAt.Sub(previous.StartAt))
		}
		if err := s.moveAlarm(tx, plan, alarmAt, summit); err != nil {
			return err
		}
	}
	return nil
}

// HandleSummitChange is the summits.ChangeHook that keeps the alarms of planned outings at their
// local time, as the outings are kept. It neither sets off an alarm nor postpones one that has gone off.
func (s *Service) HandleSummitChange(tx *gorm.DB, previous, current summits.Summit) error {
	if previous.TimeZone == current.TimeZone {
		return nil
	}
	from, to, err := loadLocations(previous, current)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	plans, err := lockPlans(tx, "state = ? AND alarm_at > ? AND outing_id IN (SELECT id FROM outings WHERE summit_id = ? AND status = ?)",
		stateArmed, now, previous.ID, api.OutingStatusPlanned)
	if err != nil {
		return err
	}
	for _, plan := range plans {
		alarmAt := fromWallClock(toWallClock(plan.AlarmAt, from), to)
		if !alarmAt.After(now) || alarmAt.Equal(plan.AlarmAt) {
			continue
		}
		if err := s.moveAlarm(tx, plan, alarmAt, current); err != nil {
			return err
		}
	}
	return nil
}

// moveAlarm has the contact mailed the new plan, and notifies the climber if an alarm that is cover has another time.
func (s *Service) moveAlarm(tx *gorm.DB, plan Plan, alarmAt time.Time, summit summits.Summit) error {
	mustNotify := !alarmAt.Equal(plan.AlarmAt) && !plan.IsMailRefused
	plan.AlarmAt, plan.IsMoveUnannounced = alarmAt, true
	if err := s.storePlan(tx, &plan); err != nil || !mustNotify {
		return err
	}
	return s.sendNotice(tx, plan, summit, kindMoved, uuid.Nil)
}

// getReturnShift returns how far the return has moved on the summit's clock: by the change of the last
// day, plus that of the expected return time, or of the start time if either version has none.
func getReturnShift(previous, current outings.Outing, from, to *time.Location) time.Duration {
	getReturn := func(outing outings.Outing, location *time.Location) time.Time {
		timeOfDay := outing.StartAt.In(location).Format("15:04")
		if previous.ExpectedReturnTime != nil && current.ExpectedReturnTime != nil {
			timeOfDay = *outing.ExpectedReturnTime
		}
		return outing.GetLastDayTime(timeOfDay, location)
	}
	return toWallClock(getReturn(current, to), to).Sub(toWallClock(getReturn(previous, from), from))
}

// toWallClock returns what clocks in location show at instant, as a UTC time, in which every day has 24 hours.
func toWallClock(instant time.Time, location *time.Location) time.Time {
	_, offsetSeconds := instant.In(location).Zone()
	return instant.UTC().Add(time.Duration(offsetSeconds) * time.Second)
}

func fromWallClock(wallClock time.Time, location *time.Location) time.Time {
	year, month, day := wallClock.Date()
	return time.Date(year, month, day, wallClock.Hour(), wallClock.Minute(), wallClock.Second(), wallClock.Nanosecond(), location).UTC()
}

func loadLocations(previous, current summits.Summit) (from, to *time.Location, err error) {
	if from, err = time.LoadLocation(previous.TimeZone); err != nil {
		return nil, nil, fmt.Errorf("load previous time zone: %w", err)
	}
	if to, err = time.LoadLocation(current.TimeZone); err != nil {
		return nil, nil, fmt.Errorf("load current time zone: %w", err)
	}
	return from, to, nil
}

// HandleOutingClose is the outings.CloseHook that ends every alarm of a cancelled outing. Completing
// an outing checks in only its organizer: it says nothing of where the others are.
func (s *Service) HandleOutingClose(tx *gorm.DB, outing outings.Outing) error {
	if outing.Status == api.OutingStatusCancelled {
		return s.endAlarms(tx, "outing_id = ?", outing.ID)
	}
	organizerID := api.GetOrDefault(outing.OrganizerID, uuid.Nil)
	plans, err := lockPlans(tx, "outing_id = ? AND user_id = ? AND state = ?", outing.ID, organizerID, stateArmed)
	if err != nil {
		return err
	}
	return s.checkInPlans(tx, plans, organizerID)
}

// HandleLeave is the outings.ParticipantHook that ends the alarm of someone who is no longer in the party.
func (s *Service) HandleLeave(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	return s.endAlarms(tx, "outing_id = ? AND user_id = ?", outing.ID, userID)
}

// WithdrawUser is the account.WithdrawFunc that ends the alarms of a user who can no longer check in.
func (s *Service) WithdrawUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&homeContact{UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete home contact: %w", err)
	}
	return s.endAlarms(tx, "user_id = ?", userID)
}

func (s *Service) endAlarms(tx *gorm.DB, condition string, arguments ...any) error {
	plans, err := lockPlans(tx.Where("state = ?", stateArmed), condition, arguments...)
	if err != nil {
		return err
	}
	for _, plan := range plans {
		plan.State = stateEnded
		if err := s.storePlan(tx, &plan); err != nil {
			return err
		}
		if err := s.notifyClimber(tx, plan, kindEnded, uuid.Nil); err != nil {
			return err
		}
	}
	return nil
}
