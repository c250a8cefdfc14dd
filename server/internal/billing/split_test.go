package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/money"
)

func TestOddMinorUnitGoesToTheEarlierMembership(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(10001, 5000)

	f.recordPayment(10001)

	assert.Equal(t, amounts{"A": 5001, "B": 5000}, f.getCollected("2027-03"))
}

func TestPaymentCreditsTheTeachersOfTheOldestChargeFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.FreezeMonth(f.studentID, "2027-04")
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)
	f.advanceTo("2027-05-10")

	f.recordPayment(10000)

	assert.Equal(t, amounts{"A": 9000, "B": 1000}, f.getCollected("2027-05"))
}

func TestPrepaymentMakesNoEntryWhenTheSharesStay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)
	f.recordPayment(27000)

	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"A": 18900, "B": 8100}, f.getCollected("2027-03"))
	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM payment_splits WHERE entry_date >= '2027-04-01'`))
}

func TestPrepaymentFollowsTheChargeToANewTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.recordPayment(18000)
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)

	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"A": 18000}, f.getCollected("2027-03"))
	assert.Equal(t, amounts{"A": -9000, "B": 9000}, f.getCollected("2027-04"))
}

func TestCreditIsWeightedByTheFeesOfCurrentGroups(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(10000, 10000)
	f.enrollInNewGroup(5000, 0)
	f.recordPayment(15000)
	input := f.buildPayment(15000)
	input.PaidOn = new(apitest.ParseDate("2027-02-28"))

	f.Admin.Post("/payments", input).RequireSuccess()

	assert.Equal(t, amounts{"A": 10000, "B": 5000}, f.getCollected("2027-02"))
}

func TestCreditFollowsTheLastGroupAfterLeaving(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.postCorrection("enrollments", f.enrollInNewGroup(0, 10000), "end", apitest.JSON{"endDate": "2027-03-10"})
	f.postCorrection("enrollments", f.enrollInNewGroup(0, 0), "end", apitest.JSON{"endDate": "2027-03-20"})
	f.advanceTo("2027-04-01")

	f.recordPayment(5000)

	assert.Equal(t, amounts{"B": 5000}, f.getCollected("2027-04"))
}

func TestCreditWithoutAnyGroupGoesToTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.recordPayment(5000)

	assert.Equal(t, amounts{"course": 5000}, f.getCollected("2027-03"))
}

func TestSplitThatDiffersFromThePaymentIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)
	input := f.buildPayment(9000)
	input.Splits = new(f.buildSplit(5000, 3000))

	actual := f.Admin.Post("/payments", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "Split must equal payment", actual.Title)
	assert.Equal(t, int64(9000), f.getBalance())
}

func TestEditedSplitIsSavedAsManual(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)
	input := f.buildPayment(9000)
	input.Splits = new(f.buildSplit(6000, 3000))

	payment := apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input))

	assert.True(t, payment.Manual)
	assert.Equal(t, amounts{"A": 6000, "B": 3000}, f.getCollected("2027-03"))
}

func TestSplitEqualToTheDefaultIsNotManual(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)
	input := f.buildPayment(9000)
	input.Splits = new(f.buildSplit(6300, 2700))

	assert.False(t, apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input)).Manual)
}

func TestSplitMayHaveALineForTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	input := f.buildPayment(9000)
	input.Splits = &[]api.SplitLineInput{{MembershipID: &f.teacherA, AmountMinor: 8000}, {AmountMinor: 1000}}

	f.Admin.Post("/payments", input).RequireSuccess()

	assert.Equal(t, amounts{"A": 8000, "course": 1000}, f.getCollected("2027-03"))
}

func TestSplitWithATeacherTwiceIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.Splits = new(append(f.buildSplit(3000, 3000), api.SplitLineInput{MembershipID: &f.teacherA, AmountMinor: 3000}))

	f.Admin.Post("/payments", input).RequireProblem(http.StatusUnprocessableEntity)
}

func TestSplitWithATeacherOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.Splits = &[]api.SplitLineInput{{MembershipID: &f.CreateCourse(api.CourseInput{}).Admin.ID, AmountMinor: 9000}}

	f.Admin.Post("/payments", input).RequireProblem(http.StatusNotFound)
}

func TestManualSplitDoesNotFollowTheCharge(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	input := f.buildPayment(18000)
	input.Splits = new(f.buildSplit(6000, 12000))
	f.Admin.Post("/payments", input).RequireSuccess()

	f.advanceTo("2027-04-01")

	assert.Empty(t, f.getCollected("2027-04"))
}

func TestSplitEditSupersedesEntriesOfEveryMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	payment := f.recordPayment(18000)
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)
	f.advanceTo("2027-04-05")

	f.Admin.Put(buildPath("payments", payment.ID, "split"), api.PaymentSplitInput{Splits: f.buildSplit(10000, 8000)}).RequireSuccess()

	assert.Equal(t, amounts{"A": 10000, "B": 8000}, f.getCollected("2027-03"))
	assert.Empty(t, f.getCollected("2027-04"))
}

func TestSplitOfARefundedPaymentCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	payment := f.recordPayment(9000)
	f.RecordRefund(f.studentID, 1000)

	response := f.Admin.Put(buildPath("payments", payment.ID, "split"), api.PaymentSplitInput{Splits: f.buildSplit(9000, 0)})

	assert.Equal(t, "payment_has_refund", response.RequireProblem(http.StatusConflict).Code)
}

func TestLargestAmountsSplitWithoutOverflow(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(money.MaxAmountMinor, 7000)
	f.recordPayment(1)
	f.recordPayment(money.MaxAmountMinor)

	f.recordPayment(money.MaxAmountMinor)

	assert.Equal(t, amounts{"A": 1_400_000_000_001, "B": 600_000_000_000}, f.getCollected("2027-03"))
}
