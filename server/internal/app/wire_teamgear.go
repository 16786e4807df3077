package app

import "firnline/internal/teamgear"

type teamGearFeature struct {
	teamgear.Handler
}

func (a *App) wireTeamGear() error {
	a.teamGearFeature = teamGearFeature{Handler: teamgear.NewHandler(teamgear.NewService(a.DB))}
	return nil
}
