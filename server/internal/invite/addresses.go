package invite

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/member"
)

const (
	maxAddressCount = 200
	separators      = `,;<>()[]"`
)

// addressLikePattern matches a word that is meant as an address: it has an "@", or it ends like a
// domain, as an address without its "@" does. Other words are names.
var addressLikePattern = regexp.MustCompile(`@|\.[a-z]{2,}$`)

var addressValidator = validator.New()

// parseAddresses returns the normalized e-mail addresses in text, in order and without repeats.
// One malformed address refuses the whole text, so that nobody is left out unnoticed.
func parseAddresses(text string) ([]string, error) {
	words := strings.FieldsFuncSeq(text, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(separators, character)
	})
	var addresses []string
	for word := range words {
		word = strings.TrimPrefix(strings.Trim(word, "'."), "mailto:")
		address := member.NormalizeEmail(word)
		if !addressLikePattern.MatchString(word) || slices.Contains(addresses, address) {
			continue
		}
		if addressValidator.Var(address, "email,max=254") != nil {
			return nil, apperror.NewInvalidField("addresses", fmt.Sprintf("“%.80s” isn’t a valid e-mail address.", word))
		}
		if len(addresses) == maxAddressCount {
			return nil, apperror.NewInvalidField("addresses", fmt.Sprintf("Invite at most %d people at a time.", maxAddressCount))
		}
		addresses = append(addresses, address)
	}
	if len(addresses) == 0 {
		return nil, apperror.NewInvalidField("addresses", "There is no e-mail address in this list.")
	}
	return addresses, nil
}
