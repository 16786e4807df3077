package safetyplan

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"firnline/internal/database"
	"firnline/internal/jobs"
)

const (
	// DeliveryInterval is how often DeliverDueMail must run.
	DeliveryInterval = 10 * time.Second

	deliverJobKind      = "safetyplan.deliver"
	deliveryConcurrency = 4
	sendTimeout         = 30 * time.Second
	// leaseDuration is also the delay after a failed attempt or a crash.
	leaseDuration = 45 * time.Second
)

// DeliverDueMail sends every due mail in the calling process. One failure does not delay the others.
func (s *Service) DeliverDueMail(ctx context.Context) error {
	var planIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Plan{}).Where("mail_due_at <= ?", s.Clock.Now()).Order("alarm_at").Pluck("id", &planIDs).Error
	if err != nil {
		return fmt.Errorf("list safety plans with due mail: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(deliveryConcurrency)
	for _, planID := range planIDs {
		group.Go(func() error { return s.deliverMail(ctx, planID) })
	}
	return group.Wait()
}

const leaseSQL = `
	UPDATE safety_plans SET mail_leased_until = @leasedUntil
	WHERE id = @id AND mail_due_at <= @now AND (mail_leased_until IS NULL OR mail_leased_until <= @now)
	RETURNING *`

// deliverMail sends the plan's due mail, unless another instance is doing so. It holds no lock
// while it sends, so a slow mail server never delays a check-in.
func (s *Service) deliverMail(ctx context.Context, planID uuid.UUID) error {
	now := s.Clock.Now()
	var plan Plan
	lease := s.DB.WithContext(ctx).Raw(leaseSQL, map[string]any{"id": planID, "now": now, "leasedUntil": now.Add(leaseDuration)}).Scan(&plan)
	if lease.Error != nil || lease.RowsAffected == 0 {
		return lease.Error
	}
	kind, _ := plan.getNextMail(now)
	trip, err := s.loadTripPlan(ctx, plan)
	if err != nil {
		return err
	}
	message, err := composeMail(kind, trip)
	if err != nil {
		return err
	}
	sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	sendError := s.MailSender.Send(sendCtx, message)
	if sendError != nil {
		s.Logger.Warn("safety plan mail failed", "planId", planID, "kind", kind, "error", sendError)
		if !errors.Is(sendError, jobs.ErrPermanent) {
			return nil
		}
	}
	// The outcome is recorded during a shutdown too, or the mail would be sent again.
	return s.DB.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		return s.recordOutcome(tx, plan, kind, sendError != nil)
	})
}

// recordOutcome reads the plan again, because it may have changed since the mail was composed from mailed.
func (s *Service) recordOutcome(tx *gorm.DB, mailed Plan, kind mailKind, isRefused bool) error {
	var plan Plan
	if err := tx.Clauses(database.ForUpdate).Take(&plan, "id = ?", mailed.ID).Error; err != nil {
		return database.MapNotFound(err, nil)
	}
	plan.MailLeasedUntil, plan.IsMailRefused = nil, isRefused
	if !isRefused {
		plan.LastMail, plan.LastMailAt = kind, new(s.Clock.Now())
		plan.IsMoveUnannounced = plan.IsMoveUnannounced && (!mailed.IsMoveUnannounced || !plan.AlarmAt.Equal(mailed.AlarmAt))
	}
	if err := s.storePlan(tx, &plan); err != nil {
		return err
	}
	switch {
	case isRefused && !plan.IsRemoved:
		return s.notifyClimber(tx, plan, kindMailRefused, uuid.Nil)
	case !isRefused && kind == mailOverdue:
		return s.notifyClimber(tx, plan, kindAlerted, uuid.Nil)
	default:
		return nil
	}
}
