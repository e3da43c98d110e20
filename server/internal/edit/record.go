// Package edit makes writes from an offline queue safe: a replayed create changes nothing, and
// concurrent updates merge field by field.
package edit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
)

// Record is embedded in the model of every table that the app edits offline.
type Record struct {
	database.Key
	CreatedBy *uuid.UUID `gorm:"<-:create"`
	UpdatedAt time.Time  `gorm:"autoUpdateTime:false"`
	// FieldUpdatedAt is a JSON object with the time of the last edit of each API field.
	FieldUpdatedAt []byte
}

// NewRecord returns the Record of a row that the actor creates now. clientID may be nil.
func NewRecord(tx *gorm.DB, clientID *uuid.UUID) Record {
	actor := access.FromTx(tx)
	return Record{Key: database.NewKey(clientID), CreatedBy: actor.OptionalMemberID(), UpdatedAt: actor.Now}
}

// GetCreatedBy returns the member who created the row.
func (r Record) GetCreatedBy() *uuid.UUID { return r.CreatedBy }

// FindReplay returns the row that the actor already created with clientID, or nil if the ID is
// new. An ID that someone else used is a 409. Call it after taking the locks that the create's
// rules need, and before checking those rules.
func FindReplay[Row interface{ GetCreatedBy() *uuid.UUID }](tx *gorm.DB, clientID *uuid.UUID) (*Row, error) {
	if clientID == nil {
		return nil, nil
	}
	var rows []Row
	if err := tx.Where("id = ?", *clientID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find replay of %s: %w", *clientID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	if createdBy := rows[0].GetCreatedBy(); createdBy == nil || *createdBy != access.FromTx(tx).MemberID {
		return nil, apperror.NewConflict("id_conflict", "This couldn’t be saved. Please enter it again.")
	}
	return &rows[0], nil
}

// RefuseDeleted returns a 409 if a row of tableName with clientID was deleted, so that a replayed
// create does not bring it back. Only tables whose rows can be deleted need this check.
func RefuseDeleted(tx *gorm.DB, tableName string, clientID *uuid.UUID) error {
	if clientID == nil {
		return nil
	}
	const query = `SELECT EXISTS (
		SELECT FROM deleted_records WHERE company_id = @company_id AND table_name = @table_name AND id = @id)`
	var isDeleted bool
	if err := database.Raw(tx, query, database.Args{"table_name": tableName, "id": *clientID}).Scan(&isDeleted).Error; err != nil {
		return fmt.Errorf("find deletion of %s %s: %w", tableName, *clientID, err)
	}
	if isDeleted {
		return apperror.NewConflict("already_deleted", "This was saved, and has been deleted since.")
	}
	return nil
}
