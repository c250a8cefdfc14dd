package billing

import (
	"context"

	"classtally/server/internal/realtime"
)

// maxEventCount is the number of events of one topic above which one course-wide event replaces them.
const maxEventCount = 40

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
