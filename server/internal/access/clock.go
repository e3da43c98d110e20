package access

import (
	"context"
	"time"
)

// Clock returns the time for the request or job that ctx belongs to. The entry point supplies it.
type Clock func(ctx context.Context) time.Time

// Now returns the clock's time as PostgreSQL stores it: in UTC, to the microsecond.
func (c Clock) Now(ctx context.Context) time.Time { return c(ctx).UTC().Truncate(time.Microsecond) }
