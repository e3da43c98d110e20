package report

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/gamification"
	"shiftyard/server/internal/member"
)

// pointsChartQuery leaves out inactive members, as the leaderboard does.
const pointsChartQuery = `
	SELECT width_bucket(at, CAST(@period_starts AS timestamptz[])) AS period_number, sum(points) AS value
	FROM point_events
	WHERE company_id = @company_id AND at >= @start AND at < @end
		AND member_id NOT IN (SELECT id FROM members WHERE company_id = @company_id AND NOT active)
	GROUP BY period_number`

// loadPointsReport returns the leaderboard of the members who earned points within dates.
func loadPointsReport(tx *gorm.DB, dates dateRange) (api.PointsReport, error) {
	standings, err := gamification.RankMembers(tx, dates.from, dates.to)
	if err != nil {
		return api.PointsReport{}, err
	}
	report := api.PointsReport{Rows: []api.PointsReportRow{}}
	for _, standing := range standings {
		if standing.Points > 0 {
			report.TotalPoints += standing.Points
			report.Rows = append(report.Rows,
				api.PointsReportRow{ID: standing.MemberID, Name: standing.Name, Rank: standing.Rank, Points: standing.Points})
		}
	}
	points := newChart(dates, api.ChartUnitCount)
	err = points.addEventValues(tx, pointsChartQuery, dates.getArgs())
	report.Chart = points.toAPI()
	return report, err
}

func loadPointsBreakdown(tx *gorm.DB, dates dateRange, memberID uuid.UUID) (api.PointsBreakdown, error) {
	breakdown := api.PointsBreakdown{Rows: []api.PointsBreakdownRow{}}
	if _, err := database.FindByID[member.Member](tx, memberID); err != nil {
		return breakdown, fmt.Errorf("load member %s: %w", memberID, err)
	}
	const query = `
		SELECT reason, count(*) AS award_count, sum(points) AS points FROM point_events
		WHERE company_id = @company_id AND member_id = @member_id AND at >= @start AND at < @end
		GROUP BY reason ORDER BY points DESC, reason`
	args := dates.getArgs()
	args["member_id"] = memberID
	if err := database.Raw(tx, query, args).Scan(&breakdown.Rows).Error; err != nil {
		return breakdown, fmt.Errorf("sum points of member %s: %w", memberID, err)
	}
	return breakdown, nil
}

func writePoints(file *csvFile, report api.PointsReport) {
	file.addRow("Rank", "Person", "Points", "Person ID")
	for _, row := range report.Rows {
		file.addRow(strconv.Itoa(row.Rank), formatText(row.Name), strconv.Itoa(row.Points), row.ID.String())
	}
}
