// Package mail sends plain-text transactional mail through a job, so that it survives an SMTP outage.
package mail

import (
	"context"

	"gorm.io/gorm"

	"firnline/internal/jobs"
)

const sendJobKind = "mail.send"

// Message is a plain-text mail to one address. Subject and Body may hold any user's text.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
	// UnsubscribeURL, if set, takes the one-click POST of RFC 8058.
	UnsubscribeURL string `json:"unsubscribeUrl,omitempty"`
}

// Sender delivers a message. Its errors must not contain the recipient's address, because they are logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Outbox queues messages for a Sender.
type Outbox struct {
	queue *jobs.Queue
}

// NewOutbox returns an Outbox and registers its job.
func NewOutbox(queue *jobs.Queue, sender Sender) *Outbox {
	jobs.Register(queue, sendJobKind, sender.Send)
	return &Outbox{queue: queue}
}

// Enqueue sends message once tx has committed, whatever the recipient's notification settings.
func (o *Outbox) Enqueue(tx *gorm.DB, message Message) error {
	return o.queue.Enqueue(tx, sendJobKind, message)
}
