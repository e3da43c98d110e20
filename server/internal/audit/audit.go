// Package audit records who changed what. It stores IDs and actions, never values.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// The actions that most entities share. A feature adds its own verbs, such as "approve".
const (
	ActionCreate = "create"
	ActionUpdate = "update"
	ActionDelete = "delete"
)

// Log is one row of the audit log.
type Log struct {
	database.Key
	MemberID *uuid.UUID
	Action   string
	Entity   string
	EntityID uuid.UUID
	At       time.Time
}

// TableName implements GORM's Tabler.
func (Log) TableName() string { return "audit_logs" }

// Record writes the audit row of a change in the change's transaction, and announces entity (a
// singular snake_case name, such as "leave_request") to open apps after the commit.
func Record(tx *gorm.DB, action, entity string, entityID uuid.UUID) error {
	actor := access.FromTx(tx)
	log := Log{
		Key:      database.NewKey(nil),
		MemberID: actor.OptionalMemberID(),
		Action:   action,
		Entity:   entity,
		EntityID: entityID,
		At:       actor.Now,
	}
	if err := tx.Create(&log).Error; err != nil {
		return fmt.Errorf("record %s of %s %s: %w", action, entity, entityID, err)
	}
	database.AnnounceChange(tx, entity)
	return nil
}
