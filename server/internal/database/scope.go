package database

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/internal/access"
)

// ErrUnscoped is returned, without running the SQL, for a statement that could leave its company.
var ErrUnscoped = errors.New("statement is not scoped to a company")

const (
	companyColumn    = "company_id"
	companyParameter = "@company_id"
	scopedSQLSetting = "shiftyard:scoped_sql"
)

type crossCompanyKey struct{}

// AcrossCompanies returns a context in which statements are not scoped. It is for sign-in,
// look-ups by secret code, and jobs that search for due rows.
func AcrossCompanies(ctx context.Context) context.Context {
	return context.WithValue(ctx, crossCompanyKey{}, true)
}

// Args holds the values of the @name parameters of Raw and Exec. White space, a comma or a closing
// parenthesis must follow a parameter, so write CAST(@name AS type) and not @name::type.
type Args = map[string]any

// Raw prepares a query for Scan or Rows. The SQL must restrict each of its tables with
// @company_id, which Raw binds to the actor's company.
func Raw(tx *gorm.DB, sql string, args Args) *gorm.DB {
	return markScoped(tx, sql).Raw(sql, addCompanyArg(tx, args))
}

// Exec runs a statement without a result, under the same condition as Raw.
func Exec(tx *gorm.DB, sql string, args Args) *gorm.DB {
	return markScoped(tx, sql).Exec(sql, addCompanyArg(tx, args))
}

func markScoped(tx *gorm.DB, sql string) *gorm.DB {
	return tx.Set(scopedSQLSetting, strings.Contains(sql, companyParameter))
}

func addCompanyArg(tx *gorm.DB, args Args) Args {
	bound := make(Args, len(args)+1)
	maps.Copy(bound, args)
	bound[companyColumn] = access.FromTx(tx).Company.ID
	return bound
}

func registerCompanyScope(db *gorm.DB) error {
	const name = "shiftyard:company_scope"
	callbacks := db.Callback()
	return errors.Join(
		callbacks.Query().Before("gorm:query").Register(name, newScopeCallback(addCompanyCondition)),
		callbacks.Row().Before("gorm:row").Register(name, newScopeCallback(addCompanyCondition)),
		callbacks.Raw().Before("gorm:raw").Register(name, newScopeCallback(addCompanyCondition)),
		callbacks.Update().Before("gorm:update").Register(name, newScopeCallback(scopeWrite)),
		callbacks.Delete().Before("gorm:delete").Register(name, newScopeCallback(scopeWrite)),
		callbacks.Create().Before("gorm:create").Register(name, newScopeCallback(scopeCreate)),
	)
}

// newScopeCallback returns a callback that refuses what cannot be scoped, and calls applyScope
// for the rest.
func newScopeCallback(applyScope func(*gorm.Statement, uuid.UUID) error) func(*gorm.DB) {
	return func(db *gorm.DB) {
		statement := db.Statement
		if db.Error != nil || statement.Context.Value(crossCompanyKey{}) != nil {
			return
		}
		companyID := access.FromTx(db).Company.ID
		var err error
		switch {
		case companyID == uuid.Nil:
			err = fmt.Errorf("%w: the context has no actor", ErrUnscoped)
		case statement.SQL.Len() > 0:
			if isScoped, _ := db.Get(scopedSQLSetting); isScoped != true {
				err = fmt.Errorf("%w: use database.Raw or database.Exec with %s", ErrUnscoped, companyParameter)
			}
		case statement.Schema == nil || statement.TableExpr != nil || len(statement.Joins) > 0:
			err = fmt.Errorf("%w: use a model, or database.Raw, instead of Table and Joins", ErrUnscoped)
		default:
			err = applyScope(statement, companyID)
		}
		if err != nil {
			_ = db.AddError(err) // AddError returns its argument.
		}
	}
}

func addCompanyCondition(statement *gorm.Statement, companyID uuid.UUID) error {
	column := clause.Column{Table: clause.CurrentTable, Name: companyColumn}
	if statement.Table == "companies" {
		column.Name = "id"
	}
	conditions := []clause.Expression{clause.Eq{Column: column, Value: companyID}}
	whereClause := statement.Clauses["WHERE"]
	if existing, ok := whereClause.Expression.(clause.Where); ok && len(existing.Exprs) > 0 {
		conditions = append(conditions, parenthesized{existing})
	}
	whereClause.Name = "WHERE"
	whereClause.Expression = clause.Where{Exprs: conditions}
	statement.Clauses["WHERE"] = whereClause
	return nil
}

// parenthesized keeps an OR in the caller's conditions from binding outside the company condition.
type parenthesized struct{ conditions clause.Where }

func (p parenthesized) Build(builder clause.Builder) {
	_ = builder.WriteByte('(') // The builder is a strings.Builder, which never fails.
	p.conditions.Build(builder)
	_ = builder.WriteByte(')')
}

// scopeWrite demands an explicit Where, because the company condition alone would satisfy GORM's
// check and let a zero ID change every row of the company.
func scopeWrite(statement *gorm.Statement, companyID uuid.UUID) error {
	if _, ok := statement.Clauses["WHERE"]; !ok {
		return fmt.Errorf("write to %s: %w", statement.Table, gorm.ErrMissingWhereClause)
	}
	return addCompanyCondition(statement, companyID)
}

func scopeCreate(statement *gorm.Statement, companyID uuid.UUID) error {
	if statement.Table == "companies" {
		return nil
	}
	if statement.Schema.LookUpField(companyColumn) == nil {
		return fmt.Errorf("%w: model %s has no CompanyID", ErrUnscoped, statement.Schema.Name)
	}
	if onConflict, ok := statement.Clauses["ON CONFLICT"].Expression.(clause.OnConflict); ok {
		if !onConflict.DoNothing && (len(onConflict.Columns) == 0 || onConflict.Columns[0].Name != companyColumn) {
			return fmt.Errorf("%w: the conflict target must start with %s", ErrUnscoped, companyColumn)
		}
	}
	statement.SetColumn(companyColumn, companyID, true)
	return nil
}
