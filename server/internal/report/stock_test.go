package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// addCement opens a stock of 10 bags at 5.00 on 1 February.
func (f fixture) addCement() (materialID *uuid.UUID) {
	f.runAt("2027-02-01 08:00", func() {
		materialID = f.create("/materials", apitest.JSON{"name": "Cement", "unit": "bags", "quantity": "10", "unitCost": "5"})
	})
	return materialID
}

func (f fixture) addMovement(instant string, body apitest.JSON) {
	f.runAt(instant, func() { f.create("/stock-movements", body) })
}

func (f fixture) changeUnitCost(instant string, materialID *uuid.UUID, unitCost string) {
	f.runAt(instant, func() {
		f.Manager.Patch("/materials/"+materialID.String(), apitest.JSON{"unitCost": unitCost}).RequireStatus(http.StatusOK)
	})
}

func (f fixture) getStock(query string) api.StockReport {
	return apitest.Decode[api.StockReport](f.Manager.Get("/reports/stock?" + query))
}

func TestStockValueIsAsOfTheLastDay(t *testing.T) {
	f := newFixture(t)
	materialID := f.addCement()
	f.addMovement("2027-03-31 23:59", apitest.JSON{"materialId": materialID, "kind": "out", "qty": "4"})
	f.addMovement("2027-04-01 00:00", apitest.JSON{"materialId": materialID, "kind": "in", "qty": "100"})

	assert.Equal(t, "30", f.getStock(march).TotalValue.String())
	assert.Subset(t, f.getCSV("/reports/stock?format=csv&" + march)[0], map[string]string{"Quantity": "6", "Value": "30", "In": "0", "Out": "4"})
}

func TestLaterPriceChangeLeavesAPastStockValueAlone(t *testing.T) {
	f := newFixture(t)
	f.changeUnitCost("2027-04-01 00:00", f.addCement(), "7")

	assert.Equal(t, "50", f.getStock(march).TotalValue.String())
	assert.Equal(t, "70", f.getStock("from=2027-04-01&to=2027-04-01").TotalValue.String())
}

func TestStockChartHasTheValueAtTheEndOfEachPeriod(t *testing.T) {
	f := newFixture(t)
	materialID := f.addCement()
	f.changeUnitCost("2027-03-09 08:00", materialID, "6")
	f.addMovement("2027-03-23 08:00", apitest.JSON{"materialId": materialID, "kind": "out", "qty": "10"})

	assert.Equal(t, []string{"50", "60", "60", "0", "0"}, getChartValues(f.getStock(march).Chart))
}

func TestStockReportLeavesOutMaterialsAddedLater(t *testing.T) {
	f := newFixture(t)
	f.addCement()

	assert.Empty(t, f.getStock("from=2027-01-01&to=2027-01-31").Rows)
}

func TestStockChartIsEmptyForFuturePeriods(t *testing.T) {
	f := newFixture(t)
	f.addCement()

	assert.Equal(t, []string{"50", "50", "0"}, getChartValues(f.getStock("from=2027-04-04&to=2027-04-06").Chart))
}
