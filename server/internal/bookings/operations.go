package bookings

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/payments"
)

const (
	processorTimeout = 8 * time.Second
	firstRetryDelay  = 30 * time.Second
	// maxRetryDoublings caps the delay between retries at about an hour.
	maxRetryDoublings = 7
	// retryRunDuration keeps a processor outage from holding up other recurring work.
	retryRunDuration = 30 * time.Second
	batchSize        = 200
)

// processorResult is the processor's response to one operation.
type processorResult struct {
	reference string
	err       error
}

// performOperation sends the committed operation of pending to the processor, with no lock held,
// and returns the booking and the payment once the result is committed.
func (s *Service) performOperation(ctx context.Context, b booking, pending payment) (booking, payment, error) {
	result := s.callProcessor(ctx, b, pending)
	var p payment
	// The result is recorded even if the request has timed out meanwhile.
	err := s.updateLocked(context.WithoutCancel(ctx), b.ID, func(tx *gorm.DB, locked *booking) error {
		defer func() { b = *locked }()
		if err := tx.Take(&p, "id = ?", pending.ID).Error; err != nil {
			return err
		}
		isRecorded := p.getIdempotencyKey() != pending.getIdempotencyKey()
		if isRecorded {
			return nil
		}
		if err := s.recordResult(tx, locked, &p, result); err != nil {
			return err
		}
		return tx.Save(&p).Error
	})
	if err != nil {
		return booking{}, payment{}, fmt.Errorf("record result of %s: %w", pending.getIdempotencyKey(), err)
	}
	return b, p, nil
}

func (s *Service) callProcessor(ctx context.Context, b booking, p payment) processorResult {
	ctx, cancel := context.WithTimeout(ctx, processorTimeout)
	defer cancel()
	key := p.getIdempotencyKey()
	switch p.Status {
	case paymentAuthorizing:
		hold := payments.Hold{CardToken: p.CardToken, AmountCents: b.AmountCents, Currency: string(b.Currency)}
		reference, err := s.processor.Authorize(ctx, key, hold)
		return processorResult{reference: reference, err: err}
	case paymentCapturing:
		return processorResult{err: s.processor.Capture(ctx, key, p.Reference)}
	case paymentVoiding:
		return processorResult{err: s.processor.Void(ctx, key, p.Reference)}
	case paymentRefunding:
		return processorResult{err: s.processor.Refund(ctx, key, p.Reference)}
	default:
		return processorResult{err: fmt.Errorf("payment status %s names no operation", p.Status)}
	}
}

// recordResult is the payment's state machine. The caller saves p.
func (s *Service) recordResult(tx *gorm.DB, b *booking, p *payment, result processorResult) error {
	now := s.clock.Now()
	isDeclined, isLapsed := errors.Is(result.err, payments.ErrDeclined), errors.Is(result.err, payments.ErrLapsed)
	switch {
	case result.err == nil:
		return s.recordSuccess(tx, b, p, result.reference)
	case p.Status == paymentAuthorizing && isDeclined:
		p.IsDeclined = true
		p.setStatus(paymentDeclined, now)
	case p.Status == paymentCapturing && isDeclined:
		p.IsDeclined = true
		p.setStatus(paymentVoiding, now)
	case p.Status == paymentCapturing && isLapsed && b.needsPayment(p.ID):
		p.setStatus(paymentLapsed, now)
	case (p.Status == paymentCapturing || p.Status == paymentVoiding) && isLapsed:
		p.setStatus(paymentVoided, now)
	default:
		s.logger.Warn("payment operation failed", "idempotencyKey", p.getIdempotencyKey(), "failureCount", p.FailureCount+1, "error", result.err)
		if isDeclined {
			// The void or refund is still owed, and its key would only replay the refusal.
			p.KeyVersion++
		}
		p.RetryAt = new(now.Add(firstRetryDelay << min(p.FailureCount, maxRetryDoublings)))
		p.FailureCount++
	}
	return nil
}

// recordSuccess reverses a hold or a charge that arrives after the booking has stopped needing it.
func (s *Service) recordSuccess(tx *gorm.DB, b *booking, p *payment, reference string) error {
	now := s.clock.Now()
	switch p.Status {
	case paymentAuthorizing:
		p.Reference = reference
		if !b.needsPayment(p.ID) {
			p.setStatus(paymentVoiding, now)
			return nil
		}
		p.setStatus(paymentAuthorized, now)
		if b.isDraft() {
			return s.sendRequest(tx, b)
		}
	case paymentCapturing:
		if !b.needsPayment(p.ID) {
			p.setStatus(paymentRefunding, now)
			return nil
		}
		p.setStatus(paymentCaptured, now)
		return s.markPaid(tx, b)
	case paymentVoiding:
		p.setStatus(paymentVoided, now)
	case paymentRefunding:
		p.setStatus(paymentRefunded, now)
		return s.notifySide(tx, *b, api.BookingSideClient, refundSentKind, "It can take a few days to reach your card.")
	}
	return nil
}

// returnFunds makes the first attempt at the voids and refunds that bookingIDs owe. A failure is
// only logged, since RetryPayments repeats them.
func (s *Service) returnFunds(ctx context.Context, bookingIDs ...uuid.UUID) {
	query := s.db.Where("booking_id IN ? AND status IN ?", bookingIDs, []paymentStatus{paymentVoiding, paymentRefunding})
	if err := s.performDueOperations(ctx, query); err != nil {
		s.logger.Error("cannot return funds", "bookingIds", bookingIDs, "error", err)
	}
}

// RetryPayments performs the operations that still await a result. It has no retry limit.
func (s *Service) RetryPayments(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, retryRunDuration)
	defer cancel()
	return s.performDueOperations(ctx, s.db)
}

func (s *Service) performDueOperations(ctx context.Context, query *gorm.DB) error {
	if s.processor == nil {
		return nil
	}
	var duePayments []payment
	err := query.WithContext(ctx).Where("retry_at <= ?", s.clock.Now()).Order("retry_at").Limit(batchSize).Find(&duePayments).Error
	if err != nil {
		return fmt.Errorf("query due payments: %w", err)
	}
	var errs []error
	for _, p := range duePayments {
		var b booking
		if err := s.db.WithContext(ctx).Take(&b, "id = ?", p.BookingID).Error; err != nil {
			return errors.Join(append(errs, err)...)
		}
		_, _, err := s.performOperation(ctx, b, p)
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}
