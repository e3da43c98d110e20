package auth

import (
	"context"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/optional"
)

// findAccount returns the member, of any company, with the normalized address email.
func (h *Handler) findAccount(ctx context.Context, email string) (account member.Member, isFound bool, err error) {
	result := h.store.Read(database.AcrossCompanies(ctx)).Where("email = ?", email).Find(&account)
	if result.Error != nil {
		return account, false, fmt.Errorf("find member by address: %w", result.Error)
	}
	return account, result.RowsAffected > 0, nil
}

// lockVerifiedAccount locks the member whose secret was checked before tx began. It refuses them
// if they are deactivated, or if their password has been replaced in between.
func lockVerifiedAccount(tx *gorm.DB, verified member.Member) error {
	current, err := database.LockByID[member.Member](tx, verified.ID)
	if err != nil {
		return fmt.Errorf("lock member %s: %w", verified.ID, err)
	}
	if optional.GetOrDefault(current.PasswordHash, "") != optional.GetOrDefault(verified.PasswordHash, "") {
		return apperror.NewConflict("password_changed", "Your password has just been changed. Sign in with the new one.")
	}
	if !current.Active {
		return apperror.New(http.StatusForbidden, "member_deactivated", "Your account is switched off. Ask your company admin.")
	}
	return nil
}
