package app

import (
	"time"

	"firnline/internal/media"
)

type mediaFeature struct {
	media.Handler
	Media *media.Service
}

func (a *App) wireMedia() error {
	service := media.NewService(a.DB, a.Clock, a.Limiter, media.DiskStorage{Directory: a.Config.MediaDirectory})
	a.mediaFeature = mediaFeature{Handler: media.NewHandler(service), Media: service}
	a.Jobs.Schedule("delete expired uploads", time.Hour, service.DeleteExpired)
	return nil
}
