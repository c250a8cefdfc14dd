// Package audit writes the append-only log of changes to money, fees, shares, salary terms and
// access.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
)

// Entry describes one change.
type Entry struct {
	CourseID uuid.UUID
	// ActorID is the membership that made the change, or nil for a job.
	ActorID *uuid.UUID
	Time    time.Time
	// Action is a technical identifier of the form entity.verb, such as payment.void.
	Action string
	// Summary says what happened, in the user's words, such as "Voided receipt 1042".
	Summary string
	// Reason is the explanation that the actor typed, if any.
	Reason  string
	Changes []Change

	// StudentID, GroupID and MembershipID name whom the change concerns.
	StudentID    *uuid.UUID
	GroupID      *uuid.UUID
	MembershipID *uuid.UUID
}

// Record appends entry to the log. queries must belong to the transaction that makes the change.
func Record(ctx context.Context, queries *store.Queries, entry Entry) error {
	changes, err := json.Marshal(append([]Change{}, entry.Changes...))
	if err != nil {
		return fmt.Errorf("encode changes of %s: %w", entry.Action, err)
	}
	return queries.InsertAuditLog(ctx, store.InsertAuditLogParams{
		CourseID:            entry.CourseID,
		CreatedAt:           entry.Time,
		ActorMembershipID:   entry.ActorID,
		Action:              entry.Action,
		Summary:             entry.Summary,
		Reason:              entry.Reason,
		Changes:             changes,
		StudentID:           entry.StudentID,
		GroupID:             entry.GroupID,
		SubjectMembershipID: entry.MembershipID,
	})
}
