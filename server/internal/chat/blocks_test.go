package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) cancelOuting() {
	f.lena.Post("/outings/"+f.threadID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
}

// newClosedBlockFixture is the thread of a cancelled outing, in which jonas has blocked lena.
func newClosedBlockFixture(t *testing.T) fixture {
	f := newOutingFixture(t)
	f.cancelOuting()
	f.jonas.BlockUser(f.lena.ID)
	return f
}

func (f fixture) getBlockExceptions() api.BlockExceptions {
	return testkit.Decode[api.BlockExceptions](f.jonas.Get("/blocks/"+f.lena.ID.String()+"/exceptions"), http.StatusOK)
}

const insertOpenBookingSQL = `
	INSERT INTO bookings (id, guide_id, client_id, summit_id, date, starts_at, ends_at, party_size, message, amount_cents, currency, status, due_at, created_at, authorized_at)
	VALUES (gen_random_uuid(), ?, ?, ?, '2031-07-17', '2031-07-17', '2031-07-18', 1, '', 1, 'CHF', 'requested', '2031-07-17', now(), now())`

func (f fixture) openBooking() {
	require.NoError(f.t, f.server.DB.Exec(insertOpenBookingSQL, f.lena.ID, f.jonas.ID, f.server.CreateSummit().ID).Error)
}

func TestBlockHidesMessagesOfAClosedOuting(t *testing.T) {
	f := newClosedBlockFixture(t)

	f.sendText("Still here")

	assert.Empty(t, f.listMessages(f.jonas, "").Items)
}

func TestBlockHidesTheBadgeAndPreviewOfAClosedOuting(t *testing.T) {
	f := newClosedBlockFixture(t)

	f.sendText("Still here")

	thread := f.getThread(f.jonas)
	assert.Zero(t, thread.UnreadCount)
	assert.Nil(t, thread.LastMessage)
}

func TestBlockStopsLiveEventsOfAClosedOuting(t *testing.T) {
	f := newClosedBlockFixture(t)
	socket := f.jonas.OpenSocket()

	f.sendText("Still here")

	assert.NotContains(t, socket.ReadPendingTypes(), "message")
}

func TestBlockHidesPhotosOfAClosedOuting(t *testing.T) {
	f := newClosedBlockFixture(t)

	sent := f.sendMessage(f.lenaSocket, f.newPhotoMessage(f.lena.UploadPhoto(api.MediaPurposeChat).URL))

	f.jonas.Get(sent.Media.URL).RequireStatus(http.StatusNotFound)
}

func TestBlockHidesNothingFromOtherParticipants(t *testing.T) {
	f := newClosedBlockFixture(t)
	other := f.server.SignUp()
	f.server.AddParticipant(f.threadID, other)

	sent := f.sendText("Still here")

	assert.Equal(t, []api.Message{sent}, f.listMessages(other, "").Items)
}

func TestUnblockingTellsTheOtherPhoneToReloadTheThread(t *testing.T) {
	f := newDirectFixture(t)
	f.jonas.BlockUser(f.lena.ID)
	socket := f.lena.OpenSocket()

	f.jonas.Delete("/blocks/" + f.lena.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.threadID, testkit.ReadEvent[api.ThreadReference](socket, "thread_changed").ThreadID)
}

func TestOpenBookingKeepsTheDirectThreadOpenAcrossABlock(t *testing.T) {
	f := newUsers(t)
	f.openBooking()

	f.jonas.BlockUser(f.lena.ID)

	assert.True(t, openDirectThread(f.lena, f.jonas).CanSend)
}

func TestBlockExceptionsNameAPlannedOutingAndAnOpenBooking(t *testing.T) {
	f := newOutingFixture(t)
	f.openBooking()

	expected := api.BlockExceptions{SummitNames: []string{f.getThread(f.lena).Outing.Summit.Name}, HasOpenBooking: true}
	assert.Equal(t, expected, f.getBlockExceptions())
}

func TestClosedOutingIsNoBlockException(t *testing.T) {
	f := newClosedBlockFixture(t)

	assert.Equal(t, api.BlockExceptions{SummitNames: []string{}}, f.getBlockExceptions())
}
