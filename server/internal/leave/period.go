package leave

import (
	"time"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
)

const maxPeriodDays = 731

// Period is a range of dates that includes both ends. Its first and last day can be half days.
type Period struct {
	StartDate civil.Date
	EndDate   civil.Date
	// StartsAtNoon leaves out the morning of StartDate.
	StartsAtNoon bool
	// EndsAtNoon leaves out the afternoon of EndDate.
	EndsAtNoon bool
}

type dateSet map[civil.Date]bool

func (p Period) validate() error {
	switch {
	case p.EndDate.Before(p.StartDate):
		return apperror.NewInvalidField("endDate", "The last day can’t be before the first.")
	case p.EndDate.DaysSince(p.StartDate) >= maxPeriodDays:
		return apperror.NewInvalidField("endDate", "One request can cover at most two years.")
	case p.StartDate == p.EndDate && p.StartsAtNoon && p.EndsAtNoon:
		return apperror.NewInvalidField("endsAtNoon", "Pick the morning, the afternoon or the whole day.")
	}
	return nil
}

// countDaysBetween returns the leave days of p on the dates from and to, and between them: its
// weekdays less holidays. The result is a multiple of 0.5, which a float64 holds exactly.
// src/features/leave/lib/period.js applies the same rule offline.
func (p Period) countDaysBetween(from, to civil.Date, holidays dateSet) float64 {
	if from.Before(p.StartDate) {
		from = p.StartDate
	}
	if to.After(p.EndDate) {
		to = p.EndDate
	}
	var days float64
	for date := from; !date.After(to); date = date.AddDays(1) {
		switch weekday := date.Weekday(); {
		case weekday == time.Saturday || weekday == time.Sunday || holidays[date]:
		case date == p.StartDate && p.StartsAtNoon, date == p.EndDate && p.EndsAtNoon:
			days += 0.5
		default:
			days++
		}
	}
	return days
}

func (p Period) countDays(holidays dateSet) float64 {
	return p.countDaysBetween(p.StartDate, p.EndDate, holidays)
}

func (p Period) countDaysInYear(year int, holidays dateSet) float64 {
	return p.countDaysBetween(getFirstDate(year), getLastDate(year), holidays)
}

// overlaps reports whether p and other share at least half a day.
func (p Period) overlaps(other Period) bool { return !p.endsBefore(other) && !other.endsBefore(p) }

func (p Period) endsBefore(other Period) bool {
	return p.EndDate.Before(other.StartDate) || p.EndDate == other.StartDate && p.EndsAtNoon && other.StartsAtNoon
}

// formatLabel returns p as users read it: "Wed 20 Jan – Fri 22 Jan".
func (p Period) formatLabel() string {
	if p.StartDate == p.EndDate {
		return p.StartDate.Label()
	}
	return p.StartDate.Label() + " – " + p.EndDate.Label()
}

func getFirstDate(year int) civil.Date { return civil.NewDate(year, time.January, 1) }

func getLastDate(year int) civil.Date { return civil.NewDate(year, time.December, 31) }
