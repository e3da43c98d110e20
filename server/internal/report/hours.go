package report

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
)

const unassignedName = "Unassigned"

// memberHoursQuery reads whole months from member_months, and the days around them from member_days.
const memberHoursQuery = `
	WITH hours AS (
		SELECT member_id, sum(worked_seconds) AS duration_seconds, sum(unconfirmed_seconds) AS unconfirmed_seconds
		FROM (
			SELECT member_id, worked_seconds, unconfirmed_seconds FROM member_days
			WHERE company_id = @company_id AND date >= @from AND date < @months_start
			UNION ALL
			SELECT member_id, worked_seconds, unconfirmed_seconds FROM member_months
			WHERE company_id = @company_id AND month >= @months_start AND month < @months_end
			UNION ALL
			SELECT member_id, worked_seconds, unconfirmed_seconds FROM member_days
			WHERE company_id = @company_id AND date >= @months_end AND date <= @to
		) parts
		GROUP BY member_id
	)
	SELECT m.id, m.name, h.duration_seconds, h.unconfirmed_seconds
	FROM hours h JOIN members m ON m.company_id = @company_id AND m.id = h.member_id
	WHERE h.duration_seconds > 0
	ORDER BY h.duration_seconds DESC, m.name, m.id`

const projectHoursQuery = `
	WITH hours AS (
		SELECT project_id, sum(worked_seconds) AS duration_seconds, sum(unconfirmed_seconds) AS unconfirmed_seconds
		FROM project_days WHERE company_id = @company_id AND date BETWEEN @from AND @to
		GROUP BY project_id
	)
	SELECT p.id, p.name, h.duration_seconds, h.unconfirmed_seconds
	FROM hours h JOIN projects p ON p.company_id = @company_id AND p.id = h.project_id
	ORDER BY h.duration_seconds DESC, p.name, p.id`

const flagCountsQuery = `
	SELECT member_id,
		count(*) FILTER (WHERE is_auto_closed) AS auto_closed_count, count(*) FILTER (WHERE is_unconfirmed) AS unconfirmed_count,
		count(*) FILTER (WHERE is_offline) AS offline_count, count(*) FILTER (WHERE is_corrected) AS corrected_count
	FROM work_sessions
	WHERE company_id = @company_id AND ended_at > @start AND started_at < @end AND (is_auto_closed OR is_offline OR is_corrected)
	GROUP BY member_id`

const dailyHoursQuery = `
	SELECT date, sum(worked_seconds) AS value FROM member_days
	WHERE company_id = @company_id AND date BETWEEN @from AND @to GROUP BY date`

// loadHoursReport returns the hours of closed work sessions. The totals are the same for both
// groupings.
func loadHoursReport(tx *gorm.DB, dates dateRange, grouping api.HoursGrouping, includeChart bool) (report api.HoursReport, err error) {
	args := dates.getArgs()
	args["months_start"], args["months_end"] = dates.getWholeMonths()
	if report.Rows, err = loadHoursRows(tx, memberHoursQuery, args); err != nil {
		return report, fmt.Errorf("load hours per member: %w", err)
	}
	for _, row := range report.Rows {
		report.TotalSeconds += row.DurationSeconds
		report.UnconfirmedSeconds += row.UnconfirmedSeconds
	}
	if err := addFlagCounts(tx, dates, &report); err != nil {
		return report, err
	}
	if report.OpenSessionCount, err = countOpenSessions(tx, dates); err != nil {
		return report, err
	}
	if grouping == api.HoursGroupingProject {
		if report.Rows, err = loadHoursRows(tx, projectHoursQuery, args); err != nil {
			return report, fmt.Errorf("load hours per project: %w", err)
		}
		addUnassignedRow(&report)
	}
	if includeChart {
		hoursChart, err := loadHoursChart(tx, dates)
		if err != nil {
			return report, err
		}
		report.Chart = &hoursChart
	}
	return report, nil
}

