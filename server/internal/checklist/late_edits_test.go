package checklist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

const lateEditPeriod = 14 * 24 * time.Hour

func TestPartnersTickIsAcceptedOnTheLastDayOfTheLateEditPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, jonas)
	rope := jonas.CreateGearItem()
	jonas.Post(f.checklistPath, newAddition(rope)).RequireStatus(http.StatusOK)
	f.completeOuting()
	f.server.Clock.Advance(lateEditPeriod)

	response := jonas.Patch(f.checklistPath+"/"+rope.ID.String(), testkit.JSON{"packed": true})

	assert.True(t, testkit.Decode[api.ChecklistEntry](response, http.StatusOK).Packed)
}

func TestClosedChecklistRefusesWritesAfterTheLateEditPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Post(f.outingPath+"/cancel", nil).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(lateEditPeriod + time.Second)

	f.lena.Patch(f.entryPath, testkit.JSON{"packed": false}).RequireStatus(http.StatusConflict)
	f.lena.Post(f.checklistPath, newAddition(f.item)).RequireStatus(http.StatusConflict)
	f.lena.Delete(f.entryPath).RequireStatus(http.StatusConflict)
}

func TestLateEditKeepsTheItemSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeOuting()
	f.lena.Patch(f.itemPath, testkit.JSON{"name": "Renamed"}).RequireStatus(http.StatusOK)

	assert.Equal(t, f.item.Name, f.patchEntry(testkit.JSON{"quantity": 2}).Item.Name)
}

func TestLateAdditionGetsAnItemSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	helmet := f.lena.CreateGearItem(testkit.JSON{"name": "Helmet"})
	f.completeOuting()

	f.lena.Post(f.checklistPath, newAddition(helmet)).RequireStatus(http.StatusOK)
	f.lena.Patch("/gear/"+helmet.ID.String(), testkit.JSON{"name": "Renamed"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Helmet", f.listEntries()[1].Item.Name)
}

func TestEditKeepsItsQuantityWhenTheCarrierHasLeft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, jonas)
	jonas.Patch(f.outingPath+"/participations/"+jonas.ID.String(), testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)

	entry := f.patchEntry(testkit.JSON{"quantity": 5, "isTeam": true, "carrierId": jonas.ID})

	assert.Equal(t, 5, entry.Quantity)
	assert.True(t, entry.CarrierID.IsNull())
}
