package app

import "firnline/internal/realtime"

type realtimeFeature struct {
	Realtime *realtime.Hub
}

func (a *App) wireRealtime() error {
	hub := realtime.NewHub(a.DB, a.Redis, a.Config.RedisNamespace+":events", a.Logger)
	a.Router.Get("/socket", hub.NewEndpoint(a.Accounts.Authenticate))
	a.Accounts.OnLogOut(hub.DisconnectSession)
	a.OnStart(hub.Start)
	a.OnShutdown(hub.Shutdown)
	a.realtimeFeature = realtimeFeature{Realtime: hub}
	return nil
}
