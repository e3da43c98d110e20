package schedule

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// LoadHomeSection returns the actor's shifts of today.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeSchedule, error) {
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	today := interval{actor.Today().Start(actor.Company.Location), actor.Today().End(actor.Company.Location)}
	shifts, err := listOwnShifts(tx, today)
	if err != nil {
		return nil, err
	}
	section := &api.HomeSchedule{Shifts: shifts}
	if len(shifts) == 0 {
		section.NextStart, err = findNextStart(tx, today.end)
	}
	return section, err
}

func listOwnShifts(tx *gorm.DB, span interval) ([]api.HomeScheduleShift, error) {
	const query = `
		SELECT a.id, a.starts_at, a.ends_at, p.id AS project_id, p.name AS project_name, c.colleague_ids, c.colleague_count
		FROM assignments a
		LEFT JOIN projects p ON @has_projects AND p.company_id = @company_id AND p.id = a.project_id,
		LATERAL (
			SELECT coalesce(to_json((array_agg(DISTINCT o.member_id))[1:2]), '[]') AS colleague_ids,
				count(DISTINCT o.member_id) AS colleague_count
			FROM assignments o
			WHERE o.company_id = @company_id AND o.project_id = p.id AND o.member_id <> a.member_id
				AND o.ends_at > a.starts_at AND o.ends_at < @max_end AND o.starts_at < least(a.ends_at, @end)
		) c
		WHERE a.company_id = @company_id AND a.member_id = @member_id
			AND a.ends_at > @start AND a.ends_at < @max_end AND a.starts_at < @end
		ORDER BY a.starts_at, a.id`
	actor := access.FromTx(tx)
	var rows []struct {
		ID               uuid.UUID
		StartsAt, EndsAt time.Time
		ProjectID        *uuid.UUID
		ProjectName      *string
		ColleagueIDs     []byte `gorm:"column:colleague_ids"`
		ColleagueCount   int
	}
	args := database.Args{
		"member_id": actor.MemberID, "has_projects": actor.HasModule(api.ModuleProjects),
		"start": span.start, "end": span.end, "max_end": span.end.Add(maxDuration),
	}
	if err := database.Raw(tx, query, args).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list shifts of member %s: %w", actor.MemberID, err)
	}
	shifts := make([]api.HomeScheduleShift, len(rows))
	for index, row := range rows {
		shifts[index] = api.HomeScheduleShift{
			ID: row.ID, Start: row.StartsAt, End: row.EndsAt,
			ProjectID: row.ProjectID, ProjectName: row.ProjectName, ColleagueCount: row.ColleagueCount,
		}
		if err := json.Unmarshal(row.ColleagueIDs, &shifts[index].ColleagueIds); err != nil {
			return nil, fmt.Errorf("decode colleague_ids of assignment %s: %w", row.ID, err)
		}
	}
	return shifts, nil
}

// findNextStart returns the earliest start of the actor's assignments that end after instant, or nil.
func findNextStart(tx *gorm.DB, instant time.Time) (*time.Time, error) {
	var next struct{ StartsAt *time.Time }
	err := tx.Model(&Assignment{}).Select("min(starts_at) AS starts_at").
		Where("member_id = ? AND ends_at > ?", access.FromTx(tx).MemberID, instant).Scan(&next).Error
	if err != nil {
		return nil, fmt.Errorf("find next shift: %w", err)
	}
	return next.StartsAt, nil
}
