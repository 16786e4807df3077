package bookings_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
)

// The booked day is 17 July 2027 in Zurich.
var (
	dayStart       = time.Date(2027, time.July, 16, 22, 0, 0, 0, time.UTC)
	refundDeadline = time.Date(2027, time.July, 14, 22, 0, 0, 0, time.UTC)
)

// fixture is a client, a guide, and the booking between them.
type fixture struct {
	*testkit.Server
	client, guide *testkit.Client
	summitID      uuid.UUID
	bookingID     uuid.UUID
}

func newFixture(t *testing.T, options ...testkit.Option) *fixture {
	server := testkit.NewServer(t, options...)
	return &fixture{Server: server, client: server.SignUp(), guide: server.SignUpGuide(), summitID: server.CreateSummit().ID, bookingID: uuid.New()}
}

func newRequested(t *testing.T, cardToken string) *fixture {
	f := newFixture(t)
	f.sendRequest(cardToken, nil)
	return f
}

func newAccepted(t *testing.T, cardToken string) *fixture {
	f := newRequested(t, cardToken)
	f.accept().RequireStatus(http.StatusOK)
	return f
}

func newPaid(t *testing.T) *fixture {
	f := newAccepted(t, fakes.CardApprove)
	f.capture().RequireStatus(http.StatusOK)
	return f
}

// forAnotherClient returns a fixture with the same guide and day.
func (f *fixture) forAnotherClient() *fixture {
	return &fixture{Server: f.Server, client: f.SignUp(), guide: f.guide, summitID: f.summitID, bookingID: uuid.New()}
}

func (f *fixture) create(overrides testkit.JSON) *testkit.Response {
	body := testkit.JSON{"id": f.bookingID, "guideId": f.guide.ID, "summitId": f.summitID, "date": "2027-07-17", "partySize": 2, "message": "Two of us."}
	maps.Copy(body, overrides)
	return f.client.Post("/bookings", body)
}

func (f *fixture) sendRequest(cardToken string, overrides testkit.JSON) {
	f.create(overrides).RequireStatus(http.StatusCreated)
	f.authorize(cardToken).RequireStatus(http.StatusOK)
}

func (f *fixture) getPath() string { return "/bookings/" + f.bookingID.String() }

func (f *fixture) authorize(cardToken string) *testkit.Response {
	return f.client.Post(f.getPath()+"/authorize", testkit.JSON{"cardToken": cardToken})
}

func (f *fixture) accept() *testkit.Response { return f.guide.Post(f.getPath()+"/accept", nil) }

func (f *fixture) capture() *testkit.Response { return f.client.Post(f.getPath()+"/capture", nil) }

func (f *fixture) cancelAs(user *testkit.Client) api.Booking {
	return testkit.Decode[api.Booking](user.Post(f.getPath()+"/cancel", testkit.JSON{}), http.StatusOK)
}

func (f *fixture) getAs(user *testkit.Client) api.Booking {
	return testkit.Decode[api.Booking](user.Get(f.getPath()), http.StatusOK)
}

func (f *fixture) listForGuide(scope api.BookingScope) []api.Booking {
	return testkit.Decode[api.BookingPage](f.guide.Get("/bookings?side=guide&scope="+string(scope)), http.StatusOK).Items
}

// runRetries passes the retry delay and runs the recurring work.
func (f *fixture) runRetries() {
	f.Clock.Advance(time.Minute)
	f.RunJobs()
}
