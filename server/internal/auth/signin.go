package auth

import (
	"context"
	"net/http"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/member"
)

// SignIn implements POST /auth/login.
func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	email := member.NormalizeEmail(request.Body.Email)
	account, _, err := h.findAccount(ctx, email)
	if err != nil {
		return nil, err
	}
	isValid, err := h.limiter.LimitFailures(ctx, getSignInLimits(ctx, email), func() (bool, error) {
		return verifyPassword(account.PasswordHash, request.Body.Password), nil
	})
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, apperror.New(http.StatusUnauthorized, "invalid_credentials", "The e-mail or the password is wrong.")
	}
	var response api.AuthSession
	err = h.store.Write(h.withActor(ctx, account.CompanyID, account.ID), func(tx *gorm.DB) (err error) {
		if err := lockVerifiedAccount(tx, account); err != nil {
			return err
		}
		response, err = h.startSession(tx)
		return err
	})
	return api.SignIn200JSONResponse(response), err
}
