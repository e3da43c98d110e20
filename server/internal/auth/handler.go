// Package auth signs members up, in and out.
package auth

import (
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the auth operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}
