package bookings_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/payments"
)

func TestDoubleTapChargesOnce(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardApprove)

	statuses := testkit.CountStatuses(4, func(int) *testkit.Response { return f.capture() })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
}

func TestDoubleTapHoldsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)

	statuses := testkit.CountStatuses(4, func(int) *testkit.Response { return f.authorize(fakes.CardApprove) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, fakes.Ledger{OpenHoldCount: 1}, f.Processor.GetLedger())
}

func TestTimeoutAndRetryChargeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)
	f.authorize(fakes.CardTimeout).RequireStatus(http.StatusServiceUnavailable)
	f.authorize(fakes.CardTimeout).RequireStatus(http.StatusOK)
	f.accept().RequireStatus(http.StatusOK)

	assert.Equal(t, "payment_unconfirmed", f.capture().RequireError(http.StatusServiceUnavailable).Code)
	assert.Equal(t, api.BookingStatusAccepted, f.getAs(f.guide).Status)
	f.capture().RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusPaid, f.getAs(f.guide).Status)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
}

func TestCrashBeforeOurCommitChargesOnce(t *testing.T) {
	t.Parallel()
	for name, resume := range map[string]func(*fixture){
		"client retries":           func(f *fixture) { f.capture().RequireStatus(http.StatusOK) },
		"another instance resumes": func(f *fixture) { f.Server = f.StartSecondInstance(); f.runRetries() },
	} {
		t.Run(name, func(t *testing.T) {
			f := newAccepted(t, fakes.CardApprove)
			f.Processor.RunBeforeNextAnswer(fakes.Capture, func() { panic("simulated crash") })
			f.capture().RequireStatus(http.StatusInternalServerError)
			require.Equal(t, api.BookingStatusAccepted, f.getAs(f.client).Status)

			resume(f)

			assert.Equal(t, api.BookingStatusPaid, f.getAs(f.client).Status)
			assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
		})
	}
}

func TestCancelDuringCaptureRefundsTheCharge(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardApprove)
	f.Clock.Set(refundDeadline.AddDate(0, 0, 1))
	f.Processor.RunBeforeNextAnswer(fakes.Capture, func() { f.cancelAs(f.client) })

	f.capture().RequireStatus(http.StatusConflict)

	booking := f.getAs(f.client)
	assert.Equal(t, api.BookingStatusCancelled, booking.Status)
	assert.Equal(t, api.PaymentStatusRefunded, booking.PaymentStatus)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1, RefundCount: 1}, f.Processor.GetLedger())
}

func TestCaptureRacingCancelKeepsNoMoney(t *testing.T) {
	t.Parallel()
	base := newFixture(t)
	for range 8 {
		f := base.forAnotherClient()
		f.sendRequest(fakes.CardApprove, nil)
		f.accept().RequireStatus(http.StatusOK)

		testkit.CountStatuses(2, func(index int) *testkit.Response {
			if index == 0 {
				return f.capture()
			}
			return f.guide.Post(f.getPath()+"/cancel", testkit.JSON{})
		})

		ledger := f.Processor.GetLedger()
		require.Equal(t, api.BookingStatusCancelled, f.getAs(f.client).Status)
		require.Equal(t, fakes.Ledger{ChargeCount: ledger.ChargeCount, RefundCount: ledger.ChargeCount}, ledger)
	}
}

func TestFailedRefundIsRetried(t *testing.T) {
	t.Parallel()
	for _, failure := range []error{context.DeadlineExceeded, payments.ErrDeclined} {
		t.Run(failure.Error(), func(t *testing.T) {
			f := newPaid(t)
			f.Processor.FailNext(fakes.Refund, failure)
			require.Equal(t, api.PaymentStatusRefunding, f.cancelAs(f.client).PaymentStatus)

			f.runRetries()

			assert.Equal(t, api.PaymentStatusRefunded, f.getAs(f.client).PaymentStatus)
			assert.Equal(t, fakes.Ledger{ChargeCount: 1, RefundCount: 1}, f.Processor.GetLedger())
		})
	}
}

func TestDeclinedAuthorizationIsHiddenFromTheGuide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, "card_declined", f.authorize(fakes.CardDecline).RequireError(http.StatusPaymentRequired).Code)

	assert.Empty(t, f.listForGuide(api.BookingScopeOpen))
	assert.Empty(t, f.listForGuide(api.BookingScopeClosed))
	f.accept().RequireStatus(http.StatusNotFound)
}

func TestBookingStaysAcceptedAfterADeclinedCapture(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardDeclineCapture)
	f.capture().RequireStatus(http.StatusPaymentRequired)

	booking := f.getAs(f.client)

	assert.Equal(t, api.BookingStatusAccepted, booking.Status)
	assert.Equal(t, api.PaymentStatusDeclined, booking.PaymentStatus)
}

func TestAnotherCardPaysAfterADeclinedCapture(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardDeclineCapture)
	f.capture().RequireStatus(http.StatusPaymentRequired)

	f.authorize(fakes.CardApprove).RequireStatus(http.StatusOK)
	f.capture().RequireStatus(http.StatusOK)

	assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
}

func TestLapsedHoldIsAuthorizedAgain(t *testing.T) {
	t.Parallel()
	f := newAccepted(t, fakes.CardLapse)

	assert.Equal(t, api.BookingStatusPaid, testkit.Decode[api.Booking](f.capture(), http.StatusOK).Status)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1}, f.Processor.GetLedger())
}

func TestAnotherCardReleasesATimedOutHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)
	f.authorize(fakes.CardTimeout).RequireStatus(http.StatusServiceUnavailable)

	f.authorize(fakes.CardApprove).RequireStatus(http.StatusOK)
	f.runRetries()
	f.runRetries()

	assert.Equal(t, fakes.Ledger{OpenHoldCount: 1}, f.Processor.GetLedger())
}

func TestNewDraftReplacesATimedOutOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)
	f.authorize(fakes.CardTimeout).RequireStatus(http.StatusServiceUnavailable)

	f.bookingID = uuid.New()
	f.sendRequest(fakes.CardApprove, testkit.JSON{"date": "2027-07-18"})
	f.runRetries()
	f.runRetries()

	assert.Len(t, f.listForGuide(api.BookingScopeOpen), 1)
	assert.Equal(t, fakes.Ledger{OpenHoldCount: 1}, f.Processor.GetLedger())
}

func TestCaptureNeedsAcceptance(t *testing.T) {
	t.Parallel()
	f := newRequested(t, fakes.CardApprove)

	f.capture().RequireStatus(http.StatusConflict)

	assert.Equal(t, fakes.Ledger{OpenHoldCount: 1}, f.Processor.GetLedger())
}

func TestCardNumberIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)

	f.authorize("4242 4242 4242 4242").RequireFieldError("cardToken")
}
