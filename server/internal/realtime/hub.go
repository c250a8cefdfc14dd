package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

const (
	eventsChannel = "course_events"
	// accessEndedChannel carries the id of a session or membership. Database triggers send it.
	accessEndedChannel = "access_ended"
	relistenDelay      = time.Second
)

// AuthenticateFunc identifies the holder of sessionToken in the course courseID.
type AuthenticateFunc func(ctx context.Context, sessionToken, courseID string) (access.Principal, error)

// Hub passes events from PostgreSQL to the sockets of this replica.
type Hub struct {
	db           *database.DB
	clock        clock.Clock
	authenticate AuthenticateFunc
	logger       *slog.Logger

	mutex       sync.Mutex
	isListening bool
	subscribers map[uuid.UUID][]*subscriber // by course id
}

// NewHub returns a Hub, which accepts sockets while Run runs.
func NewHub(db *database.DB, clock clock.Clock, authenticate AuthenticateFunc, logger *slog.Logger) *Hub {
	return &Hub{db: db, clock: clock, authenticate: authenticate, logger: logger, subscribers: map[uuid.UUID][]*subscriber{}}
}

// Run listens for events until ctx is done. When it loses its connection it closes every socket, so
// that the apps reconnect and fetch what they missed.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.listen(ctx)
		h.setListening(false)
		h.closeSubscribers(websocket.CloseServiceRestart, func(*subscriber) bool { return true })
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "listening for events failed", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(relistenDelay):
		}
	}
}

// IsListening reports whether the hub accepts sockets.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

func (h *Hub) listen(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.db.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+eventsChannel+"; LISTEN "+accessEndedChannel); err != nil {
		return err
	}
	h.setListening(true)
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if err := h.dispatch(ctx, notification); err != nil {
			return err
		}
	}
}

func (h *Hub) dispatch(ctx context.Context, notification *pgconn.Notification) error {
	if notification.Channel == accessEndedChannel {
		endedID, err := uuid.Parse(notification.Payload)
		if err != nil {
			return fmt.Errorf("parse payload of %s: %w", accessEndedChannel, err)
		}
		h.closeSubscribers(closeCodeUnauthorized, func(subscriber *subscriber) bool {
			return subscriber.principal.SessionID == endedID || subscriber.getAudienceID() == endedID
		})
		return nil
	}

	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("parse payload of %s: %w", eventsChannel, err)
	}
	recipients, err := h.selectRecipients(ctx, event, h.listSubscribers(event.CourseID))
	for _, recipient := range recipients {
		recipient.enqueue(event.Topic)
	}
	return err
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
}

// addSubscriber reports false when the hub is not listening, since events would be missed.
func (h *Hub) addSubscriber(added *subscriber) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isListening {
		h.subscribers[added.course.ID] = append(h.subscribers[added.course.ID], added)
	}
	return h.isListening
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	courseID := removed.course.ID
	h.subscribers[courseID] = slices.DeleteFunc(h.subscribers[courseID], func(other *subscriber) bool { return other == removed })
	if len(h.subscribers[courseID]) == 0 {
		delete(h.subscribers, courseID)
	}
}

func (h *Hub) listSubscribers(courseID uuid.UUID) []*subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.subscribers[courseID])
}

func (h *Hub) closeSubscribers(closeCode int, shouldClose func(*subscriber) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, courseSubscribers := range h.subscribers {
		for _, subscriber := range courseSubscribers {
			if shouldClose(subscriber) {
				subscriber.requestClose(closeCode)
			}
		}
	}
}
