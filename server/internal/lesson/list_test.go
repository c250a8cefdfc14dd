package lesson_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/lesson"
)

func listAgendaDates(member *apitest.Member, query string) []string {
	dates := []string{}
	for _, detail := range apitest.Decode[api.LessonAgenda](member.Get("/teaching/agenda" + query)).Lessons {
		dates = append(dates, detail.Summary.Date.String())
	}
	return dates
}

func TestRosterLeavesOutAFrozenStudent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.FreezeMonth(f.adamID, "2027-03")

	assert.Equal(t, []string{"Bella"}, listNames(f.getLesson().Roster))
}

func TestStudentWhoChangesGroupKeepsTheirHistory(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.syncItems(f.teacher, f.createStatusItem(f.adamID, late), f.createScoreItem(f.adamID, 75))
	f.finishLesson(f.teacher).RequireSuccess()
	physicsID := f.createTaughtGroup("Physics", f.Admin, monday)
	listRoster := func(summary api.LessonSummary) []string {
		return listNames(apitest.Decode[api.LessonWithTopics](f.Admin.Get("/lessons/" + summary.ID.String())).Lesson.Roster)
	}

	f.Admin.Post(f.getEnrollmentPath(f.adamID, "/transfer"), apitest.JSON{"groupId": physicsID, "startDate": "2027-03-02"}).RequireSuccess()

	assert.Equal(t, api.LessonStudent{ID: f.adamID, Name: "Adam", Status: new(late), Score: new(75)}, f.getAdam())
	assert.Equal(t, []string{"Bella"}, listRoster(f.findLesson(f.groupID, nextMonday)))
	assert.Equal(t, []string{"Adam"}, listRoster(f.findLesson(physicsID, nextMonday)))
}

func TestSummaryCountsLateStudentsAsAttended(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.syncItems(f.teacher, f.createStatusItem(f.adamID, late), f.createStatusItem(f.bellaID, absent))

	actual := f.findLesson(f.groupID, today)
	assert.Equal(t, []int{1, 2}, []int{actual.AttendedCount, actual.MarkedCount})
}

func TestAgendaRunsFromMondayToAWeekAhead(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.replaceSlots(createSlot(monday, 10), createSlot(wednesday, 10))
	f.SetTime("2027-03-02T08:00:00Z")

	assert.Equal(t, []string{today, "2027-03-03", nextMonday}, listAgendaDates(f.teacher, ""))
}

func TestAgendaKeepsAnEarlierLessonInProgress(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.SetTime("2027-03-15T08:00:00Z")

	assert.Equal(t, []string{today, "2027-03-15", "2027-03-22"}, listAgendaDates(f.teacher, ""))
}

func TestAgendaOfAChosenWeek(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Equal(t, []string{"2027-03-15"}, listAgendaDates(f.teacher, "?weekOf=2027-03-21"))
}

func TestAgendaHoldsRostersAndTopics(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topicID := f.createTopic(f.groupID, "Fractions")

	actual := apitest.Decode[api.LessonAgenda](f.teacher.Get("/teaching/agenda"))

	assert.Equal(t, []string{"Adam", "Bella"}, listNames(actual.Lessons[1].Roster))
	assert.Equal(t, []api.LessonTopic{{ID: topicID, Title: "Fractions"}}, actual.TopicsByGroupID[f.groupID.String()])
}

func TestLessonListPagesByCursor(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const path = "/lessons?from=2027-03-01&to=2027-03-15&limit=2"

	firstPage := apitest.Decode[api.LessonPage](f.Admin.Get(path))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Decode[api.LessonPage](f.Admin.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{today, nextMonday, "2027-03-15"}, listDates(append(firstPage.Items, lastPage.Items...)))
	assert.Nil(t, lastPage.NextCursor)
}

func TestLessonListFiltersByTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createTaughtGroup("Physics", f.Admin, wednesday)

	actual := apitest.Decode[api.LessonPage](f.Admin.Get("/lessons?from=2027-03-01&to=2027-03-07&teacherId=" + f.Admin.ID.String()))

	assert.Equal(t, []string{"2027-03-03"}, listDates(actual.Items))
}

func TestLessonListRefusesARangeOverAYear(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Get("/lessons?from=2027-03-01&to=2028-03-01").RequireProblem(http.StatusUnprocessableEntity)
}

func TestLessonDaysLeaveOutCancelledLessons(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()

	actual := apitest.Decode[api.LessonDayList](f.Admin.Get("/lessons/days?from=2027-03-01&to=2027-03-08"))

	assert.Equal(t, []api.LessonDay{{Date: apitest.ParseDate(nextMonday), LessonCount: 1, ScheduledCount: 1}}, actual.Items)
}

func TestGroupLessonsEndTodayAndStartWithTheLatest(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(nextMonday + "T08:00:00Z")

	actual := apitest.Decode[api.LessonPage](f.teacher.Get("/groups/" + f.groupID.String() + "/lessons"))

	assert.Equal(t, []string{nextMonday, today}, listDates(actual.Items))
}

func TestOverdueLessonsWereNeverStartedOrFinishedBeforeToday(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.SetTime("2027-03-15T20:00:00Z")

	actual := apitest.Decode[api.LessonPage](f.Admin.Get("/lessons/overdue"))

	assert.Equal(t, []string{nextMonday, today}, listDates(actual.Items))
}

func TestOverdueCountCoversMoreThanTheListedLessons(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	lessons, totalCount, err := lesson.ListOverdueLessons(t.Context(), f.DB.Queries, f.ID, apitest.ParseDate("2027-03-16"), 1)

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-03-15"}, listDates(lessons))
	assert.Equal(t, 3, totalCount)
}
