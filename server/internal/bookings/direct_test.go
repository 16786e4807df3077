package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
)

func removeProcessor(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.PaymentProcessor = nil
}

func newDirectRequest(t *testing.T, overrides testkit.JSON) *fixture {
	f := newFixture(t, removeProcessor)
	f.create(overrides).RequireStatus(http.StatusCreated)
	return f
}

func newConfirmed(t *testing.T, overrides testkit.JSON) *fixture {
	f := newDirectRequest(t, overrides)
	f.accept().RequireStatus(http.StatusOK)
	return f
}

func TestRequestWithoutAProcessorReachesTheGuideAtOnce(t *testing.T) {
	t.Parallel()
	f := newDirectRequest(t, nil)

	assert.Equal(t, api.PaymentModeDirect, f.getAs(f.guide).PaymentMode)
}

func TestAcceptanceConfirmsADirectBooking(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)

	assert.Equal(t, api.BookingStatusConfirmed, f.getAs(f.client).Status)
}

func TestDirectBookingMailSpeaksOnlyOfDirectPayment(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	f.cancelAs(f.guide)

	var text string
	for _, message := range append(f.client.GetMail(), f.guide.GetMail()...) {
		text += message.Body
	}

	assert.Contains(t, text, "You pay your guide directly.")
	assert.Contains(t, text, "Your client pays you directly.")
	assert.Contains(t, text, "cancelled the booking")
	assert.NotRegexp(t, `(?i)\b(hold|refund|paid|charge|card)`, text)
}

func TestDirectRequestExpires(t *testing.T) {
	t.Parallel()
	f := newDirectRequest(t, nil)
	f.Clock.Advance(72 * time.Hour)

	assert.Equal(t, api.BookingCloseReasonExpired, *f.getAs(f.client).CloseReason)
}

func TestDirectBookingCompletesAfterItsLastDay(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, testkit.JSON{"dayCount": 2})

	f.Clock.Set(dayStart.Add(48*time.Hour - time.Second))
	require.Equal(t, api.BookingStatusConfirmed, f.getAs(f.client).Status)
	f.Clock.Advance(time.Second)

	assert.Equal(t, api.BookingStatusCompleted, f.getAs(f.client).Status)
}

func TestDirectBookingStaysDirectWithAProcessor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil).RequireStatus(http.StatusCreated)
	require.NoError(t, f.DB.Exec("UPDATE bookings SET payment_mode = 'direct', authorized_at = created_at").Error)

	f.accept().RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusConfirmed, f.getAs(f.client).Status)
	assert.Equal(t, "direct_payment", f.authorize(fakes.CardApprove).RequireError(http.StatusConflict).Code)
}

func TestCardBookingStaysByCardWithoutAProcessor(t *testing.T) {
	t.Parallel()
	f := newDirectRequest(t, nil)
	require.NoError(t, f.DB.Exec("UPDATE bookings SET payment_mode = 'card'").Error)

	f.accept().RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusAccepted, f.getAs(f.client).Status)
	assert.Equal(t, "payments_unavailable", f.capture().RequireError(http.StatusConflict).Code)
}

func TestRequestAtAnOutdatedRateIsNotSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t, removeProcessor)

	response := f.create(testkit.JSON{"expectedTerms": testkit.JSON{"dayRateCents": 60000, "currency": "CHF", "paymentMode": "direct"}})

	assert.Equal(t, "terms_changed", response.RequireError(http.StatusConflict).Code)
	assert.Empty(t, f.listForGuide(api.BookingScopeOpen))
}

func TestRevokedGuideIsToldOfEachCancelledBooking(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)

	f.SignUpWithRole(api.RoleModerator).ReviewGuide(f.guide, api.GuideDecisionRevoke).RequireStatus(http.StatusOK)

	assert.Contains(t, getSubjects(f.guide), "The booking for Mönch on 17 July 2027 was cancelled because you can no longer guide on Firnline")
}
