package mail_test

import (
	"net"
	"net/textproto"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"classtally/server/internal/mail"
)

// noReply, as an override, makes the server stop answering.
const noReply = ""

// smtpServer is an SMTP server on a loopback port that handles one connection.
type smtpServer struct {
	listener net.Listener
	// overrides replaces the reply to a command verb.
	overrides map[string]string
	messages  chan string
}

func startSMTPServer(t *testing.T, overrides map[string]string) *smtpServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	server := &smtpServer{listener: listener, overrides: overrides, messages: make(chan string, 1)}
	go server.serveConnection()
	return server
}

func (s *smtpServer) getConfig() mail.SMTPConfig {
	return mail.SMTPConfig{
		Host:     "127.0.0.1",
		Port:     s.listener.Addr().(*net.TCPAddr).Port,
		Security: mail.SecurityNone,
		From:     "Classtally <mail@classtally.example>",
		Timeout:  10 * time.Second,
	}
}

// serveConnection ignores write errors: the next read fails too and ends the loop.
func (s *smtpServer) serveConnection() {
	socket, err := s.listener.Accept()
	if err != nil {
		return
	}
	connection := textproto.NewConn(socket)
	defer func() { _ = connection.Close() }()

	_ = connection.PrintfLine("220 localhost ESMTP")
	for {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		verb, _, _ := strings.Cut(line, " ")
		if reply := s.handleCommand(connection, verb); reply != noReply {
			_ = connection.PrintfLine("%s", reply)
		}
	}
}

func (s *smtpServer) handleCommand(connection *textproto.Conn, verb string) (reply string) {
	if override, ok := s.overrides[verb]; ok {
		return override
	}
	switch verb {
	case "EHLO":
		return "250-localhost\r\n250 AUTH CRAM-MD5"
	case "DATA":
		_ = connection.PrintfLine("354 Send the message")
		message, err := connection.ReadDotBytes()
		if err != nil {
			return noReply
		}
		s.messages <- string(message)
		return "250 Queued"
	case "QUIT":
		return "221 Closing"
	default:
		return "250 OK"
	}
}
