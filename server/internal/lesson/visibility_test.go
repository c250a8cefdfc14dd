package lesson_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
)

func TestLessonOfAnotherGroupIsNotFound(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	otherTeacher := f.CreateTeacher("Omar Reyes")

	otherTeacher.Get(f.getPath("")).RequireProblem(http.StatusNotFound)
	otherTeacher.Get("/groups/" + f.groupID.String() + "/lessons").RequireProblem(http.StatusNotFound)
	f.startLesson(otherTeacher).RequireProblem(http.StatusNotFound)
	f.finishLesson(otherTeacher).RequireProblem(http.StatusNotFound)
	assert.Equal(t, []string{"not_found"}, f.syncItems(otherTeacher, f.createStatusItem(f.adamID, present)))
}

func TestLessonOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	otherAdmin := f.CreateCourse(api.CourseInput{}).Admin

	otherAdmin.Get(f.getPath("")).RequireProblem(http.StatusNotFound)
	otherAdmin.Post("/lessons", f.createLessonInput("2027-03-04", "16:00")).RequireProblem(http.StatusNotFound)
	f.assignTeacher(otherAdmin).RequireProblem(http.StatusNotFound)
	assert.Equal(t, []string{"not_found"}, f.syncItems(otherAdmin, f.createStatusItem(f.adamID, present)))
}

func TestSubstituteSeesThatLessonAlone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	substitute := f.CreateTeacher("Sam Lee")

	f.assignTeacher(substitute).RequireSuccess()

	assert.Equal(t, []string{today}, listAgendaDates(substitute, ""))
	substitute.Get("/lessons/" + f.findLesson(f.groupID, nextMonday).ID.String()).RequireProblem(http.StatusNotFound)
}

func TestSubstituteTeachesTheLesson(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	substitute := f.CreateTeacher("Sam Lee")
	f.assignTeacher(substitute).RequireSuccess()
	f.SetTime(today + "T10:00:00Z")

	f.startLesson(substitute).RequireSuccess()
	f.finishLesson(substitute).RequireSuccess()

	assert.Equal(t, 1, f.countTaughtLessons(substitute))
}

func TestRemovedTeacherLosesAccessAtOnce(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.replaceShares(map[uuid.UUID]int{f.Admin.ID: 10000})

	f.teacher.Get(f.getPath("")).RequireProblem(http.StatusNotFound)
}

func TestOnlyAnAdminChangesTheSchedule(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.teacher.Post(f.getPath("/cancel"), nil).RequireProblem(http.StatusForbidden)
	f.teacher.Post("/lessons", f.createLessonInput("2027-03-04", "16:00")).RequireProblem(http.StatusForbidden)
}
