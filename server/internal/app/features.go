package app

// features combines the handlers into api.StrictServerInterface and exposes the services.
// Each member is declared in its wire_*.go file.
type features struct {
	jobsFeature
	realtimeFeature
	notificationsFeature
	mediaFeature
	geocodeFeature
	accountFeature
	summitsFeature
	gearFeature
	kitsFeature
	outingsFeature
	participationFeature
	checklistFeature
	teamGearFeature
	chatFeature
	feedFeature
	guidesFeature
	bookingsFeature
	moderationFeature
	assistantFeature
	passwordResetFeature
	profileFeature
	deletionFeature
}

// wireFeatures builds the features in dependency order. A feature may use the service
// of an earlier one and register hooks on it.
func (a *App) wireFeatures() error {
	for _, wire := range []func() error{
		a.wireJobs,
		a.wireAccount,
		a.wireRealtime,
		a.wireNotifications,
		a.wireMedia,
		a.wireGeocode,
		a.wireSummits,
		a.wireGear,
		a.wireKits,
		a.wireOutings,
		a.wireParticipation,
		a.wireChecklist,
		a.wireTeamGear,
		a.wireChat,
		a.wireFeed,
		a.wireGuides,
		a.wireBookings,
		a.wireModeration,
		a.wireAssistant,
		a.wirePasswordReset,
		a.wireProfile,
		a.wireDeletion,
	} {
		if err := wire(); err != nil {
			return err
		}
	}
	return nil
}
