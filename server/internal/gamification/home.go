package gamification

import (
	"context"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
)

// LoadHomeSection returns this feature's part of GET /home.
func (h *Handler) LoadHomeSection(ctx context.Context) (*api.HomePoints, error) {
	ownScore, err := loadScore(h.store.Read(ctx), access.FromContext(ctx).MemberID)
	if err != nil {
		return nil, err
	}
	return &api.HomePoints{Points: ownScore.Points, Rank: ownScore.Rank, Streak: ownScore.Streak}, nil
}
