package accesscode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/accesscode"
)

func TestGenerateReturnsEightCharactersWithoutLookAlikes(t *testing.T) {
	t.Parallel()
	for range 1000 {
		require.Regexp(t, `^[^01OILBSUZa-z]{8}$`, accesscode.Generate())
	}
}

func TestNormalizeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{"K7QM4XTD", "k7qm 4xtd", " K7QM-4XTD\n", "K7QM\u00a04XTD"} {
		assert.Equal(t, "K7QM4XTD", accesscode.Normalize(typed), "typed: %q", typed)
	}
}
