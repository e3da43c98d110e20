package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

var orderByLatestStart = listing.Order[Request]{
	Columns:      []string{"start_date"},
	IsDescending: true,
	GetValues:    func(request Request) []string { return []string{request.StartDate.String()} },
}

var orderByOldestSent = listing.Order[Request]{
	Columns:   []string{"created_at"},
	GetValues: func(request Request) []string { return []string{listing.FormatTime(request.CreatedAt)} },
}

// Handler implements the leave operations.
type Handler struct {
	store  *database.Store
	cipher *encryption.Cipher
}

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store, cipher: dependencies.Cipher}
}

// ListLeaveRequests implements GET /leave-requests.
func (h *Handler) ListLeaveRequests(ctx context.Context, request api.ListLeaveRequestsRequestObject) (api.ListLeaveRequestsResponseObject, error) {
	actor, params := access.FromContext(ctx), request.Params
	if err := checkCanRead(actor, optional.GetOrDefault(params.MemberID, actor.MemberID)); err != nil {
		return nil, err
	}
	if !actor.CanManage() {
		params.MemberID = &actor.MemberID
	}
	page, err := listing.Load(ctx, h.store, newListQuery(params))
	if err != nil {
		return nil, err
	}
	list, err := h.convertPage(page, nil)
	return api.ListLeaveRequests200JSONResponse(list), err
}

func newListQuery(params api.ListLeaveRequestsParams) listing.Query[Request] {
	query := listing.Query[Request]{Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByLatestStart}
	query.Scope = func(selection *gorm.DB) *gorm.DB {
		if params.MemberID != nil {
			selection = selection.Where("member_id = ?", *params.MemberID)
		}
		if params.From != nil {
			selection = selection.Where("end_date >= ?", *params.From)
		}
		if params.To != nil {
			selection = selection.Where("start_date <= ?", *params.To)
		}
		return selection
	}
	if params.Status != nil {
		query.Filter = func(selection *gorm.DB) *gorm.DB { return selection.Where("status = ?", *params.Status) }
	}
	return query
}

// ListLeaveApprovals implements GET /leave-approvals.
func (h *Handler) ListLeaveApprovals(ctx context.Context, request api.ListLeaveApprovalsRequestObject) (api.ListLeaveApprovalsResponseObject, error) {
	page, err := listing.Load(ctx, h.store, listing.Query[Request]{
		Cursor: request.Params.Cursor, Limit: request.Params.Limit, Filter: selectApprovals, Order: orderByOldestSent,
	})
	if err != nil {
		return nil, err
	}
	impacts, err := loadImpacts(h.store.Read(ctx), page.Rows)
	if err != nil {
		return nil, err
	}
	list, err := h.convertPage(page, impacts)
	return api.ListLeaveApprovals200JSONResponse(list), err
}

// GetLeaveRequest implements GET /leave-requests/{id}.
func (h *Handler) GetLeaveRequest(ctx context.Context, request api.GetLeaveRequestRequestObject) (api.GetLeaveRequestResponseObject, error) {
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	row, err := database.FindByID[Request](tx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("load leave request %s: %w", request.ID, err)
	}
	if err := checkCanRead(actor, row.MemberID); err != nil {
		return nil, err
	}
	response, err := row.toAPI(h.cipher)
	if err != nil {
		return nil, err
	}
	if row.Status == api.LeaveStatusPending && canReview(actor, row) {
		impacts, err := loadImpacts(tx, []Request{row})
		if err != nil {
			return nil, err
		}
		response.Impact = impacts[row.ID]
	}
	return api.GetLeaveRequest200JSONResponse(response), nil
}

// CreateLeaveRequest implements POST /leave-requests.
func (h *Handler) CreateLeaveRequest(ctx context.Context, request api.CreateLeaveRequestRequestObject) (api.CreateLeaveRequestResponseObject, error) {
	response, err := h.writeRequest(ctx, func(tx *gorm.DB) (Request, error) {
		return createRequest(tx, *request.Body, encryptText(h.cipher, request.Body.Note))
	})
	return api.CreateLeaveRequest201JSONResponse(response), err
}

// ApproveLeaveRequest implements POST /leave-requests/{id}/approve.
func (h *Handler) ApproveLeaveRequest(ctx context.Context, request api.ApproveLeaveRequestRequestObject) (api.ApproveLeaveRequestResponseObject, error) {
	reason := optional.GetOrDefault(request.Body, api.LeaveDecision{}).Reason
	response, err := h.writeRequest(ctx, func(tx *gorm.DB) (Request, error) {
		return decideRequest(tx, request.ID, api.LeaveStatusApproved, encryptText(h.cipher, reason))
	})
	return api.ApproveLeaveRequest200JSONResponse(response), err
}

// RejectLeaveRequest implements POST /leave-requests/{id}/reject.
func (h *Handler) RejectLeaveRequest(ctx context.Context, request api.RejectLeaveRequestRequestObject) (api.RejectLeaveRequestResponseObject, error) {
	reason := nullable.NewNullableWithValue(request.Body.Reason)
	response, err := h.writeRequest(ctx, func(tx *gorm.DB) (Request, error) {
		return decideRequest(tx, request.ID, api.LeaveStatusRejected, encryptText(h.cipher, reason))
	})
	return api.RejectLeaveRequest200JSONResponse(response), err
}

// CancelLeaveRequest implements POST /leave-requests/{id}/cancel.
func (h *Handler) CancelLeaveRequest(ctx context.Context, request api.CancelLeaveRequestRequestObject) (api.CancelLeaveRequestResponseObject, error) {
	reason := optional.GetOrDefault(request.Body, api.LeaveDecision{}).Reason
	response, err := h.writeRequest(ctx, func(tx *gorm.DB) (Request, error) {
		return cancelRequest(tx, request.ID, encryptText(h.cipher, reason))
	})
	return api.CancelLeaveRequest200JSONResponse(response), err
}

// writeRequest runs operation in a transaction, and converts the request that it returns.
func (h *Handler) writeRequest(ctx context.Context, operation func(tx *gorm.DB) (Request, error)) (response api.LeaveRequest, err error) {
	err = h.store.Write(ctx, func(tx *gorm.DB) error {
		request, err := operation(tx)
		if err != nil {
			return err
		}
		response, err = request.toAPI(h.cipher)
		return err
	})
	return response, err
}

// convertPage adds each request's entry of impacts, which may be nil.
func (h *Handler) convertPage(page listing.Page[Request], impacts map[uuid.UUID]*api.LeaveImpact) (list api.LeaveRequestList, err error) {
	items := make([]api.LeaveRequest, len(page.Rows))
	for index, row := range page.Rows {
		if items[index], err = row.toAPI(h.cipher); err != nil {
			return list, err
		}
		items[index].Impact = impacts[row.ID]
	}
	return api.LeaveRequestList{Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt}, nil
}

func checkCanRead(actor access.Actor, memberID uuid.UUID) error {
	if memberID != actor.MemberID && !actor.CanManage() {
		return apperror.NewForbidden("You can only see your own leave.")
	}
	return nil
}
