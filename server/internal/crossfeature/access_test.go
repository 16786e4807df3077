package crossfeature_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
)

// publicOperationIDs is separate from the contract, so that a stray `security: []` fails the test.
var publicOperationIDs = []string{"getHealth", "signUp", "logIn", "requestPasswordReset", "confirmPasswordReset"}

func TestEveryOperationWithoutAToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))

	for _, operation := range f.listOperations() {
		expectedStatus := http.StatusUnauthorized
		if slices.Contains(publicOperationIDs, operation.OperationID) {
			expectedStatus = operation.unrelatedStatus
		}
		assert.Equal(t, expectedStatus, operation.send(f.server.NewClient("")).Status, operation.OperationID)
	}
}

func TestEveryOperationAsAnUnrelatedClimber(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))

	for _, operation := range f.listOperations() {
		response := operation.send(f.server.SignUp())

		assert.Equal(t, operation.unrelatedStatus, response.Status, "%s: %s", operation.OperationID, response.Body)
		for _, secret := range []string{privateText, f.owner.Email, f.outing.ID.String(), f.item.ID.String(), f.booking.ID.String()} {
			assert.NotContains(t, string(response.Body), secret, operation.OperationID)
		}
	}
}
