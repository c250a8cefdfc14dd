package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	middleware "github.com/oapi-codegen/nethttp-middleware"

	"classtally/server/api"
	"classtally/server/internal/problem"
)

// maxFieldErrorCount bounds the size of a problem document.
const maxFieldErrorCount = 50

// validateAgainstContract enforces the contract's required fields, ranges and lengths. An upload
// is checked by its service, which reads the file once.
//
// A validator tries its routes one by one, so each first path segment has a validator of its own.
func (s *Server) validateAgainstContract(contract *contract, next http.Handler) http.Handler {
	validators := map[string]http.Handler{}
	for segment, document := range contract.splitByFirstSegment() {
		validators[segment] = s.newValidator(contract, document, next)
	}
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		validator, isKnown := validators[getFirstSegment(request.URL.Path)]
		if !isKnown {
			s.writeError(writer, request, newRouteNotFoundError())
			return
		}
		validator.ServeHTTP(writer, request)
	})
}

func newRouteNotFoundError() error { return problem.NotFound("page").WithCode("route_not_found") }

func (s *Server) newValidator(contract *contract, document *openapi3.T, next http.Handler) http.Handler {
	return middleware.OapiRequestValidatorWithOptions(document, &middleware.Options{
		Options: openapi3filter.Options{
			MultiError:          true,
			SkipSettingDefaults: true,
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		},
		Skipper: contract.isUpload,
		ErrorHandlerWithOpts: func(
			_ context.Context, err error, writer http.ResponseWriter, request *http.Request, options middleware.ErrorHandlerOpts,
		) {
			if options.MatchedRoute == nil {
				s.writeError(writer, request, newRouteNotFoundError())
				return
			}
			s.writeError(writer, request, convertContractError(err))
		},
	})(next)
}

type violation struct {
	api.FieldError
	detail string
}

func convertContractError(err error) error {
	violations := collectViolations(err, "")
	if len(violations) == 0 {
		return newMalformedError("request body is missing, or is not valid JSON with Content-Type application/json")
	}
	var fieldErrors []api.FieldError
	var details []string
	for _, violation := range violations {
		isReported := slices.ContainsFunc(fieldErrors, func(reported api.FieldError) bool { return reported.Field == violation.Field })
		if !isReported && len(fieldErrors) < maxFieldErrorCount {
			fieldErrors = append(fieldErrors, violation.FieldError)
			details = append(details, violation.Field+": "+violation.detail)
		}
	}
	return problem.InvalidFields(fieldErrors, strings.Join(details, "; "))
}

// collectViolations flattens the tree of errors that kin-openapi returns.
func collectViolations(err error, field string) []violation {
	switch err := err.(type) { //nolint:errorlint // Each level of the tree is matched on its own.
	case nil:
		return nil
	case openapi3.MultiError:
		var violations []violation
		for _, child := range err {
			violations = append(violations, collectViolations(child, field)...)
		}
		return violations
	case *openapi3filter.RequestError:
		if err.Parameter == nil {
			return collectViolations(err.Err, field)
		}
		if violations := collectViolations(err.Err, err.Parameter.Name); len(violations) > 0 {
			return violations
		}
		return []violation{{api.FieldError{Field: err.Parameter.Name, Message: invalidValueMessage}, "parameter is missing or malformed"}}
	case *openapi3.SchemaError:
		if err.SchemaField == "allOf" {
			return collectViolations(err.Origin, field)
		}
		path := strings.Trim(field+"."+strings.Join(err.JSONPointer(), "."), ".")
		return []violation{{api.FieldError{Field: path, Message: describeSchemaError(err)}, err.Reason}}
	default:
		return collectViolations(errors.Unwrap(err), field)
	}
}

const (
	invalidValueMessage  = "This isn't valid"
	requiredValueMessage = "This is required"
)

func describeSchemaError(err *openapi3.SchemaError) string {
	schema := err.Schema
	isBlankText := schema.Pattern == `\S`
	switch {
	case err.SchemaField == "required", err.SchemaField == "minLength" && schema.MinLength == 1,
		err.SchemaField == "pattern" && isBlankText:
		return requiredValueMessage
	case err.SchemaField == "minLength":
		return fmt.Sprintf("Use at least %d characters", schema.MinLength)
	case err.SchemaField == "maxLength":
		return fmt.Sprintf("Use at most %d characters", *schema.MaxLength)
	case err.SchemaField == "minItems":
		return fmt.Sprintf("Add at least %d", schema.MinItems)
	case err.SchemaField == "maxItems":
		return fmt.Sprintf("Add at most %d", *schema.MaxItems)
	case err.SchemaField == "minimum" && *schema.Min == 1:
		return "Must be greater than 0"
	case err.SchemaField == "minimum" && *schema.Min == 0:
		return "Can't be negative"
	// Amounts and percentages are in other units than the user's, so these name no limit.
	case err.SchemaField == "minimum":
		return "This is too small"
	case err.SchemaField == "maximum":
		return "This is too large"
	default:
		return invalidValueMessage
	}
}
