package app

type teamGearFeature struct{}

func (a *App) wireTeamGear() error {
	a.teamGearFeature = teamGearFeature{}
	return nil
}
