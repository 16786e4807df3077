package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/summits"
)

func getSubjects(client *testkit.Client) []string {
	return client.GetMailSubjects()
}

func TestEachStepMailsTheOtherSide(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.cancelAs(f.client)

	assert.Subset(t, getSubjects(f.guide), []string{
		"Test Climber asked you to guide Mönch on 17 July 2027",
		"Test Climber paid for Mönch on 17 July 2027",
		"Test Climber cancelled the booking for Mönch on 17 July 2027",
	})
	assert.Subset(t, getSubjects(f.client), []string{
		"Test Climber accepted your booking for Mönch on 17 July 2027",
		"Your payment for Mönch on 17 July 2027 was refunded",
	})
}

func TestAmountIsTheDayRateAtRequestTime(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)

	f.guide.Patch("/me/guide-profile", testkit.JSON{"dayRateCents": 48000, "currency": "JPY"}).RequireStatus(http.StatusOK)

	booking := f.getAs(f.client)
	assert.Equal(t, 70000, booking.AmountCents)
	assert.Equal(t, api.CurrencyCHF, booking.Currency)
}

func TestCreateRefusesASelfBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "self_booking", f.create(testkit.JSON{"guideId": f.client.ID}).RequireError(http.StatusConflict).Code)
}

func TestCreateRefusesAnUnverifiedGuide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	applicant := f.SignUp()
	applicant.ApplyAsGuide()

	f.create(testkit.JSON{"guideId": applicant.ID}).RequireStatus(http.StatusNotFound)
}

func TestCreateRefusesAnotherUsersOuting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.create(testkit.JSON{"outingId": f.SignUp().CreateOuting().ID}).RequireStatus(http.StatusNotFound)
}

func TestCreateRefusesADateBeforeTomorrow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Contains(t, f.create(testkit.JSON{"date": "2027-07-01"}).RequireFieldError("date"), "tomorrow")
}

func TestCreateRefusesADateOverTwoYearsAhead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Contains(t, f.create(testkit.JSON{"date": "2030-07-01"}).RequireFieldError("date"), "two years")
}

func TestCreateRefusesASecondRequestForTheSameDay(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)
	f.bookingID = uuid.New()

	assert.Contains(t, f.create(nil).RequireFieldError("date"), "already asked")
}

func TestRepeatedCreateReturnsTheStoredBooking(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)

	assert.Equal(t, f.getAs(f.client), testkit.Decode[api.Booking](f.create(testkit.JSON{"partySize": 5}), http.StatusCreated))
}

func TestDayBeginsAfterASkippedMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	summit := f.CreateSummit(func(summit *summits.Summit) { summit.TimeZone = "America/Santiago" })

	booking := testkit.Decode[api.Booking](f.create(testkit.JSON{"summitId": summit.ID, "date": "2027-09-05"}), http.StatusCreated)

	assert.Equal(t, time.Date(2027, time.September, 3, 4, 0, 0, 0, time.UTC), booking.RefundDeadline)
}

func TestOnlyTheRightSideMayAct(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)
	stranger := f.SignUp()

	f.client.Post(f.getPath()+"/accept", nil).RequireStatus(http.StatusForbidden)
	f.guide.Post(f.getPath()+"/capture", nil).RequireStatus(http.StatusForbidden)
	stranger.Get(f.getPath()).RequireStatus(http.StatusNotFound)
	stranger.Post(f.getPath()+"/cancel", testkit.JSON{}).RequireStatus(http.StatusNotFound)
}

func TestGuideAcceptsOneBookingADay(t *testing.T) {
	t.Parallel()
	first := newRequested(t, fakes.CardApprove)
	second := first.forAnotherClient()
	second.sendRequest(fakes.CardApprove, nil)

	statuses := testkit.CountStatuses(2, func(index int) *testkit.Response { return []*fixture{first, second}[index].accept() })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statuses)
}

func TestDeclineReleasesTheHold(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)

	f.guide.Post(f.getPath()+"/decline", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, fakes.Ledger{}, f.Processor.GetLedger())
}

func TestRequestExpiresOnReadAt72Hours(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)

	f.Clock.Advance(72*time.Hour - time.Second)
	require.Len(t, f.listForGuide(api.BookingScopeOpen), 1)
	f.Clock.Advance(time.Second)

	assert.Empty(t, f.listForGuide(api.BookingScopeOpen))
	assert.Equal(t, api.BookingStatusDeclined, f.getAs(f.client).Status)
}

func TestExpiredRequestCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)
	f.Clock.Advance(72 * time.Hour)

	assert.Equal(t, "This request has expired.", f.accept().RequireError(http.StatusConflict).Message)
}

func TestExpiryJobReleasesTheHold(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)
	f.Clock.Advance(72 * time.Hour)

	f.RunJobs()

	assert.Equal(t, fakes.Ledger{}, f.Processor.GetLedger())
}

func TestUnpaidBookingIsCancelledWhenItsDayBegins(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardApprove)
	f.Clock.Set(dayStart)

	f.capture().RequireStatus(http.StatusConflict)

	assert.Equal(t, api.BookingCloseReasonUnpaid, *f.getAs(f.client).CloseReason)
}

func TestPaidBookingCompletesAfterItsDay(t *testing.T) {
	t.Parallel()
	f := newPaid(t)

	f.Clock.Set(dayStart.Add(24*time.Hour - time.Second))
	require.Equal(t, api.BookingStatusPaid, f.getAs(f.client).Status)
	f.Clock.Advance(time.Second)

	assert.Equal(t, api.BookingStatusCompleted, f.getAs(f.client).Status)
}

func TestRefundDeadlineIsInclusive(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.Clock.Set(refundDeadline)

	assert.Equal(t, api.PaymentStatusRefunded, f.cancelAs(f.client).PaymentStatus)
}

func TestCancellingASecondLateRefundsNothing(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.Clock.Set(refundDeadline.Add(time.Second))

	assert.Equal(t, api.PaymentStatusCharged, f.cancelAs(f.client).PaymentStatus)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
}

func TestLateCancellationThatExpectsARefundIsRefused(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.Clock.Set(refundDeadline.Add(time.Second))

	f.client.Post(f.getPath()+"/cancel", testkit.JSON{"expectsRefund": true}).RequireStatus(http.StatusConflict)

	assert.Equal(t, api.BookingStatusPaid, f.getAs(f.client).Status)
}

func TestGuidesCancellationAlwaysRefunds(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.Clock.Set(dayStart)

	assert.Equal(t, api.PaymentStatusRefunded, f.cancelAs(f.guide).PaymentStatus)
}

func TestCancellingAnOutingCancelsItsBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outing := f.client.CreateOuting()
	f.sendRequest(fakes.CardApprove, testkit.JSON{"outingId": outing.ID})
	f.accept().RequireStatus(http.StatusOK)
	f.capture().RequireStatus(http.StatusOK)

	f.client.Post("/outings/"+outing.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, api.BookingStatusCancelled, f.getAs(f.guide).Status)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1, RefundCount: 1}, f.Processor.GetLedger())
}

func TestRevokingAGuideRefundsTheirClients(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	f.Clock.Set(dayStart)

	f.SignUpWithRole(api.RoleModerator).ReviewGuide(f.guide, api.GuideDecisionRevoke).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, api.PaymentStatusRefunded, f.getAs(f.client).PaymentStatus)
}

func (f *fixture) purgeAccount(user *testkit.Client) {
	user.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password}).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(30 * 24 * time.Hour)
	f.RunJobs()
}

func TestBookingOutlivesItsGuide(t *testing.T) {
	t.Parallel()
	f := newPaid(t)

	f.purgeAccount(f.guide)

	booking := f.getAs(f.client)
	assert.Nil(t, booking.Guide)
	assert.Equal(t, api.PaymentStatusRefunded, booking.PaymentStatus)
}

func TestBookingOutlivesItsClientWithoutTheirMessage(t *testing.T) {
	t.Parallel()
	f := newPaid(t)

	f.purgeAccount(f.client)

	bookings := f.listForGuide(api.BookingScopeClosed)
	require.Len(t, bookings, 1)
	assert.Nil(t, bookings[0].Client)
	assert.Empty(t, bookings[0].Message)
}

func TestSuspendingAGuideRefundsTheirClients(t *testing.T) {
	t.Parallel()
	f := newPaid(t)

	f.SuspendUser(f.guide)
	f.RunJobs()

	assert.Equal(t, api.PaymentStatusRefunded, f.getAs(f.client).PaymentStatus)
}

func TestSuspendingAClientCancelsTheirBookingByTheRefundRule(t *testing.T) {
	t.Parallel()
	f := newPaid(t)

	f.SuspendUser(f.client)
	f.RunJobs()

	assert.Equal(t, api.BookingStatusCancelled, f.getAs(f.guide).Status)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1, RefundCount: 1}, f.Processor.GetLedger())
}
