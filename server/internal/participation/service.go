// Package participation decides who joins and leaves an outing, and notifies the people concerned.
package participation

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
)

var (
	errFull                 = apperror.Conflict("outing_full", "Outing full")
	errStarted              = apperror.Conflict("outing_started", "This outing has already started.")
	errDeclined             = apperror.Conflict("request_declined", "The organizer declined. You can ask again with an invitation code.")
	errRemoved              = apperror.Conflict("request_declined", "The organizer removed you. You can ask again with an invitation code.")
	errNoRequest            = apperror.Conflict("no_request", "This climber is no longer asking to join.")
	errOrganizerCannotLeave = apperror.Conflict("organizer_cannot_leave", "The organizer can't leave. Cancel the outing instead.")
	errUnavailable          = apperror.Forbidden("You can't join this outing.")
	errNotOwnParticipation  = apperror.Forbidden("Only the climber can leave or withdraw.")
	errStatusRequested      = apperror.InvalidField("status", "Ask to join the outing instead.")
)

// Detail is a participation with its outing, which is nil if the caller may no longer see it.
type Detail struct {
	OutingID uuid.UUID
	UserID   uuid.UUID
	Status   api.ParticipationStatus
	Outing   *outings.View
}

// ToAPI returns the participation's response.
func (d Detail) ToAPI() api.Participation {
	response := api.Participation{OutingID: d.OutingID, UserID: d.UserID, Status: d.Status}
	if d.Outing != nil {
		response.Outing = new(d.Outing.ToAPI())
	}
	return response
}

// Service applies the rules of joining and leaving, each under the outing's row lock.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	limiter    *ratelimit.Limiter
	outings    *outings.Service
	guestHooks []GuestHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, outingService *outings.Service) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, outings: outingService}
}

// Join asks to join an outing that userID may see, or joins it if they are invited. A repeat changes nothing.
func (s *Service) Join(ctx context.Context, userID, outingID uuid.UUID) (Detail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		detail, err := outings.LockVisible(tx, userID, outingID)
		if err != nil {
			return err
		}
		status := api.GetOrDefault(detail.ParticipationStatus, "")
		if detail.WasRemoved {
			return errRemoved
		}
		if status == api.ParticipationStatusDeclined {
			return errDeclined
		}
		return s.addRequest(tx, detail.Outing, userID, status)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.getDetail(ctx, userID, outingID, userID)
}

func (s *Service) addRequest(tx *gorm.DB, outing outings.Outing, userID uuid.UUID, status api.ParticipationStatus) error {
	if isRequestedOrAccepted(status) {
		return nil
	}
	if err := requireReachableOrganizer(tx, outing, userID); err != nil {
		return err
	}
	if err := s.requireCapacity(tx, outing); err != nil {
		return err
	}
	change := outings.ParticipationChange{UserID: userID, Previous: status, Current: api.ParticipationStatusRequested}
	if status == api.ParticipationStatusInvited {
		change.Current = api.ParticipationStatusAccepted
	}
	return s.outings.ChangeParticipation(tx, outing, change)
}

// requireReachableOrganizer returns one 403 error for a deleted or suspended organizer and for a
// block, so that the answer does not reveal a block.
func requireReachableOrganizer(tx *gorm.DB, outing outings.Outing, userID uuid.UUID) error {
	isReachable, err := database.Exists(tx.Model(&outings.Outing{}).Scopes(outings.WhereOrganizerReachable(userID)).Where("id = ?", outing.ID))
	if err == nil && !isReachable {
		return errUnavailable
	}
	return err
}

// SetStatus invites userID, answers their request, removes them, or lets them leave. A repeat changes nothing.
func (s *Service) SetStatus(ctx context.Context, callerID, outingID, userID uuid.UUID, status api.ParticipationStatus) (Detail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		switch {
		case status == api.ParticipationStatusRequested:
			return errStatusRequested
		case status == api.ParticipationStatusInvited:
			return s.invitePartner(tx, callerID, outingID, userID)
		case status != api.ParticipationStatusLeft:
			return s.decideRequest(tx, callerID, outingID, userID, status)
		case callerID != userID:
			return errNotOwnParticipation
		default:
			return s.leaveOuting(tx, outingID, userID)
		}
	})
	if err != nil {
		return Detail{}, err
	}
	return s.getDetail(ctx, callerID, outingID, userID)
}

