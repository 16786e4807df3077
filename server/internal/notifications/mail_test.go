package notifications_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/notifications"
)

func (f fixture) notify(notice notifications.Notice) {
	require.NoError(f.t, f.server.App.Notifications.Notify(f.server.DB, notice))
}

// sendNotices sends notices on the subjects "Peak 1" to "Peak <noticeCount>".
func (f fixture) sendNotices(noticeCount int) {
	for index := range noticeCount {
		f.sendNotice(fmt.Sprintf("Peak %d", index+1))
	}
}

func (f fixture) advanceClock(duration time.Duration) {
	f.server.Clock.Advance(duration)
	f.server.RunJobs()
}

func (f fixture) markAllRead() {
	newest := listNotifications(f.recipient, "").Items[0]
	f.recipient.Post("/notifications/read", testkit.JSON{"throughId": newest.ID}).RequireStatus(http.StatusNoContent)
}

func (f fixture) listDisabledCategories() []api.NotificationCategory {
	return testkit.Decode[api.MailSettings](f.recipient.Get("/me/mail-settings"), http.StatusOK).DisabledCategories
}

func (f fixture) receiveUnsubscribeURL() string {
	f.sendNotice("Mönch")
	message := f.recipient.GetMail()[0]
	require.Equal(f.t, message.UnsubscribeURL, f.server.FindPageURL(message.Body))
	return message.UnsubscribeURL
}

func TestJoiningAndWithdrawingRepeatedlyNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	path := "/outings/" + f.recipient.CreateOuting(testkit.JSON{"visibility": "open"}).ID.String() + "/participations"

	for range 10 {
		f.actor.Post(path, nil).RequireStatus(http.StatusCreated)
		f.actor.Patch(path+"/"+f.actor.ID.String(), testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)
	}
	f.advanceClock(time.Hour)

	assert.Len(t, listNotifications(f.recipient, "").Items, 1)
	assert.Len(t, f.recipient.GetMail(), 1)
}

func TestRepeatOfReadNoticeIsStored(t *testing.T) {
	f := newFixture(t)
	notice := f.newNotice("Mönch")
	f.notify(notice)
	f.markAllRead()

	f.notify(notice)

	assert.Equal(t, 1, listNotifications(f.recipient, "").UnreadCount)
}

func TestChangeBackToAnEarlierValueIsNoRepeat(t *testing.T) {
	f := newFixture(t)
	notice := f.newNotice("Mönch")

	for _, detail := range []string{"Hut", "Station", "Hut"} {
		notice.Detail = detail
		f.notify(notice)
	}

	assert.Len(t, f.recipient.GetMail(), 3)
}

func TestRepeatAfterAnotherActorsNoticeIsStored(t *testing.T) {
	f := newFixture(t)
	notice := f.newNotice("Mönch")
	notice.RecipientIDs = []uuid.UUID{f.recipient.ID}

	for _, actorID := range []uuid.UUID{f.actor.ID, f.server.SignUp().ID, f.actor.ID} {
		notice.ActorID = actorID
		f.notify(notice)
	}

	assert.Len(t, f.recipient.GetMail(), 3)
}

func TestAccountNoticesAreNeitherMergedNorHeld(t *testing.T) {
	f := newFixture(t)
	notice := f.newNotice("Mönch")
	notice.Kind.Category = api.NotificationCategoryAccount

	for range 25 {
		f.notify(notice)
	}

	assert.Len(t, f.recipient.GetMail(), 25)
}

func TestOneSenderGetsFiveMailsAnHourToARecipient(t *testing.T) {
	f := newFixture(t)

	f.sendNotices(8)

	assert.Len(t, f.recipient.GetMail(), 5)
}

func TestRecipientGetsTwentyMailsAnHour(t *testing.T) {
	f := newFixture(t)

	for range 5 {
		f.actor = f.server.SignUp()
		f.sendNotices(5)
	}

	assert.Len(t, f.recipient.GetMail(), 20)
}

func TestSenderCausesTwoHundredMailsAnHour(t *testing.T) {
	f := newFixture(t)
	var recipientIDs []uuid.UUID
	for range 41 {
		recipientIDs = append(recipientIDs, f.server.SignUp().ID)
	}

	for range 5 {
		notice := f.newNotice("Mönch")
		notice.RecipientIDs = recipientIDs
		f.notify(notice)
	}
	f.server.RunJobs()

	assert.Len(t, f.server.Mailbox.GetMessages(""), 200)
}

func TestHeldNoticesArriveInOneDigest(t *testing.T) {
	f := newFixture(t)
	f.sendNotices(8)

	f.advanceClock(15 * time.Minute)
	f.advanceClock(15 * time.Minute)

	messages := f.recipient.GetMail()
	require.Len(t, messages, 6)
	assert.Equal(t, "Firnline: Jonas asked to join Peak 8 (and 2 more)", messages[5].Subject)
	assert.Regexp(t, `(?s)Peak 8.*Peak 7.*Peak 6`, messages[5].Body)
}

func TestDigestOmitsReadNotices(t *testing.T) {
	f := newFixture(t)
	f.sendNotices(8)
	f.markAllRead()

	f.advanceClock(15 * time.Minute)

	assert.Len(t, f.recipient.GetMail(), 5)
}

func TestOneClickUnsubscribeDisablesItsCategory(t *testing.T) {
	f := newFixture(t)

	f.server.PostForm(f.receiveUnsubscribeURL(), "List-Unsubscribe=One-Click").RequireStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationCategory{api.NotificationCategoryJoinRequests}, f.listDisabledCategories())
}

func TestOpeningTheUnsubscribeLinkChangesNothing(t *testing.T) {
	f := newFixture(t)

	f.server.GetPage(f.receiveUnsubscribeURL()).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listDisabledCategories())
}

func TestUnsubscribeLinkWorksOnlyForItsUser(t *testing.T) {
	f := newFixture(t)
	alteredURL := strings.Replace(f.receiveUnsubscribeURL(), f.recipient.ID.String(), f.actor.ID.String(), 1)

	f.server.PostForm(alteredURL, "").RequireStatus(http.StatusNotFound)
}
