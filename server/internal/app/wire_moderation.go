package app

type moderationFeature struct{}

func (a *App) wireModeration() error {
	a.moderationFeature = moderationFeature{}
	return nil
}
