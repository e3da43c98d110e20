package apitest

import (
	"context"
	"database/sql"
	"io/fs"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/database"
	"shiftyard/server/migrations"
)

// CreateDatabase returns the URL of a new, migrated database on the server of DATABASE_URL. The
// database is dropped if the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	config, err := pgx.ParseConfig(standin.GetDatabaseURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  config.Password,
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds pgtestdb's template database with the production migrations.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(fs.FS(migrations.Files), "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.ApplyMigrations(ctx, pool)
}
