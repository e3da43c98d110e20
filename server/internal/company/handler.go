package company

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/member"
)

// Handler implements the company operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// GetMe implements GET /me.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	self, err := database.FindByID[member.Member](tx, actor.MemberID)
	if err != nil {
		return nil, fmt.Errorf("load member %s: %w", actor.MemberID, err)
	}
	company, err := database.FindByID[Company](tx, actor.Company.ID)
	if err != nil {
		return nil, fmt.Errorf("load company %s: %w", actor.Company.ID, err)
	}
	return api.GetMe200JSONResponse{Member: self.ToAPI(), Company: company.ToAPI()}, nil
}
