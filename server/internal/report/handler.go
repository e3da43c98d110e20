// Package report computes reports and project costs.
package report

import (
	"bytes"
	"context"
	"net/http"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/optional"
)

// Handler implements the report operations. A CSV file is written from the same value as the JSON
// response, so the two always agree.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// GetHoursReport implements GET /reports/hours.
func (h *Handler) GetHoursReport(ctx context.Context, request api.GetHoursReportRequestObject) (api.GetHoursReportResponseObject, error) {
	params := request.Params
	grouping := optional.GetOrDefault(params.GroupBy, api.HoursGroupingMember)
	modules, writeRows := []api.Module{api.ModuleAttendance}, writeMemberHours
	if grouping == api.HoursGroupingProject {
		modules, writeRows = append(modules, api.ModuleProjects, api.ModuleResources), writeProjectHours
	}
	load := func(tx *gorm.DB, dates dateRange) (api.HoursReport, error) {
		return loadHoursReport(tx, dates, grouping, optional.GetOrDefault(params.IncludeChart, false))
	}
	report, err := runReport(ctx, h.store, params.From, params.To, load, modules...)
	if err != nil || !isCSV(params.Format) {
		return api.GetHoursReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writeRows(file, report)
	content, err := file.finish()
	return api.GetHoursReport200TextCsvResponse{Body: content}, err
}

// GetProjectReport implements GET /reports/projects.
func (h *Handler) GetProjectReport(ctx context.Context, request api.GetProjectReportRequestObject) (api.GetProjectReportResponseObject, error) {
	params := request.Params
	report, err := runReport(ctx, h.store, params.From, params.To, loadProjectReport, api.ModuleProjects)
	if err != nil || !isCSV(params.Format) {
		return api.GetProjectReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writeProjects(file, report)
	content, err := file.finish()
	return api.GetProjectReport200TextCsvResponse{Body: content}, err
}

// GetLeaveReport implements GET /reports/leave.
func (h *Handler) GetLeaveReport(ctx context.Context, request api.GetLeaveReportRequestObject) (api.GetLeaveReportResponseObject, error) {
	params := request.Params
	report, err := runReport(ctx, h.store, params.From, params.To, loadLeaveReport, api.ModuleLeave)
	if err != nil || !isCSV(params.Format) {
		return api.GetLeaveReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writeLeave(file, report)
	content, err := file.finish()
	return api.GetLeaveReport200TextCsvResponse{Body: content}, err
}

// GetStockReport implements GET /reports/stock.
func (h *Handler) GetStockReport(ctx context.Context, request api.GetStockReportRequestObject) (api.GetStockReportResponseObject, error) {
	params := request.Params
	report, err := runReport(ctx, h.store, params.From, params.To, loadStockReport, api.ModuleInventory)
	if err != nil || !isCSV(params.Format) {
		return api.GetStockReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writeStock(file, report, access.FromContext(ctx).Company.Currency)
	content, err := file.finish()
	return api.GetStockReport200TextCsvResponse{Body: content}, err
}

// GetPointsReport implements GET /reports/points.
func (h *Handler) GetPointsReport(ctx context.Context, request api.GetPointsReportRequestObject) (api.GetPointsReportResponseObject, error) {
	params := request.Params
	report, err := runReport(ctx, h.store, params.From, params.To, loadPointsReport, api.ModuleGamification)
	if err != nil || !isCSV(params.Format) {
		return api.GetPointsReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writePoints(file, report)
	content, err := file.finish()
	return api.GetPointsReport200TextCsvResponse{Body: content}, err
}

// GetPointsBreakdown implements GET /reports/points/{id}.
func (h *Handler) GetPointsBreakdown(ctx context.Context, request api.GetPointsBreakdownRequestObject) (api.GetPointsBreakdownResponseObject, error) {
	load := func(tx *gorm.DB, dates dateRange) (api.PointsBreakdown, error) {
		return loadPointsBreakdown(tx, dates, request.ID)
	}
	breakdown, err := runReport(ctx, h.store, request.Params.From, request.Params.To, load, api.ModuleGamification)
	return api.GetPointsBreakdown200JSONResponse(breakdown), err
}

// GetTeamReport implements GET /reports/team.
func (h *Handler) GetTeamReport(ctx context.Context, request api.GetTeamReportRequestObject) (api.GetTeamReportResponseObject, error) {
	params := request.Params
	report, err := runReport(ctx, h.store, params.From, params.To, loadTeamReport, api.ModuleAttendance)
	if err != nil || !isCSV(params.Format) {
		return api.GetTeamReport200JSONResponse(report), err
	}
	file := newCSVFile(params.DecimalSeparator)
	writeTeam(file, report, access.FromContext(ctx))
	content, err := file.finish()
	return api.GetTeamReport200TextCsvResponse{Body: content}, err
}

// ExportTimesheet implements GET /reports/timesheet.
func (h *Handler) ExportTimesheet(ctx context.Context, request api.ExportTimesheetRequestObject) (api.ExportTimesheetResponseObject, error) {
	params := request.Params
	load := func(tx *gorm.DB, dates dateRange) (*bytes.Buffer, error) {
		file := newCSVFile(params.DecimalSeparator)
		if err := writeTimesheet(tx, file, dates); err != nil {
			return nil, err
		}
		return file.finish()
	}
	content, err := runReport(ctx, h.store, params.From, params.To, load, api.ModuleAttendance)
	return api.ExportTimesheet200TextCsvResponse{Body: content}, err
}

// GetProjectCosts implements GET /projects/{id}/costs.
func (h *Handler) GetProjectCosts(ctx context.Context, request api.GetProjectCostsRequestObject) (api.GetProjectCostsResponseObject, error) {
	costs, err := loadProjectCosts(h.store.Read(ctx), request.ID)
	return api.GetProjectCosts200JSONResponse(costs), err
}

// runReport checks that all of modules are on and that from and to are a valid range, and calls
// load on one snapshot of the database.
func runReport[Report any](
	ctx context.Context, store *database.Store, from, to civil.Date,
	load func(*gorm.DB, dateRange) (Report, error), modules ...api.Module,
) (report Report, err error) {
	actor := access.FromContext(ctx)
	for _, module := range modules {
		if !actor.HasModule(module) {
			return report, apperror.New(http.StatusForbidden, "module_disabled", "Your company has switched off what this report shows.")
		}
	}
	dates, err := newDateRange(from, to, actor.Company.Location)
	if err != nil {
		return report, err
	}
	err = store.ReadSnapshot(ctx, func(tx *gorm.DB) (err error) {
		report, err = load(tx, dates)
		return err
	})
	return report, err
}

func isCSV(format *api.ReportFileFormat) bool {
	return format != nil && *format == api.ReportFileFormatCsv
}
