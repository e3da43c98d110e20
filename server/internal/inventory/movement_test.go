package inventory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestKindGivesTheSignOfAMovement(t *testing.T) {
	f := newFixture(t)
	for kind, expected := range map[string]string{"in": "12.5", "out": "7.5", "used": "7.5"} {
		movement := f.logMovement(f.addMaterial(nil), kind, "2,5")

		assert.Equal(t, expected, movement.Material.Quantity.String(), kind)
		assert.Equal(t, expected, f.getQuantity(movement.MaterialID), kind)
	}
}

func TestThreeTenthsAreUsedUpExactly(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(apitest.JSON{"quantity": "0.3"})

	for range 3 {
		f.logMovement(materialID, "used", "0.1")
	}

	assert.Equal(t, "0", f.getQuantity(materialID))
}

func TestRefusalSaysHowMuchIsLeft(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	refusal := f.sendMovement(materialID, "out", "10.001").RequireError(http.StatusUnprocessableEntity, "insufficient_stock")

	assert.Equal(t, "Not enough Cement: only 10 bags left.", refusal.Message)
	assert.Equal(t, "10", f.getQuantity(materialID))
	assert.Len(t, f.listMovements(materialID), 1)
	assert.Zero(t, f.Server.CountRows("audit_logs WHERE entity = 'stock_movement'"))
}

func TestConcurrentMovementsCannotOverdraw(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	useSix := func() *apitest.Response { return f.sendMovement(materialID, "used", "6") }

	responses := apitest.SendConcurrently(useSix, useSix)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, []int{responses[0].Status, responses[1].Status})
	assert.Equal(t, "4", f.getQuantity(materialID))
	assert.Len(t, listNotifications(f.Manager), 1)
	assert.Len(t, listNotifications(f.Admin), 1)
}

func TestRetriedMovementIsBookedOnce(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	body := f.newMovementBody(materialID, "used", "3")
	first := f.Employee.Post("/stock-movements", body).RequireStatus(http.StatusCreated)

	retry := f.Employee.Post("/stock-movements", body).RequireStatus(http.StatusCreated)

	assert.JSONEq(t, string(first.Body), string(retry.Body))
	assert.Equal(t, "7", f.getQuantity(materialID))
	assert.Equal(t, 1, f.Server.CountRows("stock_movements WHERE kind = 'used'"))
	assert.Equal(t, 1, f.Server.CountRows("audit_logs WHERE entity = 'stock_movement'"))
}

func TestConcurrentRetriesOfTheLastStockAllSucceed(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	body := f.newMovementBody(materialID, "used", "10")
	send := func() *apitest.Response { return f.Employee.Post("/stock-movements", body) }

	for _, response := range apitest.SendConcurrently(send, send, send) {
		response.RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, "0", f.getQuantity(materialID))
}

func TestMovementIDOfAnotherMemberIsRefused(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	body := f.newMovementBody(materialID, "out", "3")
	f.Manager.Post("/stock-movements", body).RequireStatus(http.StatusCreated)

	f.Employee.Post("/stock-movements", body).RequireError(http.StatusConflict, "id_conflict")

	assert.Equal(t, "7", f.getQuantity(materialID))
}

func TestInvalidQuantityIsRefused(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	for _, quantity := range []string{"0", "-1", "0.0004", "1e3", "1000000000", "", "two"} {
		refusal := f.sendMovement(materialID, "in", quantity).RequireError(http.StatusUnprocessableEntity, "invalid_value")
		assert.Contains(t, *refusal.Fields, "qty", quantity)
	}

	assert.Equal(t, "10", f.getQuantity(materialID))
}

func TestUsageNeedsAProject(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	response := f.Employee.Post("/stock-movements", apitest.JSON{"materialId": materialID, "kind": "used", "qty": "1"})

	assert.Contains(t, *response.RequireError(http.StatusUnprocessableEntity, "invalid_value").Fields, "projectId")
	assert.Len(t, f.listMovements(materialID), 1)
}

func TestUsageNeedsNoProjectWhileProjectsAreOff(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	f.DisableModules(api.ModuleProjects)

	f.Employee.Post("/stock-movements", apitest.JSON{"materialId": materialID, "kind": "used", "qty": "1"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, "9", f.getQuantity(materialID))
}

func TestMovementCannotReferToAnotherCompany(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	ownMaterialID, foreignMaterialID := f.addMaterial(nil), other.addMaterial(nil)

	f.sendMovement(foreignMaterialID, "out", "1").RequireError(http.StatusUnprocessableEntity, "invalid_reference")
	f.Employee.Post("/stock-movements", other.newMovementBody(ownMaterialID, "used", "1")).
		RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Equal(t, "10", f.getQuantity(ownMaterialID))
	assert.Equal(t, "10", other.getQuantity(foreignMaterialID))
}

func TestMovementTimeIsCappedAtTheServerClock(t *testing.T) {
	f := newFixture(t)
	body := f.newMovementBody(f.addMaterial(nil), "in", "1")
	body["at"] = f.Server.Now().Add(time.Hour)

	movement := apitest.Decode[api.StockMovement](f.Employee.Post("/stock-movements", body))

	assert.Equal(t, f.Server.Now(), movement.At)
}

func TestMovementsAreListedNewestFirstInPages(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(apitest.JSON{"quantity": "0"})
	f.addMaterial(nil)
	var ids []uuid.UUID
	for range 3 {
		f.Server.AdvanceTime(time.Minute)
		ids = append(ids, f.logMovement(materialID, "in", "1").ID)
	}
	path := "/stock-movements?limit=2&materialId=" + materialID.String()

	first := apitest.Decode[api.StockMovementList](f.Employee.Get(path))
	second := apitest.Decode[api.StockMovementList](f.Employee.Get(path + "&cursor=" + first.NextCursor.MustGet()))

	require.Len(t, second.Items, 1)
	assert.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, []uuid.UUID{first.Items[0].ID, first.Items[1].ID, second.Items[0].ID})
}
