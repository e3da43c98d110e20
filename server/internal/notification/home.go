package notification

import (
	"context"
	"fmt"

	"shiftyard/server/api"
)

// LoadHomeSection returns the number on the actor's bell.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomeNotifications, error) {
	var unreadCount int64
	if err := selectUnread(h.store.Read(ctx)).Count(&unreadCount).Error; err != nil {
		return nil, fmt.Errorf("count unread notifications: %w", err)
	}
	return &api.HomeNotifications{UnreadCount: int(unreadCount)}, nil
}
