package datasync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func pullChanges(client *testkit.Client, since string) api.GearChanges {
	path := "/gear/changes"
	if since != "" {
		path += "?since=" + since
	}
	return testkit.Decode[api.GearChanges](client.Get(path), http.StatusOK)
}

func listChangedIDs(changes api.GearChanges) []uuid.UUID {
	return api.MapSlice(changes.Items, func(item api.GearItem) uuid.UUID { return item.ID })
}

func setWeight(client *testkit.Client, itemID uuid.UUID, weightG int) {
	client.Patch("/gear/"+itemID.String(), testkit.JSON{"weightG": weightG}).RequireStatus(http.StatusOK)
}

func TestUnchangedInventoryHasNoChanges(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	version := pullChanges(lena, "").Version

	changes := pullChanges(lena, version)

	expected := api.GearChanges{Version: version, Items: []api.GearItem{}, DeletedIds: []uuid.UUID{}, Checksum: int64(*item.Revision)}
	assert.Equal(t, expected, changes)
}

func TestChangesHoldOnlyTheAddedEditedAndDeletedItems(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(3)
	version := pullChanges(lena, "").Version
	added := lena.CreateGearItem()
	setWeight(lena, itemIDs[0], 1)
	lena.Delete("/gear/" + itemIDs[1].String()).RequireStatus(http.StatusNoContent)

	changes := pullChanges(lena, version)

	assert.ElementsMatch(t, []uuid.UUID{added.ID, itemIDs[0]}, listChangedIDs(changes))
	assert.Equal(t, itemIDs[1:2], changes.DeletedIds)
}

func TestDerivedFieldCountsAsChange(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	item, outingPath := lena.CreateGearItem(), "/outings/"+lena.CreateOuting().ID.String()
	lena.Put(outingPath+"/gear/"+item.ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	version := pullChanges(lena, "").Version

	completeOuting(server, lena, outingPath)

	assert.Equal(t, []uuid.UUID{item.ID}, listChangedIDs(pullChanges(lena, version)))
}

func TestEventThatChangesNoOtherFieldCountsAsChange(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	logInspection := func() {
		event := testkit.JSON{"id": uuid.New(), "kind": api.GearEventKindInspectionPassed, "occurredOn": "2020-01-01"}
		lena.Post("/gear/"+item.ID.String()+"/events", event).RequireStatus(http.StatusCreated)
	}
	logInspection()
	version := pullChanges(lena, "").Version

	logInspection()

	assert.Equal(t, []uuid.UUID{item.ID}, listChangedIDs(pullChanges(lena, version)))
}

func TestTransactionThatCommitsAfterALaterOneIsNotSkipped(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	itemIDs := lena.CreateGearItems(2)
	lateTransaction := server.DB.Begin()
	require.NoError(t, lateTransaction.Exec("UPDATE gear_items SET weight_g = 1 WHERE id = ?", itemIDs[0]).Error)
	setWeight(lena, itemIDs[1], 2)
	version := pullChanges(lena, "").Version

	require.NoError(t, lateTransaction.Commit().Error)

	assert.Equal(t, itemIDs[:1], listChangedIDs(pullChanges(lena, version)))
}

func TestRepeatedPullAfterALostResponseHasTheSameChanges(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := lena.CreateGearItems(2)
	version := pullChanges(lena, "").Version
	setWeight(lena, itemIDs[0], 1)

	assert.Equal(t, pullChanges(lena, version), pullChanges(lena, version))
}

func TestAnotherUsersVersionResetsTheList(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas := server.SignUp(), server.SignUp()
	lena.CreateGearItem()

	changes := pullChanges(jonas, pullChanges(lena, "").Version)

	assert.True(t, changes.IsReset)
	assert.Empty(t, changes.DeletedIds)
}

func TestManyChangesArriveInPages(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	itemIDs := append(lena.CreateGearItems(1000), lena.CreateGearItem().ID)

	first := pullChanges(lena, "")
	second := pullChanges(lena, first.Version)

	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.ElementsMatch(t, itemIDs, append(listChangedIDs(first), listChangedIDs(second)...))
}

func TestInterruptedPullKeepsItsBaseVersion(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	lena.CreateGearItem()
	version := pullChanges(lena, "").Version
	lena.CreateGearItems(1000)
	lena.CreateGearItem()

	pullChanges(lena, pullChanges(lena, version).Version)

	assert.False(t, pullChanges(lena, version).IsReset)
}

func TestSessionKeepsTwoVersions(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	version := ""
	for range 4 {
		lena.CreateGearItem()
		version = pullChanges(lena, version).Version
	}

	var versionCount int64
	require.NoError(t, server.DB.Table("list_versions").Count(&versionCount).Error)
	assert.EqualValues(t, 2, versionCount)
}
