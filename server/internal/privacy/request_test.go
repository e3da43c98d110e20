package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

const erasureRequestPath = "/me/erasure-request"

func TestRepeatedErasureRequestNotifiesOnlyAdminsAndOnlyOnce(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	for range 2 {
		company.Employee.Post(erasureRequestPath, nil).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, company.Server.CountRows("notifications"))
	assert.Contains(t, string(company.Admin.Get("/notifications").Body), "Test Employee asks to delete their account")
}

func TestColleaguesDoNotSeeAnErasureRequest(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()

	company.Employee.Post(erasureRequestPath, nil).RequireStatus(http.StatusOK)

	assert.Contains(t, string(company.Admin.Get("/members").Body), "erasureRequestedAt")
	assert.NotContains(t, string(company.Manager.Get("/members").Body), "erasureRequestedAt")
}

func TestErasureRequestCanBeWithdrawn(t *testing.T) {
	t.Parallel()
	employee := apitest.NewServer(t).NewCompany().Employee
	employee.Post(erasureRequestPath, nil).RequireStatus(http.StatusOK)

	employee.Delete(erasureRequestPath).RequireStatus(http.StatusOK)

	assert.Nil(t, apitest.Decode[api.Me](employee.Get("/me")).Member.ErasureRequestedAt)
}

func TestLastAdminCannotRequestErasure(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin

	admin.Post(erasureRequestPath, nil).RequireError(http.StatusUnprocessableEntity, "last_admin")
}
