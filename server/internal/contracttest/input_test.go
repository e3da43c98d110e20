package contracttest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/dev/demo"
	"shiftyard/server/internal/apitest"
)

// Each is wrong for most fields. The schema decides for which.
var unusualValues = []any{
	true, -1.0, 1.5, 1e30, "", " ", "text", "a\x00b", "1e-2000000000", "0000-00-00", "9999-12-31", "9999-12-31T23:59:59Z",
	"0001-01-01T00:00:00Z", uuid.Nil.String(), "'; DROP TABLE members; --", strings.Repeat("9", 40), strings.Repeat("x", 6000),
	[]any{}, []any{1.0, "text"}, apitest.JSON{"unknown": 1.0},
}

var unusualParameters = []string{
	"", "-1", "0", "text", "a\x00b", "\xff\xfe", "%", "1e309", "0000-00-00", "1900-01-01", "2200-12-31", "9999-12-31T23:59:59Z",
	uuid.Nil.String(), strings.Repeat("9", 40), strings.Repeat("x", 6000), "WyJ4IiwieSJd", "WyJ4IiwieSIsInoiXQ",
}

// buildOwnRequest returns a request whose references are to the demo company's own records, chosen
// by the names of the path and the fields.
func (f *fixture) buildOwnRequest(operation operation) request {
	call := operation.buildRequest(uuid.NewString())
	segments := strings.Split(strings.Split(operation.path, "/{")[0], "/")
	call.pathID = f.findID(strings.ReplaceAll(segments[len(segments)-1], "-", "_"))
	for name := range call.query {
		if strings.HasSuffix(name, "Id") {
			call.query.Set(name, f.findID(strings.TrimSuffix(name, "Id")+"s"))
		}
	}
	for name := range call.body {
		if !slices.Contains(operation.getBodySchema().Required, name) {
			delete(call.body, name)
		} else if strings.HasSuffix(name, "Id") {
			call.body[name] = f.findID(strings.TrimSuffix(name, "Id") + "s")
		}
	}
	return call
}

func (f *fixture) findID(table string) string {
	if table == "members" {
		return demo.NewID("member", "ravi").String()
	}
	if slices.Contains(f.tablesWithID, table) {
		for _, id := range f.queryTexts(fmt.Sprintf("SELECT id::text FROM %s ORDER BY id LIMIT 1", table)) {
			return id
		}
	}
	return uuid.NewString()
}

// forEachUnusualField calls check with one unusual value in one field at a time.
func (f *fixture) forEachUnusualField(operation operation, check func(call request, description string, breaksSchema bool)) {
	schema := operation.getBodySchema()
	if schema == nil {
		return
	}
	call := f.buildOwnRequest(operation)
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, value := range unusualValues {
			description := fmt.Sprintf("%s with %s = %.40q", operation.OperationID, name, fmt.Sprint(value))
			check(call.withField(name, value), description, schema.Properties[name].Value.VisitJSON(value) != nil)
		}
	}
}

func TestFieldThatBreaksItsSchemaIsRefusedAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	checksumsBefore := f.computeChecksums()

	for _, operation := range listOperations(t) {
		f.forEachUnusualField(operation, func(call request, description string, breaksSchema bool) {
			if breaksSchema {
				assert.Equal(t, http.StatusUnprocessableEntity, operation.send(f.company.Admin, call).Status, description)
			}
		})
	}

	assert.Equal(t, checksumsBefore, f.computeChecksums())
}

func TestUnusualFieldNeverCausesAServerError(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperations(t) {
		f.forEachUnusualField(operation, func(call request, description string, breaksSchema bool) {
			if !breaksSchema {
				assert.Less(t, operation.send(f.company.Admin, call).Status, http.StatusInternalServerError, description)
			}
		})
		f.company.DisableModules() // An accepted value may have switched modules off.
	}
}

func TestUnusualParameterNeverCausesAServerError(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperations(t) {
		call := f.buildOwnRequest(operation)
		for _, parameter := range operation.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, value := range unusualParameters {
				response := operation.send(f.company.Admin, call.withParameter(parameter.Value.Name, value))
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %.40q", operation.OperationID, parameter.Value.Name, value)
			}
		}
	}
}

func TestMalformedBodyIsRefusedAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	checksumsBefore := f.computeChecksums()

	for _, operation := range listOperations(t) {
		if operation.RequestBody == nil {
			continue
		}
		oversized, _ := json.Marshal(apitest.JSON{"name": strings.Repeat("x", int(operation.rule.MaxBodyBytes))})
		bodies := map[string][]byte{
			"truncated": []byte(`{"name":`), "an array": []byte(`[]`), "binary": {0xff, 0x00, 0xfe},
			"deeply nested": bytes.Repeat([]byte(`{"a":`), 50_000), "oversized": oversized,
		}
		for description, body := range bodies {
			response := f.company.Admin.SendBytes(operation.method, operation.buildURL(f.buildOwnRequest(operation)), "application/json", body)
			assert.Contains(t, []int{http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, response.Status,
				"%s with a body that is %s", operation.OperationID, description)
		}
	}

	assert.Equal(t, checksumsBefore, f.computeChecksums())
}
