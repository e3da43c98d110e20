package contracttest

import (
	"fmt"
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/httpserver"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct {
	*openapi3.Operation
	method string
	path   string
	rule   httpserver.Rule
}

// request is one call of an operation.
type request struct {
	pathID string
	query  url.Values
	body   apitest.JSON
}

// listOperations returns every operation but the WebSocket, in a fixed order.
func listOperations(t *testing.T) []operation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			rule, err := httpserver.ParseRule(definition.Extensions)
			require.NoError(t, err)
			if path != "/ws" {
				operations = append(operations, operation{Operation: definition, method: method, path: path, rule: rule})
			}
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return strings.Compare(first.OperationID, second.OperationID) })
	return operations
}

func (o operation) hasPathID() bool { return pathParameterPattern.MatchString(o.path) }

// getBodySchema returns nil if the operation takes no JSON.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// buildRequest returns a request that satisfies the schemas. Every reference in it, required or
// optional, is referenceID.
func (o operation) buildRequest(referenceID string) request {
	built := request{pathID: referenceID, query: url.Values{}}
	for _, parameter := range o.Parameters {
		schema := parameter.Value.Schema.Value
		if parameter.Value.In == openapi3.ParameterInQuery && (parameter.Value.Required || isReference(schema)) {
			built.query.Set(parameter.Value.Name, fmt.Sprint(buildExample(schema, parameter.Value.Name, referenceID)))
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		built.body = buildExample(schema, "", referenceID).(apitest.JSON)
	}
	return built
}

func (o operation) buildURL(call request) string {
	return pathParameterPattern.ReplaceAllString(o.path, call.pathID) + "?" + call.query.Encode()
}

func (o operation) send(client *apitest.Client, call request) *apitest.Response {
	if call.body == nil {
		return client.Send(o.method, o.buildURL(call), nil)
	}
	return client.Send(o.method, o.buildURL(call), call.body)
}

func (r request) withField(name string, value any) request {
	r.body = maps.Clone(r.body)
	r.body[name] = value
	return r
}

func (r request) withParameter(name, value string) request {
	r.query = maps.Clone(r.query)
	r.query.Set(name, value)
	return r
}

func isReference(schema *openapi3.Schema) bool {
	return schema.Format == "uuid" || schema.Items != nil && schema.Items.Value.Format == "uuid"
}

func buildExample(schema *openapi3.Schema, name, referenceID string) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		example := apitest.JSON{}
		for propertyName, property := range schema.Properties {
			if slices.Contains(schema.Required, propertyName) || isReference(property.Value) && propertyName != "id" {
				example[propertyName] = buildExample(property.Value, propertyName, referenceID)
			}
		}
		return example
	case schema.Type.Is("array"):
		return []any{buildExample(schema.Items.Value, name, referenceID)}
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer") || schema.Type.Is("number"):
		if schema.Min != nil {
			return *schema.Min
		}
		return 1
	default:
		return buildExampleText(schema, strings.ToLower(name), referenceID)
	}
}

func buildExampleText(schema *openapi3.Schema, name, referenceID string) string {
	isRangeEnd := name == "to" || strings.HasPrefix(name, "end")
	switch {
	case schema.Format == "uuid":
		return referenceID
	case schema.Format == "date" && isRangeEnd:
		return "2027-03-01"
	case schema.Format == "date":
		return "2027-02-22"
	case schema.Format == "date-time" && isRangeEnd:
		return "2027-02-21T15:00:00Z"
	case schema.Format == "date-time":
		return "2027-02-21T07:00:00Z"
	case strings.Contains(name, "email"):
		return "walk@example.com"
	default:
		return strings.Repeat("1", max(int(schema.MinLength), 1))
	}
}
