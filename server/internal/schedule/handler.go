package schedule

import (
	"context"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

var orderByEnd = listing.Order[Assignment]{
	Columns:   []string{"ends_at"},
	GetValues: func(assignment Assignment) []string { return []string{listing.FormatTime(assignment.EndsAt)} },
}

// Handler implements the schedule operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ListAssignments implements GET /assignments.
func (h *Handler) ListAssignments(ctx context.Context, request api.ListAssignmentsRequestObject) (api.ListAssignmentsResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Assignment]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByEnd,
		Filter: func(tx *gorm.DB) *gorm.DB { return applyListFilters(selectVisible(tx), params) },
	})
	if err != nil {
		return nil, err
	}
	items, err := listWithConflicts(h.store.Read(ctx), page.Rows)
	return api.ListAssignments200JSONResponse{
		Items: items, NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, err
}

func applyListFilters(tx *gorm.DB, params api.ListAssignmentsParams) *gorm.DB {
	location := access.FromTx(tx).Company.Location
	if params.From != nil {
		tx = tx.Where("ends_at > ?", params.From.Start(location))
	}
	if params.To != nil {
		tx = selectStartingBefore(tx, params.To.End(location))
	}
	if params.MemberID != nil {
		tx = tx.Where("member_id = ?", *params.MemberID)
	}
	if params.AssetID != nil {
		tx = tx.Where("asset_id = ?", *params.AssetID)
	}
	if params.ProjectID != nil {
		tx = tx.Where("project_id = ?", *params.ProjectID)
	}
	return tx
}

// GetAssignment implements GET /assignments/{id}.
func (h *Handler) GetAssignment(ctx context.Context, request api.GetAssignmentRequestObject) (api.GetAssignmentResponseObject, error) {
	tx := h.store.Read(ctx)
	assignment, err := database.FindByID[Assignment](tx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := requireModule(access.FromContext(ctx), api.ModuleAssets, assignment.AssetID); err != nil {
		return nil, err
	}
	response, err := loadWithConflicts(tx, assignment)
	return api.GetAssignment200JSONResponse(response), err
}

// CreateAssignment implements POST /assignments.
func (h *Handler) CreateAssignment(ctx context.Context, request api.CreateAssignmentRequestObject) (api.CreateAssignmentResponseObject, error) {
	body := request.Body
	slot := newInterval(body.Start, body.End)
	var response api.Assignment
	err := h.store.Write(ctx, func(tx *gorm.DB) error {
		assignment := Assignment{
			Record:    edit.NewRecord(tx, body.ID),
			ProjectID: optional.FromNullable(body.ProjectID),
			MemberID:  optional.FromNullable(body.MemberID),
			AssetID:   optional.FromNullable(body.AssetID),
			StartsAt:  slot.start,
			EndsAt:    slot.end,
		}
		if err := assignment.validate(); err != nil {
			return err
		}
		stored, err := createAssignments(tx, []Assignment{assignment}, body.ConfirmConflicts)
		if err != nil {
			return err
		}
		response, err = loadWithConflicts(tx, stored)
		return err
	})
	return api.CreateAssignment201JSONResponse(response), err
}

// UpdateAssignment implements PATCH /assignments/{id}.
func (h *Handler) UpdateAssignment(ctx context.Context, request api.UpdateAssignmentRequestObject) (api.UpdateAssignmentResponseObject, error) {
	var response api.Assignment
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		response, err = updateAssignment(tx, request.ID, *request.Body)
		return err
	})
	return api.UpdateAssignment200JSONResponse(response), err
}

// DeleteAssignment implements DELETE /assignments/{id}.
func (h *Handler) DeleteAssignment(ctx context.Context, request api.DeleteAssignmentRequestObject) (api.DeleteAssignmentResponseObject, error) {
	return api.DeleteAssignment204Response{}, h.store.Write(ctx, func(tx *gorm.DB) error {
		return deleteAssignment(tx, request.ID, optional.GetOrDefault(request.Params.IncludeFollowing, false))
	})
}

// CreateAssignmentSeries implements POST /assignment-series.
func (h *Handler) CreateAssignmentSeries(ctx context.Context, request api.CreateAssignmentSeriesRequestObject) (api.CreateAssignmentSeriesResponseObject, error) {
	var response api.CreateAssignmentSeries201JSONResponse
	err := h.store.Write(ctx, func(tx *gorm.DB) error {
		assignments, err := buildSeries(tx, *request.Body)
		if err != nil {
			return err
		}
		first, err := createAssignments(tx, assignments, request.Body.ConfirmConflicts)
		response.ID, response.AssignmentCount = first.ID, len(assignments)
		return err
	})
	return response, err
}

// PreviewAssignmentSeries implements POST /assignment-series/preview.
func (h *Handler) PreviewAssignmentSeries(ctx context.Context, request api.PreviewAssignmentSeriesRequestObject) (api.PreviewAssignmentSeriesResponseObject, error) {
	tx := h.store.Read(ctx)
	assignments, err := buildSeries(tx, *request.Body)
	if err != nil {
		return nil, err
	}
	conflicts, err := loadConflictIndex(tx, assignments)
	if err != nil {
		return nil, err
	}
	return api.PreviewAssignmentSeries200JSONResponse{
		AssignmentCount: len(assignments), Conflicts: conflicts.listDistinctConflicts(assignments),
	}, nil
}
