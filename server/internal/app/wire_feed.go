package app

type feedFeature struct{}

func (a *App) wireFeed() error {
	a.feedFeature = feedFeature{}
	return nil
}
