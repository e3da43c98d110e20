package auth

import (
	"context"
	"crypto/subtle"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesscode"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/member"
)

const (
	mailedCodeLifetime = time.Hour
	adminCodeLifetime  = 24 * time.Hour
)

const resetMailBodyFormat = `Enter this code in the Shiftyard app to choose a new password:

%s

The code works once, within an hour. If you didn’t ask for it, you can ignore this e-mail.
`

// passwordReset is one reset code. A new code leaves the earlier ones valid, because anyone can
// ask for one, and could otherwise invalidate the code that the member is typing.
type passwordReset struct {
	database.Key
	MemberID      uuid.UUID
	EncryptedCode []byte
	ExpiresAt     time.Time
	CreatedBy     *uuid.UUID
}

// RequestPasswordReset implements POST /auth/forgot-password.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	response := api.RequestPasswordReset202JSONResponse{IsEmailEnabled: h.outbox.IsEnabled()}
	if !response.IsEmailEnabled {
		return response, nil
	}
	email := member.NormalizeEmail(request.Body.Email)
	if err := h.limiter.CountAttempt(ctx, getResetMailLimit(email)); err != nil {
		return nil, err
	}
	account, isFound, err := h.findAccount(ctx, email)
	if err != nil || !isFound || !account.Active {
		return response, err
	}
	err = h.store.Write(h.withActor(ctx, account.CompanyID, uuid.Nil), func(tx *gorm.DB) error {
		issued, err := h.issueResetCode(tx, account.ID, mailedCodeLifetime)
		if err != nil {
			return err
		}
		return h.outbox.Add(tx, &account.ID, mail.Message{
			To:      email,
			Subject: "Your Shiftyard reset code",
			Body:    fmt.Sprintf(resetMailBodyFormat, accesscode.Format(issued.Code)),
		})
	})
	return response, err
}

// CreateResetCode implements POST /members/{id}/reset-codes.
func (h *Handler) CreateResetCode(ctx context.Context, request api.CreateResetCodeRequestObject) (api.CreateResetCodeResponseObject, error) {
	var issued api.ResetCode
	err := h.store.Write(ctx, func(tx *gorm.DB) error {
		account, err := database.LockByID[member.Member](tx, request.ID)
		if err != nil {
			return fmt.Errorf("lock member %s: %w", request.ID, err)
		}
		if !account.Active {
			return apperror.NewRuleViolation("member_deactivated", "Switch this account on first.")
		}
		// Otherwise an unlocked phone would be enough to replace an admin's password.
		if account.ID == access.FromTx(tx).MemberID {
			return apperror.NewRuleViolation("own_reset_code", "Change your own password in your profile.")
		}
		issued, err = h.issueResetCode(tx, account.ID, adminCodeLifetime)
		return err
	})
	return api.CreateResetCode201JSONResponse(issued), err
}

// ResetPassword implements POST /auth/reset-password.
func (h *Handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	email := member.NormalizeEmail(request.Body.Email)
	account, isFound, err := h.findAccount(ctx, email)
	if err != nil {
		return nil, err
	}
	ctx = h.withActor(ctx, account.CompanyID, account.ID)
	isValid, err := h.limiter.LimitFailures(ctx, getResetCodeLimits(ctx, email), func() (bool, error) {
		if !isFound {
			return false, nil
		}
		return h.verifyResetCode(h.store.Read(ctx), request.Body.Code)
	})
	if err != nil {
		return nil, err
	}
	if !isValid {
		refusal := apperror.NewInvalidField("code", "This code is wrong, used or expired. Check it and your e-mail address.")
		refusal.Code = "invalid_reset_code"
		return nil, refusal
	}
	passwordHash, err := hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	if err := h.limiter.Reset(ctx, getSignInLimits(ctx, email)); err != nil {
		return nil, err
	}
	var response api.AuthSession
	err = h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		if err := lockVerifiedAccount(tx, account); err != nil {
			return err
		}
		if err := replacePassword(tx, passwordHash, "reset_password"); err != nil {
			return err
		}
		response, err = h.startSession(tx)
		return err
	})
	return api.ResetPassword200JSONResponse(response), err
}

func (h *Handler) issueResetCode(tx *gorm.DB, memberID uuid.UUID, lifetime time.Duration) (api.ResetCode, error) {
	actor := access.FromTx(tx)
	issued := api.ResetCode{Code: accesscode.Generate(), ExpiresAt: actor.Now.Add(lifetime)}
	reset := passwordReset{
		Key:           database.NewKey(nil),
		MemberID:      memberID,
		EncryptedCode: h.cipher.Encrypt(issued.Code),
		ExpiresAt:     issued.ExpiresAt,
		CreatedBy:     actor.OptionalMemberID(),
	}
	if err := tx.Create(&reset).Error; err != nil {
		return api.ResetCode{}, fmt.Errorf("store reset code of member %s: %w", memberID, err)
	}
	return issued, audit.Record(tx, "issue_reset_code", member.Entity, memberID)
}

// verifyResetCode reports whether typedCode is an unexpired code of the actor of tx.
func (h *Handler) verifyResetCode(tx *gorm.DB, typedCode string) (bool, error) {
	actor := access.FromTx(tx)
	var resets []passwordReset
	if err := tx.Where("member_id = ? AND expires_at > ?", actor.MemberID, actor.Now).Find(&resets).Error; err != nil {
		return false, fmt.Errorf("load reset codes of member %s: %w", actor.MemberID, err)
	}
	for _, reset := range resets {
		code, err := h.cipher.Decrypt(reset.EncryptedCode)
		if err != nil {
			return false, fmt.Errorf("read reset code %s: %w", reset.ID, err)
		}
		if subtle.ConstantTimeCompare([]byte(code), []byte(accesscode.Normalize(typedCode))) == 1 {
			return true, nil
		}
	}
	return false, nil
}
