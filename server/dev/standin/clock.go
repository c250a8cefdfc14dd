package standin

import (
	"sync"
	"time"
)

// Clock is a clock that can be set.
type Clock struct {
	mutex     sync.Mutex
	isRunning bool
	value     time.Time
	setAt     time.Time
}

// NewRunningClock returns a clock that starts at the system's time and advances with it.
func NewRunningClock() *Clock {
	now := time.Now()
	return &Clock{isRunning: true, value: now, setAt: now}
}

// NewStoppedClock returns a clock that tells now until it is set.
func NewStoppedClock(now time.Time) *Clock { return &Clock{value: now} }

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isRunning {
		return c.value.Add(time.Since(c.setAt))
	}
	return c.value
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.value, c.setAt = now, time.Now()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }
