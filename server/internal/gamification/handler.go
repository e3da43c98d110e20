package gamification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

const taskTitleSelection = `point_events.*,
	(SELECT title FROM tasks WHERE company_id = point_events.company_id AND id = point_events.task_id) AS task_title`

var orderByNewest = listing.Order[PointEvent]{
	Columns:      []string{"at"},
	IsDescending: true,
	GetValues:    func(event PointEvent) []string { return []string{listing.FormatTime(event.At)} },
}

// Handler implements the gamification operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}

// ListPointEvents implements GET /point-events.
func (h *Handler) ListPointEvents(ctx context.Context, request api.ListPointEventsRequestObject) (api.ListPointEventsResponseObject, error) {
	actor, params := access.FromContext(ctx), request.Params
	memberID, err := resolveMemberID(actor, params.MemberID)
	if err != nil {
		return nil, err
	}
	page, err := listing.Load(ctx, h.store, listing.Query[PointEvent]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByNewest,
		Scope: func(selection *gorm.DB) *gorm.DB {
			if actor.HasModule(api.ModuleProjects) {
				selection = selection.Select(taskTitleSelection)
			}
			return selection.Where("member_id = ?", memberID)
		},
	})
	if err != nil {
		return nil, err
	}
	return api.ListPointEvents200JSONResponse{
		Items: listing.MapRows(page.Rows, PointEvent.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// GetPointSummary implements GET /point-summary.
func (h *Handler) GetPointSummary(ctx context.Context, request api.GetPointSummaryRequestObject) (api.GetPointSummaryResponseObject, error) {
	memberID, err := resolveMemberID(access.FromContext(ctx), request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	summary, err := loadSummary(h.store.Read(ctx), memberID)
	if err != nil {
		return nil, err
	}
	return api.GetPointSummary200JSONResponse(summary), nil
}

// GetLeaderboard implements GET /leaderboard.
func (h *Handler) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	period := optional.GetOrDefault(request.Params.Period, api.LeaderboardPeriodAllTime)
	standings, err := rankMembersInPeriod(h.store.Read(ctx), period)
	if err != nil {
		return nil, err
	}
	return api.GetLeaderboard200JSONResponse(buildLeaderboard(standings, access.FromContext(ctx).MemberID)), nil
}

// GetPointRules implements GET /point-rules.
func (h *Handler) GetPointRules(ctx context.Context, _ api.GetPointRulesRequestObject) (api.GetPointRulesResponseObject, error) {
	rules, err := loadRules(h.store.Read(ctx), access.FromContext(ctx).Now)
	if err != nil {
		return nil, err
	}
	return api.GetPointRules200JSONResponse(rules.toAPI()), nil
}

// UpdatePointRules implements PATCH /point-rules.
func (h *Handler) UpdatePointRules(ctx context.Context, request api.UpdatePointRulesRequestObject) (api.UpdatePointRulesResponseObject, error) {
	rules, err := updateRules(ctx, h.store, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdatePointRules200JSONResponse(rules.toAPI()), nil
}

// resolveMemberID returns requestedID, or the actor's ID if it is nil. Only a manager may request
// another member.
func resolveMemberID(actor access.Actor, requestedID *uuid.UUID) (uuid.UUID, error) {
	memberID := optional.GetOrDefault(requestedID, actor.MemberID)
	if memberID != actor.MemberID && !actor.CanManage() {
		return uuid.Nil, apperror.NewForbidden("You can only see your own points.")
	}
	return memberID, nil
}
