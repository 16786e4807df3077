package teamgear_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) logRopeEvent(kind string) {
	event := testkit.JSON{"id": uuid.New(), "kind": kind, "occurredOn": "2024-06-15", "note": "Private"}
	f.jonas.Post("/gear/"+f.rope.ID.String()+"/events", event).RequireStatus(http.StatusCreated)
}

func TestPartnerIsToldOfAFall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openSocketAfterSharing()

	f.logRopeEvent("fall")

	testkit.ReadEvent[api.TeamGearChange](socket, changedEventType)
	assert.Equal(t, new(true), f.getTeamGear().Entries[0].Item.NeedsInspection)
}

func TestPartnerSeesAFailedInspectionAsRetire(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.jonas)

	f.logRopeEvent("inspection_failed")

	assert.Equal(t, api.GearConditionRetire, f.getTeamGear().Entries[0].Item.Condition)
}

func TestPartnerSeesDatesButNoPrivateText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.shareItem(f.jonas, f.rope, f.jonas)
	f.logRopeEvent("fall")
	sharedFields := testkit.JSON{"manufacturedOn": "2024-03-01", "firstUsedOn": "2024-06-01", "usageFrequency": "monthly", "lentUntil": "2030-01-20"}
	for _, patch := range []testkit.JSON{sharedFields, {"serialNumber": "Private", "lentTo": "Private"}} {
		f.jonas.Patch("/gear/"+f.rope.ID.String(), patch).RequireStatus(http.StatusOK)
	}

	body := string(f.lena.Get(f.teamPath).Body)

	assert.NotContains(t, body, "Private")
	for _, value := range sharedFields {
		assert.Contains(t, body, value)
	}
}
