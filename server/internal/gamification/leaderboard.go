package gamification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const maxLeaderboardEntries = 200

// Standing is one member's position on a leaderboard. Members with equal Points share a Rank.
type Standing struct {
	MemberID uuid.UUID
	Name     string
	Points   int
	Rank     int
}

// RankMembers returns every active member, by the points that they earned on the dates from to to.
func RankMembers(tx *gorm.DB, from, to civil.Date) ([]Standing, error) {
	const totalsQuery = `
		SELECT m.id, m.name, coalesce(e.points, 0) AS points
		FROM members m LEFT JOIN (
			SELECT member_id, sum(points) AS points FROM point_events
			WHERE company_id = @company_id AND at >= @start AND at < @end GROUP BY member_id
		) e ON e.member_id = m.id
		WHERE m.company_id = @company_id AND m.active`
	location := access.FromTx(tx).Company.Location
	return rankTotals(tx, totalsQuery, database.Args{"start": from.Start(location), "end": to.End(location)})
}

func rankMembersInPeriod(tx *gorm.DB, period api.LeaderboardPeriod) ([]Standing, error) {
	today := access.FromTx(tx).Today()
	switch period {
	case api.LeaderboardPeriodWeek:
		return RankMembers(tx, today.StartOfWeek(), today)
	case api.LeaderboardPeriodMonth:
		return RankMembers(tx, civil.NewDate(today.Year(), today.Month(), 1), today)
	default:
		return rankTotals(tx, `SELECT id, name, points FROM members WHERE company_id = @company_id AND active`, nil)
	}
}

// rankTotals ranks the rows of totalsQuery, a constant query of id, name and points.
func rankTotals(tx *gorm.DB, totalsQuery string, args database.Args) ([]Standing, error) {
	query := `
		SELECT id AS member_id, name, points, rank() OVER (ORDER BY points DESC) AS rank
		FROM (` + totalsQuery + `) totals ORDER BY points DESC, name, id`
	var standings []Standing
	if err := database.Raw(tx, query, args).Scan(&standings).Error; err != nil {
		return nil, fmt.Errorf("rank members: %w", err)
	}
	return standings, nil
}

// buildLeaderboard keeps the first standings that have points, and that of callerID.
func buildLeaderboard(standings []Standing, callerID uuid.UUID) api.Leaderboard {
	leaderboard := api.Leaderboard{Entries: []api.LeaderboardEntry{}}
	for index, standing := range standings {
		entry := api.LeaderboardEntry{MemberID: standing.MemberID, Points: standing.Points, Rank: standing.Rank}
		if standing.Points > 0 && index < maxLeaderboardEntries {
			leaderboard.Entries = append(leaderboard.Entries, entry)
		}
		if standing.MemberID == callerID {
			leaderboard.OwnEntry = entry
		}
	}
	return leaderboard
}
