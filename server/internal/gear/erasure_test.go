package gear_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

func TestDeletedItemKeepsNoText(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	item := lena.CreateGearItem(testkit.JSON{"name": "private name", "notes": "private notes", "serialNumber": "private serial"})

	lena.Delete("/gear/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	var row string
	require.NoError(t, server.DB.Raw("SELECT gear_items::text FROM gear_items").Scan(&row).Error)
	assert.NotContains(t, row, "private")
}

func TestDeletedEventKeepsNoNote(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	eventID := uuid.New()
	path := "/gear/" + lena.CreateGearItem().ID.String() + "/events"
	lena.Post(path, testkit.JSON{"id": eventID, "kind": "repair", "occurredOn": "2027-06-01", "note": "private note"}).RequireStatus(http.StatusCreated)

	lena.Delete(path + "/" + eventID.String()).RequireStatus(http.StatusOK)

	var row string
	require.NoError(t, server.DB.Raw("SELECT gear_events::text FROM gear_events WHERE id = ?", eventID).Scan(&row).Error)
	assert.NotContains(t, row, "private")
}
