package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/push"
)

var orderByNewest = listing.Order[Notification]{
	Columns:      []string{"created_at"},
	IsDescending: true,
	GetValues:    func(row Notification) []string { return []string{listing.FormatTime(row.CreatedAt)} },
}

// Handler implements the notification operations.
type Handler struct {
	store   *database.Store
	gateway push.Gateway
}

// NewHandler returns a Handler, and registers the delivery job.
func NewHandler(dependencies feature.Dependencies) *Handler {
	job := deliveryJob{store: dependencies.Store, gateway: dependencies.PushGateway, clock: dependencies.Clock}
	dependencies.Jobs.Register(jobs.Job{Name: JobName, Interval: deliveryInterval, Run: job.deliverDue})
	dependencies.Store.AddChangeListener(func(_ uuid.UUID, entities []string) {
		if slices.Contains(entities, Entity) {
			dependencies.Jobs.Trigger(JobName)
		}
	})
	return &Handler{store: dependencies.Store, gateway: dependencies.PushGateway}
}

// ListNotifications implements GET /notifications.
func (h *Handler) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Notification]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Scope: selectInbox, Order: orderByNewest,
	})
	if err == nil {
		err = insertSubjectNames(h.store.Read(ctx), page.Rows)
	}
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items: listing.MapRows(page.Rows, toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// MarkNotificationRead implements POST /notifications/{id}/read.
func (h *Handler) MarkNotificationRead(
	ctx context.Context, request api.MarkNotificationReadRequestObject,
) (api.MarkNotificationReadResponseObject, error) {
	var row Notification
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		row, err = markRead(tx, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.MarkNotificationRead200JSONResponse(toAPI(row)), nil
}

// MarkAllNotificationsRead implements POST /notifications/read-all.
func (h *Handler) MarkAllNotificationsRead(
	ctx context.Context, request api.MarkAllNotificationsReadRequestObject,
) (api.MarkAllNotificationsReadResponseObject, error) {
	until := optional.GetOrDefault(request.Body.Until, access.FromContext(ctx).Now)
	if err := h.store.Write(ctx, func(tx *gorm.DB) error { return markAllRead(tx, until) }); err != nil {
		return nil, err
	}
	return api.MarkAllNotificationsRead204Response{}, nil
}

// RegisterPushToken implements POST /push-tokens.
func (h *Handler) RegisterPushToken(
	ctx context.Context, request api.RegisterPushTokenRequestObject,
) (api.RegisterPushTokenResponseObject, error) {
	if err := h.gateway.Register(ctx, request.Body.Token); err != nil {
		return nil, err
	}
	return api.RegisterPushToken204Response{}, nil
}

func toAPI(row Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		Kind:      row.Kind,
		Module:    row.Module,
		Title:     row.Title,
		Body:      row.Body,
		Entity:    row.Entity,
		EntityID:  row.EntityID,
		CreatedAt: row.CreatedAt,
		ReadAt:    optional.ToNullable(row.ReadAt),
		UpdatedAt: optional.GetOrDefault(row.ReadAt, row.CreatedAt),
	}
}
