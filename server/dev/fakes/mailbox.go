package fakes

import (
	"context"
	"sync"

	"firnline/internal/mail"
)

// Mailbox is a mail.Sender that keeps messages in memory. It is safe for concurrent use.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// GetMessages returns the messages to recipient, or all if it is empty, oldest first.
func (m *Mailbox) GetMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range m.messages {
		if recipient == "" || message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
