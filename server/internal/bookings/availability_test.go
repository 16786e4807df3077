package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f *fixture) setDayBlocked(date string, isBlocked bool) {
	f.guide.Patch("/me/blocked-days", testkit.JSON{"date": date, "isBlocked": isBlocked}).RequireStatus(http.StatusNoContent)
}

func decodeDays(response *testkit.Response) []string {
	return api.MapSlice(testkit.Decode[api.DayList](response, http.StatusOK).Dates, types.Date.String)
}

func TestAmountIsTheDayRateTimesTheDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.guide.Patch("/me/guide-profile", testkit.JSON{"dayRateCents": 1_000_000_000}).RequireStatus(http.StatusOK)

	f.sendRequest(fakes.CardApprove, testkit.JSON{"dayCount": 14})

	assert.Equal(t, 14_000_000_000, f.getAs(f.guide).AmountCents)
}

func TestCreateRefusesFifteenDays(t *testing.T) {
	t.Parallel()

	newFixture(t).create(testkit.JSON{"dayCount": 15}).RequireFieldError("dayCount")
}

func TestCreateRefusesAPartyAboveTheGuidesLargest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.guide.Patch("/me/guide-profile", testkit.JSON{"maxPartySize": 2}).RequireStatus(http.StatusOK)

	assert.Contains(t, f.create(testkit.JSON{"partySize": 3}).RequireFieldError("partySize"), "at most 2")
}

func TestCreateRefusesDaysThatIncludeABlockedOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setDayBlocked("2027-07-18", true)

	assert.Contains(t, f.create(testkit.JSON{"dayCount": 2}).RequireFieldError("date"), "not free")
}

func TestCreateRefusesTheLastDayOfAnAcceptedBooking(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, testkit.JSON{"dayCount": 3}).forAnotherClient()

	assert.Contains(t, f.create(testkit.JSON{"date": "2027-07-19"}).RequireFieldError("date"), "not free")
}

func TestFreedDayIsNoLongerBlocked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setDayBlocked("2027-07-18", true)
	f.setDayBlocked("2027-07-19", true)

	f.setDayBlocked("2027-07-18", false)

	assert.Equal(t, []string{"2027-07-19"}, decodeDays(f.guide.Get("/me/blocked-days")))
}

func TestUnavailableDaysAreTheBlockedAndTheBookedOnes(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, testkit.JSON{"dayCount": 2})
	f.setDayBlocked("2027-07-10", true)
	f.forAnotherClient().create(testkit.JSON{"date": "2027-07-25"}).RequireStatus(http.StatusCreated)

	days := decodeDays(f.client.Get("/guides/" + f.guide.ID.String() + "/unavailable-days"))

	assert.Equal(t, []string{"2027-07-10", "2027-07-17", "2027-07-18"}, days)
}

func TestAcceptanceDeclinesAClashingRequestAndReleasesItsHold(t *testing.T) {
	t.Parallel()
	first := newFixture(t)
	first.sendRequest(fakes.CardApprove, testkit.JSON{"dayCount": 2})
	second := first.forAnotherClient()
	second.sendRequest(fakes.CardApprove, testkit.JSON{"date": "2027-07-18", "dayCount": 3})

	first.accept().RequireStatus(http.StatusOK)

	booking := second.getAs(second.client)
	assert.Equal(t, api.BookingCloseReasonDayTaken, *booking.CloseReason)
	assert.Equal(t, api.PaymentStatusReleased, booking.PaymentStatus)
}

func TestAcceptanceKeepsARequestForTheNextDay(t *testing.T) {
	t.Parallel()
	first := newDirectRequest(t, testkit.JSON{"dayCount": 2})
	second := first.forAnotherClient()
	second.create(testkit.JSON{"date": "2027-07-19"}).RequireStatus(http.StatusCreated)

	first.accept().RequireStatus(http.StatusOK)

	second.accept().RequireStatus(http.StatusOK)
}

func TestDraftForAnAcceptedDayCannotBeAuthorized(t *testing.T) {
	t.Parallel()
	first := newRequested(t, fakes.CardApprove)
	second := first.forAnotherClient()
	second.create(nil).RequireStatus(http.StatusCreated)

	first.accept().RequireStatus(http.StatusOK)

	second.authorize(fakes.CardApprove).RequireStatus(http.StatusConflict)
}

func TestConstraintRefusesAStoredRequestThatOverlaps(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, testkit.JSON{"dayCount": 2}).forAnotherClient()
	f.create(testkit.JSON{"date": "2027-07-19"}).RequireStatus(http.StatusCreated)
	require.NoError(t, f.DB.Exec("UPDATE bookings SET date = '2027-07-18' WHERE id = ?", f.bookingID).Error)

	assert.Equal(t, "day_taken", f.accept().RequireError(http.StatusConflict).Code)
}

func TestMonthListsACompletedBookingThatEndsInIt(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, testkit.JSON{"date": "2027-07-31", "dayCount": 2})
	f.Clock.Set(time.Date(2027, time.August, 2, 0, 0, 0, 0, time.UTC))
	countInMonth := func(month string) int {
		return len(testkit.Decode[api.BookingPage](f.guide.Get("/bookings?side=guide&scope=closed&month="+month), http.StatusOK).Items)
	}

	assert.Equal(t, 1, countInMonth("2027-08"))
	assert.Zero(t, countInMonth("2027-09"))
}
