package salary_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/salary"
)

func TestPercentSalaryIsTheRateOfTheSplitEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.collectFee()

	assert.Equal(t, int64(20000), f.getSalary(f.nora.ID, "2027-03").EarnedMinor)
}

func TestPercentSalaryIsRoundedOncePerMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	studentID := f.enrollStudent(f.groupID)

	f.RecordPayment(studentID, 1)
	f.RecordPayment(studentID, 1)
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.RecordPayment(studentID, 2)

	actual := f.getSalary(f.nora.ID, "2027-03")
	assert.Equal(t, int64(1), actual.EarnedMinor)
	assert.Equal(t, int64(2), actual.RunningTotalMinor)
}

func TestPerLessonSalaryGoesToWhoeverTaught(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.changeTerms(f.nora.ID, "2027-03", buildLessonTerms(2000))
	substitute := f.createTeacher("Omar Reyes", buildLessonTerms(2500))

	for range 7 {
		f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: f.nora.ID, Date: "2027-03-01"})
	}
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: substitute.ID, Date: "2027-03-01"})

	assert.Equal(t, int64(14000), f.getSalary(f.nora.ID, "2027-03").EarnedMinor)
	assert.Equal(t, int64(2500), f.getSalary(substitute.ID, "2027-03").EarnedMinor)
}

func TestLessonCountsInTheMonthOfItsDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: f.nora.ID, Date: "2027-02-28"})

	assert.Equal(t, 1, f.getSalary(f.nora.ID, "2027-02").LessonCount)
	assert.Zero(t, f.getSalary(f.nora.ID, "2027-03").LessonCount)
}

func TestNewTermsLeaveEarlierMonths(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.collectFee()

	f.changeTerms(f.nora.ID, "2027-04", buildPercentTerms(5000))

	assert.Equal(t, int64(20000), f.getSalary(f.nora.ID, "2027-03").EarnedMinor)
	assert.Equal(t, int64(25000), f.getSalary(f.nora.ID, "2027-04").EarnedMinor)
}

func TestRunningTotalCoversEveryMonthAndMode(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.recordPayout(f.buildPayout(5000))
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.changeTerms(f.nora.ID, "2027-04", buildLessonTerms(2500))
	f.collectFee()
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: f.nora.ID, Date: "2027-04-01"})

	actual := f.getSalary(f.nora.ID, "2027-04")

	assert.Equal(t, int64(17500), actual.RunningTotalMinor)
	assert.Equal(t, int64(2500), actual.SuggestedPayoutMinor)
}

func TestEarlierOverpaymentLowersTheSuggestedPayout(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordOverride(5000)
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.collectFee()

	actual := f.getSalary(f.nora.ID, "2027-04")

	assert.Equal(t, int64(20000), actual.RemainingMinor)
	assert.Equal(t, int64(15000), actual.SuggestedPayoutMinor)
}

func TestVoidedPaymentLeavesTheMonthOverpaid(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	payment := f.collectFee()
	f.recordPayout(f.buildPayout(20000))

	f.VoidPayment(payment.ID)

	actual := f.getSalary(f.nora.ID, "2027-03")
	assert.Equal(t, int64(-20000), actual.RemainingMinor)
	assert.Zero(t, actual.SuggestedPayoutMinor)
}

func TestOneOverpaymentDoesNotLowerWhatOthersAreOwed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.createTeacher("Omar Reyes", buildLessonTerms(2500))
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, TeacherID: omar.ID, Date: "2027-03-01"})
	f.recordOverride(1000)

	actual := f.listSalaries("2027-03")

	assert.Equal(t, int64(2500), actual.RemainingMinor)
	assert.Equal(t, api.SalaryOutstanding{AmountMinor: 2500, TeacherCount: 1}, actual.Outstanding)
}

func TestAdminIsListedOnlyWithASalary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	require.Len(t, f.listSalaries("2027-03").Items, 1)

	f.changeTerms(f.Admin.ID, "2027-03", buildPercentTerms(5000))

	assert.Len(t, f.listSalaries("2027-03").Items, 2)
}

func TestOldDebtCreditsADeactivatedTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	studentID := f.enrollStudent(f.groupID)
	f.reassignGroup(f.Admin.ID, api.ChangeTimingNextMonth)
	f.Admin.Post("/teachers/"+f.nora.ID.String()+"/deactivate", nil).RequireSuccess()
	f.RunJobsAt("2027-04-01T08:00:00Z")

	f.RecordPayment(studentID, 50000)

	assert.Equal(t, int64(20000), f.getSalary(f.nora.ID, "2027-04").EarnedMinor)
}

func TestDeactivatedTeacherIsListedUntilSettled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.reassignGroup(f.Admin.ID, api.ChangeTimingNextMonth)
	f.Admin.Post("/teachers/"+f.nora.ID.String()+"/deactivate", nil).RequireSuccess()
	f.RunJobsAt("2027-04-01T08:00:00Z")
	require.Len(t, f.listSalaries("2027-04").Items, 1)

	f.recordPayout(f.buildPayout(20000))

	assert.Empty(t, f.listSalaries("2027-04").Items)
}

func TestMonthlySalariesCoverOnlyTheirRange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.recordPayout(f.buildPayout(5000))
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.collectFee()
	march := apitest.ParseMonth("2027-03")

	actual, err := salary.ListMonthlySalaries(t.Context(), f.DB.Queries, f.ID, march.AddMonths(-1), march)

	require.NoError(t, err)
	assert.Equal(t, []salary.MonthlySalary{{
		MembershipID: f.nora.ID, DisplayName: "Nora Hale", Month: march, Terms: buildPercentTerms(4000),
		CollectedMinor: 50000, EarnedMinor: 20000, PaidMinor: 5000,
	}}, actual)
}
