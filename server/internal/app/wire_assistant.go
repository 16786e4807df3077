package app

import (
	"context"

	"firnline/internal/assistant"
	"firnline/internal/assistant/knowledge"
)

type assistantFeature struct {
	assistant.Handler
	Assistant *assistant.Service
}

func (a *App) wireAssistant() error {
	responder := a.AssistantResponder
	if responder == nil {
		responder = knowledge.NewResponder(knowledge.NewDatabaseCatalog(a.DB, a.Outings))
		a.OnStart(func(context.Context) error { return knowledge.Load() })
	}
	service := assistant.NewService(a.DB, a.Clock, responder)
	a.assistantFeature = assistantFeature{Handler: assistant.NewHandler(service), Assistant: service}
	return nil
}
