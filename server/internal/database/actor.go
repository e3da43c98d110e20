package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
)

const companyColumns = `array_to_string(c.modules, ' '), c.time_zone, c.currency, c.leave_days_per_year`

// LoadActor returns the actor of an access token. It returns sql.ErrNoRows if the auth session is
// revoked or its member is not active. It runs on every request, so it uses the pool directly.
func (s *Store) LoadActor(ctx context.Context, companyID, authSessionID uuid.UUID, now time.Time) (access.Actor, error) {
	const query = `
		SELECT m.id, m.role, ` + companyColumns + `
		FROM auth_sessions s
		JOIN members m ON m.company_id = s.company_id AND m.id = s.member_id
		JOIN companies c ON c.id = s.company_id
		WHERE s.company_id = $1 AND s.id = $2 AND s.revoked_at IS NULL AND m.active`
	actor := access.Actor{Company: access.Company{ID: companyID}, AuthSessionID: authSessionID, Now: now}
	row := s.pool.QueryRowContext(ctx, query, companyID, authSessionID)
	err := scanCompany(row.Scan, &actor.Company, &actor.MemberID, &actor.Role)
	return actor, err
}

// WithCompany returns a context for work that no signed-in member does, such as a job: it is
// scoped to companyID, and its actor has no member.
func (s *Store) WithCompany(ctx context.Context, companyID uuid.UUID, now time.Time) (context.Context, error) {
	actor := access.Actor{Company: access.Company{ID: companyID}, Now: now}
	row := s.pool.QueryRowContext(ctx, `SELECT `+companyColumns+` FROM companies c WHERE c.id = $1`, companyID)
	if err := scanCompany(row.Scan, &actor.Company); err != nil {
		return nil, fmt.Errorf("load company %s: %w", companyID, err)
	}
	return access.WithActor(ctx, actor), nil
}

// ForEachCompany calls operation, with a context from WithCompany, for each company_id that
// companyQuery selects. One company's failure does not stop the others.
func (s *Store) ForEachCompany(
	ctx context.Context, now time.Time, companyQuery string, args []any, operation func(context.Context) error,
) error {
	var companyIDs []uuid.UUID
	if err := s.Read(AcrossCompanies(ctx)).Raw(companyQuery, args...).Pluck(companyColumn, &companyIDs).Error; err != nil {
		return fmt.Errorf("select companies: %w", err)
	}
	var failures []error
	for _, companyID := range companyIDs {
		companyContext, err := s.WithCompany(ctx, companyID, now)
		if err == nil {
			err = operation(companyContext)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("company %s: %w", companyID, err))
		}
	}
	return errors.Join(failures...)
}

// scanCompany reads leadingColumns, and then companyColumns into company.
func scanCompany(scan func(...any) error, company *access.Company, leadingColumns ...any) error {
	var modules, timeZone string
	err := scan(append(leadingColumns, &modules, &timeZone, &company.Currency, &company.LeaveDaysPerYear)...)
	if err != nil {
		return err
	}
	for module := range strings.FieldsSeq(modules) {
		company.Modules = append(company.Modules, api.Module(module))
	}
	company.Location, err = civil.LoadLocation(timeZone)
	return err
}
