package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) updateMembership(patch testkit.JSON) {
	f.jonas.Patch(f.getPath(), patch).RequireStatus(http.StatusNoContent)
}

func TestMutingAppliesToTheCallerOnly(t *testing.T) {
	f := newDirectFixture(t)

	f.updateMembership(testkit.JSON{"isMuted": true})

	assert.Equal(t, new(true), f.getThread(f.jonas).IsMuted)
	assert.Nil(t, f.getThread(f.lena).IsMuted)
}

func TestChatOfAPlannedOutingCannotBeLeft(t *testing.T) {
	f := newOutingFixture(t)

	f.jonas.Patch(f.getPath(), testkit.JSON{"hasLeft": true}).RequireStatus(http.StatusConflict)
}

func TestChatOfAnEndedOutingCanBeLeft(t *testing.T) {
	f := newOutingFixture(t)
	endsAt := f.getThread(f.jonas).Outing.EndsAt
	f.server.Clock.Advance(endsAt.Sub(f.server.Clock.Now()) + time.Second)

	f.updateMembership(testkit.JSON{"hasLeft": true})

	assert.Len(t, f.getThread(f.lena).Members, 1)
}

func TestLeavingAClosedOutingsChatEndsAccess(t *testing.T) {
	f := newOutingFixture(t)
	f.sendText("Hello")
	f.cancelOuting()

	f.updateMembership(testkit.JSON{"hasLeft": true})

	assert.Empty(t, listThreads(f.jonas, "").Items)
	assert.Equal(t, "thread_left", f.jonas.Get(f.getPath()).RequireError(http.StatusNotFound).Code)
}

func TestLeavingCanBeRepeatedAndUndone(t *testing.T) {
	f := newOutingFixture(t)
	f.cancelOuting()

	for _, hasLeft := range []bool{true, true, false} {
		f.updateMembership(testkit.JSON{"hasLeft": hasLeft})
	}

	assert.Len(t, f.getThread(f.jonas).Members, 2)
}

func TestCancellationReachesTheThread(t *testing.T) {
	f := newOutingFixture(t)
	f.sendText("Hello")
	socket := f.jonas.OpenSocket()

	f.cancelOuting()

	testkit.ReadEvent[api.ThreadReference](socket, "thread_changed")
	assert.Equal(t, new(api.OutingStatusCancelled), f.getThread(f.jonas).Outing.Status)
}
