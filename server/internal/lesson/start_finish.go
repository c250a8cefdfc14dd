package lesson

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
)

// StartLesson starts a scheduled lesson, and does nothing to one that has started. The caller must
// be one of the lesson's teachers, who then teaches it, or an admin, who may name the teacher.
func (s *Service) StartLesson(ctx context.Context, lessonID uuid.UUID, input api.LessonStartInput) error {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return err
	}
	startedAt := toServerTime(input.OccurredAt, input.DeviceTime, s.clock.Now())
	return s.changeLesson(ctx, member, lessonID, func(queries *store.Queries, lesson *store.Lesson) error {
		if hasStarted(*lesson) {
			return nil
		}
		if lesson.State == stateCancelled {
			return newStateConflict(*lesson)
		}
		if err := checkStartWindow(*lesson, startedAt, member.Course.Location); err != nil {
			return err
		}
		targets, err := loadEditTargets(ctx, queries, member.Course.ID, []store.Lesson{*lesson})
		if err != nil {
			return err
		}
		if input.TopicID != nil && targets.hasTopic(lesson.GroupID, *input.TopicID) {
			lesson.TopicID = input.TopicID
		}
		lesson.State, lesson.StartedAt = stateInProgress, &startedAt
		if !member.IsAdmin() && member.ID == lesson.TeacherMembershipID && !lesson.HasSubstitute {
			// A teacher who has since left the group must not become a substitute, with read access.
			return nil
		}
		return assignTeacher(ctx, queries, lesson, new(chooseTeacherID(member, *lesson, input.TeacherID)))
	})
}

func chooseTeacherID(member access.Member, lesson store.Lesson, requestedID *uuid.UUID) uuid.UUID {
	switch {
	case !member.IsAdmin():
		return member.ID
	case requestedID != nil:
		return *requestedID
	default:
		return lesson.TeacherMembershipID
	}
}

// FinishLesson finishes a lesson in progress, and does nothing to a done one. The caller must be
// one of the lesson's teachers or an admin.
func (s *Service) FinishLesson(ctx context.Context, lessonID uuid.UUID, input api.LessonFinishInput) error {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return s.changeLesson(ctx, member, lessonID, func(_ *store.Queries, lesson *store.Lesson) error {
		if lesson.State == stateDone {
			return nil
		}
		if lesson.State != stateInProgress {
			return newStateConflict(*lesson)
		}
		finishedAt := toServerTime(input.OccurredAt, input.DeviceTime, now)
		if finishedAt.Before(*lesson.StartedAt) {
			finishedAt = *lesson.StartedAt
		}
		lesson.State, lesson.FinishedAt, lesson.FinishReceivedAt = stateDone, &finishedAt, &now
		return nil
	})
}
