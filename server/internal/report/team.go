package report

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

// teamQuery counts a shift as missed if it has ended and overlaps no work session, open or closed,
// and no approved leave. member_days supplies the few assignments that need this check.
const teamQuery = `
	WITH days AS (
		SELECT member_id, sum(worked_seconds) AS worked_seconds,
			sum(planned_seconds) FILTER (WHERE date < @today OR worked_seconds > 0) AS planned_seconds,
			sum(on_time_count) AS on_time_count, sum(late_count) AS late_count
		FROM member_days WHERE company_id = @company_id AND date BETWEEN @from AND @to GROUP BY member_id
	), missed AS (
		SELECT a.member_id, count(*) AS shift_count
		FROM member_days d JOIN assignments a ON a.company_id = @company_id AND a.id = ANY (d.unattended_assignment_ids)
		WHERE d.company_id = @company_id AND d.date BETWEEN @from AND @to AND d.date <= @today
			AND d.unattended_assignment_ids IS NOT NULL AND a.ends_at <= @now
			AND NOT coalesce((
				SELECT coalesce(s.ended_at, 'infinity') > a.starts_at FROM work_sessions s
				WHERE s.company_id = @company_id AND s.member_id = a.member_id AND s.started_at < a.ends_at
				ORDER BY s.started_at DESC LIMIT 1), false)
			AND NOT EXISTS (
				SELECT FROM leave_requests l
				WHERE l.company_id = @company_id AND l.member_id = a.member_id AND l.status = 'approved'
					AND l.end_date >= d.date
					AND l.start_date + make_time(12 * l.starts_at_noon::int, 0, 0) < (a.ends_at AT TIME ZONE @time_zone)
					AND l.end_date + make_time(24 - 12 * l.ends_at_noon::int, 0, 0) > (a.starts_at AT TIME ZONE @time_zone))
		GROUP BY a.member_id
	), finished AS (
		SELECT assignee_id AS member_id, count(*) AS task_count FROM tasks
		WHERE company_id = @company_id AND completed_at >= @start AND completed_at < @end GROUP BY assignee_id
	), earned AS (
		SELECT member_id, sum(points) AS points FROM point_events
		WHERE company_id = @company_id AND at >= @start AND at < @end GROUP BY member_id
	)
	SELECT m.id, m.name, coalesce(worked_seconds, 0) AS worked_seconds, coalesce(planned_seconds, 0) AS planned_seconds,
		coalesce(on_time_count, 0) AS on_time_count, coalesce(late_count, 0) AS late_count,
		coalesce(missed.shift_count, 0) AS missed_shift_count, coalesce(finished.task_count, 0) AS finished_task_count,
		coalesce(earned.points, 0) AS points
	FROM members m
	LEFT JOIN days ON days.member_id = m.id
	LEFT JOIN missed ON missed.member_id = m.id
	LEFT JOIN finished ON finished.member_id = m.id
	LEFT JOIN earned ON earned.member_id = m.id
	WHERE m.company_id = @company_id AND (m.active OR worked_seconds > 0)
	ORDER BY m.name, m.id`

const dailyPunctualityQuery = `
	SELECT date, sum(on_time_count) AS on_time_count, sum(late_count) AS late_count FROM member_days
	WHERE company_id = @company_id AND date BETWEEN @from AND @to GROUP BY date`

type memberPerformance struct {
	ID                uuid.UUID
	Name              string
	WorkedSeconds     int
	FinishedTaskCount int
	Points            int
	api.ShiftStatistics
}

