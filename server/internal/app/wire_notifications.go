package app

import (
	"time"

	"firnline/internal/notifications"
)

type notificationsFeature struct {
	notifications.Handler
	Notifications *notifications.Service
}

func (a *App) wireNotifications() error {
	service := notifications.NewService(a.DB, a.Clock, a.Realtime, a.Mail)
	a.Jobs.Schedule("delete expired notifications", time.Hour, service.DeleteExpired)
	a.notificationsFeature = notificationsFeature{Handler: notifications.NewHandler(service), Notifications: service}
	return nil
}
