package correction

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

const maxReviewRowCount = 200

// getExcludedMemberID returns the member whose timesheet actor cannot decide on, or uuid.Nil.
func getExcludedMemberID(actor access.Actor) uuid.UUID {
	if refuseOwnTimesheet(actor, actor.MemberID) != nil {
		return actor.MemberID
	}
	return uuid.Nil
}

func loadReview(tx *gorm.DB) (api.TimesheetReview, error) {
	actor := access.FromTx(tx)
	excludedID := getExcludedMemberID(actor)
	var sessions []attendance.WorkSession
	if err := tx.Where("is_unconfirmed AND member_id <> ?", excludedID).Order("started_at").Limit(maxReviewRowCount).Find(&sessions).Error; err != nil {
		return api.TimesheetReview{}, fmt.Errorf("list unconfirmed work sessions: %w", err)
	}
	var requests []Request
	if err := tx.Where("status = 'open' AND member_id <> ?", excludedID).Order("created_at").Limit(maxReviewRowCount).Find(&requests).Error; err != nil {
		return api.TimesheetReview{}, fmt.Errorf("list open correction requests: %w", err)
	}
	toSession := func(session attendance.WorkSession) api.WorkSession { return session.ToAPI(actor.Company.Location) }
	return api.TimesheetReview{WorkSessions: listing.MapRows(sessions, toSession), Requests: listing.MapRows(requests, Request.toAPI)}, nil
}

// LoadHomeSection returns what waits for a manager's decision, and nil for an employee.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeCorrections, error) {
	actor := access.FromContext(ctx)
	if !actor.CanManage() {
		return nil, nil
	}
	const query = `
		SELECT * FROM (
			SELECT count(*) AS unconfirmed_count, min(started_at) AS oldest_unconfirmed_at FROM work_sessions
			WHERE company_id = @company_id AND is_unconfirmed AND member_id <> @excluded_id
		) sessions, (
			SELECT count(*) AS open_request_count, min(created_at) AS oldest_request_at FROM correction_requests
			WHERE company_id = @company_id AND status = 'open' AND member_id <> @excluded_id
		) requests`
	var section api.HomeCorrections
	if err := database.Raw(h.store.Read(ctx), query, database.Args{"excluded_id": getExcludedMemberID(actor)}).Scan(&section).Error; err != nil {
		return nil, fmt.Errorf("count timesheets to review: %w", err)
	}
	return &section, nil
}
