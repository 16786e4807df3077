package gear_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func newPatch(expected, changes testkit.JSON) testkit.JSON {
	return testkit.JSON{"expected": expected, "changes": changes}
}

func revertItem(client *testkit.Client, itemID uuid.UUID, patches []testkit.JSON, eventIDs ...any) {
	revert := testkit.JSON{"id": itemID, "patches": patches, "deletedEventIds": append([]any{}, eventIDs...)}
	client.Post("/gear/batch-revert", testkit.JSON{"reverts": []testkit.JSON{revert}}).RequireStatus(http.StatusNoContent)
}

func listItemIDs(client *testkit.Client) []uuid.UUID {
	items := testkit.Decode[api.GearItemPage](client.Get("/gear"), http.StatusOK).Items
	return api.MapSlice(items, func(item api.GearItem) uuid.UUID { return item.ID })
}

func TestRepeatedBatchDeleteRemovesOnlyTheNamedItems(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(1000)
	keptItem := lena.CreateGearItem()

	for range 2 {
		lena.Post("/gear/batch-delete", testkit.JSON{"ids": itemIDs}).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []uuid.UUID{keptItem.ID}, listItemIDs(lena))
}

func TestBatchDeleteWithAForeignItemDeletesNothing(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	ownItem, foreignItem := lena.CreateGearItem(), server.SignUp().CreateGearItem()

	lena.Post("/gear/batch-delete", testkit.JSON{"ids": []uuid.UUID{ownItem.ID, foreignItem.ID}}).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []uuid.UUID{ownItem.ID}, listItemIDs(lena))
}

func TestRevertSkipsOnlyThePatchOfAFieldEditedSince(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemID := lena.CreateGearItem(testkit.JSON{"weightG": 77, "condition": "retire"}).ID

	revertItem(lena, itemID, []testkit.JSON{
		newPatch(testkit.JSON{"condition": "worn"}, testkit.JSON{"condition": "good"}),
		newPatch(testkit.JSON{"weightG": 77}, testkit.JSON{"weightG": 80}),
	})

	item := reloadItem(lena, itemID)
	assert.Equal(t, api.GearConditionRetire, item.Condition)
	assert.Equal(t, 80, item.WeightG)
}

func TestRevertComparesDatesAndNulls(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemID := lena.CreateGearItem(testkit.JSON{"manufacturedOn": "2012-03-01"}).ID
	expected := testkit.JSON{"manufacturedOn": "2012-03-01", "firstUsedOn": nil, "usageFrequency": nil}

	revertItem(lena, itemID, []testkit.JSON{newPatch(expected, testkit.JSON{"manufacturedOn": nil})})

	assert.False(t, reloadItem(lena, itemID).ManufacturedOn.IsSpecified())
}

func TestRevertSkipsAPatchWithOneDifferingExpectedValue(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemID := lena.CreateGearItem(testkit.JSON{"manufacturedOn": "2012-03-01", "firstUsedOn": "2013-01-01"}).ID
	expected := testkit.JSON{"manufacturedOn": "2012-03-01", "firstUsedOn": nil}

	revertItem(lena, itemID, []testkit.JSON{newPatch(expected, testkit.JSON{"manufacturedOn": nil})})

	assert.True(t, reloadItem(lena, itemID).ManufacturedOn.IsSpecified())
}

func TestRevertDeletesOnlyTheNamedEvents(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	fall, inspection := newEventBody("fall", fallDate), newEventBody("inspection_passed", "2025-01-01")
	itemID := lena.CreateGearItem(testkit.JSON{"events": []testkit.JSON{fall, inspection}}).ID

	revertItem(lena, itemID, []testkit.JSON{}, inspection["id"])

	item := reloadItem(lena, itemID)
	assert.Len(t, *item.Events, 1)
	assert.True(t, *item.NeedsInspection)
}
