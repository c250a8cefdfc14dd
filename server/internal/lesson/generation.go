package lesson

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/schedule"
)

// horizonDayCount is how many days after today have their lessons generated.
const horizonDayCount = 8 * calendar.DaysPerWeek

// GenerateDueLessons extends the lessons of each course whose day has changed since the last run.
// It is safe to run on several replicas at once.
func (s *Service) GenerateDueLessons(ctx context.Context) error {
	now := s.clock.Now()
	horizons, err := s.db.ListLessonHorizons(ctx)
	if err != nil {
		return err
	}
	var errs []error
	for _, horizon := range horizons {
		if err := s.extendHorizon(ctx, horizon, now); err != nil {
			errs = append(errs, fmt.Errorf("generate lessons of course %s: %w", horizon.Course.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) extendHorizon(ctx context.Context, horizon store.ListLessonHorizonsRow, now time.Time) error {
	course, err := access.NewCourse(horizon.Course)
	if err != nil {
		return err
	}
	if horizon.GeneratedUntil != nil && !horizon.GeneratedUntil.Before(course.DateOf(now).AddDays(horizonDayCount)) {
		return nil
	}
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		return RegenerateCourseLessons(ctx, queries, course.ID, now)
	})
}

// RegenerateGroupLessons brings a group's lessons from today on in line with its slots, teachers
// and active flag. Call it in the transaction that changes them. It does not authorize.
func RegenerateGroupLessons(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, now time.Time) error {
	_, err := regenerateLessons(ctx, queries, courseID, &groupID, now)
	return err
}

// RegenerateCourseLessons is RegenerateGroupLessons for every group. Call it in the transaction that
// changes the course's time zone.
func RegenerateCourseLessons(ctx context.Context, queries *store.Queries, courseID uuid.UUID, now time.Time) error {
	lastDate, err := regenerateLessons(ctx, queries, courseID, nil, now)
	if err != nil {
		return err
	}
	return queries.SetLessonHorizon(ctx, store.SetLessonHorizonParams{CourseID: courseID, GeneratedUntil: &lastDate})
}

// ReleaseSubstitute returns the coming lessons of a deactivated substitute to their groups' teachers.
// Call it in the transaction that deactivates them. It does not authorize.
func ReleaseSubstitute(ctx context.Context, queries *store.Queries, course access.Course, membershipID uuid.UUID, now time.Time) error {
	groupIDs, err := queries.ListSubstitutedGroupIDs(ctx, store.ListSubstitutedGroupIDsParams{
		CourseID: course.ID, MembershipID: membershipID, Today: course.DateOf(now),
	})
	if err != nil {
		return err
	}
	for _, groupID := range groupIDs {
		if err := RegenerateGroupLessons(ctx, queries, course.ID, groupID, now); err != nil {
			return err
		}
	}
	return nil
}

// regenerateLessons takes a fixed number of round trips for any number of groups, and returns the
// last generated date.
func regenerateLessons(ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupID *uuid.UUID, now time.Time) (calendar.Date, error) {
	if err := queries.LockLessonHorizon(ctx, courseID); err != nil {
		return calendar.Date{}, err
	}
	plan, err := loadEmptyPlan(ctx, queries, courseID, now)
	if err != nil {
		return calendar.Date{}, err
	}
	groups, err := loadGroupSchedules(ctx, queries, courseID, groupID, plan.today)
	if err != nil {
		return calendar.Date{}, err
	}
	for _, group := range groups {
		plan.addGroup(*group)
	}
	return plan.lastDate, savePlan(ctx, queries, plan)
}

// loadEmptyPlan reads the course again, since the caller's transaction may have changed its zone.
func loadEmptyPlan(ctx context.Context, queries *store.Queries, courseID uuid.UUID, now time.Time) (*generationPlan, error) {
	row, err := queries.GetCourse(ctx, courseID)
	if err != nil {
		return nil, err
	}
	course, err := access.NewCourse(row)
	if err != nil {
		return nil, err
	}
	today := course.DateOf(now)
	plan := &generationPlan{course: course, now: now, today: today, lastDate: today.AddDays(horizonDayCount)}
	plan.closedRanges, err = queries.ListOverlappingClosedRanges(ctx, store.ListOverlappingClosedRangesParams{
		CourseID: courseID, FromDate: plan.today, ToDate: plan.lastDate,
	})
	return plan, err
}

func loadGroupSchedules(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupID *uuid.UUID, today calendar.Date,
) (map[uuid.UUID]*groupSchedule, error) {
	groups, err := queries.ListGroupsToGenerate(ctx, store.ListGroupsToGenerateParams{CourseID: courseID, GroupID: groupID})
	if err != nil {
		return nil, err
	}
	groupIDs := collection.MapDistinct(groups, func(group store.ListGroupsToGenerateRow) uuid.UUID { return group.ID })
	teachersByGroupID, err := listGroupTeachers(ctx, queries, courseID, groupIDs...)
	if err != nil {
		return nil, err
	}
	slots, err := queries.ListSlotsToGenerate(ctx, store.ListSlotsToGenerateParams{CourseID: courseID, GroupIds: groupIDs})
	if err != nil {
		return nil, err
	}
	err = queries.ReleaseInactiveSubstitutes(ctx, store.ReleaseInactiveSubstitutesParams{CourseID: courseID, GroupIds: groupIDs, Today: today})
	if err != nil {
		return nil, err
	}
	lessons, err := queries.LockLessonsToGenerate(ctx, store.LockLessonsToGenerateParams{CourseID: courseID, GroupIds: groupIDs, Today: today})
	if err != nil {
		return nil, err
	}

	schedules := make(map[uuid.UUID]*groupSchedule, len(groups))
	for _, group := range groups {
		schedules[group.ID] = &groupSchedule{groupID: group.ID, isActive: group.Active, defaultTeacherID: teachersByGroupID[group.ID][0].ID}
	}
	for _, slot := range slots {
		group := schedules[slot.GroupID]
		group.slots = append(group.slots, schedule.Slot{Weekday: slot.Weekday, StartMinute: slot.StartMinute, DurationMinutes: slot.DurationMinutes})
	}
	for _, lesson := range lessons {
		group := schedules[lesson.GroupID]
		group.lessons = append(group.lessons, lesson)
	}
	return schedules, nil
}

func savePlan(ctx context.Context, queries *store.Queries, plan *generationPlan) error {
	err := queries.DeleteGeneratedLessons(ctx, store.DeleteGeneratedLessonsParams{CourseID: plan.course.ID, Ids: plan.deletedIDs})
	if err != nil {
		return err
	}
	if err := queries.UpdateGeneratedLessons(ctx, plan.updates).Close(); err != nil {
		return err
	}
	_, err = queries.InsertGeneratedLessons(ctx, plan.insertions)
	return err
}
