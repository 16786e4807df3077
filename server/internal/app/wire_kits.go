package app

type kitsFeature struct{}

func (a *App) wireKits() error {
	a.kitsFeature = kitsFeature{}
	return nil
}
