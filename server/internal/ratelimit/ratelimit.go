// Package ratelimit counts attempts in PostgreSQL, so that replicas share the counts and an outage
// of Redis lifts no limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/http"
	"time"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
)

// Limit allows MaxCount counted attempts for Key in a Window that starts with the first of them.
type Limit struct {
	Key      string
	MaxCount int
	Window   time.Duration
}

type counter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// Limiter enforces limits. Do not call it inside a transaction: it takes its own connection.
type Limiter struct {
	store *database.Store
	clock access.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(store *database.Store, clock access.Clock) *Limiter {
	return &Limiter{store: store, clock: clock}
}

// CountAttempt counts one attempt against each of limits, and returns a 429 at the first that is
// exceeded. Pass the narrowest limit first, so that what it refuses does not use up the wider ones.
func (l *Limiter) CountAttempt(ctx context.Context, limits ...Limit) error {
	const statement = `
		INSERT INTO rate_limit_counters AS stored VALUES (@key_hash, 1, @expires_at)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > @now THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`
	// A client that hangs up must not keep its attempt from being counted.
	tx, now := l.store.Read(database.AcrossCompanies(context.WithoutCancel(ctx))), l.clock.Now(ctx)
	for _, limit := range limits {
		var current counter
		args := database.Args{"key_hash": hashKey(limit.Key), "now": now, "expires_at": now.Add(limit.Window)}
		if err := tx.Raw(statement, args).Scan(&current).Error; err != nil {
			return fmt.Errorf("count attempt: %w", err)
		}
		if current.AttemptCount > limit.MaxCount {
			return newRefusal(current.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// LimitFailures returns the result of verify, which checks a secret and must change nothing. Only
// a false result is counted. Once a limit is reached, the error is a 429 whatever verify says.
func (l *Limiter) LimitFailures(ctx context.Context, limits []Limit, verify func() (bool, error)) (bool, error) {
	if err := l.refuseExhausted(ctx, limits); err != nil {
		return false, err
	}
	isValid, err := verify()
	if err != nil {
		return false, err
	}
	if !isValid {
		return false, l.CountAttempt(ctx, limits...)
	}
	// Concurrent guesses all pass the first check. The second hides which of them was right.
	if err := l.refuseExhausted(ctx, limits); err != nil {
		return false, err
	}
	return true, nil
}

// Reset forgets the attempts of limits.
func (l *Limiter) Reset(ctx context.Context, limits []Limit) error {
	tx := l.store.Read(database.AcrossCompanies(ctx))
	for _, limit := range limits {
		if err := tx.Exec("DELETE FROM rate_limit_counters WHERE key_hash = ?", hashKey(limit.Key)).Error; err != nil {
			return fmt.Errorf("reset rate limit: %w", err)
		}
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	tx := l.store.Read(database.AcrossCompanies(ctx))
	if err := tx.Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.clock.Now(ctx)).Error; err != nil {
		return fmt.Errorf("delete expired rate limit counters: %w", err)
	}
	return nil
}

func (l *Limiter) refuseExhausted(ctx context.Context, limits []Limit) error {
	const query = "SELECT attempt_count, expires_at FROM rate_limit_counters WHERE key_hash = ? AND expires_at > ?"
	tx, now := l.store.Read(database.AcrossCompanies(ctx)), l.clock.Now(ctx)
	for _, limit := range limits {
		var current counter
		if err := tx.Raw(query, hashKey(limit.Key), now).Scan(&current).Error; err != nil {
			return fmt.Errorf("read rate limit counter: %w", err)
		}
		if current.AttemptCount >= limit.MaxCount {
			return newRefusal(current.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// hashKey keeps e-mail and IP addresses out of the table. It returns text, because GORM expands a
// byte slice that follows a parenthesis into a list.
func hashKey(key string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(key))) }

func newRefusal(remaining time.Duration) error {
	delay := "a minute"
	if minuteCount := int(math.Ceil(remaining.Minutes())); minuteCount > 1 {
		delay = fmt.Sprintf("%d minutes", minuteCount)
	}
	return apperror.New(http.StatusTooManyRequests, "rate_limited", "Too many tries. Try again in "+delay+".")
}
