package outings

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/summits"
)

var (
	// ErrNotFound answers an outing that is unknown or hidden from the caller.
	ErrNotFound = apperror.NotFound("This outing could not be found.")
	// ErrNotOrganizer answers an organizer's action by someone else who may see the outing.
	ErrNotOrganizer = apperror.Forbidden("Only the organizer can do this.")
	// ErrClosed answers a change to a completed or cancelled outing.
	ErrClosed = apperror.Conflict("outing_closed", "This outing is completed or cancelled, so it can't be changed.")

	errNotStarted        = apperror.Conflict("outing_not_started", "An outing can be marked completed once it has started.")
	errSummitUnavailable = apperror.InvalidField("summitId", "This summit is no longer available. Choose another.")
	errMaxBelowCount     = apperror.InvalidField("maxParticipants", "More people than that have already joined.")
)

// UpdateHook runs in the transaction that edits an outing, under its row lock.
type UpdateHook func(tx *gorm.DB, previous, current Outing) error

// CloseHook runs once, in the transaction that completes or cancels an outing, under its row lock.
type CloseHook func(tx *gorm.DB, outing Outing) error

// Service owns outings.
type Service struct {
	db                 *gorm.DB
	clock              clock.Clock
	updateHooks        []UpdateHook
	closeHooks         []CloseHook
	participationHooks []ParticipationHook
	acceptHooks        []ParticipantHook
	leaveHooks         []ParticipantHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// OnUpdate registers hooks. Call it only while wiring.
func (s *Service) OnUpdate(hooks ...UpdateHook) {
	s.updateHooks = append(s.updateHooks, hooks...)
}

// OnClose registers hooks. Call it only while wiring.
func (s *Service) OnClose(hooks ...CloseHook) {
	s.closeHooks = append(s.closeHooks, hooks...)
}

// Create stores an outing with its organizer as an accepted participant. A repeat returns the
// stored outing, even after its start, and ErrNotFound to anyone but the organizer.
func (s *Service) Create(ctx context.Context, organizerID uuid.UUID, request api.OutingCreate) (View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A retry that overlaps the first attempt waits here, and then finds its row.
		if err := account.LockUser(tx, organizerID); err != nil {
			return err
		}
		stored, err := Lock(tx, request.ID)
		switch {
		case errors.Is(err, ErrNotFound):
			return s.insertOuting(tx, organizerID, request)
		case err != nil:
			return err
		case !stored.IsOrganizer(organizerID):
			return ErrNotFound
		default:
			return nil
		}
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, organizerID, request.ID)
}

func (s *Service) insertOuting(tx *gorm.DB, organizerID uuid.UUID, request api.OutingCreate) error {
	if err := s.requireOutingQuota(tx, organizerID); err != nil {
		return err
	}
	summit, err := findAvailableSummit(tx, organizerID, request.SummitID)
	if err != nil {
		return err
	}
	outing := Outing{
		ID:                 request.ID,
		SummitID:           summit.ID,
		OrganizerID:        &organizerID,
		StartAt:            request.StartAt.Truncate(time.Microsecond),
		EndsOn:             api.FromNullableDate(request.EndsOn),
		ActivityType:       api.GetOrDefault(request.ActivityType, getDefaultActivityType(summit)),
		MeetingPoint:       strings.TrimSpace(request.MeetingPoint),
		MaxParticipants:    request.MaxParticipants,
		Visibility:         request.Visibility,
		Status:             api.OutingStatusPlanned,
		Notes:              api.GetOrDefault(request.Notes, ""),
		RouteName:          strings.TrimSpace(api.GetOrDefault(request.RouteName, "")),
		Difficulty:         api.FromNullable(request.Difficulty),
		ExpectedReturnTime: api.FromNullable(request.ExpectedReturnTime),
		Conditions: Conditions{
			HasSnow:             api.FromNullable(request.HasSnow),
			HasGlacier:          api.FromNullable(request.HasGlacier),
			HasAvalancheTerrain: api.FromNullable(request.HasAvalancheTerrain),
			Overnight:           api.FromNullable(request.Overnight),
		},
	}
	if !outing.StartAt.After(s.clock.Now()) {
		return errStartNotInFuture
	}
	if outing.EndsAt, err = computeEndsAt(outing.StartAt, outing.EndsOn, summit.TimeZone); err != nil {
		return err
	}
	if err := validateExpectedReturn(outing, summit.TimeZone); err != nil {
		return err
	}
	err = tx.Create(&outing).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("insert outing: %w", err)
	}
	return tx.Create(&Participation{OutingID: outing.ID, UserID: organizerID, Status: api.ParticipationStatusAccepted}).Error
}

// Update sets the fields in patch on a planned outing.
func (s *Service) Update(ctx context.Context, organizerID, outingID uuid.UUID, patch api.OutingPatch) (View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		if previous.Status != api.OutingStatusPlanned {
			return ErrClosed
		}
		current, err := s.applyPatch(tx, previous, patch)
		if err != nil {
			return err
		}
		if err := tx.Save(&current).Error; err != nil {
			return fmt.Errorf("update outing: %w", err)
		}
		for _, hook := range s.updateHooks {
			if err := hook(tx, previous.Outing, current); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, organizerID, outingID)
}

