package civil_test

import (
	"testing"

	"shiftyard/server/internal/propertytest"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }
