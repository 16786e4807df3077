// Package fakes holds the stand-ins that the development server and the tests pass to app.New.
package fakes

import (
	"sync/atomic"
	"time"
)

// Clock is a clock.Clock that can be moved. It is safe for concurrent use.
type Clock struct {
	getBaseTime func() time.Time
	offset      atomic.Int64
}

// NewClock returns a Clock that follows getBaseTime.
func NewClock(getBaseTime func() time.Time) *Clock {
	return &Clock{getBaseTime: getBaseTime}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offset.Load())).UTC().Truncate(time.Microsecond)
}

// Advance moves the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(instant.Sub(c.getBaseTime())))
}

// Reset returns the clock to its base time.
func (c *Clock) Reset() {
	c.offset.Store(0)
}
