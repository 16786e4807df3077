package app

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/applinks"
	"firnline/internal/assistant"
	"firnline/internal/assistant/knowledge"
	"firnline/internal/blocks"
	"firnline/internal/bookings"
	"firnline/internal/calendar"
	"firnline/internal/chat"
	"firnline/internal/chatmail"
	"firnline/internal/checklist"
	"firnline/internal/dataexport"
	"firnline/internal/datasync"
	"firnline/internal/deletion"
	"firnline/internal/feed"
	"firnline/internal/gear"
	"firnline/internal/geocode"
	"firnline/internal/guides"
	"firnline/internal/httpserver"
	"firnline/internal/jobs"
	"firnline/internal/kits"
	"firnline/internal/legal"
	"firnline/internal/mail"
	"firnline/internal/media"
	"firnline/internal/moderation"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/participation"
	"firnline/internal/passwordreset"
	"firnline/internal/profile"
	"firnline/internal/ratelimit"
	"firnline/internal/realtime"
	"firnline/internal/safetyplan"
	"firnline/internal/sharedlists"
	"firnline/internal/summits"
	"firnline/internal/teamgear"
)

// New wires the services and routes. It starts no background work.
func New(config Config, dependencies Dependencies) (*App, error) {
	db, clock, logger := dependencies.DB, dependencies.Clock, dependencies.Logger
	a := &App{Config: config, Dependencies: dependencies}

	// Infrastructure.
	limiter := ratelimit.NewLimiter(db, clock)
	queue := jobs.NewQueue(db, clock, logger)
	outbox := mail.NewOutbox(queue, dependencies.MailSender)
	hub := realtime.NewHub(db, dependencies.Redis, config.RedisNamespace+":events", logger)
	notificationService := notifications.NewService(db, clock, hub, outbox, notifications.Config{PublicURL: config.PublicURL, SigningKey: config.JWTSecret})

	// Accounts.
	accountConfig := account.Config{JWTSecret: config.JWTSecret, BcryptCost: config.BcryptCost}
	codeStore := account.NewCodeStore(db, clock, queue, dependencies.MailSender, config.JWTSecret)
	accountService := account.NewService(db, clock, limiter, codeStore, outbox, accountConfig, hub.DisconnectSession)
	profileService := profile.NewService(db, accountService, hub)
	passwordResetService := passwordreset.NewService(db, limiter, accountService, codeStore, hub)

	// Gear.
	broadcaster := teamgear.NewBroadcaster(db, hub, logger)
	gearService := gear.NewService(db, broadcaster.MarkItemChanged)
	kitService := kits.NewService(db)
	checklistService := checklist.NewService(db, clock, broadcaster.MarkChecklistChanged, broadcaster.MarkPrivateEntryTicked)
	teamAnnouncer := teamgear.NewAnnouncer(db, clock, notificationService)

	// Outings.
	summitService := summits.NewService(db)
	outingNotifier := participation.NewNotifier(notificationService, hub)
	outingService := outings.NewService(db, clock)
	participationService := participation.NewService(db, clock, limiter, outingService)
	teamGearService := teamgear.NewService(db, clock, limiter, broadcaster, teamAnnouncer, outingNotifier.RefreshApps)
	sharedListService := sharedlists.NewService(db, clock, limiter)
	safetyService := safetyplan.NewService(safetyplan.Dependencies{
		DB: db, Clock: clock, Logger: logger, Limiter: limiter, Queue: queue, MailSender: dependencies.MailSender,
		Hub: hub, Notifications: notificationService, Outings: outingService, PublicURL: config.PublicURL,
	})
	summitEditor := summits.NewEditor(db, outingNotifier.HandleSummitChange, safetyService.HandleSummitChange)

	// Guides.
	bookingService := bookings.NewService(db, clock, logger, limiter, notificationService, outingService, dependencies.PaymentProcessor)
	guideService := guides.NewService(db, clock, notificationService, bookingService.CancelGuideBookings)

	// Chat, feed and their photos.
	chatService := chat.NewService(db, clock, limiter, hub)
	chatMailService := chatmail.NewService(db, clock, notificationService)
	feedService := feed.NewService(db, limiter, hub, notificationService, moderation.CloseCase)
	mediaService := media.NewService(db, clock, limiter, media.DiskStorage{Directory: config.MediaDirectory}, map[api.MediaPurpose]media.Authorizer{
		api.MediaPurposeChat: chatService.AuthorizePhoto,
		api.MediaPurposePost: feedService.AuthorizePhoto,
	})

	// Assistant.
	responder := dependencies.AssistantResponder
	if responder == nil {
		responder = knowledge.NewResponder(knowledge.NewDatabaseCatalog(db, summitService, outingService))
		a.startHooks = append(a.startHooks, func(context.Context) error {
			knowledge.Load()
			return nil
		})
	}
	assistantService := assistant.NewService(db, clock, responder)

	// Blocking, suspension and deletion.
	withdrawUser := newWithdrawUser(hub, outingService, bookingService, safetyService)
	blockService := blocks.NewService(db, chatService.HandleBlockChange)
	moderationService := moderation.NewService(db, limiter, feedService, chatService, outbox, config.PublicURL, withdrawUser)
	deletionService := deletion.NewService(db, clock, accountService, mediaService, outbox, withdrawUser)

	// Subscriptions. The hooks of one event run in this order.
	gearService.OnDelete(kits.RemoveItems, checklistService.RemoveItems)
	outingService.OnUpdate(outingNotifier.HandleUpdate, teamGearService.HandleUpdate, safetyService.HandleOutingUpdate, chatService.HandleOutingUpdate)
	outingService.OnClose(outingNotifier.HandleClose, checklist.FreezeEntries, bookingService.CancelOutingBooking, safetyService.HandleOutingClose, chatService.HandleOutingClose)
	outingService.OnParticipationChange(outingNotifier.HandleParticipationChange)
	outingService.OnParticipantAccept(teamGearService.HandleAccept, chatService.PublishMemberChange)
	outingService.OnParticipantLeave(teamGearService.HandleLeave, chatService.PublishMemberChange, safetyService.HandleLeave, sharedlists.HandleLeave)
	participationService.OnGuestChange(outingNotifier.RefreshApps, teamGearService.HandlePartyChange)

	// Recurring work.
	queue.Schedule("delete expired rate limits", time.Hour, limiter.DeleteExpired)
	queue.Schedule("delete expired sessions", time.Hour, accountService.DeleteExpiredSessions)
	queue.Schedule("delete expired notifications", time.Hour, notificationService.DeleteExpired)
	queue.Schedule("send notification digests", time.Minute, notificationService.SendDigests)
	queue.Schedule("mail unread chat messages", time.Minute, chatMailService.SendDueMail)
	queue.Schedule("delete expired uploads", time.Hour, mediaService.DeleteExpired)
	queue.ScheduleConcurrent("deliver safety plan mail", safetyplan.DeliveryInterval, safetyService.DeliverDueMail)
	queue.Schedule("delete expired safety plans", time.Minute, safetyService.DeleteExpired)
	queue.Schedule("delete expired shared lists", time.Hour, sharedListService.DeleteExpired)
	queue.Schedule("announce team gear changes", teamgear.AnnouncementInterval, teamAnnouncer.AnnounceChanges)
	queue.Schedule("expire join requests", time.Minute, participationService.ExpireUnanswered)
	queue.Schedule("apply booking deadlines", time.Minute, bookingService.ApplyDeadlines)
	queue.Schedule("retry payments", 15*time.Second, bookingService.RetryPayments)
	queue.Schedule("purge deleted accounts", time.Hour, deletionService.PurgeDueAccounts)

	// Background tasks.
	if config.RunsWorker {
		a.addBackgroundTask(jobs.NewWorker(queue, dependencies.Redis, config.RedisNamespace))
	}
	a.addBackgroundTask(hub)
	a.addBackgroundTask(broadcaster)

	// Routes. The literal has no field names, so that a missing handler does not compile.
	etagReader := &httpserver.ETagReader{}
	operations := handlers{
		account.NewHandler(accountService),
		assistant.NewHandler(assistantService),
		blocks.NewHandler(blockService),
		bookings.NewHandler(bookingService),
		calendar.NewHandler(db, clock, bookingService),
		chat.NewHandler(chatService),
		checklist.NewHandler(checklistService),
		dataexport.NewHandler(db, limiter),
		datasync.NewHandler(etagReader),
		deletion.NewHandler(deletionService),
		feed.NewHandler(feedService),
		gear.NewHandler(gearService),
		geocode.Handler{},
		guides.NewHandler(guideService),
		healthHandler{db},
		kits.NewHandler(kitService),
		media.NewHandler(mediaService),
		moderation.NewHandler(moderationService),
		notifications.NewHandler(notificationService),
		outings.NewHandler(outingService),
		participation.NewHandler(participationService),
		passwordreset.NewHandler(passwordResetService),
		profile.NewHandler(profileService),
		safetyplan.NewHandler(safetyService),
		sharedlists.NewHandler(sharedListService, config.PublicURL),
		summits.NewHandler(summitService, summitEditor),
		teamgear.NewHandler(teamGearService),
	}
	if err := etagReader.Register(operations); err != nil {
		return nil, err
	}
	a.Router = httpserver.NewRouter(logger, config.TrustedProxies)
	for _, middleware := range dependencies.Middleware {
		a.Router.Use(middleware)
	}
	a.Router.Use(datasync.NewWriteAnnouncer(db, hub))
	a.Router.Get("/socket", hub.NewEndpoint(accountService))
	applinks.RegisterRoutes(a.Router, config.Apps)
	deletionService.RegisterPages(a.Router)
	legal.RegisterPages(a.Router, config.Operator)
	notificationService.RegisterPages(a.Router)
	participationService.RegisterPages(a.Router, config.Apps)
	safetyService.RegisterPages(a.Router)
	sharedListService.RegisterPages(a.Router)
	if err := httpserver.RegisterOperations(a.Router, operations, accountService); err != nil {
		return nil, err
	}

	a.Services = Services{
		Accounts:      accountService,
		Chat:          chatService,
		Jobs:          queue,
		Media:         mediaService,
		Notifications: notificationService,
		Outings:       outingService,
		Realtime:      hub,
		Summits:       summitService,
	}
	return a, nil
}

// newWithdrawUser returns the sequence that deletion and suspension share.
func newWithdrawUser(hub *realtime.Hub, outingService *outings.Service, bookingService *bookings.Service, safetyService *safetyplan.Service) account.WithdrawFunc {
	steps := []account.WithdrawFunc{
		account.RevokeSessions,
		// Cancelling an outing also locks its booking. Taking all locks first keeps the order
		// outings, then bookings, so two withdrawals that share records cannot deadlock.
		outingService.LockUpcoming,
		bookings.LockOpen,
		outingService.WithdrawUser,
		bookingService.CancelUserBookings,
		safetyService.WithdrawUser,
		sharedlists.WithdrawUser,
	}
	return func(tx *gorm.DB, userID uuid.UUID) error {
		hub.DisconnectUser(tx, userID)
		for _, step := range steps {
			if err := step(tx, userID); err != nil {
				return err
			}
		}
		return nil
	}
}
