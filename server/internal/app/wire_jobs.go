package app

import (
	"context"
	"time"

	"firnline/internal/database"
	"firnline/internal/jobs"
	"firnline/internal/mail"
)

type jobsFeature struct {
	Jobs *jobs.Queue
	Mail *mail.Outbox
}

func (a *App) wireJobs() error {
	db, err := database.WithCommitHooks(a.DB)
	if err != nil {
		return err
	}
	a.DB = db

	queue := jobs.NewQueue(a.DB, a.Clock, a.Logger)
	queue.Schedule("delete expired rate limits", time.Hour, a.Limiter.DeleteExpired)
	queue.Schedule("delete expired sessions", time.Hour, func(ctx context.Context) error {
		return a.Accounts.DeleteExpiredSessions(ctx)
	})
	if a.Config.RunsWorker {
		worker := jobs.NewWorker(queue, a.Redis, a.Config.RedisNamespace)
		a.OnStart(worker.Start)
		a.OnShutdown(worker.Shutdown)
	}
	a.jobsFeature = jobsFeature{Jobs: queue, Mail: mail.NewOutbox(queue, a.MailSender)}
	return nil
}
