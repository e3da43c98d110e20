package asset

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
)

const homeNameCount = 3

// LoadHomeSection returns this feature's part of GET /home, or nil if the actor has none.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeAssets, error) {
	if !access.FromContext(ctx).CanManage() {
		return nil, nil
	}
	var rows []struct {
		Name       string
		TotalCount int
	}
	err := selectServiceDue(h.store.Read(ctx)).Select("name, count(*) OVER () AS total_count").Limit(homeNameCount).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list assets due for service: %w", err)
	}
	section := &api.HomeAssets{ServiceDueNames: []string{}}
	for _, row := range rows {
		section.ServiceDueCount = row.TotalCount
		section.ServiceDueNames = append(section.ServiceDueNames, row.Name)
	}
	return section, nil
}
