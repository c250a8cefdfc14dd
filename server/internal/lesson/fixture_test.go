package lesson_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/database/store"
	"classtally/server/internal/lesson"
	"classtally/server/internal/schedule"
)

const (
	monday    = 1
	wednesday = 3
	sunday    = 7

	// today is the Monday on which the clock starts, at 08:00.
	today      = "2027-03-01"
	nextMonday = "2027-03-08"
	day        = 24 * time.Hour
)

// fixture is a group that meets on Mondays at 10:00 for an hour, with one teacher and two students.
type fixture struct {
	*apitest.Course
	t               *testing.T
	teacher         *apitest.Member
	groupID         uuid.UUID
	adamID, bellaID uuid.UUID
	// lessonID is today's lesson.
	lessonID uuid.UUID
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	f := &fixture{Course: course, t: t, teacher: course.CreateTeacher("Nora Hale")}
	f.groupID = f.createTaughtGroup("Algebra", f.teacher, monday)
	f.adamID, f.bellaID = f.enrollNewStudent("Adam"), f.enrollNewStudent("Bella")
	f.lessonID = f.findLesson(f.groupID, today).ID
	return f
}

// createStartedFixture has today's lesson in progress, with the clock at 10:00.
func createStartedFixture(t *testing.T) *fixture {
	t.Helper()
	f := createFixture(t)
	f.SetTime(today + "T10:00:00Z")
	f.startLesson(f.teacher).RequireSuccess()
	return f
}

func (f *fixture) createTaughtGroup(name string, teacher *apitest.Member, weekdays ...int) uuid.UUID {
	groupID := f.CreateGroup(apitest.GroupFixture{Name: name, FeeMinor: 10000, Shares: map[uuid.UUID]int{teacher.ID: 10000}, Weekdays: weekdays})
	f.regenerateLessons(groupID)
	return groupID
}

func (f *fixture) enrollNewStudent(name string) uuid.UUID {
	return f.CreateEnrolledStudent(name, f.groupID, today)
}

func (f *fixture) getEnrollmentPath(studentID uuid.UUID, suffix string) string {
	enrollmentID := apitest.QueryValue[uuid.UUID](f.Server, `SELECT id FROM enrollments WHERE student_id = $1`, studentID)
	return "/enrollments/" + enrollmentID.String() + suffix
}

func (f *fixture) createTopic(groupID uuid.UUID, title string) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](f.Server, `
		INSERT INTO syllabus_topics (course_id, group_id, position, title)
		SELECT $1, $2, count(*), $3 FROM syllabus_topics RETURNING id`, f.ID, groupID, title)
}

func (f *fixture) regenerateLessons(groupID uuid.UUID) {
	require.NoError(f.t, f.DB.RunInTransaction(f.t.Context(), func(queries *store.Queries) error {
		return lesson.RegenerateGroupLessons(f.t.Context(), queries, f.ID, groupID, f.Clock.Now())
	}))
}

func (f *fixture) replaceSlots(slots ...schedule.Slot) {
	f.Exec(`DELETE FROM schedule_slots WHERE group_id = $1`, f.groupID)
	for _, slot := range slots {
		f.Exec(`INSERT INTO schedule_slots (course_id, group_id, weekday, start_minute, duration_minutes) VALUES ($1, $2, $3, $4, $5)`,
			f.ID, f.groupID, slot.Weekday, slot.StartMinute, slot.DurationMinutes)
	}
	f.regenerateLessons(f.groupID)
}

// replaceShares takes basis points by membership id.
func (f *fixture) replaceShares(shares map[uuid.UUID]int) {
	f.Exec(`
		WITH new_version AS (
			INSERT INTO group_share_versions (id, course_id, group_id, created_at) VALUES ($3, $1, $2, $4)
		), new_shares AS (
			INSERT INTO group_shares (course_id, share_version_id, membership_id, share_basis_points)
			SELECT $1, $3, key::uuid, value::int FROM jsonb_each_text($5)
		)
		UPDATE groups SET share_version_id = $3 WHERE id = $2`, f.ID, f.groupID, uuid.New(), f.Clock.Now(), shares)
	f.regenerateLessons(f.groupID)
}

func createSlot(weekday, startHour int) schedule.Slot {
	return schedule.Slot{Weekday: weekday, StartMinute: startHour * 60, DurationMinutes: 60}
}

