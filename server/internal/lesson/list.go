package lesson

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

const maxRangeDayCount = 366

// pageKey is the sort key of every lesson list. With only Date set, it sorts before all lessons
// of that date.
type pageKey struct {
	Date        calendar.Date
	StartMinute uint16
	ID          uuid.UUID
}

// ListLessons returns a page of a date range, earliest first. The caller must be staff.
func (s *Service) ListLessons(ctx context.Context, params api.ListLessonsParams) (api.LessonPage, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.LessonPage{}, err
	}
	if err := checkDateRange(params.From, params.To, "to"); err != nil {
		return api.LessonPage{}, err
	}
	if err := s.checkFilters(ctx, member, params.GroupID, params.TeacherID); err != nil {
		return api.LessonPage{}, err
	}
	return loadPage(params.Cursor, params.Limit, params.From, func(after pageKey, rowLimit int) ([]store.LessonSummary, error) {
		return s.db.ListLessonPage(ctx, store.ListLessonPageParams{
			CourseID: member.Course.ID, ViewerID: getViewerID(member), GroupID: params.GroupID, TeacherID: params.TeacherID,
			AfterDate: after.Date, AfterStartMinute: int(after.StartMinute), AfterID: after.ID, LastDate: params.To, RowLimit: rowLimit,
		})
	})
}

// ListGroupLessons returns a page of a group's lessons up to today, latest first. The caller must
// be an admin or a teacher of the group.
func (s *Service) ListGroupLessons(ctx context.Context, groupID uuid.UUID, params api.ListGroupLessonsParams) (api.LessonPage, error) {
	member, err := access.RequireGroupStaff(ctx, s.db.Queries, groupID)
	if err != nil {
		return api.LessonPage{}, err
	}
	tomorrow := member.Course.DateOf(s.clock.Now()).AddDays(1)
	return loadPage(params.Cursor, params.Limit, tomorrow, func(before pageKey, rowLimit int) ([]store.LessonSummary, error) {
		return s.db.ListGroupLessonPage(ctx, store.ListGroupLessonPageParams{
			CourseID: member.Course.ID, GroupID: groupID,
			BeforeDate: before.Date, BeforeStartMinute: int(before.StartMinute), BeforeID: before.ID, RowLimit: rowLimit,
		})
	})
}

// ListOverdueLessons returns a page of the lessons before today that were never started or never
// finished, latest first. The caller must be an admin.
func (s *Service) ListOverdueLessons(ctx context.Context, params api.ListOverdueLessonsParams) (api.LessonPage, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.LessonPage{}, err
	}
	return loadOverduePage(ctx, s.db.Queries, admin.Course.ID, admin.Course.DateOf(s.clock.Now()), params)
}

// ListLessonDays counts the lessons of each date in a range. The caller must be an admin.
func (s *Service) ListLessonDays(ctx context.Context, params api.ListLessonDaysParams) (api.LessonDayList, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.LessonDayList{}, err
	}
	if err := checkDateRange(params.From, params.To, "to"); err != nil {
		return api.LessonDayList{}, err
	}
	if err := s.checkFilters(ctx, admin, params.GroupID, params.TeacherID); err != nil {
		return api.LessonDayList{}, err
	}
	rows, err := s.db.ListLessonDays(ctx, store.ListLessonDaysParams{
		CourseID: admin.Course.ID, FirstDate: params.From, LastDate: params.To, GroupID: params.GroupID, TeacherID: params.TeacherID,
	})
	days := make([]api.LessonDay, len(rows))
	for index, row := range rows {
		days[index] = api.LessonDay{Date: row.LessonDate, LessonCount: row.LessonCount, ScheduledCount: row.ScheduledCount}
	}
	return api.LessonDayList{Items: days}, err
}

// ListCurrentLessons returns at most limit of today's lessons, earliest first, and the count of all.
// Lessons that ended before now are left out first. It does not authorize.
func ListCurrentLessons(
	ctx context.Context, queries *store.Queries, course access.Course, now time.Time, limit int,
) (items []api.LessonSummary, totalCount int, err error) {
	times, err := queries.ListLessonTimesOfDay(ctx, store.ListLessonTimesOfDayParams{CourseID: course.ID, LessonDate: course.DateOf(now)})
	if err != nil {
		return nil, 0, err
	}
	totalCount = len(times)
	for len(times) > limit && times[0].ScheduledStart.Add(time.Duration(times[0].DurationMinutes)*time.Minute).Before(now) {
		times = times[1:]
	}
	params := store.ListLessonsByIDsParams{CourseID: course.ID}
	for _, row := range times[:min(len(times), limit)] {
		params.Ids = append(params.Ids, row.ID)
	}
	rows, err := queries.ListLessonsByIDs(ctx, params)
	return describeLessons(rows), totalCount, err
}

