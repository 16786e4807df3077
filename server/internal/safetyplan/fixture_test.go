package safetyplan_test

import (
	"context"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
	"firnline/internal/mail"
)

const contactEmail = "sam@example.com"

// The default outing starts on Thursday 8 July at 10:00 in Zurich, and its alarm is at 21:00.
var (
	startAt = testkit.StartTime.Add(7 * 24 * time.Hour)
	alarmAt = startAt.Add(11 * time.Hour)
)

// contactMailbox is a mail.Sender whose beforeSend can fail or delay the mail to the contact.
type contactMailbox struct {
	fakes.Mailbox
	mutex      sync.Mutex
	beforeSend func() error
}

func (m *contactMailbox) Send(ctx context.Context, message mail.Message) error {
	m.mutex.Lock()
	beforeSend := m.beforeSend
	m.mutex.Unlock()
	if beforeSend != nil && message.To == contactEmail {
		if err := beforeSend(); err != nil {
			return err
		}
	}
	return m.Mailbox.Send(ctx, message)
}

func (m *contactMailbox) setBeforeSend(beforeSend func() error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.beforeSend = beforeSend
}

func (m *contactMailbox) useAsSender(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.MailSender = m
}

type fixture struct {
	t       *testing.T
	server  *testkit.Server
	mailbox *contactMailbox
	lena    *testkit.Client
	outing  api.Outing
	path    string
}

func newFixture(t *testing.T, outingFields ...testkit.JSON) *fixture {
	t.Helper()
	mailbox := &contactMailbox{}
	return newFixtureOnServer(t, testkit.NewServer(t, mailbox.useAsSender), mailbox, outingFields...)
}

func newFixtureOnServer(t *testing.T, server *testkit.Server, mailbox *contactMailbox, outingFields ...testkit.JSON) *fixture {
	t.Helper()
	lena := server.SignUp(testkit.JSON{"displayName": "Lena"})
	outing := lena.CreateOuting(outingFields...)
	return &fixture{t: t, server: server, mailbox: mailbox, lena: lena, outing: outing, path: "/outings/" + outing.ID.String()}
}

// newArmedFixture is newFixture after Lena's contact has been mailed the trip plan.
func newArmedFixture(t *testing.T, outingFields ...testkit.JSON) (*fixture, api.SafetyPlan) {
	t.Helper()
	f := newFixture(t, outingFields...)
	return f, f.armPlan(f.lena)
}

func (f *fixture) savePlan(client *testkit.Client, overrides ...testkit.JSON) *testkit.Response {
	body := testkit.JSON{"contactName": "Sam", "contactEmail": contactEmail, "alarmAt": alarmAt}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return client.Put(f.path+"/safety-plan", body)
}

func (f *fixture) armPlan(client *testkit.Client, overrides ...testkit.JSON) api.SafetyPlan {
	plan := testkit.Decode[api.SafetyPlan](f.savePlan(client, overrides...), http.StatusOK)
	f.server.RunJobs()
	return plan
}

func (f *fixture) addPartner() *testkit.Client {
	partner := f.server.SignUp(testkit.JSON{"displayName": "Jonas"})
	f.server.AddParticipant(f.outing.ID, partner)
	return partner
}

func (f *fixture) checkIn(client *testkit.Client, coversParty bool) {
	client.Post(f.path+"/check-in", testkit.JSON{"coversParty": coversParty}).RequireStatus(http.StatusOK)
}

func (f *fixture) runJobsAt(now time.Time) {
	f.server.Clock.Set(now)
	f.server.RunJobs()
}

func getOverview(client *testkit.Client) api.SafetyOverview {
	return testkit.Decode[api.SafetyOverview](client.Get("/me/safety-plans"), http.StatusOK)
}

func (f *fixture) getPlan(client *testkit.Client) api.SafetyPlan {
	plans := getOverview(client).Plans
	require.Len(f.t, plans, 1)
	return plans[0]
}

// listMailKinds returns the part before the colon of each subject that the contact has received.
func (f *fixture) listMailKinds() []string {
	return api.MapSlice(f.mailbox.GetMessages(contactEmail), func(message mail.Message) string {
		kind, _, _ := strings.Cut(message.Subject, ":")
		return kind
	})
}

func listNotificationKinds(client *testkit.Client) []string {
	notifications := testkit.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK).Items
	return api.MapSlice(notifications, func(notification api.Notification) string { return notification.Kind })
}
