package teacher_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/app"
	"classtally/server/internal/mail"
)

type failingSender struct{}

func (failingSender) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func createCourseWithSender(t *testing.T, sender mail.Sender) *apitest.Course {
	t.Helper()
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) { dependencies.Mail = sender })
	return server.CreateCourse(api.CourseInput{})
}

func TestInvitationIsMailed(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	invitation := inviteTeacher(course, noraInput)

	assert.Equal(t, api.TeacherMailStatusSent, invitation.MailStatus)
	messages := course.Mail.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "nora@example.com", messages[0].To)
	assert.Contains(t, messages[0].Text, "Ada Admin has invited you to Test Course as a teacher.")
}

func TestInvitationKeepsMarkupAsText(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{Name: "<b>Maths</b> & more"})

	inviteTeacher(course, noraInput)

	assert.Contains(t, course.Mail.ListMessages()[0].HTML, "&lt;b&gt;Maths&lt;/b&gt; &amp; more")
}

func TestInvitationIsSavedWhenTheMailFails(t *testing.T) {
	t.Parallel()
	course := createCourseWithSender(t, failingSender{})

	invitation := inviteTeacher(course, noraInput)

	assert.Equal(t, api.TeacherMailStatusFailed, invitation.MailStatus)
	assert.Equal(t, fortyPercent, getTeacher(course, invitation.Teacher.ID).Teacher.SalaryTerms)
}

func TestInvitationSaysWhenMailIsNotConfigured(t *testing.T) {
	t.Parallel()
	course := createCourseWithSender(t, nil)

	assert.Equal(t, api.TeacherMailStatusNotConfigured, inviteTeacher(course, noraInput).MailStatus)
}

func TestInvitationMatchesTheAddressInAnyCase(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	invitation := inviteTeacher(course, noraInput)

	course.SignInWithGoogle("NORA@example.com", "Nora").Get("/courses").RequireSuccess()

	assert.False(t, invitation.Teacher.HasSignedIn)
	assert.True(t, getTeacher(course, invitation.Teacher.ID).Teacher.HasSignedIn)
}

func TestInvitationCanBeMailedAgain(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	invitation := inviteTeacher(course, noraInput)

	course.Admin.Post("/teachers/"+invitation.Teacher.ID.String()+"/invitation", nil).RequireSuccess()

	assert.Len(t, course.Mail.ListMessages(), 2)
}

func TestAcceptedInvitationIsNotMailedAgain(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	actual := course.Admin.Post("/teachers/"+course.Admin.ID.String()+"/invitation", nil).RequireProblem(http.StatusConflict)

	assert.Equal(t, "invitation_closed", actual.Code)
}

func TestAddressOfAnotherMemberIsRefused(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	inviteTeacher(course, noraInput)

	actual := course.Admin.Post("/teachers", noraInput).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "email", Message: "Nora Hale already has this address"}}, actual.Errors)
}

func TestMalformedAddressIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	for _, email := range []string{"nora", "nora@example.com\nBcc: other@example.com", "a,b@example.com"} {
		input := noraInput
		input.Email = email

		actual := course.Admin.Post("/teachers", input).RequireProblem(http.StatusUnprocessableEntity)

		assert.Equal(t, "email", actual.Errors[0].Field, email)
	}
}
