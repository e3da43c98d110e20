package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestCorrectedMovementKeepsItsFirstQuantity(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "used", "4")
	correctMovement(f.Employee, movement, apitest.JSON{"qty": "3"}).RequireStatus(http.StatusOK)

	corrected := apitest.Decode[api.StockMovement](correctMovement(f.Employee, movement, apitest.JSON{"qty": "1"}))

	assert.Equal(t, "4", corrected.OriginalQty.String())
	assert.Equal(t, "9", f.getQuantity(movement.MaterialID))
}

func TestCorrectingTheKindReversesTheSign(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "out", "2")

	corrected := apitest.Decode[api.StockMovement](correctMovement(f.Employee, movement, apitest.JSON{"kind": "in"}))

	assert.Equal(t, api.StockMovementKindOut, *corrected.OriginalKind)
	assert.Equal(t, "12", f.getQuantity(movement.MaterialID))
}

func TestQuantityZeroCancelsAMovement(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "used", "2")

	correctMovement(f.Employee, movement, apitest.JSON{"qty": "0"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "10", f.getQuantity(movement.MaterialID))
	assert.Empty(t, apitest.Decode[api.MaterialUsage](f.Manager.Get("/material-usage?projectId="+f.projectID.String())).Rows)
}

func TestRetriedCorrectionAppliesOnce(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "out", "1")

	for range 2 {
		correctMovement(f.Employee, movement, apitest.JSON{"qty": "3", "previousValues": apitest.JSON{"qty": "1"}}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, "7", f.getQuantity(movement.MaterialID))
}

func TestCorrectionCannotTakeTheQuantityBelowZero(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(apitest.JSON{"quantity": "0"})
	delivery := f.logMovement(materialID, "in", "10")
	f.logMovement(materialID, "out", "8")

	correctMovement(f.Employee, delivery, apitest.JSON{"qty": "7"}).RequireError(http.StatusUnprocessableEntity, "insufficient_stock")

	assert.Equal(t, "2", f.getQuantity(materialID))
	assert.Zero(t, f.Server.CountRows("stock_movements WHERE original_quantity IS NOT NULL"))
}

func TestEmployeeCannotCorrectAColleaguesMovement(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "out", "1")

	correctMovement(f.AddMember("Colleague", api.RoleEmployee), movement, apitest.JSON{"qty": "2"}).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, "9", f.getQuantity(movement.MaterialID))
}

func TestManagerMovesUsageToAnotherProject(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "used", "1")
	projectID := f.addProject()

	correctMovement(f.Manager, movement, apitest.JSON{"projectId": projectID}).RequireStatus(http.StatusOK)

	assert.Len(t, apitest.Decode[api.StockMovementList](f.Manager.Get("/stock-movements?projectId="+projectID.String())).Items, 1)
	assert.Equal(t, "9", f.getQuantity(movement.MaterialID))
}

func TestCorrectionCannotLeaveUsageWithoutAProject(t *testing.T) {
	f := newFixture(t)
	movement := f.logMovement(f.addMaterial(nil), "used", "1")

	correctMovement(f.Employee, movement, apitest.JSON{"projectId": nil}).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, 1, f.Server.CountRows("stock_movements WHERE project_id = ?", f.projectID))
}

func TestOpeningStockKeepsItsKind(t *testing.T) {
	f := newFixture(t)
	opening := f.listMovements(f.addMaterial(nil))[0]

	correctMovement(f.Manager, opening, apitest.JSON{"kind": "out"}).RequireError(http.StatusUnprocessableEntity, "movement_not_editable")

	assert.Equal(t, "10", f.getQuantity(opening.MaterialID))
}
