// Package api holds the HTTP contract and the Go code that is generated from it.
//
// Edit the files in contract/, then run `npm run generate`.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go run ./generate

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract returns the parsed openapi.yaml. Callers share the result and must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
})
