package notification_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/job"
)

func TestReminderIsSentOnce30MinutesBeforeByDefault(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.runJobsAt("09:29")
	require.Empty(t, f.listPushedTokens())

	f.runJobsAt("09:30")
	f.runJobsAt("09:31")

	assert.ElementsMatch(t, []string{"teacher-device", "parent-device"}, f.listPushedTokens())
}

func TestReminderFollowsEachPersonsLeadTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	savePreferences(f.parent, api.NotificationPreferences{RemindersEnabled: true, LeadMinutes: 60})

	f.runJobsAt("09:00")

	assert.Equal(t, []string{"parent-device"}, f.listPushedTokens())
}

func TestDisabledRemindersAreNotSent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	savePreferences(f.parent, api.NotificationPreferences{RemindersEnabled: false, LeadMinutes: 30})

	f.runJobsAt("09:45")

	assert.Equal(t, []string{"teacher-device"}, f.listPushedTokens())
}

func TestParentOfTwoClassmatesGetsOneReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	parent := f.SignInAsParent(f.studentID, f.enrollStudent("Mia Novak"))

	f.runJobsAt("09:30")

	assert.Len(t, getInbox(parent).Items, 1)
}

func TestFrozenStudentGetsNoReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post("/students/"+f.studentID.String()+"/freeze", apitest.JSON{"month": "2027-03"}).RequireSuccess()

	f.runJobsAt("09:30")

	assert.Equal(t, []string{"teacher-device"}, f.listPushedTokens())
}

func TestDepartedStudentGetsNoReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post("/enrollments/"+f.enrollmentID.String()+"/end", apitest.JSON{"endDate": "2027-03-01"}).RequireSuccess()

	f.runJobsAt("09:30")

	assert.Equal(t, []string{"teacher-device"}, f.listPushedTokens())
}

func TestSignOutRemovesDeviceToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.parent.Post("/auth/sign-out", nil).RequireSuccess()

	f.runJobsAt("09:30")

	assert.Equal(t, []string{"teacher-device"}, f.listPushedTokens())
}

func TestDeactivationRemovesDeviceToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	teacher := f.CreateTeacher("Omar Reyes")
	registerDevice(teacher.Client, "omar-device")

	f.Admin.Post("/teachers/"+teacher.ID.String()+"/deactivate", nil).RequireSuccess()

	assert.Zero(t, apitest.QueryValue[int](f.Server, "SELECT count(*) FROM device_tokens WHERE token = 'omar-device'"))
}

func TestDeviceReceivesOnlyForItsLatestSession(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerDevice(f.Admin.Client, "parent-device")

	f.runJobsAt("09:30")

	assert.Equal(t, []string{"teacher-device"}, f.listPushedTokens())
}

func TestFailedPushIsRetriedBeforeLessonStarts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Push.SetFailure(errors.New("relay is down"))
	f.runJobsAt("09:30")
	f.Push.SetFailure(nil)

	f.runJobsAt("09:35")

	assert.Len(t, f.listPushedTokens(), 2)
}

func TestFailedPushIsNotRetriedAfterLessonStarts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Push.SetFailure(errors.New("relay is down"))
	f.runJobsAt("09:30")
	f.Push.SetFailure(nil)

	f.runJobsAt("10:00")

	assert.Empty(t, f.listPushedTokens())
}

func TestTwoReplicasSendEachReminderOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	replicas := []*apitest.Server{f.Server, f.StartReplica()}
	f.SetTime("2027-03-02T09:30:00Z")
	var runs sync.WaitGroup

	for index := range 6 {
		runs.Go(func() { assert.NoError(t, job.RunOnce(t.Context(), replicas[index%2].App.Jobs)) })
	}
	runs.Wait()

	assert.ElementsMatch(t, []string{"teacher-device", "parent-device"}, f.listPushedTokens())
}

func TestAppSchedulesRemindersWithoutRelay(t *testing.T) {
	t.Parallel()
	f := createFixture(t, removeRelay)

	actual := apitest.Decode[api.ListUpcomingReminders200JSONResponse](f.parent.Get("/reminders")).Items

	require.NotEmpty(t, actual)
	assert.Equal(t, "Algebra starts at 10:00", actual[0].Title)
	assert.Equal(t, time.Date(2027, time.March, 2, 9, 30, 0, 0, time.UTC), actual[0].RemindAt)
}

func TestAppSchedulesNoRemindersWithRelay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Empty(t, apitest.Decode[api.ListUpcomingReminders200JSONResponse](f.parent.Get("/reminders")).Items)
}
