package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Key is embedded in the model of every company-owned table. The company scope sets CompanyID on
// create.
type Key struct {
	CompanyID uuid.UUID `gorm:"<-:create"`
	ID        uuid.UUID `gorm:"primaryKey;<-:create"`
}

// NewKey returns a Key with clientID, or with a new ID if clientID is nil.
func NewKey(clientID *uuid.UUID) Key {
	if clientID != nil && *clientID != uuid.Nil {
		return Key{ID: *clientID}
	}
	return Key{ID: NewID()}
}

// NewID returns a time-ordered UUID, which keeps index inserts local.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// GetID returns the row's ID.
func (k Key) GetID() uuid.UUID { return k.ID }

// FindByID returns the row with id, or gorm.ErrRecordNotFound, which is answered as 404.
func FindByID[Row any](tx *gorm.DB, id uuid.UUID) (Row, error) {
	var row Row
	err := tx.Where("id = ?", id).Take(&row).Error
	return row, err
}

// LockByID is FindByID that also locks the row against other writers until tx ends. The lock does
// not block inserts that refer to the row.
func LockByID[Row any](tx *gorm.DB, id uuid.UUID) (Row, error) {
	return FindByID[Row](tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}
