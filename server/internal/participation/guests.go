package participation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/outings"
)

var errGuestNotFound = apperror.NotFound("This guest is no longer on the outing.")

// GuestHook runs in the transaction that adds, renames or removes a guest, under the outing's row lock.
type GuestHook func(tx *gorm.DB, outing outings.Outing) error

// OnGuestChange registers hooks. Call it only while wiring.
func (s *Service) OnGuestChange(hooks ...GuestHook) {
	s.guestHooks = append(s.guestHooks, hooks...)
}

// PutGuest adds a guest to a free seat, or renames them. A guest can be added after the start.
func (s *Service) PutGuest(ctx context.Context, organizerID, outingID, guestID uuid.UUID, name string) (outings.View, error) {
	name, err := account.ParseName("name", name)
	if err != nil {
		return outings.View{}, err
	}
	guest := outings.Guest{ID: guestID, OutingID: outingID, AuthorID: organizerID, Name: name}
	return s.editGuests(ctx, organizerID, outingID, func(tx *gorm.DB, outing outings.Detail) error {
		update := tx.Model(&outings.Guest{}).Where("id = ? AND outing_id = ?", guestID, outingID).Update("name", guest.Name)
		if update.Error != nil || update.RowsAffected > 0 {
			return update.Error
		}
		if outing.ParticipantCount >= outing.MaxParticipants {
			return errFull
		}
		return insertGuest(tx, guest)
	})
}

// insertGuest returns errGuestNotFound if guest.ID is taken. Guests and users share the id space of carriers.
func insertGuest(tx *gorm.DB, guest outings.Guest) error {
	isUserID, err := database.Exists(tx.Table("users").Where("id = ?", guest.ID))
	if err != nil {
		return err
	}
	if isUserID {
		return errGuestNotFound
	}
	err = tx.Create(&guest).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errGuestNotFound
	}
	return err
}

// DeleteGuest removes a guest with the gear that they bring, and returns what they carry to its
// owners. It succeeds if there is no such guest.
func (s *Service) DeleteGuest(ctx context.Context, organizerID, outingID, guestID uuid.UUID) (outings.View, error) {
	return s.editGuests(ctx, organizerID, outingID, func(tx *gorm.DB, _ outings.Detail) error {
		deletion := tx.Delete(&outings.Guest{}, "id = ? AND outing_id = ?", guestID, outingID)
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		return tx.Save(&outings.RemovedGuest{OutingID: outingID, ID: guestID}).Error
	})
}

func (s *Service) editGuests(ctx context.Context, organizerID, outingID uuid.UUID, edit func(*gorm.DB, outings.Detail) error) (outings.View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		outing, err := outings.LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		if outing.ClosedAt != nil {
			return outings.ErrClosed
		}
		if err := edit(tx, outing); err != nil {
			return fmt.Errorf("edit guests: %w", err)
		}
		for _, hook := range s.guestHooks {
			if err := hook(tx, outing.Outing); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return outings.View{}, err
	}
	return s.outings.Get(ctx, organizerID, outingID)
}
