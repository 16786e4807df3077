package bookings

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
	"firnline/internal/database"
	"firnline/internal/guides"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
	"firnline/internal/summits"
)

const maxYearsAhead = 2

var (
	createRule = ratelimit.Rule{Name: "create booking", MaxAttempts: 60, Window: time.Hour}

	errSelfBooking       = apperror.Conflict("self_booking", "You can't book yourself.")
	errOutingHasBooking  = apperror.Conflict("outing_has_booking", "This outing already has a guide booking.")
	errSummitUnavailable = apperror.InvalidField("summitId", "This summit is no longer available. Choose another.")
	errDateTooEarly      = apperror.InvalidField("date", "Choose tomorrow or a later day.")
	errDateTooLate       = apperror.InvalidField("date", "You can book up to two years ahead.")
	errGuideBusy         = apperror.InvalidField("date", "This guide is already booked on that day.")
	errAlreadyRequested  = apperror.InvalidField("date", "You have already asked this guide for that day. See My bookings.")
)

// Create stores a draft at the guide's current day rate. A repeat returns the stored booking to
// its client, and a 404 error to anyone else.
func (s *Service) Create(ctx context.Context, clientID uuid.UUID, request api.BookingCreate) (Detail, error) {
	if s.processor == nil {
		return Detail{}, errPaymentsUnavailable
	}
	if request.GuideID == clientID {
		return Detail{}, errSelfBooking
	}
	if err := s.limiter.Consume(ctx, createRule, clientID.String()); err != nil {
		return Detail{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A retry that overlaps the first attempt waits here, and then finds its row.
		if err := account.LockUser(tx, clientID); err != nil {
			return err
		}
		isRepeat, err := database.Exists(tx.Model(&booking{}).Where("id = ? AND client_id = ?", request.ID, clientID))
		if err != nil || isRepeat {
			return err
		}
		return s.insertDraft(tx, clientID, request)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Detail{}, errNotFound
	}
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, clientID, request.ID)
}

func (s *Service) insertDraft(tx *gorm.DB, clientID uuid.UUID, request api.BookingCreate) error {
	if request.OutingID != nil {
		outing, err := outings.LockAsOrganizer(tx, clientID, *request.OutingID)
		if err != nil {
			return err
		}
		if outing.Status != api.OutingStatusPlanned {
			return outings.ErrClosed
		}
	}
	guide, err := guides.LockBookable(tx, clientID, request.GuideID)
	if err != nil {
		return err
	}
	draft := booking{
		ID:          request.ID,
		GuideID:     &guide.UserID,
		ClientID:    &clientID,
		SummitID:    request.SummitID,
		OutingID:    request.OutingID,
		Date:        request.Date.Time,
		PartySize:   request.PartySize,
		Message:     strings.TrimSpace(api.GetOrDefault(request.Message, "")),
		AmountCents: guide.DayRateCents,
		Currency:    guide.Currency,
		Status:      api.BookingStatusRequested,
	}
	if err := s.scheduleDraft(tx, &draft); err != nil {
		return err
	}
	// An earlier draft may await a timed-out authorization, which must not become a second request.
	err = s.cancelMatching(tx, api.BookingCloseReasonClient, "client_id = ? AND authorized_at IS NULL", clientID)
	if err != nil {
		return err
	}
	if err := s.checkConflicts(tx, draft); err != nil {
		return err
	}
	return tx.Create(&draft).Error
}

// scheduleDraft sets the summit and instants of draft, or returns a 422 error for its summit or date.
func (s *Service) scheduleDraft(tx *gorm.DB, draft *booking) error {
	summit, err := summits.FindVisible(tx, *draft.ClientID, draft.SummitID)
	if errors.Is(err, summits.ErrNotFound) || summit.ArchivedAt != nil {
		return errSummitUnavailable
	}
	if err != nil {
		return err
	}
	draft.SummitID = summit.ID
	location, err := time.LoadLocation(summit.TimeZone)
	if err != nil {
		return fmt.Errorf("load summit time zone: %w", err)
	}
	now := s.clock.Now()
	draft.StartsAt, draft.EndsAt = clock.GetDayStart(draft.Date, location), clock.GetDayStart(draft.Date.AddDate(0, 0, 1), location)
	draft.DueAt = new(getEarlierTime(now.Add(draftLifetime), draft.StartsAt))
	if !draft.StartsAt.After(now) {
		return errDateTooEarly
	}
	if draft.StartsAt.After(now.AddDate(maxYearsAhead, 0, 0)) {
		return errDateTooLate
	}
	return nil
}

func (s *Service) checkConflicts(tx *gorm.DB, draft booking) error {
	now := s.clock.Now()
	for _, conflict := range []struct {
		condition string
		arguments []any
		err       error
	}{
		{"client_id = ? AND guide_id = ? AND date = ? AND due_at > ?", []any{draft.ClientID, draft.GuideID, draft.Date, now}, errAlreadyRequested},
		{"guide_id = ? AND date = ? AND status IN ('accepted', 'paid')", []any{draft.GuideID, draft.Date}, errGuideBusy},
		{"outing_id = ? AND due_at > ?", []any{draft.OutingID, now}, errOutingHasBooking},
	} {
		hasConflict, err := database.Exists(tx.Model(&booking{}).Where(conflict.condition, conflict.arguments...))
		if err != nil {
			return err
		}
		if hasConflict {
			return conflict.err
		}
	}
	return nil
}
