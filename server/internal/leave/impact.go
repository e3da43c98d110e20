package leave

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// loadImpacts returns, by request ID, what approving each of requests would mean. The number of
// queries does not depend on the number of requests.
func loadImpacts(tx *gorm.DB, requests []Request) (map[uuid.UUID]*api.LeaveImpact, error) {
	impacts := make(map[uuid.UUID]*api.LeaveImpact, len(requests))
	if len(requests) == 0 {
		return impacts, nil
	}
	requestIDs := listing.MapRows(requests, Request.GetID)
	membersLedger, err := loadLedgerFor(tx, requests...)
	if err != nil {
		return nil, err
	}
	for _, request := range requests {
		impacts[request.ID] = &api.LeaveImpact{Balances: membersLedger.calculateChanges(request), Clashes: []api.LeaveClash{}}
	}
	if err := addOthersAwayCounts(tx, requestIDs, impacts); err != nil {
		return nil, err
	}
	if !access.FromTx(tx).HasModule(api.ModuleResources) {
		return impacts, nil
	}
	return impacts, addClashes(tx, requestIDs, impacts)
}

func addOthersAwayCounts(tx *gorm.DB, requestIDs []uuid.UUID, impacts map[uuid.UUID]*api.LeaveImpact) error {
	const query = `
		SELECT r.id AS request_id, (
			SELECT count(*) FROM (
				SELECT DISTINCT member_id FROM leave_requests
				WHERE company_id = @company_id AND status = 'approved'
					AND end_date >= r.start_date AND start_date <= r.end_date AND member_id <> r.member_id
			) away_members) AS member_count
		FROM leave_requests r
		WHERE r.company_id = @company_id AND r.id IN @request_ids`
	var rows []struct {
		RequestID   uuid.UUID
		MemberCount int
	}
	if err := database.Raw(tx, query, database.Args{"request_ids": requestIDs}).Scan(&rows).Error; err != nil {
		return fmt.Errorf("count colleagues on leave: %w", err)
	}
	for _, row := range rows {
		impacts[row.RequestID].OthersAwayCount = row.MemberCount
	}
	return nil
}

func addClashes(tx *gorm.DB, requestIDs []uuid.UUID, impacts map[uuid.UUID]*api.LeaveImpact) error {
	const query = `
		SELECT r.id AS request_id, p.name AS project_name, count(*) AS shift_count
		FROM leave_requests r
		JOIN assignments a ON a.company_id = @company_id AND a.member_id = r.member_id
			AND a.ends_at > (r.start_date + CASE WHEN r.starts_at_noon THEN time '12:00' ELSE time '00:00' END) AT TIME ZONE @time_zone
			AND a.starts_at < (r.end_date + CASE WHEN r.ends_at_noon THEN time '12:00' ELSE time '24:00' END) AT TIME ZONE @time_zone
		LEFT JOIN projects p ON p.company_id = @company_id AND p.id = a.project_id AND @has_projects
		WHERE r.company_id = @company_id AND r.id IN @request_ids
		GROUP BY r.id, p.id, p.name
		ORDER BY shift_count DESC, p.name`
	actor := access.FromTx(tx)
	var rows []struct {
		RequestID   uuid.UUID
		ProjectName *string
		ShiftCount  int
	}
	err := database.Raw(tx, query, database.Args{
		"request_ids":  requestIDs,
		"time_zone":    actor.Company.Location.String(),
		"has_projects": actor.HasModule(api.ModuleProjects),
	}).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("count shifts during leave: %w", err)
	}
	for _, row := range rows {
		impact := impacts[row.RequestID]
		impact.Clashes = append(impact.Clashes, api.LeaveClash{ProjectName: row.ProjectName, ShiftCount: row.ShiftCount})
	}
	return nil
}
