package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
)

func TestReportOfADisabledModuleIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		path   string
		module api.Module
	}{
		{"/reports/hours?", api.ModuleAttendance},
		{"/reports/hours?groupBy=project&", api.ModuleProjects},
		{"/reports/hours?groupBy=project&", api.ModuleResources},
		{"/reports/timesheet?", api.ModuleAttendance},
		{"/reports/team?", api.ModuleAttendance},
		{"/reports/projects?", api.ModuleProjects},
		{"/reports/leave?", api.ModuleLeave},
		{"/reports/stock?format=csv&", api.ModuleInventory},
		{"/reports/points?", api.ModuleGamification},
	} {
		f.DisableModules()
		f.Manager.Get(testCase.path + march).RequireStatus(http.StatusOK)
		f.DisableModules(testCase.module)
		f.Manager.Get(testCase.path+march).RequireError(http.StatusForbidden, "module_disabled")
	}
}

func TestEmployeeCannotReadReports(t *testing.T) {
	f := newFixture(t)

	f.Employee.Get("/reports/hours?"+march).RequireError(http.StatusForbidden, "forbidden")
}

func TestRangeCannotEndBeforeItStarts(t *testing.T) {
	f := newFixture(t)

	refusal := f.Manager.Get("/reports/hours?from=2027-03-02&to=2027-03-01").RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Contains(t, *refusal.Fields, "to")
}

func TestRangeIsAtMostThreeYears(t *testing.T) {
	f := newFixture(t)

	f.Manager.Get("/reports/hours?from=2024-03-01&to=2027-02-28").RequireStatus(http.StatusOK)
	f.Manager.Get("/reports/hours?from=2024-03-01&to=2027-03-01").RequireError(http.StatusUnprocessableEntity, "invalid_value")
}
