package chatmail_test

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

// fixture is a direct thread with one message from jonas, which lena has not read.
type fixture struct {
	t           *testing.T
	server      *testkit.Server
	lena, jonas *testkit.Client
	threadID    uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	f := fixture{t: t, server: server, lena: server.SignUp(), jonas: server.SignUp(testkit.JSON{"displayName": "Jonas"})}
	f.threadID = testkit.Decode[api.Thread](f.jonas.Post("/threads", testkit.JSON{"userId": f.lena.ID}), http.StatusOK).ID
	f.sendMessage(f.threadID)
	return f
}

func (f fixture) sendMessage(threadID uuid.UUID) {
	_, err := f.server.App.Chat.SendMessage(f.t.Context(), f.jonas.ID, api.MessageCreate{ID: uuid.New(), ThreadID: threadID, Body: "First train?"})
	require.NoError(f.t, err)
}

func (f fixture) readFirstMessage() {
	_, err := f.server.App.Chat.MarkRead(f.t.Context(), f.lena.ID, api.ThreadRead{ThreadID: f.threadID, Sequence: 1})
	require.NoError(f.t, err)
}

// countMailAfter moves the clock by duration, and returns how many mails lena has in all.
func (f fixture) countMailAfter(duration time.Duration) int {
	f.server.Clock.Advance(duration)
	f.server.RunJobs()
	return len(f.lena.GetMail())
}

func TestMailFollows15UnreadMinutes(t *testing.T) {
	f := newFixture(t)

	assert.Zero(t, f.countMailAfter(15*time.Minute-time.Second))
	assert.Equal(t, 1, f.countMailAfter(time.Second))
}

func TestAuthorGetsNoMail(t *testing.T) {
	f := newFixture(t)

	f.countMailAfter(time.Hour)

	assert.Empty(t, f.jonas.GetMail())
}

func TestReadMessageIsNotMailed(t *testing.T) {
	f := newFixture(t)

	f.readFirstMessage()

	assert.Zero(t, f.countMailAfter(time.Hour))
}

func TestThreadThatStaysUnreadIsMailedOnce(t *testing.T) {
	f := newFixture(t)
	f.countMailAfter(time.Hour)

	f.sendMessage(f.threadID)

	assert.Equal(t, 1, f.countMailAfter(time.Hour))
}

func TestMessageAfterReadingIsMailedAgain(t *testing.T) {
	f := newFixture(t)
	f.countMailAfter(time.Hour)
	f.readFirstMessage()

	f.sendMessage(f.threadID)

	assert.Equal(t, 2, f.countMailAfter(time.Hour))
}

func TestSeveralThreadsShareOneMail(t *testing.T) {
	f := newFixture(t)
	outing := f.jonas.CreateOuting()
	f.server.AddParticipant(outing.ID, f.lena)
	f.sendMessage(outing.ID)

	require.Equal(t, 1, f.countMailAfter(time.Hour))

	assert.Contains(t, f.lena.GetMail()[0].Body, "Jonas wrote to you.")
	assert.Contains(t, f.lena.GetMail()[0].Body, "Jonas wrote in the chat of your Mönch outing.")
}

func TestDisabledCategoryIsNotMailed(t *testing.T) {
	f := newFixture(t)

	f.lena.Put("/me/mail-settings/messages", testkit.JSON{"isEnabled": false}).RequireStatus(http.StatusOK)

	assert.Zero(t, f.countMailAfter(time.Hour))
}

func TestMutedThreadIsNotMailed(t *testing.T) {
	f := newFixture(t)

	f.lena.Patch("/threads/"+f.threadID.String(), testkit.JSON{"isMuted": true}).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.countMailAfter(time.Hour))
}

func TestBlockedAuthorIsNotMailed(t *testing.T) {
	f := newFixture(t)

	f.lena.Put("/blocks/"+f.jonas.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.countMailAfter(time.Hour))
}
