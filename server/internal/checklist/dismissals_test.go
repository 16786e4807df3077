package checklist_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) setDismissed(isDismissed bool, essentialIDs ...string) *testkit.Response {
	return f.lena.Patch(f.outingPath+"/suggestions", testkit.JSON{"essentialIds": essentialIDs, "isDismissed": isDismissed})
}

func (f fixture) getDismissedIDs(client *testkit.Client) []string {
	return api.GetOrDefault(testkit.Decode[api.Checklist](client.Get(f.checklistPath), http.StatusOK).DismissedEssentialIds, nil)
}

func TestDismissalsAndRestoresChangeOnlyTheNamedEssentials(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setDismissed(true, "helmet", "rope").RequireStatus(http.StatusNoContent)
	f.setDismissed(true, "rope", "map").RequireStatus(http.StatusNoContent)
	f.setDismissed(false, "helmet").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"map", "rope"}, f.getDismissedIDs(f.lena))
}

func TestDismissalIsPrivate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.server.SignUp()
	f.server.AddParticipant(f.outing.ID, jonas)

	f.setDismissed(true, "helmet").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getDismissedIDs(jonas))
}

func TestDismissalPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 100 {
		f.setDismissed(true, strconv.Itoa(index)).RequireStatus(http.StatusNoContent)
	}

	f.setDismissed(true, "helmet").RequireStatus(http.StatusConflict)
}
