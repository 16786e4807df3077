package checklist_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) setPacking(packedIDs, unpackedIDs []uuid.UUID) api.PackingResult {
	body := testkit.JSON{"packedIds": packedIDs, "unpackedIds": unpackedIDs}
	return testkit.Decode[api.PackingResult](f.lena.Patch(f.outingPath+"/packing", body), http.StatusOK)
}

func (f fixture) getPackedStates() map[uuid.UUID]bool {
	states := map[uuid.UUID]bool{}
	for _, entry := range testkit.Decode[api.Checklist](f.lena.Get(f.checklistPath), http.StatusOK).Items {
		states[entry.GearItemID] = entry.Packed
	}
	return states
}

func TestPackingChangesOnlyTheNamedEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	helmet, rope := f.lena.CreateGearItem(), f.lena.CreateGearItem()
	f.lena.Post(f.checklistPath, newAddition(f.item, helmet, rope)).RequireStatus(http.StatusOK)

	f.setPacking([]uuid.UUID{helmet.ID, rope.ID}, []uuid.UUID{f.item.ID})
	f.setPacking([]uuid.UUID{}, []uuid.UUID{rope.ID})

	assert.Equal(t, map[uuid.UUID]bool{f.item.ID: false, helmet.ID: true, rope.ID: false}, f.getPackedStates())
}

func TestPackingReportsUnlistedItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Post(f.checklistPath, newAddition(f.item)).RequireStatus(http.StatusOK)
	unlistedID := uuid.New()

	result := f.setPacking([]uuid.UUID{f.item.ID, unlistedID}, []uuid.UUID{})

	assert.Equal(t, []uuid.UUID{unlistedID}, result.UnlistedIds)
}

func TestAdditionAnswersOnlyItsOwnEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.Post(f.checklistPath, newAddition(f.item)).RequireStatus(http.StatusOK)

	response := f.lena.Post(f.checklistPath, newAddition(f.lena.CreateGearItem()))

	assert.Len(t, testkit.Decode[api.Checklist](response, http.StatusOK).Items, 1)
}

func TestRepeatedRemovalDeletesOnlyTheNamedEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	helmet, rope := f.lena.CreateGearItem(), f.lena.CreateGearItem()
	f.lena.Post(f.checklistPath, newAddition(f.item, helmet, rope)).RequireStatus(http.StatusOK)

	for range 2 {
		f.lena.Post(f.outingPath+"/gear-removals", testkit.JSON{"ids": []uuid.UUID{helmet.ID, rope.ID}}).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []uuid.UUID{f.item.ID}, slices.Collect(maps.Keys(f.getPackedStates())))
}
