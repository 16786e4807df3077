package dataexport_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/dataexport"
)

type export = map[string][]map[string]any

func TestExportHoldsOnlyTheCallersRecords(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	lena.CreateGearItem(testkit.JSON{"name": "Blue rope"})
	server.SignUp().CreateGearItem()

	items := testkit.Decode[export](lena.Get("/me/export"), http.StatusOK)["gear_items"]

	require.Len(t, items, 1)
	assert.Equal(t, "Blue rope", items[0]["name"])
}

func TestExportHoldsNoSecret(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	lena.CreateOuting()

	assert.NotRegexp(t, `_(hash|token)"|invitation_code`, string(lena.Get("/me/export").Body))
}

func TestEveryTableThatRefersToAUserIsExportedOrListed(t *testing.T) {
	t.Parallel()
	// These hold secrets, counters, copies, or what other users did.
	unexportedTables := []string{"announced_entries", "assistant_usages", "email_verifications", "password_resets", "report_cases", "thread_reads", "threads"}
	var tables []string

	err := testkit.NewServer(t).DB.Table("pg_constraint").Where("confrelid = 'users'::regclass").Pluck("conrelid::regclass::text", &tables).Error

	require.NoError(t, err)
	assert.Subset(t, slices.AppendSeq(unexportedTables, maps.Keys(dataexport.Conditions)), tables)
}
