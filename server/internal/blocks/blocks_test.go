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

func TestBlockIsListedOnceAndOnlyToTheBlocker(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	blocker, blocked := server.SignUp(), server.SignUp()
	blocker.BlockUser(blocked.ID)
	blocker.BlockUser(blocked.ID)
	assert.Equal(t, []uuid.UUID{blocked.ID}, listBlockedIDs(blocker))
	assert.Empty(t, listBlockedIDs(blocked))
}

func TestBlockerCanUnblock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	blocker, blocked := server.SignUp(), server.SignUp()
	blocker.BlockUser(blocked.ID)
	blocker.Delete("/blocks/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Empty(t, listBlockedIDs(blocker))
}

func TestBlockedUserCannotUnblock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	blocker, blocked := server.SignUp(), server.SignUp()
	blocker.BlockUser(blocked.ID)
	blocked.Delete("/blocks/" + blocker.ID.String()).RequireStatus(http.StatusNoContent)
	exists, err := blocks.ExistsBetween(server.DB, blocked.ID, blocker.ID)
	require.NoError(t, err)
	assert.True(t, exists)
}

func TestBlockRefusesTheCallersOwnID(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	client := server.SignUp()
	client.Put("/blocks/"+client.ID.String(), nil).RequireStatus(http.StatusUnprocessableEntity)
}

func TestBlockRefusesAnUnknownUser(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	server.SignUp().Put("/blocks/"+uuid.NewString(), nil).RequireStatus(http.StatusNotFound)
}
