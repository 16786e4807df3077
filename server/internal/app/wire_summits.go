package app

import "firnline/internal/summits"

type summitsFeature struct {
	summits.Handler
	Summits *summits.Service
}

func (a *App) wireSummits() error {
	service := summits.NewService(a.DB)
	a.summitsFeature = summitsFeature{Handler: summits.NewHandler(service), Summits: service}
	return nil
}
