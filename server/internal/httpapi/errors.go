package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/jackc/pgerrcode"

	"classtally/server/api"
	"classtally/server/internal/database"
	"classtally/server/internal/problem"
)

// statusClientClosedRequest is the conventional log status of a request that the client abandoned.
const statusClientClosedRequest = 499

// writeError is the one place where an error becomes a response.
func (s *Server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	refusal := convertToProblem(err)
	if refusal.Status >= http.StatusInternalServerError {
		s.Logger.ErrorContext(request.Context(), "request failed",
			"requestId", writer.Header().Get(requestIDHeader), "error", err)
	}
	document := api.Problem{
		Status: refusal.Status, Code: refusal.Code, Title: refusal.Title, Detail: refusal.Detail,
		Errors: append([]api.FieldError{}, refusal.FieldErrors...),
	}
	if refusal.RetryAfter > 0 {
		document.RetryAfterSeconds = new(int(math.Ceil(refusal.RetryAfter.Seconds())))
		writer.Header().Set("Retry-After", strconv.Itoa(*document.RetryAfterSeconds))
	}
	writer.Header().Set("Content-Type", "application/problem+json")
	writer.WriteHeader(refusal.Status)
	// A failed write means that the client is gone.
	_ = json.NewEncoder(writer).Encode(document)
}

// writeDecodingError answers a request whose parameters or body do not fit their Go types.
func (s *Server) writeDecodingError(writer http.ResponseWriter, request *http.Request, err error) {
	s.writeError(writer, request, newMalformedError(err.Error()))
}

func convertToProblem(err error) *problem.Error {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.TooLarge(
			fmt.Sprintf("That is too much to send at once. The limit is %d MB.", tooLarge.Limit/megabyte),
			fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit))
	}
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return refusal
	}
	if database.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire) {
		return newMalformedError("text holds a NUL character or invalid UTF-8")
	}
	if errors.Is(err, context.Canceled) {
		return &problem.Error{
			Status: statusClientClosedRequest, Code: "cancelled", Title: "Cancelled", Detail: "client closed the request",
		}
	}
	return &problem.Error{
		Status: http.StatusInternalServerError, Code: "internal_error",
		Title: "Something went wrong on our side. Try again.", Detail: "see the server log for the X-Request-Id",
	}
}

func newMalformedError(detail string) *problem.Error {
	return &problem.Error{
		Status: http.StatusBadRequest, Code: "request_malformed",
		Title: "The app sent something that the server can't read", Detail: detail,
	}
}
