package app

import "firnline/internal/guides"

type guidesFeature struct {
	guides.Handler
	Guides *guides.Service
}

func (a *App) wireGuides() error {
	service := guides.NewService(a.DB, a.Clock, a.Notifications)
	a.guidesFeature = guidesFeature{Handler: guides.NewHandler(service), Guides: service}
	return nil
}
