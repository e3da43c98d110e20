package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const (
	maxCalendarDays = 62
	noonHour        = 12
)

// GetCalendar implements GET /calendar.
func (h *Handler) GetCalendar(ctx context.Context, request api.GetCalendarRequestObject) (api.GetCalendarResponseObject, error) {
	params := request.Params
	if dayCount := params.To.DaysSince(params.From) + 1; dayCount < 1 || dayCount > maxCalendarDays {
		return nil, apperror.NewInvalidField("to", "Choose a range of 1 to 62 days.")
	}
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	calendar := api.GetCalendar200JSONResponse{
		Assignments: []api.CalendarAssignment{}, Deadlines: []api.CalendarDeadline{},
		Leave: []api.CalendarLeave{}, Holidays: []api.CalendarHoliday{},
	}
	var err error
	if actor.HasModule(api.ModuleResources) {
		if calendar.Assignments, err = listCalendarAssignments(tx, params); err != nil {
			return nil, err
		}
	}
	if !actor.HasModule(api.ModuleCalendar) {
		return calendar, nil
	}
	if actor.HasModule(api.ModuleProjects) {
		if calendar.Deadlines, err = listDeadlines(tx, params); err != nil {
			return nil, err
		}
	}
	if actor.HasModule(api.ModuleLeave) {
		if calendar.Holidays, err = listHolidays(tx, params.From, params.To); err != nil {
			return nil, err
		}
	}
	calendar.Leave, err = listApprovedLeave(tx, params.From, params.To)
	return calendar, err
}

func listCalendarAssignments(tx *gorm.DB, params api.GetCalendarParams) ([]api.CalendarAssignment, error) {
	actor := access.FromTx(tx)
	span := interval{params.From.Start(actor.Company.Location), params.To.End(actor.Company.Location)}
	assignments, err := listInRange(tx, span, params.MemberID)
	if err != nil {
		return nil, err
	}
	outside, err := listOverlappingOutside(tx, assignments, span)
	if err != nil {
		return nil, err
	}
	conflicts, err := buildConflictIndex(tx, assignments, append(slices.Clip(assignments), outside...))
	if err != nil {
		return nil, err
	}
	items := make([]api.CalendarAssignment, len(assignments))
	for index := range assignments {
		assignment := &assignments[index]
		items[index] = api.CalendarAssignment{
			ID:         assignment.ID,
			ProjectID:  assignment.getVisibleProjectID(actor),
			MemberID:   assignment.MemberID,
			AssetID:    assignment.AssetID,
			IsRepeated: assignment.SeriesID != nil,
			Start:      assignment.StartsAt,
			End:        assignment.EndsAt,
			Conflicts:  conflicts.findDisplayedConflicts(assignment),
		}
	}
	return items, nil
}

// listOverlappingOutside returns the stored assignments outside span that overlap one of
// assignments. Only an assignment that crosses a boundary of span can have any.
func listOverlappingOutside(tx *gorm.DB, assignments []Assignment, span interval) ([]Assignment, error) {
	var crossing []Assignment
	for index := range assignments {
		if !span.contains(assignments[index].getInterval()) {
			crossing = append(crossing, assignments[index])
		}
	}
	overlapping, err := listOverlapping(tx, crossing)
	return slices.DeleteFunc(overlapping, func(other Assignment) bool { return span.overlaps(other.getInterval()) }), err
}

func listDeadlines(tx *gorm.DB, params api.GetCalendarParams) ([]api.CalendarDeadline, error) {
	const query = `
		SELECT t.id, t.project_id, t.title, t.assignee_id, t.due_date
		FROM tasks t JOIN projects p ON p.company_id = @company_id AND p.id = t.project_id
		WHERE t.company_id = @company_id AND t.due_date BETWEEN @from AND @to AND t.status <> 'done'
			AND p.status <> 'archived' AND (CAST(@member_id AS uuid) IS NULL OR t.assignee_id = @member_id)
		ORDER BY t.due_date, t.title, t.id`
	deadlines := []api.CalendarDeadline{}
	args := database.Args{"from": params.From, "to": params.To, "member_id": params.MemberID}
	if err := database.Raw(tx, query, args).Scan(&deadlines).Error; err != nil {
		return nil, fmt.Errorf("list deadlines from %s to %s: %w", params.From, params.To, err)
	}
	return deadlines, nil
}

func listHolidays(tx *gorm.DB, from, to civil.Date) ([]api.CalendarHoliday, error) {
	const query = `SELECT date, name FROM holidays WHERE company_id = @company_id AND date BETWEEN @from AND @to ORDER BY date`
	holidays := []api.CalendarHoliday{}
	if err := database.Raw(tx, query, database.Args{"from": from, "to": to}).Scan(&holidays).Error; err != nil {
		return nil, fmt.Errorf("list holidays from %s to %s: %w", from, to, err)
	}
	return holidays, nil
}

// listApprovedLeave returns the leave that touches a date from from to to, and none while the
// leave module is off. An employee does not get the type of a colleague's leave.
func listApprovedLeave(tx *gorm.DB, from, to civil.Date) ([]api.CalendarLeave, error) {
	actor := access.FromTx(tx)
	if !actor.HasModule(api.ModuleLeave) {
		return []api.CalendarLeave{}, nil
	}
	const query = `
		SELECT id, member_id, type, start_date, end_date, starts_at_noon, ends_at_noon FROM leave_requests
		WHERE company_id = @company_id AND status = 'approved' AND end_date >= @from AND start_date <= @to
		ORDER BY start_date, id`
	var rows []struct {
		ID, MemberID             uuid.UUID
		Type                     string
		StartDate, EndDate       civil.Date
		StartsAtNoon, EndsAtNoon bool
	}
	if err := database.Raw(tx, query, database.Args{"from": from, "to": to}).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list approved leave from %s to %s: %w", from, to, err)
	}
	location := actor.Company.Location
	leave := make([]api.CalendarLeave, len(rows))
	for index, row := range rows {
		entry := api.CalendarLeave{
			ID: row.ID, MemberID: row.MemberID, StartDate: row.StartDate, EndDate: row.EndDate,
			Start: row.StartDate.Start(location), End: row.EndDate.End(location),
		}
		if row.StartsAtNoon {
			entry.Start = row.StartDate.At(noonHour, 0, location)
		}
		if row.EndsAtNoon {
			entry.End = row.EndDate.At(noonHour, 0, location)
		}
		if actor.CanManage() || row.MemberID == actor.MemberID {
			entry.Type = &row.Type
		}
		leave[index] = entry
	}
	return leave, nil
}
