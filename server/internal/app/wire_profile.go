package app

import "firnline/internal/profile"

type profileFeature struct {
	profile.Handler
}

func (a *App) wireProfile() error {
	a.profileFeature = profileFeature{Handler: profile.NewHandler(profile.NewService(a.DB, a.Accounts, a.Realtime))}
	return nil
}
