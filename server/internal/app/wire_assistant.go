package app

type assistantFeature struct{}

func (a *App) wireAssistant() error {
	a.assistantFeature = assistantFeature{}
	return nil
}
