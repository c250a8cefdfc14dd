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

func archiveGroup(course *apitest.Course, groupID uuid.UUID) api.GroupDetail {
	return apitest.Decode[api.GroupDetail](course.Admin.Post("/groups/"+groupID.String()+"/archive", nil))
}

func restoreGroup(course *apitest.Course, groupID uuid.UUID) *apitest.Response {
	return course.Admin.Post("/groups/"+groupID.String()+"/restore", nil)
}

func TestListFiltersByScheduleAndArchive(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	createGroupWithMember(course)
	unscheduledID := course.CreateGroup(apitest.GroupFixture{Name: "Physics"})
	archiveGroup(course, course.CreateGroup(apitest.GroupFixture{Name: "German"}))

	actual := listGroups(course, api.GroupFilterNoSchedule)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, unscheduledID, actual.Items[0].ID)
	assert.Equal(t, []int{2, 1, 1}, []int{actual.ActiveCount, actual.NoScheduleCount, actual.ArchivedCount})
}

func TestListShowsTeachersSlotsAndStudentCount(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	assert.Equal(t, []api.GroupSummary{{
		ID: group.ID, Name: "Algebra", Subject: "Maths", MonthlyFeeMinor: 12000, Slots: tuesdayAndThursday, StudentCount: 1,
		Teachers: []api.GroupTeacher{{MembershipID: course.Admin.ID, DisplayName: "Ada Admin", ShareBasisPoints: 10000}},
	}}, listGroups(course, api.GroupFilterActive).Items)
}

func TestArchivingRemovesFutureLessons(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group := createGroup(course, buildInput(course.Admin.ID))

	archiveGroup(course, group.ID)

	assert.Empty(t, listSecondWeek(course))
}

func TestArchivingEndsEnrollmentsAndKeepsDebt(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)
	course.SetTime("2027-03-09T18:00:00Z")

	archiveGroup(course, group.ID)
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := getGroup(course, group.ID)
	assert.Empty(t, actual.Members)
	assert.Equal(t, int64(4000), actual.Totals.UnpaidMinor)
}

func TestRestoringUndoesArchiving(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	expected, _ := createGroupWithMember(course)
	archiveGroup(course, expected.ID)

	actual := apitest.Decode[api.GroupDetail](restoreGroup(course, expected.ID))

	expected.Version = actual.Version
	assert.Equal(t, expected, actual)
	assert.Len(t, listSecondWeek(course), 2)
}

func TestGroupOfADeactivatedTeacherIsNotRestored(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	group := archiveGroup(course, createGroup(course, buildInput(teacher.ID)).ID)
	course.Admin.Post("/teachers/"+teacher.ID.String()+"/deactivate", nil).RequireSuccess()

	assert.Equal(t, "teacher_inactive", restoreGroup(course, group.ID).RequireProblem(http.StatusConflict).Code)
}
