package checklist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f fixture) reportEntry(report testkit.JSON) *testkit.Response {
	report["gearItemId"] = f.item.ID
	return f.lena.Patch(f.outingPath+"/debrief", testkit.JSON{"entries": []testkit.JSON{report}})
}

func TestDebriefHasNoDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeOuting()
	f.server.Clock.Advance(3 * lateEditPeriod)

	f.reportEntry(testkit.JSON{"outcome": "unused"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EntryOutcomeUnused, *f.listEntries()[0].Outcome)
}

func TestReportWithoutAnOutcomeClearsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeOuting()
	f.reportEntry(testkit.JSON{"outcome": "unused"}).RequireStatus(http.StatusNoContent)

	f.reportEntry(testkit.JSON{}).RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.listEntries()[0].Outcome)
}

func TestOutcomeTicksAnUnpackedEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.patchEntry(testkit.JSON{"packed": false})
	f.completeOuting()

	f.reportEntry(testkit.JSON{"outcome": "fall"}).RequireStatus(http.StatusNoContent)

	assert.True(t, f.listEntries()[0].Packed)
}

func TestPlannedOutingHasNoDebrief(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportEntry(testkit.JSON{"outcome": "unused"}).RequireStatus(http.StatusConflict)
}

func TestOutcomeReachesTheGearHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeOuting()

	f.reportEntry(testkit.JSON{"outcome": "unused"}).RequireStatus(http.StatusNoContent)

	outing := testkit.Decode[api.GearOutingPage](f.lena.Get("/gear/outings"), http.StatusOK).Items[0]
	assert.Equal(t, api.EntryOutcomeUnused, (*outing.EntryOutcomes)[f.item.ID.String()])
}

func TestDebriefCorrectsATickAfterTheLateEditPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeOuting()
	f.server.Clock.Advance(3 * lateEditPeriod)

	for _, isPacked := range []bool{false, true} {
		f.reportEntry(testkit.JSON{"packed": isPacked}).RequireStatus(http.StatusNoContent)

		assert.Equal(t, isPacked, f.listEntries()[0].Packed)
	}
}
