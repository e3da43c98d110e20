package main

import "github.com/getkin/kin-openapi/openapi3"

const pointerExtension = "x-go-pointer-to"

// applyPointerTypes generates a required, nullable property with x-go-pointer-to as a pointer to
// that Go type. nullable.Nullable is a map with its own MarshalJSON, which is slow in long lists.
func applyPointerTypes(contract *openapi3.T) {
	for _, schema := range contract.Components.Schemas {
		for _, property := range schema.Value.Properties {
			if goType, ok := property.Value.Extensions[pointerExtension].(string); ok {
				property.Value.Nullable = false
				property.Value.Extensions["x-go-type"] = "*" + goType
			}
		}
	}
}
