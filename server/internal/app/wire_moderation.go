package app

import "firnline/internal/blocks"

// blocksHandler names the embedded field, since a struct cannot embed two types named Handler.
type blocksHandler = blocks.Handler

type moderationFeature struct {
	blocksHandler
}

func (a *App) wireModeration() error {
	a.moderationFeature = moderationFeature{blocksHandler: blocks.NewHandler(blocks.NewService(a.DB))}
	return nil
}
