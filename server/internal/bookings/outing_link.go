package bookings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/blocks"
	"firnline/internal/database"
	"firnline/internal/outings"
)

var (
	errOutingHasBooking = apperror.Conflict("outing_has_booking", "This outing already has a guide booking.")
	errBookingHasOuting = apperror.Conflict("booking_has_outing", "This booking already belongs to another outing.")
)

// LinkOuting links an accepted booking to a planned outing of its client, and invites the guide.
// A repeat changes nothing.
func (s *Service) LinkOuting(ctx context.Context, clientID, bookingID, outingID uuid.UUID) (Detail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := findAs(tx, clientID, bookingID, api.BookingSideClient); err != nil {
			return err
		}
		outing, err := outings.LockAsOrganizer(tx, clientID, outingID)
		if err != nil {
			return err
		}
		b, err := s.lockBooking(tx, bookingID)
		if err != nil {
			return err
		}
		return s.linkOuting(tx, b, outing.Outing)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, clientID, bookingID)
}

func (s *Service) linkOuting(tx *gorm.DB, b *booking, outing outings.Outing) error {
	switch {
	case api.GetOrDefault(b.OutingID, uuid.Nil) == outing.ID:
		return nil
	case b.OutingID != nil:
		return errBookingHasOuting
	case !b.isOpen() || b.AcceptedAt == nil:
		return newStatusError(*b)
	case outing.Status != api.OutingStatusPlanned:
		return outings.ErrClosed
	}
	hasBooking, err := database.Exists(s.queryOpen(tx).Where("outing_id = ?", outing.ID))
	if err != nil {
		return err
	}
	if hasBooking {
		return errOutingHasBooking
	}
	b.OutingID = &outing.ID
	if err := tx.Save(b).Error; err != nil {
		return fmt.Errorf("link outing %s: %w", outing.ID, err)
	}
	return s.inviteGuide(tx, outing, *b)
}

// inviteGuide invites the guide of b to outing, which tx has locked. It skips an outing that has
// started, a guide who is already on it or has asked to be, and a blocked pair.
func (s *Service) inviteGuide(tx *gorm.DB, outing outings.Outing, b booking) error {
	if outing.Status != api.OutingStatusPlanned || !outing.StartAt.After(s.clock.Now()) {
		return nil
	}
	isBlocked, err := blocks.ExistsBetween(tx, *b.ClientID, *b.GuideID)
	if err != nil || isBlocked {
		return err
	}
	previous, err := outings.FindParticipationStatus(tx, outing.ID, *b.GuideID)
	if err != nil || (previous != "" && previous != api.ParticipationStatusLeft && previous != api.ParticipationStatusDeclined) {
		return err
	}
	return s.outings.ChangeParticipation(tx, outing, outings.ParticipationChange{UserID: *b.GuideID, Previous: previous, Current: api.ParticipationStatusInvited})
}
