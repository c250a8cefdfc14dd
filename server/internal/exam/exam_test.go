package exam_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var examDate = apitest.ParseDate("2027-03-10")

// fixture is an exam out of 40 points in a group of three students.
type fixture struct {
	course            *apitest.Course
	teacher           *apitest.Member
	groupID           uuid.UUID
	adam, bella, dana uuid.UUID
	listPath, path    string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{course: apitest.CreateTestCourse(t)}
	f.teacher = f.course.CreateTeacher("Nora Hale")
	f.groupID = f.course.CreateGroup(apitest.GroupFixture{Shares: map[uuid.UUID]int{f.teacher.ID: 10000}})
	f.dana, f.adam, f.bella = f.addStudent("Dana", "2027-03-01"), f.addStudent("Adam", "2027-03-01"), f.addStudent("Bella", "2027-03-01")
	f.listPath = "/groups/" + f.groupID.String() + "/exams"
	created := apitest.Decode[api.ExamDetail](f.teacher.Post(f.listPath, api.ExamInput{Title: "Mock exam", Date: examDate, MaxScore: 40}))
	f.path = "/exams/" + created.Exam.ID.String()
	return f
}

func (f fixture) addStudent(name, startDate string) uuid.UUID {
	studentID := f.course.CreateStudent(name)
	f.course.Enroll(studentID, f.groupID, startDate)
	return studentID
}

func (f fixture) saveScores(scores ...api.ExamScoreInput) *apitest.Response {
	return f.teacher.Put(f.path+"/scores", api.ExamScoresInput{Scores: scores})
}

func (f fixture) setMaximum(maxScore int) *apitest.Response {
	return f.teacher.Put(f.path, api.ExamUpdate{Title: "Mock exam", Date: examDate, MaxScore: maxScore, Version: 1})
}

func (f fixture) getExam() api.ExamDetail {
	return apitest.Decode[api.ExamDetail](f.course.Admin.Get(f.path))
}

func (f fixture) getRosterNames() []string {
	var names []string
	for _, entry := range f.getExam().Roster {
		names = append(names, entry.Student.Name)
	}
	return names
}

func buildScore(studentID uuid.UUID, scoreHundredths int) api.ExamScoreInput {
	return api.ExamScoreInput{StudentID: studentID, ScoreHundredths: &scoreHundredths}
}

func TestListExamsIsNewestFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.teacher.Post(f.listPath, api.ExamInput{Title: " Final ", Date: examDate.AddDays(7), MaxScore: 100}).RequireSuccess()

	actual := apitest.Decode[api.ExamList](f.teacher.Get(f.listPath)).Items

	assert.Equal(t, []string{"Final", "Mock exam"}, []string{actual[0].Title, actual[1].Title})
}

func TestRosterLeavesOutFrozenAndLaterStudents(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.addStudent("Caleb", "2027-03-11")
	f.course.FreezeMonth(f.bella, "2027-03")

	assert.Equal(t, []string{"Adam", "Dana"}, f.getRosterNames())
}

func TestRosterKeepsAStudentWithAScore(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveScores(buildScore(f.bella, 3000)).RequireSuccess()
	f.course.FreezeMonth(f.bella, "2027-03")

	assert.Equal(t, []string{"Adam", "Bella", "Dana"}, f.getRosterNames())
}

func TestAverageCountsAZeroButNotAMissingScore(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveScores(buildScore(f.adam, 3425), buildScore(f.bella, 0)).RequireSuccess()

	assert.Equal(t, &api.ExamAverage{ScoreHundredths: 1713, BasisPoints: 4281}, f.getExam().Exam.Average)
}

func TestDistributionPutsEachScoreInItsBand(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := &api.ExamStatistics{LowestHundredths: 1999, HighestHundredths: 4000, Distribution: []api.ExamBand{
		{MinPercent: 0, StudentCount: 1}, {MinPercent: 50, StudentCount: 1}, {MinPercent: 60}, {MinPercent: 70}, {MinPercent: 80},
		{MinPercent: 90, StudentCount: 1},
	}}

	f.saveScores(buildScore(f.adam, 1999), buildScore(f.bella, 2000), buildScore(f.dana, 4000)).RequireSuccess()

	assert.Equal(t, expected, f.getExam().Statistics)
}

func TestSaveScoresClearsOneScoreAndKeepsTheOthers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveScores(buildScore(f.adam, 3450), buildScore(f.bella, 2000)).RequireSuccess()

	actual := apitest.Decode[api.ExamDetail](f.saveScores(api.ExamScoreInput{StudentID: f.bella})).Roster

	assert.Equal(t, new(3450), actual[0].ScoreHundredths)
	assert.Nil(t, actual[1].ScoreHundredths)
}

func TestSaveScoresSavesNothingWhenOneIsAboveTheMaximum(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := f.saveScores(buildScore(f.adam, 3000), buildScore(f.bella, 4001)).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "scores.1.scoreHundredths", Message: "The maximum is 40"}}, actual.Errors)
	assert.Zero(t, f.getExam().Exam.ScoredCount)
}

func TestSaveScoresRefusesAStudentOutsideTheRoster(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveScores(buildScore(f.course.CreateStudent("Caleb"), 3000)).RequireProblem(http.StatusNotFound)
}

func TestSaveScoresRefusesARepeatedStudent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.saveScores(buildScore(f.adam, 3000), buildScore(f.adam, 2000)).RequireProblem(http.StatusUnprocessableEntity)
}

func TestUpdateExamRefusesAMaximumBelowAScore(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveScores(buildScore(f.adam, 3450)).RequireSuccess()

	actual := f.setMaximum(34).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "maxScore", Message: "The maximum can't be below Adam's score of 34.5"}}, actual.Errors)
}

func TestUpdateExamRefusesAStaleVersion(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.setMaximum(50).RequireSuccess()

	f.setMaximum(60).RequireProblem(http.StatusConflict)
}

func TestAScoreAndALowerMaximumCannotBothBeSaved(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	requests.Go(func() { statuses[0] = f.saveScores(buildScore(f.adam, 3900)).Status })
	requests.Go(func() { statuses[1] = f.setMaximum(30).Status })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestDeleteExam(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.saveScores(buildScore(f.adam, 3450)).RequireSuccess()

	f.teacher.Delete(f.path).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.ExamList](f.teacher.Get(f.listPath)).Items)
}

func TestAnotherGroupsTeacherCannotSeeOrChangeTheExam(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	colleague := f.course.CreateTeacher("Omar Reyes")

	colleague.Get(f.listPath).RequireProblem(http.StatusNotFound)
	colleague.Get(f.path).RequireProblem(http.StatusNotFound)
	colleague.Put(f.path+"/scores", api.ExamScoresInput{Scores: []api.ExamScoreInput{buildScore(f.adam, 100)}}).RequireProblem(http.StatusNotFound)
	colleague.Delete(f.path).RequireProblem(http.StatusNotFound)
}
