package member

import (
	"context"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
)

var orderByName = listing.Order[Member]{
	Columns:   []string{"name"},
	GetValues: func(member Member) []string { return []string{member.Name} },
}

// Handler implements the member operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ListMembers implements GET /members. Only admins receive e-mail addresses.
func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Member]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByName,
	})
	if err != nil {
		return nil, err
	}
	toItem := Member.ToDirectoryEntry
	if access.FromContext(ctx).IsAdmin() {
		toItem = Member.ToAPI
	}
	return api.ListMembers200JSONResponse{
		Items: listing.MapRows(page.Rows, toItem), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// UpdateMember implements PATCH /members/{id}.
func (h *Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	var updated Member
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		updated, err = Update(tx, request.ID, *request.Body)
		return err
	})
	return api.UpdateMember200JSONResponse(updated.ToAPI()), err
}

// UpdateMe implements PATCH /me.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	var updated Member
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		updated, err = Update(tx, access.FromTx(tx).MemberID, api.MemberUpdate{Name: &request.Body.Name})
		return err
	})
	return api.UpdateMe200JSONResponse(updated.ToAPI()), err
}
