package leave

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
)

// LoadHomeSection returns this feature's part of GET /home, or nil if the actor has none.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeLeave, error) {
	if !access.FromContext(ctx).CanManage() {
		return nil, nil
	}
	section := &api.HomeLeave{}
	approvals := selectApprovals(h.store.Read(ctx).Model(&Request{}))
	if err := approvals.Select("count(*) AS approval_count, min(created_at) AS oldest_created_at").Scan(section).Error; err != nil {
		return nil, fmt.Errorf("count leave approvals: %w", err)
	}
	return section, nil
}
