package app

import "firnline/internal/teamgear"

type teamGearFeature struct {
	teamgear.Handler
}

func (a *App) wireTeamGear() error {
	broadcaster := teamgear.NewBroadcaster(a.DB, a.Realtime, a.Logger)
	a.Checklists.OnChange(broadcaster.MarkChecklistChanged)
	a.Gear.OnChange(broadcaster.MarkItemChanged)
	a.OnStart(broadcaster.Start)
	a.OnShutdown(broadcaster.Shutdown)

	membership := teamgear.Membership{Notifications: a.Notifications, Broadcaster: broadcaster}
	a.Outings.OnParticipantAccept(membership.HandleAccept)
	a.Outings.OnParticipantLeave(membership.HandleLeave)

	a.teamGearFeature = teamGearFeature{Handler: teamgear.NewHandler(teamgear.NewService(a.DB))}
	return nil
}
