package cellvalue

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/width"

	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
)

const date1904OffsetDays = 1462

var (
	timeSuffixPattern = regexp.MustCompile(`(?i)[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d{2}:?\d{2})?$`)
	weekdayPattern    = regexp.MustCompile(`(?i)^(mon|tue|wed|thu|fri|sat|sun)[a-z]*`)
	ordinalPattern    = regexp.MustCompile(`(?i)(\d)(st|nd|rd|th)\b`)
	// Five digits span the years 1927 to 2173. A smaller number is more likely a year or a count.
	serialPattern         = regexp.MustCompile(`^([1-9]\d{4})(\.\d+)?$`)
	dateSeparatorReplacer = strings.NewReplacer("/", " ", "-", " ", ".", " ", ",", " ", "Sept ", "Sep ")

	unambiguousLayouts = []string{"2006 1 2", "20060102", "2 Jan 2006", "2 January 2006", "2 Jan 06", "Jan 2 2006", "January 2 2006"}
	layoutsByOrder     = map[api.ImportDateOrder][]string{
		api.ImportDateOrderDayFirst:   append([]string{"2 1 2006", "2 1 06"}, unambiguousLayouts...),
		api.ImportDateOrderMonthFirst: append([]string{"1 2 2006", "1 2 06"}, unambiguousLayouts...),
	}
)

// ParseDate reads the usual spellings of a date, and ignores a weekday and a time of day. order
// applies only where the day and the month are numbers before the year.
func ParseDate(text string, order api.ImportDateOrder) (civil.Date, bool) {
	text = timeSuffixPattern.ReplaceAllString(width.Fold.String(text), "")
	text = ordinalPattern.ReplaceAllString(weekdayPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Join(strings.Fields(dateSeparatorReplacer.Replace(text)), " ")
	for _, layout := range layoutsByOrder[order] {
		parsed, err := time.Parse(layout, text)
		if err == nil && parsed.Year() >= civil.MinYear && parsed.Year() <= civil.MaxYear {
			return civil.DateOf(parsed, time.UTC), true
		}
	}
	return civil.Date{}, false
}

// ParseDateSerial reads the day count as which spreadsheets store a date.
func ParseDateSerial(text string, usesDate1904 bool) (civil.Date, bool) {
	match := serialPattern.FindStringSubmatch(text)
	if match == nil {
		return civil.Date{}, false
	}
	dayCount, _ := strconv.Atoi(match[1]) // The pattern admits only five digits.
	if usesDate1904 {
		dayCount += date1904OffsetDays
	}
	return civil.NewDate(1899, time.December, 30).AddDays(dayCount), true
}
