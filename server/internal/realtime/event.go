// Package realtime tells connected apps that something they may see has changed. Events travel
// between replicas through PostgreSQL's NOTIFY, and carry no data.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
)

// Topic names what changed.
type Topic string

const (
	// TopicLedger covers charges, payments and refunds. Teachers never receive it.
	TopicLedger Topic = "ledger"
	// TopicSalaries covers salary terms, split entries and payouts. Access codes never receive it.
	TopicSalaries Topic = "salaries"
	// TopicRoster covers students, groups, enrollments, freezes and the course's details.
	TopicRoster Topic = "roster"
	// TopicLessons covers lessons, attendance, grades, syllabus and exams.
	TopicLessons Topic = "lessons"
	// TopicAdministration covers what only admins see, such as staff and access codes.
	TopicAdministration Topic = "administration"
	// TopicInbox covers notifications.
	TopicInbox Topic = "inbox"
)

// Event is one change in a course. Admins receive every event but another's inbox.
// Teachers and access codes receive
// those that concern them, and those that set none of StudentID, GroupID and MembershipID.
type Event struct {
	CourseID uuid.UUID `json:"courseId"`
	Topic    Topic     `json:"topic"`
	// StudentID reaches the student's codes, and the teachers of the student's groups.
	StudentID *uuid.UUID `json:"studentId,omitempty"`
	// GroupID reaches the group's teachers, and the codes of its students unless StudentID is set.
	GroupID *uuid.UUID `json:"groupId,omitempty"`
	// MembershipID reaches that teacher.
	MembershipID *uuid.UUID `json:"membershipId,omitempty"`
	// AccountID is the only recipient of a TopicInbox event: a user or an access code.
	AccountID *uuid.UUID `json:"accountId,omitempty"`
}

// Publish sends events when the transaction of queries commits.
func Publish(ctx context.Context, queries *store.Queries, events ...Event) error {
	payloads := make([]string, len(events))
	for index, event := range events {
		payload, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode event of topic %s: %w", event.Topic, err)
		}
		payloads[index] = string(payload)
	}
	return queries.PublishEvents(ctx, payloads)
}
