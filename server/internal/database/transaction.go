package database

import (
	"context"
	"database/sql"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
)

const maxTransactionAttempts = 3

// PostgreSQL error codes.
const (
	uniqueViolationCode  = "23505"
	deadlockDetectedCode = "40P01"
)

// ChangeListener is told after a commit which entities of a company changed. It must not block.
type ChangeListener func(companyID uuid.UUID, entities []string)

// AddChangeListener registers listener. Call it only during start-up.
func (s *Store) AddChangeListener(listener ChangeListener) {
	s.changeListeners = append(s.changeListeners, listener)
}

type changedEntitiesKey struct{}

type changedEntities map[uuid.UUID][]string

// AnnounceChange passes entity to the change listeners once tx, which must come from
// Store.Write, has committed.
func AnnounceChange(tx *gorm.DB, entity string) {
	changes := tx.Statement.Context.Value(changedEntitiesKey{}).(changedEntities)
	companyID := access.FromTx(tx).Company.ID
	if !slices.Contains(changes[companyID], entity) {
		changes[companyID] = append(changes[companyID], entity)
	}
}

// Write runs operation in one transaction. It runs operation again after a deadlock, and after
// losing a race to insert the same primary key (the next run then finds the replay), so operation
// must have no effect outside the transaction.
func (s *Store) Write(ctx context.Context, operation func(tx *gorm.DB) error) error {
	for attempt := 1; ; attempt++ {
		changes := changedEntities{}
		err := s.db.WithContext(context.WithValue(ctx, changedEntitiesKey{}, changes)).Transaction(operation)
		if err == nil {
			s.publishChanges(changes)
			return nil
		}
		if attempt == maxTransactionAttempts || !isRetryable(err) {
			return err
		}
	}
}

// ReadSnapshot runs operation in a read-only transaction whose queries all see the same data.
func (s *Store) ReadSnapshot(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(operation, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func (s *Store) publishChanges(changes changedEntities) {
	s.watermark.isCurrent.Store(false)
	for companyID, entities := range changes {
		for _, listener := range s.changeListeners {
			listener(companyID, entities)
		}
	}
}

func isRetryable(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return false
	}
	isPrimaryKeyRace := postgresError.Code == uniqueViolationCode && strings.HasSuffix(postgresError.ConstraintName, "_pkey")
	return isPrimaryKeyRace || postgresError.Code == deadlockDetectedCode
}

// ViolatesConstraint reports whether err is a violation of the constraint or unique index name.
func ViolatesConstraint(err error, name string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == name
}
