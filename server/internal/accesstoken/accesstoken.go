// Package accesstoken issues and verifies the short-lived bearer tokens.
package accesstoken

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
)

const (
	// Lifetime is how long an access token is valid.
	Lifetime = 15 * time.Minute
	// MinSecretSize is the least length of JWT_SECRET in bytes.
	MinSecretSize = 32

	audience = "shiftyard"
)

type claims struct {
	jwt.RegisteredClaims
	CompanyID     uuid.UUID `json:"cid"`
	AuthSessionID uuid.UUID `json:"sid"`
}

// Authority signs access tokens and resolves them to actors.
type Authority struct {
	secret []byte
	store  *database.Store
	clock  access.Clock
}

// NewAuthority returns an Authority for a secret of at least MinSecretSize bytes.
func NewAuthority(secret string, store *database.Store, clock access.Clock) (*Authority, error) {
	if len(secret) < MinSecretSize {
		return nil, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(secret), MinSecretSize)
	}
	return &Authority{secret: []byte(secret), store: store, clock: clock}, nil
}

// Issue returns a token for an auth session that is valid for Lifetime from now.
func (a *Authority) Issue(companyID, authSessionID uuid.UUID, now time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(now.Add(Lifetime)),
		},
		CompanyID:     companyID,
		AuthSessionID: authSessionID,
	}).SignedString(a.secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

// Authenticate returns the actor of token and the token's expiry, or a 401.
func (a *Authority) Authenticate(ctx context.Context, token string) (access.Actor, time.Time, error) {
	now := a.clock.Now(ctx)
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return a.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	if err != nil {
		return access.Actor{}, time.Time{}, apperror.NewUnauthenticated()
	}
	actor, err := a.store.LoadActor(ctx, parsed.CompanyID, parsed.AuthSessionID, now)
	if errors.Is(err, sql.ErrNoRows) {
		return access.Actor{}, time.Time{}, apperror.NewUnauthenticated()
	}
	if err != nil {
		return access.Actor{}, time.Time{}, fmt.Errorf("load auth session %s: %w", parsed.AuthSessionID, err)
	}
	return actor, parsed.ExpiresAt.Time, nil
}
