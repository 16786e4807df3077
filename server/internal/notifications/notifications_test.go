package notifications_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/notifications"
)

var joinRequested = notifications.Kind{
	Name:        "join_requested",
	Category:    api.NotificationCategoryJoinRequests,
	SubjectType: api.NotificationSubjectTypeOuting,
	Template:    "{actor} asked to join {subject}",
}

type fixture struct {
	t                *testing.T
	server           *testkit.Server
	actor, recipient *testkit.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	return fixture{t, server, server.SignUp(testkit.JSON{"displayName": "Jonas"}), server.SignUp()}
}

func (f fixture) newNotice(subjectName string) notifications.Notice {
	return notifications.Notice{
		Kind: joinRequested, RecipientIDs: []uuid.UUID{f.actor.ID, f.recipient.ID},
		ActorID: f.actor.ID, SubjectID: uuid.New(), SubjectName: subjectName,
	}
}

func (f fixture) sendNotice(subjectName string) {
	require.NoError(f.t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		return f.server.App.Notifications.Notify(tx, f.newNotice(subjectName))
	}))
}

func listNotifications(client *testkit.Client, query string) api.NotificationPage {
	return testkit.Decode[api.NotificationPage](client.Get("/notifications"+query), http.StatusOK)
}

func TestNotificationIsStored(t *testing.T) {
	f := newFixture(t)

	f.sendNotice("Mönch")

	page := listNotifications(f.recipient, "")
	require.Len(t, page.Items, 1)
	assert.Equal(t, "Jonas asked to join Mönch", page.Items[0].Text)
}

func TestNotificationIsPublished(t *testing.T) {
	f := newFixture(t)
	socket := f.recipient.OpenSocket()

	f.sendNotice("Mönch")

	assert.Equal(t, listNotifications(f.recipient, "").Items[0], testkit.ReadEvent[api.Notification](socket, "notification"))
}

func TestNotificationIsMailed(t *testing.T) {
	f := newFixture(t)

	f.sendNotice("Mönch")

	require.Len(t, f.recipient.GetMail(), 1)
	assert.Equal(t, "Firnline: Jonas asked to join Mönch", f.recipient.GetMail()[0].Subject)
}

func TestActorIsNotNotified(t *testing.T) {
	f := newFixture(t)

	f.sendNotice("Mönch")

	assert.Empty(t, listNotifications(f.actor, "").Items)
}

func TestRollbackSendsNothing(t *testing.T) {
	f := newFixture(t)
	socket := f.recipient.OpenSocket()

	require.Error(t, f.server.DB.WithContext(t.Context()).Transaction(func(tx *gorm.DB) error {
		require.NoError(t, f.server.App.Notifications.Notify(tx, f.newNotice("Mönch")))
		return errors.New("roll back")
	}))

	assert.Empty(t, socket.ReadPendingTypes())
	assert.Empty(t, f.recipient.GetMail())
}

func TestDisabledCategoryIsStoredButNotMailed(t *testing.T) {
	f := newFixture(t)
	f.recipient.Put("/me/mail-settings/join_requests", testkit.JSON{"isEnabled": false}).RequireStatus(http.StatusOK)

	f.sendNotice("Mönch")

	assert.Len(t, listNotifications(f.recipient, "").Items, 1)
	assert.Empty(t, f.recipient.GetMail())
}

func TestEnablingOneCategoryKeepsOthersDisabled(t *testing.T) {
	f := newFixture(t)
	f.recipient.Put("/me/mail-settings/join_requests", testkit.JSON{"isEnabled": false})
	f.recipient.Put("/me/mail-settings/bookings", testkit.JSON{"isEnabled": false})

	f.recipient.Put("/me/mail-settings/join_requests", testkit.JSON{"isEnabled": true})

	settings := testkit.Decode[api.MailSettings](f.recipient.Get("/me/mail-settings"), http.StatusOK)
	assert.Equal(t, []api.NotificationCategory{api.NotificationCategoryBookings}, settings.DisabledCategories)
}

func TestAccountMailCannotBeDisabled(t *testing.T) {
	f := newFixture(t)

	f.recipient.Put("/me/mail-settings/account", testkit.JSON{"isEnabled": false}).RequireFieldError("category")
}

func TestMarkingReadLeavesNewerNotificationsUnread(t *testing.T) {
	f := newFixture(t)
	f.sendNotice("Eiger")
	f.sendNotice("Mönch")
	newestSeen := listNotifications(f.recipient, "").Items[0]
	f.sendNotice("Jungfrau")

	f.recipient.Post("/notifications/read", testkit.JSON{"throughId": newestSeen.ID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, listNotifications(f.recipient, "").UnreadCount)
}

func TestListIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.sendNotice("Eiger")
	f.sendNotice("Mönch")

	firstPage := listNotifications(f.recipient, "?limit=1")
	secondPage := listNotifications(f.recipient, "?limit=1&cursor="+firstPage.NextCursor.MustGet())

	assert.Contains(t, firstPage.Items[0].Text, "Mönch")
	assert.Contains(t, secondPage.Items[0].Text, "Eiger")
}

func TestPlaceholderInSubjectNameStaysText(t *testing.T) {
	f := newFixture(t)

	f.sendNotice("{actor}")

	assert.Equal(t, "Jonas asked to join {actor}", listNotifications(f.recipient, "").Items[0].Text)
}

func TestRemovedActorIsNotNamed(t *testing.T) {
	for name, statement := range map[string]string{
		"suspended": "UPDATE users SET suspended_at = now() WHERE id = ?",
		"deleted":   "UPDATE users SET deletion_requested_at = now() WHERE id = ?",
		"purged":    "DELETE FROM users WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.sendNotice("Mönch")

			require.NoError(t, f.server.DB.Exec(statement, f.actor.ID).Error)

			assert.Equal(t, "A former member asked to join Mönch", listNotifications(f.recipient, "").Items[0].Text)
		})
	}
}

func TestNotificationsExpireAfter180Days(t *testing.T) {
	f := newFixture(t)
	f.sendNotice("Mönch")

	f.server.Clock.Advance(180 * 24 * time.Hour)
	f.server.RunJobs()

	assert.Empty(t, listNotifications(f.recipient, "").Items)
}
