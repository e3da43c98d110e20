// Package search matches text regardless of letter case and accents.
package search

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
)

// These letters have no Unicode decomposition. src/lib/search.js applies the same rules offline.
var letterReplacer = strings.NewReplacer("ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ς", "σ")

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// Normalize joins texts in lower case and without accents. It is the value of a search_text column.
func Normalize(texts ...string) string {
	decomposed := norm.NFD.String(strings.Join(texts, " "))
	withoutAccents := strings.Map(func(character rune) rune {
		if character >= '\u0300' && character <= '\u036f' {
			return -1
		}
		return unicode.ToLower(character)
	}, decomposed)
	return strings.Join(strings.Fields(letterReplacer.Replace(withoutAccents)), " ")
}

// Match restricts selection to rows whose search_text contains every word of term, which may be nil.
func Match(selection *gorm.DB, term *string) *gorm.DB {
	if term == nil {
		return selection
	}
	for word := range strings.FieldsSeq(Normalize(*term)) {
		selection = selection.Where("search_text LIKE ?", "%"+wildcardEscaper.Replace(word)+"%")
	}
	return selection
}
