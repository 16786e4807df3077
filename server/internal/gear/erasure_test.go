package gear_test

import (
	"net/http"
	"testing"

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
