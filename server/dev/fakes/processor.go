package fakes

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"

	"firnline/internal/payments"
)

// The test cards. A token is one of these, optionally followed by a colon and any text.
const (
	CardApprove        = "approve"
	CardDecline        = "decline"
	CardDeclineCapture = "decline_capture"
	// CardTimeout performs each operation, but loses its first answer.
	CardTimeout = "timeout"
	// CardLapse lets the first hold of each token lapse.
	CardLapse = "lapse"
)

// Operation names a method of payments.Processor.
type Operation string

// The operations.
const (
	Authorize Operation = "authorize"
	Capture   Operation = "capture"
	Void      Operation = "void"
	Refund    Operation = "refund"
)

// Ledger counts what a Processor has done.
type Ledger struct {
	OpenHoldCount int
	ChargeCount   int
	RefundCount   int
}

type answer struct {
	reference string
	err       error
}

// Processor is a payments.Processor in memory. Its only protection against a repeated operation
// is the idempotency key, so a wrong key shows in the Ledger. A reference names its card, so
// bookings stay usable after a restart.
type Processor struct {
	mutex      sync.Mutex
	ledger     Ledger
	answers    map[string]answer
	usedTokens map[string]bool
	nextErrors map[Operation]error
	nextHooks  map[Operation]func()
}

// NewProcessor returns a Processor with an empty ledger.
func NewProcessor() *Processor {
	return &Processor{
		answers:    map[string]answer{},
		usedTokens: map[string]bool{},
		nextErrors: map[Operation]error{},
		nextHooks:  map[Operation]func(){},
	}
}

// GetLedger returns the current counts.
func (p *Processor) GetLedger() Ledger {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.ledger
}

// FailNext makes the next operation return err without effect. If err is payments.ErrDeclined,
// that stays the answer to its key.
func (p *Processor) FailNext(operation Operation, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.nextErrors[operation] = err
}

// RunBeforeNextAnswer calls hook once, after operation has taken effect and before it returns.
func (p *Processor) RunBeforeNextAnswer(operation Operation, hook func()) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.nextHooks[operation] = hook
}

// Authorize implements payments.Processor.
func (p *Processor) Authorize(_ context.Context, idempotencyKey string, hold payments.Hold) (string, error) {
	card := getCard(hold.CardToken)
	result := p.perform(Authorize, idempotencyKey, card, func() answer {
		switch card {
		case CardApprove, CardDeclineCapture, CardTimeout:
		case CardLapse:
			if p.usedTokens[hold.CardToken] {
				card = CardApprove
			}
			p.usedTokens[hold.CardToken] = true
		default:
			return answer{err: payments.ErrDeclined}
		}
		if card != CardLapse {
			p.ledger.OpenHoldCount++
		}
		return answer{reference: card + ":" + idempotencyKey}
	})
	return result.reference, result.err
}

// Capture implements payments.Processor.
func (p *Processor) Capture(_ context.Context, idempotencyKey, reference string) error {
	card := getCard(reference)
	return p.perform(Capture, idempotencyKey, card, func() answer {
		switch card {
		case CardDeclineCapture:
			return answer{err: payments.ErrDeclined}
		case CardLapse:
			return answer{err: payments.ErrLapsed}
		}
		p.ledger.OpenHoldCount--
		p.ledger.ChargeCount++
		return answer{}
	}).err
}

// Void implements payments.Processor.
func (p *Processor) Void(_ context.Context, idempotencyKey, reference string) error {
	card := getCard(reference)
	return p.perform(Void, idempotencyKey, card, func() answer {
		if card == CardLapse {
			return answer{err: payments.ErrLapsed}
		}
		p.ledger.OpenHoldCount--
		return answer{}
	}).err
}

// Refund implements payments.Processor.
func (p *Processor) Refund(_ context.Context, idempotencyKey, reference string) error {
	return p.perform(Refund, idempotencyKey, getCard(reference), func() answer {
		p.ledger.RefundCount++
		return answer{}
	}).err
}

func (p *Processor) perform(operation Operation, idempotencyKey, card string, apply func() answer) answer {
	p.mutex.Lock()
	result := p.applyOnce(operation, idempotencyKey, card, apply)
	hook := p.nextHooks[operation]
	delete(p.nextHooks, operation)
	p.mutex.Unlock()
	if hook != nil {
		hook()
	}
	return result
}

func (p *Processor) applyOnce(operation Operation, idempotencyKey, card string, apply func() answer) answer {
	if stored, isRepeat := p.answers[idempotencyKey]; isRepeat {
		return stored
	}
	if err := p.nextErrors[operation]; err != nil {
		delete(p.nextErrors, operation)
		if errors.Is(err, payments.ErrDeclined) {
			p.answers[idempotencyKey] = answer{err: err}
		}
		return answer{err: err}
	}
	p.answers[idempotencyKey] = apply()
	if card == CardTimeout {
		return answer{err: fmt.Errorf("%s: %w", operation, context.DeadlineExceeded)}
	}
	return p.answers[idempotencyKey]
}

func getCard(tokenOrReference string) string {
	card, _, _ := strings.Cut(tokenOrReference, ":")
	return card
}
