package app

import (
	"firnline/internal/api"
	"firnline/internal/chat"
)

type chatFeature struct {
	chat.Handler
	Chat *chat.Service
}

func (a *App) wireChat() error {
	service := chat.NewService(a.DB, a.Clock, a.Limiter, a.Realtime)
	service.RegisterFrames()
	a.Media.SetAuthorizer(api.MediaPurposeChat, service.AuthorizePhoto)
	a.Outings.OnParticipantAccept(service.PublishMemberChange)
	a.Outings.OnParticipantLeave(service.PublishMemberChange)
	a.chatFeature = chatFeature{Handler: chat.NewHandler(service), Chat: service}
	return nil
}
