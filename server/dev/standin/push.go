package standin

import (
	"context"
	"sync"

	"classtally/server/internal/notification"
)

// PushRecorder keeps the pushes that the server sends.
type PushRecorder struct {
	mutex   sync.Mutex
	pushes  []notification.Push
	failure error
}

// SendPushes implements notification.PushSender.
func (r *PushRecorder) SendPushes(_ context.Context, pushes []notification.Push) map[int64]error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	failures := map[int64]error{}
	for _, push := range pushes {
		if r.failure == nil {
			r.pushes = append(r.pushes, push)
		} else {
			failures[push.DeliveryID] = r.failure
		}
	}
	return failures
}

// SetFailure makes every push fail with failure, until it is set to nil.
func (r *PushRecorder) SetFailure(failure error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = failure
}

// ListPushes returns the pushes that were delivered, oldest first.
func (r *PushRecorder) ListPushes() []notification.Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]notification.Push{}, r.pushes...)
}

// Clear forgets the delivered pushes.
func (r *PushRecorder) Clear() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.pushes = nil
}
