package app_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "firnline/api"
	"firnline/dev/testkit"
	"firnline/internal/app"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	t.Parallel()
	document, err := contract.Load()
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestServerWorksWithRedisDown(t *testing.T) {
	t.Parallel()
	unreachableRedis := redis.NewClient(&redis.Options{Network: "unix", Addr: filepath.Join(t.TempDir(), "missing.sock")})
	t.Cleanup(func() { assert.NoError(t, unreachableRedis.Close()) })
	lena := testkit.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Redis = unreachableRedis
	}).SignUp()

	lena.Get("/health").RequireStatus(http.StatusOK)
	lena.Post("/gear", testkit.NewGearItemBody()).RequireStatus(http.StatusCreated)
}

func TestDatabaseOutageDoesNotSignUsersOut(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	pool, err := server.DB.DB()
	require.NoError(t, err)

	require.NoError(t, pool.Close())

	lena.Get("/me").RequireStatus(http.StatusInternalServerError)
}

func TestEveryForeignKeyLeadsAnIndex(t *testing.T) {
	t.Parallel()
	var unindexedKeys []string

	require.NoError(t, testkit.NewServer(t).DB.Raw(`
		SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
			SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey))`).Scan(&unindexedKeys).Error)

	assert.Empty(t, unindexedKeys)
}
