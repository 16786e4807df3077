package app

import "firnline/internal/account"

type accountFeature struct {
	account.Handler
	Accounts *account.Service
}

func (a *App) wireAccount() error {
	service := account.NewService(a.DB, a.Clock, a.Limiter, account.Config{
		JWTSecret:  a.Config.JWTSecret,
		BcryptCost: a.Config.BcryptCost,
	})
	a.accountFeature = accountFeature{Handler: account.NewHandler(service), Accounts: service}
	return nil
}
