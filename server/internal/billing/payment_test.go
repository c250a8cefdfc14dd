package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/money"
)

func TestPreviewProposesTheAmountDueAndItsSplit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 7000)
	f.Enroll(f.studentID, groupID, "2027-03-01")

	actual := f.previewPayment(nil)

	groups := []api.NamedReference{{ID: groupID, Name: "Test Group"}}
	assert.Equal(t, int64(9000), actual.AmountMinor)
	assert.Equal(t, []api.ProposedSplitLine{
		{Teacher: &api.NamedReference{ID: f.teacherA, Name: "A"}, AmountMinor: 6300, ShareBasisPoints: 7000, Groups: groups},
		{Teacher: &api.NamedReference{ID: f.teacherB, Name: "B"}, AmountMinor: 2700, ShareBasisPoints: 3000, Groups: groups},
	}, actual.Splits)
}

func TestPreviewShowsWhatAnOverpaymentSettles(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)

	actual := f.previewPayment(new(int64(10000)))

	require.Len(t, actual.Charges, 1)
	assert.Equal(t, int64(9000), actual.Charges[0].SettledMinor)
	assert.Equal(t, int64(1000), actual.CreditMinor)
}

func TestChosenChargeIsFirstOnlyWithinItsMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.Enroll(f.studentID, f.createGroup(5000, 0), "2027-04-01")
	f.advanceTo("2027-04-01")
	input := f.buildPayment(14000)
	input.FirstChargeID = &f.listCharges()[0].ID

	f.Admin.Post("/payments", input).RequireSuccess()

	assert.Equal(t, amounts{"A": 9000, "B": 5000}, f.getCollected("2027-04"))
}

func TestPaymentOfZeroIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post("/payments", f.buildPayment(0)).RequireProblem(http.StatusUnprocessableEntity)
}

func TestPaymentDatedInTheFutureIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(100)
	input.PaidOn = new(apitest.ParseDate("2027-03-02"))

	assert.Equal(t, "paidOn", f.Admin.Post("/payments", input).RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestTeacherCannotRecordAPayment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.CreateTeacher("Tess").Post("/payments", f.buildPayment(100)).RequireProblem(http.StatusForbidden)
}

func TestPaymentForAStudentOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.CreateCourse(api.CourseInput{}).Admin.Post("/payments", f.buildPayment(100)).RequireProblem(http.StatusNotFound)
}

func TestRepeatedPaymentReturnsTheFirstResultDespiteItsStaleVersion(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.LedgerVersion = new(f.previewPayment(nil).LedgerVersion)
	expected := apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input))

	actual := apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input))

	assert.Equal(t, expected, actual)
	assert.Equal(t, int64(-9000), f.getBalance())
}

func TestClientIDWithAnotherBodyIsAConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	f.Admin.Post("/payments", input).RequireSuccess()
	input.AmountMinor = 8000

	assert.Equal(t, "client_id_reused", f.Admin.Post("/payments", input).RequireProblem(http.StatusConflict).Code)
}

func TestPaymentWithAStalePreviewIsAConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.LedgerVersion = new(f.previewPayment(nil).LedgerVersion)
	f.recordPayment(100)

	assert.Equal(t, "ledger_changed", f.Admin.Post("/payments", input).RequireProblem(http.StatusConflict).Code)
}

func TestPaymentIsFoundByClientIDOnlyOnceSaved(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	f.Admin.Get("/client-ids/payments/" + input.ClientID).RequireProblem(http.StatusNotFound)

	expected := apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input))

	assert.Equal(t, expected, apitest.Decode[api.PaymentRecord](f.Admin.Get("/client-ids/payments/"+input.ClientID)))
}

func TestReceiptNumbersRunPerCourseAndSurviveAVoid(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherCourse := f.CreateCourse(api.CourseInput{})
	otherCourse.RecordPayment(otherCourse.CreateStudent("Other Student"), 100)
	f.VoidPayment(f.recordPayment(100).ID)

	assert.Equal(t, int64(2), f.recordPayment(100).ReceiptNumber)
}

func TestVoidLeavesTheAllocationsOfOtherPayments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	marchPayment := f.recordPayment(9000)
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)
	f.advanceTo("2027-04-01")
	f.recordPayment(9000)

	f.VoidPayment(marchPayment.ID)

	assert.Equal(t, amounts{"2027-03": 9000}, f.getUnpaid())
	assert.Empty(t, f.getCollected("2027-03"))
	assert.Equal(t, amounts{"B": 9000}, f.getCollected("2027-04"))
}

func TestVoidLetsOtherCreditSettleTheCharge(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	firstPayment := f.recordPayment(9000)
	f.recordPayment(5000)

	f.VoidPayment(firstPayment.ID)

	assert.Equal(t, amounts{"2027-03": 4000}, f.getUnpaid())
}

func TestVoidNeedsAReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post(buildPath("payments", f.recordPayment(100).ID, "void"), apitest.JSON{}).RequireProblem(http.StatusUnprocessableEntity)
}

func TestPaymentIsVoidedOnlyOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	payment := f.recordPayment(100)
	f.VoidPayment(payment.ID)

	response := f.Admin.Post(buildPath("payments", payment.ID, "void"), apitest.JSON{"reason": "Again"})

	assert.Equal(t, "already_voided", response.RequireProblem(http.StatusConflict).Code)
}

func TestPreviewProposesNoMoreThanOnePaymentMayHold(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(money.MaxAmountMinor, 7000)
	f.advanceTo("2027-04-01")

	actual := f.previewPayment(nil)

	assert.Equal(t, int64(money.MaxAmountMinor), actual.AmountMinor)
}
