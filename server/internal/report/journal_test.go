package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/report/reporttest"
)

type (
	statuses = map[uuid.UUID]api.AttendanceStatus
	scores   = map[uuid.UUID]int
)

// createJournalFixture returns three Algebra lessons and a Biology lesson in March, and one in April.
func createJournalFixture(t *testing.T) fixture {
	t.Helper()
	f := createFixture(t)
	for _, lesson := range []apitest.DoneLessonFixture{
		{GroupID: f.algebra, Date: "2027-03-02", Statuses: statuses{f.adam: "present", f.bella: "absent"}, Scores: scores{f.adam: 90}},
		{GroupID: f.algebra, Date: "2027-03-04", Statuses: statuses{f.adam: "late", f.bella: "present"}, Scores: scores{f.adam: 75, f.bella: 0}},
		{GroupID: f.algebra, Date: "2027-03-09", Statuses: statuses{f.adam: "absent"}},
		{GroupID: f.biology, Date: "2027-03-03", Statuses: statuses{f.adam: "present", f.caleb: "present"}, Scores: scores{f.caleb: 60}},
		{GroupID: f.algebra, Date: "2027-04-01", Statuses: statuses{f.adam: "absent"}, Scores: scores{f.adam: 10}},
	} {
		f.CreateDoneLesson(lesson)
	}
	return f
}

func TestAttendanceFilesAreAGridOfStudentsByLesson(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)

	selectMarch(api.ReportTypeAttendance).assertTable(t, f.Admin, "Algebra", [][]string{
		{"Adam", "P", "L", "A", "1", "1", "1", "67%"},
		{"Bella", "A", "P", "1", "0", "1", "50%"},
		{"Attended", "1", "2", "0", "2", "1", "2", "60%"},
	})
}

func TestAttendanceFilesStartWithARowPerGroup(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)

	selectMarch(api.ReportTypeAttendance).assertTable(t, f.Admin, "By group", [][]string{
		{"Algebra", "3", "2", "1", "2", "60%"},
		{"Biology", "1", "2", "0", "0", "100%"},
		{"Total", "4", "4", "1", "2", "71%"},
	})
}

func TestAttendanceAgreesWithTheSchedule(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)
	var attendedCount, markedCount int64
	for _, lesson := range apitest.Decode[struct{ Items []api.LessonSummary }](f.Admin.Get("/lessons?from=2027-03-01&to=2027-03-31")).Items {
		attendedCount += int64(lesson.AttendedCount)
		markedCount += int64(lesson.MarkedCount)
	}

	actual := selectMarch(api.ReportTypeAttendance).getFigures(f.Admin)

	assert.Equal(t, attendedCount, actual["Present"]+actual["Late"])
	assert.Equal(t, markedCount-attendedCount, actual["Absent"])
}

func TestAJournalLeavesAnUnmarkedCellEmpty(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)

	actual := reporttest.ReadSheet(t, selectMarch(api.ReportTypeGrades).exportFile(f.Admin, api.DocumentFormatXlsx), "Algebra")

	assert.Equal(t, []string{"Student", "2 Mar\n10:00", "4 Mar\n10:00", "9 Mar\n10:00", "Grades", "Average"}, actual[0])
	assert.Equal(t, []string{"Bella", "", "0", "", "1", "0"}, actual[2])
}

func TestAJournalKeepsAMarkedStudentWhoIsNotEnrolled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.algebra, Date: "2027-03-02", Statuses: statuses{f.caleb: "late"}})

	selectMarch(api.ReportTypeAttendance).assertTable(t, f.Admin, "Algebra", [][]string{
		{"Adam", "0", "0", "0"},
		{"Bella", "0", "0", "0"},
		{"Caleb", "L", "0", "1", "0", "100%"},
		{"Attended", "1", "0", "1", "0", "100%"},
	})
}

func TestGradesFilesCountAZeroButNotAMissingGrade(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)

	selectMarch(api.ReportTypeGrades).assertTable(t, f.Admin, "Algebra", [][]string{
		{"Adam", "90", "75", "2", "82.5"},
		{"Bella", "0", "1", "0"},
		{"Average", "90", "37.5", "55"},
	})
}

func TestGradesFilesHaveTheExamScoresAndTheExamScreensAverage(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)
	input := api.ExamInput{Title: "Mock", Date: apitest.ParseDate("2027-03-10"), MaxScore: 40}
	examID := apitest.Decode[api.ExamDetail](f.nora.Post("/groups/"+f.algebra.String()+"/exams", input)).Exam.ID
	saved := apitest.Decode[api.ExamDetail](f.nora.Put("/exams/"+examID.String()+"/scores", api.ExamScoresInput{Scores: []api.ExamScoreInput{
		{StudentID: f.adam, ScoreHundredths: new(3425)}, {StudentID: f.bella, ScoreHundredths: new(2000)},
	}}))
	march := selectMarch(api.ReportTypeGrades)

	march.assertTable(t, f.Admin, "Algebra exams", [][]string{{"Adam", "34.25", "86%"}, {"Bella", "20", "50%"}, {"Average", "27.13", "68%"}})
	assert.Equal(t, int64(saved.Exam.Average.BasisPoints), march.getFigures(f.Admin)["Exam result"])
}

func TestATeachersJournalsCoverTheirOwnGroupsOnly(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)

	for _, reportType := range []api.ReportType{api.ReportTypeAttendance, api.ReportTypeGrades} {
		workbook := reporttest.OpenWorkbook(t, selectMarch(reportType).exportFile(f.omar, api.DocumentFormatXlsx))
		assert.Equal(t, []string{"Biology", "Summary"}, workbook.GetSheetList())
	}
}

func TestATeacherCannotChooseAnotherGroup(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)
	algebra := selectMarch(api.ReportTypeAttendance).withGroup(f.algebra)

	algebra.requestPreview(f.omar).RequireProblem(http.StatusNotFound)
	algebra.requestFile(f.omar, api.DocumentFormatPdf).RequireProblem(http.StatusNotFound)
}
