package standin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/internal/database"
)

type authSession struct {
	database.Key
	MemberID  uuid.UUID
	CreatedAt time.Time
}

// CreateAuthSession signs memberID in without a password, in the company of ctx.
func CreateAuthSession(ctx context.Context, store *database.Store, memberID uuid.UUID, now time.Time) (uuid.UUID, error) {
	session := authSession{Key: database.NewKey(nil), MemberID: memberID, CreatedAt: now}
	if err := store.Read(ctx).Create(&session).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create auth session of member %s: %w", memberID, err)
	}
	return session.ID, nil
}
