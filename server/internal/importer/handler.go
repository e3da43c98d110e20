// Package importer imports customers, materials and assets from spreadsheets.
package importer

import (
	"context"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the import operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ImportCustomers implements POST /imports/customers.
func (h *Handler) ImportCustomers(ctx context.Context, request api.ImportCustomersRequestObject) (api.ImportCustomersResponseObject, error) {
	result, refusal, err := importFile(ctx, h.store, customerTarget, request.Body, options(request.Params))
	if refusal != nil {
		return api.ImportCustomers422JSONResponse(*refusal), err
	}
	return api.ImportCustomers200JSONResponse(result), err
}

// ImportMaterials implements POST /imports/materials.
func (h *Handler) ImportMaterials(ctx context.Context, request api.ImportMaterialsRequestObject) (api.ImportMaterialsResponseObject, error) {
	result, refusal, err := importFile(ctx, h.store, materialTarget, request.Body, options(request.Params))
	if refusal != nil {
		return api.ImportMaterials422JSONResponse(*refusal), err
	}
	return api.ImportMaterials200JSONResponse(result), err
}

// ImportAssets implements POST /imports/assets.
func (h *Handler) ImportAssets(ctx context.Context, request api.ImportAssetsRequestObject) (api.ImportAssetsResponseObject, error) {
	result, refusal, err := importFile(ctx, h.store, assetTarget, request.Body, options(request.Params))
	if refusal != nil {
		return api.ImportAssets422JSONResponse(*refusal), err
	}
	return api.ImportAssets200JSONResponse(result), err
}
