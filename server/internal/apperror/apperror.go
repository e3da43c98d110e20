// Package apperror defines the one error type whose content is shown to API clients.
package apperror

import (
	"fmt"
	"net/http"
)

// Error is a refusal. Any other error is logged and answered as an internal error.
type Error struct {
	Status int `json:"-"`
	// Code is technical and stable.
	Code string `json:"code"`
	// Message is in the user's words.
	Message string `json:"message"`
	// Fields maps a request field to the message that the app shows beside it.
	Fields map[string]string `json:"fields,omitempty"`
	// Current is the stored record of an edit_conflict.
	Current any `json:"current,omitempty"`
	// Conflicts lists the causes of an assignment_conflict.
	Conflicts any `json:"conflicts,omitempty"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("refused with status %d and code %s", e.Status, e.Code)
}

// New returns a refusal with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewUnauthenticated returns the 401 for a missing, expired or revoked token.
func NewUnauthenticated() *Error {
	return New(http.StatusUnauthorized, "unauthenticated", "Please sign in again.")
}

// NewForbidden returns the 403 for something that the caller's role may not do.
func NewForbidden(message string) *Error {
	return New(http.StatusForbidden, "forbidden", message)
}

// NewNotFound returns the 404 for an unknown record, or one of another company.
func NewNotFound() *Error {
	return New(http.StatusNotFound, "not_found", "This no longer exists. It may have been deleted.")
}

// NewConflict returns a 409.
func NewConflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// NewRuleViolation returns the 422 for a request that breaks a domain rule.
func NewRuleViolation(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// NewInvalidField returns the 422 for one invalid request field.
func NewInvalidField(field, message string) *Error {
	refusal := NewRuleViolation("invalid_value", message)
	refusal.Fields = map[string]string{field: message}
	return refusal
}
