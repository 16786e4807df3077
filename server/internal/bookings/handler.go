package bookings

import (
	"context"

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
