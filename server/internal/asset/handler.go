package asset

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/search"
)

var orderByName = listing.Order[Asset]{
	Columns:   []string{"name"},
	GetValues: func(asset Asset) []string { return []string{asset.Name} },
}

// Handler implements the asset operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler, and registers the service reminder job.
func NewHandler(dependencies feature.Dependencies) *Handler {
	dependencies.Jobs.Register(jobs.Job{
		Name:     ServiceReminderJob,
		Interval: 15 * time.Minute,
		Run: func(ctx context.Context) error {
			return sendServiceReminders(ctx, dependencies.Store, dependencies.Clock.Now(ctx))
		},
	})
	return &Handler{store: dependencies.Store}
}

// ListAssets implements GET /assets.
func (h *Handler) ListAssets(ctx context.Context, request api.ListAssetsRequestObject) (api.ListAssetsResponseObject, error) {
	params := request.Params
	query := listing.Query[Asset]{Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByName}
	if params.Status != nil || params.Search != nil {
		query.Filter = func(selection *gorm.DB) *gorm.DB {
			if params.Status != nil {
				selection = selection.Where("status = ?", *params.Status)
			}
			return search.Match(selection, params.Search)
		}
	}
	page, err := listing.Load(ctx, h.store, query)
	if err != nil {
		return nil, err
	}
	today := access.FromContext(ctx).Today()
	items := listing.MapRows(page.Rows, func(asset Asset) api.Asset { return asset.toAPI(today) })
	return api.ListAssets200JSONResponse{
		Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// GetAsset implements GET /assets/{id}.
func (h *Handler) GetAsset(ctx context.Context, request api.GetAssetRequestObject) (api.GetAssetResponseObject, error) {
	asset, err := database.FindByID[Asset](h.store.Read(ctx), request.ID)
	if err != nil {
		return nil, fmt.Errorf("load asset %s: %w", request.ID, err)
	}
	return api.GetAsset200JSONResponse(asset.toAPI(access.FromContext(ctx).Today())), nil
}

// CreateAsset implements POST /assets.
func (h *Handler) CreateAsset(ctx context.Context, request api.CreateAssetRequestObject) (api.CreateAssetResponseObject, error) {
	asset, err := createAsset(ctx, h.store, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateAsset201JSONResponse(asset.toAPI(access.FromContext(ctx).Today())), nil
}

// UpdateAsset implements PATCH /assets/{id}.
func (h *Handler) UpdateAsset(ctx context.Context, request api.UpdateAssetRequestObject) (api.UpdateAssetResponseObject, error) {
	asset, err := updateAsset(ctx, h.store, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateAsset200JSONResponse(asset), nil
}

// ListNextAssetBookings implements GET /asset-bookings.
func (h *Handler) ListNextAssetBookings(ctx context.Context, _ api.ListNextAssetBookingsRequestObject) (api.ListNextAssetBookingsResponseObject, error) {
	items, err := listNextBookings(h.store.Read(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListNextAssetBookings200JSONResponse{Items: items}, nil
}
