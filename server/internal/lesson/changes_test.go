package lesson_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func (f *fixture) createLessonInput(date, startTime string) api.LessonInput {
	return api.LessonInput{GroupID: f.groupID, Date: apitest.ParseDate(date), StartTime: startTime, DurationMinutes: 60}
}

func (f *fixture) closeDates(firstDate, lastDate string) *apitest.Response {
	return f.Admin.Post("/closed-ranges", api.ClosedRangeInput{
		Title: "Spring break", FirstDate: apitest.ParseDate(firstDate), LastDate: apitest.ParseDate(lastDate),
	})
}

func (f *fixture) listNoticeKinds() []api.NotificationKind {
	var kinds []api.NotificationKind
	for _, notice := range apitest.Decode[api.NotificationPage](f.teacher.Get("/notifications")).Items {
		kinds = append(kinds, notice.Kind)
	}
	return kinds
}

func TestRepeatedCancellationNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()

	assert.Equal(t, []api.NotificationKind{api.NotificationKindCancelled}, f.listNoticeKinds())
}

func TestStartedLessonCannotBeCancelledOrMoved(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	assert.Equal(t, "lesson_started", f.Admin.Post(f.getPath("/cancel"), nil).RequireProblem(http.StatusConflict).Code)
	assert.Equal(t, "lesson_started", f.moveLesson("2027-03-02", "10:00").RequireProblem(http.StatusConflict).Code)
}

func TestRestoreIsRefusedWhenAnotherLessonTookItsTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()
	f.Admin.Post("/lessons", f.createLessonInput(today, "10:30")).RequireSuccess()

	assert.Equal(t, "lesson_overlap", f.Admin.Post(f.getPath("/restore"), nil).RequireProblem(http.StatusUnprocessableEntity).Code)
}

func TestMoveNotifiesTheTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.moveLesson("2027-03-02", "12:00").RequireSuccess()

	assert.Equal(t, []api.NotificationKind{api.NotificationKindMoved}, f.listNoticeKinds())
}

func TestLessonMovedTwiceRemembersItsFirstTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.moveLesson("2027-03-02", "12:00").RequireSuccess()
	f.moveLesson("2027-03-03", "14:00").RequireSuccess()

	assert.Equal(t, &api.LessonStartTime{Date: apitest.ParseDate(today), StartTime: "10:00"}, f.findLesson(f.groupID, "2027-03-03").MovedFrom)
}

func TestLessonMovedBackIsNoLongerMoved(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.moveLesson("2027-03-02", "12:00").RequireSuccess()

	f.moveLesson(today, "10:00").RequireSuccess()

	assert.Nil(t, f.getLesson().Summary.MovedFrom)
}

func TestMoveToAPastDateIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Equal(t, "date", f.moveLesson("2027-02-28", "10:00").RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestMovedLessonMayTouchButNotOverlapAnotherOfItsGroup(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Equal(t, "lesson_overlap", f.moveLesson(nextMonday, "10:59").RequireProblem(http.StatusUnprocessableEntity).Code)
	f.moveLesson(nextMonday, "11:00").RequireSuccess()
}

func TestDoubleBookingATeacherNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.CreateTeacher("Omar Reyes")
	f.createTaughtGroup("Physics", omar, monday)

	assert.Equal(t, "Omar Reyes also has Physics from 10:00 to 11:00.", f.assignTeacher(omar).RequireProblem(http.StatusConflict).Title)
	f.Admin.Put(f.getPath("/teacher"), api.LessonTeacherInput{TeacherID: omar.ID, AllowsDoubleBooking: new(true)}).RequireSuccess()
}

func TestSubstitutionIsAudited(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.assignTeacher(f.CreateTeacher("Sam Lee")).RequireSuccess()

	assert.Contains(t, string(f.Admin.Get("/audit-logs").Body), "Changed the teacher of Algebra on 1 March 2027")
}

func TestAssigningTheDefaultTeacherEndsASubstitution(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.assignTeacher(f.CreateTeacher("Sam Lee")).RequireSuccess()

	f.assignTeacher(f.teacher).RequireSuccess()

	assert.False(t, f.getLesson().Summary.HasSubstitute)
}

