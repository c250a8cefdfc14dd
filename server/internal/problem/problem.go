// Package problem defines the one error type that reaches clients, as an RFC 9457 document.
// Every other error becomes a 500 without details.
package problem

import (
	"errors"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"classtally/server/api"
)

// Error is a refusal that the client can act on.
type Error struct {
	Status int
	// Code is a stable identifier in snake_case.
	Code string
	// Title is a message in the user's words.
	Title string
	// Detail is a technical description that names the parameters and values.
	Detail      string
	FieldErrors []api.FieldError
	RetryAfter  time.Duration
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// WithCode replaces the code of e, for refusals that the app handles specially.
func (e *Error) WithCode(code string) *Error {
	e.Code = code
	return e
}

// Invalid is a 422 for one field. The message is shown at that field.
func Invalid(field, message, detail string) *Error {
	return InvalidFields([]api.FieldError{{Field: field, Message: message}}, detail)
}

// InvalidFields is a 422 for one or more fields.
func InvalidFields(fieldErrors []api.FieldError, detail string) *Error {
	refusal := Unprocessable("validation_failed", "Check the marked fields", detail)
	refusal.FieldErrors = fieldErrors
	if len(fieldErrors) == 1 {
		refusal.Title = fieldErrors[0].Message
	}
	return refusal
}

// Unprocessable is a 422 that concerns no single field.
func Unprocessable(code, title, detail string) *Error {
	return &Error{Status: http.StatusUnprocessableEntity, Code: code, Title: title, Detail: detail}
}

// Conflict is a 409: the request is well formed, but the current state forbids it.
func Conflict(code, title, detail string) *Error {
	return &Error{Status: http.StatusConflict, Code: code, Title: title, Detail: detail}
}

// StaleVersion is the 409 for an editor that loaded entity before somebody else saved it.
func StaleVersion(entity string) *Error {
	return Conflict("version_stale",
		"Someone else changed this "+entity+" while you were editing. Reload it and try again.",
		"version does not match the stored "+entity)
}

// NotFound is the 404 for an entity that does not exist or that the caller may not see.
func NotFound(entity string) *Error {
	return &Error{
		Status: http.StatusNotFound, Code: "not_found",
		Title: "This " + entity + " is no longer available", Detail: entity + " not found",
	}
}

// NotFoundIfNoRows turns the error of a query that found no row into NotFound(entity), and returns
// any other err, nil included, unchanged.
func NotFoundIfNoRows(err error, entity string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NotFound(entity)
	}
	return err
}

// Unauthorized is a 401.
func Unauthorized(code, title, detail string) *Error {
	return &Error{Status: http.StatusUnauthorized, Code: code, Title: title, Detail: detail}
}

// Forbidden is the 403 for an operation that the caller's role may never use.
func Forbidden(detail string) *Error {
	return &Error{
		Status: http.StatusForbidden, Code: "forbidden",
		Title: "You don't have access to this", Detail: detail,
	}
}

// TooLarge is the 413 for input past a documented limit.
func TooLarge(title, detail string) *Error {
	return &Error{Status: http.StatusRequestEntityTooLarge, Code: "too_large", Title: title, Detail: detail}
}

// Unavailable is the 503 for a dependency that cannot be reached.
func Unavailable(title, detail string) *Error {
	return &Error{Status: http.StatusServiceUnavailable, Code: "unavailable", Title: title, Detail: detail}
}

// Abbreviate shortens a user's text so that a message can quote it.
func Abbreviate(text string) string {
	const maxLength = 40
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength]) + "…"
	}
	return text
}
