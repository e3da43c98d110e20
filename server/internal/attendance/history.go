package attendance

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// shiftHorizon covers the last night shift that can keep a work session from now open.
const shiftHorizon = 27 * time.Hour

// history is the input of a derivation. Each slice is in order of time.
type history struct {
	// Previous is the last settled work session, which the derivation leaves alone. The other
	// fields hold what follows it, or the member's whole past if it is nil.
	Previous *WorkSession  `json:"previous"`
	Sessions []WorkSession `json:"sessions"`
	Scans    []Scan        `json:"scans"`
	Shifts   []Shift       `json:"shifts"`
}

// While the resources module is off, only the shifts that stored work sessions already refer to
// apply, so that switching it off changes no past hours.
const historyQuery = `
	WITH previous AS (
		SELECT * FROM work_sessions
		WHERE company_id = @company_id AND member_id = @member_id AND started_at < @from AND settled_at <= @from
		ORDER BY started_at DESC LIMIT 1
	), sessions AS (
		SELECT * FROM work_sessions
		WHERE company_id = @company_id AND member_id = @member_id
			AND started_at > coalesce((SELECT started_at FROM previous), '-infinity')
	), later_scans AS (
		SELECT id, member_id, site_id, at, received_at, is_offline, status FROM scans
		WHERE company_id = @company_id AND member_id = @member_id
			AND at >= coalesce((SELECT settled_at FROM previous), '-infinity')
	), shifts AS (
		SELECT a.id, a.starts_at, a.ends_at, p.id AS project_id, p.name AS project_name
		FROM assignments a
		LEFT JOIN projects p ON p.company_id = @company_id AND p.id = a.project_id AND @has_projects
		WHERE a.company_id = @company_id AND a.member_id = @member_id AND a.starts_at < @horizon
			AND a.ends_at > coalesce((SELECT ended_at FROM previous), '-infinity') AND a.ends_at <= @latest_end
			AND (@has_resources OR a.starts_at IN (SELECT shift_starts_at FROM sessions))
	)
	SELECT json_build_object(
		'previous', (SELECT to_json(previous) FROM previous),
		'sessions', (SELECT json_agg(sessions ORDER BY started_at) FROM sessions),
		'scans', (SELECT json_agg(later_scans ORDER BY at, id) FROM later_scans),
		'shifts', (SELECT json_agg(shifts ORDER BY starts_at, id) FROM shifts))`

// loadHistory returns, in one round trip, what a change at from can affect for memberID. Its cost
// does not depend on the length of the history before from.
func loadHistory(tx *gorm.DB, memberID uuid.UUID, from time.Time) (history, error) {
	actor := access.FromTx(tx)
	var historyJSON string
	err := database.Raw(tx, historyQuery, database.Args{
		"member_id":     memberID,
		"from":          from,
		"horizon":       actor.Now.Add(shiftHorizon),
		"latest_end":    actor.Now.Add(shiftHorizon + maxAssignmentDuration),
		"has_projects":  actor.HasModule(api.ModuleProjects),
		"has_resources": actor.HasModule(api.ModuleResources),
	}).Scan(&historyJSON).Error
	var loaded history
	if err == nil {
		err = json.Unmarshal([]byte(historyJSON), &loaded)
	}
	if err != nil {
		return history{}, fmt.Errorf("load attendance history of member %s: %w", memberID, err)
	}
	return loaded, nil
}
