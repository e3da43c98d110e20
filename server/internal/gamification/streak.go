package gamification

import (
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
)

// streakTargetDayCount is the number of consecutive on-time days that earns the streak award.
const streakTargetDayCount = 5

// scheduledDay is a day that extends or breaks a streak. Days off and leave are not scheduled days.
type scheduledDay struct {
	Date civil.Date
	// OnTimeAt is the first on-time clock-in, or nil if there is none.
	OnTimeAt     *time.Time
	HasClockedIn bool
}

// deriveAttendanceAwards returns the events, without key and points, that days earn. days must be
// in order; streakDayCount is the length of the streak before the first of them.
func deriveAttendanceAwards(memberID uuid.UUID, streakDayCount int, days []scheduledDay) []PointEvent {
	var events []PointEvent
	for _, day := range days {
		if day.OnTimeAt == nil {
			streakDayCount = 0
			continue
		}
		streakDayCount++
		event := PointEvent{
			MemberID: memberID, Reason: api.PointReasonOnTime, At: *day.OnTimeAt, ShiftDate: &day.Date, StreakDayCount: streakDayCount,
		}
		events = append(events, event)
		if streakDayCount%streakTargetDayCount == 0 {
			event.Reason = api.PointReasonStreak
			events = append(events, event)
		}
	}
	return events
}

// isStreakBroken reports whether one of laterDays, the scheduled days after the last on-time one,
// was missed. today is not missed until the member has clocked in late.
func isStreakBroken(laterDays []scheduledDay, today civil.Date) bool {
	return len(laterDays) > 0 && (laterDays[0].HasClockedIn || laterDays[0].Date.Before(today))
}
