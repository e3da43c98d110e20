package inventory

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
)

const homeNameCount = 3

// LoadHomeSection returns how many materials are low on stock, and the first names among them.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeInventory, error) {
	const query = `
		SELECT name, count(*) OVER () AS total_count FROM materials
		WHERE company_id = @company_id AND is_low_stock
		ORDER BY search_text, id LIMIT @name_count`
	var rows []struct {
		Name       string
		TotalCount int
	}
	if err := database.Raw(h.store.Read(ctx), query, database.Args{"name_count": homeNameCount}).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list low-stock materials: %w", err)
	}
	section := &api.HomeInventory{LowStockNames: []string{}}
	for _, row := range rows {
		section.LowStockCount = row.TotalCount
		section.LowStockNames = append(section.LowStockNames, row.Name)
	}
	return section, nil
}
