package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func (f *fixture) linkOuting(outingID uuid.UUID) *testkit.Response {
	return f.client.Put(f.getPath()+"/outing", testkit.JSON{"outingId": outingID})
}

func (f *fixture) linkNewOuting() uuid.UUID {
	outing := f.client.CreateOuting()
	f.linkOuting(outing.ID).RequireStatus(http.StatusOK)
	return outing.ID
}

func getOuting(user *testkit.Client, outingID uuid.UUID) api.Outing {
	return testkit.Decode[api.Outing](user.Get("/outings/"+outingID.String()), http.StatusOK)
}

func TestLinkingAnOutingInvitesTheGuide(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)

	outingID := f.linkNewOuting()

	assert.Equal(t, api.ParticipationStatusInvited, *getOuting(f.guide, outingID).ParticipationStatus)
}

func TestAcceptanceInvitesTheGuideToTheOutingOfTheRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, removeProcessor)
	outing := f.client.CreateOuting()
	f.create(testkit.JSON{"outingId": outing.ID}).RequireStatus(http.StatusCreated)

	f.accept().RequireStatus(http.StatusOK)

	assert.Equal(t, api.ParticipationStatusInvited, *getOuting(f.guide, outing.ID).ParticipationStatus)
}

func TestRepeatedLinkSucceeds(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)

	f.linkOuting(f.linkNewOuting()).RequireStatus(http.StatusOK)
}

func TestBookingTakesOneOuting(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	f.linkNewOuting()

	assert.Equal(t, "booking_has_outing", f.linkOuting(f.client.CreateOuting().ID).RequireError(http.StatusConflict).Code)
}

func TestUnansweredRequestCannotBeLinked(t *testing.T) {
	t.Parallel()
	f := newDirectRequest(t, nil)

	f.linkOuting(f.client.CreateOuting().ID).RequireStatus(http.StatusConflict)
}

func TestCancellingAnOutingCancelsItsDirectBookingAtAnyTime(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	outingID := f.linkNewOuting()
	f.Clock.Set(refundDeadline.Add(time.Second))

	f.client.Post("/outings/"+outingID.String()+"/cancel?expectsRefund=true", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusCancelled, f.getAs(f.guide).Status)
}

func TestLateOutingCancellationThatExpectsARefundIsRefused(t *testing.T) {
	t.Parallel()
	f := newPaid(t)
	outingID := f.linkNewOuting()
	f.Clock.Set(refundDeadline.Add(time.Second))

	response := f.client.Post("/outings/"+outingID.String()+"/cancel?expectsRefund=true", nil)

	assert.Equal(t, "refund_unavailable", response.RequireError(http.StatusConflict).Code)
	assert.Equal(t, api.OutingStatusPlanned, getOuting(f.client, outingID).Status)
	assert.Equal(t, api.BookingStatusPaid, f.getAs(f.client).Status)
}

func (f *fixture) setRequiredGear(outingID uuid.UUID) *testkit.Response {
	return f.guide.Patch("/outings/"+outingID.String()+"/required-gear", testkit.NewRequiredGearBody(testkit.JSON{"gearType": "helmet", "quantity": 1}))
}

func TestBookedGuideSetsTheRequiredGear(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	outingID := f.linkNewOuting()

	f.setRequiredGear(outingID)

	assert.Len(t, api.GetOrDefault(getOuting(f.client, outingID).RequiredGear, nil), 1)
}

func TestGuideOfACancelledBookingCannotSetTheRequiredGear(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	outingID := f.linkNewOuting()

	f.cancelAs(f.client)

	f.setRequiredGear(outingID).RequireStatus(http.StatusForbidden)
}

func TestClientIsToldThatAGuideWhoCancelsStaysOnTheOuting(t *testing.T) {
	t.Parallel()
	f := newConfirmed(t, nil)
	f.guide.Post("/outings/"+f.linkNewOuting().String()+"/participations", nil).RequireStatus(http.StatusCreated)

	f.cancelAs(f.guide)

	assert.Contains(t, string(f.client.Get("/notifications").Body), "still count on the outing")
}
