package app

import (
	"firnline/internal/account"
	"firnline/internal/assistant"
	"firnline/internal/blocks"
	"firnline/internal/bookings"
	"firnline/internal/calendar"
	"firnline/internal/chat"
	"firnline/internal/checklist"
	"firnline/internal/dataexport"
	"firnline/internal/datasync"
	"firnline/internal/deletion"
	"firnline/internal/feed"
	"firnline/internal/gear"
	"firnline/internal/geocode"
	"firnline/internal/guides"
	"firnline/internal/kits"
	"firnline/internal/media"
	"firnline/internal/moderation"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/participation"
	"firnline/internal/passwordreset"
	"firnline/internal/profile"
	"firnline/internal/safetyplan"
	"firnline/internal/sharedlists"
	"firnline/internal/summits"
	"firnline/internal/teamgear"
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	accountHandler
	assistantHandler
	blocksHandler
	bookingsHandler
	calendarHandler
	chatHandler
	checklistHandler
	dataExportHandler
	dataSyncHandler
	deletionHandler
	feedHandler
	gearHandler
	geocodeHandler
	guidesHandler
	healthHandler
	kitsHandler
	mediaHandler
	moderationHandler
	notificationsHandler
	outingsHandler
	participationHandler
	passwordResetHandler
	profileHandler
	safetyPlanHandler
	sharedListsHandler
	summitsHandler
	teamGearHandler
}

// A struct cannot embed two types named Handler, so each has an alias.
type (
	accountHandler       = account.Handler
	assistantHandler     = assistant.Handler
	blocksHandler        = blocks.Handler
	bookingsHandler      = bookings.Handler
	calendarHandler      = calendar.Handler
	chatHandler          = chat.Handler
	checklistHandler     = checklist.Handler
	dataExportHandler    = dataexport.Handler
	dataSyncHandler      = datasync.Handler
	deletionHandler      = deletion.Handler
	feedHandler          = feed.Handler
	gearHandler          = gear.Handler
	geocodeHandler       = geocode.Handler
	guidesHandler        = guides.Handler
	kitsHandler          = kits.Handler
	mediaHandler         = media.Handler
	moderationHandler    = moderation.Handler
	notificationsHandler = notifications.Handler
	outingsHandler       = outings.Handler
	participationHandler = participation.Handler
	passwordResetHandler = passwordreset.Handler
	profileHandler       = profile.Handler
	safetyPlanHandler    = safetyplan.Handler
	sharedListsHandler   = sharedlists.Handler
	summitsHandler       = summits.Handler
	teamGearHandler      = teamgear.Handler
)
