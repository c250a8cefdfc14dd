package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/audit"
	"classtally/server/internal/realtime"
)

// maxEventCount is the number of events of one topic above which one course-wide event replaces them.
const maxEventCount = 40

// auditMonthLayout formats a month in the summary of an audit entry.
const auditMonthLayout = "January 2006"

// AddAuditEntry queues entry for Finish, which adds the course, actor, time and balance.
func (l *Ledger) AddAuditEntry(entry audit.Entry) {
	l.pending.auditEntries = append(l.pending.auditEntries, entry)
}

// saveAuditEntries puts each student's change of balance on their last entry.
func (l *Ledger) saveAuditEntries(ctx context.Context, balances map[uuid.UUID]int64) error {
	lastIndexes := map[uuid.UUID]int{}
	for index, entry := range l.pending.auditEntries {
		lastIndexes[valueOrZero(entry.StudentID)] = index
	}
	for index, entry := range l.pending.auditEntries {
		entry.CourseID, entry.ActorID, entry.Time = l.course.ID, l.actorID, l.now
		studentID := valueOrZero(entry.StudentID)
		if changeMinor := l.pending.totals.balances[studentID]; changeMinor != 0 && lastIndexes[studentID] == index {
			entry.Changes = append(entry.Changes, audit.Change{
				Label: "Balance", Before: audit.Balance(balances[studentID] - changeMinor), After: audit.Balance(balances[studentID]),
			})
		}
		if err := audit.Record(ctx, l.queries, entry); err != nil {
			return err
		}
	}
	return nil
}

func (l *Ledger) publishEvents(ctx context.Context) error {
	eventsByTopic := map[realtime.Topic][]realtime.Event{}
	addEvent := func(event realtime.Event) {
		event.CourseID = l.course.ID
		eventsByTopic[event.Topic] = append(eventsByTopic[event.Topic], event)
	}
	for studentID := range l.pending.totals.balances {
		addEvent(realtime.Event{Topic: realtime.TopicLedger, StudentID: &studentID})
	}
	for key := range l.pending.totals.teachers {
		addEvent(realtime.Event{Topic: realtime.TopicSalaries, MembershipID: &key.owner})
	}
	for _, enrollment := range l.pending.rosterChanges {
		addEvent(realtime.Event{Topic: realtime.TopicRoster, StudentID: &enrollment.StudentID, GroupID: &enrollment.GroupID})
	}

	var events []realtime.Event
	for topic, topicEvents := range eventsByTopic {
		if len(topicEvents) > maxEventCount {
			topicEvents = []realtime.Event{{CourseID: l.course.ID, Topic: topic}}
		}
		events = append(events, topicEvents...)
	}
	if len(events) == 0 {
		return nil
	}
	return realtime.Publish(ctx, l.queries, events...)
}
