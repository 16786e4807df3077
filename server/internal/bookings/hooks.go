package bookings

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/outings"
)

// CancelOutingBooking is an outings.CloseHook that cancels the booking of a cancelled outing.
func (s *Service) CancelOutingBooking(tx *gorm.DB, outing outings.Outing) error {
	if outing.Status != api.OutingStatusCancelled {
		return nil
	}
	return s.cancelMatching(tx, api.BookingCloseReasonOutingCancelled, "outing_id = ?", outing.ID)
}

// CancelGuideBookings cancels and refunds the open bookings of a guide who can no longer take them.
func (s *Service) CancelGuideBookings(tx *gorm.DB, guideID uuid.UUID) error {
	return s.cancelMatching(tx, api.BookingCloseReasonGuideUnavailable, "guide_id = ?", guideID)
}

// LockOpen locks a user's open bookings on both sides, in id order.
func LockOpen(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Select("id").
		Where("due_at IS NOT NULL AND (guide_id = ? OR client_id = ?)", userID, userID).Order("id").Find(&[]booking{}).Error
}

// CancelUserBookings cancels a user's open bookings on either side by the refund rules.
func (s *Service) CancelUserBookings(tx *gorm.DB, userID uuid.UUID) error {
	if err := s.CancelGuideBookings(tx, userID); err != nil {
		return err
	}
	return s.cancelMatching(tx, api.BookingCloseReasonClient, "client_id = ?", userID)
}

// EraseMessages erases the booking messages that userID wrote.
func EraseMessages(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&booking{}).Where("client_id = ?", userID).Update("message", "").Error
}

// cancelMatching cancels the open bookings that match condition. RetryPayments returns their funds.
func (s *Service) cancelMatching(tx *gorm.DB, reason api.BookingCloseReason, condition string, id uuid.UUID) error {
	var openBookings []*booking
	err := tx.Clauses(database.ForUpdate).Where(condition, id).Where("due_at IS NOT NULL").Order("id").Find(&openBookings).Error
	if err != nil {
		return fmt.Errorf("lock open bookings: %w", err)
	}
	for _, b := range openBookings {
		if err := s.applyDeadline(tx, b); err != nil {
			return err
		}
		if !b.isOpen() {
			continue
		}
		if err := s.closeBooking(tx, b, api.BookingStatusCancelled, reason); err != nil {
			return err
		}
	}
	return nil
}
