package group_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestTeacherListsOnlyTheirOwnGroups(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	ownGroup := createGroup(course, buildInput(teacher.ID))
	createGroup(course, buildInput(course.Admin.ID))

	actual := apitest.Decode[api.TeachingGroupList](teacher.Get("/teaching/groups")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, ownGroup.ID, actual[0].ID)
}

func TestTeachingGroupHasNoAmountOrShare(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	group := createGroup(course, buildInput(teacher.ID))
	course.Enroll(course.CreateStudent("Adam Novak"), group.ID, "2027-03-01")

	for _, path := range []string{"/teaching/groups", "/teaching/groups/" + group.ID.String()} {
		response := teacher.Get(path)
		response.RequireSuccess()
		assert.NotRegexp(t, `Minor|share|discount`, string(response.Body))
	}
}

func TestAccessChangesAtOnceEvenForNextMonth(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	formerTeacher, newTeacher := course.CreateTeacher("Nora Hale"), course.CreateTeacher("Omar Reyes")
	group := createGroup(course, buildInput(formerTeacher.ID))
	input := buildUpdate(group)
	input.Teachers, input.AppliesFrom = buildWholeShare(newTeacher.ID), new(api.ChangeTimingNextMonth)

	updateGroup(course, group.ID, input)

	assert.Equal(t, http.StatusNotFound, formerTeacher.Get("/teaching/groups/"+group.ID.String()).Status)
	assert.Equal(t, http.StatusOK, newTeacher.Get("/teaching/groups/"+group.ID.String()).Status)
}

func TestRosterCountsLateAsAttendedAndSkipsMissingGrades(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, studentID := createGroupWithMember(course)
	for _, fixture := range []apitest.DoneLessonFixture{
		{Statuses: map[uuid.UUID]api.AttendanceStatus{studentID: api.AttendanceStatusPresent}, Scores: map[uuid.UUID]int{studentID: 80}},
		{Statuses: map[uuid.UUID]api.AttendanceStatus{studentID: api.AttendanceStatusLate}, Scores: map[uuid.UUID]int{studentID: 91}},
		{Statuses: map[uuid.UUID]api.AttendanceStatus{studentID: api.AttendanceStatusAbsent}},
		{},
	} {
		fixture.GroupID, fixture.Date = group.ID, "2027-03-01"
		course.CreateDoneLesson(fixture)
	}

	actual := apitest.Decode[api.TeachingGroupDetail](course.Admin.Get("/teaching/groups/" + group.ID.String()))

	assert.Equal(t, api.TeachingGroupResults{AttendanceBasisPoints: new(6667), GradeAverage: new(86)}, actual.Roster[0].Results)
}
