package app

type mediaFeature struct{}

func (a *App) wireMedia() error {
	a.mediaFeature = mediaFeature{}
	return nil
}
