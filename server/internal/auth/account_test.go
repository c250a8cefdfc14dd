package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func listCourses(client *apitest.Client) []api.CourseMembership {
	return apitest.Decode[api.ListCourses200JSONResponse](client.Get("/courses")).Items
}

func insertInvitation(course *apitest.Course, email string, role api.Role) {
	course.Exec(`INSERT INTO memberships (course_id, role, display_name, email, created_at) VALUES ($1, $2, 'Invited', $3, $4)`,
		course.ID, role, email, course.Clock.Now())
}

func TestInvitationMatchesEmailWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	insertInvitation(course, "nora@example.com", api.RoleTeacher)

	actual := listCourses(course.SignInWithGoogle("Nora@Example.COM", "Nora"))

	require.Len(t, actual, 1)
	assert.Equal(t, api.RoleTeacher, actual[0].Role)
}

func TestInvitationReachesUserWhoIsSignedIn(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	user := course.SignInWithGoogle("nora@example.com", "Nora")

	insertInvitation(course, "nora@example.com", api.RoleTeacher)

	assert.Len(t, listCourses(user), 1)
}

func TestAcceptedInvitationDoesNotPassToNewOwnerOfEmail(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora")
	course.Exec(`UPDATE users SET google_subject = 'previous owner' WHERE email = $1`, teacher.Email)

	assert.Empty(t, listCourses(course.SignInWithGoogle(teacher.Email, "Somebody Else")))
}

func TestLastAdminCannotDeleteAccount(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	insertInvitation(course, "invited@example.com", api.RoleAdmin)

	actual := course.Admin.Delete("/account").RequireProblem(http.StatusConflict)

	assert.Equal(t, "last_admin", actual.Code)
}

func TestMembershipOutlivesDeletedAccount(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateAdmin("Successor")

	course.Admin.Delete("/account").RequireSuccess()

	assert.False(t, apitest.QueryValue[bool](course.Server, `SELECT active FROM memberships WHERE id = $1`, course.Admin.ID))
}

func TestDeletedAccountSignsInToNoCourse(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora")

	teacher.Delete("/account").RequireSuccess()

	assert.Empty(t, listCourses(course.SignInWithGoogle(teacher.Email, "Nora")))
}
