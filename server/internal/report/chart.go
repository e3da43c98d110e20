package report

import (
	"fmt"
	"sort"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

// The longest ranges that each interval divides into few enough columns for a phone.
const (
	maxDaysByDay   = 7
	maxDaysByWeek  = 45
	maxDaysByMonth = 366
)

// chart divides a report's range into calendar periods, and holds a value for each.
type chart struct {
	interval api.ChartInterval
	unit     api.ChartUnit
	periods  []dateRange
	values   []decimal.Decimal
}

func newChart(dates dateRange, unit api.ChartUnit) *chart {
	created := &chart{interval: selectInterval(dates), unit: unit}
	for from := dates.from; !from.After(dates.to); {
		next := getNextPeriodStart(from, created.interval)
		period := dateRange{from: from, to: next.AddDays(-1), location: dates.location}
		if period.to.After(dates.to) {
			period.to = dates.to
		}
		created.periods = append(created.periods, period)
		from = next
	}
	created.values = make([]decimal.Decimal, len(created.periods))
	return created
}

func selectInterval(dates dateRange) api.ChartInterval {
	switch dayCount := dates.to.DaysSince(dates.from) + 1; {
	case dayCount <= maxDaysByDay:
		return api.ChartIntervalDay
	case dayCount <= maxDaysByWeek:
		return api.ChartIntervalWeek
	case dayCount <= maxDaysByMonth:
		return api.ChartIntervalMonth
	default:
		return api.ChartIntervalQuarter
	}
}

func getNextPeriodStart(date civil.Date, interval api.ChartInterval) civil.Date {
	switch interval {
	case api.ChartIntervalDay:
		return date.AddDays(1)
	case api.ChartIntervalWeek:
		return date.StartOfWeek().AddDays(7)
	case api.ChartIntervalMonth:
		return civil.NewDate(date.Year(), date.Month()+1, 1)
	default:
		return civil.NewDate(date.Year(), date.Month()+3-(date.Month()-1)%3, 1)
	}
}

// findPeriod returns the index of the period that holds date, which must be in the chart's range.
func (c *chart) findPeriod(date civil.Date) int {
	return sort.Search(len(c.periods), func(index int) bool { return !c.periods[index].to.Before(date) })
}

func (c *chart) addValue(periodIndex int, value decimal.Decimal) {
	c.values[periodIndex] = c.values[periodIndex].Add(value)
}

// addDailyValues adds the columns date and value of query to the periods of their dates.
func (c *chart) addDailyValues(tx *gorm.DB, query string, args database.Args) error {
	var days []struct {
		Date  civil.Date
		Value decimal.Decimal
	}
	if err := database.Raw(tx, query, args).Scan(&days).Error; err != nil {
		return fmt.Errorf("load daily chart values: %w", err)
	}
	for _, day := range days {
		c.addValue(c.findPeriod(day.Date), day.Value)
	}
	return nil
}

// addEventValues adds the columns period_number and value of query to the periods. The query gets
// period_number from width_bucket(instant, CAST(@period_starts AS timestamptz[])).
func (c *chart) addEventValues(tx *gorm.DB, query string, args database.Args) error {
	var sums []struct {
		PeriodNumber int
		Value        decimal.Decimal
	}
	args["period_starts"] = c.formatPeriodStarts()
	if err := database.Raw(tx, query, args).Scan(&sums).Error; err != nil {
		return fmt.Errorf("load chart values: %w", err)
	}
	for _, sum := range sums {
		c.addValue(sum.PeriodNumber-1, sum.Value)
	}
	return nil
}

// formatPeriodStarts returns the first instant of each period as a PostgreSQL array.
func (c *chart) formatPeriodStarts() string {
	starts := make([]string, len(c.periods))
	for index, period := range c.periods {
		starts[index] = period.getStart().Format(time.RFC3339)
	}
	return "{" + strings.Join(starts, ",") + "}"
}

func (c *chart) toAPI() api.ReportChart {
	points := make([]api.ChartPoint, len(c.periods))
	for index, period := range c.periods {
		points[index] = api.ChartPoint{From: period.from, To: period.to, Value: c.values[index]}
	}
	return api.ReportChart{Interval: c.interval, Unit: c.unit, Points: points}
}
