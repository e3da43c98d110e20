package project

import (
	"context"

	"shiftyard/server/api"
)

// LoadHomeSection returns this feature's part of GET /home, or nil if the actor has none.
func (h *Handler) LoadHomeSection(_ context.Context) (*api.HomeProjects, error) {
	return nil, nil
}
