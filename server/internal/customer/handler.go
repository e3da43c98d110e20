// Package customer manages customers, their contacts and the interaction log.
package customer

import (
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the customer operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}
