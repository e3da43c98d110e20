package httpserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
)

const defaultMaxBodyBytes = 1 << 20

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// Rule says who may call one operation. It is read from the operation's extensions in openapi.yaml.
type Rule struct {
	IsPublic bool       `json:"x-public"`
	Roles    []api.Role `json:"x-roles"`
	// Modules holds the modules of which at least one must be on. It is empty, but not nil, for an
	// operation that no switch removes.
	Modules      []api.Module `json:"x-module"`
	MaxBodyBytes int64        `json:"x-max-body-bytes"`
}

// ParseRule reads the Rule in the extensions of an operation.
func ParseRule(extensions map[string]any) (Rule, error) {
	rule := Rule{MaxBodyBytes: defaultMaxBodyBytes}
	extensionsJSON, err := json.Marshal(extensions)
	if err == nil {
		err = json.Unmarshal(extensionsJSON, &rule)
	}
	if err == nil && !rule.IsPublic && (len(rule.Roles) == 0 || rule.Modules == nil) {
		err = fmt.Errorf("expected x-public, or x-roles and x-module, in %s", extensionsJSON)
	}
	return rule, err
}

// loadRules returns the rule of every operation, keyed by method and Gin path.
func loadRules() (map[string]Rule, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	rules := map[string]Rule{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			rule, err := ParseRule(operation.Extensions)
			if err != nil {
				return nil, fmt.Errorf("read rule of %s %s: %w", method, path, err)
			}
			rules[method+" "+pathParameterPattern.ReplaceAllString(path, ":$1")] = rule
		}
	}
	return rules, nil
}

func (r Rule) authorize(actor access.Actor) error {
	if len(r.Modules) > 0 && !slices.ContainsFunc(r.Modules, actor.HasModule) {
		return apperror.New(http.StatusForbidden, "module_disabled", "Your company has switched this off.")
	}
	if !slices.Contains(r.Roles, actor.Role) {
		return apperror.NewForbidden("Your role doesn’t allow this. Ask your company admin.")
	}
	return nil
}
