package payrate

import (
	"context"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
)

var orderByValidFrom = listing.Order[PayRate]{
	Columns:   []string{"valid_from"},
	GetValues: func(rate PayRate) []string { return []string{rate.ValidFrom.String()} },
}

// Handler implements the pay rate operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ListPayRates implements GET /pay-rates.
func (h *Handler) ListPayRates(ctx context.Context, request api.ListPayRatesRequestObject) (api.ListPayRatesResponseObject, error) {
	params := request.Params
	query := listing.Query[PayRate]{Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByValidFrom}
	if params.MemberID != nil {
		query.Scope = func(tx *gorm.DB) *gorm.DB { return tx.Where("member_id = ?", *params.MemberID) }
	}
	page, err := listing.Load(ctx, h.store, query)
	if err != nil {
		return nil, err
	}
	return api.ListPayRates200JSONResponse{
		Items: listing.MapRows(page.Rows, PayRate.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CreatePayRate implements POST /pay-rates.
func (h *Handler) CreatePayRate(ctx context.Context, request api.CreatePayRateRequestObject) (api.CreatePayRateResponseObject, error) {
	var rate api.PayRate
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		rate, err = createPayRate(tx, *request.Body)
		return err
	})
	return api.CreatePayRate201JSONResponse(rate), err
}

// UpdatePayRate implements PATCH /pay-rates/{id}.
func (h *Handler) UpdatePayRate(ctx context.Context, request api.UpdatePayRateRequestObject) (api.UpdatePayRateResponseObject, error) {
	var rate api.PayRate
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		rate, err = updatePayRate(tx, request.ID, *request.Body)
		return err
	})
	return api.UpdatePayRate200JSONResponse(rate), err
}

// DeletePayRate implements DELETE /pay-rates/{id}.
func (h *Handler) DeletePayRate(ctx context.Context, request api.DeletePayRateRequestObject) (api.DeletePayRateResponseObject, error) {
	err := h.store.Write(ctx, func(tx *gorm.DB) error { return deletePayRate(tx, request.ID) })
	return api.DeletePayRate204Response{}, err
}
