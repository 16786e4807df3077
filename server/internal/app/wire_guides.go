package app

type guidesFeature struct{}

func (a *App) wireGuides() error {
	a.guidesFeature = guidesFeature{}
	return nil
}
