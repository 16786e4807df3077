package kits_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func newEntry(item api.GearItem, quantity int) api.KitEntry {
	return api.KitEntry{GearItemID: item.ID, Quantity: quantity}
}

func newKitBody(kitID uuid.UUID, entries ...api.KitEntry) testkit.JSON {
	return testkit.JSON{"id": kitID, "name": "Glacier", "entries": append([]api.KitEntry{}, entries...)}
}

func createKit(client *testkit.Client, entries ...api.KitEntry) api.Kit {
	return testkit.Decode[api.Kit](client.Post("/kits", newKitBody(uuid.New(), entries...)), http.StatusCreated)
}

func getKitPath(kit api.Kit) string {
	return "/kits/" + kit.ID.String()
}

func listKits(client *testkit.Client) []api.Kit {
	return testkit.Decode[api.KitPage](client.Get("/kits"), http.StatusOK).Items
}

func TestRepeatedCreateChangesNothing(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	kit := createKit(lena, newEntry(item, 2))

	lena.Post("/kits", newKitBody(kit.ID, newEntry(item, 5))).RequireStatus(http.StatusCreated)

	assert.Equal(t, []api.Kit{{ID: kit.ID, Name: "Glacier", Entries: []api.KitEntry{newEntry(item, 2)}}}, listKits(lena))
}

func TestItemListedTwiceKeepsItsLastEntry(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()

	kit := createKit(lena, newEntry(item, 1), newEntry(item, 3))

	assert.Equal(t, []api.KitEntry{newEntry(item, 3)}, kit.Entries)
}

func TestWornQuantityIsCappedAtQuantity(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	kit := createKit(lena, api.KitEntry{GearItemID: lena.CreateGearItem().ID, Quantity: 2, WornQuantity: 5})

	assert.Equal(t, 2, kit.Entries[0].WornQuantity)
}

func TestPatchWithExpectedEntries(t *testing.T) {
	t.Parallel()
	// A quantity of 0 stands for no entry.
	for name, scenario := range map[string]struct{ stored, expected, patched, result int }{
		"changes an equal entry":    {stored: 2, expected: 2, patched: 5, result: 5},
		"removes an equal entry":    {stored: 2, expected: 2, patched: 0, result: 0},
		"adds an absent entry":      {stored: 0, expected: 0, patched: 5, result: 5},
		"keeps an edited entry":     {stored: 3, expected: 2, patched: 5, result: 3},
		"removes no edited entry":   {stored: 3, expected: 2, patched: 0, result: 3},
		"keeps an added entry":      {stored: 3, expected: 0, patched: 5, result: 3},
		"restores no removed entry": {stored: 0, expected: 2, patched: 5, result: 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			lena := testkit.NewServer(t).SignUp()
			item := lena.CreateGearItem()
			listEntries := func(quantity int) []api.KitEntry {
				if quantity == 0 {
					return []api.KitEntry{}
				}
				return []api.KitEntry{newEntry(item, quantity)}
			}
			kit := createKit(lena, listEntries(scenario.stored)...)
			patch := testkit.JSON{"expectedEntries": listEntries(scenario.expected), "changedEntries": listEntries(scenario.patched)}
			if scenario.patched == 0 {
				patch["removedItemIds"] = []uuid.UUID{item.ID}
			}

			lena.Patch(getKitPath(kit), patch).RequireStatus(http.StatusNoContent)

			assert.Equal(t, listEntries(scenario.result), listKits(lena)[0].Entries)
		})
	}
}

func TestEditsOfDifferentEntriesAllSurvive(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	changed, removed, added := lena.CreateGearItem(), lena.CreateGearItem(), lena.CreateGearItem()
	kit := createKit(lena, api.KitEntry{GearItemID: changed.ID, Quantity: 1, WornQuantity: 1}, newEntry(removed, 1))

	lena.Patch(getKitPath(kit), testkit.JSON{"changedEntries": []api.KitEntry{newEntry(changed, 4), newEntry(added, 2)}}).RequireStatus(http.StatusNoContent)
	lena.Patch(getKitPath(kit), testkit.JSON{"name": " Hut ", "removedItemIds": []uuid.UUID{removed.ID}}).RequireStatus(http.StatusNoContent)

	storedKit := listKits(lena)[0]
	assert.Equal(t, "Hut", storedKit.Name)
	assert.ElementsMatch(t, []api.KitEntry{newEntry(changed, 4), newEntry(added, 2)}, storedKit.Entries)
}

