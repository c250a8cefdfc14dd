package dashboard_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func getDashboard(course *apitest.Course) api.Dashboard {
	return apitest.Decode[api.Dashboard](course.Admin.Get("/dashboard"))
}

func TestNewCourseHasNoSetupStepDone(t *testing.T) {
	t.Parallel()

	actual := getDashboard(apitest.CreateTestCourse(t)).Setup

	assert.Equal(t, api.DashboardSetup{}, actual)
}

func TestSetupStepsAreDoneByTheirFirstRecords(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateGroup(apitest.GroupFixture{})
	course.CreateTeacher("Nora")
	course.RecordPayment(course.CreateStudent("Adam"), 1000)

	actual := getDashboard(course).Setup

	assert.Equal(t, api.DashboardSetup{HasGroup: true, HasTeacher: true, HasStudent: true, HasPayment: true}, actual)
}

func TestCashIsNetOfRefundsAndVoids(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	studentID := course.CreateStudent("Adam")
	course.RecordPayment(studentID, 5000)
	course.SetTime("2027-03-02T08:00:00Z")
	course.VoidPayment(course.RecordPayment(studentID, 700).ID)
	course.RecordPayment(studentID, 3000)
	course.RecordRefund(studentID, 1000)

	actual := getDashboard(course).Cash

	assert.EqualValues(t, 2000, actual.TodayMinor)
	assert.Equal(t, 1, actual.TodayPaymentCount)
	assert.EqualValues(t, 7000, actual.MonthMinor)
}

func TestMonthFollowsTimeZoneOfCourse(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"})
	course.RecordPayment(course.CreateStudent("Adam"), 5000)
	course.SetTime("2027-03-31T20:30:00Z")

	actual := getDashboard(course).Cash.Trend

	require.Len(t, actual, 6)
	expected := []api.DashboardCashMonth{{Month: apitest.ParseMonth("2027-03"), AmountMinor: 5000}, {Month: apitest.ParseMonth("2027-04")}}
	assert.Equal(t, expected, actual[4:])
}

func TestCreditOfOneStudentDoesNotLowerTotalDebt(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.Enroll(course.CreateStudent("Adam"), course.CreateGroup(apitest.GroupFixture{FeeMinor: 9000}), "2027-03-01")
	course.RecordPayment(course.CreateStudent("Bella"), 4000)

	actual := getDashboard(course).Debt

	assert.Equal(t, api.DashboardDebt{AmountMinor: 9000, StudentCount: 1}, actual)
}

func TestGroupsWithoutSlotsAreCounted(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateGroup(apitest.GroupFixture{Name: "Algebra", Weekdays: []int{1}})
	course.CreateGroup(apitest.GroupFixture{Name: "Physics"})

	assert.Equal(t, 1, getDashboard(course).UnscheduledGroupCount)
}

func TestBusyDayDropsEndedLessonsFirst(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{})
	for hour := 9; hour <= 16; hour++ {
		course.Admin.Post("/lessons", apitest.JSON{
			"groupId": groupID, "date": "2027-03-01", "startTime": fmt.Sprintf("%02d:00", hour), "durationMinutes": 60, "isDone": false,
		}).RequireSuccess()
	}
	course.SetTime("2027-03-01T11:30:00Z")

	actual := getDashboard(course).TodayLessons

	assert.Equal(t, 8, actual.TotalCount)
	require.Len(t, actual.Items, 5)
	assert.Equal(t, "11:00", actual.Items[0].StartTime)
}

func TestLessonThatWasNeverStartedIsOverdueNextDay(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateGroup(apitest.GroupFixture{Weekdays: []int{1}})
	course.RunJobs()
	course.SetTime("2027-03-02T08:00:00Z")

	actual := getDashboard(course).OverdueLessons

	require.Len(t, actual.Items, 1)
	assert.Equal(t, apitest.ParseDate("2027-03-01"), actual.Items[0].Date)
}
