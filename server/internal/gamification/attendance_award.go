package gamification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

// SyncAttendanceAwards makes the on_time and streak awards of memberID agree with their work
// sessions, assignments and approved leave, after a change to one of those at or after from. It is
// idempotent, and an award that is still earned keeps its points.
func SyncAttendanceAwards(tx *gorm.DB, memberID uuid.UUID, from time.Time) error {
	if _, err := database.LockByID[member.Member](tx.Select("id"), memberID); err != nil {
		return fmt.Errorf("lock member %s: %w", memberID, err)
	}
	// A clock-in just after midnight can be on time for a shift of the previous date.
	firstDate := civil.DateOf(from, access.FromTx(tx).Company.Location).AddDays(-1)
	stored, err := listAttendanceAwards(tx, memberID, firstDate)
	if err != nil {
		return err
	}
	streakDayCount := 0
	if len(stored) > 0 && stored[0].ShiftDate.Before(firstDate) {
		firstDate, streakDayCount = stored[0].ShiftDate.AddDays(1), stored[0].StreakDayCount
		stored = slices.DeleteFunc(stored, func(event PointEvent) bool { return event.ShiftDate.Before(firstDate) })
	}
	days, err := listScheduledDays(tx, memberID, firstDate)
	if err != nil {
		return err
	}
	return reconcileAwards(tx, stored, deriveAttendanceAwards(memberID, streakDayCount, days))
}

// listAttendanceAwards returns, by date, the awards from firstDate on, and those of the last
// on-time day before it.
func listAttendanceAwards(tx *gorm.DB, memberID uuid.UUID, firstDate civil.Date) ([]PointEvent, error) {
	const query = `
		SELECT id, member_id, reason, points, at, shift_date, streak_day_count FROM point_events
		WHERE company_id = @company_id AND member_id = @member_id AND shift_date >= (
			SELECT coalesce(max(shift_date), @first_date) FROM point_events
			WHERE company_id = @company_id AND member_id = @member_id AND shift_date < @first_date)
		ORDER BY shift_date, reason`
	var events []PointEvent
	if err := database.Raw(tx, query, database.Args{"member_id": memberID, "first_date": firstDate}).Scan(&events).Error; err != nil {
		return nil, fmt.Errorf("list attendance awards of member %s from %s: %w", memberID, firstDate, err)
	}
	return events, nil
}

// listScheduledDays returns, in order, the days from firstDate on whose shift has started or has a
// clock-in. A holiday, or a day with approved leave, is included only if the member was on time.
func listScheduledDays(tx *gorm.DB, memberID uuid.UUID, firstDate civil.Date) ([]scheduledDay, error) {
	const query = `
		SELECT shifts.date, min(started_at) FILTER (WHERE is_on_time) AS on_time_at, count(started_at) > 0 AS has_clocked_in
		FROM (
			SELECT (shift_starts_at AT TIME ZONE @time_zone)::date AS date, started_at, is_on_time FROM work_sessions
			WHERE company_id = @company_id AND member_id = @member_id AND started_at >= @previous_day_start
				AND shift_starts_at >= @day_start
			UNION ALL
			SELECT (starts_at AT TIME ZONE @time_zone)::date, NULL, NULL FROM assignments
			WHERE company_id = @company_id AND member_id = @member_id AND ends_at > @day_start
				AND starts_at >= @day_start AND starts_at <= @now
		) shifts
		GROUP BY shifts.date
		HAVING bool_or(is_on_time) OR NOT (
			EXISTS (SELECT FROM holidays h WHERE h.company_id = @company_id AND h.date = shifts.date)
			OR EXISTS (
				SELECT FROM leave_requests l
				WHERE l.company_id = @company_id AND l.member_id = @member_id AND l.status = 'approved'
					AND shifts.date BETWEEN l.start_date AND l.end_date))
		ORDER BY shifts.date`
	actor := access.FromTx(tx)
	location := actor.Company.Location
	var days []scheduledDay
	err := database.Raw(tx, query, database.Args{
		"member_id":          memberID,
		"time_zone":          location.String(),
		"day_start":          firstDate.Start(location),
		"previous_day_start": firstDate.AddDays(-1).Start(location),
		"now":                actor.Now,
	}).Scan(&days).Error
	if err != nil {
		return nil, fmt.Errorf("list scheduled days of member %s from %s: %w", memberID, firstDate, err)
	}
	return days, nil
}

// reconcileAwards creates, updates and deletes events until stored equals expected.
func reconcileAwards(tx *gorm.DB, stored, expected []PointEvent) error {
	for _, event := range expected {
		index := slices.IndexFunc(stored, func(candidate PointEvent) bool {
			return candidate.Reason == event.Reason && *candidate.ShiftDate == *event.ShiftDate
		})
		if index < 0 {
			if err := createEvent(tx, event); err != nil {
				return err
			}
			continue
		}
		if err := updateAward(tx, stored[index], event); err != nil {
			return err
		}
		stored = slices.Delete(stored, index, index+1)
	}
	for _, event := range stored {
		if err := deleteEvents(tx, "id = ?", event.ID); err != nil {
			return err
		}
	}
	return nil
}

func updateAward(tx *gorm.DB, stored, expected PointEvent) error {
	if stored.At.Equal(expected.At) && stored.StreakDayCount == expected.StreakDayCount {
		return nil
	}
	values := map[string]any{"at": expected.At, "streak_day_count": expected.StreakDayCount}
	if err := tx.Model(&PointEvent{}).Where("id = ?", stored.ID).Updates(values).Error; err != nil {
		return fmt.Errorf("update point event %s: %w", stored.ID, err)
	}
	database.AnnounceChange(tx, Entity)
	return nil
}
