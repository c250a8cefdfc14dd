package salary_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func (f fixture) listEntries(teacherID uuid.UUID, query string) api.SalaryEntryPage {
	return apitest.Decode[api.SalaryEntryPage](f.Admin.Get("/salaries/" + teacherID.String() + "/entries?" + query))
}

func TestGroupTotalsAddUpToTheSalary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.RecordPayment(f.enrollStudent(f.groupID), 101)
	f.RecordPayment(f.enrollStudent(f.createGroupOf(f.nora.ID, "Physics", 50000)), 101)

	actual := f.getBreakdown(f.nora.ID, "2027-03")

	require.Len(t, actual.Groups, 2)
	assert.Equal(t, int64(81), actual.Salary.EarnedMinor)
	assert.Equal(t, int64(81), actual.Groups[0].EarnedMinor+actual.Groups[1].EarnedMinor)
}

func TestBreakdownListsEachLesson(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	lessonID := f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: f.nora.ID, Date: "2027-03-01"})

	expected := []api.SalaryLesson{{ID: lessonID, GroupName: "Algebra", Date: apitest.ParseDate("2027-03-01"), StartTime: "10:00"}}
	assert.Equal(t, expected, f.getBreakdown(f.nora.ID, "2027-03").Lessons)
}

func TestBreakdownNamesTheOtherOpenMonths(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.RunJobsAt("2027-04-01T08:00:00Z")

	expected := []api.SalaryOpenMonth{{Month: apitest.ParseMonth("2027-03"), RemainingMinor: 20000}}
	assert.Equal(t, expected, f.getBreakdown(f.nora.ID, "2027-04").OpenMonths)
}

func TestMovedMoneyNamesTheOtherTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.CreateTeacher("Omar Reyes")
	f.RecordPayment(f.enrollStudent(f.groupID), 100000)
	f.reassignGroup(omar.ID, api.ChangeTimingNextMonth)
	f.RunJobsAt("2027-04-01T08:00:00Z")

	noraEntries, omarEntries := f.listEntries(f.nora.ID, "month=2027-04").Items, f.listEntries(omar.ID, "month=2027-04").Items

	require.Len(t, noraEntries, 1)
	assert.Equal(t, api.SalaryEntryKindReallocation, noraEntries[0].Kind)
	assert.Equal(t, int64(-50000), noraEntries[0].AmountMinor)
	assert.Equal(t, []api.SalaryEntryCounterpart{{TeacherName: new("Omar Reyes"), GroupName: new("Algebra")}}, noraEntries[0].Counterparts)
	require.Len(t, omarEntries, 1)
	assert.Equal(t, []api.SalaryEntryCounterpart{{TeacherName: new("Nora Hale"), GroupName: new("Algebra")}}, omarEntries[0].Counterparts)
}

func TestRefundIsANegativeEntryInItsOwnMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	studentID := f.enrollStudent(f.groupID)
	f.RecordPayment(studentID, 103000)
	f.RunJobsAt("2027-04-01T08:00:00Z")

	f.RecordRefund(studentID, 3000)

	entries := f.listEntries(f.nora.ID, "month=2027-04").Items
	require.Len(t, entries, 1)
	assert.Equal(t, api.SalaryEntryKindRefund, entries[0].Kind)
	assert.Equal(t, int64(-1200), f.getSalary(f.nora.ID, "2027-04").EarnedMinor)
}

func TestPagesHoldEveryActiveEntryOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := []uuid.UUID{f.collectFee().ID, f.collectFee().ID, f.collectFee().ID}
	f.VoidPayment(f.collectFee().ID)

	firstPage := f.listEntries(f.nora.ID, "month=2027-03&limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := f.listEntries(f.nora.ID, "month=2027-03&limit=2&cursor="+*firstPage.NextCursor)

	var actual []uuid.UUID
	for _, entry := range append(firstPage.Items, lastPage.Items...) {
		actual = append(actual, entry.PaymentID)
	}
	assert.ElementsMatch(t, expected, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestOwnSalaryHasTotalsPerGroup(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()

	actual := apitest.Decode[api.SalaryStatement](f.nora.Get("/teaching/salary?month=2027-03"))

	expected := []api.SalaryGroupTotal{{Group: &api.NamedReference{ID: f.groupID, Name: "Algebra"}, CollectedMinor: new(int64(50000)), EarnedMinor: 20000}}
	assert.Equal(t, expected, actual.Groups)
}

func TestOwnPerLessonSalaryHasNoCollectedAmount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.changeTerms(f.nora.ID, "2027-03", buildLessonTerms(2500))
	f.collectFee()
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: f.nora.ID, Date: "2027-03-01"})

	response := f.nora.Get("/teaching/salary?month=2027-03")

	assert.Equal(t, int64(2500), apitest.Decode[api.SalaryStatement](response).Salary.EarnedMinor)
	assert.NotContains(t, string(response.Body), "collectedMinor")
}

func TestOwnSalaryHasNoStudentNoteOrVoidedPayout(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	input := f.buildPayout(1000)
	input.Note = "Discuss in April"
	f.recordPayout(input)
	f.voidPayout(f.recordPayout(f.buildPayout(2000)).ID)

	response := f.nora.Get("/teaching/salary?month=2027-03")

	assert.Len(t, apitest.Decode[api.SalaryStatement](response).Payouts, 1)
	assert.NotRegexp(t, `Adam|Discuss|Wrong teacher`, string(response.Body))
}
