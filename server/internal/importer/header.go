package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"shiftyard/server/internal/search"
	"shiftyard/server/internal/spreadsheet"
)

// A remark follows the name in a header such as "Unit cost (EUR)".
var remarkPattern = regexp.MustCompile(`\s*[(\[].*`)

// findHeader returns the index of the first row of head that names the most fields, and the
// number of those fields, which is 0 if no row is a header.
func findHeader(head []spreadsheet.Row, fields []field) (headerIndex, bestCount int) {
	for rowIndex, row := range head {
		keys := listHeaderKeys(row)
		matchCount, hasName := 0, false
		for _, field := range fields {
			if len(field.listMatchingColumns(keys)) > 0 {
				matchCount++
				hasName = hasName || field.providesName
			}
		}
		// One match without the name is as likely a value, such as the unit "Unit".
		if (hasName || matchCount > 1) && matchCount > bestCount {
			headerIndex, bestCount = rowIndex, matchCount
		}
	}
	return headerIndex, bestCount
}

// listHeaderKeys returns the spellings under which each cell of header is compared.
func listHeaderKeys(header spreadsheet.Row) [][]string {
	keys := make([][]string, len(header.Cells))
	for index, cell := range header.Cells {
		keys[index] = []string{toKey(cell.Text), toKey(remarkPattern.ReplaceAllString(cell.Text, ""))}
	}
	return keys
}

// listMatchingColumns returns the indexes of the columns whose header is a synonym, best first.
func (f field) listMatchingColumns(headerKeys [][]string) []int {
	var columnIndexes []int
	for synonym := range strings.SplitSeq(f.headers, ",") {
		key := toKey(synonym)
		for index, keys := range headerKeys {
			if slices.Contains(keys, key) {
				columnIndexes = append(columnIndexes, index)
			}
		}
	}
	return columnIndexes
}

// toKey reduces text to its letters and digits, in lower case and without accents.
func toKey(text string) string { return strings.Join(listWords(text), "") }

func listWords(text string) []string {
	return strings.FieldsFunc(search.Normalize(text), func(character rune) bool { return !isWordCharacter(character) })
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
