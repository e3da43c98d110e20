// Package schedule assigns people and assets to time slots.
package schedule

import (
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the schedule operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}
