package app

import "firnline/internal/outings"

type outingsFeature struct {
	outings.Handler
	Outings *outings.Service
}

func (a *App) wireOutings() error {
	service := outings.NewService(a.DB, a.Clock)
	a.outingsFeature = outingsFeature{Handler: outings.NewHandler(service), Outings: service}
	return nil
}
