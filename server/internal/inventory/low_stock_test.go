package inventory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/notification"
)

func TestFallingBelowTheMinimumAlertsTheManagers(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	movement := f.logMovement(materialID, "used", "6")
	f.Server.RunJob(notification.JobName)

	assert.True(t, movement.Material.LowStock)
	messages := f.Server.PushRecorder.ListMessages()
	require.Len(t, messages, 1)
	assert.ElementsMatch(t, []uuid.UUID{f.Admin.MemberID, f.Manager.MemberID}, messages[0].MemberIDs)
	assert.Equal(t, "Low stock: Cement", messages[0].Title)
	assert.Equal(t, "4 bags left. The minimum is 5.", messages[0].Body)
}

func TestManagersAreNotifiedOnceForEachCrossing(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	for _, step := range []struct {
		kind, quantity string
		expectedCount  int
	}{{"out", "4.999", 0}, {"out", "0.001", 1}, {"out", "2", 1}, {"in", "2", 1}, {"out", "1", 1}, {"in", "2", 1}, {"out", "1", 2}} {
		f.logMovement(materialID, step.kind, step.quantity)

		assert.Len(t, listNotifications(f.Manager), step.expectedCount, "after %s %s", step.kind, step.quantity)
	}
}

func TestRaisingTheMinimumCanCrossIt(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	f.updateMaterial(materialID, apitest.JSON{"minQuantity": "10"}).RequireStatus(http.StatusOK)

	assert.Len(t, listNotifications(f.Admin), 1)
}

func TestHomeNamesTheFirstLowStockMaterials(t *testing.T) {
	f := newFixture(t)
	f.addMaterial(apitest.JSON{"name": "Adhesive"})
	for _, name := range []string{"Sand", "Rebar", "Cement", "Nails"} {
		f.addMaterial(apitest.JSON{"name": name, "quantity": "5"})
	}

	home := apitest.Decode[api.Home](f.Manager.Get("/home"))

	assert.Equal(t, &api.HomeInventory{LowStockCount: 4, LowStockNames: []string{"Cement", "Nails", "Rebar"}}, home.Inventory)
}

func TestMovementSucceedsWhileTheGatewayFails(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	f.Server.PushRecorder.SetFailure(assert.AnError)

	f.logMovement(materialID, "used", "6")
	require.ErrorIs(t, f.Server.Jobs.Execute(t.Context(), notification.JobName), assert.AnError)

	assert.Equal(t, "4", f.getQuantity(materialID))
	assert.Len(t, listNotifications(f.Manager), 1)
}

func TestAlertStoredWithoutRedisIsDeliveredLater(t *testing.T) {
	t.Parallel()
	f := addFixture(apitest.NewServer(t, func(options *application.Options) {
		options.RedisURL = "unix://" + t.TempDir() + "/missing.sock"
	}))

	f.logMovement(f.addMaterial(nil), "used", "6")
	f.Server.NewReplica().RunJob(notification.JobName)

	assert.Len(t, f.Server.PushRecorder.ListMessages(), 1)
}
