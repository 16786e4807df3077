package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestPairHasOneDirectThread(t *testing.T) {
	f := newDirectFixture(t)

	assert.Equal(t, f.threadID, openDirectThread(f.jonas, f.lena).ID)
}

func TestDirectThreadNeedsAnotherExistingUser(t *testing.T) {
	f := newUsers(t)

	f.lena.Post("/threads", testkit.JSON{"userId": f.lena.ID}).RequireFieldError("userId")
	f.lena.Post("/threads", testkit.JSON{"userId": uuid.New()}).RequireStatus(http.StatusNotFound)
}

func TestEmptyThreadIsNotListed(t *testing.T) {
	f := newDirectFixture(t)

	assert.Empty(t, listThreads(f.jonas, "").Items)
}

func TestThreadsArePagedByLatestMessage(t *testing.T) {
	f := newOutingFixture(t)
	groupMessage := f.sendText("To the group")
	f.server.Clock.Advance(time.Minute)
	f.threadID = openDirectThread(f.lena, f.jonas).ID
	directMessage := f.sendText("To Jonas")

	firstPage := listThreads(f.jonas, "?limit=1")
	secondPage := listThreads(f.jonas, "?limit=1&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, &directMessage, firstPage.Items[0].LastMessage)
	assert.Equal(t, &groupMessage, secondPage.Items[0].LastMessage)
}

func TestPageCountsTheUnreadMessagesOfOlderThreads(t *testing.T) {
	f := newOutingFixture(t)
	f.sendText("To the group")
	f.sendText("To the group again")
	f.server.Clock.Advance(time.Minute)
	f.threadID = openDirectThread(f.lena, f.jonas).ID
	f.sendText("To Jonas")

	assert.Equal(t, new(2), listThreads(f.jonas, "?limit=1").OlderUnreadCount)
}

func TestOutingThreadHasItsSummitAndParticipants(t *testing.T) {
	f := newOutingFixture(t)

	thread := f.getThread(f.jonas)

	assert.Equal(t, api.ThreadKindOuting, thread.Kind)
	assert.Equal(t, "Mönch", thread.Outing.Summit.Name)
	assert.Len(t, thread.Members, 2)
}

func TestOutsiderGets404ForAThread(t *testing.T) {
	f := newOutingFixture(t)
	f.sendText("Private")
	outsider := f.server.SignUp()
	socket := outsider.OpenSocket()

	outsider.Get(f.getPath()).RequireStatus(http.StatusNotFound)
	outsider.Get(f.getPath() + "/messages").RequireStatus(http.StatusNotFound)
	for _, frameType := range []string{"join_thread", "message", "read", "typing"} {
		assert.Equal(t, http.StatusNotFound, f.getRefusalStatus(socket, frameType, f.newMessage("Hello")), frameType)
	}
}

func TestOutingWithTheIDOfADirectThreadGrantsNoAccess(t *testing.T) {
	f := newDirectFixture(t)
	outsider := f.server.SignUp()

	outsider.CreateOuting(testkit.JSON{"id": f.threadID})

	outsider.Get(f.getPath()).RequireStatus(http.StatusNotFound)
}

func TestLeavingEndsAccessOnAnOpenSocket(t *testing.T) {
	f := newOutingFixture(t)
	jonasSocket := f.jonas.OpenSocket()
	jonasSocket.Request("join_thread", testkit.JSON{"threadId": f.threadID})
	participationPath := "/outings/" + f.threadID.String() + "/participations/" + f.jonas.ID.String()
	f.jonas.Patch(participationPath, testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)
	assert.Contains(t, jonasSocket.ReadPendingTypes(), "thread_changed")

	f.lenaSocket.Send("typing", testkit.JSON{"threadId": f.threadID})
	f.sendText("Without Jonas")

	assert.Empty(t, jonasSocket.ReadPendingTypes())
	assert.Equal(t, http.StatusNotFound, f.getRefusalStatus(jonasSocket, "message", f.newMessage("Hello")))
}

func TestBlockStopsDirectMessagesBothWays(t *testing.T) {
	f := newDirectFixture(t)

	f.jonas.Put("/blocks/"+f.lena.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.False(t, f.getThread(f.lena).CanSend)
	assert.Equal(t, http.StatusForbidden, f.getRefusalStatus(f.lenaSocket, "message", f.newMessage("Hello")))
	assert.Equal(t, http.StatusForbidden, f.getRefusalStatus(f.jonas.OpenSocket(), "message", f.newMessage("Hello")))
}

func TestBlockStopsANewDirectThread(t *testing.T) {
	f := newUsers(t)

	f.jonas.Put("/blocks/"+f.lena.ID.String(), nil).RequireStatus(http.StatusNoContent)

	f.lena.Post("/threads", testkit.JSON{"userId": f.jonas.ID}).RequireStatus(http.StatusForbidden)
}

func TestBlockLeavesTheOutingThreadOpen(t *testing.T) {
	f := newOutingFixture(t)
	f.jonas.Put("/blocks/"+f.lena.ID.String(), nil).RequireStatus(http.StatusNoContent)

	sent := f.sendText("Turn back at noon")

	assert.Equal(t, []api.Message{sent}, f.listMessages(f.jonas, "").Items)
}

func TestRemovedUserLeavesOnlyThePartnersOwnMessages(t *testing.T) {
	for name, statement := range map[string]string{
		"suspended": "UPDATE users SET suspended_at = now() WHERE id = ?",
		"deleted":   "UPDATE users SET deletion_requested_at = now() WHERE id = ?",
		"purged":    "DELETE FROM users WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			f := newDirectFixture(t)
			own := f.sendText("Mine")
			f.sendMessage(f.jonas.OpenSocket(), f.newMessage("His"))

			require.NoError(t, f.server.DB.Exec(statement, f.jonas.ID).Error)

			thread := f.getThread(f.lena)
			assert.Len(t, thread.Members, 1)
			assert.False(t, thread.CanSend)
			assert.Zero(t, thread.UnreadCount)
			assert.Equal(t, &own, thread.LastMessage)
			assert.Equal(t, []api.Message{own}, f.listMessages(f.lena, "").Items)
		})
	}
}
