// Package calendar exports outings and bookings as iCalendar files.
package calendar

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/bookings"
	"firnline/internal/clock"
	"firnline/internal/outings"
)

// Handler serves the calendar operations.
type Handler struct {
	db       *gorm.DB
	clock    clock.Clock
	bookings *bookings.Service
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, clock clock.Clock, bookingService *bookings.Service) Handler {
	return Handler{db: db, clock: clock, bookings: bookingService}
}

// ExportOutingEvent serves GET /outings/{id}/calendar-file. Its times are instants, so a calendar
// in any time zone shows the right moment. Without an expected return it ends with the last day.
func (h Handler) ExportOutingEvent(ctx context.Context, request api.ExportOutingEventRequestObject) (api.ExportOutingEventResponseObject, error) {
	outing, err := outings.FindAsParticipant(h.db.WithContext(ctx), auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(outing.Summit.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load summit time zone: %w", err)
	}
	endAt := outing.EndsAt
	if outing.ExpectedReturnTime != nil {
		endAt = outing.GetLastDayTime(*outing.ExpectedReturnTime, location)
	}
	calendar, event := h.newCalendar(outing.ID, outing.Summit.ToAPI())
	event.SetSummary(joinText(", ", outing.Summit.Name, outing.RouteName))
	event.SetStartAt(outing.StartAt)
	event.SetEndAt(endAt)
	if outing.MeetingPoint != "" {
		event.SetLocation(joinText("", outing.MeetingPoint))
	}
	event.SetDescription(joinText("\n\n", outing.StartAt.In(location).Format("Starts Mon 2 Jan, 15:04 local time."), outing.Notes))
	if outing.Status == api.OutingStatusCancelled {
		event.SetStatus(ics.ObjectStatusCancelled)
	}
	return api.ExportOutingEvent200JSONResponse(serializeCalendar(calendar)), nil
}

// ExportBookingEvent serves GET /bookings/{id}/calendar-file. A booking has no time of day, so its
// event is all-day and keeps its dates in every time zone.
func (h Handler) ExportBookingEvent(ctx context.Context, request api.ExportBookingEventRequestObject) (api.ExportBookingEventResponseObject, error) {
	detail, err := h.bookings.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	booking := detail.ToAPI()
	otherParty := booking.Guide
	if booking.Side == api.BookingSideGuide {
		otherParty = booking.Client
	}
	calendar, event := h.newCalendar(booking.ID, booking.Summit)
	event.SetSummary(joinText(" with ", booking.Summit.Name, api.GetOrDefault(otherParty, api.PublicUser{}).DisplayName))
	event.SetAllDayStartAt(booking.Date.Time)
	// The end of an all-day event is exclusive.
	event.SetAllDayEndAt(booking.Date.AddDate(0, 0, booking.DayCount))
	event.SetDescription(fmt.Sprintf("Guided, for a party of %d.", booking.PartySize))
	return api.ExportBookingEvent200JSONResponse(serializeCalendar(calendar)), nil
}

// newCalendar returns a calendar with one event. Its UID is stable, so a second import updates the first.
func (h Handler) newCalendar(id uuid.UUID, summit api.Summit) (*ics.Calendar, *ics.VEvent) {
	calendar := ics.NewCalendarFor("Firnline")
	event := calendar.AddEvent(id.String() + "@firnline")
	event.SetDtStampTime(h.clock.Now())
	event.SetLocation(joinText(", ", summit.Name, summit.Region))
	return calendar, event
}

func serializeCalendar(calendar *ics.Calendar) api.CalendarFile {
	return api.CalendarFile{Content: calendar.Serialize(ics.WithNewLineWindows)}
}

// joinText joins the parts that are not empty. It drops carriage returns, which the library does not escape.
func joinText(separator string, parts ...string) string {
	parts = slices.DeleteFunc(parts, func(part string) bool { return part == "" })
	return strings.ReplaceAll(strings.Join(parts, separator), "\r", "")
}
