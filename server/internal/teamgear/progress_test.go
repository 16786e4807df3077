package teamgear_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestPrivateTickSendsOnlyThePackedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.lena.OpenSocket()
	f.jonas.Put(f.getEntryPath(f.rope), testkit.JSON{"quantity": 1, "packed": false}).RequireStatus(http.StatusOK)
	testkit.ReadEvent[api.TeamGearChange](socket, changedEventType)

	f.jonas.Patch(f.getEntryPath(f.rope), testkit.JSON{"packed": true}).RequireStatus(http.StatusOK)

	expected := api.TeamProgressChange{OutingID: f.outing.ID, UserID: f.jonas.ID, PackedCount: 1}
	assert.Equal(t, expected, testkit.ReadEvent[api.TeamProgressChange](socket, "team_progress_changed"))
	assert.Empty(t, socket.ReadPendingTypes())
}
