package cellvalue_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/cellvalue"
	"shiftyard/server/internal/civil"
)

// An empty expectation means that the text is refused.
var numberCases = []struct{ text, expectedWithPoint, expectedWithComma string }{
	{"12", "12", "12"},
	{"2.5", "2.5", ""},
	{"2,5", "", "2.5"},
	{".5", "0.5", ""},
	{"1,250", "1250", "1.25"},
	{"1.250", "1.25", "1250"},
	{"0,250", "", "0.25"},
	{"1,234.5", "1234.5", ""},
	{"1.234,5", "", "1234.5"},
	{"1,234,567", "1234567", ""},
	{"12,34,567.5", "1234567.5", ""},
	{"1\u00a0234,5", "", "1234.5"},
	{"1’234.50", "1234.5", ""},
	{"£27.83", "27.83", ""},
	{"27,83 €", "", "27.83"},
	{"CHF 12.50", "12.5", ""},
	{"１２", "12", "12"},
	{"1.25e3", "1250", ""},
	{"-3", "-3", "-3"},
	{"12 PCS", "", ""},
	{"about 12", "", ""},
	{"1 2", "", ""},
	{"5²", "", ""},
	{"1,2,3", "", ""},
	{"NaN", "", ""},
	{"1e999999999", "", ""},
}

var dateCases = []struct{ text, expectedDayFirst, expectedMonthFirst string }{
	{"2027-03-04", "2027-03-04", "2027-03-04"},
	{"2027/3/4", "2027-03-04", "2027-03-04"},
	{"2027-03-04T23:30:00Z", "2027-03-04", "2027-03-04"},
	{"03/04/2027", "2027-04-03", "2027-03-04"},
	{"3.4.27", "2027-04-03", "2027-03-04"},
	{"31.01.2027", "2027-01-31", ""},
	{"1/31/2027 2:30 PM", "", "2027-01-31"},
	{"4 Mar 2027", "2027-03-04", "2027-03-04"},
	{"04-MAR-27", "2027-03-04", "2027-03-04"},
	{"4 Sept 2027", "2027-09-04", "2027-09-04"},
	{"Thursday, March 4th, 2027", "2027-03-04", "2027-03-04"},
	{"29/02/2027", "", ""},
	{"March 2027", "", ""},
	{"01/01/9999", "", ""},
}

func formatNumber(text string, separator api.ImportDecimalSeparator) string {
	if number, ok := cellvalue.ParseNumber(text, separator); ok {
		return number.String()
	}
	return ""
}

func formatDate(date civil.Date, ok bool) string {
	if !ok {
		return ""
	}
	return date.String()
}

func TestParseNumber(t *testing.T) {
	for _, test := range numberCases {
		assert.Equal(t, test.expectedWithPoint, formatNumber(test.text, api.ImportDecimalSeparatorPoint), "%q with a point", test.text)
		assert.Equal(t, test.expectedWithComma, formatNumber(test.text, api.ImportDecimalSeparatorComma), "%q with a comma", test.text)
	}
}

func TestParseDate(t *testing.T) {
	for _, test := range dateCases {
		assert.Equal(t, test.expectedDayFirst, formatDate(cellvalue.ParseDate(test.text, api.ImportDateOrderDayFirst)), "%q, day first", test.text)
		assert.Equal(t, test.expectedMonthFirst, formatDate(cellvalue.ParseDate(test.text, api.ImportDateOrderMonthFirst)), "%q, month first", test.text)
	}
}

func TestDateSerialFollowsTheDateSystem(t *testing.T) {
	assert.Equal(t, "2027-03-04", formatDate(cellvalue.ParseDateSerial("46450.75", false)))
	assert.Equal(t, "2027-03-04", formatDate(cellvalue.ParseDateSerial("44988", true)))
}

func TestYearIsNotADateSerial(t *testing.T) {
	assert.Empty(t, formatDate(cellvalue.ParseDateSerial("2027", false)))
}

func TestParseTextUndoesSpreadsheetArtifacts(t *testing.T) {
	for text, expected := range map[string]string{
		`="00123"`: "00123", "'=1+1": "=1+1", "'t Hooft": "'t Hooft", "Zu\u0308rich": "Zürich", "Unit 4,\nMill\u00a0Lane": "Unit 4, Mill Lane",
	} {
		actual, ok := cellvalue.ParseText(text)
		assert.True(t, ok, "%q", text)
		assert.Equal(t, expected, actual)
	}
}

func TestParseTextRefusesErrorsAndControlCharacters(t *testing.T) {
	for _, text := range []string{"#N/A", "#REF!", "\x1b[31mCement"} {
		_, ok := cellvalue.ParseText(text)
		assert.False(t, ok, "%q", text)
	}
}

func FuzzParsedNumberSurvivesARoundTrip(f *testing.F) {
	for _, test := range numberCases {
		f.Add(test.text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for separator, symbol := range map[api.ImportDecimalSeparator]string{api.ImportDecimalSeparatorPoint: ".", api.ImportDecimalSeparatorComma: ","} {
			plain := formatNumber(text, separator)
			require.Less(t, len(plain), 200)
			if plain != "" && len(plain) <= 40 {
				require.Equal(t, plain, formatNumber(strings.Replace(plain, ".", symbol, 1), separator))
			}
		}
	})
}

func FuzzParsedDateIsOneThatTheAPIAccepts(f *testing.F) {
	f.Add("46450")
	for _, test := range dateCases {
		f.Add(test.text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, date := range []string{
			formatDate(cellvalue.ParseDate(text, api.ImportDateOrderDayFirst)),
			formatDate(cellvalue.ParseDate(text, api.ImportDateOrderMonthFirst)),
			formatDate(cellvalue.ParseDateSerial(text, true)),
		} {
			if date != "" {
				_, err := civil.ParseDate(date)
				require.NoError(t, err)
			}
		}
	})
}

func FuzzParsedTextIsOneTrimmedLine(f *testing.F) {
	for _, text := range []string{`="00123"`, "'=1+1", " a\r\nb\t", "\x00"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if parsed, ok := cellvalue.ParseText(text); ok {
			require.Equal(t, strings.TrimSpace(parsed), parsed)
			require.False(t, strings.ContainsFunc(parsed, unicode.IsControl))
		}
	})
}
