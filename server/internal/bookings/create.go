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

var (
	createRule = ratelimit.Rule{Name: "create booking", MaxAttempts: 60, Window: time.Hour}

	errSelfBooking       = apperror.Conflict("self_booking", "You can't book yourself.")
	errTermsChanged      = apperror.Conflict("terms_changed", "The price or the way to pay has changed. Check it, then send the request again.")
	errSummitUnavailable = apperror.InvalidField("summitId", "This summit is no longer available. Choose another.")
	errDateTooEarly      = apperror.InvalidField("date", "Choose tomorrow or a later day.")
	errDateTooLate       = apperror.InvalidField("date", "You can book up to two years ahead.")
	errGuideBusy         = apperror.InvalidField("date", "This guide is not free then. Choose other days.")
	errAlreadyRequested  = apperror.InvalidField("date", "You have already asked this guide for one of these days. See My bookings.")
)

// Create stores a booking at the guide's current day rate: a draft if it is paid by card, and else
// a request. A repeat returns the stored booking to its client, and a 404 error to anyone else.
func (s *Service) Create(ctx context.Context, clientID uuid.UUID, request api.BookingCreate) (Detail, error) {
	if request.GuideID == clientID {
		return Detail{}, errSelfBooking
	}
	if err := s.limiter.Consume(ctx, createRule, clientID.String()); err != nil {
		return Detail{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A retry that overlaps the first attempt waits here, and then finds its row.
		if err := account.LockUserPair(tx, clientID, request.GuideID); err != nil {
			return err
		}
		isRepeat, err := database.Exists(tx.Model(&booking{}).Where("id = ? AND client_id = ?", request.ID, clientID))
		if err != nil || isRepeat {
			return err
		}
		return s.insertBooking(tx, clientID, request)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Detail{}, errNotFound
	}
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, clientID, request.ID)
}

func (s *Service) insertBooking(tx *gorm.DB, clientID uuid.UUID, request api.BookingCreate) error {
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
	if err := s.checkTerms(guide, request); err != nil {
		return err
	}
	dayCount := api.GetOrDefault(request.DayCount, 1)
	draft := booking{
		ID:          request.ID,
		GuideID:     &guide.UserID,
		ClientID:    &clientID,
		SummitID:    request.SummitID,
		OutingID:    request.OutingID,
		Date:        request.Date.Time,
		DayCount:    dayCount,
		PaymentMode: s.getPaymentMode(),
		PartySize:   request.PartySize,
		Message:     strings.TrimSpace(api.GetOrDefault(request.Message, "")),
		AmountCents: guide.DayRateCents * dayCount,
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
	if err := tx.Create(&draft).Error; err != nil || !draft.isDirect() {
		return err
	}
	return s.sendRequest(tx, &draft)
}

// checkTerms refuses a request that rests on outdated terms, or whose party is too large for guide.
func (s *Service) checkTerms(guide guides.Profile, request api.BookingCreate) error {
	terms := api.BookingTerms{DayRateCents: guide.DayRateCents, Currency: guide.Currency, PaymentMode: s.getPaymentMode()}
	if api.GetOrDefault(request.ExpectedTerms, terms) != terms {
		return errTermsChanged
	}
	if guide.MaxPartySize != nil && request.PartySize > *guide.MaxPartySize {
		return apperror.InvalidField("partySize", fmt.Sprintf("This guide takes a party of at most %d.", *guide.MaxPartySize))
	}
	return nil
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
	draft.StartsAt, draft.EndsAt = clock.GetDayStart(draft.Date, location), clock.GetDayStart(draft.getEndDate(), location)
	draft.DueAt = new(getEarlierTime(now.Add(draftLifetime), draft.StartsAt))
	if !draft.StartsAt.After(now) {
		return errDateTooEarly
	}
	if draft.EndsAt.After(now.AddDate(api.MaxBookingYearsAhead, 0, 1)) {
		return errDateTooLate
	}
	return nil
}

func (s *Service) checkConflicts(tx *gorm.DB, draft booking) error {
	sharesDay := whereOverlaps(draft.Date, draft.getEndDate())
	for _, conflict := range []struct {
		query *gorm.DB
		err   error
	}{
		{sharesDay(s.queryOpen(tx)).Where("client_id = ? AND guide_id = ?", draft.ClientID, draft.GuideID), errAlreadyRequested},
		{sharesDay(tx.Model(&booking{})).Where("guide_id = ? AND "+takesDaysCondition, draft.GuideID), errGuideBusy},
		{tx.Model(&blockedDay{}).Where("guide_id = ? AND date >= ? AND date < ?", draft.GuideID, draft.Date, draft.getEndDate()), errGuideBusy},
		{s.queryOpen(tx).Where("outing_id = ?", draft.OutingID), errOutingHasBooking},
	} {
		hasConflict, err := database.Exists(conflict.query)
		if err != nil {
			return err
		}
		if hasConflict {
			return conflict.err
		}
	}
	return nil
}
