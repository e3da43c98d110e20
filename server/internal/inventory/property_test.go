package inventory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestQuantityEqualsTheSumOfMovements(t *testing.T) {
	f := newFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		materialID := f.addMaterial(nil)
		for range rapid.IntRange(1, 6).Draw(t, "roundCount") {
			requests := make([]func() *apitest.Response, rapid.IntRange(1, 4).Draw(t, "concurrentRequestCount"))
			movements := f.listMovements(materialID)
			for index := range requests {
				requests[index] = drawRequest(t, f, materialID, movements)
			}

			for _, response := range apitest.SendConcurrently(requests...) {
				require.Contains(t, []int{http.StatusOK, http.StatusCreated, http.StatusUnprocessableEntity}, response.Status, "body: %s", response.Body)
			}

			quantity := f.getMaterial(materialID).Quantity
			require.Equal(t, sumMovements(f.listMovements(materialID)).String(), quantity.String())
			require.False(t, quantity.IsNegative())
			f.Server.AdvanceTime(time.Minute)
		}
	})
}

// drawRequest returns a movement, a correction or a count, dated up to 5 minutes back.
func drawRequest(t *rapid.T, f fixture, materialID uuid.UUID, movements []api.StockMovement) func() *apitest.Response {
	kind := rapid.SampledFrom([]string{"in", "out", "used"}).Draw(t, "kind")
	quantity := decimal.New(rapid.Int64Range(0, 12_000).Draw(t, "thousandths"), -3).String()
	at := f.Server.Now().Add(-time.Duration(rapid.IntRange(0, 5).Draw(t, "ageMinutes")) * time.Minute)
	switch rapid.SampledFrom([]string{"movement", "correction", "count"}).Draw(t, "operation") {
	case "correction":
		movement := rapid.SampledFrom(movements).Draw(t, "movement")
		body := apitest.JSON{"kind": kind, "qty": quantity, "projectId": f.projectID}
		return func() *apitest.Response { return correctMovement(f.Manager, movement, body) }
	case "count":
		body := apitest.JSON{"materialId": materialID, "countedQuantity": quantity, "at": at}
		return func() *apitest.Response { return f.Manager.Post("/stock-counts", body) }
	default:
		body := f.newMovementBody(materialID, kind, quantity)
		body["at"] = at
		return func() *apitest.Response { return f.Employee.Post("/stock-movements", body) }
	}
}

func sumMovements(movements []api.StockMovement) decimal.Decimal {
	total := decimal.Zero
	for _, movement := range movements {
		if movement.Kind == api.StockMovementKindIn {
			total = total.Add(movement.Qty)
		} else {
			total = total.Sub(movement.Qty)
		}
	}
	return total
}
