package attendance

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
)

// The functions of this file write a manager's decision. The caller has called LockTimesheet.

// AddSession stores session, which is closed and has no scans, as fixed.
func AddSession(tx *gorm.DB, session WorkSession) error {
	if err := refuseOverlap(tx, session); err != nil {
		return err
	}
	session.IsFixed = true
	if err := tx.Create(&session).Error; err != nil {
		return fmt.Errorf("add work session %s: %w", session.ID, err)
	}
	return finishRepair(tx, session.MemberID, session.StartedAt)
}

// FixSession replaces the stored work session original by session, which is closed, and whose
// times no later derivation changes.
func FixSession(tx *gorm.DB, original, session WorkSession) error {
	if err := refuseOverlap(tx, session); err != nil {
		return err
	}
	session.IsFixed, session.SettledAt = true, nil
	if session.ClockOutScanID != nil {
		session.AutoCloseAt = nil
	} else if session.AutoCloseAt != nil {
		// Only a scan that has been made already can be the missing clock-out.
		session.AutoCloseAt = new(getEarlier(*session.AutoCloseAt, access.FromTx(tx).Now))
	}
	if err := saveSession(tx, session); err != nil {
		return fmt.Errorf("fix work session %s: %w", session.ID, err)
	}
	if err := setScanStatus(tx, api.ScanStatusReplaced, session.ClockInScanID, session.ClockOutScanID); err != nil {
		return err
	}
	return finishRepair(tx, session.MemberID, getEarlier(original.StartedAt, session.StartedAt))
}

// RemoveSession deletes session and voids its scans.
func RemoveSession(tx *gorm.DB, session WorkSession) error {
	if err := tx.Where("id = ?", session.ID).Delete(&WorkSession{}).Error; err != nil {
		return fmt.Errorf("remove work session %s: %w", session.ID, err)
	}
	if err := setScanStatus(tx, api.ScanStatusVoided, session.ClockInScanID, session.ClockOutScanID); err != nil {
		return err
	}
	return finishRepair(tx, session.MemberID, session.StartedAt)
}

// VoidScan takes scanID, a scan of the derived work session session, out of the derivation.
func VoidScan(tx *gorm.DB, session WorkSession, scanID uuid.UUID) error {
	if err := setScanStatus(tx, api.ScanStatusVoided, &scanID); err != nil {
		return err
	}
	return finishRepair(tx, session.MemberID, session.StartedAt)
}

func finishRepair(tx *gorm.DB, memberID uuid.UUID, from time.Time) error {
	database.AnnounceChange(tx, Entity)
	return Rederive(tx, memberID, from)
}

// setScanStatus sets status on scanIDs, which may be nil, and on their repeats, which would
// otherwise count in their place.
func setScanStatus(tx *gorm.DB, status api.ScanStatus, scanIDs ...*uuid.UUID) error {
	const statement = `
		UPDATE scans SET status = @status FROM scans counted
		WHERE counted.company_id = @company_id AND counted.id IN @scan_ids
			AND scans.company_id = @company_id AND scans.member_id = counted.member_id AND scans.status <> 'voided'
			AND scans.at >= counted.at AND scans.at < counted.at + make_interval(secs => @window_seconds)`
	args := database.Args{"status": status, "scan_ids": scanIDs, "window_seconds": repeatWindow.Seconds()}
	if err := database.Exec(tx, statement, args).Error; err != nil {
		return fmt.Errorf("mark scans as %s: %w", status, err)
	}
	return nil
}

func refuseOverlap(tx *gorm.DB, session WorkSession) error {
	sessions, err := listSessions(tx, session.MemberID, session.StartedAt, *session.EndedAt)
	if err != nil {
		return err
	}
	for _, other := range sessions {
		if other.ID != session.ID {
			start := other.StartedAt.In(access.FromTx(tx).Company.Location).Format("15:04 on Mon 2 Jan")
			return apperror.NewRuleViolation("work_session_overlap", "These times overlap the session that started at "+start+".")
		}
	}
	return nil
}
