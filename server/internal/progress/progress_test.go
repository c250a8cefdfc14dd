package progress_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// progressFixture is a student in two groups: Algebra, which teacher teaches, and German.
type progressFixture struct {
	*apitest.Course
	teacher   *apitest.Member
	studentID uuid.UUID
	algebraID uuid.UUID
	germanID  uuid.UUID
	path      string
}

func createFixture(t *testing.T) progressFixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	fixture := progressFixture{Course: course, teacher: course.CreateTeacher("Nora Hale"), studentID: course.CreateStudent("Adam Novak")}
	fixture.algebraID = course.CreateGroup(apitest.GroupFixture{Name: "Algebra", Shares: map[uuid.UUID]int{fixture.teacher.ID: 10_000}})
	fixture.germanID = course.CreateGroup(apitest.GroupFixture{Name: "German"})
	fixture.path = "/students/" + fixture.studentID.String() + "/progress"
	course.Enroll(fixture.studentID, fixture.algebraID, "2027-02-01")
	course.Enroll(fixture.studentID, fixture.germanID, "2027-02-01")
	return fixture
}

func (f progressFixture) markAttendance(groupID uuid.UUID, date string, status api.AttendanceStatus) uuid.UUID {
	return f.CreateDoneLesson(apitest.DoneLessonFixture{
		GroupID: groupID, Date: date, Statuses: map[uuid.UUID]api.AttendanceStatus{f.studentID: status},
	})
}

func (f progressFixture) recordGrade(groupID uuid.UUID, date string, score int) {
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: groupID, Date: date, Scores: map[uuid.UUID]int{f.studentID: score}})
}

func (f progressFixture) createExam(groupID uuid.UUID, title string) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](f.Server, `
		INSERT INTO exams (course_id, group_id, title, exam_date, max_score, created_at)
		VALUES ($1, $2, $3, '2027-02-20', 40, $4) RETURNING id`, f.ID, groupID, title, apitest.StartTime)
}

func (f progressFixture) recordExamScore(examID uuid.UUID, scoreHundredths int) {
	f.Exec(`INSERT INTO exam_results (course_id, exam_id, student_id, score_hundredths) VALUES ($1, $2, $3, $4)`,
		f.ID, examID, f.studentID, scoreHundredths)
}

func (f progressFixture) getProgress(query string) api.StudentProgress {
	return apitest.Decode[api.StudentProgress](f.Admin.Get(f.path + query))
}

func TestAttendanceRateCountsLateAsAttended(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.markAttendance(fixture.algebraID, "2027-02-02", api.AttendanceStatusPresent)
	fixture.markAttendance(fixture.algebraID, "2027-02-04", api.AttendanceStatusLate)
	fixture.markAttendance(fixture.germanID, "2027-02-05", api.AttendanceStatusAbsent)

	actual := fixture.getProgress("").Attendance

	expected := api.ProgressAttendance{
		PresentCount: 1, LateCount: 1, AbsentCount: 1, AttendedCount: 2, MarkedCount: 3, RateBasisPoints: new(6667),
	}
	assert.Equal(t, expected, actual)
}

func TestLessonInProgressGivesNoAttendanceRate(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	lessonID := fixture.markAttendance(fixture.algebraID, "2027-03-01", api.AttendanceStatusAbsent)
	fixture.Exec(`UPDATE lessons SET state = 'inProgress', finished_at = NULL, finish_received_at = NULL WHERE id = $1`, lessonID)

	assert.Nil(t, fixture.getProgress("").Attendance.RateBasisPoints)
}

func TestMarksCoverRequestedMonthOnly(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.markAttendance(fixture.algebraID, "2027-02-28", api.AttendanceStatusLate)
	fixture.markAttendance(fixture.algebraID, "2027-03-01", api.AttendanceStatusPresent)

	actual := fixture.getProgress("?month=2027-02").Marks

	expected := []api.ProgressMark{{Date: apitest.ParseDate("2027-02-28"), GroupName: "Algebra", Status: api.AttendanceStatusLate}}
	assert.Equal(t, expected, actual)
}

func TestMissingGradeIsNotZeroInAverage(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordGrade(fixture.algebraID, "2027-02-02", 80)
	fixture.markAttendance(fixture.algebraID, "2027-02-04", api.AttendanceStatusPresent)
	fixture.recordGrade(fixture.algebraID, "2027-02-09", 91)

	assert.Equal(t, new(86), fixture.getProgress("").Grades.Average)
}

func TestGradesAreOldestFirst(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordGrade(fixture.algebraID, "2027-02-09", 91)
	fixture.recordGrade(fixture.germanID, "2027-02-02", 80)

	grades := fixture.getProgress("").Grades.Items

	require.Len(t, grades, 2)
	assert.Equal(t, []int{80, 91}, []int{grades[0].Score, grades[1].Score})
}

func TestExamWithoutScoreIsNotListed(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.createExam(fixture.algebraID, "Missed")
	fixture.recordExamScore(fixture.createExam(fixture.algebraID, "Taken"), 3450)

	results := fixture.getProgress("").ExamResults

	require.Len(t, results, 1)
	assert.Equal(t, 3450, results[0].ScoreHundredths)
}

func TestSyllabusNamesFirstUncoveredTopic(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	topicIDs := apitest.QueryValue[[]uuid.UUID](fixture.Server, `
		WITH topics AS (
			INSERT INTO syllabus_topics (course_id, group_id, position, title)
			VALUES ($1, $2, 1, 'Sets'), ($1, $2, 2, 'Roots'), ($1, $2, 3, 'Graphs') RETURNING id, position
		) SELECT array_agg(id ORDER BY position) FROM topics`, fixture.ID, fixture.algebraID)
	fixture.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: fixture.algebraID, Date: "2027-02-02", TopicID: &topicIDs[0]})

	actual := fixture.getProgress("").Syllabuses

	expected := []api.ProgressSyllabus{{
		Group: api.NamedReference{ID: fixture.algebraID, Name: "Algebra"}, CoveredCount: 1, TopicCount: 3, NextTopicTitle: new("Roots"),
	}}
	assert.Equal(t, expected, actual)
}

func TestGroupFilterLimitsFigures(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordGrade(fixture.algebraID, "2027-02-02", 90)
	fixture.recordGrade(fixture.germanID, "2027-02-03", 50)

	assert.Equal(t, new(50), fixture.getProgress("?groupId="+fixture.germanID.String()).Grades.Average)
}

func TestTeacherSeesNothingOfOtherGroups(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.markAttendance(fixture.germanID, "2027-03-01", api.AttendanceStatusAbsent)
	fixture.recordGrade(fixture.germanID, "2027-02-03", 50)
	fixture.recordExamScore(fixture.createExam(fixture.germanID, "Final"), 2000)

	response := fixture.teacher.Get(fixture.path)

	assert.Zero(t, apitest.Decode[api.StudentProgress](response).Attendance.MarkedCount)
	assert.NotContains(t, string(response.Body), "German")
}

func TestTeacherCannotFilterByAnotherGroup(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	fixture.teacher.Get(fixture.path + "?groupId=" + fixture.germanID.String()).RequireProblem(http.StatusNotFound)
}

func TestStudentOutsideTeachersGroupsIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	fixture.CreateTeacher("Omar Reyes").Get(fixture.path).RequireProblem(http.StatusNotFound)
}
