package main

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const extraTagsExtension = "x-oapi-codegen-extra-tags"

// addBindingTags translates the constraints of schemas and parameters into validator tags,
// because oapi-codegen enforces none. Each input rule is thus declared once, in the contract.
func addBindingTags(contract *openapi3.T) {
	for _, schema := range contract.Components.Schemas {
		for name, property := range schema.Value.Properties {
			isRequired := slices.Contains(schema.Value.Required, name)
			if property.Ref == "" {
				setBindingTag(&property.Value.Extensions, property.Value, isRequired)
			} else {
				setBindingTag(&property.Extensions, property.Value, isRequired)
			}
		}
	}
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, parameter := range operation.Parameters {
				setBindingTag(&parameter.Value.Extensions, parameter.Value.Schema.Value, parameter.Value.Required)
			}
		}
	}
}

func setBindingTag(extensions *map[string]any, schema *openapi3.Schema, isRequired bool) {
	rules := listRules(schema)
	switch {
	case isRequired && !schema.Nullable && (schema.Type.Is("string") || schema.Type.Is("array")):
		// Numbers and booleans are left out, because "required" rejects 0 and false.
		rules = slices.Insert(rules, 0, "required")
	case len(rules) == 0:
		return
	default:
		rules = slices.Insert(rules, 0, "omitnil")
	}
	if *extensions == nil {
		*extensions = map[string]any{}
	}
	(*extensions)[extraTagsExtension] = map[string]any{"binding": strings.Join(rules, ",")}
}

// listRules returns the validator rules of schema. x-binding names further rules by hand.
func listRules(schema *openapi3.Schema) []string {
	var rules []string
	if schema.MinLength == 1 {
		rules = append(rules, "notblank")
	}
	if schema.MinLength > 1 {
		rules = append(rules, fmt.Sprintf("min=%d", schema.MinLength))
	}
	if schema.MaxLength != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *schema.MaxLength))
	}
	if schema.Min != nil {
		rules = append(rules, fmt.Sprintf("gte=%.0f", *schema.Min))
	}
	if schema.Max != nil {
		rules = append(rules, fmt.Sprintf("lte=%.0f", *schema.Max))
	}
	if len(schema.Enum) > 0 {
		rules = append(rules, "oneof="+strings.Trim(fmt.Sprint(schema.Enum), "[]"))
	}
	if schema.Format == "date-time" {
		rules = append(rules, "instant")
	}
	if customRules, ok := schema.Extensions["x-binding"].(string); ok {
		rules = append(rules, customRules)
	}
	if schema.MinItems > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", schema.MinItems))
	}
	if schema.MaxItems != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *schema.MaxItems))
	}
	if schema.Items != nil {
		rules = append(append(rules, "dive"), listRules(schema.Items.Value)...)
	}
	return rules
}
