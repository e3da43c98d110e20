// Package propertytest makes property tests repeatable.
package propertytest

import (
	"flag"
	"log"
	"testing"

	_ "pgregory.net/rapid" // Registers the rapid.* flags.
)

// RunSeeded is the TestMain of a package with property tests. It fixes rapid's seed and keeps the
// number of checks small; -rapid.seed and -rapid.checks on the command line still override both.
func RunSeeded(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "2027", "rapid.checks": "30", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatalf("set flag %s: %v", name, err)
		}
	}
	m.Run()
}
