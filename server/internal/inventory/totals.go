package inventory

import (
	"context"
	"fmt"

	"github.com/shopspring/decimal"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// GetStockSummary implements GET /stock-summary.
func (h *Handler) GetStockSummary(ctx context.Context, _ api.GetStockSummaryRequestObject) (api.GetStockSummaryResponseObject, error) {
	const query = `
		SELECT count(*) AS material_count, count(*) FILTER (WHERE is_low_stock) AS low_stock_count,
			coalesce(sum(quantity * unit_cost), 0) AS stock_value
		FROM materials WHERE company_id = @company_id AND NOT archived`
	var totals struct {
		MaterialCount int
		LowStockCount int
		StockValue    decimal.Decimal
	}
	if err := database.Raw(h.store.Read(ctx), query, nil).Scan(&totals).Error; err != nil {
		return nil, fmt.Errorf("sum stock: %w", err)
	}
	return api.GetStockSummary200JSONResponse{
		MaterialCount: totals.MaterialCount,
		LowStockCount: totals.LowStockCount,
		StockValue:    restrictCost(access.FromContext(ctx), totals.StockValue),
	}, nil
}

// GetMaterialUsage implements GET /material-usage. Costs use the unit cost of each movement.
func (h *Handler) GetMaterialUsage(
	ctx context.Context, request api.GetMaterialUsageRequestObject,
) (api.GetMaterialUsageResponseObject, error) {
	const query = `
		SELECT m.id AS material_id, m.name, m.unit, usage.qty, usage.cost
		FROM (
			SELECT material_id, sum(quantity) AS qty, sum(quantity * unit_cost) AS cost FROM stock_movements
			WHERE company_id = @company_id AND project_id = @project_id AND kind = 'used' AND quantity > 0
			GROUP BY material_id
		) usage
		JOIN materials m ON m.company_id = @company_id AND m.id = usage.material_id
		ORDER BY m.search_text, m.id`
	projectID := request.Params.ProjectID
	rows := []api.MaterialUsageRow{}
	if err := database.Raw(h.store.Read(ctx), query, database.Args{"project_id": projectID}).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("sum material usage of project %s: %w", projectID, err)
	}
	actor := access.FromContext(ctx)
	for index, row := range rows {
		rows[index].Cost = restrictCost(actor, *row.Cost)
	}
	return api.GetMaterialUsage200JSONResponse{Rows: rows}, nil
}
