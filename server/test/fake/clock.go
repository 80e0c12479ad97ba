// Package fake holds the test doubles of the clock, a chip database and an HTTP service.
package fake

import (
	"sync"
	"time"
)

// Clock moves when a test advances it, and by one microsecond per reading so that consecutive
// records have distinct times.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock that starts at now.
func NewClock(now time.Time) *Clock {
	return &Clock{now: now}
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	return c.AdvanceBy(time.Microsecond)
}

// AdvanceBy moves the clock and returns the new time.
func (c *Clock) AdvanceBy(duration time.Duration) time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
	return c.now
}
