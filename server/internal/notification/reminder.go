package notification

import (
	"context"
	"time"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/realtime"
)

// maxLocalReminderCount stays below the 64 notifications that iOS keeps scheduled.
const maxLocalReminderCount = 60

// EnqueueDueReminders adds one reminder per account and lesson, at that account's lead time.
func (s *Service) EnqueueDueReminders(ctx context.Context) error {
	now := s.clock.Now()
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		rows, err := queries.InsertDueReminders(ctx, now)
		if err != nil || len(rows) == 0 {
			return err
		}
		events := make([]realtime.Event, len(rows))
		for index, row := range rows {
			events[index] = realtime.Event{CourseID: row.CourseID, Topic: realtime.TopicInbox, AccountID: &row.AccountID}
		}
		return realtime.Publish(ctx, queries, events...)
	})
}

// ListUpcomingReminders returns the reminders that the caller's app schedules itself. It is empty
// when the server pushes, so that nobody is reminded twice.
func (s *Service) ListUpcomingReminders(ctx context.Context) ([]api.UpcomingReminder, error) {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil || s.sender != nil {
		return []api.UpcomingReminder{}, err
	}
	rows, err := s.db.ListUpcomingReminders(ctx, store.ListUpcomingRemindersParams{
		AccountID: principal.GetAccountID(), Now: s.clock.Now(), RowLimit: maxLocalReminderCount,
	})
	if err != nil {
		return nil, err
	}
	reminders := make([]api.UpcomingReminder, len(rows))
	for index, row := range rows {
		course, err := access.NewCourse(row.Course)
		if err != nil {
			return nil, err
		}
		title, body := composeText(api.NotificationKindReminder, course, row.GroupName, row.ScheduledStart)
		reminders[index] = api.UpcomingReminder{
			Title:    title,
			Body:     body,
			Target:   api.NotificationTarget{CourseID: course.ID, LessonID: row.LessonID, StudentID: row.StudentID},
			RemindAt: row.ScheduledStart.Add(-time.Duration(row.LeadMinutes) * time.Minute).UTC(),
		}
	}
	return reminders, nil
}
