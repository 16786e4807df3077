package app

import "firnline/internal/checklist"

type checklistFeature struct {
	checklist.Handler
	Checklists *checklist.Service
}

func (a *App) wireChecklist() error {
	service := checklist.NewService(a.DB)
	a.checklistFeature = checklistFeature{Handler: checklist.NewHandler(service), Checklists: service}
	a.Gear.OnDelete(service.RemoveItem)
	a.Outings.OnClose(checklist.FreezeEntries)
	return nil
}
