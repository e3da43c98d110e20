// Package project manages projects and their tasks.
package project

import (
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
)

// Handler implements the project operations.
type Handler struct{ store *database.Store }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store}
}
