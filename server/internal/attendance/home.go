package attendance

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// homeShiftCount gives a phone that stays offline about a week of shifts.
const homeShiftCount = 10

// LoadHomeSection returns the actor's clock status and, for managers, who is on site.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeAttendance, error) {
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	shifts, err := listNextShifts(tx)
	if err != nil {
		return nil, err
	}
	section := &api.HomeAttendance{Shifts: listing.MapRows(shifts, Shift.toAPI)}
	var latest []WorkSession
	if err := tx.Where("member_id = ?", actor.MemberID).Order("started_at DESC").Limit(1).Find(&latest).Error; err != nil {
		return nil, fmt.Errorf("load latest work session of member %s: %w", actor.MemberID, err)
	}
	if len(latest) > 0 {
		section.LatestWorkSession = new(latest[0].ToAPI(actor.Company.Location))
	}
	if !actor.CanManage() {
		return section, nil
	}
	onSite, err := loadOnSite(tx)
	for index := range onSite.Groups {
		onSite.Groups[index].People = nil
	}
	section.OnSite = &onSite
	return section, err
}

func listNextShifts(tx *gorm.DB) ([]Shift, error) {
	actor := access.FromTx(tx)
	if !actor.HasModule(api.ModuleResources) {
		return nil, nil
	}
	const query = `
		SELECT a.starts_at, a.ends_at, p.id AS project_id, p.name AS project_name
		FROM assignments a
		LEFT JOIN projects p ON p.company_id = @company_id AND p.id = a.project_id AND @has_projects
		WHERE a.company_id = @company_id AND a.member_id = @member_id AND a.ends_at > @now
		ORDER BY a.ends_at LIMIT @shift_count`
	var shifts []Shift
	err := database.Raw(tx, query, database.Args{
		"member_id": actor.MemberID, "now": actor.Now, "shift_count": homeShiftCount, "has_projects": actor.HasModule(api.ModuleProjects),
	}).Scan(&shifts).Error
	if err != nil {
		return nil, fmt.Errorf("list next shifts of member %s: %w", actor.MemberID, err)
	}
	return shifts, nil
}
