package report

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// stockQuery gives each material's quantity at @end, and its current unit cost.
const stockQuery = `
	WITH moved AS (
		SELECT material_id,
			sum(quantity_change) FILTER (WHERE at >= @end) AS later_change,
			sum(quantity) FILTER (WHERE at < @end AND kind = 'in') AS in_quantity,
			sum(quantity) FILTER (WHERE at < @end AND kind = 'out') AS out_quantity,
			sum(quantity) FILTER (WHERE at < @end AND kind = 'used') AS used_quantity
		FROM stock_movements WHERE company_id = @company_id AND at >= @start GROUP BY material_id
	)
	SELECT m.id, m.name, m.unit, m.unit_cost, m.quantity - coalesce(later_change, 0) AS quantity,
		coalesce(in_quantity, 0) AS in_quantity, coalesce(out_quantity, 0) AS out_quantity,
		coalesce(used_quantity, 0) AS used_quantity
	FROM materials m LEFT JOIN moved ON moved.material_id = m.id
	WHERE m.company_id = @company_id AND (m.quantity <> coalesce(later_change, 0) OR out_quantity > 0 OR used_quantity > 0)
	ORDER BY m.name, m.id`

const stockChangesQuery = `
	SELECT material_id, width_bucket(at, CAST(@period_starts AS timestamptz[])) AS period_number,
		sum(quantity_change) AS quantity_change
	FROM stock_movements WHERE company_id = @company_id AND at >= @start AND at < @end
	GROUP BY material_id, period_number`

const pastUnitCostsQuery = `
	SELECT material_id, valid_until, unit_cost FROM past_unit_costs
	WHERE company_id = @company_id AND valid_until >= @start ORDER BY valid_until`

type materialPeriod struct {
	materialID uuid.UUID
	// periodIndex is an index into chart.periods.
	periodIndex int
}

type pastUnitCost struct {
	MaterialID uuid.UUID
	ValidUntil time.Time
	UnitCost   decimal.Decimal
}

// loadStockReport values the stock at the end of dates, and for the chart at the end of each
// period that has begun, with the unit cost of that moment. It lists what was in stock at some time
// within dates.
func loadStockReport(tx *gorm.DB, dates dateRange) (api.StockReport, error) {
	report := api.StockReport{Rows: []api.StockReportRow{}}
	if err := database.Raw(tx, stockQuery, dates.getArgs()).Scan(&report.Rows).Error; err != nil {
		return report, fmt.Errorf("load stock: %w", err)
	}
	stockValue := newChart(dates, api.ChartUnitMoney)
	quantityChanges, err := loadQuantityChanges(tx, dates, stockValue)
	if err != nil {
		return report, err
	}
	pastCosts, err := loadPastUnitCosts(tx, dates)
	if err != nil {
		return report, err
	}
	today := access.FromTx(tx).Today()
	for rowIndex := range report.Rows {
		row := &report.Rows[rowIndex]
		quantity := row.Quantity
		for periodIndex, period := range slices.Backward(stockValue.periods) {
			if !period.from.After(today) {
				stockValue.addValue(periodIndex, quantity.Mul(findUnitCost(pastCosts[row.ID], row.UnitCost, period.getEnd())))
			}
			quantity = quantity.Sub(quantityChanges[materialPeriod{row.ID, periodIndex}])
		}
		row.UnitCost = findUnitCost(pastCosts[row.ID], row.UnitCost, dates.getEnd())
		row.Value = row.Quantity.Mul(row.UnitCost)
		report.TotalValue = report.TotalValue.Add(row.Value)
	}
	slices.SortStableFunc(report.Rows, func(first, second api.StockReportRow) int { return second.Value.Cmp(first.Value) })
	report.Chart = stockValue.toAPI()
	return report, nil
}

func loadQuantityChanges(tx *gorm.DB, dates dateRange, stockValue *chart) (map[materialPeriod]decimal.Decimal, error) {
	var sums []struct {
		MaterialID     uuid.UUID
		PeriodNumber   int
		QuantityChange decimal.Decimal
	}
	args := dates.getArgs()
	args["period_starts"] = stockValue.formatPeriodStarts()
	if err := database.Raw(tx, stockChangesQuery, args).Scan(&sums).Error; err != nil {
		return nil, fmt.Errorf("sum stock movements: %w", err)
	}
	changes := make(map[materialPeriod]decimal.Decimal, len(sums))
	for _, sum := range sums {
		changes[materialPeriod{sum.MaterialID, sum.PeriodNumber - 1}] = sum.QuantityChange
	}
	return changes, nil
}

// loadPastUnitCosts returns each material's unit costs since the start of dates, oldest first.
func loadPastUnitCosts(tx *gorm.DB, dates dateRange) (map[uuid.UUID][]pastUnitCost, error) {
	var costs []pastUnitCost
	if err := database.Raw(tx, pastUnitCostsQuery, dates.getArgs()).Scan(&costs).Error; err != nil {
		return nil, fmt.Errorf("load past unit costs: %w", err)
	}
	costsByMaterial := map[uuid.UUID][]pastUnitCost{}
	for _, cost := range costs {
		costsByMaterial[cost.MaterialID] = append(costsByMaterial[cost.MaterialID], cost)
	}
	return costsByMaterial, nil
}

// findUnitCost returns the unit cost that applied just before end.
func findUnitCost(pastCosts []pastUnitCost, currentCost decimal.Decimal, end time.Time) decimal.Decimal {
	for _, cost := range pastCosts {
		if !cost.ValidUntil.Before(end) {
			return cost.UnitCost
		}
	}
	return currentCost
}

func writeStock(file *csvFile, report api.StockReport, currency string) {
	file.addRow("Material", "Unit", "Quantity", "Unit cost", "Value", "Currency", "In", "Out", "Used")
	for _, row := range report.Rows {
		file.addRow(formatText(row.Name), formatText(row.Unit), file.formatDecimal(row.Quantity), file.formatDecimal(row.UnitCost),
			file.formatDecimal(row.Value), currency, file.formatDecimal(row.InQuantity), file.formatDecimal(row.OutQuantity),
			file.formatDecimal(row.UsedQuantity))
	}
}
