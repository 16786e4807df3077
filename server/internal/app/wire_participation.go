package app

type participationFeature struct{}

func (a *App) wireParticipation() error {
	a.participationFeature = participationFeature{}
	return nil
}
