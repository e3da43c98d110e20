// Package civil provides a calendar date that never shifts with a time zone.
package civil

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// The years that the API accepts in dates and instants.
const (
	MinYear = 1900
	MaxYear = 2200
)

// Date is a calendar date. It is comparable, and reads and writes as YYYY-MM-DD.
type Date struct {
	year  int
	month time.Month
	day   int
}

// NewDate returns the given date, normalizing an overflowing month or day as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return DateOf(time.Date(year, month, day, 0, 0, 0, 0, time.UTC), time.UTC)
}

// DateOf returns the date of instant in location.
func DateOf(instant time.Time, location *time.Location) Date {
	year, month, day := instant.In(location).Date()
	return Date{year, month, day}
}

// ParseDate reads YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	if parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return Date{}, fmt.Errorf("parse date: year %d is outside %d-%d", parsed.Year(), MinYear, MaxYear)
	}
	return DateOf(parsed, time.UTC), nil
}

// At returns the instant at which clocks in location show hour:minute on d.
func (d Date) At(hour, minute int, location *time.Location) time.Time {
	return time.Date(d.year, d.month, d.day, hour, minute, 0, 0, location).UTC()
}

// Start returns the first instant of d in location.
func (d Date) Start(location *time.Location) time.Time {
	start := d.At(0, 0, location)
	if DateOf(start, location) != d {
		// Daylight saving time skips this midnight, so the day starts with the new offset.
		_, offsetEnd := start.In(location).ZoneBounds()
		return offsetEnd.UTC()
	}
	return start
}

// End returns the first instant after d in location.
func (d Date) End(location *time.Location) time.Time { return d.AddDays(1).Start(location) }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return NewDate(d.year, d.month, d.day+dayCount) }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((d.toUTC().Unix() - other.toUTC().Unix()) / secondsPerDay)
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.DaysSince(other) < 0 }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.DaysSince(other) > 0 }

// Year returns the year of d.
func (d Date) Year() int { return d.year }

// Month returns the month of d.
func (d Date) Month() time.Month { return d.month }

// Day returns the day of the month.
func (d Date) Day() int { return d.day }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.toUTC().Weekday() }

// StartOfWeek returns the Monday on or before d.
func (d Date) StartOfWeek() Date { return d.AddDays(-((int(d.Weekday()) + 6) % 7)) }

// Format formats d with a layout of the time package.
func (d Date) Format(layout string) string { return d.toUTC().Format(layout) }

// Label formats d as users read it: "Mon 11 Jan".
func (d Date) Label() string { return d.Format("Mon 2 Jan") }

func (d Date) String() string { return d.Format(time.DateOnly) }

func (d Date) toUTC() time.Time { return d.At(0, 0, time.UTC) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind reads d from a query parameter.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: unsupported source type %T", source)
	}
	*d = DateOf(midnight, time.UTC)
	return nil
}

// GormDataType tells GORM that Date is a column, not an association.
func (Date) GormDataType() string { return "date" }
