package checklist

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/outings"
)

var errInvalidCarrier = apperror.InvalidField("carrierId", "Only someone on this outing can carry team gear.")

// Carrier is who carries a team entry on the climb. At most one id is set, and none means the entry's owner.
type Carrier struct {
	CarrierID      *uuid.UUID
	GuestCarrierID *uuid.UUID
}

// GetCarrierID returns the id of the user or guest.
func (c Carrier) GetCarrierID() *uuid.UUID {
	return cmp.Or(c.CarrierID, c.GuestCarrierID)
}

const findCarrierRoleSQL = `
	SELECT CASE WHEN ` + outings.AcceptedCondition + ` THEN 'participant' ELSE 'former' END
	FROM participations WHERE outing_id = @outingID AND user_id = @carrierID
	UNION ALL SELECT 'guest' FROM guests WHERE outing_id = @outingID AND id = @carrierID
	UNION ALL SELECT 'former' FROM removed_guests WHERE outing_id = @outingID AND id = @carrierID
	LIMIT 1`

// ResolveCarrier returns the Carrier to store for an entry of ownerID. A carrier who has left resolves
// to the owner, as if they had left after the write. A stranger is a 422 error.
func ResolveCarrier(tx *gorm.DB, outingID, ownerID uuid.UUID, carrierID *uuid.UUID) (Carrier, error) {
	if api.GetOrDefault(carrierID, ownerID) == ownerID {
		return Carrier{}, nil
	}
	var role string
	if err := tx.Raw(findCarrierRoleSQL, map[string]any{"outingID": outingID, "carrierID": *carrierID}).Scan(&role).Error; err != nil {
		return Carrier{}, err
	}
	switch role {
	case "participant":
		return Carrier{CarrierID: carrierID}, nil
	case "guest":
		return Carrier{GuestCarrierID: carrierID}, nil
	case "former":
		return Carrier{}, nil
	default:
		return Carrier{}, errInvalidCarrier
	}
}
