package testkit

import (
	"net/http"

	"github.com/google/uuid"
)

// AddGuest adds a guest to an outing that the client organizes, and returns the guest's id.
func (c *Client) AddGuest(outingID uuid.UUID, name string) uuid.UUID {
	c.server.t.Helper()
	guestID := uuid.New()
	c.Put("/outings/"+outingID.String()+"/guests/"+guestID.String(), JSON{"name": name}).RequireStatus(http.StatusOK)
	return guestID
}

// NewGuestEntryBody returns a request body for a 3 kg rope that guestID brings.
func NewGuestEntryBody(guestID uuid.UUID, overrides ...JSON) JSON {
	return mergeJSON(JSON{
		"guestId": guestID, "name": "Rope", "category": "rope", "weightG": 3000, "gearType": "rope",
		"isWeightEstimated": false, "quantity": 1, "packed": false,
	}, overrides)
}

// NewRequiredGearBody returns a PATCH /outings/{id}/required-gear body that adds or replaces items.
func NewRequiredGearBody(items ...JSON) JSON {
	return JSON{"changedItems": items, "removedGearTypes": []string{}}
}
