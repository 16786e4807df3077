package app

import "firnline/internal/participation"

type participationFeature struct {
	participation.Handler
}

func (a *App) wireParticipation() error {
	service := participation.NewService(a.DB, a.Clock, a.Limiter, a.Outings)
	a.participationFeature = participationFeature{Handler: participation.NewHandler(service)}
	return nil
}
