// Package database connects to PostgreSQL and keeps every statement inside one company.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 5 * time.Second
	connectionMaxLifetime = 30 * time.Minute
)

// Store is the one handle through which features reach PostgreSQL.
type Store struct {
	pool            *sql.DB
	db              *gorm.DB
	changeListeners []ChangeListener
	watermark       watermarkCache
}

// Open connects to databaseURL with a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	// JIT compilation costs more than it saves on these queries. The report plans depend on the
	// other two settings.
	const sessionSettings = `SET timezone = 'UTC'; SET jit = off; SET random_page_cost = 1.1; SET work_mem = '32MB'`
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(
		func(ctx context.Context, connection *pgx.Conn) error {
			scanTimestampsAsUTC(connection.TypeMap())
			_, err := connection.Exec(ctx, sessionSettings)
			return err
		}))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(connectionMaxLifetime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// GORM's logger prints bound values, which are personal data. Callers log the errors.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open GORM: %w", err)
	}
	if err := registerCompanyScope(db); err != nil {
		return nil, fmt.Errorf("register company scope: %w", err)
	}
	return &Store{pool: pool, db: db}, nil
}

func scanTimestampsAsUTC(types *pgtype.Map) {
	types.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}

// Read returns a handle for reads outside a transaction, scoped to the company of ctx.
func (s *Store) Read(ctx context.Context) *gorm.DB { return s.db.WithContext(ctx) }

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error { return s.pool.PingContext(ctx) }

// GetName returns the name of the connected database.
func (s *Store) GetName(ctx context.Context) (name string, err error) {
	err = s.pool.QueryRowContext(ctx, "SELECT current_database()").Scan(&name)
	return name, err
}

// Close closes the connection pool.
func (s *Store) Close() error { return s.pool.Close() }
