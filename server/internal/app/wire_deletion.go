package app

type deletionFeature struct{}

func (a *App) wireDeletion() error {
	a.deletionFeature = deletionFeature{}
	return nil
}
