package summits

import (
	"fmt"

	"gorm.io/gorm"

	"firnline/internal/database"
)

// referringTables have a summit_id, whose foreign key restricts the summit's deletion.
var referringTables = []string{"outings", "posts", "bookings"}

// PurgeOwnerless erases the personal summits whose owner's row is deleted. One that another user's
// record refers to keeps its name and position, and loses its description.
func PurgeOwnerless(tx *gorm.DB) error {
	const isOwnerless = "is_personal AND created_by IS NULL"
	unused := tx.Where(isOwnerless)
	for _, table := range referringTables {
		unused = unused.Where("NOT EXISTS (?)", tx.Table(table).Select("1").Where("summit_id = summits.id"))
	}
	if err := unused.Delete(&Summit{}).Error; err != nil {
		return fmt.Errorf("delete unused ownerless summits: %w", err)
	}
	return tx.Model(&Summit{}).Where(isOwnerless).Updates(database.Changes{"description": "", "proposal_status": nil}).Error
}
