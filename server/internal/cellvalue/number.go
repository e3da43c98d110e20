// Package cellvalue parses numbers, dates and text as people write them in spreadsheets.
package cellvalue

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/width"

	"shiftyard/server/api"
)

const maxNumberLength = 40

var (
	currencyCodePattern = regexp.MustCompile(`^[A-Z]{3}|[A-Z]{3}$`)
	// The whole part is plain, or grouped by commas in threes (in India, in twos) or by spaces.
	pointNumberPattern = regexp.MustCompile(
		`^-?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|[1-9]\d{0,2}(?: \d{3})+)(?:\.\d+)?|\.\d+)(?:[eE][+-]?\d{1,2})?$`)
	groupSeparatorReplacer = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "\u2009", " ", "'", " ", "’", " ")
	separatorSwapper       = strings.NewReplacer(".", ",", ",", ".")
	groupRemover           = strings.NewReplacer(",", "", " ", "")
)

// ParseNumber reads text with the given decimal separator. It accepts thousands separators in
// their proper positions, an exponent, and a currency sign or ISO 4217 code at either end.
func ParseNumber(text string, separator api.ImportDecimalSeparator) (decimal.Decimal, bool) {
	if len(text) > maxNumberLength {
		return decimal.Zero, false
	}
	text = groupSeparatorReplacer.Replace(trimCurrency(width.Fold.String(text)))
	if separator == api.ImportDecimalSeparatorComma {
		text = separatorSwapper.Replace(text)
	}
	if !pointNumberPattern.MatchString(text) {
		return decimal.Zero, false
	}
	number, err := decimal.NewFromString(groupRemover.Replace(text))
	return number, err == nil
}

func trimCurrency(text string) string {
	text = currencyCodePattern.ReplaceAllStringFunc(text, func(code string) string {
		if _, err := currency.ParseISO(code); err != nil {
			return code
		}
		return ""
	})
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Sc, character)
	})
}
