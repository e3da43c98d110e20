package gamification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// score is a member's all-time points and current streak.
type score struct {
	Standing
	// Streak is nil if the company's modules allow no attendance awards.
	Streak                 *api.Streak
	LatestAttendanceAwards []PointEvent
}

// loadScore returns gorm.ErrRecordNotFound for an unknown memberID.
func loadScore(tx *gorm.DB, memberID uuid.UUID) (result score, err error) {
	if result.Standing, err = loadStanding(tx, memberID); err != nil {
		return result, err
	}
	actor := access.FromTx(tx)
	if !canEarnAttendanceAwards(actor) {
		return result, nil
	}
	// A clock-in just before midnight can be on time for a shift of tomorrow.
	if result.LatestAttendanceAwards, err = listAttendanceAwards(tx, memberID, actor.Today().AddDays(2)); err != nil {
		return result, err
	}
	result.Streak = &api.Streak{TargetDayCount: streakTargetDayCount}
	if len(result.LatestAttendanceAwards) == 0 {
		return result, nil
	}
	latestAward := result.LatestAttendanceAwards[0]
	laterDays, err := listScheduledDays(tx, memberID, latestAward.ShiftDate.AddDays(1))
	if err != nil {
		return result, err
	}
	if !isStreakBroken(laterDays, actor.Today()) {
		result.Streak.DayCount = latestAward.StreakDayCount
	}
	return result, nil
}

func loadStanding(tx *gorm.DB, memberID uuid.UUID) (Standing, error) {
	const query = `
		SELECT m.id AS member_id, m.name, m.points,
			(SELECT count(*) + 1 FROM members WHERE company_id = @company_id AND active AND points > m.points) AS rank
		FROM members m WHERE m.company_id = @company_id AND m.id = @member_id`
	var standing Standing
	if err := database.Raw(tx, query, database.Args{"member_id": memberID}).Take(&standing).Error; err != nil {
		return standing, fmt.Errorf("load rank of member %s: %w", memberID, err)
	}
	return standing, nil
}

func loadSummary(tx *gorm.DB, memberID uuid.UUID) (api.PointSummary, error) {
	actor := access.FromTx(tx)
	memberScore, err := loadScore(tx, memberID)
	if err != nil {
		return api.PointSummary{}, err
	}
	totals, err := loadAwardTotals(tx, memberID)
	if err != nil {
		return api.PointSummary{}, err
	}
	rules, err := loadRules(tx, actor.Now)
	if err != nil {
		return api.PointSummary{}, err
	}
	return api.PointSummary{
		Points:                 memberScore.Points,
		Rank:                   memberScore.Rank,
		Streak:                 memberScore.Streak,
		Badges:                 listBadges(actor, totals),
		Rules:                  rules.toAPI(),
		LatestAttendanceAwards: listing.MapRows(memberScore.LatestAttendanceAwards, PointEvent.toAPI),
	}, nil
}
