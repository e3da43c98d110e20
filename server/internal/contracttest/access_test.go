package contracttest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func TestEveryPrivateOperationNeedsAToken(t *testing.T) {
	t.Parallel()
	anonymous := apitest.NewServer(t).NewClient("")
	for _, operation := range listOperations(t) {
		if !operation.rule.IsPublic {
			response := operation.send(anonymous, operation.buildRequest(uuid.NewString()))
			assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
		}
	}
}

func TestEveryOperationRefusesTheRolesThatItDoesNotName(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	clientsByRole := map[api.Role]*apitest.Client{
		api.RoleAdmin: company.Admin, api.RoleManager: company.Manager, api.RoleEmployee: company.Employee,
	}
	for _, operation := range listOperations(t) {
		for role, client := range clientsByRole {
			if !operation.rule.IsPublic && !slices.Contains(operation.rule.Roles, role) {
				response := operation.send(client, operation.buildRequest(uuid.NewString()))
				assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", operation.OperationID, role)
			}
		}
	}
}

func TestEveryOperationIsRefusedWhileItsModulesAreOff(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	for _, operation := range listOperations(t) {
		if len(operation.rule.Modules) > 0 {
			company.DisableModules(operation.rule.Modules...)
			response := operation.send(company.Admin, operation.buildRequest(uuid.NewString()))
			assert.Contains(t, string(response.Body), `"module_disabled"`, operation.OperationID)
		}
	}
}
