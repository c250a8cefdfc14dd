package lesson

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// FindDoubleBookings returns the slots of other active groups that overlap slots and have one of
// teacherIDs as a teacher. groupID is uuid.Nil for a group that is not saved yet. It does not
// authorize.
func FindDoubleBookings(
	ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, teacherIDs []uuid.UUID, slots []schedule.Slot,
) ([]api.LessonDoubleBooking, error) {
	rows, err := queries.ListOtherSlotsOfTeachers(ctx, store.ListOtherSlotsOfTeachersParams{
		CourseID: courseID, TeacherIds: teacherIDs, ExcludedGroupID: groupID,
	})
	bookings := []api.LessonDoubleBooking{}
	for _, row := range rows {
		otherSlot := schedule.Slot{Weekday: row.Weekday, StartMinute: row.StartMinute, DurationMinutes: row.DurationMinutes}
		if slices.ContainsFunc(slots, otherSlot.Overlaps) {
			bookings = append(bookings, api.LessonDoubleBooking{
				Teacher:         api.NamedReference{ID: row.TeacherID, Name: row.TeacherName},
				Group:           api.NamedReference{ID: row.GroupID, Name: row.GroupName},
				Weekday:         row.Weekday,
				StartTime:       schedule.FormatTime(row.StartMinute),
				DurationMinutes: row.DurationMinutes,
			})
		}
	}
	return bookings, err
}

// checkGroupIsFree refuses a lesson that overlaps another one of its group. That also makes a
// repeated request for an extra lesson harmless.
func checkGroupIsFree(ctx context.Context, queries *store.Queries, lesson store.Lesson) error {
	others, err := listOverlappingLessons(ctx, queries, lesson)
	if err != nil {
		return err
	}
	for _, other := range others {
		if other.GroupID == lesson.GroupID {
			return problem.Invalid("startTime", "This group already has a lesson from "+formatInterval(other),
				"the lesson overlaps lesson "+other.ID.String()).WithCode("lesson_overlap")
		}
	}
	return nil
}

// checkTeacherIsFree warns when the lesson's teacher has another group at the same time, unless
// the admin has confirmed that.
func checkTeacherIsFree(ctx context.Context, queries *store.Queries, lesson store.Lesson, allowsDoubleBooking *bool) error {
	if optional.GetOrZero(allowsDoubleBooking) {
		return nil
	}
	others, err := listOverlappingLessons(ctx, queries, lesson)
	if err != nil {
		return err
	}
	for _, other := range others {
		if other.GroupID != lesson.GroupID {
			return problem.Conflict("teacher_double_booked",
				fmt.Sprintf("%s also has %s from %s.", other.TeacherName, other.GroupName, formatInterval(other)),
				"the teacher is booked in lesson "+other.ID.String()+" and allowsDoubleBooking is not true")
		}
	}
	return nil
}

func listOverlappingLessons(ctx context.Context, queries *store.Queries, lesson store.Lesson) ([]store.LessonSummary, error) {
	return queries.ListOverlappingLessons(ctx, store.ListOverlappingLessonsParams{
		CourseID: lesson.CourseID, LessonID: lesson.ID, GroupID: lesson.GroupID, TeacherID: lesson.TeacherMembershipID,
		LessonDate: lesson.LessonDate, StartsAt: lesson.ScheduledStart, EndsAt: getScheduledEnd(lesson),
	})
}

func getScheduledEnd(lesson store.Lesson) time.Time {
	return lesson.ScheduledStart.Add(time.Duration(lesson.DurationMinutes) * time.Minute)
}

func formatInterval(lesson store.LessonSummary) string {
	return schedule.FormatTime(lesson.StartMinute) + " to " + schedule.FormatTime(lesson.StartMinute+lesson.DurationMinutes)
}
