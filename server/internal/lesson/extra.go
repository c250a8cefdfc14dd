package lesson

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// CreateLesson adds a lesson that comes from no slot: a coming one, or a past one that is done at
// once. The caller must be an admin.
func (s *Service) CreateLesson(ctx context.Context, input api.LessonInput) (api.LessonSummary, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.LessonSummary{}, err
	}
	lesson, err := buildExtraLesson(admin.Course, input, s.clock.Now())
	if err != nil {
		return api.LessonSummary{}, err
	}
	var row store.LessonSummary
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		lessonID, err := addExtraLesson(ctx, queries, lesson, input)
		if err != nil {
			return err
		}
		row, err = queries.GetVisibleLesson(ctx, store.GetVisibleLessonParams{CourseID: admin.Course.ID, ID: lessonID})
		return err
	})
	return describeLesson(row), err
}

func buildExtraLesson(course access.Course, input api.LessonInput, now time.Time) (store.Lesson, error) {
	startMinute, err := schedule.ParseTime(input.StartTime)
	if err != nil {
		return store.Lesson{}, err
	}
	lesson := store.Lesson{
		CourseID: course.ID, GroupID: input.GroupID, State: stateScheduled, LessonDate: input.Date,
		StartMinute: startMinute, ScheduledStart: input.Date.At(startMinute, course.Location), DurationMinutes: input.DurationMinutes,
	}
	if input.IsDone {
		err = recordAsDone(&lesson, now)
	} else {
		err = checkNotPast(input.Date, course.DateOf(now))
	}
	return lesson, err
}

func addExtraLesson(ctx context.Context, queries *store.Queries, lesson store.Lesson, input api.LessonInput) (uuid.UUID, error) {
	// The lock makes a concurrent copy of this request see the lesson, and fail the overlap check.
	if err := queries.LockLessonHorizon(ctx, lesson.CourseID); err != nil {
		return uuid.Nil, err
	}
	isActive, err := queries.IsLessonGroupActive(ctx, store.IsLessonGroupActiveParams{CourseID: lesson.CourseID, ID: lesson.GroupID})
	if err != nil {
		return uuid.Nil, problem.NotFoundIfNoRows(err, "group")
	}
	if !isActive {
		return uuid.Nil, problem.Invalid("groupId", "This group is archived", "group "+lesson.GroupID.String()+" is inactive")
	}
	if err := assignTeacher(ctx, queries, &lesson, input.TeacherID); err != nil {
		return uuid.Nil, err
	}
	if err := checkGroupIsFree(ctx, queries, lesson); err != nil {
		return uuid.Nil, err
	}
	if err := checkTeacherIsFree(ctx, queries, lesson, input.AllowsDoubleBooking); err != nil {
		return uuid.Nil, err
	}
	if err := publishChanges(ctx, queries, lesson); err != nil {
		return uuid.Nil, err
	}
	return queries.InsertExtraLesson(ctx, store.InsertExtraLessonParams{
		CourseID: lesson.CourseID, GroupID: lesson.GroupID, State: lesson.State,
		TeacherMembershipID: lesson.TeacherMembershipID, HasSubstitute: lesson.HasSubstitute,
		LessonDate: lesson.LessonDate, StartMinute: lesson.StartMinute,
		ScheduledStart: lesson.ScheduledStart, DurationMinutes: lesson.DurationMinutes,
		StartedAt: lesson.StartedAt, FinishedAt: lesson.FinishedAt, FinishReceivedAt: lesson.FinishReceivedAt,
	})
}
