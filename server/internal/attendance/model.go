// Package attendance turns scans into work sessions.
//
// Scans are the facts. Each write locks the member's row, loads the history that the write can
// affect (history.go), derives the work sessions with a pure function (derive.go), and stores the
// difference (rederive.go). A manager's correction fixes a work session, which makes it an input
// of that function.
package attendance

import (
	"time"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

// Entity names a work session in the audit log, in notifications and in live updates.
const Entity = "work_session"

// The JSON tags of these models are their column names, for loadHistory.

// Scan is one valid scan of a site's code.
type Scan struct {
	database.Key
	MemberID   uuid.UUID      `json:"member_id"`
	SiteID     uuid.UUID      `json:"site_id"`
	At         time.Time      `json:"at"`
	ReceivedAt time.Time      `json:"received_at"`
	IsOffline  bool           `json:"is_offline"`
	Status     api.ScanStatus `json:"status"`
}

// GetCreatedBy returns the member who scanned, for edit.FindReplay.
func (s Scan) GetCreatedBy() *uuid.UUID { return &s.MemberID }

func (s Scan) toAPI() api.TimesheetScan {
	return api.TimesheetScan{ID: s.ID, SiteID: s.SiteID, At: s.At, ReceivedAt: s.ReceivedAt, IsOffline: s.IsOffline, Status: s.Status}
}

// WorkSession is the time from a clock-in to its clock-out. A derived one has the ID of its
// clock-in scan. The migration describes the columns.
type WorkSession struct {
	database.Key
	MemberID       uuid.UUID  `json:"member_id"`
	SiteID         *uuid.UUID `json:"site_id"`
	StartedAt      time.Time  `json:"started_at"`
	EndedAt        *time.Time `json:"ended_at"`
	ClockInScanID  *uuid.UUID `json:"clock_in_scan_id"`
	ClockOutScanID *uuid.UUID `json:"clock_out_scan_id"`
	IsAutoClosed   bool       `json:"is_auto_closed"`
	IsUnconfirmed  bool       `json:"is_unconfirmed"`
	IsOffline      bool       `json:"is_offline"`
	IsCorrected    bool       `json:"is_corrected"`
	IsFixed        bool       `json:"is_fixed"`
	ShiftStartsAt  *time.Time `json:"shift_starts_at"`
	IsOnTime       *bool      `json:"is_on_time"`
	AutoCloseAt    *time.Time `json:"auto_close_at"`
	SettledAt      *time.Time `json:"settled_at"`
}

// HasScan reports whether scanID is the clock-in or the clock-out of s.
func (s WorkSession) HasScan(scanID uuid.UUID) bool {
	return isSameValue(s.ClockInScanID, &scanID) || isSameValue(s.ClockOutScanID, &scanID)
}

// ToAPI returns the work session as the API shows it, with its date in location.
func (s WorkSession) ToAPI(location *time.Location) api.WorkSession {
	response := api.WorkSession{
		ID:             s.ID,
		MemberID:       s.MemberID,
		SiteID:         s.SiteID,
		Date:           civil.DateOf(s.StartedAt, location),
		StartedAt:      s.StartedAt,
		EndedAt:        s.EndedAt,
		ClockInScanID:  s.ClockInScanID,
		ClockOutScanID: s.ClockOutScanID,
		IsAutoClosed:   s.IsAutoClosed,
		IsUnconfirmed:  s.IsUnconfirmed,
		IsOffline:      s.IsOffline,
		IsCorrected:    s.IsCorrected,
		IsFixed:        s.IsFixed,
		ShiftStartsAt:  s.ShiftStartsAt,
		IsOnTime:       s.IsOnTime,
	}
	if s.EndedAt == nil {
		response.AutoCloseAt = s.AutoCloseAt
	}
	return response
}

func (s WorkSession) endsAfter(instant time.Time) bool {
	return s.EndedAt == nil || s.EndedAt.After(instant)
}

func (s WorkSession) hasSamePunctuality(other WorkSession) bool {
	return isSameInstant(s.ShiftStartsAt, other.ShiftStartsAt) && isSameValue(s.IsOnTime, other.IsOnTime)
}

// hasSameDerivedFields compares what a derivation can change in a work session that keeps its ID.
func (s WorkSession) hasSameDerivedFields(other WorkSession) bool {
	return s.hasSamePunctuality(other) &&
		isSameInstant(s.EndedAt, other.EndedAt) &&
		isSameInstant(s.AutoCloseAt, other.AutoCloseAt) &&
		isSameInstant(s.SettledAt, other.SettledAt) &&
		isSameValue(s.ClockOutScanID, other.ClockOutScanID) &&
		s.IsCorrected == other.IsCorrected
}

// Shift is an assignment of a member.
type Shift struct {
	StartsAt    time.Time  `json:"starts_at"`
	EndsAt      time.Time  `json:"ends_at"`
	ProjectID   *uuid.UUID `json:"project_id"`
	ProjectName *string    `json:"project_name"`
}

func (s Shift) toAPI() api.AttendanceShift {
	return api.AttendanceShift{StartsAt: s.StartsAt, EndsAt: s.EndsAt, ProjectID: s.ProjectID, ProjectName: s.ProjectName}
}

func isSameInstant(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}

func isSameValue[T comparable](first, second *T) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}

func getEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}

func getLater(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
