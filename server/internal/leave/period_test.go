package leave

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"shiftyard/server/internal/civil"
)

func drawDate(t *rapid.T) civil.Date {
	return civil.NewDate(2027, time.December, 20).AddDays(rapid.IntRange(0, 20).Draw(t, "dayOffset"))
}

var validPeriods = rapid.Custom(func(t *rapid.T) Period {
	startDate := drawDate(t)
	return Period{
		StartDate:    startDate,
		EndDate:      startDate.AddDays(rapid.IntRange(0, 12).Draw(t, "length")),
		StartsAtNoon: rapid.Bool().Draw(t, "startsAtNoon"),
		EndsAtNoon:   rapid.Bool().Draw(t, "endsAtNoon"),
	}
}).Filter(func(period Period) bool { return period.validate() == nil })

func TestDaysOfEachYearAddUpToTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		period, holidays := validPeriods.Draw(t, "period"), dateSet{drawDate(t): true}

		assert.InDelta(t, period.countDays(holidays), period.countDaysInYear(2027, holidays)+period.countDaysInYear(2028, holidays), 0)
	})
}
