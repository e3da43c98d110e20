package privacy

import (
	"context"
	"time"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

// maxCommitDelay exceeds the timeouts of a request and of a job run, so an entry is committed within
// it of its time. Entries never change, so since needs no changed_at column, nor its index.
const maxCommitDelay = 6 * time.Minute

var orderByNewest = listing.Order[audit.Log]{
	Columns:      []string{"at"},
	IsDescending: true,
	GetValues:    func(log audit.Log) []string { return []string{listing.FormatTime(log.At)} },
}

// ListAuditLogs implements GET /audit-logs.
func (h *Handler) ListAuditLogs(ctx context.Context, request api.ListAuditLogsRequestObject) (api.ListAuditLogsResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[audit.Log]{
		Cursor: params.Cursor, Limit: params.Limit, Order: orderByNewest,
		Scope: func(selection *gorm.DB) *gorm.DB {
			if params.MemberID != nil {
				selection = selection.Where("member_id = ?", *params.MemberID)
			}
			if params.Before != nil {
				selection = selection.Where("at < ?", *params.Before)
			}
			if params.Since != nil {
				selection = selection.Where("at >= ?", params.Since.Add(-maxCommitDelay))
			}
			return selection
		},
	})
	if err != nil {
		return nil, err
	}
	return api.ListAuditLogs200JSONResponse{
		Items: listing.MapRows(page.Rows, toAuditLog), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

func toAuditLog(log audit.Log) api.AuditLog {
	return api.AuditLog{
		ID: log.ID, MemberID: optional.ToNullable(log.MemberID), Action: log.Action, Entity: log.Entity, EntityID: log.EntityID, At: log.At,
	}
}
