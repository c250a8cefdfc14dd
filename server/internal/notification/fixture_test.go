package notification_test

import (
	"testing"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/app"
)

// fixture has a lesson on Tuesday 2 March 2027 at 10:00, whose teacher and parent have devices.
type fixture struct {
	*apitest.Course
	teacher      *apitest.Member
	parent       *apitest.Client
	groupID      uuid.UUID
	studentID    uuid.UUID
	enrollmentID uuid.UUID
	lessonPath   string
}

func createFixture(t *testing.T, configure ...func(*app.Dependencies)) *fixture {
	f := &fixture{Course: apitest.StartServer(t, configure...).CreateCourse(api.CourseInput{})}
	f.teacher = f.CreateTeacher("Nora Hale")
	f.groupID = f.CreateGroup(apitest.GroupFixture{Name: "Algebra", Weekdays: []int{2}, Shares: map[uuid.UUID]int{f.teacher.ID: 10000}})
	f.studentID = f.enrollStudent("Adam Novak")
	f.enrollmentID = apitest.QueryValue[uuid.UUID](f.Server, "SELECT id FROM enrollments")
	f.parent = f.SignInAsParent(f.studentID)
	registerDevice(f.teacher.Client, "teacher-device")
	registerDevice(f.parent, "parent-device")
	f.RunJobs()
	f.lessonPath = "/lessons/" + apitest.QueryValue[string](f.Server, "SELECT id::text FROM lessons WHERE lesson_date = '2027-03-02'")
	return f
}

func (f *fixture) enrollStudent(name string) uuid.UUID {
	return f.CreateEnrolledStudent(name, f.groupID, "2027-03-01")
}

// runJobsAt takes a time of day on the lesson's date.
func (f *fixture) runJobsAt(timeOfDay string) {
	f.RunJobsAt("2027-03-02T" + timeOfDay + ":00Z")
}

func (f *fixture) listPushedTokens() []string {
	var tokens []string
	for _, push := range f.Push.ListPushes() {
		tokens = append(tokens, push.Token)
	}
	return tokens
}

func registerDevice(client *apitest.Client, token string) {
	client.Put("/device-token", apitest.JSON{"platform": "ios", "token": token}).RequireSuccess()
}

func savePreferences(client *apitest.Client, preferences api.NotificationPreferences) {
	client.Put("/notification-preferences", preferences).RequireSuccess()
}

func getInbox(client *apitest.Client) api.NotificationPage {
	return apitest.Decode[api.NotificationPage](client.Get("/notifications"))
}

func removeRelay(dependencies *app.Dependencies) { dependencies.Push = nil }
