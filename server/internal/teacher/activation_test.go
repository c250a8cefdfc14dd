package teacher_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestDeactivationEndsAccessAtTheNextRequest(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")

	deactivateTeacher(course.Admin, teacher.ID).RequireSuccess()

	assert.Equal(t, "course_not_found", teacher.Get("/teaching/groups").RequireProblem(http.StatusNotFound).Code)
}

func TestReactivationRestoresAccess(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	deactivateTeacher(course.Admin, teacher.ID).RequireSuccess()

	course.Admin.Post("/teachers/"+teacher.ID.String()+"/reactivate", nil).RequireSuccess()

	assert.Equal(t, http.StatusOK, teacher.Get("/teaching/groups").Status)
}

func TestTeacherOfAnActiveGroupIsNotDeactivated(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	course.CreateGroup(apitest.GroupFixture{Name: "Algebra", Shares: map[uuid.UUID]int{teacher.ID: 10000}})

	actual := deactivateTeacher(course.Admin, teacher.ID).RequireProblem(http.StatusConflict)

	assert.Equal(t, "Nora Hale still teaches Algebra. Choose another teacher there first.", actual.Title)
	assert.True(t, getTeacher(course, teacher.ID).Teacher.IsActive)
}

func TestDeactivationRacingAGroupSaveLetsOneSucceed(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	for range 5 {
		teacher := course.CreateTeacher("Nora Hale")
		input := api.GroupInput{
			Name: "Algebra", Teachers: []api.GroupShare{{MembershipID: teacher.ID, ShareBasisPoints: 10000}}, Slots: []api.GroupSlot{},
		}

		var requests sync.WaitGroup
		requests.Go(func() { course.Admin.Post("/groups", input) })
		requests.Go(func() { deactivateTeacher(course.Admin, teacher.ID) })
		requests.Wait()

		actual := getTeacher(course, teacher.ID).Teacher
		assert.Equal(t, actual.IsActive, len(actual.Groups) == 1)
	}
}

func TestLastAdminIsNotDeactivated(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	assert.Equal(t, "last_admin", deactivateTeacher(course.Admin, course.Admin.ID).RequireProblem(http.StatusConflict).Code)
}

func TestLastAdminIsNotDemotedInFavourOfAnOpenInvitation(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	inviteTeacher(course, api.TeacherInput{DisplayName: "Omar Reyes", Email: "omar@example.com", Role: api.RoleAdmin})

	response := updateTeacher(course, course.Admin.ID, func(update *api.TeacherUpdate) { update.Role = api.RoleTeacher })

	assert.Equal(t, "last_admin", response.RequireProblem(http.StatusConflict).Code)
}

func TestAdminsWhoLeaveAtOnceKeepOneAdmin(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	admins := []*apitest.Member{course.Admin, course.CreateAdmin("Omar"), course.CreateAdmin("Lena"), course.CreateAdmin("Ivan")}

	var requests sync.WaitGroup
	for _, admin := range admins {
		requests.Go(func() { deactivateTeacher(admin, admin.ID) })
	}
	requests.Wait()

	assert.Equal(t, 1, apitest.QueryValue[int](course.Server, `SELECT count(*) FROM memberships WHERE active`))
}
