package portal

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

const (
	// upcomingDayCount covers the weeks for which lessons are generated.
	upcomingDayCount    = 8 * calendar.DaysPerWeek
	upcomingLessonCount = 4
)

// GetSchedule returns the student's lessons in the seven days from weekStart, and those that were
// moved out of them.
func (s *Service) GetSchedule(ctx context.Context, studentID uuid.UUID, weekStart calendar.Date) (api.PortalSchedule, error) {
	code, err := access.RequireCodeForStudent(ctx, studentID)
	if err != nil {
		return api.PortalSchedule{}, err
	}
	rows, err := s.db.ListPortalLessons(ctx, store.ListPortalLessonsParams{
		CourseID: code.Course.ID, StudentIds: []uuid.UUID{studentID},
		FirstDate: &weekStart, LastDate: new(weekStart.AddDays(calendar.DaysPerWeek - 1)),
	})
	items := make([]api.PortalLessonDetail, len(rows))
	for index, row := range rows {
		items[index] = toLessonDetail(row)
	}
	return api.PortalSchedule{Items: items}, err
}

// GetLesson returns a lesson that at least one of the code's students is in.
func (s *Service) GetLesson(ctx context.Context, lessonID uuid.UUID) (api.PortalLessonDetail, error) {
	code, err := access.RequireCode(ctx)
	if err != nil {
		return api.PortalLessonDetail{}, err
	}
	rows, err := s.db.ListPortalLessons(ctx, store.ListPortalLessonsParams{
		CourseID: code.Course.ID, StudentIds: code.StudentIDs, LessonID: &lessonID,
	})
	if err != nil {
		return api.PortalLessonDetail{}, err
	}
	if len(rows) == 0 {
		return api.PortalLessonDetail{}, problem.NotFound("lesson")
	}
	return toLessonDetail(rows...), nil
}

// loadUpcomingLessons returns the first upcomingLessonCount lessons that have not ended. When all
// of those are cancelled, as during a holiday, it appends the first lesson that takes place.
func loadUpcomingLessons(ctx context.Context, queries *store.Queries, course access.Course, studentID uuid.UUID, now time.Time) ([]api.PortalLesson, error) {
	today := course.DateOf(now)
	// The range starts yesterday, because a lesson may run past midnight.
	rows, err := queries.ListPortalLessons(ctx, store.ListPortalLessonsParams{
		CourseID: course.ID, StudentIds: []uuid.UUID{studentID},
		FirstDate: new(today.AddDays(-1)), LastDate: new(today.AddDays(upcomingDayCount)),
	})
	lessons := []api.PortalLesson{}
	hasHeldLesson := false
	for _, row := range rows {
		lesson := toLesson(row)
		end := lesson.ScheduledStart.Add(time.Duration(lesson.DurationMinutes) * time.Minute)
		if lesson.State == api.LessonStateDone || !end.After(now) {
			continue
		}
		isHeld := lesson.State != api.LessonStateCancelled
		if len(lessons) < upcomingLessonCount || (isHeld && !hasHeldLesson) {
			lessons = append(lessons, lesson)
		}
		hasHeldLesson = hasHeldLesson || isHeld
	}
	return lessons, err
}

// toLessonDetail joins the rows of one lesson, one row per student.
func toLessonDetail(rows ...store.ListPortalLessonsRow) api.PortalLessonDetail {
	marks := make([]api.PortalMark, len(rows))
	for index, row := range rows {
		marks[index] = api.PortalMark{
			Student: api.NamedReference{ID: row.StudentID, Name: row.StudentName},
			Status:  (*api.AttendanceStatus)(row.Status),
			Score:   row.Score,
		}
	}
	return api.PortalLessonDetail{Lesson: toLesson(rows[0]), Marks: marks}
}

func toLesson(row store.ListPortalLessonsRow) api.PortalLesson {
	lesson := api.PortalLesson{
		ID:              row.Lesson.ID,
		GroupName:       row.GroupName,
		TeacherName:     row.TeacherName,
		Date:            row.Lesson.LessonDate,
		StartTime:       schedule.FormatTime(row.Lesson.StartMinute),
		DurationMinutes: row.Lesson.DurationMinutes,
		ScheduledStart:  row.Lesson.ScheduledStart.UTC(),
		State:           api.LessonState(row.Lesson.State),
		IsExtra:         row.Lesson.SlotDate == nil,
		HasSubstitute:   row.Lesson.HasSubstitute,
		TopicTitle:      row.TopicTitle,
	}
	if row.Lesson.MovedFromDate != nil {
		lesson.MovedFrom = &api.LessonStartTime{
			Date: *row.Lesson.MovedFromDate, StartTime: schedule.FormatTime(*row.Lesson.MovedFromStartMinute),
		}
	}
	return lesson
}
