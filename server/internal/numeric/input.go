// Package numeric reads the decimal numbers that users type.
package numeric

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

// Nine integer digits fit every numeric column.
var inputPattern = regexp.MustCompile(`^\d{1,9}(?:[.,](\d{1,12}))?$`)

// Input is a non-negative decimal in a request, with a decimal point or a decimal comma.
type Input string

// IsValid reports whether i is well formed and has at most scale significant decimals.
func (i Input) IsValid(scale int) bool {
	match := inputPattern.FindStringSubmatch(string(i))
	return match != nil && len(strings.TrimRight(match[1], "0")) <= scale
}

// ToDecimal converts an Input that has passed validation.
func (i Input) ToDecimal() decimal.Decimal {
	return decimal.RequireFromString(strings.Replace(string(i), ",", ".", 1))
}

// ToOptionalDecimal is ToDecimal for an optional field. It returns nil for nil.
func (i *Input) ToOptionalDecimal() *decimal.Decimal {
	if i == nil {
		return nil
	}
	return new(i.ToDecimal())
}
