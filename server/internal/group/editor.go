package group

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/realtime"
)

// editor is a transaction that changes a group. It holds the course's ledger lock, so the editors
// of a course run one at a time.
type editor struct {
	queries  *store.Queries
	ledger   *billing.Ledger
	courseID uuid.UUID
	now      time.Time
	today    calendar.Date
}

// runEditor posts the charges that are due at the old values, and then calls edit.
func (s *Service) runEditor(ctx context.Context, isDryRun bool, edit func(editor) error) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return billing.RunOrPreview(ctx, s.db, admin.Course, now, isDryRun, func(queries *store.Queries) error {
		ledger, err := billing.Begin(ctx, queries, admin, now)
		if err != nil {
			return err
		}
		return edit(editor{
			queries: queries, ledger: ledger, courseID: admin.Course.ID, now: now, today: admin.Course.DateOf(now),
		})
	})
}

// recordAudit follows the change to the ledger, and precedes its Finish.
func (e editor) recordAudit(ctx context.Context, groupID uuid.UUID, action, summary string, changes ...audit.Change) error {
	return e.ledger.AddGroupAuditEntry(ctx, groupID, audit.Entry{Action: action, Summary: summary, Changes: changes})
}

// publishChange also tells formerTeacherIDs, whom the group's own event may no longer reach.
func (e editor) publishChange(ctx context.Context, groupID uuid.UUID, formerTeacherIDs ...uuid.UUID) error {
	events := []realtime.Event{{CourseID: e.courseID, Topic: realtime.TopicRoster, GroupID: &groupID}}
	for _, teacherID := range formerTeacherIDs {
		events = append(events, realtime.Event{CourseID: e.courseID, Topic: realtime.TopicRoster, MembershipID: &teacherID})
	}
	return realtime.Publish(ctx, e.queries, events...)
}
