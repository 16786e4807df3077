package safetyplan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestPageShowsTheTripPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.JSON{"routeName": "Southeast ridge"})
	f.addPartner()
	plan := f.armPlan(f.lena, testkit.JSON{"car": "Red Fiat", "note": "<b>Tent</b>"})

	body := string(f.server.GetPage(plan.PageURL).Body)

	for _, expected := range []string{
		"46.55860 N 7.99720 E", "Southeast ridge", "Jonas", "Thu 8 Jul, 21:00", `href="tel:112"`, "Red Fiat",
		"&lt;b&gt;Tent&lt;/b&gt;", "false alarm", "does not call rescue",
	} {
		assert.Contains(t, body, expected)
	}
}

func TestPageSaysThatTheClimberIsOverdue(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)

	f.server.Clock.Set(alarmAt)

	assert.Contains(t, string(f.server.GetPage(plan.PageURL).Body), "Lena is overdue")
}

func TestFetchingTheLinksDeclinesNothing(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)

	f.server.GetPage(plan.PageURL)
	f.server.GetPage(plan.PageURL + "/decline")

	assert.Equal(t, api.SafetyPlanStatusArmed, f.getPlan(f.lena).Status)
}

func TestDecliningEndsTheAlarmAndTellsTheClimberOnce(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)

	for range 2 {
		assert.Contains(t, string(f.server.PostForm(plan.PageURL+"/decline", "").Body), "You have declined")
	}
	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
	assert.Equal(t, []string{"home_contact_declined"}, listNotificationKinds(f.lena))
}

func TestContactWhoDeclinedCannotBeSetAgain(t *testing.T) {
	t.Parallel()
	f, plan := newArmedFixture(t)
	f.server.PostForm(plan.PageURL+"/decline", "")
	f.lena.Delete(f.path + "/safety-plan").RequireStatus(http.StatusNoContent)

	assert.Contains(t, f.savePlan(f.lena).RequireFieldError("contactEmail"), "declined")
}

func TestPartyIncludesGuests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lena.AddGuest(f.outing.ID, "Mira")

	body := string(f.server.GetPage(f.armPlan(f.lena).PageURL).Body)

	assert.Contains(t, body, "Party of 2")
	assert.Contains(t, body, "<li>Mira</li>")
}

var laterDetails = []string{"North face", "Guggi hut", "Jonas", "Mira"}

// newOutdatedFixture is newArmedFixture after laterDetails were added to the outing.
func newOutdatedFixture(t *testing.T) (*fixture, api.SafetyPlan) {
	t.Helper()
	f, plan := newArmedFixture(t, testkit.JSON{"routeName": "Southeast ridge", "maxParticipants": 4})
	f.lena.Patch(f.path, testkit.JSON{"routeName": "North face", "meetingPoint": "Guggi hut"}).RequireStatus(http.StatusOK)
	f.addPartner()
	f.lena.AddGuest(f.outing.ID, "Mira")
	return f, plan
}

func TestPageWithholdsWhatTheClimberHasNotPreviewed(t *testing.T) {
	t.Parallel()
	f, plan := newOutdatedFixture(t)

	body := string(f.server.GetPage(plan.PageURL).Body)

	for _, detail := range laterDetails {
		assert.NotContains(t, body, detail)
	}
	assert.NotContains(t, body, "Southeast ridge")
	assert.Contains(t, body, "Party of 3")
	assert.True(t, f.getPlan(f.lena).IsPageOutdated)
}

func TestSavingAgainUpdatesThePage(t *testing.T) {
	t.Parallel()
	f, plan := newOutdatedFixture(t)

	f.armPlan(f.lena)

	body := string(f.server.GetPage(plan.PageURL).Body)
	for _, detail := range laterDetails {
		assert.Contains(t, body, detail)
	}
	assert.False(t, f.getPlan(f.lena).IsPageOutdated)
}

func TestOverduePlanWithholdsNothingFromRescue(t *testing.T) {
	t.Parallel()
	f, plan := newOutdatedFixture(t)

	f.runJobsAt(alarmAt)

	body := string(f.server.GetPage(plan.PageURL).Body)
	for _, detail := range laterDetails {
		assert.Contains(t, body, detail)
	}
	assert.Contains(t, f.mailbox.GetMessages(contactEmail)[1].Body, "Route: North face")
}
