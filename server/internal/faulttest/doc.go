// Package faulttest holds the tests that crash and restart the production binary, PostgreSQL and
// Redis. Each test starts its own instances on loopback, so it needs pg_config and redis-server on PATH.
package faulttest
