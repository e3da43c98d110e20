package company

import (
	"context"
	"fmt"

	"gorm.io/gorm"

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
	company, err := Load(tx)
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse{Member: self.ToAPI(), Company: company.ToAPI()}, nil
}

// UpdateCompany implements PATCH /company.
func (h *Handler) UpdateCompany(ctx context.Context, request api.UpdateCompanyRequestObject) (api.UpdateCompanyResponseObject, error) {
	var updated Company
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		updated, err = updateSettings(tx, *request.Body)
		return err
	})
	return api.UpdateCompany200JSONResponse(updated.ToAPI()), err
}
