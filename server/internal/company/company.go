// Package company manages a company's settings and module switches.
package company

import (
	"database/sql/driver"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
)

// Entity names a company in the audit log and in live updates.
const Entity = "company"

// AllModules is what a new company starts with.
var AllModules = Modules{
	api.ModuleProjects, api.ModuleCalendar, api.ModuleResources, api.ModuleAttendance, api.ModuleCrm,
	api.ModuleGamification, api.ModuleReports, api.ModuleLeave, api.ModuleAssets, api.ModuleInventory,
}

// Company is one workspace.
type Company struct {
	ID               uuid.UUID
	Name             string
	Modules          Modules `gorm:"type:text[]"`
	TimeZone         string
	Currency         string
	LeaveDaysPerYear int
	CreatedAt        time.Time
	UpdatedAt        time.Time `gorm:"autoUpdateTime:false"`
}

// ToAPI returns the company as the API shows it.
func (c Company) ToAPI() api.Company {
	return api.Company{
		ID:               c.ID,
		Name:             c.Name,
		Modules:          c.Modules,
		TimeZone:         c.TimeZone,
		Currency:         c.Currency,
		LeaveDaysPerYear: c.LeaveDaysPerYear,
		CreatedAt:        c.CreatedAt,
		UpdatedAt:        c.UpdatedAt,
	}
}

// Modules is a text[] column. Module names are plain words, so they need no quoting.
type Modules []api.Module

// Value implements driver.Valuer.
func (m Modules) Value() (driver.Value, error) {
	names := make([]string, len(m))
	for index, module := range m {
		names[index] = string(module)
	}
	return "{" + strings.Join(names, ",") + "}", nil
}

// Scan implements sql.Scanner.
func (m *Modules) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan modules: unsupported source type %T", source)
	}
	*m = Modules{}
	for name := range strings.FieldsFuncSeq(literal, func(character rune) bool { return strings.ContainsRune("{,}", character) }) {
		*m = append(*m, api.Module(name))
	}
	return nil
}
