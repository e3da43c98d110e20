package inventory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func (f fixture) countStock(materialID uuid.UUID, countedQuantity string, at time.Time) api.StockMovement {
	body := apitest.JSON{"materialId": materialID, "countedQuantity": countedQuantity, "at": at}
	return apitest.Decode[api.StockMovement](f.Manager.Post("/stock-counts", body))
}

func TestCountBooksTheDifference(t *testing.T) {
	f := newFixture(t)
	for counted, expected := range map[string]string{"7.5": "out 2.5", "12": "in 2", "10": "in 0", "0": "out 10"} {
		count := f.countStock(f.addMaterial(nil), counted, f.Server.Now())

		assert.Equal(t, expected, string(count.Kind)+" "+count.Qty.String())
		assert.Equal(t, counted, f.getQuantity(count.MaterialID))
	}
}

func TestEmployeeCannotCountStock(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	f.Employee.Post("/stock-counts", apitest.JSON{"materialId": materialID, "countedQuantity": "1"}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, "10", f.getQuantity(materialID))
}

func TestRetriedCountDoesNotUndoLaterMovements(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	body := apitest.JSON{"id": uuid.New(), "materialId": materialID, "countedQuantity": "8"}
	f.Manager.Post("/stock-counts", body).RequireStatus(http.StatusCreated)
	f.logMovement(materialID, "out", "1")

	f.Manager.Post("/stock-counts", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, "7", f.getQuantity(materialID))
}

func TestOfflineCountKeepsMovementsLoggedAfterIt(t *testing.T) {
	f := newFixture(t)
	materialID, countedAt := f.addMaterial(nil), f.Server.Now()
	f.Server.AdvanceTime(time.Hour)
	f.logMovement(materialID, "used", "3")

	f.countStock(materialID, "9", countedAt)

	assert.Equal(t, "6", f.getQuantity(materialID))
}

func TestOfflineCountDoesNotOverrideALaterCount(t *testing.T) {
	f := newFixture(t)
	materialID, countedAt := f.addMaterial(nil), f.Server.Now()
	f.Server.AdvanceTime(time.Hour)
	f.countStock(materialID, "8", f.Server.Now())

	f.countStock(materialID, "9", countedAt)

	assert.Equal(t, "8", f.getQuantity(materialID))
}

func TestUsageFromBeforeACountIsNotDeductedTwice(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	offlineUsage := f.newMovementBody(materialID, "used", "9")
	offlineUsage["at"] = f.Server.Now()
	f.Server.AdvanceTime(time.Hour)
	f.countStock(materialID, "1", f.Server.Now())

	f.Employee.Post("/stock-movements", offlineUsage).RequireStatus(http.StatusCreated)

	assert.Equal(t, "1", f.getQuantity(materialID))
	assert.Equal(t, "0", f.listMovements(materialID)[0].Qty.String(), "difference of the count")
}

func TestCountCannotBeCorrected(t *testing.T) {
	f := newFixture(t)
	count := f.countStock(f.addMaterial(nil), "8", f.Server.Now())

	correctMovement(f.Manager, count, apitest.JSON{"qty": "1"}).RequireError(http.StatusUnprocessableEntity, "movement_not_editable")

	assert.Equal(t, "8", f.getQuantity(count.MaterialID))
}
