package correction

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const maxSessionDuration = 24 * time.Hour

// applyCorrection changes the timesheet, and returns a Correction with the date, IDs and times.
func applyCorrection(tx *gorm.DB, body api.CorrectionCreate) (Correction, error) {
	if body.Kind == api.CorrectionKindAddSession {
		return addSession(tx, body)
	}
	original, err := findSession(tx, body)
	if err != nil {
		return Correction{}, err
	}
	actor := access.FromTx(tx)
	correction := Correction{
		Date:              civil.DateOf(original.StartedAt, actor.Company.Location),
		WorkSessionID:     original.ID,
		OriginalStartedAt: &original.StartedAt,
		OriginalEndedAt:   original.EndedAt,
	}
	var fixed attendance.WorkSession
	switch body.Kind {
	case api.CorrectionKindRemoveSession:
		return correction, attendance.RemoveSession(tx, original)
	case api.CorrectionKindVoidScan:
		correction.ScanID = body.ScanID
		return correction, voidScan(tx, original, body.ScanID)
	case api.CorrectionKindConfirm:
		fixed, err = confirmSession(original)
	case api.CorrectionKindUseNextScan:
		fixed, err = endAtNextScan(tx, original)
	default:
		fixed, err = correctTimes(original, body.StartedAt, body.EndedAt, actor.Now)
	}
	if err != nil {
		return Correction{}, err
	}
	correction.Date = civil.DateOf(fixed.StartedAt, actor.Company.Location)
	correction.StartedAt, correction.EndedAt = &fixed.StartedAt, fixed.EndedAt
	return correction, attendance.FixSession(tx, original, fixed)
}

func findSession(tx *gorm.DB, body api.CorrectionCreate) (attendance.WorkSession, error) {
	if body.WorkSessionID == nil {
		return attendance.WorkSession{}, apperror.NewInvalidField("workSessionId", "Pick the session to correct.")
	}
	var sessions []attendance.WorkSession
	if err := tx.Where("id = ? AND member_id = ?", *body.WorkSessionID, body.MemberID).Find(&sessions).Error; err != nil {
		return attendance.WorkSession{}, fmt.Errorf("load work session %s: %w", *body.WorkSessionID, err)
	}
	if len(sessions) == 0 {
		return attendance.WorkSession{}, newTimesheetChangedError()
	}
	return sessions[0], nil
}

func newTimesheetChangedError() error {
	return apperror.NewConflict("timesheet_changed", "This timesheet has changed in the meantime. Check it again.")
}

func confirmSession(session attendance.WorkSession) (attendance.WorkSession, error) {
	if !session.IsUnconfirmed {
		return session, newTimesheetChangedError()
	}
	session.IsUnconfirmed = false
	return session, nil
}

// correctTimes returns session with those of startedAt and endedAt that are not nil.
func correctTimes(session attendance.WorkSession, startedAt, endedAt *time.Time, now time.Time) (attendance.WorkSession, error) {
	if startedAt == nil && endedAt == nil {
		return session, apperror.NewInvalidField("endedAt", "Change the start or the end.")
	}
	if startedAt != nil {
		session.StartedAt = startedAt.UTC().Truncate(time.Microsecond)
	}
	if endedAt != nil {
		session.EndedAt = new(endedAt.UTC().Truncate(time.Microsecond))
		session.IsAutoClosed, session.IsUnconfirmed = false, false
	}
	session.IsCorrected = true
	return session, validateTimes(session, now)
}

func validateTimes(session attendance.WorkSession, now time.Time) error {
	switch {
	case session.EndedAt == nil:
		return apperror.NewInvalidField("endedAt", "Enter when the session ended.")
	case !session.EndedAt.After(session.StartedAt):
		return apperror.NewInvalidField("endedAt", "The end must be after the start.")
	case session.EndedAt.After(now):
		return apperror.NewInvalidField("endedAt", "The end can’t be in the future.")
	case session.EndedAt.Sub(session.StartedAt) > maxSessionDuration:
		return apperror.NewInvalidField("endedAt", "A session can’t be longer than 24 hours.")
	}
	return nil
}

// endAtNextScan returns the auto-closed session with the next clock-in as its clock-out.
func endAtNextScan(tx *gorm.DB, session attendance.WorkSession) (attendance.WorkSession, error) {
	if !session.IsUnconfirmed {
		return session, newTimesheetChangedError()
	}
	var next []attendance.WorkSession
	err := tx.Where("member_id = ? AND started_at > ?", session.MemberID, session.StartedAt).Order("started_at").Limit(1).Find(&next).Error
	if err != nil {
		return session, fmt.Errorf("load work session after %s: %w", session.ID, err)
	}
	if len(next) == 0 || next[0].IsFixed {
		return session, apperror.NewRuleViolation("no_next_scan", "There’s no later scan to use as the clock-out.")
	}
	scan, err := database.FindByID[attendance.Scan](tx, *next[0].ClockInScanID)
	if err != nil {
		return session, fmt.Errorf("load clock-in scan of work session %s: %w", next[0].ID, err)
	}
	session.ClockOutScanID = &scan.ID
	session.IsOffline = session.IsOffline || scan.IsOffline
	return correctTimes(session, nil, &scan.At, access.FromTx(tx).Now)
}

func voidScan(tx *gorm.DB, session attendance.WorkSession, scanID *uuid.UUID) error {
	if scanID == nil {
		return apperror.NewInvalidField("scanId", "Pick the scan to void.")
	}
	if !session.HasScan(*scanID) {
		return newTimesheetChangedError()
	}
	if session.IsFixed {
		return apperror.NewRuleViolation("work_session_fixed", "This session has been corrected. Change its times or remove it instead.")
	}
	return attendance.VoidScan(tx, session, *scanID)
}

func addSession(tx *gorm.DB, body api.CorrectionCreate) (Correction, error) {
	actor := access.FromTx(tx)
	if body.StartedAt == nil {
		return Correction{}, apperror.NewInvalidField("startedAt", "Enter when the session started.")
	}
	date := civil.DateOf(*body.StartedAt, actor.Company.Location)
	if !date.Before(actor.Today()) {
		return Correction{}, apperror.NewInvalidField("startedAt", "A missed session can only be added on a past day.")
	}
	blank := attendance.WorkSession{Key: database.NewKey(nil), MemberID: body.MemberID, SiteID: body.SiteID}
	session, err := correctTimes(blank, body.StartedAt, body.EndedAt, actor.Now)
	if err != nil {
		return Correction{}, err
	}
	correction := Correction{Date: date, WorkSessionID: session.ID, StartedAt: &session.StartedAt, EndedAt: session.EndedAt}
	return correction, attendance.AddSession(tx, session)
}
