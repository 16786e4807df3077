package app

type realtimeFeature struct{}

func (a *App) wireRealtime() error {
	a.realtimeFeature = realtimeFeature{}
	return nil
}
