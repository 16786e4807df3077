package gear_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func newUpdate(itemID uuid.UUID, changes testkit.JSON, events ...testkit.JSON) testkit.JSON {
	return testkit.JSON{"id": itemID, "changes": changes, "events": append([]testkit.JSON{}, events...)}
}

func updateItems(client *testkit.Client, updates ...testkit.JSON) int {
	return client.Patch("/gear", testkit.JSON{"updates": updates}).Status
}

func reloadItem(client *testkit.Client, itemID uuid.UUID) api.GearItem {
	return testkit.Decode[api.GearItem](client.Get("/gear/"+itemID.String()), http.StatusOK)
}

func TestRepeatedBatchUpdateStoresFieldsAndEventsOnce(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(2)
	updates := []testkit.JSON{
		newUpdate(itemIDs[0], testkit.JSON{"weightG": 77}),
		newUpdate(itemIDs[1], testkit.JSON{}, newEventBody("inspection_requested", fallDate)),
	}

	for range 2 {
		require.Equal(t, http.StatusNoContent, updateItems(lena, updates...))
	}

	flaggedItem := reloadItem(lena, itemIDs[1])
	assert.Equal(t, 77, reloadItem(lena, itemIDs[0]).WeightG)
	assert.True(t, *flaggedItem.NeedsInspection)
	assert.Len(t, *flaggedItem.Events, 1)
}

func TestBatchUpdateSkipsADeletedItem(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(2)
	lena.Delete("/gear/" + itemIDs[0].String())

	status := updateItems(lena,
		newUpdate(itemIDs[0], testkit.JSON{"weightG": 1}, newEventBody("fall", fallDate)),
		newUpdate(itemIDs[1], testkit.JSON{"weightG": 77}))

	require.Equal(t, http.StatusNoContent, status)
	assert.Equal(t, 77, reloadItem(lena, itemIDs[1]).WeightG)
}

func TestRefusedBatchUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(2)
	storedWeightG := reloadItem(lena, itemIDs[0]).WeightG

	status := updateItems(lena,
		newUpdate(itemIDs[0], testkit.JSON{"weightG": 77}),
		newUpdate(itemIDs[1], testkit.JSON{"manufacturedOn": "2199-01-01"}))

	require.Equal(t, http.StatusUnprocessableEntity, status)
	assert.Equal(t, storedWeightG, reloadItem(lena, itemIDs[0]).WeightG)
}
