package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/database"
)

func TestStatementPreparedBeforeANewColumnFailsAsTransient(t *testing.T) {
	t.Parallel()
	pool, err := testkit.NewServer(t).DB.DB()
	require.NoError(t, err)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()
	const query = "SELECT * FROM users WHERE email = $1"
	_, err = connection.ExecContext(t.Context(), query, "")
	require.NoError(t, err)
	_, err = connection.ExecContext(t.Context(), "ALTER TABLE users ADD COLUMN added text")
	require.NoError(t, err)

	_, err = connection.ExecContext(t.Context(), query, "")

	assert.True(t, database.IsTransient(err), err)
}
