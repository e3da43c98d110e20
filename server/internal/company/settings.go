package company

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
)

const (
	defaultTimeZone         = "UTC"
	defaultCurrency         = "EUR"
	defaultLeaveDaysPerYear = 20
)

// Create stores the company of the actor of tx, with every module on. timeZone and currency may be nil.
func Create(tx *gorm.DB, name string, timeZone, currency *string) error {
	actor := access.FromTx(tx)
	created := Company{
		ID:               actor.Company.ID,
		Name:             strings.TrimSpace(name),
		Modules:          AllModules,
		TimeZone:         optional.GetOrDefault(timeZone, defaultTimeZone),
		Currency:         optional.GetOrDefault(currency, defaultCurrency),
		LeaveDaysPerYear: defaultLeaveDaysPerYear,
		CreatedAt:        actor.Now,
		UpdatedAt:        actor.Now,
	}
	if err := checkTimeZone(tx, created.TimeZone); err != nil {
		return err
	}
	if err := tx.Create(&created).Error; err != nil {
		return fmt.Errorf("create company: %w", err)
	}
	return nil
}

// Load returns the company of the actor of tx.
func Load(tx *gorm.DB) (Company, error) {
	companyID := access.FromTx(tx).Company.ID
	company, err := database.FindByID[Company](tx, companyID)
	if err != nil {
		return Company{}, fmt.Errorf("load company %s: %w", companyID, err)
	}
	return company, nil
}

func updateSettings(tx *gorm.DB, changes api.CompanyUpdate) (Company, error) {
	actor := access.FromTx(tx)
	original, err := database.LockByID[Company](tx, actor.Company.ID)
	if err != nil {
		return Company{}, fmt.Errorf("lock company %s: %w", actor.Company.ID, err)
	}
	updated := original
	updated.Name = optional.GetOrDefault(optional.TrimText(changes.Name), original.Name)
	updated.TimeZone = optional.GetOrDefault(changes.TimeZone, original.TimeZone)
	updated.Currency = optional.GetOrDefault(changes.Currency, original.Currency)
	updated.LeaveDaysPerYear = optional.GetOrDefault(changes.LeaveDaysPerYear, original.LeaveDaysPerYear)
	if changes.Modules != nil {
		updated.Modules = normalizeModules(*changes.Modules)
	}
	if reflect.DeepEqual(updated, original) {
		return original, nil
	}
	if err := checkTimeZone(tx, updated.TimeZone); err != nil {
		return Company{}, err
	}
	updated.UpdatedAt = actor.Now
	columns := []string{"name", "modules", "time_zone", "currency", "leave_days_per_year", "updated_at"}
	if err := tx.Where("id = ?", updated.ID).Select(columns).Updates(&updated).Error; err != nil {
		return Company{}, fmt.Errorf("update company %s: %w", updated.ID, err)
	}
	return updated, audit.Record(tx, audit.ActionUpdate, Entity, updated.ID)
}

// normalizeModules returns modules without repeats, in the order of AllModules.
func normalizeModules(modules []api.Module) Modules {
	return slices.DeleteFunc(slices.Clone(AllModules), func(module api.Module) bool { return !slices.Contains(modules, module) })
}

// checkTimeZone refuses a zone that Go accepts and PostgreSQL, which also computes local days,
// does not know or reads differently: it takes "CET" for a fixed offset. After a refusal tx can
// only be rolled back.
func checkTimeZone(tx *gorm.DB, timeZone string) error {
	const invalidParameterValueCode = "22023"
	refusal := apperror.NewInvalidField("timeZone", "This time zone isn’t available. Pick a nearby city.")
	if timeZone != "UTC" && !strings.Contains(timeZone, "/") {
		return refusal
	}
	err := tx.WithContext(database.AcrossCompanies(tx.Statement.Context)).Exec("SELECT now() AT TIME ZONE ?", timeZone).Error
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == invalidParameterValueCode {
		return refusal
	}
	if err != nil {
		return fmt.Errorf("check time zone %q: %w", timeZone, err)
	}
	return nil
}
