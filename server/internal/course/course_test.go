package course_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestCreatorOfCourseIsItsAdmin(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	actual := apitest.Decode[api.CourseMembership](course.Admin.Get("/course"))

	assert.Equal(t, api.RoleAdmin, actual.Role)
}

func TestCourseHasOffsetOfItsTimeZone(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"})

	actual := apitest.Decode[api.CourseMembership](course.Admin.Get("/course"))

	assert.Equal(t, 240, actual.Course.UtcOffsetMinutes)
}

func TestInvalidCourseFieldIsNamed(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).SignInWithGoogle("owner@example.com", "Owner")
	cases := []struct {
		input    api.CourseInput
		expected api.FieldError
	}{
		{api.CourseInput{Name: "  ", Currency: "USD", TimeZone: "UTC"}, api.FieldError{Field: "name", Message: "This is required"}},
		{api.CourseInput{Name: "A\x00", Currency: "USD", TimeZone: "UTC"}, api.FieldError{Field: "name", Message: "Remove the unreadable characters"}},
		{api.CourseInput{Name: "A", Currency: "ZZZ", TimeZone: "UTC"}, api.FieldError{Field: "currency", Message: "Choose a currency from the list"}},
		{api.CourseInput{Name: "A", Currency: "USD", TimeZone: "Mars/Base"}, api.FieldError{Field: "timeZone", Message: "Choose a time zone from the list"}},
	}
	for _, testCase := range cases {
		actual := user.Post("/courses", testCase.input).RequireProblem(http.StatusUnprocessableEntity)

		assert.Equal(t, []api.FieldError{testCase.expected}, actual.Errors)
	}
}

func TestMissingFieldOfCourseUpdateIsNamed(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	response := course.Admin.Put("/course", apitest.JSON{"currency": "USD", "timeZone": "UTC", "version": 1})

	expected := []api.FieldError{{Field: "name", Message: "This is required"}}
	assert.Equal(t, expected, response.RequireProblem(http.StatusUnprocessableEntity).Errors)
}

func TestStaleCourseVersionIsConflict(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	body := apitest.JSON{"name": "Renamed", "currency": "USD", "timeZone": "UTC", "version": 1}
	course.Admin.Put("/course", body).RequireSuccess()

	actual := course.Admin.Put("/course", body).RequireProblem(http.StatusConflict)

	assert.Equal(t, "version_stale", actual.Code)
}

func TestDeletingCourseNeedsItsName(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	actual := course.Admin.Post("/course/delete", apitest.JSON{"name": "Other"}).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "name", actual.Errors[0].Field)
}

func TestDeletingCourseEndsSessionsOfItsCodes(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateGroup(apitest.GroupFixture{Weekdays: []int{2, 4}})
	parent := course.SignInAsParent(course.CreateStudent("Sam Sample"))

	course.Admin.Post("/course/delete", apitest.JSON{"name": "Test Course"}).RequireSuccess()

	assert.Equal(t, "session_ended", parent.Get("/account").RequireProblem(http.StatusUnauthorized).Code)
}
