package safetyplan_test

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

func TestContactGetsOneMailWithThePage(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)

	f.armPlan(f.lena)

	require.Equal(t, []string{"Trip plan"}, f.listMailKinds())
	assert.Contains(t, f.mailbox.GetMessages(contactEmail)[0].Body, plan.PageURL)
}

func TestMailIsPendingUntilItIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.True(t, testkit.Decode[api.SafetyPlan](f.savePlan(f.lena), http.StatusOK).IsMailPending)
	f.server.RunJobs()
	assert.False(t, f.getPlan(f.lena).IsMailPending)
}

func TestContactIsRemembered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.armPlan(f.lena, testkit.JSON{"contactEmail": " Sam@Example.com ", "car": "Red\nFiat"})

	assert.Equal(t, &api.HomeContact{ContactName: "Sam", ContactEmail: contactEmail, Car: "Red Fiat"}, getOverview(f.lena).RememberedContact)
}

func TestInvalidPlanNamesItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.savePlan(f.lena, testkit.JSON{"contactEmail": "sam@example.com, eve@example.com"}).RequireFieldError("contactEmail")
	for _, invalidAlarmAt := range []time.Time{testkit.StartTime, startAt, startAt.AddDate(0, 0, 4)} {
		f.savePlan(f.lena, testkit.JSON{"alarmAt": invalidAlarmAt}).RequireFieldError("alarmAt")
	}
}

func TestOutsiderOfAnOpenOutingCannotSetAPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.JSON{"visibility": "open"})

	f.savePlan(f.server.SignUp()).RequireStatus(http.StatusNotFound)
}

func TestNoMailBeforeTheAlarm(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.runJobsAt(alarmAt.Add(-time.Second))

	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
}

func TestOverdueMailIsSentOnce(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.runJobsAt(alarmAt)
	f.runJobsAt(alarmAt.Add(time.Hour))

	assert.Equal(t, []string{"Trip plan", "Overdue"}, f.listMailKinds())
	assert.Equal(t, api.SafetyPlanStatusAlerted, f.getPlan(f.lena).Status)
}

func TestMailsStateTheLimitsOfTheAlarm(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.runJobsAt(alarmAt)

	for _, message := range f.mailbox.GetMessages(contactEmail) {
		for _, expected := range []string{"false alarm", "does not call rescue", "112", "46.55860 N 7.99720 E", "Thu 8 Jul, 21:00 (UTC+02:00)"} {
			assert.Contains(t, message.Body, expected, message.Subject)
		}
	}
}

func TestCheckInOnTimeSendsNothing(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt.Add(-time.Minute))

	f.checkIn(f.lena, false)
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
}

func TestLateCheckInSendsOneAllClear(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt)

	for range 2 {
		f.checkIn(f.lena, false)
		f.server.RunJobs()
	}

	assert.Equal(t, []string{"Trip plan", "Overdue", "All clear"}, f.listMailKinds())
}

func TestCheckInBeforeTheStartIsRefused(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Post(f.path+"/check-in", testkit.JSON{"coversParty": false}).RequireStatus(http.StatusConflict)
}

func TestPartnersCheckInCoversTheParty(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	jonas := f.addPartner()
	f.runJobsAt(startAt)
	require.Equal(t, []uuid.UUID{f.outing.ID}, getOverview(jonas).PartnerAlarmOutingIds)

	f.checkIn(jonas, true)

	assert.Equal(t, api.SafetyPlanStatusCheckedIn, f.getPlan(f.lena).Status)
	assert.Contains(t, listNotificationKinds(f.lena), "alarm_checked_in")
}

func TestPartnersOwnCheckInLeavesTheAlarm(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(startAt)

	f.checkIn(f.addPartner(), false)

	assert.Equal(t, api.SafetyPlanStatusArmed, f.getPlan(f.lena).Status)
}

func TestDelayedPartyCheckInLeavesAnAlarmThatWasExtendedSince(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(startAt.Add(time.Hour))
	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": alarmAt.Add(time.Hour)}).RequireStatus(http.StatusOK)

	f.addPartner().Post(f.path+"/check-in", testkit.JSON{"coversParty": true, "madeAt": startAt}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SafetyPlanStatusArmed, f.getPlan(f.lena).Status)
}

func TestExtensionPostponesTheAlert(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": alarmAt.Add(time.Hour)}).RequireStatus(http.StatusOK)

	f.runJobsAt(alarmAt)
	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
	f.runJobsAt(alarmAt.Add(time.Hour))
	assert.Equal(t, []string{"Trip plan", "Overdue"}, f.listMailKinds())
}

func TestExtensionNeverShortensTheTime(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": alarmAt.Add(-time.Hour)}).RequireStatus(http.StatusOK)

	assert.WithinDuration(t, alarmAt, f.getPlan(f.lena).AlarmAt, 0)
}

func TestExtensionAfterTheAlertIsMailedAndAlertsAgain(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt)

	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": alarmAt.Add(time.Hour)}).RequireStatus(http.StatusOK)
	f.server.RunJobs()
	f.runJobsAt(alarmAt.Add(time.Hour))

	assert.Equal(t, []string{"Trip plan", "Overdue", "New check-in time", "Overdue"}, f.listMailKinds())
}

func TestReplacedContactIsToldAndLosesThePage(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)

	f.armPlan(f.lena, testkit.JSON{"contactEmail": "kim@example.com"})
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Alarm ended"}, f.listMailKinds())
	f.server.GetPage(plan.PageURL).RequireStatus(http.StatusNotFound)
}

func TestRemovalEndsTheAlarmAndForgetsTheContact(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Delete(f.path + "/safety-plan").RequireStatus(http.StatusNoContent)
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Alarm ended"}, f.listMailKinds())
	assert.Nil(t, getOverview(f.lena).RememberedContact)
}

func TestRemovingAndAddingAContactIsLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 15 {
		f.savePlan(f.lena).RequireStatus(http.StatusOK)
		f.lena.Delete(f.path + "/safety-plan").RequireStatus(http.StatusNoContent)
	}

	f.savePlan(f.lena).RequireStatus(http.StatusTooManyRequests)
}

func TestLateExtensionOfAFewMinutesIsRefused(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt)

	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": alarmAt.Add(time.Minute)}).RequireFieldError("alarmAt")
}

func TestNewAlarmAfterACheckInIsMailed(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(startAt)
	f.checkIn(f.lena, false)

	f.armPlan(f.lena)

	assert.Equal(t, []string{"Trip plan", "Plans changed"}, f.listMailKinds())
}
