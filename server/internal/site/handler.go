package site

import (
	"context"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
)

var orderByName = listing.Order[Site]{
	Columns:   []string{"name"},
	GetValues: func(site Site) []string { return []string{site.Name} },
}

// Handler implements the site operations.
type Handler struct {
	store  *database.Store
	cipher *encryption.Cipher
}

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store, cipher: dependencies.Cipher}
}

// ListSites implements GET /sites. Only admins receive the secrets.
func (h *Handler) ListSites(ctx context.Context, request api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Site]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByName,
	})
	if err != nil {
		return nil, err
	}
	items := listing.MapRows(page.Rows, Site.toAPI)
	if access.FromContext(ctx).IsAdmin() {
		for index, site := range page.Rows {
			if items[index], err = site.toAPIWithSecret(h.cipher); err != nil {
				return nil, err
			}
		}
	}
	return api.ListSites200JSONResponse{
		Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// GetSite implements GET /sites/{id}.
func (h *Handler) GetSite(ctx context.Context, request api.GetSiteRequestObject) (api.GetSiteResponseObject, error) {
	site, err := database.FindByID[Site](h.store.Read(ctx), request.ID)
	if err != nil {
		return nil, fmt.Errorf("load site %s: %w", request.ID, err)
	}
	response, err := site.toAPIWithSecret(h.cipher)
	return api.GetSite200JSONResponse(response), err
}

// CreateSite implements POST /sites.
func (h *Handler) CreateSite(ctx context.Context, request api.CreateSiteRequestObject) (api.CreateSiteResponseObject, error) {
	site, err := h.createSite(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := site.toAPIWithSecret(h.cipher)
	return api.CreateSite201JSONResponse(response), err
}

// UpdateSite implements PATCH /sites/{id}.
func (h *Handler) UpdateSite(ctx context.Context, request api.UpdateSiteRequestObject) (api.UpdateSiteResponseObject, error) {
	site, overwroteEdit, err := h.updateSite(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := site.toAPIWithSecret(h.cipher)
	response.OverwroteEdit = overwroteEdit
	return api.UpdateSite200JSONResponse(response), err
}

// ReplaceSiteSecret implements POST /sites/{id}/replace-secret.
func (h *Handler) ReplaceSiteSecret(ctx context.Context, request api.ReplaceSiteSecretRequestObject) (api.ReplaceSiteSecretResponseObject, error) {
	site, err := h.replaceSecret(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response, err := site.toAPIWithSecret(h.cipher)
	return api.ReplaceSiteSecret200JSONResponse(response), err
}
