package calendar_test

import (
	"net/http"
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func exportOuting(t *testing.T, outingFields testkit.JSON) string {
	t.Helper()
	lena := testkit.NewServer(t).SignUp()
	path := "/outings/" + lena.CreateOuting(outingFields).ID.String() + "/calendar-file"
	return testkit.Decode[api.CalendarFile](lena.Get(path), http.StatusOK).Content
}

func TestOutingOfSeveralDaysSpansADaylightSavingChange(t *testing.T) {
	t.Parallel()
	content := exportOuting(t, testkit.JSON{"startAt": "2027-10-30T07:00:00+02:00", "endsOn": "2027-10-31", "expectedReturnTime": "17:00"})

	assert.Contains(t, content, "DTSTART:20271030T050000Z\r\n")
	assert.Contains(t, content, "DTEND:20271031T160000Z\r\n")
}

func TestOutingWithoutAReturnTimeEndsWithItsLastDay(t *testing.T) {
	t.Parallel()
	assert.Contains(t, exportOuting(t, testkit.JSON{"startAt": "2027-07-17T04:30:00+02:00"}), "DTEND:20270717T220000Z\r\n")
}

func TestUsersTextStaysInItsProperty(t *testing.T) {
	t.Parallel()
	content := exportOuting(t, testkit.JSON{"notes": "Hut; bring cash, please\r\nEND:VEVENT"})

	calendar, err := ics.ParseCalendar(strings.NewReader(content))

	require.NoError(t, err)
	require.Len(t, calendar.Events(), 1)
	assert.Contains(t, calendar.Events()[0].GetProperty(ics.ComponentPropertyDescription).Value, "Hut; bring cash, please\nEND:VEVENT")
}

func exportBooking(t *testing.T, dayCount int) string {
	t.Helper()
	server := testkit.NewServer(t)
	client, bookingID := server.SignUp(), uuid.New()
	client.Post("/bookings", testkit.JSON{
		"id": bookingID, "guideId": server.SignUpGuide().ID, "summitId": server.CreateSummit().ID, "date": "2027-07-31", "dayCount": dayCount, "partySize": 1,
	}).RequireStatus(http.StatusCreated)
	return testkit.Decode[api.CalendarFile](client.Get("/bookings/"+bookingID.String()+"/calendar-file"), http.StatusOK).Content
}

func TestBookingIsAnAllDayEvent(t *testing.T) {
	t.Parallel()
	assert.Contains(t, exportBooking(t, 1), "DTSTART;VALUE=DATE:20270731\r\nDTEND;VALUE=DATE:20270801\r\n")
}

func TestBookingOfSeveralDaysSpansThemAll(t *testing.T) {
	t.Parallel()
	assert.Contains(t, exportBooking(t, 3), "DTSTART;VALUE=DATE:20270731\r\nDTEND;VALUE=DATE:20270803\r\n")
}
