package app

import "firnline/internal/gear"

type gearFeature struct {
	gear.Handler
	Gear *gear.Service
}

func (a *App) wireGear() error {
	service := gear.NewService(a.DB)
	a.gearFeature = gearFeature{Handler: gear.NewHandler(service), Gear: service}
	return nil
}
