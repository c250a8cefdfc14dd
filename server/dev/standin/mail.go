package standin

import (
	"context"
	"sync"

	"classtally/server/internal/mail"
)

// MailRecorder keeps the messages that the server sends.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the messages, oldest first.
func (r *MailRecorder) ListMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]mail.Message{}, r.messages...)
}

// Clear forgets the messages.
func (r *MailRecorder) Clear() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = nil
}
