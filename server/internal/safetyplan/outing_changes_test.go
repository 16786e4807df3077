package safetyplan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestMovingTheOutingMovesTheAlarmAndSaysSo(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Patch(f.path, testkit.JSON{"startAt": startAt.Add(26 * time.Hour)}).RequireStatus(http.StatusOK)
	f.runJobsAt(alarmAt)

	assert.WithinDuration(t, alarmAt.Add(26*time.Hour), f.getPlan(f.lena).AlarmAt, 0)
	assert.Equal(t, []string{"Trip plan", "Plans changed"}, f.listMailKinds())
	assert.Contains(t, listNotificationKinds(f.lena), "alarm_moved")
}

func TestAlarmKeepsItsLocalTimeAcrossADaylightSavingChange(t *testing.T) {
	t.Parallel()
	// Zurich leaves summer time on Sunday 31 October.
	f := newFixture(t, testkit.JSON{"startAt": "2027-10-30T07:00:00+02:00"})
	f.armPlan(f.lena, testkit.JSON{"alarmAt": "2027-10-30T21:00:00+02:00"})

	f.lena.Patch(f.path, testkit.JSON{"endsOn": "2027-10-31"}).RequireStatus(http.StatusOK)

	expectedAlarmAt := time.Date(2027, time.October, 31, 20, 0, 0, 0, time.UTC)
	f.runJobsAt(expectedAlarmAt.Add(-time.Second))
	require.NotContains(t, f.listMailKinds(), "Overdue")
	f.runJobsAt(expectedAlarmAt)
	assert.Contains(t, f.mailbox.GetMessages(contactEmail)[2].Body, "check in by Sun 31 Oct, 21:00 (UTC+01:00)")
}

func TestAlarmFollowsTheExpectedReturn(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t, testkit.JSON{"expectedReturnTime": "18:00"})

	f.lena.Patch(f.path, testkit.JSON{"expectedReturnTime": "19:30"}).RequireStatus(http.StatusOK)

	assert.WithinDuration(t, alarmAt.Add(90*time.Minute), f.getPlan(f.lena).AlarmAt, 0)
}

func TestEditNeverSetsOffTheAlarm(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t, testkit.JSON{"expectedReturnTime": "20:00"})
	f.runJobsAt(startAt.Add(8 * time.Hour))

	f.lena.Patch(f.path, testkit.JSON{"expectedReturnTime": "11:00"}).RequireStatus(http.StatusOK)

	assert.WithinDuration(t, alarmAt, f.getPlan(f.lena).AlarmAt, 0)
}

func TestSeriesOfMovesIsMerged(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	for hours := range 5 {
		f.lena.Patch(f.path, testkit.JSON{"startAt": startAt.Add(time.Duration(hours+1) * time.Hour)}).RequireStatus(http.StatusOK)
		f.server.RunJobs()
	}
	f.runJobsAt(testkit.StartTime.Add(15 * time.Minute))

	assert.Equal(t, []string{"Trip plan", "Plans changed", "Plans changed"}, f.listMailKinds())
}

func TestCancellingEndsTheAlarmAndSaysSo(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.lena.Post(f.path+"/cancel", nil).RequireStatus(http.StatusOK)
	f.server.RunJobs()
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Alarm ended"}, f.listMailKinds())
	assert.Contains(t, listNotificationKinds(f.lena), "alarm_ended")
}

func TestLeavingEndsTheAlarm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	jonas := f.addPartner()
	f.armPlan(jonas)

	jonas.Patch(f.path+"/participations/"+jonas.ID.String(), testkit.JSON{"status": "left"}).RequireStatus(http.StatusOK)
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Alarm ended"}, f.listMailKinds())
}

func TestCompletingChecksInOnlyTheOrganizer(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	jonas := f.addPartner()
	f.armPlan(jonas)
	f.runJobsAt(startAt)

	f.lena.Post(f.path+"/complete", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SafetyPlanStatusCheckedIn, f.getPlan(f.lena).Status)
	assert.Equal(t, api.SafetyPlanStatusArmed, f.getPlan(jonas).Status)
}

func TestPlanIsDeletedSevenDaysAfterTheOuting(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)
	expiresAt := time.Date(2027, time.July, 15, 22, 0, 0, 0, time.UTC)
	f.runJobsAt(expiresAt.Add(-time.Second))
	f.server.GetPage(plan.PageURL).RequireStatus(http.StatusOK)

	f.runJobsAt(expiresAt)

	f.server.GetPage(plan.PageURL).RequireStatus(http.StatusNotFound)
	assert.Empty(t, getOverview(f.lena).Plans)
}

func TestAccountDeletionEndsTheAlarmAndThePage(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)
	f.runJobsAt(startAt)

	f.lena.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Alarm ended"}, f.listMailKinds())
	f.server.GetPage(plan.PageURL).RequireStatus(http.StatusNotFound)
}

func (f *fixture) correctTimeZone(timeZone string) {
	f.server.SignUpWithRole(api.RoleModerator).Patch("/summits/"+f.outing.SummitID.String(), testkit.JSON{"timeZone": timeZone}).RequireStatus(http.StatusOK)
}

func TestCorrectingTheTimeZoneKeepsTheAlarmsLocalTime(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.correctTimeZone("Asia/Karachi")
	f.server.RunJobs()

	assert.WithinDuration(t, alarmAt.Add(-3*time.Hour), f.getPlan(f.lena).AlarmAt, 0)
	assert.Equal(t, []string{"Trip plan", "Plans changed"}, f.listMailKinds())
	assert.Contains(t, listNotificationKinds(f.lena), "alarm_moved")
}

func TestCorrectingTheTimeZoneNeverSetsOffTheAlarm(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt.Add(-time.Hour))

	f.correctTimeZone("Asia/Karachi")

	assert.WithinDuration(t, alarmAt, f.getPlan(f.lena).AlarmAt, 0)
}

func TestCorrectingTheTimeZoneLeavesAnAlarmThatHasGoneOff(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt)

	f.correctTimeZone("America/Denver")

	assert.Equal(t, api.SafetyPlanStatusAlerted, f.getPlan(f.lena).Status)
}
