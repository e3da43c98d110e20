package attendance

import (
	"time"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
)

// repeatWindow is how long after a counted scan another scan yields no event.
const repeatWindow = 60 * time.Second

// deriveSessions returns the work sessions that follow history.Previous, in order of time. The
// result depends on when the scans were made, and never on when they arrived.
func deriveSessions(history history, location *time.Location, now time.Time) []WorkSession {
	state := derivation{shifts: history.Shifts, location: location}
	for _, session := range history.Sessions {
		if session.IsFixed {
			state.pendingFixed = append(state.pendingFixed, session)
		}
	}
	for _, scan := range dropRepeats(history.Scans) {
		state.advanceTo(scan.At)
		state.applyScan(scan)
	}
	for len(state.pendingFixed) > 0 {
		state.addNextFixed()
	}
	state.advanceTo(now)

	previous := history.Previous
	for index := range state.sessions {
		session := &state.sessions[index]
		session.ShiftStartsAt, session.IsOnTime = getPunctuality(session.StartedAt, previous, history.Shifts)
		previous = session
	}
	return state.sessions
}

// dropRepeats returns scans, which are in order of time, without each active scan that follows a
// counted one within repeatWindow.
func dropRepeats(scans []Scan) []Scan {
	var kept []Scan
	var windowEnd time.Time
	for _, scan := range scans {
		if scan.Status == api.ScanStatusActive {
			if scan.At.Before(windowEnd) {
				continue
			}
			windowEnd = scan.At.Add(repeatWindow)
		}
		kept = append(kept, scan)
	}
	return kept
}

// derivation is the state of one pass over a member's scans.
type derivation struct {
	shifts       []Shift
	location     *time.Location
	pendingFixed []WorkSession
	sessions     []WorkSession
	// isClockOutMissing is true while the last of sessions is fixed and has no clock-out scan.
	isClockOutMissing bool
}

// advanceTo adds the fixed work sessions that start before instant, and applies an auto-close
// that is due by then.
func (d *derivation) advanceTo(instant time.Time) {
	for len(d.pendingFixed) > 0 && d.pendingFixed[0].StartedAt.Before(instant) {
		d.addNextFixed()
	}
	if open := d.getOpenSession(); open != nil && !instant.Before(*open.AutoCloseAt) {
		d.autoClose(open, instant)
	}
}

func (d *derivation) addNextFixed() {
	fixed := d.pendingFixed[0]
	if open := d.getOpenSession(); open != nil {
		if open.StartedAt.Equal(fixed.StartedAt) {
			d.sessions = d.sessions[:len(d.sessions)-1]
		} else {
			d.autoClose(open, fixed.StartedAt)
		}
	}
	d.pendingFixed = d.pendingFixed[1:]
	d.sessions = append(d.sessions, fixed)
	d.isClockOutMissing = fixed.AutoCloseAt != nil
}

func (d *derivation) applyScan(scan Scan) {
	last, open := d.getLastSession(), d.getOpenSession()
	switch {
	case scan.Status == api.ScanStatusVoided && open != nil:
		open.IsCorrected = true
	case scan.Status != api.ScanStatusActive:
		// A correction has taken this scan out.
	case open != nil:
		clockOut(open, scan)
	case last != nil && last.IsFixed && last.endsAfter(scan.At):
		// A late scan inside fixed times changes no hours, but still alternates in and out.
		d.isClockOutMissing = !d.isClockOutMissing && last.AutoCloseAt != nil
	case d.isClockOutMissing && scan.At.Before(*last.AutoCloseAt):
		// This is the clock-out that the manager had to do without, not a new clock-in.
		d.isClockOutMissing = false
	default:
		d.clockIn(scan)
	}
}

func (d *derivation) clockIn(scan Scan) {
	deadline, _ := getAutoClose(scan.At, d.shifts, d.location)
	d.isClockOutMissing = false
	d.sessions = append(d.sessions, WorkSession{
		Key:           database.Key{ID: scan.ID},
		MemberID:      scan.MemberID,
		SiteID:        &scan.SiteID,
		StartedAt:     scan.At,
		ClockInScanID: &scan.ID,
		IsOffline:     scan.IsOffline,
		AutoCloseAt:   &deadline,
	})
}

func clockOut(session *WorkSession, scan Scan) {
	session.EndedAt = &scan.At
	session.ClockOutScanID = &scan.ID
	session.IsOffline = session.IsOffline || scan.IsOffline
	session.AutoCloseAt = nil
	session.SettledAt = new(scan.At.Add(repeatWindow))
}

// autoClose ends session by the auto-close rule, but no later than latestEnd.
func (d *derivation) autoClose(session *WorkSession, latestEnd time.Time) {
	deadline, endedAt := getAutoClose(session.StartedAt, d.shifts, d.location)
	session.EndedAt = new(getEarlier(endedAt, latestEnd))
	session.IsAutoClosed, session.IsUnconfirmed = true, true
	// A work session that a fixed one cuts short depends on it, and so is never settled.
	if !latestEnd.Before(deadline) {
		session.SettledAt = new(getLater(deadline, session.StartedAt.Add(repeatWindow)))
	}
}

func (d *derivation) getLastSession() *WorkSession {
	if len(d.sessions) == 0 {
		return nil
	}
	return &d.sessions[len(d.sessions)-1]
}

func (d *derivation) getOpenSession() *WorkSession {
	if last := d.getLastSession(); last != nil && !last.IsFixed && last.EndedAt == nil {
		return last
	}
	return nil
}
