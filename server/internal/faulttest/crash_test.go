package faulttest

import (
	"fmt"
	"net/http"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/site"
)

const (
	phoneCount = 4
	// Each phone has queued this many scans, and as many stock movements.
	scansPerPhone = 125
)

type queuedChange struct {
	path string
	body apitest.JSON
}

// buildQueue returns scans from a week ago, ten minutes apart, each followed by a movement.
func buildQueue(scanSite api.Site, materialID uuid.UUID) (changes []queuedChange) {
	for index := range scansPerPhone {
		deviceTime := time.Now().AddDate(0, 0, -7).Add(time.Duration(index) * 10 * time.Minute)
		payload := site.NewPayload(scanSite.ID, *scanSite.QrSecret, site.GetTimeslot(deviceTime)).String()
		changes = append(changes,
			queuedChange{"/attendance/scan", apitest.JSON{"id": uuid.New(), "payload": payload, "deviceTime": deviceTime}},
			queuedChange{"/stock-movements", apitest.JSON{"id": uuid.New(), "materialId": materialID, "kind": "out", "qty": "1"}},
		)
	}
	return changes
}

// sendQueue does what the app does: it sends changes in order, and repeats one until it is answered.
func sendQueue(server *productionServer, accessToken string, changes []queuedChange, acknowledgedCount *atomic.Int32) error {
	for _, change := range changes {
		for deadline := time.Now().Add(startTimeout); ; time.Sleep(pollInterval) {
			status, body, err := server.send(accessToken, http.MethodPost, change.path, change.body)
			if err == nil && status < http.StatusMultipleChoices {
				break
			}
			if err == nil && status < http.StatusInternalServerError || time.Now().After(deadline) {
				return fmt.Errorf("POST %s ended with status %d: %s", change.path, status, body)
			}
		}
		acknowledgedCount.Add(1)
	}
	return nil
}

func TestQueuedChangesAreStoredOnceThroughCrashes(t *testing.T) {
	t.Parallel()
	postgres, databaseURL := startPostgres(t)
	redis, redisURL := startRedis(t)
	server := startServer(t, databaseURL, redisURL)
	server.waitUntilReady()
	signUp := func(index int, field, value string) string {
		body := apitest.JSON{"email": fmt.Sprintf("member%d@example.com", index), "password": "test-password", field: value}
		return create[api.AuthSession](server, "", "/auth/signup", body).AccessToken
	}
	adminToken := signUp(phoneCount, "companyName", "Test Company")
	scanSite := create[api.Site](server, adminToken, "/sites", apitest.JSON{"name": "Gate"})
	material := create[api.Material](server, adminToken, "/materials", apitest.JSON{"name": "Cement", "unit": "bags", "quantity": "600"})
	tokens := make([]string, phoneCount)
	for index := range tokens {
		invite := create[struct{ Code string }](server, adminToken, "/invites", apitest.JSON{"role": "employee"})
		tokens[index] = signUp(index, "inviteCode", invite.Code)
	}

	var acknowledgedCount atomic.Int32
	var phones errgroup.Group
	for _, token := range tokens {
		phones.Go(func() error { return sendQueue(server, token, buildQueue(scanSite, material.ID), &acknowledgedCount) })
	}
	crashAt := func(count int32, target *process, signal os.Signal) {
		require.Eventually(t, func() bool { return acknowledgedCount.Load() >= count }, startTimeout, time.Millisecond)
		_ = target.stop(signal) // The exit status reports the signal.
	}
	crashAt(200, server.process, os.Kill)
	server.start()
	crashAt(400, postgres, postgresCrashSignal)
	postgres.start()
	crashAt(600, redis, os.Kill)
	crashAt(800, server.process, os.Kill)
	server.start()
	require.NoError(t, phones.Wait())

	const expectedCount = phoneCount * scansPerPhone
	assert.Equal(t, expectedCount, countRows(t, databaseURL, "scans"))
	assert.Equal(t, expectedCount, countRows(t, databaseURL, "attendance_events WHERE source = 'qr'"))
	assert.Equal(t, expectedCount, countRows(t, databaseURL, "stock_movements WHERE kind = 'out'"))
	assert.Equal(t, 1, countRows(t, databaseURL, "materials WHERE quantity = 100"))
}