// decideRequest sets accepted or declined on behalf of the organizer.
func (s *Service) decideRequest(tx *gorm.DB, organizerID, outingID, userID uuid.UUID, status api.ParticipationStatus) error {
	detail, err := outings.LockAsOrganizer(tx, organizerID, outingID)
	if err != nil {
		return err
	}
	previous, err := outings.FindParticipationStatus(tx, outingID, userID)
	switch {
	case err != nil:
		return err
	case previous == status:
		return nil
	case userID == organizerID:
		return errOrganizerCannotLeave
	case previous == api.ParticipationStatusLeft && status == api.ParticipationStatusDeclined:
		return nil
	case previous == api.ParticipationStatusInvited && status == api.ParticipationStatusDeclined:
		withdrawal := outings.ParticipationChange{UserID: userID, Previous: previous, Current: api.ParticipationStatusLeft, Cause: outings.CauseSilent}
		return s.outings.ChangeParticipation(tx, detail.Outing, withdrawal)
	case !isRequestedOrAccepted(previous):
		return errNoRequest
	case detail.Status != api.OutingStatusPlanned:
		return outings.ErrClosed
	}
	if status == api.ParticipationStatusAccepted {
		if err := s.requireCapacity(tx, detail.Outing); err != nil {
			return err
		}
	}
	return s.outings.ChangeParticipation(tx, detail.Outing, outings.ParticipationChange{UserID: userID, Previous: previous, Current: status})
}

// leaveOuting skips the visibility check, because a repeat comes from someone who may no longer see the outing.
func (s *Service) leaveOuting(tx *gorm.DB, outingID, userID uuid.UUID) error {
	outing, err := outings.Lock(tx, outingID)
	if err != nil {
		return err
	}
	previous, err := outings.FindParticipationStatus(tx, outingID, userID)
	switch {
	case err != nil:
		return err
	case previous == "":
		return outings.ErrNotFound
	case previous == api.ParticipationStatusLeft || previous == api.ParticipationStatusDeclined:
		return nil
	case outing.IsOrganizer(userID):
		return errOrganizerCannotLeave
	case previous == api.ParticipationStatusAccepted && outing.Status != api.OutingStatusPlanned:
		return outings.ErrClosed
	}
	return s.outings.ChangeParticipation(tx, outing, outings.ParticipationChange{UserID: userID, Previous: previous, Current: api.ParticipationStatusLeft})
}

// requireJoinable returns a 409 error unless the outing is planned and has not started.
func (s *Service) requireJoinable(outing outings.Outing) error {
	if outing.Status != api.OutingStatusPlanned {
		return outings.ErrClosed
	}
	if !outing.StartAt.After(s.clock.Now()) {
		return errStarted
	}
	return nil
}

// requireCapacity is requireJoinable plus the capacity check, for an outing that tx has locked.
func (s *Service) requireCapacity(tx *gorm.DB, outing outings.Outing) error {
	if err := s.requireJoinable(outing); err != nil {
		return err
	}
	takenSeatCount, err := outings.CountTakenSeats(tx, outing.ID)
	if err == nil && takenSeatCount >= outing.MaxParticipants {
		return errFull
	}
	return err
}

func (s *Service) getDetail(ctx context.Context, callerID, outingID, userID uuid.UUID) (Detail, error) {
	status, err := outings.FindParticipationStatus(s.db.WithContext(ctx), outingID, userID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{OutingID: outingID, UserID: userID, Status: status}
	outing, err := s.outings.Get(ctx, callerID, outingID)
	if errors.Is(err, outings.ErrNotFound) {
		return detail, nil
	}
	detail.Outing = &outing
	return detail, err
}

func isRequestedOrAccepted(status api.ParticipationStatus) bool {
	return status == api.ParticipationStatusRequested || status == api.ParticipationStatusAccepted
}
