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

// LockUserPair is LockUser for a write that also commits otherID to something. It waits for a
// deletion or suspension of otherID, so the caller's next query sees whether otherID is active.
func LockUserPair(tx *gorm.DB, userID, otherID uuid.UUID) error {
	// Locking in id order prevents a deadlock with the same write in the other direction.
	err := tx.Clauses(database.ForUpdate).Select("id").Order("id").Find(&[]User{}, "id IN ?", []uuid.UUID{userID, otherID}).Error
	if err != nil {
		return err
	}
	return LockUser(tx, userID)
}

// LockAnyUser is LockUser for the subject of a report or a review, who need not be active.
func LockAnyUser(tx *gorm.DB, userID uuid.UUID) error {
	return database.MapNotFound(lockUserRow(tx, userID), ErrNotFound)
}

func lockUserRow(query *gorm.DB, userID uuid.UUID) error {
	return query.Clauses(database.ForUpdate).Select("id").Take(&User{}, "id = ?", userID).Error
}
