package app

import "firnline/internal/passwordreset"

type passwordResetFeature struct {
	passwordreset.Handler
}

func (a *App) wirePasswordReset() error {
	service := passwordreset.NewService(passwordreset.Dependencies{
		DB:         a.DB,
		Clock:      a.Clock,
		Limiter:    a.Limiter,
		Accounts:   a.Accounts,
		Queue:      a.Jobs,
		Outbox:     a.Mail,
		MailSender: a.MailSender,
		Hub:        a.Realtime,
		HashKey:    a.Config.JWTSecret,
	})
	a.passwordResetFeature = passwordResetFeature{Handler: passwordreset.NewHandler(service)}
	return nil
}
