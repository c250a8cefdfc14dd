package finance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/collection"
)

func getDebtorName(debtor api.Debtor) string { return debtor.Student.Name }

func (f fixture) listCarriedDebts(query string) api.CarriedDebtList {
	return apitest.Decode[api.CarriedDebtList](f.Admin.Get("/debts/carried?" + query))
}

func TestDebtIsListedByMonthNewestFirst(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.createDebtor("Bella"), 9000)
	course.RecordPayment(course.studentID, 4000)
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := course.listDebts("")

	expected := []api.DebtMonth{
		{Month: apitest.ParseMonth("2027-04"), AmountMinor: 18000, StudentCount: 2},
		{Month: apitest.ParseMonth("2027-03"), AmountMinor: 5000, StudentCount: 1},
	}
	assert.Equal(t, expected, actual.Months)
	assert.EqualValues(t, 23000, actual.TotalMinor)
	assert.Equal(t, 2, actual.StudentCount)
}

func TestDebtorHasOneRowForAllGroupsOfChosenMonth(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.Enroll(course.studentID, course.CreateGroup(apitest.GroupFixture{Name: "Physics", FeeMinor: 5000}), "2027-03-01")
	course.RecordPayment(course.studentID, 1000)
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := course.listDebts("month=2027-03").Items

	expected := api.Debtor{Student: api.NamedReference{ID: course.studentID, Name: "Adam"}, AmountMinor: 13000, Titles: []string{"Algebra", "Physics"}}
	assert.Equal(t, []api.Debtor{expected}, actual)
}

func TestDebtorsPageByAmountThenName(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 1000)
	for _, name := range []string{"Dana", "Çağla", "Bella"} {
		course.createDebtor(name)
	}

	firstPage := course.listDebts("limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := course.listDebts("limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"Bella", "Çağla"}, collection.Map(firstPage.Items, getDebtorName))
	assert.Equal(t, []string{"Dana", "Adam"}, collection.Map(lastPage.Items, getDebtorName))
}

func TestCarriedDebtCountsOnceAndInNoMonth(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.FreezeMonth(course.studentID, "2027-04")
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := course.listDebts("")

	expected := api.DebtList{TotalMinor: 9000, CarriedMinor: 9000, StudentCount: 1, Months: []api.DebtMonth{}, Items: []api.Debtor{}}
	assert.Equal(t, expected, actual)
}

func TestCarriedDebtHasItsOriginalMonthAndTeachers(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.FreezeMonth(course.studentID, "2027-04")
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := course.listCarriedDebts("").Items

	require.Len(t, actual, 1)
	assert.Equal(t, apitest.ParseMonth("2027-03"), actual[0].Month)
	assert.Equal(t, []string{"Nora", "Omar"}, actual[0].TeacherNames)
}

func TestCarriedDebtsArePaged(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.FreezeMonth(course.studentID, "2027-04")
	course.FreezeMonth(course.createDebtor("Bella"), "2027-04")
	course.RunJobsAt("2027-04-01T08:00:00Z")

	firstPage := course.listCarriedDebts("limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := course.listCarriedDebts("limit=1&cursor=" + *firstPage.NextCursor)

	actual := collection.Map(append(firstPage.Items, lastPage.Items...), func(debt api.CarriedDebt) string { return debt.Student.Name })
	assert.Equal(t, []string{"Bella", "Adam"}, actual)
}

func TestReminderHasAmountAndUnpaidMonths(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 4000)
	course.RunJobsAt("2027-04-01T08:00:00Z")

	actual := apitest.Decode[api.DebtReminder](course.Admin.Get("/students/" + course.studentID.String() + "/debt-reminder"))

	assert.EqualValues(t, 14000, actual.AmountMinor)
	assert.Equal(t, []api.YearMonth{apitest.ParseMonth("2027-03"), apitest.ParseMonth("2027-04")}, actual.Months)
}

func TestDebtorShowsLastReminder(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	path := "/students/" + course.studentID.String() + "/debt-reminder"
	course.Admin.Post(path, nil).RequireSuccess()
	course.SetTime("2027-03-08T08:00:00Z")
	course.Admin.Post(path, nil).RequireSuccess()

	actual := course.listDebts("").Items[0].LastRemindedOn

	assert.Equal(t, new(apitest.ParseDate("2027-03-08")), actual)
}

func TestReminderForStudentOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	course := createFixture(t)

	response := course.CreateCourse(api.CourseInput{}).Admin.Post("/students/"+course.studentID.String()+"/debt-reminder", nil)

	response.RequireProblem(http.StatusNotFound)
}
