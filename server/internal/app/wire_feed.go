package app

import (
	"firnline/internal/api"
	"firnline/internal/feed"
)

type feedFeature struct {
	feed.Handler
	Feed *feed.Service
}

func (a *App) wireFeed() error {
	service := feed.NewService(a.DB, a.Limiter, a.Notifications)
	a.feedFeature = feedFeature{Handler: feed.NewHandler(service), Feed: service}
	a.Media.SetAuthorizer(api.MediaPurposePost, service.AuthorizePhoto)
	return nil
}
