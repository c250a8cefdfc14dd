package httpapi

import (
	"context"
	"errors"
	"net/http"
	"reflect"
	"strings"

	"github.com/bojanz/currency"
	"github.com/go-playground/validator/v10"

	"classtally/server/api"
	"classtally/server/internal/problem"
)

// tagMessages holds the user's message for each validate tag that the contract uses.
var tagMessages = map[string]string{
	"currency": "Choose a currency from the list",
	"timezone": "Choose a time zone from the list",
	"email":    "Enter a valid e-mail address",
}

var tagValidator = newTagValidator()

func newTagValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := validate.RegisterValidation("currency", func(field validator.FieldLevel) bool {
		return currency.IsValid(field.Field().String())
	})
	if err != nil {
		panic(err)
	}
	return validate
}

// validateTags enforces the rules that OpenAPI cannot express, which the contract writes as
// x-oapi-codegen-extra-tags.
func validateTags(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, writer http.ResponseWriter, request *http.Request, input any) (any, error) {
		failures, hasFailures := errors.AsType[validator.ValidationErrors](tagValidator.Struct(input))
		if !hasFailures {
			return next(ctx, writer, request, input)
		}
		fieldErrors := make([]api.FieldError, len(failures))
		for index, failure := range failures {
			message, hasMessage := tagMessages[failure.Tag()]
			if !hasMessage {
				message = invalidValueMessage
			}
			fieldErrors[index] = api.FieldError{Field: getFieldPath(failure.Namespace()), Message: message}
		}
		return nil, problem.InvalidFields(fieldErrors, failures.Error())
	}
}

// getFieldPath turns "CreateGroupRequestObject.Body.slots[0].weekday" into "slots.0.weekday".
func getFieldPath(namespace string) string {
	segments := strings.SplitN(strings.NewReplacer("[", ".", "]", "").Replace(namespace), ".", 3)
	return segments[len(segments)-1]
}
