package attendance

import (
	"time"

	"shiftyard/server/internal/civil"
)

const (
	maxEarlyArrival = 60 * time.Minute
	maxLateArrival  = 5 * time.Minute

	// maxAssignmentDuration, which the table enforces, gives index scans an upper bound on ends_at.
	maxAssignmentDuration = 744 * time.Hour

	maxNightShiftDuration = 16 * time.Hour
	// maxNightShiftDelay is how long after 23:59 a night shift may start.
	maxNightShiftDelay = time.Hour
	// nightShiftOvertime is how long after a night shift's end its work session stays open.
	nightShiftOvertime = 4 * time.Hour
)

// getAutoClose returns when a work session that began at startedAt is auto-closed (deadline), and
// the end that it then gets (endedAt). Both are the next 23:59, unless a night shift covers it.
func getAutoClose(startedAt time.Time, shifts []Shift, location *time.Location) (deadline, endedAt time.Time) {
	date := civil.DateOf(startedAt, location)
	dayEnd := date.At(23, 59, location)
	if !dayEnd.After(startedAt) {
		dayEnd = date.AddDays(1).At(23, 59, location)
	}
	deadline, endedAt = dayEnd, dayEnd
	for _, shift := range shifts {
		isNightShift := shift.EndsAt.Sub(shift.StartsAt) <= maxNightShiftDuration &&
			!shift.StartsAt.After(dayEnd.Add(maxNightShiftDelay))
		if isNightShift && shift.EndsAt.After(endedAt) {
			deadline, endedAt = shift.EndsAt.Add(nightShiftOvertime), shift.EndsAt
		}
	}
	return deadline, endedAt
}

// findShift returns the shift that a clock-in at instant is for: of those that have not ended and
// start within the hour, the one whose start is nearest. It returns nil if there is none.
func findShift(instant time.Time, shifts []Shift) *Shift {
	var nearest *Shift
	for index, shift := range shifts {
		if instant.Before(shift.StartsAt.Add(-maxEarlyArrival)) || !instant.Before(shift.EndsAt) {
			continue
		}
		if nearest == nil || instant.Sub(shift.StartsAt).Abs() < instant.Sub(nearest.StartsAt).Abs() {
			nearest = &shifts[index]
		}
	}
	return nearest
}

// getPunctuality returns the start of the shift that a clock-in at startedAt is the first for, and
// whether it is on time. Both are nil without a shift, and for a return from a break. previous is
// the work session before the clock-in, or nil.
func getPunctuality(startedAt time.Time, previous *WorkSession, shifts []Shift) (shiftStartsAt *time.Time, isOnTime *bool) {
	shift := findShift(startedAt, shifts)
	if shift == nil {
		return nil, nil
	}
	if previous != nil && (previous.endsAfter(shift.StartsAt) || !previous.StartedAt.Before(shift.StartsAt.Add(-maxEarlyArrival))) {
		return nil, nil
	}
	return &shift.StartsAt, new(startedAt.Sub(shift.StartsAt) <= maxLateArrival)
}
