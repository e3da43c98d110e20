package report

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/leave"
)

// loadLeaveReport returns the approved leave days that lie within dates, most days first.
func loadLeaveReport(tx *gorm.DB, dates dateRange) (api.LeaveReport, error) {
	daysUsed := newChart(dates, api.ChartUnitDays)
	rowsByMember := map[uuid.UUID]api.LeaveReportRow{}
	for index, period := range daysUsed.periods {
		daysByMember, err := leave.SumApprovedDays(tx, period.from, period.to)
		if err != nil {
			return api.LeaveReport{}, err
		}
		var periodDays float64
		for memberID, days := range daysByMember {
			row := rowsByMember[memberID]
			row.AnnualDays += days[api.LeaveTypeAnnual]
			row.SickDays += days[api.LeaveTypeSick]
			row.UnpaidDays += days[api.LeaveTypeUnpaid]
			rowsByMember[memberID] = row
			for _, dayCount := range days {
				periodDays += dayCount
			}
		}
		daysUsed.addValue(index, decimal.NewFromFloat(periodDays))
	}

	members, err := listMembers(tx)
	if err != nil {
		return api.LeaveReport{}, err
	}
	report := api.LeaveReport{Rows: []api.LeaveReportRow{}, Chart: daysUsed.toAPI()}
	for _, member := range members {
		row := rowsByMember[member.ID]
		row.ID, row.Name, row.TotalDays = member.ID, member.Name, row.AnnualDays+row.SickDays+row.UnpaidDays
		if row.TotalDays > 0 {
			report.Rows = append(report.Rows, row)
			report.TotalDays += row.TotalDays
		}
	}
	slices.SortStableFunc(report.Rows, func(first, second api.LeaveReportRow) int {
		return cmp.Compare(second.TotalDays, first.TotalDays)
	})
	return report, nil
}

func writeLeave(file *csvFile, report api.LeaveReport) {
	file.addRow("Person", "Annual days", "Sick days", "Unpaid days", "Total days", "Person ID")
	for _, row := range report.Rows {
		file.addRow(formatText(row.Name), file.formatDays(row.AnnualDays), file.formatDays(row.SickDays),
			file.formatDays(row.UnpaidDays), file.formatDays(row.TotalDays), row.ID.String())
	}
}
