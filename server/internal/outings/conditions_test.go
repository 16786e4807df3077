package outings_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

var winterFields = testkit.JSON{
	"routeName": "Ledge Route", "difficulty": "AD", "expectedReturnTime": "23:30",
	"hasSnow": true, "hasGlacier": false, "hasAvalancheTerrain": true, "overnight": "hut",
}

func getOutingJSON(client *testkit.Client, outing api.Outing) testkit.JSON {
	return testkit.Decode[testkit.JSON](client.Get(getOutingPath(outing)), http.StatusOK)
}

func patchOuting(client *testkit.Client, outing api.Outing, patch testkit.JSON) testkit.JSON {
	return testkit.Decode[testkit.JSON](client.Patch(getOutingPath(outing), patch), http.StatusOK)
}

func TestRouteAndConditionsAreUnsetByDefault(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	outing := getOutingJSON(lena, lena.CreateOuting())

	assert.Subset(t, outing, testkit.JSON{
		"routeName": "", "difficulty": nil, "expectedReturnTime": nil,
		"hasSnow": nil, "hasGlacier": nil, "hasAvalancheTerrain": nil, "overnight": nil,
	})
}

func TestCreateStoresRouteAndConditions(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	assert.Subset(t, getOutingJSON(lena, lena.CreateOuting(winterFields)), winterFields)
}

func TestUpdateSetsRouteAndConditions(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	assert.Subset(t, patchOuting(lena, lena.CreateOuting(), winterFields), winterFields)
}

func TestUpdateKeepsOmittedConditions(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	outing := patchOuting(lena, lena.CreateOuting(winterFields), testkit.JSON{"notes": "Bring poles"})

	assert.Subset(t, outing, winterFields)
}

func TestUpdateUnsetsNullFields(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	patch := testkit.JSON{"difficulty": nil, "expectedReturnTime": nil, "hasSnow": nil, "overnight": nil}

	assert.Subset(t, patchOuting(lena, lena.CreateOuting(winterFields), patch), patch)
}

func TestInvalidRouteOrConditionIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena := server.SignUp()
	outing := lena.CreateOuting()
	for field, value := range map[string]any{
		"routeName": strings.Repeat("a", 101), "difficulty": "5c", "expectedReturnTime": "24:00", "overnight": "hotel",
	} {
		lena.Post("/outings", server.NewOutingBody(testkit.JSON{field: value})).RequireFieldError(field)
		lena.Patch(getOutingPath(outing), testkit.JSON{field: value}).RequireFieldError(field)
	}
}

func TestExpectedReturnMustFollowTheStartOnTheSummitClock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	body := server.NewOutingBody(testkit.JSON{"startAt": "2100-07-17T05:00:00Z", "expectedReturnTime": "07:00"})

	server.SignUp().Post("/outings", body).RequireFieldError("expectedReturnTime")
}

func TestExpectedReturnOnALaterDayMayPrecedeTheStartTime(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	outing := lena.CreateOuting(testkit.JSON{"startAt": "2100-07-17T05:00:00Z", "endsOn": "2100-07-18", "expectedReturnTime": "01:00"})

	assert.Equal(t, "01:00", outing.ExpectedReturnTime.MustGet())
}

func TestStartCannotMovePastTheExpectedReturn(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	outing := lena.CreateOuting(testkit.JSON{"startAt": "2100-07-17T05:00:00Z", "expectedReturnTime": "12:00"})

	lena.Patch(getOutingPath(outing), testkit.JSON{"startAt": "2100-07-17T11:00:00Z"}).RequireFieldError("expectedReturnTime")
}

func TestOutsiderSeesConditionsButNoExpectedReturn(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	outing := server.SignUp().CreateOuting(testkit.JSON{"visibility": "open", "hasSnow": true, "expectedReturnTime": "23:30"})

	assert.Subset(t, getOutingJSON(server.SignUp(), outing), testkit.JSON{"hasSnow": true, "expectedReturnTime": nil})
}
