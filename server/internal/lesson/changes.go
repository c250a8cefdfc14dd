package lesson

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// CancelLesson cancels a scheduled lesson. The caller must be an admin.
func (s *Service) CancelLesson(ctx context.Context, lessonID uuid.UUID) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	return s.changeLesson(ctx, admin, lessonID, func(_ *store.Queries, lesson *store.Lesson) error {
		if hasStarted(*lesson) {
			return newStateConflict(*lesson)
		}
		lesson.State = stateCancelled
		return nil
	})
}

// RestoreLesson puts a cancelled lesson back, even on a closed date. The caller must be an admin.
func (s *Service) RestoreLesson(ctx context.Context, lessonID uuid.UUID) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	return s.changeLesson(ctx, admin, lessonID, func(queries *store.Queries, lesson *store.Lesson) error {
		if hasStarted(*lesson) {
			return newStateConflict(*lesson)
		}
		lesson.State, lesson.ClosedRangeID = stateScheduled, nil
		return checkGroupIsFree(ctx, queries, *lesson)
	})
}

// MoveLesson moves a scheduled lesson to today or a later date. The caller must be an admin.
func (s *Service) MoveLesson(ctx context.Context, lessonID uuid.UUID, input api.LessonMoveInput) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	if err := checkNotPast(input.Date, admin.Course.DateOf(s.clock.Now())); err != nil {
		return err
	}
	startMinute, err := schedule.ParseTime(input.StartTime)
	if err != nil {
		return err
	}
	return s.changeLesson(ctx, admin, lessonID, func(queries *store.Queries, lesson *store.Lesson) error {
		if lesson.State != stateScheduled {
			return newStateConflict(*lesson)
		}
		if lesson.LessonDate == input.Date && lesson.StartMinute == startMinute {
			return nil
		}
		setStart(lesson, input.Date, startMinute, admin.Course.Location)
		if err := checkGroupIsFree(ctx, queries, *lesson); err != nil {
			return err
		}
		return checkTeacherIsFree(ctx, queries, *lesson, input.AllowsDoubleBooking)
	})
}

// setStart remembers the start before the first move, and forgets it when the lesson is back at
// its slot.
func setStart(lesson *store.Lesson, date calendar.Date, startMinute int, location *time.Location) {
	if lesson.MovedFromDate == nil {
		lesson.MovedFromDate, lesson.MovedFromStartMinute = new(lesson.LessonDate), new(lesson.StartMinute)
	}
	homeDate, homeStartMinute := lesson.SlotDate, lesson.SlotStartMinute
	if homeDate == nil {
		homeDate, homeStartMinute = lesson.MovedFromDate, lesson.MovedFromStartMinute
	}
	if date == *homeDate && startMinute == *homeStartMinute {
		lesson.MovedFromDate, lesson.MovedFromStartMinute = nil, nil
	}
	lesson.LessonDate, lesson.StartMinute, lesson.ScheduledStart = date, startMinute, date.At(startMinute, location)
}

// AssignLessonTeacher assigns a substitute, or corrects who taught a lesson that has started. The
// caller must be an admin.
func (s *Service) AssignLessonTeacher(ctx context.Context, lessonID uuid.UUID, input api.LessonTeacherInput) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	return s.changeLesson(ctx, admin, lessonID, func(queries *store.Queries, lesson *store.Lesson) error {
		if lesson.State == stateCancelled {
			return newStateConflict(*lesson)
		}
		if err := assignTeacher(ctx, queries, lesson, &input.TeacherID); err != nil {
			return err
		}
		if err := checkTeacherIsFree(ctx, queries, *lesson, input.AllowsDoubleBooking); err != nil {
			return err
		}
		return auditTeacherChange(ctx, queries, admin, *lesson, s.clock.Now())
	})
}

// RecordLesson makes a past lesson that was never started done. The caller must be an admin.
func (s *Service) RecordLesson(ctx context.Context, lessonID uuid.UUID, input api.LessonRecordInput) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return s.changeLesson(ctx, admin, lessonID, func(queries *store.Queries, lesson *store.Lesson) error {
		if lesson.State != stateScheduled {
			return newStateConflict(*lesson)
		}
		if err := recordAsDone(lesson, now); err != nil {
			return err
		}
		return assignTeacher(ctx, queries, lesson, &input.TeacherID)
	})
}

// recordAsDone assumes that the lesson ran as scheduled.
func recordAsDone(lesson *store.Lesson, now time.Time) error {
	if lesson.ScheduledStart.After(now) {
		return problem.Invalid("startTime", "Only a lesson in the past can be recorded",
			"scheduled start "+lesson.ScheduledStart.UTC().Format(time.RFC3339)+" is in the future")
	}
	finishedAt := getScheduledEnd(*lesson)
	if finishedAt.After(now) {
		finishedAt = now
	}
	lesson.State, lesson.StartedAt, lesson.FinishedAt, lesson.FinishReceivedAt = stateDone, new(lesson.ScheduledStart), &finishedAt, &now
	return nil
}

func checkNotPast(date, today calendar.Date) error {
	if date.Before(today) {
		return problem.Invalid("date", "Choose today or a later day", "date "+date.String()+" is before "+today.String())
	}
	return nil
}
