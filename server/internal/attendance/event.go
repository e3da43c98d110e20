package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/listing"
)

// attendanceEvent is a row of the view attendance_events.
type attendanceEvent struct {
	database.Key
	MemberID      uuid.UUID
	WorkSessionID uuid.UUID
	SiteID        *uuid.UUID
	Type          api.AttendanceEventType
	At            time.Time
	Source        api.AttendanceEventSource
	ReceivedAt    *time.Time
	IsOffline     bool
}

func (e attendanceEvent) toAPI() api.AttendanceEvent {
	return api.AttendanceEvent{
		ID:            e.ID,
		MemberID:      e.MemberID,
		WorkSessionID: e.WorkSessionID,
		SiteID:        e.SiteID,
		Type:          e.Type,
		At:            e.At,
		Source:        e.Source,
		ReceivedAt:    e.ReceivedAt,
		IsOfflineScan: e.IsOffline,
	}
}

var orderByTime = listing.Order[attendanceEvent]{
	Columns:   []string{"at"},
	GetValues: func(event attendanceEvent) []string { return []string{listing.FormatTime(event.At)} },
}

func (h *Handler) listEvents(ctx context.Context, memberID uuid.UUID, params api.ListAttendanceEventsParams) (listing.Page[attendanceEvent], error) {
	location := access.FromContext(ctx).Company.Location
	return listing.Load(ctx, h.store, listing.Query[attendanceEvent]{
		Cursor: params.Cursor,
		Limit:  params.Limit,
		Order:  orderByTime,
		Scope: func(query *gorm.DB) *gorm.DB {
			query = query.Where("member_id = ?", memberID)
			if params.From != nil {
				query = query.Where("at >= ?", params.From.Start(location))
			}
			if params.To != nil {
				query = query.Where("at < ?", params.To.End(location))
			}
			return query
		},
	})
}
