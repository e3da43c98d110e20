// Command generate merges contract/*.yaml into openapi.yaml and generates api.gen.go from it.
package main

import (
	"context"
	"fmt"
	"log"
	"os"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/codegen"
)

func main() {
	if err := generateFiles(); err != nil {
		log.Fatal(err)
	}
}

func generateFiles() error {
	contractYAML, err := mergeContractFiles("contract/*.yaml")
	if err != nil {
		return err
	}
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return fmt.Errorf("parse merged contract: %w", err)
	}
	if err := contract.Validate(context.Background()); err != nil {
		return fmt.Errorf("validate merged contract: %w", err)
	}
	addBindingTags(contract)
	applyPointerTypes(contract)
	code, err := codegen.Generate(contract, codegen.Configuration{
		PackageName:   "api",
		Generate:      codegen.GenerateOptions{Models: true, GinServer: true, Strict: true},
		Compatibility: codegen.CompatibilityOptions{AlwaysPrefixEnumValues: true},
		OutputOptions: codegen.OutputOptions{
			NameNormalizer: "ToCamelCaseWithInitialisms",
			NullableType:   true,
			SkipPrune:      true,
			// The live package registers this route itself, because it takes over the connection.
			ExcludeOperationIDs: []string{"openWebSocket"},
		},
	})
	if err != nil {
		return fmt.Errorf("generate Go code: %w", err)
	}
	if err := os.WriteFile("openapi.yaml", contractYAML, 0o600); err != nil {
		return err
	}
	return os.WriteFile("api.gen.go", []byte(code), 0o600)
}
