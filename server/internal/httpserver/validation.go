package httpserver

import (
	"errors"
	"fmt"
	"reflect"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/nullable"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/numeric"
	"shiftyard/server/internal/optional"
)

const invalidValueMessage = "This value isn’t valid."

// configureGin sets Gin's process-wide mode and validator.
var configureGin = sync.OnceValue(func() error {
	gin.SetMode(gin.ReleaseMode)
	engine := binding.Validator.Engine().(*validator.Validate)
	engine.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	engine.RegisterCustomTypeFunc(getDateText, civil.Date{})
	registerNullable[string](engine)
	registerNullable[int](engine)
	registerNullable[float64](engine)
	registerNullable[time.Time](engine)
	registerNullable[numeric.Input](engine)
	return errors.Join(
		engine.RegisterValidation("notblank", validators.NotBlank),
		engine.RegisterValidation("instant", isSupportedInstant),
		engine.RegisterValidation("decimal", isDecimal),
		engine.RegisterValidation("address", func(field validator.FieldLevel) bool {
			address := strings.TrimSpace(field.Field().String())
			return address == "" || engine.Var(address, "email") == nil
		}),
	)
})

// validateRequest covers the parameters, which Gin's binding does not. It passes on a copy of the
// context, because Gin reuses the original while database/sql may still read it.
func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		if err := binding.Validator.ValidateStruct(request); err != nil {
			return nil, err
		}
		return next(c.Copy(), request)
	}
}

func registerNullable[T any](engine *validator.Validate) {
	engine.RegisterCustomTypeFunc(func(field reflect.Value) any {
		return optional.FromNullable(field.Interface().(nullable.Nullable[T]))
	}, nullable.Nullable[T]{})
}

// getDateText lets "required" see an absent date as empty.
func getDateText(field reflect.Value) any {
	if field.IsZero() {
		return ""
	}
	return field.Interface().(civil.Date).String()
}

func isSupportedInstant(field validator.FieldLevel) bool {
	year := field.Field().Interface().(time.Time).Year()
	return year >= civil.MinYear && year <= civil.MaxYear
}

func isDecimal(field validator.FieldLevel) bool {
	scale, err := strconv.Atoi(field.Param())
	return err == nil && numeric.Input(field.Field().String()).IsValid(scale)
}

func describeValidationErrors(failures validator.ValidationErrors) *apperror.Error {
	refusal := apperror.NewRuleViolation("invalid_value", "Some of this can’t be saved. Check what you entered.")
	refusal.Fields = map[string]string{}
	for _, failure := range failures {
		refusal.Fields[failure.Field()] = describeFailure(failure)
	}
	return refusal
}

func describeFailure(failure validator.FieldError) string {
	unit := "characters"
	if failure.Kind() == reflect.Slice {
		unit = "entries"
	}
	switch failure.Tag() {
	case "required", "notblank":
		return "This can’t be empty."
	case "min":
		return fmt.Sprintf("Use at least %s %s.", failure.Param(), unit)
	case "max":
		return fmt.Sprintf("Use at most %s %s.", failure.Param(), unit)
	case "gte":
		return fmt.Sprintf("Enter %s or more.", failure.Param())
	case "lte":
		return fmt.Sprintf("Enter %s or less.", failure.Param())
	case "decimal":
		return fmt.Sprintf("Enter a number below one billion, with at most %s decimals.", failure.Param())
	case "address":
		return "Enter a valid e-mail address."
	default:
		return invalidValueMessage
	}
}
