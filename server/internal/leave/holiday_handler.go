package leave

import (
	"context"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/listing"
)

var orderByDate = listing.Order[Holiday]{
	Columns:   []string{"date"},
	GetValues: func(holiday Holiday) []string { return []string{holiday.Date.String()} },
}

// ListHolidays implements GET /holidays.
func (h *Handler) ListHolidays(ctx context.Context, request api.ListHolidaysRequestObject) (api.ListHolidaysResponseObject, error) {
	params := request.Params
	page, err := listing.Load(ctx, h.store, listing.Query[Holiday]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: orderByDate,
	})
	if err != nil {
		return nil, err
	}
	return api.ListHolidays200JSONResponse{
		Items: listing.MapRows(page.Rows, Holiday.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CreateHoliday implements POST /holidays.
func (h *Handler) CreateHoliday(ctx context.Context, request api.CreateHolidayRequestObject) (api.CreateHolidayResponseObject, error) {
	var holiday Holiday
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		holiday, err = createHoliday(tx, *request.Body)
		return err
	})
	return api.CreateHoliday201JSONResponse(holiday.toAPI()), err
}

// DeleteHoliday implements DELETE /holidays/{id}.
func (h *Handler) DeleteHoliday(ctx context.Context, request api.DeleteHolidayRequestObject) (api.DeleteHolidayResponseObject, error) {
	err := h.store.Write(ctx, func(tx *gorm.DB) error { return deleteHoliday(tx, request.ID) })
	return api.DeleteHoliday204Response{}, err
}
