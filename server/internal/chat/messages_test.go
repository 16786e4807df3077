package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestMessageReachesTheOtherMember(t *testing.T) {
	f := newDirectFixture(t)
	jonasSocket := f.jonas.OpenSocket()

	sent := f.sendText("Hut is booked")

	assert.Equal(t, sent, testkit.ReadEvent[api.Message](jonasSocket, "message"))
	assert.Equal(t, []api.Message{sent}, f.listMessages(f.jonas, "").Items)
}

func TestMessageWithThreeLostAcksIsStoredOnce(t *testing.T) {
	f := newDirectFixture(t)
	jonasSocket := f.jonas.OpenSocket()
	message := f.newMessage("Leaving at four")
	for range 3 {
		socket := f.lena.OpenSocket()
		// The server has handled the frame, but the app never sees this reply.
		socket.Request("message", message)
		require.NoError(t, socket.Close())
	}

	acknowledged := f.sendMessage(f.lena.OpenSocket(), message)

	assert.Equal(t, []api.Message{acknowledged}, f.listMessages(f.jonas, "").Items)
	assert.Equal(t, 1, f.getThread(f.jonas).UnreadCount)
	assert.Equal(t, []string{"message"}, jonasSocket.ReadPendingTypes())
}

func TestUsersOnTwoInstancesReachEachOther(t *testing.T) {
	f := newDirectFixture(t)
	jonasSocket := f.server.StartSecondInstance().OpenSocket(f.jonas.Token)
	f.server.WaitForSubscribers(2)

	question := f.sendText("Ready?")
	assert.Equal(t, question, testkit.ReadEvent[api.Message](jonasSocket, "message"))

	answer := f.sendMessage(jonasSocket, f.newMessage("Ready"))
	assert.Equal(t, answer, testkit.ReadEvent[api.Message](f.lenaSocket, "message"))
}

func TestConcurrentMessagesGetConsecutiveSequences(t *testing.T) {
	f := newOutingFixture(t)
	jonasSocket := f.jonas.OpenSocket()
	for range 5 {
		f.lenaSocket.Send("message", f.newMessage("From Lena"))
		jonasSocket.Send("message", f.newMessage("From Jonas"))
	}
	f.lenaSocket.Request("ping", nil)
	jonasSocket.Request("ping", nil)

	sequences := api.MapSlice(f.listMessages(f.lena, "").Items, func(message api.Message) int { return message.Sequence })
	assert.Equal(t, []int{10, 9, 8, 7, 6, 5, 4, 3, 2, 1}, sequences)
}

func TestIDOfAnotherAuthorsMessageIsRefused(t *testing.T) {
	f := newDirectFixture(t)
	message := f.newMessage("Mine")
	f.sendMessage(f.lenaSocket, message)

	assert.Equal(t, http.StatusNotFound, f.getRefusalStatus(f.jonas.OpenSocket(), "message", message))
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	f := newDirectFixture(t)
	first, second := f.sendText("One"), f.sendText("Two")

	firstPage := f.listMessages(f.jonas, "?limit=1")
	secondPage := f.listMessages(f.jonas, "?limit=1&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []api.Message{second}, firstPage.Items)
	assert.Equal(t, []api.Message{first}, secondPage.Items)
}

func TestInvalidMessageIsRefused(t *testing.T) {
	f := newDirectFixture(t)
	for name, message := range map[string]testkit.JSON{
		"blank body":       f.newMessage(" \n"),
		"overlong body":    f.newMessage(strings.Repeat("🏔", 4001)),
		"NUL in body":      f.newMessage("a\x00b"),
		"missing id":       {"threadId": f.threadID, "body": "Hello"},
		"external photo":   f.newPhotoMessage("https://example.com/media/" + uuid.NewString()),
		"another's upload": f.newPhotoMessage(f.jonas.UploadPhoto(api.MediaPurposeChat).URL),
	} {
		assert.Equal(t, http.StatusUnprocessableEntity, f.getRefusalStatus(f.lenaSocket, "message", message), name)
	}
}

func TestLongestMessageFitsInAFrame(t *testing.T) {
	f := newDirectFixture(t)
	body := strings.Repeat("🏔", 4000)

	assert.Equal(t, body, f.sendText(body).Body)
}

func TestPhotoIsServedToMembersOnly(t *testing.T) {
	f := newDirectFixture(t)
	photo := f.lena.UploadPhoto(api.MediaPurposeChat)

	f.sendMessage(f.lenaSocket, f.newPhotoMessage(photo.URL))

	assert.Equal(t, &photo, f.listMessages(f.jonas, "").Items[0].Media)
	f.jonas.Get(photo.URL).RequireStatus(http.StatusOK)
	f.server.SignUp().Get(photo.URL).RequireStatus(http.StatusNotFound)
}

func TestReadClearsUnreadCountAndReachesTheAuthor(t *testing.T) {
	f := newDirectFixture(t)
	first := f.sendText("One")
	f.sendText("Two")

	f.jonas.OpenSocket().Request("read", testkit.JSON{"threadId": f.threadID, "sequence": first.Sequence})

	assert.Equal(t, 1, f.getThread(f.jonas).UnreadCount)
	assert.Equal(t, api.ReadEvent{ThreadID: f.threadID, UserID: f.jonas.ID, Sequence: 1}, testkit.ReadEvent[api.ReadEvent](f.lenaSocket, "read"))
}

func TestReadPositionNeverMovesBackOrPastTheEnd(t *testing.T) {
	f := newDirectFixture(t)
	f.sendText("One")
	jonasSocket := f.jonas.OpenSocket()

	jonasSocket.Request("read", testkit.JSON{"threadId": f.threadID, "sequence": 99})
	jonasSocket.Request("read", testkit.JSON{"threadId": f.threadID, "sequence": 0})
	f.sendText("Two")

	assert.Equal(t, 1, f.getThread(f.jonas).UnreadCount)
}

func TestOwnMessagesAreNotUnread(t *testing.T) {
	f := newDirectFixture(t)

	f.sendText("Hello")

	assert.Zero(t, f.getThread(f.lena).UnreadCount)
}

func TestTypingReachesOnlySocketsThatJoinedTheThread(t *testing.T) {
	f := newDirectFixture(t)
	joinedSocket, otherSocket := f.jonas.OpenSocket(), f.jonas.OpenSocket()
	joinedSocket.Request("join_thread", testkit.JSON{"threadId": f.threadID})

	f.lenaSocket.Send("typing", testkit.JSON{"threadId": f.threadID})

	assert.Equal(t, f.lena.ID, testkit.ReadEvent[api.TypingEvent](joinedSocket, "typing").UserID)
	assert.Empty(t, otherSocket.ReadPendingTypes())
}

func TestDelayedMessageTellsWhenItWasWritten(t *testing.T) {
	f := newDirectFixture(t)
	message := f.newMessage("At the hut")
	message["delaySeconds"] = 6 * 60 * 60

	f.sendMessage(f.lenaSocket, message)

	stored := f.listMessages(f.jonas, "").Items[0]
	assert.Equal(t, "6h0m0s", stored.SentAt.Sub(*stored.WrittenAt).String())
}

func TestBriefDelayIsNotRecorded(t *testing.T) {
	f := newDirectFixture(t)
	message := f.newMessage("At the hut")
	message["delaySeconds"] = 30

	assert.Nil(t, f.sendMessage(f.lenaSocket, message).WrittenAt)
}
