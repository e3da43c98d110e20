package auth

import (
	"context"
	"fmt"

	"shiftyard/server/internal/database"
)

// CleanupJobName is the job that deletes expired refresh tokens, reset codes and rate limit counters.
const CleanupJobName = "delete_expired_credentials"

func (h *Handler) deleteExpired(ctx context.Context) error {
	tx, now := h.store.Read(database.AcrossCompanies(ctx)), h.clock.Now(ctx)
	if err := tx.Where("expires_at <= ?", now).Delete(&refreshToken{}).Error; err != nil {
		return fmt.Errorf("delete expired refresh tokens: %w", err)
	}
	if err := tx.Where("expires_at <= ?", now).Delete(&passwordReset{}).Error; err != nil {
		return fmt.Errorf("delete expired reset codes: %w", err)
	}
	return h.limiter.DeleteExpired(ctx)
}
