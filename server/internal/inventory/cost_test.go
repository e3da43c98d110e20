package inventory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestPriceChangeLeavesPastProjectCostsAlone(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	f.logMovement(materialID, "used", "2")
	f.updateMaterial(materialID, apitest.JSON{"unitCost": "10"}).RequireStatus(http.StatusOK)
	f.logMovement(materialID, "used", "1")
	f.logMovement(materialID, "out", "1")

	rows := apitest.Decode[api.MaterialUsage](f.Manager.Get("/material-usage?projectId=" + f.projectID.String())).Rows

	require.Len(t, rows, 1)
	assert.Equal(t, "3", rows[0].Qty.String())
	assert.Equal(t, "18", rows[0].Cost.String())
}

func TestLateOfflineMovementGetsTheUnitCostOfItsMoment(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	for _, unitCost := range []string{"5", "0,035"} {
		f.Server.AdvanceTime(time.Hour)
		f.updateMaterial(materialID, apitest.JSON{"unitCost": unitCost}).RequireStatus(http.StatusOK)
	}

	for at, expected := range map[string]string{"08:59": "4", "09:00": "5", "10:00": "0.035"} {
		body := f.newMovementBody(materialID, "used", "1")
		body["at"] = apitest.ParseTime("2027-03-01 " + at)

		assert.Equal(t, expected, apitest.Decode[api.StockMovement](f.Manager.Post("/stock-movements", body)).UnitCost.String(), at)
	}
}

func TestStockValueIsTheSumOfQuantityTimesUnitCost(t *testing.T) {
	f := newFixture(t)
	f.addMaterial(nil)
	f.addMaterial(apitest.JSON{"quantity": "2.5", "unitCost": "27.83"})
	addFixture(f.Server).addMaterial(nil)

	summary := apitest.Decode[api.StockSummary](f.Manager.Get("/stock-summary"))

	assert.Equal(t, "109.575", summary.StockValue.String())
	assert.Equal(t, 2, summary.MaterialCount)
	assert.Equal(t, 1, summary.LowStockCount)
}
