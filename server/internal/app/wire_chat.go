package app

type chatFeature struct{}

func (a *App) wireChat() error {
	a.chatFeature = chatFeature{}
	return nil
}
