package app

import "firnline/internal/geocode"

type geocodeFeature struct {
	geocode.Handler
}

func (a *App) wireGeocode() error {
	a.geocodeFeature = geocodeFeature{Handler: geocode.Handler{}}
	return nil
}
