// Package health answers the liveness and readiness probes.
package health

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the health operations.
type Handler struct {
	store *database.Store
	clock access.Clock
}

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store, clock: dependencies.Clock}
}

// GetHealth implements GET /healthz.
func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{ServerTime: h.clock.Now(ctx)}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.store.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return api.GetReadiness200JSONResponse{ServerTime: h.clock.Now(ctx)}, nil
}
