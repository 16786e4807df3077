// Package payments defines the card processor that a deployment provides.
package payments

import (
	"context"
	"errors"
)

var (
	// ErrDeclined reports that the processor refused an operation and moved no money.
	ErrDeclined = errors.New("processor declined the operation")
	// ErrLapsed reports that a hold no longer exists, so it can be neither captured nor voided.
	ErrLapsed = errors.New("hold has lapsed")
)

// Hold describes an amount to reserve on a card.
type Hold struct {
	// CardToken comes from the app's card entry. It is used again if the hold lapses.
	CardToken string
	// AmountCents is in the minor unit of Currency, an ISO 4217 code.
	AmountCents int
	Currency    string
}

// Processor moves money. Calls with one idempotencyKey, even concurrent ones, must take effect
// once and report the same result. Any error other than ErrDeclined and ErrLapsed means that the
// result is unknown: the caller repeats the call with the same key. Errors are logged, so they
// must not contain a card token.
type Processor interface {
	// Authorize places hold and returns the processor's reference to it.
	Authorize(ctx context.Context, idempotencyKey string, hold Hold) (reference string, err error)
	// Capture charges the whole hold.
	Capture(ctx context.Context, idempotencyKey, reference string) error
	// Void releases a hold that was not captured.
	Void(ctx context.Context, idempotencyKey, reference string) error
	// Refund returns the whole charge.
	Refund(ctx context.Context, idempotencyKey, reference string) error
}
