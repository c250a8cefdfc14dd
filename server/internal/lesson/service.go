// Package lesson generates lessons from weekly slots, and owns their states, attendance and grades.
package lesson

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/notification"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// The values of lessons.state.
const (
	stateScheduled  = string(api.LessonStateScheduled)
	stateInProgress = string(api.LessonStateInProgress)
	stateDone       = string(api.LessonStateDone)
	stateCancelled  = string(api.LessonStateCancelled)
)

// Service serves lessons to admins and teachers. A teacher sees the lessons of their current
// groups and those in which they substitute; any other lesson is a 404.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// changeLesson locks a lesson that member may see, lets change edit it, and saves the result.
func (s *Service) changeLesson(
	ctx context.Context, member access.Member, lessonID uuid.UUID,
	change func(queries *store.Queries, lesson *store.Lesson) error,
) error {
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		lessons, err := lockLessons(ctx, queries, member, []uuid.UUID{lessonID})
		if err != nil {
			return err
		}
		if len(lessons) == 0 {
			return problem.NotFound("lesson")
		}
		before, after := lessons[0], lessons[0]
		if err := change(queries, &after); err != nil {
			return err
		}
		if after == before {
			return nil
		}
		if err := saveLesson(ctx, queries, after); err != nil {
			return err
		}
		if kind, hasNotice := getNoticeKind(before, after); hasNotice {
			err := notification.EnqueueLessonNotices(ctx, queries, member.Course.ID, []uuid.UUID{lessonID}, kind, s.clock.Now())
			if err != nil {
				return err
			}
		}
		return publishChanges(ctx, queries, before, after)
	})
}

// getNoticeKind returns what the lesson's teacher, students and parents are told about a change.
func getNoticeKind(before, after store.Lesson) (kind api.NotificationKind, hasNotice bool) {
	switch {
	case before.State == stateScheduled && after.State == stateCancelled:
		return api.NotificationKindCancelled, true
	case before.State == stateCancelled && after.State == stateScheduled:
		return api.NotificationKindRestored, true
	case !before.ScheduledStart.Equal(after.ScheduledStart):
		return api.NotificationKindMoved, true
	default:
		return "", false
	}
}

func lockLessons(ctx context.Context, queries *store.Queries, member access.Member, lessonIDs []uuid.UUID) ([]store.Lesson, error) {
	return queries.LockEditableLessons(ctx, store.LockEditableLessonsParams{
		CourseID: member.Course.ID, Ids: lessonIDs, ViewerID: getViewerID(member),
	})
}

func saveLesson(ctx context.Context, queries *store.Queries, lesson store.Lesson) error {
	return queries.UpdateLesson(ctx, store.UpdateLessonParams{
		CourseID:             lesson.CourseID,
		ID:                   lesson.ID,
		TeacherMembershipID:  lesson.TeacherMembershipID,
		HasSubstitute:        lesson.HasSubstitute,
		State:                lesson.State,
		LessonDate:           lesson.LessonDate,
		StartMinute:          lesson.StartMinute,
		ScheduledStart:       lesson.ScheduledStart,
		MovedFromDate:        lesson.MovedFromDate,
		MovedFromStartMinute: lesson.MovedFromStartMinute,
		ClosedRangeID:        lesson.ClosedRangeID,
		StartedAt:            lesson.StartedAt,
		FinishedAt:           lesson.FinishedAt,
		FinishReceivedAt:     lesson.FinishReceivedAt,
		TopicID:              lesson.TopicID,
	})
}

// publishChanges reaches each lesson's group and its teacher, who may be a substitute.
func publishChanges(ctx context.Context, queries *store.Queries, lessons ...store.Lesson) error {
	events := make([]realtime.Event, len(lessons))
	for index, lesson := range lessons {
		events[index] = realtime.Event{
			CourseID: lesson.CourseID, Topic: realtime.TopicLessons,
			GroupID: &lesson.GroupID, MembershipID: &lesson.TeacherMembershipID,
		}
	}
	return realtime.Publish(ctx, queries, events...)
}

// getViewerID returns the viewer_id parameter of the queries: nil for an admin.
func getViewerID(member access.Member) *uuid.UUID {
	if member.IsAdmin() {
		return nil
	}
	return &member.ID
}

func hasStarted(lesson store.Lesson) bool {
	return lesson.State == stateInProgress || lesson.State == stateDone
}

// newStateConflict explains why a lesson's state forbids an operation.
func newStateConflict(lesson store.Lesson) *problem.Error {
	detail := "lesson " + lesson.ID.String() + " has state " + lesson.State
	switch lesson.State {
	case stateScheduled:
		return problem.Conflict("lesson_not_started", "This lesson hasn't been started", detail)
	case stateCancelled:
		return problem.Conflict("lesson_cancelled", "This lesson was cancelled. An admin can restore it.", detail)
	default:
		return problem.Conflict("lesson_started", "This lesson has already started", detail)
	}
}
