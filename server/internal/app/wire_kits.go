package app

import "firnline/internal/kits"

type kitsFeature struct {
	kits.Handler
}

func (a *App) wireKits() error {
	a.kitsFeature = kitsFeature{Handler: kits.NewHandler(kits.NewService(a.DB))}
	a.Gear.OnDelete(kits.RemoveItem)
	return nil
}
