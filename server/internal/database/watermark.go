package database

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"
)

const watermarkMaxAge = time.Second

// An earlier watermark is always safe: it only repeats changes. So it can be cached.
type watermarkCache struct {
	mutex     sync.Mutex
	isCurrent atomic.Bool
	value     time.Time
	readAt    time.Time
}

// GetWatermark returns an instant such that every change which is not yet visible will have
// changed_at at or after it: the start of the oldest open transaction.
func (s *Store) GetWatermark(ctx context.Context) (time.Time, error) {
	cache := &s.watermark
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.isCurrent.Swap(true) && time.Since(cache.readAt) < watermarkMaxAge {
		return cache.value, nil
	}
	const query = `
		SELECT least(now(), min(xact_start)) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> 'pg_dump'`
	if err := s.pool.QueryRowContext(ctx, query).Scan(&cache.value); err != nil {
		return time.Time{}, fmt.Errorf("read change watermark: %w", err)
	}
	cache.readAt = time.Now()
	return cache.value, nil
}