// loadHoursRows scans without GORM's reflection, which would double the cost of a month's report.
func loadHoursRows(tx *gorm.DB, query string, args database.Args) ([]api.HoursRow, error) {
	cursor, err := database.Raw(tx, query, args).Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	rows := []api.HoursRow{}
	for cursor.Next() {
		var row api.HoursRow
		if err := cursor.Scan(&row.ID, &row.Name, &row.DurationSeconds, &row.UnconfirmedSeconds); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

// addFlagCounts sets the flags of report and of its rows, which must be members.
func addFlagCounts(tx *gorm.DB, dates dateRange, report *api.HoursReport) error {
	var members []struct {
		MemberID uuid.UUID
		api.SessionFlagCounts
	}
	if err := database.Raw(tx, flagCountsQuery, dates.getArgs()).Scan(&members).Error; err != nil {
		return fmt.Errorf("count flagged work sessions: %w", err)
	}
	flagsByMember := make(map[uuid.UUID]*api.SessionFlagCounts, len(members))
	for _, member := range members {
		flagsByMember[member.MemberID] = &member.SessionFlagCounts
		report.Flags.AutoClosedCount += member.AutoClosedCount
		report.Flags.UnconfirmedCount += member.UnconfirmedCount
		report.Flags.OfflineCount += member.OfflineCount
		report.Flags.CorrectedCount += member.CorrectedCount
	}
	for index, row := range report.Rows {
		report.Rows[index].Flags = flagsByMember[*row.ID]
	}
	return nil
}

func countOpenSessions(tx *gorm.DB, dates dateRange) (sessionCount int, err error) {
	if access.FromTx(tx).Now.Before(dates.getStart()) {
		return 0, nil
	}
	const query = `SELECT count(*) FROM work_sessions WHERE company_id = @company_id AND ended_at IS NULL AND started_at < @end`
	if err := database.Raw(tx, query, dates.getArgs()).Scan(&sessionCount).Error; err != nil {
		return 0, fmt.Errorf("count open work sessions: %w", err)
	}
	return sessionCount, nil
}

// addUnassignedRow appends the part of the totals that the project rows of report leave over.
func addUnassignedRow(report *api.HoursReport) {
	unassigned := api.HoursRow{Name: unassignedName, DurationSeconds: report.TotalSeconds, UnconfirmedSeconds: report.UnconfirmedSeconds}
	for _, row := range report.Rows {
		unassigned.DurationSeconds -= row.DurationSeconds
		unassigned.UnconfirmedSeconds -= row.UnconfirmedSeconds
	}
	if unassigned.DurationSeconds > 0 {
		report.Rows = append(report.Rows, unassigned)
	}
}

func loadHoursChart(tx *gorm.DB, dates dateRange) (api.ReportChart, error) {
	hours := newChart(dates, api.ChartUnitSeconds)
	err := hours.addDailyValues(tx, dailyHoursQuery, dates.getArgs())
	return hours.toAPI(), err
}

func writeMemberHours(file *csvFile, report api.HoursReport) {
	file.addRow("Person", "Hours", "Minutes", "Unconfirmed hours", "Auto-closed sessions", "Offline sessions", "Corrected sessions", "Person ID")
	for _, row := range report.Rows {
		flags := optional.GetOrDefault(row.Flags, api.SessionFlagCounts{})
		file.addRow(formatText(row.Name), file.formatHours(row.DurationSeconds), formatMinutes(row.DurationSeconds),
			file.formatHours(row.UnconfirmedSeconds), strconv.Itoa(flags.AutoClosedCount), strconv.Itoa(flags.OfflineCount),
			strconv.Itoa(flags.CorrectedCount), row.ID.String())
	}
}

func writeProjectHours(file *csvFile, report api.HoursReport) {
	file.addRow("Project", "Hours", "Minutes", "Unconfirmed hours")
	for _, row := range report.Rows {
		file.addRow(formatText(row.Name), file.formatHours(row.DurationSeconds), formatMinutes(row.DurationSeconds),
			file.formatHours(row.UnconfirmedSeconds))
	}
}
