package app

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/bookings"
	"firnline/internal/deletion"
)

type deletionFeature struct {
	deletion.Handler
}

func (a *App) wireDeletion() error {
	closeSockets := func(tx *gorm.DB, userID uuid.UUID) error {
		a.Realtime.DisconnectUser(tx, userID)
		return nil
	}
	service := deletion.NewService(deletion.Dependencies{
		DB:       a.DB,
		Clock:    a.Clock,
		Accounts: a.Accounts,
		Media:    a.Media,
		Mail:     a.Mail,
		Hooks: []deletion.Hook{
			account.RevokeSessions,
			closeSockets,
			// Cancelling an outing also locks its booking. Taking all locks first keeps the order
			// outings, then bookings, so two deletions that share records cannot deadlock.
			a.Outings.LockUpcoming,
			bookings.LockOpen,
			a.Outings.WithdrawUser,
			a.Bookings.WithdrawUser,
		},
	})
	a.Jobs.Schedule("purge deleted accounts", time.Hour, service.PurgeDueAccounts)
	a.deletionFeature = deletionFeature{Handler: deletion.NewHandler(service)}
	return nil
}
