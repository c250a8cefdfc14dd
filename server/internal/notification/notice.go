package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/realtime"
)

// EnqueueLessonNotices tells the teacher, students and parents of each lesson that it was cancelled,
// moved or restored. Call it after the lessons are updated. A lesson in the past gets no notice.
func EnqueueLessonNotices(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, lessonIDs []uuid.UUID, kind api.NotificationKind, now time.Time,
) error {
	rows, err := queries.InsertLessonNotices(ctx, store.InsertLessonNoticesParams{
		CourseID: courseID, LessonIds: lessonIDs, Kind: string(kind), Now: now,
	})
	if err != nil {
		return err
	}
	// PostgreSQL delivers equal events of one transaction once.
	events := make([]realtime.Event, len(rows))
	for index, row := range rows {
		events[index] = realtime.Event{CourseID: courseID, Topic: realtime.TopicInbox, AccountID: &row.AccountID}
	}
	return realtime.Publish(ctx, queries, events...)
}
