package bookings

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
)

// nextStatuses is the booking's state machine. A status without an entry is final.
var nextStatuses = map[api.BookingStatus][]api.BookingStatus{
	api.BookingStatusRequested: {api.BookingStatusAccepted, api.BookingStatusConfirmed, api.BookingStatusDeclined, api.BookingStatusCancelled},
	api.BookingStatusAccepted:  {api.BookingStatusPaid, api.BookingStatusCancelled},
	api.BookingStatusConfirmed: {api.BookingStatusCompleted, api.BookingStatusCancelled},
	api.BookingStatusPaid:      {api.BookingStatusCompleted, api.BookingStatusCancelled},
}

// newStatusError answers an action that the status of b does not allow.
func newStatusError(b booking) error {
	message := "This booking is already " + string(b.Status) + "."
	switch {
	case b.Status == api.BookingStatusRequested:
		message = "The guide has not accepted yet."
	case api.GetOrDefault(b.CloseReason, "") == api.BookingCloseReasonExpired:
		message = "This request has expired."
	case api.GetOrDefault(b.CloseReason, "") == api.BookingCloseReasonDayTaken:
		message = "This request was declined, because another booking took one of its days."
	}
	return apperror.Conflict("booking_"+string(b.Status), message)
}

// saveStatus is the only writer of a stored booking's status.
func saveStatus(tx *gorm.DB, b *booking, status api.BookingStatus, setFields func()) error {
	if !slices.Contains(nextStatuses[b.Status], status) {
		return newStatusError(*b)
	}
	b.Status = status
	setFields()
	if err := tx.Save(b).Error; err != nil {
		return fmt.Errorf("set booking status to %s: %w", status, err)
	}
	return nil
}

// sendRequest shows a draft to the guide: at once if it is direct, and else once its card is authorized.
func (s *Service) sendRequest(tx *gorm.DB, b *booking) error {
	now := s.clock.Now()
	b.AuthorizedAt, b.DueAt = &now, new(getEarlierTime(now.Add(requestLifetime), b.StartsAt))
	if err := tx.Save(b).Error; err != nil {
		return fmt.Errorf("send booking request: %w", err)
	}
	return s.notifySide(tx, *b, api.BookingSideGuide, requestedKind, describeDirectPayment(*b, api.BookingSideGuide))
}

func (s *Service) markAccepted(tx *gorm.DB, b *booking) error {
	if b.isDirect() {
		return s.markConfirmed(tx, b)
	}
	err := saveStatus(tx, b, api.BookingStatusAccepted, func() { b.AcceptedAt, b.DueAt = new(s.clock.Now()), new(b.StartsAt) })
	if err != nil {
		return err
	}
	return s.notifySide(tx, *b, api.BookingSideClient, acceptedKind, "Pay before it begins to confirm it.")
}

func (s *Service) markConfirmed(tx *gorm.DB, b *booking) error {
	err := saveStatus(tx, b, api.BookingStatusConfirmed, func() { b.AcceptedAt, b.DueAt = new(s.clock.Now()), new(b.EndsAt) })
	if err != nil {
		return err
	}
	return s.notifySide(tx, *b, api.BookingSideClient, acceptedKind, "It is confirmed. "+describeDirectPayment(*b, api.BookingSideClient))
}

func (s *Service) markPaid(tx *gorm.DB, b *booking) error {
	err := saveStatus(tx, b, api.BookingStatusPaid, func() { b.PaidAt, b.DueAt = new(s.clock.Now()), new(b.EndsAt) })
	if err != nil {
		return err
	}
	if err := s.notifySide(tx, *b, api.BookingSideGuide, paidKind, ""); err != nil {
		return err
	}
	return s.notifySide(tx, *b, api.BookingSideClient, confirmedKind, "")
}

// applyDeadline makes the timed transition of b if it is due.
func (s *Service) applyDeadline(tx *gorm.DB, b *booking) error {
	switch {
	case !b.isDue(s.clock.Now()):
		return nil
	case b.Status == api.BookingStatusRequested:
		return s.closeBooking(tx, b, api.BookingStatusDeclined, api.BookingCloseReasonExpired)
	case b.Status == api.BookingStatusAccepted:
		return s.closeBooking(tx, b, api.BookingStatusCancelled, api.BookingCloseReasonUnpaid)
	default:
		return saveStatus(tx, b, api.BookingStatusCompleted, func() { b.ClosedAt, b.DueAt = b.DueAt, nil })
	}
}

// closeBooking declines or cancels b, and schedules the void or refund that it owes. An operation
// in flight is left alone: recordResult reverses it when it finds the booking closed.
func (s *Service) closeBooking(tx *gorm.DB, b *booking, status api.BookingStatus, reason api.BookingCloseReason) error {
	now := s.clock.Now()
	err := saveStatus(tx, b, status, func() { b.CloseReason, b.ClosedAt, b.DueAt = &reason, new(getEarlierTime(now, *b.DueAt)), nil })
	if err != nil {
		return err
	}
	if b.isDirect() {
		return s.notifyClosure(tx, *b, "")
	}
	p, err := findCurrentPayment(tx, *b)
	if err != nil || p == nil {
		return err
	}
	switch {
	case p.Status == paymentAuthorized:
		p.setStatus(paymentVoiding, now)
	case p.Status == paymentLapsed:
		p.setStatus(paymentVoided, now)
	case p.Status == paymentCaptured && isRefundDue(*b, reason, now):
		p.setStatus(paymentRefunding, now)
	}
	if err := tx.Save(p).Error; err != nil {
		return fmt.Errorf("set payment status to %s: %w", p.Status, err)
	}
	if b.isDraft() {
		return nil
	}
	return s.notifyClosure(tx, *b, describeFunds(*p))
}

// isRefundDue reports whether cancelling a paid booking for reason at now refunds it.
func isRefundDue(b booking, reason api.BookingCloseReason, now time.Time) bool {
	isCausedByGuide := reason == api.BookingCloseReasonGuide || reason == api.BookingCloseReasonGuideUnavailable
	return isCausedByGuide || !now.After(b.getRefundDeadline())
}

func getEarlierTime(first, second time.Time) time.Time {
	if first.Before(second) {
		return first
	}
	return second
}
