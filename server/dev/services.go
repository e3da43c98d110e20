package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"shiftyard/server/dev/standin"
)

const connectTimeout = 3 * time.Second

// prepareDatabase creates the database of DATABASE_URL if it is missing.
func prepareDatabase(ctx context.Context, shouldReset bool) error {
	config, err := pgx.ParseConfig(standin.GetDatabaseURL())
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := config.Database
	config.Database = "postgres"
	config.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q: start it, or set DATABASE_URL", config.Host, config.Port, config.User)
	}
	defer connection.Close(ctx)

	identifier := pgx.Identifier{databaseName}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", identifier, err)
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+identifier)
	}
	if err != nil {
		return fmt.Errorf("create database %s: %w", identifier, err)
	}
	return nil
}

func checkRedis(ctx context.Context) error {
	options, err := redis.ParseURL(standin.GetRedisURL())
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	logging.Disable()
	client := redis.NewClient(options)
	defer client.Close()
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if client.Ping(ctx).Err() != nil {
		return fmt.Errorf("cannot connect to Redis at %s: start it, or set REDIS_URL", options.Addr)
	}
	return nil
}
