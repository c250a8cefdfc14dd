// Package mail sends e-mail.
package mail

import "context"

// Message is an e-mail to one recipient, with the same content as plain text and as HTML.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers messages.
type Sender interface {
	// Send returns nil once a mail server has accepted message.
	Send(ctx context.Context, message Message) error
}