func (f *fixture) listLessons(groupID uuid.UUID, from, to string) []api.LessonSummary {
	return apitest.Decode[api.LessonPage](f.Admin.Get(fmt.Sprintf("/lessons?groupId=%s&from=%s&to=%s", groupID, from, to))).Items
}

// findLesson returns the group's only lesson on date.
func (f *fixture) findLesson(groupID uuid.UUID, date string) api.LessonSummary {
	f.t.Helper()
	lessons := f.listLessons(groupID, date, date)
	require.Len(f.t, lessons, 1)
	return lessons[0]
}

// getLesson returns today's lesson as the admin sees it.
func (f *fixture) getLesson() api.LessonDetail {
	return apitest.Decode[api.LessonWithTopics](f.Admin.Get(f.getPath(""))).Lesson
}

// getPath returns the path of an operation on today's lesson.
func (f *fixture) getPath(suffix string) string { return "/lessons/" + f.lessonID.String() + suffix }

func (f *fixture) startLesson(member *apitest.Member) *apitest.Response {
	return member.Post(f.getPath("/start"), api.LessonStartInput{OccurredAt: f.Clock.Now(), DeviceTime: f.Clock.Now()})
}

func (f *fixture) finishLesson(member *apitest.Member) *apitest.Response {
	return member.Post(f.getPath("/finish"), api.LessonFinishInput{OccurredAt: f.Clock.Now(), DeviceTime: f.Clock.Now()})
}

func (f *fixture) assignTeacher(teacher *apitest.Member) *apitest.Response {
	return f.Admin.Put(f.getPath("/teacher"), api.LessonTeacherInput{TeacherID: teacher.ID})
}

func (f *fixture) moveLesson(date, startTime string) *apitest.Response {
	return f.Admin.Post(f.getPath("/move"), api.LessonMoveInput{Date: apitest.ParseDate(date), StartTime: startTime})
}

// createItem returns an edit of today's lesson, made now.
func (f *fixture) createItem(field api.LessonField) api.AttendanceSyncItem {
	return api.AttendanceSyncItem{ID: apitest.GenerateClientID(), LessonID: f.lessonID, OccurredAt: f.Clock.Now(), Field: field}
}

func (f *fixture) createStatusItem(studentID uuid.UUID, status api.AttendanceStatus) api.AttendanceSyncItem {
	item := f.createItem(api.LessonFieldAttendance)
	item.StudentID, item.Status = &studentID, &status
	return item
}

func (f *fixture) createScoreItem(studentID uuid.UUID, score int) api.AttendanceSyncItem {
	item := f.createItem(api.LessonFieldGrade)
	item.StudentID, item.Score = &studentID, &score
	return item
}

// createSyncInput returns a request from member's phone, whose clock is right.
func (f *fixture) createSyncInput(member *apitest.Member, items ...api.AttendanceSyncItem) api.AttendanceSyncInput {
	return api.AttendanceSyncInput{DeviceID: member.ID.String(), DeviceTime: f.Clock.Now(), Items: items}
}

// syncItems returns each item's outcome, or its code if it was rejected.
func (f *fixture) syncItems(member *apitest.Member, items ...api.AttendanceSyncItem) []string {
	return sendSync(member, f.createSyncInput(member, items...))
}

func sendSync(member *apitest.Member, input api.AttendanceSyncInput) []string {
	var outcomes []string
	for _, result := range apitest.Decode[api.AttendanceSyncResultList](member.Post("/attendance/sync", input)).Items {
		if result.Rejection != nil {
			outcomes = append(outcomes, result.Rejection.Code)
		} else {
			outcomes = append(outcomes, string(result.Outcome))
		}
	}
	return outcomes
}

// getAdam returns the first row of today's roster.
func (f *fixture) getAdam() api.LessonStudent { return f.getLesson().Roster[0] }

func (f *fixture) countTaughtLessons(teacher *apitest.Member) int {
	return apitest.Decode[api.SalaryStatement](teacher.Get("/teaching/salary?month=2027-03")).Salary.LessonCount
}

func listDates(lessons []api.LessonSummary) []string {
	dates := []string{}
	for _, summary := range lessons {
		dates = append(dates, summary.Date.String())
	}
	return dates
}

func listNames(roster []api.LessonStudent) []string {
	names := []string{}
	for _, student := range roster {
		names = append(names, student.Name)
	}
	return names
}
