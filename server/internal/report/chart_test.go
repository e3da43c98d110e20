package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
)

func TestChartIntervalFollowsTheLengthOfTheRange(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		from, to, expectedSecondStart string
		expectedInterval              api.ChartInterval
		expectedPointCount            int
	}{
		{"2027-03-01", "2027-03-07", "2027-03-02", api.ChartIntervalDay, 7},
		{"2027-04-01", "2027-04-30", "2027-04-05", api.ChartIntervalWeek, 5},
		{"2027-01-01", "2027-12-31", "2027-02-01", api.ChartIntervalMonth, 12},
		{"2025-02-10", "2027-03-01", "2025-04-01", api.ChartIntervalQuarter, 9},
	} {
		chart := f.getHours("includeChart=true&from=" + testCase.from + "&to=" + testCase.to).Chart

		assert.Equal(t, testCase.expectedInterval, chart.Interval)
		assert.Len(t, chart.Points, testCase.expectedPointCount)
		assert.Equal(t, testCase.expectedSecondStart, chart.Points[1].From.String())
		assert.Equal(t, testCase.to, chart.Points[len(chart.Points)-1].To.String())
	}
}

func TestHoursChartSplitsASessionBetweenPeriods(t *testing.T) {
	f := newFixture(t)
	f.addSession(f.Employee, "2027-03-07 23:00", "2027-03-08 02:00")

	assert.Equal(t, []string{"3600", "7200", "0", "0", "0"}, getChartValues(*f.getHours("includeChart=true&" + march).Chart))
}
