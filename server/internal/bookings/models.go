// Package bookings books guides and moves the money for it. docs/bookings.md describes its two
// state machines. A booking's row lock also guards its payments.
package bookings

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

const (
	draftLifetime   = time.Hour
	requestLifetime = 72 * time.Hour
	refundNotice    = api.RefundNoticeHours * time.Hour
)

type booking struct {
	ID uuid.UUID
	// GuideID and ClientID are nil once that account is purged.
	GuideID  *uuid.UUID
	ClientID *uuid.UUID
	SummitID uuid.UUID
	OutingID *uuid.UUID
	// Date is the first of DayCount consecutive days.
	Date        time.Time
	DayCount    int
	StartsAt    time.Time
	EndsAt      time.Time
	PartySize   int
	Message     string
	AmountCents int
	Currency    api.Currency
	PaymentMode api.PaymentMode
	Status      api.BookingStatus
	CloseReason *api.BookingCloseReason
	PaymentID   *uuid.UUID
	// DueAt is the next timed transition, and nil once the booking is closed.
	DueAt     *time.Time
	CreatedAt time.Time
	// AuthorizedAt is when the request reached the guide, in either payment mode.
	AuthorizedAt *time.Time
	AcceptedAt   *time.Time
	PaidAt       *time.Time
	ClosedAt     *time.Time
}

func (b booking) isOpen() bool {
	return b.DueAt != nil
}

func (b booking) isDue(now time.Time) bool {
	return b.isOpen() && !now.Before(*b.DueAt)
}

func (b booking) isDraft() bool {
	return b.AuthorizedAt == nil
}

func (b booking) isDirect() bool {
	return b.PaymentMode == api.PaymentModeDirect
}

// getEndDate returns the day after the last one.
func (b booking) getEndDate() time.Time {
	return b.Date.AddDate(0, 0, b.DayCount)
}

func (b booking) getRefundDeadline() time.Time {
	return b.StartsAt.Add(-refundNotice)
}

// getSide returns the side of userID, or false if they may not see the booking.
func (b booking) getSide(userID uuid.UUID) (api.BookingSide, bool) {
	if b.getUserID(api.BookingSideClient) == userID {
		return api.BookingSideClient, true
	}
	return api.BookingSideGuide, b.getUserID(api.BookingSideGuide) == userID && !b.isDraft()
}

// getUserID returns uuid.Nil for a purged account.
func (b booking) getUserID(side api.BookingSide) uuid.UUID {
	if side == api.BookingSideGuide {
		return api.GetOrDefault(b.GuideID, uuid.Nil)
	}
	return api.GetOrDefault(b.ClientID, uuid.Nil)
}

// needsPayment reports whether the booking has a use for the hold of paymentID.
func (b booking) needsPayment(paymentID uuid.UUID) bool {
	return b.isOpen() && api.GetOrDefault(b.PaymentID, uuid.Nil) == paymentID
}

type paymentStatus string

const (
	paymentAuthorizing paymentStatus = "authorizing"
	paymentAuthorized  paymentStatus = "authorized"
	paymentCapturing   paymentStatus = "capturing"
	paymentCaptured    paymentStatus = "captured"
	paymentVoiding     paymentStatus = "voiding"
	paymentVoided      paymentStatus = "voided"
	paymentRefunding   paymentStatus = "refunding"
	paymentRefunded    paymentStatus = "refunded"
	paymentDeclined    paymentStatus = "declined"
	paymentLapsed      paymentStatus = "lapsed"
)

// payment is one hold on a card, and what became of it.
type payment struct {
	ID        uuid.UUID
	BookingID uuid.UUID
	Status    paymentStatus
	CardToken string
	Reference string
	// IsDeclined stays set while the hold of a declined capture is voided.
	IsDeclined bool
	// KeyVersion counts the voids and refunds that the processor has refused.
	KeyVersion   int
	FailureCount int
	// RetryAt is set while an operation awaits its answer.
	RetryAt   *time.Time
	CreatedAt time.Time
}

// getIdempotencyKey identifies the pending operation. It depends on committed columns only, so
// every retry, on any instance, sends the same key.
func (p payment) getIdempotencyKey() string {
	return fmt.Sprintf("%s:%s:%d", p.ID, p.Status, p.KeyVersion)
}

// setStatus also schedules the operation that status names, if any, and erases a card token
// that no later authorization can need.
func (p *payment) setStatus(status paymentStatus, now time.Time) {
	p.Status, p.RetryAt, p.FailureCount = status, nil, 0
	switch status {
	case paymentAuthorizing, paymentCapturing:
		// The client's request makes the first call.
		p.RetryAt = new(now.Add(firstRetryDelay))
	case paymentVoiding, paymentRefunding:
		p.RetryAt, p.CardToken = &now, ""
	case paymentCaptured, paymentVoided, paymentRefunded, paymentDeclined:
		p.CardToken = ""
	case paymentAuthorized, paymentLapsed:
	}
}
