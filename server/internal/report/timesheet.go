package report

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
)

// maxTimesheetRows bounds the memory of one export, which is built whole so that a failure cannot
// leave payroll with a truncated file.
const maxTimesheetRows = 500_000

const timesheetQuery = `
	SELECT m.id, m.name, coalesce(site.name, ''), s.started_at, s.ended_at,
		s.is_auto_closed, s.is_unconfirmed, s.is_offline, s.is_corrected
	FROM work_sessions s
	JOIN members m ON m.company_id = @company_id AND m.id = s.member_id
	LEFT JOIN sites site ON site.company_id = @company_id AND site.id = s.site_id
	WHERE s.company_id = @company_id AND s.started_at < @end
		AND (s.ended_at > @start OR s.ended_at IS NULL AND s.started_at >= @start)
	ORDER BY m.name, m.id, s.started_at`

type timesheetSession struct {
	memberID             uuid.UUID
	memberName, siteName string
	startedAt            time.Time
	// endedAt is nil while the member is clocked in.
	endedAt *time.Time

	isAutoClosed, isUnconfirmed, isOffline, isCorrected bool
}

// writeTimesheet writes one row for each work session that overlaps dates.
func writeTimesheet(tx *gorm.DB, file *csvFile, dates dateRange) error {
	cursor, err := database.Raw(tx, timesheetQuery, dates.getArgs()).Rows()
	if err != nil {
		return fmt.Errorf("load work sessions: %w", err)
	}
	defer cursor.Close()
	file.addRow("Person", "Date", "Site", "Clock-in", "Clock-out", "Hours", "Minutes", "Seconds", "Unconfirmed hours",
		"Auto-closed", "Offline", "Corrected", "Note", "Person ID")
	for rowCount := 0; cursor.Next(); rowCount++ {
		if rowCount == maxTimesheetRows {
			return apperror.NewInvalidField("to", "There are too many work sessions for one file. Pick a shorter period.")
		}
		var session timesheetSession
		err := cursor.Scan(&session.memberID, &session.memberName, &session.siteName, &session.startedAt, &session.endedAt,
			&session.isAutoClosed, &session.isUnconfirmed, &session.isOffline, &session.isCorrected)
		if err != nil {
			return fmt.Errorf("scan work session: %w", err)
		}
		writeSession(file, session, dates)
	}
	return cursor.Err()
}

// writeSession writes the part of session that lies in dates. An open session has no hours yet.
func writeSession(file *csvFile, session timesheetSession, dates dateRange) {
	start, clockOut, note := session.startedAt, "", "Still clocked in"
	var seconds, unconfirmedSeconds int
	if session.endedAt != nil {
		end := *session.endedAt
		note = ""
		if rangeStart := dates.getStart(); start.Before(rangeStart) {
			start, note = rangeStart, "Began before this period"
		}
		if rangeEnd := dates.getEnd(); end.After(rangeEnd) {
			end, note = rangeEnd, "Continues after this period"
		}
		seconds = int(end.Unix() - start.Unix())
		clockOut = end.In(dates.location).Format(time.DateTime)
	}
	if session.isUnconfirmed {
		unconfirmedSeconds = seconds
	}
	start = start.In(dates.location)
	file.addRow(formatText(session.memberName), start.Format(time.DateOnly), formatText(session.siteName),
		start.Format(time.DateTime), clockOut, file.formatHours(seconds), formatMinutes(seconds), strconv.Itoa(seconds),
		file.formatHours(unconfirmedSeconds), formatBoolean(session.isAutoClosed), formatBoolean(session.isOffline),
		formatBoolean(session.isCorrected), note, session.memberID.String())
}