func TestCorrectingTheTeacherOfADoneLessonMovesItsCount(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.finishLesson(f.teacher).RequireSuccess()
	substitute := f.CreateTeacher("Sam Lee")

	f.assignTeacher(substitute).RequireSuccess()

	assert.Equal(t, 0, f.countTaughtLessons(f.teacher))
	assert.Equal(t, 1, f.countTaughtLessons(substitute))
	f.RequireConsistentLedger()
}

func TestRecordedLessonCountsForTheChosenTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	substitute := f.CreateTeacher("Sam Lee")
	f.Clock.Advance(3 * day)

	f.Admin.Post(f.getPath("/record"), api.LessonRecordInput{TeacherID: substitute.ID}).RequireSuccess()

	assert.Equal(t, 1, f.countTaughtLessons(substitute))
}

func TestFutureLessonCannotBeRecorded(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post(f.getPath("/record"), api.LessonRecordInput{TeacherID: f.teacher.ID}).RequireProblem(http.StatusUnprocessableEntity)
}

func TestExtraLessonHasTheDefaultTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := apitest.Decode[api.LessonSummary](f.Admin.Post("/lessons", f.createLessonInput("2027-03-04", "16:00")))

	assert.True(t, actual.IsExtra)
	assert.Equal(t, f.teacher.ID, actual.Teacher.ID)
}

func TestRepeatedExtraLessonIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.createLessonInput("2027-03-04", "16:00")
	f.Admin.Post("/lessons", input).RequireSuccess()

	assert.Equal(t, "lesson_overlap", f.Admin.Post("/lessons", input).RequireProblem(http.StatusUnprocessableEntity).Code)
}

func TestUnscheduledPastLessonIsRecordedAsDone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.createLessonInput(today, "06:00")
	input.IsDone = true

	f.Admin.Post("/lessons", input).RequireSuccess()

	assert.Equal(t, 1, f.countTaughtLessons(f.teacher))
}

func TestClosingDatesCancelsOnlyScheduledLessonsInTheRange(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.closeDates(today, nextMonday).RequireSuccess()

	var actual []api.LessonState
	for _, summary := range f.listLessons(f.groupID, today, "2027-03-15") {
		actual = append(actual, summary.State)
	}
	assert.Equal(t, []api.LessonState{api.LessonStateInProgress, api.LessonStateCancelled, api.LessonStateScheduled}, actual)
}

func TestLessonGeneratedLaterForAClosedDateIsCancelled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.closeDates("2027-05-03", "2027-05-09").RequireSuccess()

	f.Clock.Advance(7 * day)
	f.RunJobs()

	assert.Equal(t, api.LessonStateCancelled, f.findLesson(f.groupID, "2027-05-03").State)
}

func TestReopeningRestoresOnlyWhatClosingCancelled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()
	closedRange := apitest.Decode[api.ClosedRange](f.closeDates(today, nextMonday))
	require.Equal(t, 1, closedRange.CancelledLessonCount)

	f.Admin.Delete("/closed-ranges/" + closedRange.ID.String()).RequireSuccess()

	assert.Equal(t, api.LessonStateCancelled, f.findLesson(f.groupID, today).State)
	assert.Equal(t, api.LessonStateScheduled, f.findLesson(f.groupID, nextMonday).State)
}

func TestClosedRangeMustBeOrderedAndNotOverlapAnother(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.closeDates(today, nextMonday).RequireSuccess()

	assert.Equal(t, "firstDate", f.closeDates(nextMonday, "2027-03-10").RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
	assert.Equal(t, "lastDate", f.closeDates("2027-04-02", "2027-04-01").RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestDeletingACourseDeletesItsLessons(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.syncItems(f.teacher, f.createStatusItem(f.adamID, present), f.createScoreItem(f.adamID, 80))
	f.finishLesson(f.teacher).RequireSuccess()
	f.closeDates(nextMonday, nextMonday).RequireSuccess()

	f.Admin.Post("/course/delete", apitest.JSON{"name": "Test Course"}).RequireSuccess()

	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM lessons`))
}
