package standin

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"shiftyard/server/internal/mail"
)

// Mailbox is a mail.Sender that records its messages.
type Mailbox struct {
	// Logger, if set, receives each message, so that a developer can read its code.
	Logger *slog.Logger

	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.messages = append(m.messages, message)
	if m.Logger != nil {
		m.Logger.Info("mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	}
	return nil
}

// SetFailure makes Send return failure; nil restores it.
func (m *Mailbox) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = failure
}

// ListMessages returns the messages sent so far.
func (m *Mailbox) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}