// applyPatch returns previous with patch applied, or a 422 error.
func (s *Service) applyPatch(tx *gorm.DB, previous Detail, patch api.OutingPatch) (Outing, error) {
	outing := previous.Outing
	outing.SummitID = api.GetOrDefault(patch.SummitID, outing.SummitID)
	outing.StartAt = api.GetOrDefault(patch.StartAt, outing.StartAt).Truncate(time.Microsecond)
	outing.ActivityType = api.GetOrDefault(patch.ActivityType, outing.ActivityType)
	outing.MeetingPoint = strings.TrimSpace(api.GetOrDefault(patch.MeetingPoint, outing.MeetingPoint))
	outing.MaxParticipants = api.GetOrDefault(patch.MaxParticipants, outing.MaxParticipants)
	outing.Visibility = api.GetOrDefault(patch.Visibility, outing.Visibility)
	outing.Notes = api.GetOrDefault(patch.Notes, outing.Notes)
	outing.RouteName = strings.TrimSpace(api.GetOrDefault(patch.RouteName, outing.RouteName))
	outing.Difficulty = api.GetNullableOrDefault(patch.Difficulty, outing.Difficulty)
	outing.ExpectedReturnTime = api.GetNullableOrDefault(patch.ExpectedReturnTime, outing.ExpectedReturnTime)
	outing.HasSnow = api.GetNullableOrDefault(patch.HasSnow, outing.HasSnow)
	outing.HasGlacier = api.GetNullableOrDefault(patch.HasGlacier, outing.HasGlacier)
	outing.HasAvalancheTerrain = api.GetNullableOrDefault(patch.HasAvalancheTerrain, outing.HasAvalancheTerrain)
	outing.Overnight = api.GetNullableOrDefault(patch.Overnight, outing.Overnight)
	if patch.EndsOn.IsSpecified() {
		outing.EndsOn = api.FromNullableDate(patch.EndsOn)
	}

	if !outing.StartAt.Equal(previous.StartAt) && !outing.StartAt.After(s.clock.Now()) {
		return Outing{}, errStartNotInFuture
	}
	if outing.MaxParticipants < previous.ParticipantCount {
		return Outing{}, errMaxBelowCount
	}
	var err error
	summit := previous.Summit
	if outing.SummitID != previous.SummitID {
		if summit, err = findAvailableSummit(tx, *outing.OrganizerID, outing.SummitID); err != nil {
			return Outing{}, err
		}
		outing.SummitID = summit.ID
	}
	if outing.EndsAt, err = computeEndsAt(outing.StartAt, outing.EndsOn, summit.TimeZone); err != nil {
		return Outing{}, err
	}
	return outing, validateExpectedReturn(outing, summit.TimeZone)
}

// Close gives an outing its final status, completed or cancelled. A repeat changes nothing.
func (s *Service) Close(ctx context.Context, organizerID, outingID uuid.UUID, status api.OutingStatus) (View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		return s.CloseLocked(tx, detail.Outing, status)
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, organizerID, outingID)
}

// CloseLocked is Close for an outing that tx has locked. It checks no permission.
func (s *Service) CloseLocked(tx *gorm.DB, outing Outing, status api.OutingStatus) error {
	switch {
	case outing.Status == status:
		return nil
	case outing.Status != api.OutingStatusPlanned:
		return ErrClosed
	case status == api.OutingStatusCompleted && s.clock.Now().Before(outing.StartAt):
		return errNotStarted
	}
	outing.Status = status
	if err := tx.Model(&outing).Updates(map[string]any{"status": status, "closed_at": s.clock.Now()}).Error; err != nil {
		return fmt.Errorf("set outing status to %s: %w", status, err)
	}
	for _, hook := range s.closeHooks {
		if err := hook(tx, outing); err != nil {
			return err
		}
	}
	return nil
}

// LockAsOrganizer is LockVisible, and returns ErrNotOrganizer unless userID organizes the outing.
func LockAsOrganizer(tx *gorm.DB, userID, outingID uuid.UUID) (Detail, error) {
	detail, err := LockVisible(tx, userID, outingID)
	if err == nil && !detail.IsOrganizer(userID) {
		return Detail{}, ErrNotOrganizer
	}
	return detail, err
}

func findAvailableSummit(tx *gorm.DB, organizerID, summitID uuid.UUID) (summits.Summit, error) {
	summit, err := summits.FindVisible(tx, organizerID, summitID)
	if errors.Is(err, summits.ErrNotFound) || summit.ArchivedAt != nil {
		return summits.Summit{}, errSummitUnavailable
	}
	return summit, err
}

func getDefaultActivityType(summit summits.Summit) api.ActivityType {
	if api.GetOrDefault(summit.RouteType, "") == api.RouteTypeMountaineering {
		return api.ActivityTypeAlpinism
	}
	return api.ActivityTypeHiking
}
