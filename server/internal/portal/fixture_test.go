package portal_test

import (
	"testing"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// portalFixture is a group that meets on Tuesdays and Thursdays for 90.00 a month, with two
// students. parent is linked to the first of them only.
type portalFixture struct {
	*apitest.Course
	parent      *apitest.Client
	groupID     uuid.UUID
	childID     uuid.UUID
	classmateID uuid.UUID
	childPath   string
}

func createFixture(t *testing.T) portalFixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	fixture := portalFixture{
		Course:      course,
		groupID:     course.CreateGroup(apitest.GroupFixture{Name: "Algebra", FeeMinor: 9000, Weekdays: []int{2, 4}}),
		childID:     course.CreateStudent("Adam Novak"),
		classmateID: course.CreateStudent("Bella Ortiz"),
	}
	course.Enroll(fixture.childID, fixture.groupID, "2027-03-01")
	course.Enroll(fixture.classmateID, fixture.groupID, "2027-03-01")
	course.RunJobs()
	fixture.parent = course.SignInAsParent(fixture.childID)
	fixture.childPath = "/portal/students/" + fixture.childID.String()
	return fixture
}

func (f portalFixture) getLessonPath(date string) string {
	lessonID := apitest.QueryValue[uuid.UUID](f.Server, `SELECT id FROM lessons WHERE lesson_date = $1`, apitest.ParseDate(date))
	return "/lessons/" + lessonID.String()
}

func (f portalFixture) recordPayment(studentID uuid.UUID, amountMinor int64, note string) uuid.UUID {
	return apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", apitest.JSON{
		"clientId": apitest.GenerateClientID(), "studentId": studentID, "amountMinor": amountMinor, "method": "cash", "note": note,
	})).ID
}

func (f portalFixture) getHome() api.PortalHome {
	return apitest.Decode[api.PortalHome](f.parent.Get(f.childPath + "/home"))
}

func (f portalFixture) getSchedule(weekStart string) []api.PortalLessonDetail {
	return apitest.Decode[api.PortalSchedule](f.parent.Get(f.childPath + "/schedule?weekStart=" + weekStart)).Items
}
