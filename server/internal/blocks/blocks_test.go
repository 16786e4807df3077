package blocks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/blocks"
)

func listBlockedIDs(client *testkit.Client) []uuid.UUID {
	page := testkit.Decode[api.BlockedUserPage](client.Get("/blocks"), http.StatusOK)
	return api.MapSlice(page.Items, func(user api.PublicUser) uuid.UUID { return user.ID })
}

func TestBlocks(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	t.Run("are listed once, and only to the blocker", func(t *testing.T) {
		blocker, blocked := server.SignUp(), server.SignUp()
		blocker.BlockUser(blocked.ID)
		blocker.BlockUser(blocked.ID)
		assert.Equal(t, []uuid.UUID{blocked.ID}, listBlockedIDs(blocker))
		assert.Empty(t, listBlockedIDs(blocked))
	})
	t.Run("end when the blocker unblocks", func(t *testing.T) {
		blocker, blocked := server.SignUp(), server.SignUp()
		blocker.BlockUser(blocked.ID)
		blocker.Delete("/blocks/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)
		assert.Empty(t, listBlockedIDs(blocker))
	})
	t.Run("cannot be ended by the blocked user", func(t *testing.T) {
		blocker, blocked := server.SignUp(), server.SignUp()
		blocker.BlockUser(blocked.ID)
		blocked.Delete("/blocks/" + blocker.ID.String()).RequireStatus(http.StatusNoContent)
		exists, err := blocks.ExistsBetween(server.DB, blocked.ID, blocker.ID)
		require.NoError(t, err)
		assert.True(t, exists)
	})
	t.Run("refuse the caller's own id", func(*testing.T) {
		client := server.SignUp()
		client.Put("/blocks/"+client.ID.String(), nil).RequireStatus(http.StatusUnprocessableEntity)
	})
	t.Run("refuse an unknown user", func(*testing.T) {
		server.SignUp().Put("/blocks/"+uuid.NewString(), nil).RequireStatus(http.StatusNotFound)
	})
}
