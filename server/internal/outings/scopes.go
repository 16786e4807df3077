package outings

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// AcceptedCondition is WhereAccepted for raw SQL.
const AcceptedCondition = "participations." + isAccepted

// These conditions follow the name or alias of the participations table.
const (
	isAccepted          = "status = 'accepted'"
	isPendingOrAccepted = "status IN ('invited', 'requested', 'accepted')"
)

// WhereAccepted is a scope for the participations of organizers and accepted participants.
func WhereAccepted(db *gorm.DB) *gorm.DB {
	return db.Where(AcceptedCondition)
}

// WhereAcceptedAs is WhereAccepted for participations joined as alias.
func WhereAcceptedAs(alias string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(alias + "." + isAccepted)
	}
}

// WherePendingOrAccepted is WhereAccepted plus the requests and invitations that await an answer.
func WherePendingOrAccepted(db *gorm.DB) *gorm.DB {
	return db.Where("participations." + isPendingOrAccepted)
}

// WhereParticipant is a scope for the outings in which userID is accepted.
func WhereParticipant(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Joins("JOIN participations ON participations.outing_id = outings.id AND participations.user_id = ?", userID).
			Where(AcceptedCondition)
	}
}

// WhereOrganizerReachable is a scope for the outings whose organizer is active and has no block with userID.
func WhereOrganizerReachable(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(`outings.organizer_id IS NOT NULL
			AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = outings.organizer_id)
			AND NOT EXISTS (SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = outings.organizer_id)`, userID)
	}
}
