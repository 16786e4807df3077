package app

type profileFeature struct{}

func (a *App) wireProfile() error {
	a.profileFeature = profileFeature{}
	return nil
}
