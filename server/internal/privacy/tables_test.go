package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/privacy"
)

// memberColumnsQuery selects "table.column" for each foreign key to members, and for each column
// that is named like one.
const memberColumnsQuery = `
	SELECT c.relname || '.' || a.attname
	FROM pg_class c
	JOIN pg_attribute a ON a.attrelid = c.oid AND a.atttypid IN ('uuid'::regtype, 'uuid[]'::regtype)
	WHERE c.relnamespace = current_schema()::regnamespace AND c.relkind = 'r' AND a.attname <> 'company_id'
		AND (a.attname ~ '(member_ids|member_id|_by)$' OR EXISTS (
			SELECT FROM pg_constraint k
			WHERE k.conrelid = c.oid AND k.confrelid = 'members'::regclass AND a.attnum = ANY (k.conkey)))`

func listUndeclaredColumns(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	isDeclared := map[string]bool{}
	for _, table := range privacy.PersonalTables {
		for _, column := range table.ListMemberColumns() {
			isDeclared[table.Name+"."+column] = true
		}
	}
	var undeclared []string
	for _, column := range selectTexts(t, server, memberColumnsQuery) {
		if !isDeclared[column] {
			undeclared = append(undeclared, column)
		}
	}
	return undeclared
}

func TestEveryColumnThatRefersToAMemberIsInPersonalTables(t *testing.T) {
	t.Parallel()

	assert.Empty(t, listUndeclaredColumns(t, apitest.NewServer(t)), "add these columns to privacy.PersonalTables and docs/privacy.md")
}

func TestNewTableThatRefersToAMemberIsDetected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Exec("CREATE TABLE appraisals (company_id uuid, author uuid, member_id uuid, FOREIGN KEY (company_id, author) REFERENCES members)")

	assert.Subset(t, listUndeclaredColumns(t, server), []string{"appraisals.author", "appraisals.member_id"})
}

func TestEveryPersonalTableDeclaresItsErasure(t *testing.T) {
	t.Parallel()
	for _, table := range privacy.PersonalTables {
		assert.NotEmpty(t, table.Erasure, "table %s needs a statement or privacy.KeepRows", table.Name)
	}
}

func TestEveryWithheldColumnExists(t *testing.T) {
	t.Parallel()
	columns := selectTexts(t, apitest.NewServer(t), "SELECT table_name || '.' || column_name FROM information_schema.columns")

	for _, table := range privacy.PersonalTables {
		for _, column := range table.WithheldColumns {
			require.Contains(t, columns, table.Name+"."+column)
		}
	}
}
