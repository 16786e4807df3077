package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "firnline/api"
	"firnline/dev/testkit"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	t.Parallel()
	document, err := contract.Load()
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestEveryForeignKeyLeadsAnIndex(t *testing.T) {
	t.Parallel()
	var unindexedKeys []string

	require.NoError(t, testkit.NewServer(t).DB.Raw(`
		SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
			SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey))`).Scan(&unindexedKeys).Error)

	assert.Empty(t, unindexedKeys)
}
