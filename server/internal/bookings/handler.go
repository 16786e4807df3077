package bookings

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// Handler serves the booking operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// GetPaymentAvailability serves GET /payments/availability.
func (h Handler) GetPaymentAvailability(context.Context, api.GetPaymentAvailabilityRequestObject) (api.GetPaymentAvailabilityResponseObject, error) {
	return api.GetPaymentAvailability200JSONResponse{IsAvailable: h.service.processor != nil}, nil
}

// ListBookings serves GET /bookings.
func (h Handler) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListBookings200JSONResponse{Items: api.MapSlice(page.Rows, Detail.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// CreateBooking serves POST /bookings.
func (h Handler) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	booking, err := h.service.Create(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateBooking201JSONResponse(booking.ToAPI()), nil
}

// GetBooking serves GET /bookings/{id}.
func (h Handler) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	booking, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBooking200JSONResponse(booking.ToAPI()), nil
}

// AuthorizeBooking serves POST /bookings/{id}/authorize.
func (h Handler) AuthorizeBooking(ctx context.Context, request api.AuthorizeBookingRequestObject) (api.AuthorizeBookingResponseObject, error) {
	booking, err := h.service.Authorize(ctx, auth.GetUserID(ctx), request.ID, request.Body.CardToken)
	if err != nil {
		return nil, err
	}
	return api.AuthorizeBooking200JSONResponse(booking.ToAPI()), nil
}

// CaptureBooking serves POST /bookings/{id}/capture.
func (h Handler) CaptureBooking(ctx context.Context, request api.CaptureBookingRequestObject) (api.CaptureBookingResponseObject, error) {
	booking, err := h.service.Capture(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CaptureBooking200JSONResponse(booking.ToAPI()), nil
}

// AcceptBooking serves POST /bookings/{id}/accept.
func (h Handler) AcceptBooking(ctx context.Context, request api.AcceptBookingRequestObject) (api.AcceptBookingResponseObject, error) {
	booking, err := h.service.Accept(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.AcceptBooking200JSONResponse(booking.ToAPI()), nil
}

// DeclineBooking serves POST /bookings/{id}/decline.
func (h Handler) DeclineBooking(ctx context.Context, request api.DeclineBookingRequestObject) (api.DeclineBookingResponseObject, error) {
	booking, err := h.service.Decline(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeclineBooking200JSONResponse(booking.ToAPI()), nil
}

// CancelBooking serves POST /bookings/{id}/cancel.
func (h Handler) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	booking, err := h.service.Cancel(ctx, auth.GetUserID(ctx), request.ID, api.GetOrDefault(request.Body.ExpectsRefund, false))
	if err != nil {
		return nil, err
	}
	return api.CancelBooking200JSONResponse(booking.ToAPI()), nil
}

// CancelOuting serves POST /outings/{id}/cancel, whose result depends on the outing's booking.
func (h Handler) CancelOuting(ctx context.Context, request api.CancelOutingRequestObject) (api.CancelOutingResponseObject, error) {
	outing, err := h.service.CancelOuting(ctx, auth.GetUserID(ctx), request.ID, api.GetOrDefault(request.Params.ExpectsRefund, false))
	if err != nil {
		return nil, err
	}
	return api.CancelOuting200JSONResponse(outing.ToAPI()), nil
}

// LinkBookingOuting serves PUT /bookings/{id}/outing.
func (h Handler) LinkBookingOuting(ctx context.Context, request api.LinkBookingOutingRequestObject) (api.LinkBookingOutingResponseObject, error) {
	booking, err := h.service.LinkOuting(ctx, auth.GetUserID(ctx), request.ID, request.Body.OutingID)
	if err != nil {
		return nil, err
	}
	return api.LinkBookingOuting200JSONResponse(booking.ToAPI()), nil
}

// ListUnavailableDays serves GET /guides/{id}/unavailable-days.
func (h Handler) ListUnavailableDays(ctx context.Context, request api.ListUnavailableDaysRequestObject) (api.ListUnavailableDaysResponseObject, error) {
	dates, err := h.service.ListUnavailableDays(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListUnavailableDays200JSONResponse(toDayList(dates)), nil
}

// ListBlockedDays serves GET /me/blocked-days.
func (h Handler) ListBlockedDays(ctx context.Context, _ api.ListBlockedDaysRequestObject) (api.ListBlockedDaysResponseObject, error) {
	dates, err := h.service.ListBlockedDays(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListBlockedDays200JSONResponse(toDayList(dates)), nil
}

// SetDayBlocked serves PATCH /me/blocked-days.
func (h Handler) SetDayBlocked(ctx context.Context, request api.SetDayBlockedRequestObject) (api.SetDayBlockedResponseObject, error) {
	if err := h.service.SetDayBlocked(ctx, auth.GetUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	return api.SetDayBlocked204Response{}, nil
}

func toDayList(dates []time.Time) api.DayList {
	return api.DayList{Dates: api.MapSlice(dates, func(date time.Time) types.Date { return types.Date{Time: date} })}
}
