package crossfeature_test

import (
	"fmt"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

// timingPattern matches the fields whose digits could equal a coordinate by chance.
var timingPattern = regexp.MustCompile(`"(time|durationMs)":[^,}]+`)

func TestLogsHoldNoPersonalDataOnSuccessOrFailure(t *testing.T) {
	t.Parallel()
	log := &testkit.Log{}
	f := newFixture(t, testkit.NewServer(t, log.Capture))
	operations := f.listOperations()
	sendAll := func() {
		for _, operation := range operations {
			if operation.OperationID != "logOut" {
				operation.send(f.getPermittedClient(operation))
			}
		}
	}

	sendAll()
	// PostgreSQL reports a violated constraint together with the row's values.
	for _, table := range listTables(t, f.server) {
		require.NoError(t, f.server.DB.Exec("ALTER TABLE "+table+" ADD CHECK (false) NOT VALID").Error)
	}
	sendAll()

	output := timingPattern.ReplaceAllString(log.String(), "")
	require.Contains(t, output, `"status":500`)
	for _, secret := range []string{
		f.owner.Token, testkit.Password, wrongPassword, f.owner.Email, ownerName, privateText, fmt.Sprint(latitude), fmt.Sprint(longitude),
	} {
		assert.NotContains(t, output, secret)
	}
}
