package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"classtally/server/internal/problem"
)

const (
	// closeCodeUnauthorized means that the session or membership was refused, has ended or has changed.
	closeCodeUnauthorized = 4401

	maxMessageBytes       = 4096
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
)

type credentials struct {
	SessionToken string `json:"sessionToken"`
	CourseID     string `json:"courseId"`
}

type message struct {
	Type  string `json:"type"`
	Topic Topic  `json:"topic,omitempty"`
}

// The origin does not matter: a socket is authenticated by its first message, not by cookies.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// ServeHTTP upgrades the request to a WebSocket. The client's first message holds its credentials.
// The server then sends "ready", and "changed" with a topic for each event.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered with an error.
	}
	defer socket.Close()
	closeMessage := websocket.FormatCloseMessage(h.serveSocket(request.Context(), socket), "")
	// The client may be gone already.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

// serveSocket returns the code to close socket with.
func (h *Hub) serveSocket(ctx context.Context, socket *websocket.Conn) int {
	socket.SetReadLimit(maxMessageBytes)
	var credentials credentials
	if errors.Join(socket.SetReadDeadline(time.Now().Add(authenticationTimeout)), socket.ReadJSON(&credentials)) != nil {
		return websocket.ClosePolicyViolation
	}
	subscriber, err := h.authenticateSubscriber(ctx, credentials)
	if err != nil {
		return getCloseCode(err)
	}
	if !h.addSubscriber(subscriber) {
		return websocket.CloseTryAgainLater
	}
	defer h.removeSubscriber(subscriber)
	// Access may have ended just before the subscriber was added, unseen by the hub.
	if _, err := h.authenticateSubscriber(ctx, credentials); err != nil {
		return getCloseCode(err)
	}
	go readUntilClosed(socket, subscriber)
	return writeUntilClosed(socket, subscriber)
}

func (h *Hub) authenticateSubscriber(ctx context.Context, credentials credentials) (*subscriber, error) {
	principal, err := h.authenticate(ctx, credentials.SessionToken, credentials.CourseID)
	if err != nil {
		return nil, err
	}
	course, err := principal.RequireCourse()
	return newSubscriber(principal, course), err
}

func getCloseCode(err error) int {
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return closeCodeUnauthorized
	}
	return websocket.CloseInternalServerErr
}

// readUntilClosed discards messages. Reading is what processes pongs and the client's close.
func readUntilClosed(socket *websocket.Conn, subscriber *subscriber) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
	subscriber.requestClose(websocket.CloseNormalClosure)
}

// writeUntilClosed is the socket's only writer of messages.
func writeUntilClosed(socket *websocket.Conn, subscriber *subscriber) int {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err := writeMessage(socket, message{Type: "ready"}); err == nil; {
		select {
		case topic := <-subscriber.topics:
			err = writeMessage(socket, message{Type: "changed", Topic: topic})
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case closeCode := <-subscriber.closeCodes:
			return closeCode
		}
	}
	return websocket.CloseGoingAway
}

func writeMessage(socket *websocket.Conn, message message) error {
	return errors.Join(socket.SetWriteDeadline(time.Now().Add(writeTimeout)), socket.WriteJSON(message))
}
