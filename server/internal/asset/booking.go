package asset

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const bookingWindowDays = 7

// booking is an assignment of an asset. ProjectID is uuid.Nil without a project.
type booking struct {
	AssetID     uuid.UUID
	ProjectID   uuid.UUID
	ProjectName *string
	StartsAt    time.Time
	EndsAt      time.Time
}

func listNextBookings(tx *gorm.DB) ([]api.NextAssetBooking, error) {
	actor := access.FromTx(tx)
	if !actor.HasModule(api.ModuleResources) {
		return []api.NextAssetBooking{}, nil
	}
	const query = `
		SELECT a.asset_id, a.project_id, p.name AS project_name, a.starts_at, a.ends_at
		FROM assignments a
		LEFT JOIN projects p ON p.company_id = @company_id AND p.id = a.project_id AND @has_projects
		WHERE a.company_id = @company_id AND a.asset_id IS NOT NULL AND a.ends_at > @now AND a.starts_at < @window_end
		ORDER BY a.asset_id, a.starts_at, a.id`
	var bookings []booking
	err := database.Raw(tx, query, database.Args{
		"has_projects": actor.HasModule(api.ModuleProjects),
		"now":          actor.Now,
		"window_end":   actor.Today().AddDays(bookingWindowDays).Start(actor.Company.Location),
	}).Scan(&bookings).Error
	if err != nil {
		return nil, fmt.Errorf("list asset bookings: %w", err)
	}
	return mergeFirstBookings(bookings, actor.Company.Location), nil
}

// mergeFirstBookings returns the first booking of each asset, extended by the bookings that continue
// it for the same project on the same or the next day. bookings are sorted by asset and start.
func mergeFirstBookings(bookings []booking, location *time.Location) []api.NextAssetBooking {
	items := []api.NextAssetBooking{}
	var isContinued bool
	for index, current := range bookings {
		if index == 0 || bookings[index-1].AssetID != current.AssetID {
			items = append(items, api.NextAssetBooking{
				AssetID: current.AssetID, ProjectName: current.ProjectName, Start: current.StartsAt, End: current.EndsAt,
			})
			isContinued = true
			continue
		}
		item := &items[len(items)-1]
		gapDays := civil.DateOf(current.StartsAt, location).DaysSince(civil.DateOf(item.End, location))
		isContinued = isContinued && current.ProjectID == bookings[index-1].ProjectID && gapDays <= 1
		if isContinued && current.EndsAt.After(item.End) {
			item.End = current.EndsAt
		}
	}
	return items
}
