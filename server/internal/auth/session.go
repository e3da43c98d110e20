package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

const (
	sessionEntity        = "auth_session"
	refreshTokenLifetime = 90 * 24 * time.Hour
)

// authSession is one sign-in on one device.
type authSession struct {
	database.Key
	MemberID  uuid.UUID
	CreatedAt time.Time
	RevokedAt *time.Time
}

type refreshToken struct {
	database.Key
	AuthSessionID uuid.UUID
	Generation    int
	TokenHash     []byte
	ExpiresAt     time.Time
	UsedAt        *time.Time
}

// RefreshAuthSession implements POST /auth/refresh.
func (h *Handler) RefreshAuthSession(ctx context.Context, request api.RefreshAuthSessionRequestObject) (api.RefreshAuthSessionResponseObject, error) {
	token, isFound, err := h.findRefreshToken(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	if !isFound {
		return nil, apperror.NewUnauthenticated()
	}
	var response api.AuthSession
	var isReused bool
	err = h.store.Write(h.withActor(ctx, token.CompanyID, uuid.Nil), func(tx *gorm.DB) error {
		session, err := database.LockByID[authSession](tx, token.AuthSessionID)
		if errors.Is(err, gorm.ErrRecordNotFound) || session.RevokedAt != nil {
			return apperror.NewUnauthenticated()
		}
		if err != nil {
			return fmt.Errorf("lock auth session %s: %w", token.AuthSessionID, err)
		}
		if isReused, err = isSuperseded(tx, token); err != nil {
			return err
		}
		if isReused {
			// The refusal follows the commit, which an error here would prevent.
			return revokeSession(tx, session.ID, "revoke")
		}
		if err := tx.Model(&refreshToken{}).Where("id = ?", token.ID).Update("used_at", access.FromTx(tx).Now).Error; err != nil {
			return fmt.Errorf("mark refresh token %s as used: %w", token.ID, err)
		}
		response, err = h.issueTokens(tx, session, token.Generation+1)
		return err
	})
	if err == nil && isReused {
		return nil, apperror.NewUnauthenticated()
	}
	return api.RefreshAuthSession200JSONResponse(response), err
}

// SignOut implements POST /auth/logout.
func (h *Handler) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	token, isFound, err := h.findRefreshToken(ctx, request.Body.RefreshToken)
	if err != nil || !isFound {
		return api.SignOut204Response{}, err
	}
	session, err := database.FindByID[authSession](h.store.Read(h.withActor(ctx, token.CompanyID, uuid.Nil)), token.AuthSessionID)
	if err != nil {
		return nil, fmt.Errorf("load auth session %s: %w", token.AuthSessionID, err)
	}
	err = h.store.Write(h.withActor(ctx, session.CompanyID, session.MemberID), func(tx *gorm.DB) error {
		return revokeSession(tx, session.ID, "sign_out")
	})
	return api.SignOut204Response{}, err
}

// findRefreshToken returns the unexpired row of secret, whether or not it has been used.
func (h *Handler) findRefreshToken(ctx context.Context, secret string) (token refreshToken, isFound bool, err error) {
	tx := h.store.Read(database.AcrossCompanies(ctx))
	result := tx.Where("token_hash = ? AND expires_at > ?", hashToken(secret), h.clock.Now(ctx)).Find(&token)
	if result.Error != nil {
		return token, false, fmt.Errorf("find refresh token: %w", result.Error)
	}
	return token, result.RowsAffected > 0, nil
}

// isSuperseded reports whether another token of the same or a later generation has been used,
// which means that two clients hold the auth session. Until then a used token is a retry by a
// client that never received the response, however long ago that was.
func isSuperseded(tx *gorm.DB, token refreshToken) (bool, error) {
	var usedCount int64
	err := tx.Model(&refreshToken{}).
		Where("auth_session_id = ? AND generation >= ? AND id <> ? AND used_at IS NOT NULL", token.AuthSessionID, token.Generation, token.ID).
		Count(&usedCount).Error
	if err != nil {
		return false, fmt.Errorf("count successors of refresh token %s: %w", token.ID, err)
	}
	return usedCount > 0, nil
}

// startSession signs in the actor of tx.
func (h *Handler) startSession(tx *gorm.DB) (api.AuthSession, error) {
	actor := access.FromTx(tx)
	session := authSession{Key: database.NewKey(nil), MemberID: actor.MemberID, CreatedAt: actor.Now}
	if err := tx.Create(&session).Error; err != nil {
		return api.AuthSession{}, fmt.Errorf("create auth session of member %s: %w", actor.MemberID, err)
	}
	if err := audit.Record(tx, "sign_in", sessionEntity, session.ID); err != nil {
		return api.AuthSession{}, err
	}
	return h.issueTokens(tx, session, 0)
}

func (h *Handler) issueTokens(tx *gorm.DB, session authSession, generation int) (api.AuthSession, error) {
	now := access.FromTx(tx).Now
	account, err := database.FindByID[member.Member](tx, session.MemberID)
	if err != nil {
		return api.AuthSession{}, fmt.Errorf("load member %s: %w", session.MemberID, err)
	}
	if !account.Active {
		return api.AuthSession{}, apperror.NewUnauthenticated()
	}
	workspace, err := company.Load(tx)
	if err != nil {
		return api.AuthSession{}, err
	}
	secret := rand.Text()
	token := refreshToken{
		Key:           database.NewKey(nil),
		AuthSessionID: session.ID,
		Generation:    generation,
		TokenHash:     hashToken(secret),
		ExpiresAt:     now.Add(refreshTokenLifetime),
	}
	if err := tx.Create(&token).Error; err != nil {
		return api.AuthSession{}, fmt.Errorf("store refresh token of auth session %s: %w", session.ID, err)
	}
	accessToken, err := h.authority.Issue(workspace.ID, session.ID, now)
	return api.AuthSession{AccessToken: accessToken, RefreshToken: secret, Member: account.ToAPI(), Company: workspace.ToAPI()}, err
}

func revokeSession(tx *gorm.DB, sessionID uuid.UUID, auditAction string) error {
	result := tx.Model(&authSession{}).Where("id = ? AND revoked_at IS NULL", sessionID).Update("revoked_at", access.FromTx(tx).Now)
	if result.Error != nil {
		return fmt.Errorf("revoke auth session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return audit.Record(tx, auditAction, sessionEntity, sessionID)
}

func hashToken(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
