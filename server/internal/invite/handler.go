package invite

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
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/ratelimit"
)

// CleanupJobName is the job that deletes expired invites, and with them their e-mail addresses.
const CleanupJobName = "delete_expired_invites"

// maxBatchesPerHour bounds how much e-mail one company can make the server send.
const maxBatchesPerHour = 20

var orderByNewest = listing.Order[Invite]{
	Columns:      []string{"expires_at"},
	IsDescending: true,
	GetValues:    func(row Invite) []string { return []string{listing.FormatTime(row.ExpiresAt)} },
}

// Handler implements the invite operations.
type Handler struct {
	store   *database.Store
	clock   access.Clock
	outbox  *mail.Outbox
	limiter *ratelimit.Limiter
}

// NewHandler returns a Handler and registers its job.
func NewHandler(dependencies feature.Dependencies) *Handler {
	handler := &Handler{
		store:   dependencies.Store,
		clock:   dependencies.Clock,
		outbox:  dependencies.Outbox,
		limiter: ratelimit.NewLimiter(dependencies.Store, dependencies.Clock),
	}
	dependencies.Jobs.Register(jobs.Job{Name: CleanupJobName, Interval: time.Hour, Run: handler.deleteExpired})
	return handler
}

// ListInvites implements GET /invites.
func (h *Handler) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	params, now := request.Params, access.FromContext(ctx).Now
	page, err := listing.Load(ctx, h.store, listing.Query[Invite]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByNewest,
		Filter: func(selection *gorm.DB) *gorm.DB { return selectOpen(selection, now) },
	})
	if err != nil {
		return nil, err
	}
	return api.ListInvites200JSONResponse{
		Items: listing.MapRows(page.Rows, Invite.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CreateInvite implements POST /invites.
func (h *Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	var created Invite
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		created, err = createInvite(tx, *request.Body)
		return err
	})
	return api.CreateInvite201JSONResponse(created.toAPI()), err
}

// RevokeInvite implements DELETE /invites/{id}.
func (h *Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	err := h.store.Write(ctx, func(tx *gorm.DB) error { return revokeInvite(tx, request.ID) })
	return api.RevokeInvite204Response{}, err
}

// CreateInviteBatch implements POST /invite-batches.
func (h *Handler) CreateInviteBatch(ctx context.Context, request api.CreateInviteBatchRequestObject) (api.CreateInviteBatchResponseObject, error) {
	addresses, err := parseAddresses(request.Body.Addresses)
	if err != nil {
		return nil, err
	}
	companyID := access.FromContext(ctx).Company.ID
	limit := ratelimit.Limit{Key: "invite_batch " + companyID.String(), MaxCount: maxBatchesPerHour, Window: time.Hour}
	if err := h.limiter.CountAttempt(ctx, limit); err != nil {
		return nil, err
	}
	var batch api.InviteBatch
	err = h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		batch, err = createBatch(tx, h.outbox, addresses, request.Body.Role)
		return err
	})
	return api.CreateInviteBatch201JSONResponse(batch), err
}

func (h *Handler) deleteExpired(ctx context.Context) error {
	expired := h.store.Read(database.AcrossCompanies(ctx)).Where("used_by IS NULL AND expires_at <= ?", h.clock.Now(ctx))
	if err := expired.Delete(&Invite{}).Error; err != nil {
		return fmt.Errorf("delete expired invites: %w", err)
	}
	return nil
}
