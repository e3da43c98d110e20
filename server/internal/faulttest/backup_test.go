package faulttest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/dev/demo"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
)

func signInAsDemoAdmin(server *apitest.Server) *apitest.Client {
	return (&apitest.Company{ID: demo.CompanyID, Server: server}).SignIn(demo.NewID("member", "dana"))
}

// The two commands are those of docs/deployment.md.
func TestRestoredBackupGivesIdenticalReports(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t)
	require.NoError(t, demo.Seed(t.Context(), original.Application, "../../../dev/demo-accounts.json"))
	_, emptyDatabaseURL := startPostgres(t)
	dumpPath := filepath.Join(t.TempDir(), "shiftyard.dump")

	runCommand(t, exec.Command(findPostgresTool(t, "pg_dump"), "--format=custom", "--file="+dumpPath, original.DatabaseURL))
	runCommand(t, exec.Command(findPostgresTool(t, "pg_restore"),
		"--no-owner", "--no-privileges", "--exit-on-error", "--dbname="+emptyDatabaseURL, dumpPath))

	restored := apitest.NewServer(t, func(options *application.Options) { options.DatabaseURL = emptyDatabaseURL })
	originalAdmin, restoredAdmin := signInAsDemoAdmin(original), signInAsDemoAdmin(restored)
	for _, report := range []string{"hours?groupBy=member&", "hours?groupBy=project&", "timesheet?", "projects?", "leave?", "stock?", "points?", "team?"} {
		path := "/reports/" + report + "from=2027-01-01&to=2027-03-01"
		expected := originalAdmin.Get(path).RequireStatus(http.StatusOK).Body
		assert.Equal(t, string(expected), string(restoredAdmin.Get(path).Body), path)
	}
}
