package app

type notificationsFeature struct{}

func (a *App) wireNotifications() error {
	a.notificationsFeature = notificationsFeature{}
	return nil
}
