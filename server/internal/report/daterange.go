package report

import (
	"time"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const maxRangeYears = 3

// dateRange includes both of its ends, which are days in location.
type dateRange struct {
	from, to civil.Date
	location *time.Location
}

func newDateRange(from, to civil.Date, location *time.Location) (dateRange, error) {
	if to.Before(from) {
		return dateRange{}, apperror.NewInvalidField("to", "The last day can’t be before the first day.")
	}
	if !to.Before(civil.NewDate(from.Year()+maxRangeYears, from.Month(), from.Day())) {
		return dateRange{}, apperror.NewInvalidField("to", "A report covers at most 3 years. Pick a shorter period.")
	}
	return dateRange{from: from, to: to, location: location}, nil
}

func (r dateRange) getStart() time.Time { return r.from.Start(r.location) }

func (r dateRange) getEnd() time.Time { return r.to.End(r.location) }

// getArgs binds @from and @to to the dates, and @start and @end to the half-open time range.
func (r dateRange) getArgs() database.Args {
	return database.Args{"from": r.from, "to": r.to, "start": r.getStart(), "end": r.getEnd()}
}

// getWholeMonths returns the half-open range of the calendar months that lie wholly in r. Without
// such a month, both results are r.from.
func (r dateRange) getWholeMonths() (start, end civil.Date) {
	dayBefore, dayAfter := r.from.AddDays(-1), r.to.AddDays(1)
	start = civil.NewDate(dayBefore.Year(), dayBefore.Month()+1, 1)
	end = civil.NewDate(dayAfter.Year(), dayAfter.Month(), 1)
	if !start.Before(end) {
		return r.from, r.from
	}
	return start, end
}