func TestDeletedItemLeavesItsKits(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	createKit(lena, newEntry(item, 1))

	lena.Delete("/gear/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listKits(lena)[0].Entries)
}

func TestEntryOfDeletedItemIsSkipped(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	deleted, kept := lena.CreateGearItem(), lena.CreateGearItem()
	lena.Delete("/gear/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	kit := createKit(lena, newEntry(deleted, 1), newEntry(kept, 1))

	assert.Equal(t, []api.KitEntry{newEntry(kept, 1)}, kit.Entries)
}

func TestLateWriteDoesNotReviveDeletedKit(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	kit := createKit(lena, newEntry(lena.CreateGearItem(), 1))
	lena.Delete(getKitPath(kit)).RequireStatus(http.StatusNoContent)

	lena.Delete(getKitPath(kit)).RequireStatus(http.StatusNoContent)
	lena.Post("/kits", newKitBody(kit.ID)).RequireStatus(http.StatusNotFound)
	lena.Patch(getKitPath(kit), testkit.JSON{"name": "Hut"}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listKits(lena))
}

func TestDeletedKitKeepsNoName(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()

	lena.Delete(getKitPath(createKit(lena, newEntry(lena.CreateGearItem(), 1)))).RequireStatus(http.StatusNoContent)

	var names []string
	assert.NoError(t, server.DB.Table("kits").Pluck("name", &names).Error)
	assert.Equal(t, []string{""}, names)
}

func TestAnotherUsersKitAnswersNotFound(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	kit := createKit(lena)

	jonas.Post("/kits", newKitBody(kit.ID, newEntry(jonas.CreateGearItem(), 1))).RequireStatus(http.StatusNotFound)
	jonas.Patch(getKitPath(kit), testkit.JSON{"name": "Mine"}).RequireStatus(http.StatusNotFound)
	jonas.Delete(getKitPath(kit)).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listKits(jonas))
	assert.Equal(t, []api.Kit{kit}, listKits(lena))
}

func TestKitWithAnotherUsersItemIsNotStored(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()

	jonas.Post("/kits", newKitBody(uuid.New(), newEntry(lena.CreateGearItem(), 1))).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listKits(jonas))
}

func TestConcurrentCreatesStopAtTheKitLimit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	require.NoError(t, server.DB.Exec("INSERT INTO kits (id, owner_id, name) SELECT gen_random_uuid(), ?, 'Kit' FROM generate_series(1, 98)", lena.ID).Error)

	statusCounts := testkit.CountStatuses(5, func(int) *testkit.Response { return lena.Post("/kits", newKitBody(uuid.New())) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 3}, statusCounts)
}

func TestEntryPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	kit := createKit(lena, api.MapSlice(lena.CreateGearItems(1000), func(id uuid.UUID) api.KitEntry { return newEntry(api.GearItem{ID: id}, 1) })...)

	response := lena.Patch(getKitPath(kit), testkit.JSON{"changedEntries": []api.KitEntry{newEntry(lena.CreateGearItem(), 1)}})

	assert.Equal(t, "kit_full", response.RequireError(http.StatusConflict).Code)
	assert.Len(t, listKits(lena)[0].Entries, 1000)
}

func TestSecondPageHoldsTheRemainingKits(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	kits := api.MapSlice(make([]int, 21), func(int) api.Kit { return createKit(lena) })

	firstPage := testkit.Decode[api.KitPage](lena.Get("/kits"), http.StatusOK)
	secondPage := testkit.Decode[api.KitPage](lena.Get("/kits?cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)

	assert.ElementsMatch(t, kits, append(firstPage.Items, secondPage.Items...))
}
