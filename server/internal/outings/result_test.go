package outings_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

const conditionsNote = "Bare ice above the hut"

func setResult(organizer *testkit.Client, outing api.Outing, outcome api.OutingOutcome) *testkit.Response {
	return organizer.Patch("/outings/"+outing.ID.String()+"/result", testkit.JSON{"outcome": outcome, "conditionsNote": conditionsNote})
}

func TestResultCompletesTheOuting(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	response := setResult(lena, createStartedOuting(server, lena), api.OutingOutcomeSummited)

	assert.Equal(t, api.OutingStatusCompleted, testkit.Decode[api.Outing](response, http.StatusOK).Status)
}

func TestResultPatchKeepsTheOmittedField(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		patch           testkit.JSON
		expectedOutcome api.OutingOutcome
		expectedNote    string
	}{
		"outcome": {testkit.JSON{"outcome": "turned_back"}, api.OutingOutcomeTurnedBack, conditionsNote},
		"note":    {testkit.JSON{"conditionsNote": "Dry"}, api.OutingOutcomeSummited, "Dry"},
		"neither": {testkit.JSON{}, api.OutingOutcomeSummited, conditionsNote},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			lena := server.SignUp()
			outing := createStartedOuting(server, lena)
			setResult(lena, outing, api.OutingOutcomeSummited).RequireStatus(http.StatusOK)

			updated := testkit.Decode[api.Outing](lena.Patch("/outings/"+outing.ID.String()+"/result", scenario.patch), http.StatusOK)

			assert.Equal(t, scenario.expectedOutcome, *updated.Outcome)
			assert.Equal(t, scenario.expectedNote, *updated.ConditionsNote)
		})
	}
}

func TestResultIsRefusedBeforeTheStart(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	setResult(lena, lena.CreateOuting(), api.OutingOutcomeSummited).RequireStatus(http.StatusConflict)
}

func TestRecentOpenOutingShowsItsResult(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena, testkit.JSON{"visibility": "open"})
	setResult(lena, outing, api.OutingOutcomeTurnedBack).RequireStatus(http.StatusOK)

	row := getSummitOutings(server.SignUp(), outing.SummitID).Recent[0]

	assert.Equal(t, api.OutingOutcomeTurnedBack, *row.Outcome)
	assert.Equal(t, conditionsNote, *row.ConditionsNote)
}

func TestSharedPrivateOutingHidesItsResult(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := createStartedOuting(server, lena)
	setResult(lena, outing, api.OutingOutcomeTurnedBack).RequireStatus(http.StatusOK)
	insertPost(t, server, lena, outing)

	row := getSummitOutings(server.SignUp(), outing.SummitID).Recent[0]

	assert.Nil(t, row.Outcome)
	assert.Nil(t, row.ConditionsNote)
}

func TestProfileCountsOnlySummitsReached(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	setResult(lena, createStartedOuting(server, lena), api.OutingOutcomeTurnedBack).RequireStatus(http.StatusOK)

	profile := testkit.Decode[api.ClimberProfile](lena.Get("/users/"+lena.ID.String()), http.StatusOK)

	assert.Equal(t, 1, profile.CompletedOutingCount)
	assert.Zero(t, profile.SummitCount)
	assert.True(t, profile.HighestAltitudeM.IsNull())
}
