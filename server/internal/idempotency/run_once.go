package idempotency

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/internal/database/store"
)

// RunOnce calls create and stores its result under clientID, or returns the stored result when the
// request is a repeat. With a nil clientID it only calls create. The transaction of queries must
// hold the course's ledger lock, which makes a concurrent repeat wait for the first request.
func RunOnce[Result any](
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, clientID *string, request any, create func() (Result, error),
) (result Result, err error) {
	if clientID == nil {
		return create()
	}
	requestHash, err := HashRequest(request)
	if err != nil {
		return result, err
	}
	saved, err := queries.GetSavedRequest(ctx, store.GetSavedRequestParams{CourseID: courseID, ClientID: *clientID})
	if err == nil {
		if err := CheckRepeat(*clientID, saved.RequestHash, requestHash); err != nil {
			return result, err
		}
		err = json.Unmarshal(saved.Result, &result)
		return result, err
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return result, err
	}

	if result, err = create(); err != nil {
		return result, err
	}
	encodedResult, err := json.Marshal(result)
	if err != nil {
		return result, fmt.Errorf("encode result of clientId %s: %w", *clientID, err)
	}
	return result, queries.InsertSavedRequest(ctx, store.InsertSavedRequestParams{
		CourseID: courseID, ClientID: *clientID, RequestHash: requestHash, Result: encodedResult,
	})
}
