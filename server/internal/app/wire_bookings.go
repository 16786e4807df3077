package app

import (
	"time"

	"firnline/internal/bookings"
)

type bookingsFeature struct {
	bookings.Handler
	Bookings *bookings.Service
}

func (a *App) wireBookings() error {
	service := &bookings.Service{
		DB:            a.DB,
		Clock:         a.Clock,
		Logger:        a.Logger,
		Limiter:       a.Limiter,
		Notifications: a.Notifications,
		Processor:     a.PaymentProcessor,
	}
	a.Outings.OnClose(service.CancelOutingBooking)
	a.Guides.OnRevoke(service.CancelGuideBookings)
	a.Jobs.Schedule("apply booking deadlines", time.Minute, service.ApplyDeadlines)
	a.Jobs.Schedule("retry payments", 15*time.Second, service.RetryPayments)
	a.bookingsFeature = bookingsFeature{Handler: bookings.NewHandler(service), Bookings: service}
	return nil
}
