// Package inventory manages materials and stock movements.
package inventory

import (
	"context"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/search"
)

var orderByLowStock = listing.Order[Material]{
	Columns: []string{"(NOT is_low_stock)", "search_text"},
	GetValues: func(material Material) []string {
		return []string{strconv.FormatBool(!material.isLowStock()), material.SearchText}
	},
}

var orderByNewest = listing.Order[StockMovement]{
	Columns:      []string{"at"},
	IsDescending: true,
	GetValues:    func(movement StockMovement) []string { return []string{listing.FormatTime(movement.At)} },
}

// Handler implements the inventory operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ListMaterials implements GET /materials.
func (h *Handler) ListMaterials(ctx context.Context, request api.ListMaterialsRequestObject) (api.ListMaterialsResponseObject, error) {
	params := request.Params
	query := listing.Query[Material]{Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByLowStock}
	if params.Search != nil || params.Barcode != nil {
		query.Filter = func(tx *gorm.DB) *gorm.DB {
			if params.Barcode != nil {
				tx = tx.Where("barcode = ?", strings.TrimSpace(*params.Barcode))
			}
			return search.Match(tx, params.Search)
		}
	}
	page, err := listing.Load(ctx, h.store, query)
	if err != nil {
		return nil, err
	}
	actor := access.FromContext(ctx)
	items := listing.MapRows(page.Rows, func(material Material) api.Material { return material.toAPI(actor) })
	return api.ListMaterials200JSONResponse{Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt}, nil
}

// GetMaterial implements GET /materials/{id}.
func (h *Handler) GetMaterial(ctx context.Context, request api.GetMaterialRequestObject) (api.GetMaterialResponseObject, error) {
	material, err := database.FindByID[Material](h.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMaterial200JSONResponse(material.toAPI(access.FromContext(ctx))), nil
}

// CreateMaterial implements POST /materials.
func (h *Handler) CreateMaterial(ctx context.Context, request api.CreateMaterialRequestObject) (api.CreateMaterialResponseObject, error) {
	var material api.Material
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		material, err = createMaterial(tx, *request.Body)
		return err
	})
	return api.CreateMaterial201JSONResponse(material), err
}

// UpdateMaterial implements PATCH /materials/{id}.
func (h *Handler) UpdateMaterial(ctx context.Context, request api.UpdateMaterialRequestObject) (api.UpdateMaterialResponseObject, error) {
	var material api.Material
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		material, err = updateMaterial(tx, request.ID, *request.Body)
		return err
	})
	return api.UpdateMaterial200JSONResponse(material), err
}

// ListStockMovements implements GET /stock-movements.
func (h *Handler) ListStockMovements(
	ctx context.Context, request api.ListStockMovementsRequestObject,
) (api.ListStockMovementsResponseObject, error) {
	params := request.Params
	query := listing.Query[StockMovement]{Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByNewest}
	if params.MaterialID != nil {
		query.Scope = func(tx *gorm.DB) *gorm.DB { return tx.Where("material_id = ?", *params.MaterialID) }
	}
	if params.ProjectID != nil {
		query.Filter = func(tx *gorm.DB) *gorm.DB { return tx.Where("project_id = ?", *params.ProjectID) }
	}
	page, err := listing.Load(ctx, h.store, query)
	if err != nil {
		return nil, err
	}
	actor := access.FromContext(ctx)
	items := listing.MapRows(page.Rows, func(movement StockMovement) api.StockMovement { return movement.toAPI(actor) })
	return api.ListStockMovements200JSONResponse{Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt}, nil
}

// CreateStockMovement implements POST /stock-movements.
func (h *Handler) CreateStockMovement(
	ctx context.Context, request api.CreateStockMovementRequestObject,
) (api.CreateStockMovementResponseObject, error) {
	var movement api.StockMovement
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		movement, err = createMovement(tx, *request.Body)
		return err
	})
	return api.CreateStockMovement201JSONResponse(movement), err
}

// UpdateStockMovement implements PATCH /stock-movements/{id}.
func (h *Handler) UpdateStockMovement(
	ctx context.Context, request api.UpdateStockMovementRequestObject,
) (api.UpdateStockMovementResponseObject, error) {
	var movement api.StockMovement
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		movement, err = updateMovement(tx, request.ID, *request.Body)
		return err
	})
	return api.UpdateStockMovement200JSONResponse(movement), err
}

// CreateStockCount implements POST /stock-counts.
func (h *Handler) CreateStockCount(
	ctx context.Context, request api.CreateStockCountRequestObject,
) (api.CreateStockCountResponseObject, error) {
	var count api.StockMovement
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		count, err = createCount(tx, *request.Body)
		return err
	})
	return api.CreateStockCount201JSONResponse(count), err
}
