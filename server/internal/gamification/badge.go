package gamification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

// The count at which each badge is earned.
const (
	earlyBirdDayCount = 10
	finisherTaskCount = 10
	pointsClubPoints  = 500
)

// awardTotals sums up all point events of one member.
type awardTotals struct {
	OnTimeDayCount        int
	LongestStreakDayCount int
	DoneTaskCount         int
	Points                int
}

func loadAwardTotals(tx *gorm.DB, memberID uuid.UUID) (awardTotals, error) {
	const query = `
		SELECT count(*) FILTER (WHERE reason = 'on_time') AS on_time_day_count,
			coalesce(max(streak_day_count), 0) AS longest_streak_day_count,
			count(*) FILTER (WHERE reason = 'task_done') AS done_task_count,
			coalesce(sum(points), 0) AS points
		FROM point_events WHERE company_id = @company_id AND member_id = @member_id`
	var totals awardTotals
	if err := database.Raw(tx, query, database.Args{"member_id": memberID}).Scan(&totals).Error; err != nil {
		return totals, fmt.Errorf("sum awards of member %s: %w", memberID, err)
	}
	return totals, nil
}

// listBadges returns the badges that can be earned with the modules of actor's company.
func listBadges(actor access.Actor, totals awardTotals) []api.Badge {
	var badges []api.Badge
	if canEarnAttendanceAwards(actor) {
		badges = append(badges,
			newBadge(api.BadgeKindEarlyBird, totals.OnTimeDayCount, earlyBirdDayCount),
			newBadge(api.BadgeKindOnARoll, totals.LongestStreakDayCount, streakTargetDayCount))
	}
	if actor.HasModule(api.ModuleProjects) {
		badges = append(badges, newBadge(api.BadgeKindFinisher, totals.DoneTaskCount, finisherTaskCount))
	}
	return append(badges, newBadge(api.BadgeKindPointsClub, totals.Points, pointsClubPoints))
}

func newBadge(kind api.BadgeKind, count, targetCount int) api.Badge {
	return api.Badge{Kind: kind, Count: min(count, targetCount), TargetCount: targetCount}
}

// canEarnAttendanceAwards reports whether actor's company has both clock-ins and shifts.
func canEarnAttendanceAwards(actor access.Actor) bool {
	return actor.HasModule(api.ModuleAttendance) && actor.HasModule(api.ModuleResources)
}
