package attendance

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

const (
	latestMemberCount = 3
	ungroupedName     = "Other shifts"
)

// presence is a member who is clocked in, or scheduled now, or both.
type presence struct {
	MemberID      uuid.UUID
	SiteID        *uuid.UUID
	ClockedInAt   *time.Time
	ShiftStartsAt *time.Time
	ShiftEndsAt   *time.Time
	// GroupID and GroupName are those of the shift's project, or else of the site.
	GroupID   *uuid.UUID
	GroupName *string
}

// A shift that has not begun counts only for someone who has arrived early, and approved leave
// excuses an absence. Of two current shifts, the one that gets the hours in reports is shown.
const presenceQuery = `
	WITH open_sessions AS (
		SELECT member_id, site_id, started_at FROM work_sessions
		WHERE company_id = @company_id AND ended_at IS NULL AND auto_close_at > @now
	), current_shifts AS (
		SELECT DISTINCT ON (member_id) member_id, starts_at, ends_at, project_id FROM assignments
		WHERE @has_resources AND company_id = @company_id AND ends_at > @now AND ends_at <= @latest_end
			AND starts_at <= @early_arrival_end AND (starts_at <= @now OR member_id IN (SELECT member_id FROM open_sessions))
		ORDER BY member_id, starts_at > @now, project_id IS NULL, starts_at DESC, id
	)
	SELECT m.id AS member_id, w.site_id, w.started_at AS clocked_in_at,
		a.starts_at AS shift_starts_at, a.ends_at AS shift_ends_at,
		coalesce(p.id, s.id) AS group_id, coalesce(p.name, s.name) AS group_name
	FROM open_sessions w
	FULL JOIN current_shifts a ON a.member_id = w.member_id
	JOIN members m ON m.company_id = @company_id AND m.id = coalesce(w.member_id, a.member_id)
	LEFT JOIN projects p ON p.company_id = @company_id AND p.id = a.project_id AND @has_projects
	LEFT JOIN sites s ON s.company_id = @company_id AND s.id = w.site_id
	WHERE m.active AND (w.member_id IS NOT NULL OR NOT EXISTS (
		SELECT FROM leave_requests l
		WHERE @has_leave AND l.company_id = @company_id AND l.member_id = m.id AND l.status = 'approved'
			AND l.start_date <= @today AND l.end_date >= @today
			AND NOT (l.starts_at_noon AND l.start_date = @today AND @is_morning)
			AND NOT (l.ends_at_noon AND l.end_date = @today AND NOT @is_morning)))
	ORDER BY w.started_at DESC NULLS FIRST, m.name, m.id`

func loadOnSite(tx *gorm.DB) (api.OnSite, error) {
	actor := access.FromTx(tx)
	var presences []presence
	err := database.Raw(tx, presenceQuery, database.Args{
		"now":               actor.Now,
		"early_arrival_end": actor.Now.Add(maxEarlyArrival),
		"latest_end":        actor.Now.Add(maxEarlyArrival + maxAssignmentDuration),
		"today":             actor.Today(),
		"is_morning":        actor.Now.Before(actor.Today().At(12, 0, actor.Company.Location)),
		"has_resources":     actor.HasModule(api.ModuleResources),
		"has_projects":      actor.HasModule(api.ModuleProjects),
		"has_leave":         actor.HasModule(api.ModuleLeave),
	}).Scan(&presences).Error
	if err != nil {
		return api.OnSite{}, fmt.Errorf("list present and scheduled members: %w", err)
	}
	return summarizePresences(presences), nil
}

// summarizePresences counts presences, which have the latest clock-in first, and groups them.
func summarizePresences(presences []presence) api.OnSite {
	onSite := api.OnSite{LatestMemberIds: []uuid.UUID{}, Groups: []api.OnSiteGroup{}}
	for _, person := range presences {
		index := slices.IndexFunc(onSite.Groups, func(group api.OnSiteGroup) bool { return isSameValue(group.ID, person.GroupID) })
		if index < 0 {
			index = len(onSite.Groups)
			onSite.Groups = append(onSite.Groups, api.OnSiteGroup{ID: person.GroupID, Name: *cmp.Or(person.GroupName, new(ungroupedName))})
		}
		group := &onSite.Groups[index]
		group.People = append(group.People, api.OnSitePerson{
			MemberID:      person.MemberID,
			SiteID:        person.SiteID,
			ClockedInAt:   person.ClockedInAt,
			ShiftStartsAt: person.ShiftStartsAt,
			ShiftEndsAt:   person.ShiftEndsAt,
		})
		if person.ShiftStartsAt != nil {
			onSite.ScheduledCount++
		}
		if person.ClockedInAt == nil {
			group.AbsentCount++
			onSite.AbsentCount++
			continue
		}
		group.PresentCount++
		onSite.PresentCount++
		if len(onSite.LatestMemberIds) < latestMemberCount {
			onSite.LatestMemberIds = append(onSite.LatestMemberIds, person.MemberID)
		}
	}
	slices.SortFunc(onSite.Groups, func(first, second api.OnSiteGroup) int {
		return cmp.Or(cmp.Compare(len(second.People), len(first.People)), cmp.Compare(first.Name, second.Name))
	})
	return onSite
}
