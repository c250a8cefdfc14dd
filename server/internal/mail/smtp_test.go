package mail_test

import (
	"context"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/mail"
)

var testMessage = mail.Message{
	To:      "nora@example.com",
	Subject: "Join Şəfəq",
	Text:    "Salam, Nərgiz",
	HTML:    "<p>Salam, Nərgiz</p>",
}

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	t.Helper()
	server := startSMTPServer(t, nil)
	require.NoError(t, sendMessage(t, server.getConfig(), message))
	received, err := netmail.ReadMessage(strings.NewReader(<-server.messages))
	require.NoError(t, err)
	return received
}

func decodeSubject(t *testing.T, message *netmail.Message) string {
	t.Helper()
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	return subject
}

func TestSendSetsTheHeaders(t *testing.T) {
	t.Parallel()
	actual := deliverMessage(t, testMessage)

	assert.Equal(t, `"Classtally" <mail@classtally.example>`, actual.Header.Get("From"))
	assert.Equal(t, "<nora@example.com>", actual.Header.Get("To"))
	assert.Equal(t, testMessage.Subject, decodeSubject(t, actual))
}

func TestSendDeliversTextAndHTMLAsAlternatives(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, testMessage)

	mediaType, parameters, err := mime.ParseMediaType(received.Header.Get("Content-Type"))
	require.NoError(t, err)
	require.Equal(t, "multipart/alternative", mediaType)
	reader := multipart.NewReader(received.Body, parameters["boundary"])
	for _, expected := range []string{testMessage.Text, testMessage.HTML} {
		part, err := reader.NextPart()
		require.NoError(t, err)
		actual, err := io.ReadAll(part)
		require.NoError(t, err)
		assert.Equal(t, expected, string(actual))
	}
}

func TestSendKeepsALineBreakInsideTheSubject(t *testing.T) {
	t.Parallel()
	message := testMessage
	message.Subject = "Northside\r\nBcc: other@example.com"

	actual := deliverMessage(t, message)

	assert.Empty(t, actual.Header.Get("Bcc"))
	assert.Equal(t, message.Subject, decodeSubject(t, actual))
}

func TestSendRefusesAMalformedRecipient(t *testing.T) {
	t.Parallel()
	message := testMessage
	message.To = "nora@example.com\r\nBcc: other@example.com"

	err := sendMessage(t, startSMTPServer(t, nil).getConfig(), message)

	assert.ErrorContains(t, err, "set recipient")
}

func TestSendReportsARejectedRecipient(t *testing.T) {
	t.Parallel()
	server := startSMTPServer(t, map[string]string{"RCPT": "550 No such user"})

	assert.ErrorContains(t, sendMessage(t, server.getConfig(), testMessage), "No such user")
}

func TestSendReportsRejectedCredentials(t *testing.T) {
	t.Parallel()
	config := startSMTPServer(t, map[string]string{"AUTH": "535 Invalid credentials"}).getConfig()
	config.Username, config.Password = "classtally", "incorrect"

	assert.ErrorContains(t, sendMessage(t, config, testMessage), "Invalid credentials")
}

func TestSendRefusesAServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	server := startSMTPServer(t, nil)
	config := server.getConfig()
	config.Security = mail.SecuritySTARTTLS

	require.ErrorContains(t, sendMessage(t, config, testMessage), "STARTTLS")
	assert.Empty(t, server.messages)
}

func TestSendTimesOutWhenTheServerStopsAnswering(t *testing.T) {
	t.Parallel()
	config := startSMTPServer(t, map[string]string{"EHLO": noReply}).getConfig()
	config.Timeout = 100 * time.Millisecond

	assert.ErrorContains(t, sendMessage(t, config, testMessage), "timeout")
}

func TestSendReturnsAtTheDeadlineOfItsContext(t *testing.T) {
	t.Parallel()
	sender, err := mail.NewSMTPSender(startSMTPServer(t, map[string]string{"RCPT": noReply}).getConfig())
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, sender.Send(ctx, testMessage), context.DeadlineExceeded)
}

func TestNewSMTPSenderRefusesAnInvalidConfig(t *testing.T) {
	t.Parallel()
	for expected, config := range map[string]mail.SMTPConfig{
		"SMTP_FROM":     {From: "classtally", Security: mail.SecurityTLS},
		"SMTP_SECURITY": {From: "mail@classtally.example", Security: "ssl"},
	} {
		_, err := mail.NewSMTPSender(config)
		assert.ErrorContains(t, err, expected)
	}
}
