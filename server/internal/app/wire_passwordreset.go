package app

type passwordResetFeature struct{}

func (a *App) wirePasswordReset() error {
	a.passwordResetFeature = passwordResetFeature{}
	return nil
}
