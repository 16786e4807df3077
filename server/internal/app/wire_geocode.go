package app

type geocodeFeature struct{}

func (a *App) wireGeocode() error {
	a.geocodeFeature = geocodeFeature{}
	return nil
}
