package app

import "firnline/internal/participation"

type participationFeature struct {
	participation.Handler
}

func (a *App) wireParticipation() error {
	service := participation.NewService(a.DB, a.Clock, a.Limiter, a.Outings)
	notifier := participation.NewNotifier(a.Notifications, a.Realtime)
	a.Outings.OnParticipationChange(notifier.HandleParticipationChange)
	a.Outings.OnUpdate(notifier.HandleUpdate)
	a.Outings.OnClose(notifier.HandleClose)
	a.participationFeature = participationFeature{Handler: participation.NewHandler(service)}
	return nil
}
