package safetyplan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f *fixture) updatePlan(patch testkit.JSON) *testkit.Response {
	return f.lena.Patch(f.path+"/safety-plan/details", patch)
}

func (f *fixture) extendAlarm(extendedAt time.Time) {
	f.lena.Patch(f.path+"/safety-plan", testkit.JSON{"alarmAt": extendedAt}).RequireStatus(http.StatusOK)
}

func TestUpdateKeepsTheOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.armPlan(f.lena, testkit.JSON{"contactPhone": "1", "climberPhone": "2", "car": "Red Panda", "note": "Blue tent"})
	expected.Contact.Car = ""

	f.updatePlan(testkit.JSON{"car": ""}).RequireStatus(http.StatusOK)

	plan := f.getPlan(f.lena)
	assert.Equal(t, expected.Contact, plan.Contact)
	assert.Equal(t, expected.Note, plan.Note)
}

func TestUpdateOfTheNoteKeepsAnExtension(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.extendAlarm(alarmAt.Add(time.Hour))

	f.updatePlan(testkit.JSON{"note": "Blue tent"}).RequireStatus(http.StatusOK)

	plan := f.getPlan(f.lena)
	assert.Equal(t, "Blue tent", plan.Note)
	assert.WithinDuration(t, alarmAt.Add(time.Hour), plan.AlarmAt, 0)
}

func TestUpdateOfTheNoteKeepsAnAlarmThatHasGoneOff(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(alarmAt)

	f.updatePlan(testkit.JSON{"note": "Blue tent"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SafetyPlanStatusAlerted, f.getPlan(f.lena).Status)
}

func TestUpdateCanMoveTheAlarmEarlier(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)

	f.updatePlan(testkit.JSON{"alarmAt": alarmAt.Add(-time.Hour)}).RequireStatus(http.StatusOK)

	assert.WithinDuration(t, alarmAt.Add(-time.Hour), f.getPlan(f.lena).AlarmAt, 0)
}

func TestUpdateAfterACheckInIsRefused(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.runJobsAt(startAt)
	f.checkIn(f.lena, false)

	f.updatePlan(testkit.JSON{"note": "Blue tent"}).RequireStatus(http.StatusConflict)

	assert.Equal(t, api.SafetyPlanStatusCheckedIn, f.getPlan(f.lena).Status)
}

func TestUpdateOfTheAddressHandsTheAlarmToTheNewContact(t *testing.T) {
	t.Parallel()
	f, previous := newArmedFixture(t)
	f.extendAlarm(alarmAt.Add(time.Hour))

	f.updatePlan(testkit.JSON{"contactEmail": "kim@example.com"}).RequireStatus(http.StatusOK)
	f.server.RunJobs()

	plan := f.getPlan(f.lena)
	assert.NotEqual(t, previous.PageURL, plan.PageURL)
	assert.WithinDuration(t, alarmAt.Add(time.Hour), plan.AlarmAt, 0)
	assert.Len(t, f.mailbox.GetMessages("kim@example.com"), 1)
}

func TestEmptyUpdateSharesTheCurrentParty(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.addPartner()

	f.updatePlan(testkit.JSON{}).RequireStatus(http.StatusOK)

	assert.False(t, f.getPlan(f.lena).IsPageOutdated)
}
