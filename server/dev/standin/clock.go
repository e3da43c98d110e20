package standin

import (
	"context"
	"time"
)

type clockOffsetKey struct{}

// WithClockOffset returns a context for which ReadClock runs offset ahead of the system clock.
func WithClockOffset(ctx context.Context, offset time.Duration) context.Context {
	return context.WithValue(ctx, clockOffsetKey{}, offset)
}

// ReadClock is the dev server's access.Clock. Because the offset belongs to a request, the demo
// data can be written in the past, and parallel end-to-end tests can each move their own time.
func ReadClock(ctx context.Context) time.Time { return time.Now().Add(GetClockOffset(ctx)) }

// NewShiftedClock returns a clock like ReadClock that runs on from startTime.
func NewShiftedClock(startTime time.Time) func(context.Context) time.Time {
	shift := time.Until(startTime)
	return func(ctx context.Context) time.Time { return ReadClock(ctx).Add(shift) }
}

// GetClockOffset returns the offset that WithClockOffset stored, or 0.
func GetClockOffset(ctx context.Context) time.Duration {
	offset, _ := ctx.Value(clockOffsetKey{}).(time.Duration)
	return offset
}
