// Package home assembles the Home screen from the sections of the features.
package home

import (
	"context"
	"errors"
	"fmt"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Source loads one feature's section for the actor of ctx. It may return nil.
type Source[Section any] interface {
	LoadHomeSection(ctx context.Context) (*Section, error)
}

// Sources holds the source of each section.
type Sources struct {
	Attendance    Source[api.HomeAttendance]
	Corrections   Source[api.HomeCorrections]
	Projects      Source[api.HomeProjects]
	Points        Source[api.HomePoints]
	Leave         Source[api.HomeLeave]
	Assets        Source[api.HomeAssets]
	Schedule      Source[api.HomeSchedule]
	Inventory     Source[api.HomeInventory]
	Notifications Source[api.HomeNotifications]
}

// Handler implements GET /home.
type Handler struct {
	store   *database.Store
	sources Sources
}

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies, sources Sources) *Handler {
	return &Handler{store: dependencies.Store, sources: sources}
}

// GetHome implements GET /home. The section of a module that is off is absent.
func (h *Handler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	actor := access.FromContext(ctx)
	home := api.Home{Date: actor.Today()}
	err := errors.Join(
		loadSection(ctx, actor.HasModule(api.ModuleAttendance), h.sources.Attendance, &home.Attendance),
		loadSection(ctx, actor.HasModule(api.ModuleAttendance), h.sources.Corrections, &home.Corrections),
		loadSection(ctx, actor.HasModule(api.ModuleProjects), h.sources.Projects, &home.Projects),
		loadSection(ctx, actor.HasModule(api.ModuleGamification), h.sources.Points, &home.Points),
		loadSection(ctx, actor.HasModule(api.ModuleLeave), h.sources.Leave, &home.Leave),
		loadSection(ctx, actor.HasModule(api.ModuleAssets), h.sources.Assets, &home.Assets),
		loadSection(ctx, actor.HasModule(api.ModuleResources), h.sources.Schedule, &home.Schedule),
		loadSection(ctx, actor.HasModule(api.ModuleInventory), h.sources.Inventory, &home.Inventory),
		loadSection(ctx, true, h.sources.Notifications, &home.Notifications),
		h.loadSetup(ctx, &home),
	)
	if err != nil {
		return nil, fmt.Errorf("load Home: %w", err)
	}
	return api.GetHome200JSONResponse(home), nil
}

func loadSection[Section any](ctx context.Context, isEnabled bool, source Source[Section], target **Section) (err error) {
	if isEnabled {
		*target, err = source.LoadHomeSection(ctx)
	}
	return err
}

func (h *Handler) loadSetup(ctx context.Context, home *api.Home) error {
	if !access.FromContext(ctx).IsAdmin() {
		return nil
	}
	const query = `
		SELECT EXISTS (SELECT FROM sites WHERE company_id = @company_id) AS has_site,
			EXISTS (SELECT FROM members WHERE company_id = @company_id OFFSET 1) AS has_invited,
			EXISTS (SELECT FROM projects WHERE company_id = @company_id) AS has_project`
	home.Setup = &api.HomeSetup{}
	return database.Raw(h.store.Read(ctx), query, nil).Scan(home.Setup).Error
}
