package auth

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

const (
	bcryptCost = 11
	// maxPasswordBytes is where bcrypt stops reading.
	maxPasswordBytes = 72
)

// ChangePassword implements POST /me/password.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	memberID := access.FromContext(ctx).MemberID
	account, err := database.FindByID[member.Member](h.store.Read(ctx), memberID)
	if err != nil {
		return nil, fmt.Errorf("load member %s: %w", memberID, err)
	}
	isValid, err := h.limiter.LimitFailures(ctx, getPasswordChangeLimits(memberID), func() (bool, error) {
		return verifyPassword(account.PasswordHash, request.Body.CurrentPassword), nil
	})
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, apperror.NewInvalidField("currentPassword", "This isn’t your current password.")
	}
	passwordHash, err := hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	err = h.store.Write(ctx, func(tx *gorm.DB) error {
		if err := lockVerifiedAccount(tx, account); err != nil {
			return err
		}
		return replacePassword(tx, passwordHash, "change_password")
	})
	return api.ChangePassword204Response{}, err
}

// replacePassword stores the actor's new passwordHash, and invalidates their reset codes and every
// auth session but the actor's own.
func replacePassword(tx *gorm.DB, passwordHash, auditAction string) error {
	actor := access.FromTx(tx)
	if err := tx.Model(&member.Member{}).Where("id = ?", actor.MemberID).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("store password of member %s: %w", actor.MemberID, err)
	}
	if err := tx.Where("member_id = ?", actor.MemberID).Delete(&passwordReset{}).Error; err != nil {
		return fmt.Errorf("delete reset codes of member %s: %w", actor.MemberID, err)
	}
	if err := member.RevokeAuthSessions(tx, actor.MemberID, actor.AuthSessionID); err != nil {
		return err
	}
	return audit.Record(tx, auditAction, member.Entity, actor.MemberID)
}

// hashPassword returns a 422 for field if password is longer than maxPasswordBytes.
func hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, "This password is too long. Use a shorter one.")
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

// verifyPassword takes as long for a nil passwordHash as for a real one, so that the response time
// does not tell which accounts exist.
func verifyPassword(passwordHash *string, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), bcryptCost) // Only the time matters.
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
}
