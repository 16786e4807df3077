package bookings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/outings"
)

var errRefundUnavailable = apperror.Conflict("refund_unavailable", "The refund deadline has passed, so nothing was cancelled.")

// Cancel cancels for either side. With expectsRefund it refuses to keep a payment, which
// protects a client whose confirmation crossed the deadline. A repeat changes nothing.
func (s *Service) Cancel(ctx context.Context, userID, bookingID uuid.UUID, expectsRefund bool) (Detail, error) {
	err := s.updateLocked(ctx, bookingID, func(tx *gorm.DB, b *booking) error {
		side, isVisible := b.getSide(userID)
		if !isVisible {
			return errNotFound
		}
		if b.Status == api.BookingStatusCancelled {
			return nil
		}
		if err := s.closeBooking(tx, b, api.BookingStatusCancelled, getCloseReason(side)); err != nil || !expectsRefund {
			return err
		}
		return requireNoKeptPayment(tx, bookingID)
	})
	if err != nil {
		return Detail{}, err
	}
	s.returnFunds(ctx, bookingID)
	return s.Get(ctx, userID, bookingID)
}

// CancelOuting cancels an outing, and through CancelOutingBooking its booking. expectsRefund is
// as in Cancel. A repeat changes nothing.
func (s *Service) CancelOuting(ctx context.Context, organizerID, outingID uuid.UUID, expectsRefund bool) (outings.View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := outings.LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		var openIDs []uuid.UUID
		if err := tx.Model(&booking{}).Where("outing_id = ? AND due_at IS NOT NULL", outingID).Pluck("id", &openIDs).Error; err != nil {
			return fmt.Errorf("query open bookings of outing %s: %w", outingID, err)
		}
		if err := s.outings.CloseLocked(tx, detail.Outing, api.OutingStatusCancelled); err != nil || !expectsRefund {
			return err
		}
		return requireNoKeptPayment(tx, openIDs...)
	})
	if err != nil {
		return outings.View{}, err
	}
	return s.outings.Get(ctx, organizerID, outingID)
}

// requireNoKeptPayment returns errRefundUnavailable, which rolls tx back, if one of bookingIDs is
// cancelled without a refund. It reads the result, so the deadline cannot pass after the check.
func requireNoKeptPayment(tx *gorm.DB, bookingIDs ...uuid.UUID) error {
	isKept, err := database.Exists(tx.Model(&booking{}).Joins("JOIN payments ON payments.id = payment_id").
		Where("bookings.id IN ? AND bookings.status = 'cancelled' AND payments.status = ?", bookingIDs, paymentCaptured))
	if isKept {
		return errRefundUnavailable
	}
	return err
}

func getCloseReason(side api.BookingSide) api.BookingCloseReason {
	if side == api.BookingSideGuide {
		return api.BookingCloseReasonGuide
	}
	return api.BookingCloseReasonClient
}
