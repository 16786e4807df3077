package app

import (
	"firnline/internal/blocks"
	"firnline/internal/bookings"
	"firnline/internal/moderation"
)

// blocksHandler names the embedded field, since a struct cannot embed two types named Handler.
type blocksHandler = blocks.Handler

type moderationFeature struct {
	moderation.Handler
	blocksHandler
}

func (a *App) wireModeration() error {
	service := moderation.NewService(a.DB, a.Limiter, a.Feed, a.Mail, a.Realtime)
	a.moderationFeature = moderationFeature{
		Handler:       moderation.NewHandler(service),
		blocksHandler: blocks.NewHandler(blocks.NewService(a.DB)),
	}
	a.Feed.OnDelete(moderation.CloseCase)
	// The lock order is that of wireDeletion.
	service.OnSuspend(a.Outings.LockUpcoming)
	service.OnSuspend(bookings.LockOpen)
	service.OnSuspend(a.Outings.WithdrawUser)
	service.OnSuspend(a.Bookings.CancelUserBookings)
	return nil
}
