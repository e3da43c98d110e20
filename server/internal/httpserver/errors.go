package httpserver

import (
	"context"
	"database/sql/driver"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"runtime/debug"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"shiftyard/server/internal/apperror"
)

// statusClientClosedRequest is nginx's status for a request whose sender has gone.
const statusClientClosedRequest = 499

func respondWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	response := toAppError(err)
	if response.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // Error returns its argument; logRequests logs it.
	}
	c.AbortWithStatusJSON(response.Status, response)
}

func respondWithPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// respondWithBindingError answers a request whose parameters or body could not be read.
func respondWithBindingError(c *gin.Context, err error) {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isInvalid := errors.AsType[validator.ValidationErrors](err)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		err = apperror.NewInvalidField(typeError.Field, invalidValueMessage)
	} else if !isTooLarge && !isInvalid {
		err = apperror.NewRuleViolation("malformed_request", "A value is missing or has the wrong format.")
	}
	respondWithError(c, err)
}

// toAppError is the one mapping from errors to responses.
func toAppError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if failures, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return describeValidationErrors(failures)
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("This is too large. The limit is %d MB.", tooLarge.Limit>>20)
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", message)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound()
	}
	if refusal := describeConstraintError(err); refusal != nil {
		return refusal
	}
	if isDatabaseUnavailable(err) {
		return apperror.New(http.StatusServiceUnavailable, "unavailable", "The server isn’t available. Try again in a moment.")
	}
	return apperror.New(http.StatusInternalServerError, "internal", "Something went wrong on our side. Please try again.")
}

func describeConstraintError(err error) *apperror.Error {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	switch {
	case !ok:
		return nil
	case postgresError.Code == "23503": // foreign_key_violation, which another company's ID also causes.
		return apperror.NewRuleViolation("invalid_reference", "Something you picked no longer exists.")
	case postgresError.Code == "23505": // unique_violation
		return apperror.NewConflict("already_exists", "This already exists.")
	case strings.HasPrefix(postgresError.Code, "22"): // data_exception: NUL in text, numeric overflow, and the like.
		return apperror.NewRuleViolation("invalid_value", "A value is too large, or has a character that can’t be saved.")
	}
	return nil
}

func isDatabaseUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// The classes insufficient_resources and operator_intervention.
		return strings.HasPrefix(postgresError.Code, "53") || strings.HasPrefix(postgresError.Code, "57")
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
