package bookings

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/guides"
	"firnline/internal/outings"
)

const overlapConstraint = "bookings_guide_days_excl"

var errDayTaken = apperror.Conflict("day_taken", "You have already accepted a booking for one of these days.")

// Accept accepts a request for all its days, declines the requests that share a day with it, and
// invites the guide to its outing. A repeat changes nothing.
func (s *Service) Accept(ctx context.Context, guideID, bookingID uuid.UUID) (Detail, error) {
	var declinedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := findAs(tx, guideID, bookingID, api.BookingSideGuide)
		if err != nil {
			return err
		}
		declinedIDs, err = s.acceptRequest(tx, request)
		return err
	})
	if postgresError := new(pgconn.PgError); errors.As(err, &postgresError) && postgresError.ConstraintName == overlapConstraint {
		return Detail{}, errDayTaken
	}
	if err != nil {
		return Detail{}, err
	}
	s.returnFunds(ctx, declinedIDs...)
	return s.Get(ctx, guideID, bookingID)
}

// acceptRequest returns the ids of the requests that it declined. request was read without a lock.
func (s *Service) acceptRequest(tx *gorm.DB, request booking) ([]uuid.UUID, error) {
	var outing outings.Outing
	if request.OutingID != nil {
		var err error
		if outing, err = outings.Lock(tx, *request.OutingID); err != nil {
			return nil, err
		}
	}
	// Create takes a shared lock on the profile, so no clashing request is inserted meanwhile.
	if err := guides.LockProfile(tx, *request.GuideID); err != nil {
		return nil, err
	}
	var requestIDs []uuid.UUID
	err := tx.Model(&booking{}).Clauses(database.ForUpdate).Scopes(whereOverlaps(request.Date, request.getEndDate())).
		Where("guide_id = ? AND status = 'requested' AND due_at IS NOT NULL", request.GuideID).Order("id").Pluck("id", &requestIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock overlapping requests: %w", err)
	}
	b, err := s.lockBooking(tx, request.ID)
	if err != nil || (b.isOpen() && b.AcceptedAt != nil) {
		return nil, err
	}
	if err := s.markAccepted(tx, b); err != nil {
		return nil, err
	}
	if request.OutingID != nil {
		if err := s.inviteGuide(tx, outing, *b); err != nil {
			return nil, err
		}
	}
	return s.declineUnanswered(tx, requestIDs)
}

// declineUnanswered declines those of requestIDs that are still requested, and returns their ids.
func (s *Service) declineUnanswered(tx *gorm.DB, requestIDs []uuid.UUID) ([]uuid.UUID, error) {
	var declinedIDs []uuid.UUID
	for _, requestID := range requestIDs {
		b, err := s.lockBooking(tx, requestID)
		if err != nil {
			return nil, err
		}
		if b.Status != api.BookingStatusRequested {
			continue
		}
		if err := s.closeBooking(tx, b, api.BookingStatusDeclined, api.BookingCloseReasonDayTaken); err != nil {
			return nil, err
		}
		declinedIDs = append(declinedIDs, requestID)
	}
	return declinedIDs, nil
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
