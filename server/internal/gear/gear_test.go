package gear_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func getItemPath(item api.GearItem) string {
	return "/gear/" + item.ID.String()
}

func listItems(client *testkit.Client) []api.GearItem {
	return testkit.Decode[api.GearItemPage](client.Get("/gear"), http.StatusOK).Items
}

func TestRepeatedCreateReturnsTheStoredItem(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()

	repeated := lena.CreateGearItem(testkit.JSON{"id": item.ID, "name": "Other name"})

	assert.Equal(t, item, repeated)
	assert.Len(t, listItems(lena), 1)
}

func TestZeroValuesAndClearedDatePersist(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem(testkit.JSON{"expiresOn": "2030-01-31", "isConsumable": true, "notes": "Red"})

	lena.Patch(getItemPath(item), testkit.JSON{"weightG": 0, "expiresOn": nil, "isConsumable": false, "notes": ""}).RequireStatus(http.StatusOK)

	stored := listItems(lena)[0]
	assert.Zero(t, stored.WeightG)
	assert.True(t, stored.ExpiresOn.IsNull())
	assert.False(t, stored.IsConsumable)
	assert.Empty(t, stored.Notes)
}

func TestEditsOfDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	rope := lena.CreateGearItem(testkit.JSON{"name": "Rope", "expiresOn": "2030-01-31"})

	lena.Patch(getItemPath(rope), testkit.JSON{"condition": "retire"}).RequireStatus(http.StatusOK)
	lena.Patch(getItemPath(rope), testkit.JSON{"name": "Blue rope"}).RequireStatus(http.StatusOK)

	rope.Condition, rope.Name = api.GearConditionRetire, "Blue rope"
	rope.Revision = listItems(lena)[0].Revision
	assert.Equal(t, []api.GearItem{rope}, listItems(lena))
}

func TestEmptyPatchChangesNothing(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()

	assert.Equal(t, item, testkit.Decode[api.GearItem](lena.Patch(getItemPath(item), testkit.JSON{}), http.StatusOK))
}

func TestAnotherUsersItemAnswersNotFound(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	item := lena.CreateGearItem()

	jonas.Get(getItemPath(item)).RequireStatus(http.StatusNotFound)
	jonas.Patch(getItemPath(item), testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusNotFound)
	jonas.Delete(getItemPath(item)).RequireStatus(http.StatusNotFound)
	jonas.Post("/gear", testkit.NewGearItemBody(testkit.JSON{"id": item.ID})).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listItems(jonas))
	assert.Equal(t, []api.GearItem{item}, listItems(lena))
}

func TestRepeatedDeleteSucceeds(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()

	lena.Delete(getItemPath(item)).RequireStatus(http.StatusNoContent)
	lena.Delete(getItemPath(item)).RequireStatus(http.StatusNoContent)
}

func TestLateWriteDoesNotReviveDeletedItem(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	lena.Delete(getItemPath(item)).RequireStatus(http.StatusNoContent)

	lena.Post("/gear", testkit.NewGearItemBody(testkit.JSON{"id": item.ID})).RequireStatus(http.StatusNotFound)
	lena.Patch(getItemPath(item), testkit.JSON{"name": "Late"}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listItems(lena))
}

func TestRepeatedBatchAddsNothing(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	batch := testkit.JSON{"items": []testkit.JSON{testkit.NewGearItemBody(), testkit.NewGearItemBody()}}

	lena.Post("/gear/batch", batch).RequireStatus(http.StatusNoContent)
	lena.Post("/gear/batch", batch).RequireStatus(http.StatusNoContent)

	assert.Len(t, listItems(lena), 2)
}

func TestBatchOverTheInventoryLimitStoresNothing(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO gear_items (id, owner_id, name, category, weight_g, quantity, condition, is_consumable, is_weight_estimated, notes, created_at)
		SELECT gen_random_uuid(), ?, 'Nut', 'protection', 30, 1, 'good', false, false, '', now() FROM generate_series(1, 4999)`, lena.ID).Error)
	first, second := testkit.NewGearItemBody(), testkit.NewGearItemBody()

	refusal := lena.Post("/gear/batch", testkit.JSON{"items": []testkit.JSON{first, second}}).RequireError(http.StatusConflict)

	assert.Equal(t, "inventory_full", refusal.Code)
	lena.Get(fmt.Sprint("/gear/", first["id"])).RequireStatus(http.StatusNotFound)
}

func TestPagesCoverTheInventoryOnce(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	items := []api.GearItem{lena.CreateGearItem(), lena.CreateGearItem(), lena.CreateGearItem()}

	first := testkit.Decode[api.GearItemPage](lena.Get("/gear?limit=2"), http.StatusOK)
	second := testkit.Decode[api.GearItemPage](lena.Get("/gear?limit=2&cursor="+first.NextCursor.MustGet()), http.StatusOK)

	assert.ElementsMatch(t, items, append(first.Items, second.Items...))
	assert.True(t, second.NextCursor.IsNull())
}
