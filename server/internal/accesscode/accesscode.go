// Package accesscode makes the short secrets that people type: invite codes and reset codes.
package accesscode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	// alphabet has no two characters that look alike: it leaves out 0, O, 1, I, L, B, S, U and Z.
	alphabet = "ACDEFGHJKMNPQRTVWXY23456789"
	length   = 8
)

// Generate returns a random code.
func Generate() string {
	code := make([]byte, 0, length)
	for len(code) < length {
		var random [1]byte
		_, _ = rand.Read(random[:]) // Read never returns an error.
		// Skipping the values past the alphabet keeps every character equally likely.
		if index := int(random[0] % 32); index < len(alphabet) {
			code = append(code, alphabet[index])
		}
	}
	return string(code)
}

// Normalize returns typed in upper case, without white space and hyphens.
func Normalize(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, typed)
}

// Format returns a generated code in two groups, for reading.
func Format(code string) string { return code[:length/2] + " " + code[length/2:] }
