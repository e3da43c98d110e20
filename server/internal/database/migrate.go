package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"shiftyard/server/migrations"
)

// Migrate applies the pending migrations.
func (s *Store) Migrate(ctx context.Context) error { return ApplyMigrations(ctx, s.pool) }

// ApplyMigrations applies the pending migrations under an advisory lock, so that replicas which
// start together migrate once.
func ApplyMigrations(ctx context.Context, pool *sql.DB) error {
	const lockRetrySeconds, lockRetryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
