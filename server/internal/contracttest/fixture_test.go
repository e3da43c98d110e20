package contracttest

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/dev/demo"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/database"
)

const demoAccountsPath = "../../../dev/demo-accounts.json"

// fixture is a server with the demo company, which has records of every kind.
type fixture struct {
	t       *testing.T
	server  *apitest.Server
	company *apitest.Company
	// tables have a company_id, and tablesWithID an id as well.
	tables       []string
	tablesWithID []string
}

func newFixture(t *testing.T, configure ...func(*application.Options)) *fixture {
	t.Parallel()
	server := apitest.NewServer(t, configure...)
	require.NoError(t, demo.Seed(t.Context(), server.Application, demoAccountsPath))
	f := &fixture{t: t, server: server, company: &apitest.Company{ID: demo.CompanyID, Server: server}}
	f.company.Admin = f.company.SignIn(demo.NewID("member", "dana"))
	f.tables = f.listTables("company_id")
	f.tablesWithID = slices.DeleteFunc(f.listTables("id"), func(table string) bool { return !slices.Contains(f.tables, table) })
	return f
}

func (f *fixture) queryTexts(sql string, args ...any) (texts []string) {
	require.NoError(f.t, f.read().Raw(sql, args...).Scan(&texts).Error)
	return texts
}

func (f *fixture) read() *gorm.DB {
	return f.server.Store.Read(database.AcrossCompanies(f.t.Context()))
}

func (f *fixture) listTables(column string) []string {
	return f.queryTexts(`
		SELECT table_name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = ? ORDER BY 1`, column)
}

// listIDs returns up to limit IDs of the demo company from each table.
func (f *fixture) listIDs(limit int) (ids []string) {
	for _, table := range f.tablesWithID {
		query := fmt.Sprintf("SELECT id::text FROM %s WHERE company_id = ? ORDER BY id LIMIT ?", table)
		ids = append(ids, f.queryTexts(query, demo.CompanyID, limit)...)
	}
	return ids
}

// computeChecksums returns a checksum of the demo company's rows for each table.
func (f *fixture) computeChecksums() map[string]string {
	const query = "SELECT coalesce(sum(hashtext(t::text)), 0)::text FROM %s t WHERE %s = ?"
	checksums := map[string]string{"companies": f.queryTexts(fmt.Sprintf(query, "companies", "id"), demo.CompanyID)[0]}
	for _, table := range f.tables {
		checksums[table] = f.queryTexts(fmt.Sprintf(query, table, "company_id"), demo.CompanyID)[0]
	}
	return checksums
}
