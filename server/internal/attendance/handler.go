package attendance

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/listing"
)

// Handler implements the attendance operations.
type Handler struct {
	store  *database.Store
	cipher *encryption.Cipher
	clock  access.Clock
}

// NewHandler returns a Handler, and registers the auto-close job.
func NewHandler(dependencies feature.Dependencies) *Handler {
	handler := &Handler{store: dependencies.Store, cipher: dependencies.Cipher, clock: dependencies.Clock}
	dependencies.Jobs.Register(jobs.Job{Name: AutoCloseJob, Interval: time.Minute, Run: handler.closeOverdueSessions})
	return handler
}

// RecordScan implements POST /attendance/scan.
func (h *Handler) RecordScan(ctx context.Context, request api.RecordScanRequestObject) (api.RecordScanResponseObject, error) {
	var result api.ScanResult
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		result, err = h.recordScan(tx, *request.Body)
		return err
	})
	return api.RecordScan200JSONResponse(result), err
}

// ListAttendanceEvents implements GET /attendance/events.
func (h *Handler) ListAttendanceEvents(ctx context.Context, request api.ListAttendanceEventsRequestObject) (api.ListAttendanceEventsResponseObject, error) {
	memberID, err := ResolveMemberID(h.store.Read(ctx), request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	page, err := h.listEvents(ctx, memberID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListAttendanceEvents200JSONResponse{
		Items: listing.MapRows(page.Rows, attendanceEvent.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// GetTimesheet implements GET /attendance/timesheet.
func (h *Handler) GetTimesheet(ctx context.Context, request api.GetTimesheetRequestObject) (api.GetTimesheetResponseObject, error) {
	params, tx := request.Params, h.store.Read(ctx)
	if err := ValidateRange(params.From, params.To); err != nil {
		return nil, err
	}
	memberID, err := ResolveMemberID(tx, params.MemberID)
	if err != nil {
		return nil, err
	}
	timesheet, err := loadTimesheet(tx, memberID, params.From, params.To)
	return api.GetTimesheet200JSONResponse(timesheet), err
}

// GetWorkSession implements GET /attendance/work-sessions/{id}.
func (h *Handler) GetWorkSession(ctx context.Context, request api.GetWorkSessionRequestObject) (api.GetWorkSessionResponseObject, error) {
	tx := h.store.Read(ctx)
	session, err := database.FindByID[WorkSession](tx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("load work session %s: %w", request.ID, err)
	}
	if _, err := ResolveMemberID(tx, &session.MemberID); err != nil {
		return nil, err
	}
	return api.GetWorkSession200JSONResponse(session.ToAPI(access.FromContext(ctx).Company.Location)), nil
}

// GetOnSite implements GET /attendance/on-site.
func (h *Handler) GetOnSite(ctx context.Context, _ api.GetOnSiteRequestObject) (api.GetOnSiteResponseObject, error) {
	onSite, err := loadOnSite(h.store.Read(ctx))
	return api.GetOnSite200JSONResponse(onSite), err
}