// ListOverdueLessons returns the latest limit lessons before today that were never started or never
// finished, and the count of all such lessons. It does not authorize.
func ListOverdueLessons(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, today calendar.Date, limit int,
) (lessons []api.LessonSummary, totalCount int, err error) {
	page, err := loadOverduePage(ctx, queries, courseID, today, api.ListOverdueLessonsParams{Limit: &limit})
	if err != nil || page.NextCursor == nil {
		return page.Items, len(page.Items), err
	}
	totalCount, err = queries.CountUnfinishedLessons(ctx, store.CountUnfinishedLessonsParams{CourseID: courseID, BeforeDate: today})
	return page.Items, totalCount, err
}

func loadOverduePage(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, today calendar.Date, params api.ListOverdueLessonsParams,
) (api.LessonPage, error) {
	return loadPage(params.Cursor, params.Limit, today, func(before pageKey, rowLimit int) ([]store.LessonSummary, error) {
		return queries.ListUnfinishedLessonPage(ctx, store.ListUnfinishedLessonPageParams{
			CourseID: courseID, BeforeDate: before.Date, BeforeStartMinute: int(before.StartMinute), BeforeID: before.ID, RowLimit: rowLimit,
		})
	})
}

// loadPage reads from cursor or, without one, from the beginning of firstPageDate.
func loadPage(
	cursor *string, limit *int, firstPageDate calendar.Date,
	listRows func(key pageKey, rowLimit int) ([]store.LessonSummary, error),
) (api.LessonPage, error) {
	key, err := paging.DecodeCursor(cursor, pageKey{Date: firstPageDate})
	if err != nil {
		return api.LessonPage{}, err
	}
	pageSize := paging.GetLimit(limit)
	rows, err := listRows(key, pageSize+1)
	if err != nil {
		return api.LessonPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(rows, pageSize, func(row store.LessonSummary) pageKey {
		return pageKey{Date: row.LessonDate, StartMinute: uint16(row.StartMinute), ID: row.ID}
	})
	return api.LessonPage{Items: describeLessons(rows), NextCursor: nextCursor}, err
}

// checkFilters returns a 404 for a group or teacher that member may not see.
func (s *Service) checkFilters(ctx context.Context, member access.Member, groupID, teacherID *uuid.UUID) error {
	if groupID != nil {
		if _, err := access.RequireGroupStaff(ctx, s.db.Queries, *groupID); err != nil {
			return err
		}
	}
	if teacherID == nil {
		return nil
	}
	_, err := s.db.GetTeacher(ctx, store.GetTeacherParams{CourseID: member.Course.ID, ID: *teacherID})
	return problem.NotFoundIfNoRows(err, "teacher")
}

func checkDateRange(firstDate, lastDate calendar.Date, lastDateField string) error {
	detail := fmt.Sprintf("range from %s to %s must cover 1 to %d days", firstDate, lastDate, maxRangeDayCount)
	if lastDate.Before(firstDate) {
		return problem.Invalid(lastDateField, "The last day can't be before the first", detail)
	}
	if lastDate.DaysSince(firstDate) >= maxRangeDayCount {
		return problem.Invalid(lastDateField, "Choose at most one year", detail)
	}
	return nil
}

func describeLessons(rows []store.LessonSummary) []api.LessonSummary {
	summaries := make([]api.LessonSummary, len(rows))
	for index, row := range rows {
		summaries[index] = describeLesson(row)
	}
	return summaries
}

func describeLesson(row store.LessonSummary) api.LessonSummary {
	summary := api.LessonSummary{
		ID:              row.ID,
		Group:           api.NamedReference{ID: row.GroupID, Name: row.GroupName},
		Teacher:         api.NamedReference{ID: row.TeacherMembershipID, Name: row.TeacherName},
		Date:            row.LessonDate,
		StartTime:       schedule.FormatTime(row.StartMinute),
		DurationMinutes: row.DurationMinutes,
		ScheduledStart:  row.ScheduledStart.UTC(),
		State:           api.LessonState(row.State),
		IsExtra:         row.SlotDate == nil,
		HasSubstitute:   row.HasSubstitute,
		MarkedCount:     row.MarkedCount,
		AttendedCount:   row.AttendedCount,
	}
	if row.MovedFromDate != nil {
		summary.MovedFrom = &api.LessonStartTime{Date: *row.MovedFromDate, StartTime: schedule.FormatTime(*row.MovedFromStartMinute)}
	}
	if row.TopicID != nil {
		summary.TopicTitle = &row.TopicTitle
	}
	return summary
}
