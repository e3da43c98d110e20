package schedule

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// selectVisible leaves out the bookings of assets while the assets module is off.
func selectVisible(tx *gorm.DB) *gorm.DB {
	if access.FromTx(tx).HasModule(api.ModuleAssets) {
		return tx
	}
	return tx.Where("asset_id IS NULL")
}

// selectStartingBefore also bounds ends_at, the column that the indexes are ordered by.
func selectStartingBefore(tx *gorm.DB, instant time.Time) *gorm.DB {
	return tx.Where("starts_at < ? AND ends_at < ?", instant, instant.Add(maxDuration))
}

// listInRange returns the visible assignments that overlap span, by their end. A non-nil memberID
// restricts them to that member. It scans the rows itself, because a week holds thousands and
// GORM's reflection would double the time.
func listInRange(tx *gorm.DB, span interval, memberID *uuid.UUID) ([]Assignment, error) {
	selection := selectStartingBefore(selectVisible(tx.Model(&Assignment{})), span.end).Where("ends_at > ?", span.start)
	if memberID != nil {
		selection = selection.Where("member_id = ?", *memberID)
	}
	rows, err := selection.Select("id, project_id, member_id, asset_id, series_id, starts_at, ends_at").Order("ends_at, starts_at").Rows()
	if err != nil {
		return nil, fmt.Errorf("list assignments from %s to %s: %w", span.start, span.end, err)
	}
	defer rows.Close()
	var assignments []Assignment
	for rows.Next() {
		assignments = append(assignments, Assignment{})
		row := &assignments[len(assignments)-1]
		if err := rows.Scan(&row.ID, &row.ProjectID, &row.MemberID, &row.AssetID, &row.SeriesID, &row.StartsAt, &row.EndsAt); err != nil {
			return nil, fmt.Errorf("scan assignment: %w", err)
		}
	}
	return assignments, rows.Err()
}

// listOverlapping returns the stored assignments that overlap one of subjects on its resource.
// A stored subject overlaps itself.
func listOverlapping(tx *gorm.DB, subjects []Assignment) ([]Assignment, error) {
	if len(subjects) == 0 {
		return nil, nil
	}
	const query = `
		SELECT DISTINCT a.id, a.project_id, a.member_id, a.asset_id, a.starts_at, a.ends_at
		FROM jsonb_to_recordset(CAST(@slots AS jsonb))
			AS s (member_id uuid, asset_id uuid, starts_at timestamptz, ends_at timestamptz, max_ends_at timestamptz),
		LATERAL (
			SELECT * FROM assignments WHERE company_id = @company_id AND member_id = s.member_id
				AND ends_at > s.starts_at AND ends_at < s.max_ends_at AND starts_at < s.ends_at
			UNION ALL
			SELECT * FROM assignments WHERE company_id = @company_id AND asset_id = s.asset_id
				AND ends_at > s.starts_at AND ends_at < s.max_ends_at AND starts_at < s.ends_at
		) a
		ORDER BY a.starts_at, a.id`
	slots, err := json.Marshal(listing.MapRows(subjects, func(subject Assignment) map[string]any {
		return map[string]any{
			"member_id": subject.MemberID, "asset_id": subject.AssetID,
			"starts_at": subject.StartsAt, "ends_at": subject.EndsAt, "max_ends_at": subject.EndsAt.Add(maxDuration),
		}
	}))
	if err != nil {
		return nil, fmt.Errorf("encode slots: %w", err)
	}
	var overlapping []Assignment
	if err := database.Raw(tx, query, database.Args{"slots": string(slots)}).Scan(&overlapping).Error; err != nil {
		return nil, fmt.Errorf("list overlapping assignments: %w", err)
	}
	return overlapping, nil
}

// findProjectName returns gorm.ErrRecordNotFound for an unknown projectID.
func findProjectName(tx *gorm.DB, projectID uuid.UUID) (string, error) {
	const query = `SELECT name FROM projects WHERE company_id = @company_id AND id = @id`
	var names []string
	if err := database.Raw(tx, query, database.Args{"id": projectID}).Scan(&names).Error; err != nil {
		return "", fmt.Errorf("find name of project %s: %w", projectID, err)
	}
	if len(names) == 0 {
		return "", gorm.ErrRecordNotFound
	}
	return names[0], nil
}
