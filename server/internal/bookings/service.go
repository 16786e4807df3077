package bookings

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/payments"
	"firnline/internal/ratelimit"
)

var errNotFound = apperror.NotFound("This booking could not be found.")

// Service owns bookings and their payments.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	limiter       *ratelimit.Limiter
	notifications *notifications.Service
	outings       *outings.Service
	processor     payments.Processor
}

// NewService returns a Service. processor is nil in a deployment that takes no cards.
func NewService(db *gorm.DB, clock clock.Clock, logger *slog.Logger, limiter *ratelimit.Limiter, notifications *notifications.Service, outings *outings.Service, processor payments.Processor) *Service {
	return &Service{db: db, clock: clock, logger: logger, limiter: limiter, notifications: notifications, outings: outings, processor: processor}
}

// getPaymentMode returns the mode of a new booking.
func (s *Service) getPaymentMode() api.PaymentMode {
	if s.processor == nil {
		return api.PaymentModeDirect
	}
	return api.PaymentModeCard
}

// lockBooking takes the booking's row lock, and applies a deadline that has passed.
func (s *Service) lockBooking(tx *gorm.DB, bookingID uuid.UUID) (*booking, error) {
	var b booking
	if err := tx.Clauses(database.ForUpdate).Take(&b, "id = ?", bookingID).Error; err != nil {
		return nil, database.MapNotFound(err, errNotFound)
	}
	return &b, s.applyDeadline(tx, &b)
}

// updateLocked calls update in a transaction, after lockBooking.
func (s *Service) updateLocked(ctx context.Context, bookingID uuid.UUID, update func(tx *gorm.DB, b *booking) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		b, err := s.lockBooking(tx, bookingID)
		if err != nil {
			return err
		}
		return update(tx, b)
	})
}

// updateAs is updateLocked for an action that only the user on expectedSide may take.
func (s *Service) updateAs(ctx context.Context, userID, bookingID uuid.UUID, expectedSide api.BookingSide, update func(tx *gorm.DB, b *booking) error) error {
	return s.updateLocked(ctx, bookingID, func(tx *gorm.DB, b *booking) error {
		if err := requireSide(*b, userID, expectedSide); err != nil {
			return err
		}
		return update(tx, b)
	})
}

// findAs reads a booking without a lock, for an action that must lock other rows before it.
func findAs(db *gorm.DB, userID, bookingID uuid.UUID, expectedSide api.BookingSide) (booking, error) {
	var b booking
	if err := db.Take(&b, "id = ?", bookingID).Error; err != nil {
		return booking{}, database.MapNotFound(err, errNotFound)
	}
	return b, requireSide(b, userID, expectedSide)
}

func requireSide(b booking, userID uuid.UUID, expectedSide api.BookingSide) error {
	side, isVisible := b.getSide(userID)
	if !isVisible {
		return errNotFound
	}
	if side != expectedSide {
		return apperror.Forbidden("Only the " + string(expectedSide) + " can do this.")
	}
	return nil
}
