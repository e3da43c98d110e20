package report

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"shiftyard/server/api"
)

const (
	byteOrderMark    = "\uFEFF"
	secondsPerMinute = 60
	secondsPerHour   = 3600
	// With four decimals, a cell is within 0.2 seconds of the exact time, so a column adds up.
	hourDecimals = 4
)

const monthPattern = `(?:jan|january|feb|february|mar|march|apr|april|may|june?|july?|aug|august` +
	`|sept?|september|oct|october|nov|november|dec|december)`

// convertedTextPattern matches text that a spreadsheet reads as a formula, number, date or boolean.
var convertedTextPattern = regexp.MustCompile(`(?i)^\s*(?:[=+\-@\t\r]` +
	`|[$€£(.,]?\d[\d\s.,:/%$€£)e+\-]*(?:[ap]m)?$` +
	`|(?:\d+[\s./\-]*)?` + monthPattern + `[\s./\-]*\d[\d\s.,/\-]*$` +
	`|\d+[\s./\-]*` + monthPattern + `$` +
	`|(?:true|false)$)`)

// csvFile builds a file for spreadsheets: UTF-8 with a byte order mark, and CRLF line ends.
type csvFile struct {
	content         *bytes.Buffer
	writer          *csv.Writer
	hasDecimalComma bool
}

func newCSVFile(style *api.ReportDecimalStyle) *csvFile {
	content := bytes.NewBufferString(byteOrderMark)
	file := &csvFile{content: content, writer: csv.NewWriter(content)}
	file.writer.UseCRLF = true
	if style != nil && *style == api.ReportDecimalStyleComma {
		// Spreadsheets in regions with a decimal comma expect semicolons between cells.
		file.hasDecimalComma = true
		file.writer.Comma = ';'
	}
	return file
}

// addRow writes cells as they are. Text that users typed must pass through formatText first.
func (f *csvFile) addRow(cells ...string) {
	_ = f.writer.Write(cells) // The writer keeps its first error, which finish returns.
}

func (f *csvFile) finish() (*bytes.Buffer, error) {
	f.writer.Flush()
	if err := f.writer.Error(); err != nil {
		return nil, fmt.Errorf("write CSV: %w", err)
	}
	return f.content, nil
}

func (f *csvFile) formatDecimal(value decimal.Decimal) string {
	if f.hasDecimalComma {
		return strings.Replace(value.String(), ".", ",", 1)
	}
	return value.String()
}

func (f *csvFile) formatDays(days float64) string { return f.formatDecimal(decimal.NewFromFloat(days)) }

func (f *csvFile) formatHours(seconds int) string {
	return f.formatDecimal(decimal.NewFromInt(int64(seconds)).DivRound(decimal.NewFromInt(secondsPerHour), hourDecimals))
}

// formatMinutes rounds to the nearest minute, as the app does.
func formatMinutes(seconds int) string {
	return strconv.Itoa((seconds + secondsPerMinute/2) / secondsPerMinute)
}

// formatText puts an apostrophe before text that a spreadsheet would evaluate or convert.
func formatText(text string) string {
	if convertedTextPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func formatBoolean(value bool) string {
	if value {
		return "Yes"
	}
	return "No"
}

func formatOptionalInteger(value *int) string {
	if value == nil {
		return ""
	}
	return strconv.Itoa(*value)
}