// loadTeamReport lists every active member, and former ones who worked within dates. It leaves out
// the figures whose modules are off.
func loadTeamReport(tx *gorm.DB, dates dateRange) (report api.TeamReport, err error) {
	actor := access.FromTx(tx)
	args := dates.getArgs()
	args["now"], args["today"], args["time_zone"] = actor.Now, actor.Today(), dates.location.String()
	var members []memberPerformance
	if err := database.Raw(tx, teamQuery, args).Scan(&members).Error; err != nil {
		return report, fmt.Errorf("load team performance: %w", err)
	}
	report.Rows = make([]api.TeamReportRow, len(members))
	var totals api.ShiftStatistics
	for index, member := range members {
		report.Rows[index] = member.toAPI(actor)
		report.WorkedSeconds += member.WorkedSeconds
		totals.PlannedSeconds += member.PlannedSeconds
		totals.OnTimeCount += member.OnTimeCount
		totals.LateCount += member.LateCount
		totals.MissedShiftCount += member.MissedShiftCount
	}
	if !actor.HasModule(api.ModuleResources) {
		report.Chart, err = loadHoursChart(tx, dates)
		return report, err
	}
	totals.OnTimePercent = calculateOnTimePercent(totals)
	report.Shifts = &totals
	report.Chart, err = loadPunctualityChart(tx, dates)
	return report, err
}

func (m memberPerformance) toAPI(actor access.Actor) api.TeamReportRow {
	row := api.TeamReportRow{ID: m.ID, Name: m.Name, WorkedSeconds: m.WorkedSeconds}
	if actor.HasModule(api.ModuleResources) {
		m.OnTimePercent = calculateOnTimePercent(m.ShiftStatistics)
		row.Shifts = &m.ShiftStatistics
	}
	if actor.HasModule(api.ModuleProjects) {
		row.FinishedTaskCount = &m.FinishedTaskCount
	}
	if actor.HasModule(api.ModuleGamification) {
		row.Points = &m.Points
	}
	return row
}

// calculateOnTimePercent rounds down, so 100 means never late. It returns nil without clock-ins.
func calculateOnTimePercent(shifts api.ShiftStatistics) *int {
	clockInCount := shifts.OnTimeCount + shifts.LateCount
	if clockInCount == 0 {
		return nil
	}
	return new(shifts.OnTimeCount * 100 / clockInCount)
}

func loadPunctualityChart(tx *gorm.DB, dates dateRange) (api.ReportChart, error) {
	var days []struct {
		Date                   civil.Date
		OnTimeCount, LateCount int
	}
	if err := database.Raw(tx, dailyPunctualityQuery, dates.getArgs()).Scan(&days).Error; err != nil {
		return api.ReportChart{}, fmt.Errorf("load daily punctuality: %w", err)
	}
	punctuality := newChart(dates, api.ChartUnitPercent)
	periods := make([]api.ShiftStatistics, len(punctuality.periods))
	for _, day := range days {
		period := &periods[punctuality.findPeriod(day.Date)]
		period.OnTimeCount += day.OnTimeCount
		period.LateCount += day.LateCount
	}
	for index, period := range periods {
		if percent := calculateOnTimePercent(period); percent != nil {
			punctuality.addValue(index, decimal.NewFromInt(int64(*percent)))
		}
	}
	return punctuality.toAPI(), nil
}

// writeTeam has columns only for the modules of actor, as the rows have.
func writeTeam(file *csvFile, report api.TeamReport, actor access.Actor) {
	headers := []string{"Person", "Worked hours"}
	if actor.HasModule(api.ModuleResources) {
		headers = append(headers, "Planned hours", "On time", "Late", "On time %", "Missed shifts")
	}
	if actor.HasModule(api.ModuleProjects) {
		headers = append(headers, "Tasks finished")
	}
	if actor.HasModule(api.ModuleGamification) {
		headers = append(headers, "Points")
	}
	file.addRow(append(headers, "Person ID")...)
	for _, row := range report.Rows {
		cells := []string{formatText(row.Name), file.formatHours(row.WorkedSeconds)}
		if shifts := row.Shifts; shifts != nil {
			cells = append(cells, file.formatHours(shifts.PlannedSeconds), strconv.Itoa(shifts.OnTimeCount), strconv.Itoa(shifts.LateCount),
				formatOptionalInteger(shifts.OnTimePercent), strconv.Itoa(shifts.MissedShiftCount))
		}
		if row.FinishedTaskCount != nil {
			cells = append(cells, strconv.Itoa(*row.FinishedTaskCount))
		}
		if row.Points != nil {
			cells = append(cells, strconv.Itoa(*row.Points))
		}
		file.addRow(append(cells, row.ID.String())...)
	}
}
