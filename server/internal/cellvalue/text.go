package cellvalue

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	// Exports write ="00123" to keep leading zeros, and '=1+1 to keep text from running as a formula.
	textFormulaPattern   = regexp.MustCompile(`^="(.*)"$`)
	escapedPrefixPattern = regexp.MustCompile(`^'([=+\-@\d])`)
	errorValuePattern    = regexp.MustCompile(`^#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!)$`)
	shortenedCodePattern = regexp.MustCompile(`^\d[.,]\d+[eE]\+\d+$`)
)

// ParseText returns text on one line, in composed Unicode form and without spreadsheet escapes.
// It returns false for a spreadsheet error, such as #REF!, and for control characters.
func ParseText(text string) (string, bool) {
	text = escapedPrefixPattern.ReplaceAllString(textFormulaPattern.ReplaceAllString(text, "$1"), "$1")
	text = norm.NFC.String(strings.Join(strings.Fields(text), " "))
	return text, !errorValuePattern.MatchString(text) && !strings.ContainsFunc(text, unicode.IsControl)
}

// IsShortenedCode reports whether text is a long code whose last digits a spreadsheet has dropped,
// as in 4.00638E+12.
func IsShortenedCode(text string) bool { return shortenedCodePattern.MatchString(text) }
