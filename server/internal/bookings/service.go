package bookings

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/notifications"
	"firnline/internal/payments"
	"firnline/internal/ratelimit"
)

var (
	errNotFound          = apperror.NotFound("This booking could not be found.")
	errDayTaken          = apperror.Conflict("day_taken", "You have already accepted a booking for that day.")
	errRefundUnavailable = apperror.Conflict("refund_unavailable", "The refund deadline has passed, so nothing was cancelled.")
)

// Service owns bookings and their payments.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	limiter       *ratelimit.Limiter
	notifications *notifications.Service
	processor     payments.Processor
}

// NewService returns a Service. processor is nil in a deployment that takes no cards.
func NewService(db *gorm.DB, clock clock.Clock, logger *slog.Logger, limiter *ratelimit.Limiter, notifications *notifications.Service, processor payments.Processor) *Service {
	return &Service{db: db, clock: clock, logger: logger, limiter: limiter, notifications: notifications, processor: processor}
}

// updateLocked calls update under the booking's row lock, after applying a deadline that has passed.
func (s *Service) updateLocked(ctx context.Context, bookingID uuid.UUID, update func(tx *gorm.DB, b *booking) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var b booking
		if err := tx.Clauses(database.ForUpdate).Take(&b, "id = ?", bookingID).Error; err != nil {
			return database.MapNotFound(err, errNotFound)
		}
		if err := s.applyDeadline(tx, &b); err != nil {
			return err
		}
		return update(tx, &b)
	})
}

// updateAs is updateLocked for an action that only the user on expectedSide may take.
func (s *Service) updateAs(ctx context.Context, userID, bookingID uuid.UUID, expectedSide api.BookingSide, update func(tx *gorm.DB, b *booking) error) error {
	return s.updateLocked(ctx, bookingID, func(tx *gorm.DB, b *booking) error {
		side, isVisible := b.getSide(userID)
		if !isVisible {
			return errNotFound
		}
		if side != expectedSide {
			return apperror.Forbidden("Only the " + string(expectedSide) + " can do this.")
		}
		return update(tx, b)
	})
}

// Accept accepts a request. A repeat changes nothing.
func (s *Service) Accept(ctx context.Context, guideID, bookingID uuid.UUID) (Detail, error) {
	err := s.updateAs(ctx, guideID, bookingID, api.BookingSideGuide, func(tx *gorm.DB, b *booking) error {
		if b.isOpen() && b.AcceptedAt != nil {
			return nil
		}
		return s.markAccepted(tx, b)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Detail{}, errDayTaken
	}
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, guideID, bookingID)
}

// Decline declines a request and releases its hold. A repeat changes nothing.
func (s *Service) Decline(ctx context.Context, guideID, bookingID uuid.UUID) (Detail, error) {
	err := s.updateAs(ctx, guideID, bookingID, api.BookingSideGuide, func(tx *gorm.DB, b *booking) error {
		if b.Status == api.BookingStatusDeclined {
			return nil
		}
		return s.closeBooking(tx, b, api.BookingStatusDeclined, api.BookingCloseReasonGuide)
	})
	if err != nil {
		return Detail{}, err
	}
	s.returnFunds(ctx, bookingID)
	return s.Get(ctx, guideID, bookingID)
}

// Cancel cancels for either side. With expectsRefund it refuses to keep a payment, which
// protects a client whose confirmation crossed the deadline. A repeat changes nothing.
func (s *Service) Cancel(ctx context.Context, userID, bookingID uuid.UUID, expectsRefund bool) (Detail, error) {
	err := s.updateLocked(ctx, bookingID, func(tx *gorm.DB, b *booking) error {
		side, isVisible := b.getSide(userID)
		reason := getCloseReason(side)
		switch {
		case !isVisible:
			return errNotFound
		case b.Status == api.BookingStatusCancelled:
			return nil
		case expectsRefund && b.Status == api.BookingStatusPaid && !isRefundDue(*b, reason, s.clock.Now()):
			return errRefundUnavailable
		}
		return s.closeBooking(tx, b, api.BookingStatusCancelled, reason)
	})
	if err != nil {
		return Detail{}, err
	}
	s.returnFunds(ctx, bookingID)
	return s.Get(ctx, userID, bookingID)
}

func getCloseReason(side api.BookingSide) api.BookingCloseReason {
	if side == api.BookingSideGuide {
		return api.BookingCloseReasonGuide
	}
	return api.BookingCloseReasonClient
}
