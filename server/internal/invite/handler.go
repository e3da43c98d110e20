// Package invite issues the codes with which people join a company.
package invite

import (
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the invite operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}
