package checklist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// fixture is an outing whose organizer has listed 3 of one item, packed.
type fixture struct {
	server        *testkit.Server
	lena          *testkit.Client
	outing        api.Outing
	item          api.GearItem
	itemPath      string
	outingPath    string
	checklistPath string
	entryPath     string
}

func newFixture(t *testing.T) fixture {
	f := fixture{server: testkit.NewServer(t)}
	f.lena = f.server.SignUp()
	f.outing, f.item = f.lena.CreateOuting(), f.lena.CreateGearItem()
	f.itemPath = "/gear/" + f.item.ID.String()
	f.outingPath = "/outings/" + f.outing.ID.String()
	f.checklistPath = f.outingPath + "/gear"
	f.entryPath = f.checklistPath + "/" + f.item.ID.String()
	f.lena.Put(f.entryPath, testkit.JSON{"quantity": 3, "packed": true}).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) listEntries() []api.ChecklistEntry {
	return testkit.Decode[api.Checklist](f.lena.Get(f.checklistPath), http.StatusOK).Items
}

func (f fixture) patchEntry(patch testkit.JSON) api.ChecklistEntry {
	return testkit.Decode[api.ChecklistEntry](f.lena.Patch(f.entryPath, patch), http.StatusOK)
}

func (f fixture) completeOuting() {
	f.server.Clock.Set(f.outing.StartAt.Add(time.Hour))
	f.lena.Post(f.outingPath+"/complete", nil).RequireStatus(http.StatusOK)
}

func newAddition(items ...api.GearItem) api.ChecklistAddition {
	return api.ChecklistAddition{Entries: api.MapSlice(items, func(item api.GearItem) api.ChecklistEntryCreate {
		return api.ChecklistEntryCreate{GearItemID: item.ID, Quantity: 1}
	})}
}

func TestUntickPersistsAndKeepsOtherFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.listEntries()[0]
	expected.Packed = false

	assert.Equal(t, expected, f.patchEntry(testkit.JSON{"packed": false}))
	assert.Equal(t, []api.ChecklistEntry{expected}, f.listEntries())
}

func TestPutReplacesTheEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.listEntries()[0]
	expected.Quantity, expected.Packed = 1, false

	f.lena.Put(f.entryPath, testkit.JSON{"quantity": 1, "packed": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.ChecklistEntry{expected}, f.listEntries())
}

func TestUntickAllClearsTicks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.lena.Patch(f.checklistPath, testkit.JSON{"packed": false}).RequireStatus(http.StatusNoContent)

	assert.False(t, f.listEntries()[0].Packed)
}

func TestBulkAddNeverDuplicatesOrChangesAnEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	listed, helmet := f.listEntries()[0], f.lena.CreateGearItem(testkit.JSON{"name": "Helmet"})

	f.lena.Post(f.checklistPath, newAddition(f.item, helmet, helmet)).RequireStatus(http.StatusOK)

	assert.Len(t, f.listEntries(), 2)
	assert.Contains(t, f.listEntries(), listed)
}

func TestDeletedItemLeavesPlannedChecklistForGood(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.lena.Delete(f.itemPath).RequireStatus(http.StatusNoContent)
	f.lena.Post(f.checklistPath, newAddition(f.item)).RequireStatus(http.StatusOK)
	f.lena.Put(f.entryPath, testkit.JSON{"quantity": 1, "packed": false}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, f.listEntries())
}

func TestLateTickDoesNotReviveRemovedEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Delete(f.entryPath).RequireStatus(http.StatusNoContent)
	f.lena.Delete(f.entryPath).RequireStatus(http.StatusNoContent)

	f.lena.Patch(f.entryPath, testkit.JSON{"packed": true}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, f.listEntries())
}

func TestWornQuantityIsCappedAtQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, 3, f.patchEntry(testkit.JSON{"wornQuantity": 5}).WornQuantity)
	assert.Equal(t, 2, f.patchEntry(testkit.JSON{"quantity": 2}).WornQuantity)
}

func TestPlannedChecklistFollowsItemEdits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.lena.Patch(f.itemPath, testkit.JSON{"weightG": 450}).RequireStatus(http.StatusOK)

	assert.Equal(t, 450, f.listEntries()[0].Item.WeightG)
}

func TestCompletedChecklistKeepsItemsAsTheyWere(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.listEntries()
	f.completeOuting()

	f.lena.Patch(f.itemPath, testkit.JSON{"name": "Renamed", "weightG": 1, "expiresOn": "2027-01-01"}).RequireStatus(http.StatusOK)
	f.lena.Delete(f.itemPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.listEntries())
}

func TestItemCountsItsCompletedOutings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Post("/outings/"+f.lena.CreateOuting().ID.String()+"/gear", newAddition(f.item)).RequireStatus(http.StatusOK)

	f.completeOuting()

	assert.Equal(t, 1, testkit.Decode[api.GearItem](f.lena.Get(f.itemPath), http.StatusOK).CompletedOutingCount)
}

func TestOutsiderCannotUseChecklistOfOpenOuting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Patch(f.outingPath, testkit.JSON{"visibility": "open"}).RequireStatus(http.StatusOK)
	outsider := f.server.SignUp()

	outsider.Get(f.checklistPath).RequireStatus(http.StatusNotFound)
	outsider.Post(f.checklistPath, newAddition(outsider.CreateGearItem())).RequireStatus(http.StatusNotFound)
}

func TestPartnerCannotSeeOrUseMyItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, jonas)

	jonas.Patch(f.entryPath, testkit.JSON{"packed": false}).RequireStatus(http.StatusNotFound)
	jonas.Post(f.checklistPath, newAddition(f.item)).RequireStatus(http.StatusNotFound)

	assert.Empty(t, testkit.Decode[api.Checklist](jonas.Get(f.checklistPath), http.StatusOK).Items)
}

func TestCarrierMustBeAParticipant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.lena.Patch(f.entryPath, testkit.JSON{"isTeam": true, "carrierId": f.server.SignUp().ID}).RequireFieldError("carrierId")
}

func TestCarrierLastsWhileTheEntryIsTeamGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, jonas)
	f.patchEntry(testkit.JSON{"isTeam": true, "carrierId": jonas.ID})

	assert.Equal(t, jonas.ID, f.patchEntry(testkit.JSON{"packed": false}).CarrierID.MustGet())
	assert.True(t, f.patchEntry(testkit.JSON{"isTeam": false}).CarrierID.IsNull())
}
