// Package member manages the people of a company and their roles.
package member

import (
	"strings"
	"time"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
)

// Entity names a member in the audit log and in live updates.
const Entity = "member"

// Member is a person's account in one company.
type Member struct {
	database.Key
	Name               string
	Email              *string
	PasswordHash       *string
	Role               api.Role
	Active             bool
	Points             int `gorm:"->"`
	ErasedAt           *time.Time
	ErasureRequestedAt *time.Time
	CreatedAt          time.Time
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
}

// ToDirectoryEntry returns the fields that every colleague may read.
func (m Member) ToDirectoryEntry() api.Member {
	return api.Member{ID: m.ID, Name: m.Name, Role: m.Role, Active: m.Active, ErasedAt: m.ErasedAt, UpdatedAt: m.UpdatedAt}
}

// ToAPI returns the member as they, and admins, see it.
func (m Member) ToAPI() api.Member {
	response := m.ToDirectoryEntry()
	response.Email = m.Email
	response.Points = &m.Points
	response.ErasureRequestedAt = m.ErasureRequestedAt
	return response
}

// NormalizeEmail returns address as it is stored: trimmed and in lower case.
func NormalizeEmail(address string) string { return strings.ToLower(strings.TrimSpace(address)) }
