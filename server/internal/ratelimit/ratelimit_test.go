package ratelimit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/ratelimit"
)

var onePerHour = ratelimit.Limit{Key: "narrow", MaxCount: 1, Window: time.Hour}

// requireRateLimited returns the message of the refusal.
func requireRateLimited(t *testing.T, err error) string {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, http.StatusTooManyRequests, refusal.Status)
	return refusal.Message
}

func TestRefusalSaysWhenTheWindowEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.Store, server.Clock)
	require.NoError(t, limiter.CountAttempt(t.Context(), onePerHour))
	server.AdvanceTime(20 * time.Minute)

	message := requireRateLimited(t, limiter.CountAttempt(t.Context(), onePerHour))

	assert.Equal(t, "Too many tries. Try again in 40 minutes.", message)
}

func TestAttemptRefusedByNarrowLimitDoesNotCountTowardsWideLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.Store, server.Clock)
	wide := ratelimit.Limit{Key: "wide", MaxCount: 2, Window: time.Hour}
	require.NoError(t, limiter.CountAttempt(t.Context(), onePerHour, wide))

	requireRateLimited(t, limiter.CountAttempt(t.Context(), onePerHour, wide))

	assert.NoError(t, limiter.CountAttempt(t.Context(), wide))
}

func TestSuccessesAreNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.Store, server.Clock)

	for range 3 {
		isValid, err := limiter.LimitFailures(t.Context(), []ratelimit.Limit{onePerHour}, func() (bool, error) { return true, nil })
		require.NoError(t, err)
		assert.True(t, isValid)
	}
}

func TestSuccessIsRefusedIfConcurrentFailuresReachedTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.Store, server.Clock)

	isValid, err := limiter.LimitFailures(t.Context(), []ratelimit.Limit{onePerHour}, func() (bool, error) {
		return true, limiter.CountAttempt(t.Context(), onePerHour)
	})

	requireRateLimited(t, err)
	assert.False(t, isValid)
}
