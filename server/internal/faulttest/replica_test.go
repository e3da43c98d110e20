package faulttest

import (
	"io/fs"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/asset"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/attendance/attendancetest"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/notification"
	"shiftyard/server/migrations"
)

func TestReplicasThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	_, databaseURL := startPostgres(t)
	_, redisURL := startRedis(t)

	first, second := startServer(t, databaseURL, redisURL), startServer(t, databaseURL, redisURL)
	first.waitUntilReady()
	second.waitUntilReady()

	migrationFiles, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	assert.Equal(t, len(migrationFiles), countRows(t, databaseURL, "goose_db_version WHERE version_id > 0"))
}

func TestServerExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	_, redisURL := startRedis(t)
	server := startServer(t, apitest.CreateDatabase(t), redisURL)
	server.waitUntilReady()

	assert.NoError(t, server.stop(syscall.SIGTERM))
}

func TestJobsThatRunOnTwoReplicasHaveTheirEffectOnce(t *testing.T) {
	t.Parallel()
	f := attendancetest.NewFixture(t)
	replicas := []*apitest.Server{f.Server, f.Server.NewReplica()}
	f.ScanAt("2027-03-01 08:00")
	f.Manager.Post("/assets", apitest.JSON{"name": "Van", "kind": "vehicle", "serviceDue": "2027-03-03"}).RequireStatus(http.StatusCreated)
	f.SetTime("2027-03-02 12:00")

	for _, jobName := range []string{attendance.AutoCloseJob, asset.ServiceReminderJob, notification.JobName, mail.JobName} {
		var runs errgroup.Group
		for _, replica := range replicas {
			runs.Go(func() error { return replica.Jobs.Execute(t.Context(), jobName) })
		}
		require.NoError(t, runs.Wait(), jobName)
	}

	// One for the employee's auto-close, and one about the service for each of the manager and the admin.
	const expectedCount = 3
	assert.Equal(t, expectedCount, f.Server.CountRows("notifications"))
	assert.Len(t, f.Server.Mailbox.ListMessages(), expectedCount)
}
