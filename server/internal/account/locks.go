package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/auth"
	"firnline/internal/database"
)

// LockUser serializes the caller's transactions, for limits such as the inventory size. It returns
// auth.ErrUnauthenticated if the account was deleted or suspended since the request began.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	return database.MapNotFound(lockUserRow(tx.Scopes(WhereActive), userID), auth.ErrUnauthenticated)
}

// LockAnyUser is LockUser for the subject of a report or a review, who need not be active.
func LockAnyUser(tx *gorm.DB, userID uuid.UUID) error {
	return database.MapNotFound(lockUserRow(tx, userID), ErrNotFound)
}

func lockUserRow(query *gorm.DB, userID uuid.UUID) error {
	return query.Clauses(database.ForUpdate).Select("id").Take(&User{}, "id = ?", userID).Error
}
