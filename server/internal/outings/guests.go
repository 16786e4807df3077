package outings

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
)

// Guest is a row of guests: a named partner without an account, who takes a seat.
type Guest struct {
	ID       uuid.UUID
	OutingID uuid.UUID
	// AuthorID is the organizer, with whose account the guest is purged.
	AuthorID  uuid.UUID
	Name      string
	CreatedAt time.Time
}

// RemovedGuest is a row of removed_guests.
type RemovedGuest struct {
	OutingID uuid.UUID `gorm:"primaryKey"`
	ID       uuid.UUID `gorm:"primaryKey"`
}

// ToAPI returns the guest's response.
func (g Guest) ToAPI() api.Guest {
	return api.Guest{ID: g.ID, Name: g.Name}
}

// ListGuests returns the guests of outingIDs, oldest first. It checks no permission.
func ListGuests(db *gorm.DB, outingIDs ...uuid.UUID) ([]Guest, error) {
	var guests []Guest
	err := db.Order("created_at, id").Find(&guests, "outing_id IN ?", outingIDs).Error
	return guests, err
}

// formatPartySizeSQL returns the subquery that counts the accepted participants and guests of outingIDColumn.
func formatPartySizeSQL(outingIDColumn string) string {
	return `((SELECT count(*) FROM participations WHERE outing_id = ` + outingIDColumn + ` AND ` + AcceptedCondition + `)
		+ (SELECT count(*) FROM guests WHERE outing_id = ` + outingIDColumn + `))`
}

// CountTakenSeats returns the number of accepted participants and guests.
func CountTakenSeats(db *gorm.DB, outingID uuid.UUID) (int, error) {
	var seatCount int
	err := db.Raw("SELECT "+formatPartySizeSQL("outings.id")+" FROM outings WHERE id = ?", outingID).Scan(&seatCount).Error
	return seatCount, err
}
