package correction

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
)

// Handler implements the correction operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// GetCorrectionHistory implements GET /attendance/corrections.
func (h *Handler) GetCorrectionHistory(ctx context.Context, request api.GetCorrectionHistoryRequestObject) (api.GetCorrectionHistoryResponseObject, error) {
	params, tx := request.Params, h.store.Read(ctx)
	if err := attendance.ValidateRange(params.From, params.To); err != nil {
		return nil, err
	}
	memberID, err := attendance.ResolveMemberID(tx, params.MemberID)
	if err != nil {
		return nil, err
	}
	const condition = "member_id = ? AND date BETWEEN ? AND ?"
	var corrections []Correction
	if err := tx.Where(condition, memberID, params.From, params.To).Order("created_at, id").Find(&corrections).Error; err != nil {
		return nil, fmt.Errorf("list corrections of member %s: %w", memberID, err)
	}
	var requests []Request
	if err := tx.Where(condition, memberID, params.From, params.To).Order("created_at, id").Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("list correction requests of member %s: %w", memberID, err)
	}
	return api.GetCorrectionHistory200JSONResponse{
		Corrections: listing.MapRows(corrections, Correction.toAPI), Requests: listing.MapRows(requests, Request.toAPI),
	}, nil
}

// CreateCorrection implements POST /attendance/corrections.
func (h *Handler) CreateCorrection(ctx context.Context, request api.CreateCorrectionRequestObject) (api.CreateCorrectionResponseObject, error) {
	var correction Correction
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		correction, err = createCorrection(tx, *request.Body)
		return err
	})
	return api.CreateCorrection201JSONResponse(correction.toAPI()), err
}

// CreateCorrectionRequest implements POST /attendance/correction-requests.
func (h *Handler) CreateCorrectionRequest(ctx context.Context, request api.CreateCorrectionRequestRequestObject) (api.CreateCorrectionRequestResponseObject, error) {
	var created Request
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		created, err = createRequest(tx, *request.Body)
		return err
	})
	return api.CreateCorrectionRequest201JSONResponse(created.toAPI()), err
}

// CloseCorrectionRequest implements POST /attendance/correction-requests/{id}/close.
func (h *Handler) CloseCorrectionRequest(ctx context.Context, request api.CloseCorrectionRequestRequestObject) (api.CloseCorrectionRequestResponseObject, error) {
	var closed Request
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		closed, err = closeRequest(tx, request.ID, *request.Body)
		return err
	})
	return api.CloseCorrectionRequest200JSONResponse(closed.toAPI()), err
}

// GetTimesheetReview implements GET /attendance/review.
func (h *Handler) GetTimesheetReview(ctx context.Context, _ api.GetTimesheetReviewRequestObject) (api.GetTimesheetReviewResponseObject, error) {
	review, err := loadReview(h.store.Read(ctx))
	return api.GetTimesheetReview200JSONResponse(review), err
}
