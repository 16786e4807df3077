package checklist_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func newUnownedAxe(acquisition api.Acquisition) testkit.JSON {
	return testkit.JSON{
		"acquisition": acquisition, "name": "Ice axe", "category": "protection", "weightG": 450,
		"gearType": "ice-axe", "isConsumable": false, "isWeightEstimated": true,
	}
}

// listUnownedAxe replaces the fixture's entry with two packed team axes to buy, and returns their id.
func (f *fixture) listUnownedAxe() uuid.UUID {
	axeID := uuid.New()
	f.lena.Delete(f.entryPath).RequireStatus(http.StatusNoContent)
	f.entryPath = f.checklistPath + "/" + axeID.String()
	entry := testkit.JSON{"gearItemId": axeID, "quantity": 2, "isTeam": true, "unownedItem": newUnownedAxe(api.AcquisitionBuy)}
	f.lena.Post(f.checklistPath, testkit.JSON{"entries": []testkit.JSON{entry}}).RequireStatus(http.StatusOK)
	f.patchEntry(testkit.JSON{"packed": true})
	return axeID
}

func TestUnownedEntryIsListedWithoutAnInventoryItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	axeID := f.listUnownedAxe()

	assert.Equal(t, api.AcquisitionBuy, *f.listEntries()[0].Item.Acquisition)
	f.lena.Get("/gear/" + axeID.String()).RequireStatus(http.StatusNotFound)
}

func TestUnownedEntryCountsInTheTeamTotal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.listUnownedAxe()

	member := testkit.Decode[api.TeamGear](f.lena.Get(f.outingPath+"/team-gear"), http.StatusOK).Members[0]

	assert.Equal(t, 900, member.TotalWeightG)
	assert.True(t, *member.IsWeightEstimated)
}

func TestUnownedItemCanBeEdited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.listUnownedAxe()

	entry := f.patchEntry(testkit.JSON{"unownedItem": newUnownedAxe(api.AcquisitionRent)})

	assert.Equal(t, api.AcquisitionRent, *entry.Item.Acquisition)
}

func TestUnownedItemKeepsTheOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.listUnownedAxe()
	expected := f.listEntries()[0].Item
	expected.WeightG = 0
	expected.GearType.SetNull()

	entry := f.patchEntry(testkit.JSON{"unownedItem": testkit.JSON{"weightG": 0, "gearType": nil}})

	assert.Equal(t, expected, entry.Item)
}

func TestLateEditChangesAnUnownedItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.listUnownedAxe()
	f.completeOuting()

	f.patchEntry(testkit.JSON{"unownedItem": newUnownedAxe(api.AcquisitionRent)})

	assert.Equal(t, api.AcquisitionRent, *f.listEntries()[0].Item.Acquisition)
}

func TestPutRestoresARemovedUnownedEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.listUnownedAxe()
	expected := f.listEntries()
	f.lena.Delete(f.entryPath).RequireStatus(http.StatusNoContent)

	entry := testkit.JSON{"quantity": 2, "packed": true, "isTeam": true, "unownedItem": newUnownedAxe(api.AcquisitionBuy)}
	f.lena.Put(f.entryPath, entry).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.listEntries())
}

func TestCreatingTheItemMovesAnEntryIntoTheInventory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	axeID := f.listUnownedAxe()

	f.lena.CreateGearItem(testkit.JSON{"id": axeID, "name": "My axe"})

	entry := f.listEntries()[0]
	assert.Equal(t, "My axe", entry.Item.Name)
	assert.Nil(t, entry.Item.Acquisition)
	assert.True(t, entry.Packed)
}

func TestAnotherUsersItemWithTheSameIDLeavesAnUnownedEntryAlone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	axeID := f.listUnownedAxe()
	expected := f.listEntries()
	jonas := f.server.SignUp()

	jonas.CreateGearItem(testkit.JSON{"id": axeID})
	jonas.Delete("/gear/" + axeID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.listEntries())
}
