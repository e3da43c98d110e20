// Package standin holds the adapters that the dev server and the tests pass in, and their secrets.
package standin

import (
	"cmp"
	"os"
)

// JWTSecret and DataEncryptionKey are public, and protect nothing.
const (
	JWTSecret         = "shiftyard-development-jwt-secret"
	DataEncryptionKey = "shiftyard-development-data-key!!"
)

// GetDatabaseURL returns DATABASE_URL, or a database on localhost.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/shiftyard_dev")
}

// GetRedisURL returns REDIS_URL, or Redis on localhost.
func GetRedisURL() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379") }
