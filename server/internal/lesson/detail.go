package lesson

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// GetLesson returns a lesson with its roster and topics. The caller must be an admin or one of the
// lesson's teachers.
func (s *Service) GetLesson(ctx context.Context, lessonID uuid.UUID) (api.LessonWithTopics, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.LessonWithTopics{}, err
	}
	row, err := s.db.GetVisibleLesson(ctx, store.GetVisibleLessonParams{CourseID: member.Course.ID, ID: lessonID, ViewerID: getViewerID(member)})
	if err != nil {
		return api.LessonWithTopics{}, problem.NotFoundIfNoRows(err, "lesson")
	}
	details, topicsByGroupID, err := loadDetails(ctx, s.db.Queries, member.Course, []store.LessonSummary{row})
	if err != nil {
		return api.LessonWithTopics{}, err
	}
	return api.LessonWithTopics{Lesson: details[0], Topics: append([]api.LessonTopic{}, topicsByGroupID[row.GroupID.String()]...)}, nil
}

// GetAgenda returns the lessons that the caller teaches in the week of weekOf or, when that is nil,
// the lessons that the app keeps for offline use. The caller must be staff.
func (s *Service) GetAgenda(ctx context.Context, weekOf *calendar.Date) (api.LessonAgenda, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.LessonAgenda{}, err
	}
	today := member.Course.DateOf(s.clock.Now())
	agenda := api.LessonAgenda{FirstDate: today.WeekStart(), LastDate: today.AddDays(calendar.DaysPerWeek)}
	if weekOf != nil {
		agenda = api.LessonAgenda{FirstDate: weekOf.WeekStart(), LastDate: weekOf.WeekStart().AddDays(calendar.DaysPerWeek - 1)}
	}
	rows, err := s.db.ListAgendaLessons(ctx, store.ListAgendaLessonsParams{
		CourseID: member.Course.ID, MembershipID: member.ID,
		FirstDate: agenda.FirstDate, LastDate: agenda.LastDate, IncludesInProgress: weekOf == nil,
	})
	if err != nil {
		return api.LessonAgenda{}, err
	}
	agenda.Lessons, agenda.TopicsByGroupID, err = loadDetails(ctx, s.db.Queries, member.Course, rows)
	return agenda, err
}

// loadDetails takes three queries, however many rows there are.
func loadDetails(
	ctx context.Context, queries *store.Queries, course access.Course, rows []store.LessonSummary,
) (details []api.LessonDetail, topicsByGroupID map[string][]api.LessonTopic, err error) {
	groupIDs := collection.MapDistinct(rows, func(row store.LessonSummary) uuid.UUID { return row.GroupID })
	teachersByGroupID, err := listGroupTeachers(ctx, queries, course.ID, groupIDs...)
	if err != nil {
		return nil, nil, err
	}
	rostersByLessonID, err := listRosters(ctx, queries, course.ID, collection.MapDistinct(rows, func(row store.LessonSummary) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, nil, err
	}
	details = make([]api.LessonDetail, len(rows))
	for index, row := range rows {
		details[index] = describeDetail(row, course)
		details[index].Roster = append([]api.LessonStudent{}, rostersByLessonID[row.ID]...)
		details[index].GroupTeachers = teachersByGroupID[row.GroupID]
	}
	topicsByGroupID, err = listTopics(ctx, queries, course.ID, groupIDs)
	return details, topicsByGroupID, err
}

func listRosters(ctx context.Context, queries *store.Queries, courseID uuid.UUID, lessonIDs []uuid.UUID) (map[uuid.UUID][]api.LessonStudent, error) {
	rows, err := queries.ListLessonStudents(ctx, store.ListLessonStudentsParams{CourseID: courseID, LessonIds: lessonIDs})
	rostersByLessonID := make(map[uuid.UUID][]api.LessonStudent, len(lessonIDs))
	for _, row := range rows {
		rostersByLessonID[row.LessonID] = append(rostersByLessonID[row.LessonID], api.LessonStudent{
			ID: row.ID, Name: row.FullName, Status: (*api.AttendanceStatus)(row.Status), Score: row.Score,
		})
	}
	return rostersByLessonID, err
}

func listTopics(ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupIDs []uuid.UUID) (map[string][]api.LessonTopic, error) {
	rows, err := queries.ListLessonTopics(ctx, store.ListLessonTopicsParams{CourseID: courseID, GroupIds: groupIDs})
	topicsByGroupID := map[string][]api.LessonTopic{}
	for _, row := range rows {
		groupID := row.GroupID.String()
		topicsByGroupID[groupID] = append(topicsByGroupID[groupID], api.LessonTopic{ID: row.ID, Title: row.Title, IsCovered: row.IsCovered})
	}
	return topicsByGroupID, err
}

func describeDetail(row store.LessonSummary, course access.Course) api.LessonDetail {
	opensAt, closesAt := getStartWindow(row.ScheduledStart, row.LessonDate, course.Location)
	detail := api.LessonDetail{
		Summary: describeLesson(row), StartOpensAt: opensAt.UTC(), StartClosesAt: closesAt.UTC(), TopicID: row.TopicID, Notes: row.Notes,
	}
	if row.StartedAt != nil {
		detail.StartedAt = new(row.StartedAt.UTC())
	}
	if row.FinishReceivedAt != nil {
		editClosesAt := row.FinishReceivedAt.Add(editWindowDuration)
		detail.EditWindow = &api.LessonEditWindow{ClosesAt: editClosesAt.UTC(), ClosingDate: course.DateOf(editClosesAt)}
	}
	if row.ClosedRangeID != nil {
		detail.ClosedRangeTitle = &row.ClosedRangeTitle
	}
	return detail
}
