package realtime

import (
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"classtally/server/internal/access"
)

const maxQueuedEventCount = 256

// subscriber is the hub's side of one socket. The hub never blocks on it.
type subscriber struct {
	principal  access.Principal
	course     access.Course
	topics     chan Topic
	closeCodes chan int
}

func newSubscriber(principal access.Principal, course access.Course) *subscriber {
	return &subscriber{
		principal: principal, course: course,
		topics: make(chan Topic, maxQueuedEventCount), closeCodes: make(chan int, 1),
	}
}

// getAudienceID returns the id of the subscriber's membership or access code.
func (s *subscriber) getAudienceID() uuid.UUID {
	if s.principal.Code != nil {
		return s.principal.Code.ID
	}
	return s.principal.Member.ID
}

// enqueue closes a socket that has fallen behind. Its app reconnects and fetches everything.
func (s *subscriber) enqueue(topic Topic) {
	select {
	case s.topics <- topic:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

func (s *subscriber) requestClose(closeCode int) {
	select {
	case s.closeCodes <- closeCode:
	default:
	}
}
