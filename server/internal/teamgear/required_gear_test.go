package teamgear_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

var twoScrews = testkit.JSON{"gearType": "ice-screw", "quantity": 2, "alternativeGearTypes": []string{"piton"}}

func (f fixture) addRequiredGear(caller *testkit.Client, items ...testkit.JSON) *testkit.Response {
	return caller.Patch(f.outingPath+"/required-gear", testkit.NewRequiredGearBody(items...))
}

func (f fixture) listPersonalItem(fields testkit.JSON, quantity int) {
	item := f.jonas.CreateGearItem(fields)
	f.jonas.Put(f.getEntryPath(item), testkit.JSON{"quantity": quantity, "packed": false}).RequireStatus(http.StatusOK)
}

func (f fixture) getJonasCoveredGear() []api.RequiredGear {
	members := f.getTeamGear().Members
	index := slices.IndexFunc(members, func(member api.TeamMember) bool { return member.User.ID == f.jonas.ID })
	return api.GetOrDefault(members[index].CoveredGear, nil)
}

func (f fixture) sendReminders() *testkit.Response {
	return f.lena.Post(f.outingPath+"/required-gear/reminders", nil)
}

func TestRequiredGearPatchKeepsTheOtherTypes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createItem := func(gearType string, quantity int) testkit.JSON {
		return testkit.JSON{"gearType": gearType, "quantity": quantity}
	}
	f.addRequiredGear(f.lena, createItem("ice-screw", 1), createItem("rope", 1), createItem("helmet", 1)).RequireStatus(http.StatusNoContent)

	patch := testkit.JSON{"changedItems": []testkit.JSON{createItem("harness", 1), createItem("ice-screw", 2)}, "removedGearTypes": []string{"rope"}}
	f.lena.Patch(f.outingPath+"/required-gear", patch).RequireStatus(http.StatusNoContent)

	expected := []api.RequiredGear{{GearType: "ice-screw", Quantity: 2}, {GearType: "helmet", Quantity: 1}, {GearType: "harness", Quantity: 1}}
	assert.Equal(t, expected, *testkit.Decode[api.Outing](f.lena.Get(f.outingPath), http.StatusOK).RequiredGear)
}

func TestRequiredGearPatchCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var items []testkit.JSON
	for index := range api.MaxRequiredGearCount {
		items = append(items, testkit.JSON{"gearType": fmt.Sprintf("type-%d", index), "quantity": 1})
	}
	f.addRequiredGear(f.lena, items...).RequireStatus(http.StatusNoContent)

	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusConflict)
}

func TestCoverageOfRequiredGear(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		item      testkit.JSON
		quantity  int
		isCovered bool
	}{
		"full quantity":    {testkit.JSON{"gearType": "ice-screw"}, 2, true},
		"alternative type": {testkit.JSON{"gearType": "piton"}, 2, true},
		"too few":          {testkit.JSON{"gearType": "ice-screw"}, 1, false},
		"other type":       {testkit.JSON{"gearType": "helmet"}, 2, false},
		"with a warning":   {testkit.JSON{"gearType": "ice-screw", "condition": "retire"}, 2, false},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)

			f.listPersonalItem(scenario.item, scenario.quantity)

			assert.Equal(t, scenario.isCovered, f.getJonasCoveredGear() != nil)
		})
	}
}

func TestCoverageRevealsNothingElseOfAChecklist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)
	f.listPersonalItem(testkit.JSON{"gearType": "ice-screw", "name": "Secret screw"}, 7)

	assert.NotContains(t, string(f.lena.Get(f.teamPath).Body), "Secret")
	assert.Equal(t, 2, f.getJonasCoveredGear()[0].Quantity)
}

func TestRepeatedListNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)
	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Ice screw ×2"}, f.listNoticeDetails(f.jonas))
}

func TestRemovingTheLastTypeClearsTheRequiredGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)

	patch := testkit.JSON{"changedItems": []testkit.JSON{}, "removedGearTypes": []string{"ice-screw"}}
	f.lena.Patch(f.outingPath+"/required-gear", patch).RequireStatus(http.StatusNoContent)

	assert.Nil(t, testkit.Decode[api.Outing](f.jonas.Get(f.outingPath), http.StatusOK).RequiredGear)
}

func TestParticipantCannotSetTheRequiredGear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addRequiredGear(f.jonas, twoScrews).RequireStatus(http.StatusForbidden)
}

func TestDuplicateRequiredTypeIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addRequiredGear(f.lena, twoScrews, twoScrews).RequireStatus(http.StatusNoContent)

	assert.Len(t, *testkit.Decode[api.Outing](f.lena.Get(f.outingPath), http.StatusOK).RequiredGear, 1)
}

func TestReminderReachesOnlyUncoveredParticipants(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addRequiredGear(f.lena, twoScrews, testkit.JSON{"gearType": "rope", "quantity": 1, "isTeam": true}).RequireStatus(http.StatusNoContent)
	f.listPersonalItem(testkit.JSON{"gearType": "ice-screw"}, 2)
	aiko := f.addParticipant()

	result := testkit.Decode[api.ReminderResult](f.sendReminders(), http.StatusOK)

	assert.Equal(t, 1, result.RecipientCount)
	assert.Equal(t, []string{"Not on your list in good order: Ice screw ×2"}, f.listNoticeDetails(aiko))
}

func TestSecondReminderWithinAnHourIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addRequiredGear(f.lena, twoScrews).RequireStatus(http.StatusNoContent)
	f.sendReminders().RequireStatus(http.StatusOK)

	f.sendReminders().RequireStatus(http.StatusTooManyRequests)
}
