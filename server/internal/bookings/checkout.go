package bookings

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/ratelimit"
)

// maxCaptureSteps allows a capture that finds the hold lapsed, a new hold, and its capture.
const maxCaptureSteps = 3

var (
	// authorizeRule keeps the server from being used to test stolen cards.
	authorizeRule = ratelimit.Rule{Name: "authorize card", MaxAttempts: 20, Window: time.Hour}

	errPaymentsUnavailable = apperror.Conflict("payments_unavailable", "Card payments are not available at the moment. Nothing was charged.")
	errDirectPayment       = apperror.Conflict("direct_payment", "You pay your guide directly for this booking.")
	errCardDeclined        = apperror.New(http.StatusPaymentRequired, "card_declined", "Your card was declined. Nothing was charged. Try another card.")
	errPaymentUnconfirmed  = apperror.New(http.StatusServiceUnavailable, "payment_unconfirmed",
		"Your bank has not answered yet. Try again: you will not be charged twice.")
)

// Authorize places a hold with cardToken, unless the booking has one. The first hold sends the
// request to the guide.
func (s *Service) Authorize(ctx context.Context, clientID, bookingID uuid.UUID, cardToken string) (Detail, error) {
	if err := s.limiter.Consume(ctx, authorizeRule, clientID.String()); err != nil {
		return Detail{}, err
	}
	_, err := s.runPaymentStep(ctx, clientID, bookingID, func(tx *gorm.DB, b *booking, current *payment) (*payment, error) {
		switch {
		case !b.isOpen():
			return nil, newStatusError(*b)
		case current == nil || current.IsDeclined || current.Status == paymentLapsed:
			return s.startAuthorization(tx, b, current, cardToken)
		case current.Status != paymentAuthorizing:
			return nil, nil
		case current.CardToken == cardToken:
			return current, nil
		default:
			return s.startAuthorization(tx, b, current, cardToken)
		}
	})
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, clientID, bookingID)
}

// Capture charges the hold of an accepted booking. A repeat charges nothing.
func (s *Service) Capture(ctx context.Context, clientID, bookingID uuid.UUID) (Detail, error) {
	for range maxCaptureSteps {
		b, err := s.runPaymentStep(ctx, clientID, bookingID, s.planCaptureStep)
		if err != nil {
			return Detail{}, err
		}
		if b.PaidAt != nil {
			return s.Get(ctx, clientID, bookingID)
		}
	}
	return Detail{}, errPaymentUnconfirmed
}

func (s *Service) planCaptureStep(tx *gorm.DB, b *booking, current *payment) (*payment, error) {
	switch {
	case b.Status == api.BookingStatusPaid || b.Status == api.BookingStatusCompleted:
		return nil, nil
	case b.Status != api.BookingStatusAccepted:
		return nil, newStatusError(*b)
	case current.IsDeclined:
		return nil, errCardDeclined
	case current.Status == paymentLapsed:
		return s.startAuthorization(tx, b, current, current.CardToken)
	case current.Status == paymentAuthorized:
		current.setStatus(paymentCapturing, s.clock.Now())
		return current, tx.Save(current).Error
	default:
		return current, nil
	}
}

// stepPlanner runs under the booking's lock. It stores and returns the payment whose operation
// comes next, or returns nil if there is nothing to do. current is nil before the first card.
type stepPlanner func(tx *gorm.DB, b *booking, current *payment) (*payment, error)

// runPaymentStep commits the operation that plan chooses, performs it, and returns the booking
// after it. A declined card, an unknown result and a booking closed meanwhile are errors.
func (s *Service) runPaymentStep(ctx context.Context, clientID, bookingID uuid.UUID, plan stepPlanner) (booking, error) {
	var planned booking
	var pending *payment
	err := s.updateAs(ctx, clientID, bookingID, api.BookingSideClient, func(tx *gorm.DB, b *booking) error {
		if b.isDirect() {
			return errDirectPayment
		}
		if s.processor == nil {
			return errPaymentsUnavailable
		}
		current, err := findCurrentPayment(tx, *b)
		if err != nil {
			return err
		}
		pending, err = plan(tx, b, current)
		planned = *b
		return err
	})
	if err != nil || pending == nil {
		return planned, err
	}

	b, p, err := s.performOperation(ctx, planned, *pending)
	if err != nil {
		return booking{}, err
	}
	if p.Status == paymentVoiding || p.Status == paymentRefunding {
		s.returnFunds(ctx, bookingID)
	}
	switch {
	case !b.isOpen():
		return b, newStatusError(b)
	case p.IsDeclined:
		return b, errCardDeclined
	case p.Status == pending.Status || !b.needsPayment(p.ID):
		return b, errPaymentUnconfirmed
	}
	return b, nil
}

// startAuthorization makes a new payment the booking's current one, in place of previous. If
// previous is still authorizing, recordResult voids its hold.
func (s *Service) startAuthorization(tx *gorm.DB, b *booking, previous *payment, cardToken string) (*payment, error) {
	now := s.clock.Now()
	if previous != nil && previous.Status == paymentLapsed {
		previous.setStatus(paymentVoided, now)
		if err := tx.Save(previous).Error; err != nil {
			return nil, fmt.Errorf("close lapsed payment: %w", err)
		}
	}
	p := payment{ID: uuid.New(), BookingID: b.ID, CardToken: cardToken}
	p.setStatus(paymentAuthorizing, now)
	if err := tx.Create(&p).Error; err != nil {
		return nil, fmt.Errorf("insert payment: %w", err)
	}
	b.PaymentID = &p.ID
	return &p, tx.Save(b).Error
}

// findCurrentPayment returns nil before the first card.
func findCurrentPayment(tx *gorm.DB, b booking) (*payment, error) {
	if b.PaymentID == nil {
		return nil, nil
	}
	var p payment
	if err := tx.Take(&p, "id = ?", b.PaymentID).Error; err != nil {
		return nil, fmt.Errorf("query payment %s: %w", b.PaymentID, err)
	}
	return &p, nil
}
