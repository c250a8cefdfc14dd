package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// createOverpayment leaves the student, on 5 April, with a charge of 80 at 70/30 and a payment of 110.
func createOverpayment(t *testing.T) (*fixture, api.PaymentRecord) {
	t.Helper()
	f := createFixture(t)
	f.postCorrection("enrollments", f.enrollInNewGroup(8000, 7000), "end", apitest.JSON{"endDate": "2027-03-31"})
	payment := f.recordPayment(11000)
	f.advanceTo("2027-04-05")
	return f, payment
}

func TestRefundCountsOnItsOwnDate(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)

	f.RecordRefund(f.studentID, 3000)

	assert.Zero(t, f.getBalance())
	assert.Equal(t, amounts{"A": 7700, "B": 3300}, f.getCollected("2027-03"))
	assert.Equal(t, amounts{"A": -2100, "B": -900}, f.getCollected("2027-04"))
}

func TestRefundAboveTheCreditIsRefused(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)

	assert.Equal(t, "refund_exceeds_credit", f.Admin.Post("/refunds", f.buildRefund(3001)).RequireProblem(http.StatusUnprocessableEntity).Code)
}

func TestRefundBeforeItsPaymentIsRefused(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	input := f.buildRefund(3000)
	input.RefundedOn = new(apitest.ParseDate("2027-02-28"))

	assert.Equal(t, "refundedOn", f.Admin.Post("/refunds", input).RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestRefundTakesTheNewestPaymentFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for _, splits := range [][]api.SplitLineInput{f.buildSplit(5000, 0), f.buildSplit(0, 5000)} {
		input := f.buildPayment(5000)
		input.Splits = &splits
		f.Admin.Post("/payments", input).RequireSuccess()
	}

	f.RecordRefund(f.studentID, 6000)

	assert.Equal(t, amounts{"A": 4000}, f.getCollected("2027-03"))
}

func TestRefundReducesAManualSplitProRata(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.Splits = new(f.buildSplit(6000, 3000))
	f.Admin.Post("/payments", input).RequireSuccess()
	f.advanceTo("2027-04-05")

	f.RecordRefund(f.studentID, 3000)

	assert.Equal(t, amounts{"A": -2000, "B": -1000}, f.getCollected("2027-04"))
}

func TestRefundAdjustsAPaidChargeInTheSameStep(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.recordPayment(9000)
	input := f.buildRefund(4000)
	input.Adjustment = &api.RefundAdjustmentInput{ChargeID: f.listCharges()[0].ID, AmountMinor: 5000, Reason: new("Missed lessons")}

	f.Admin.Post("/refunds", input).RequireSuccess()

	assert.Equal(t, amounts{"2027-03": 5000}, f.getCharged())
	assert.Zero(t, f.getBalance())
}

func TestRefusedRefundKeepsTheChargeUnadjusted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.recordPayment(9000)
	input := f.buildRefund(9000)
	input.Adjustment = &api.RefundAdjustmentInput{ChargeID: f.listCharges()[0].ID, AmountMinor: 5000, Reason: new("Missed lessons")}

	f.Admin.Post("/refunds", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestRefundPreviewWithoutAnAmountReturnsAllCredit(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)

	actual := apitest.Decode[api.RefundResult](f.Admin.Post("/refunds", apitest.JSON{"studentId": f.studentID, "method": "cash", "dryRun": true}))

	assert.Nil(t, actual.Refund)
	assert.Equal(t, int64(3000), actual.RefundableMinor)
	assert.Zero(t, actual.Effect.BalanceAfterMinor)
}

func TestRepeatedRefundIsRecordedOnce(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	input := f.buildRefund(1000)
	expected := apitest.Decode[api.RefundResult](f.Admin.Post("/refunds", input)).Refund

	actual := apitest.Decode[api.RefundResult](f.Admin.Post("/refunds", input)).Refund

	assert.Equal(t, expected, actual)
	assert.Equal(t, int64(-2000), f.getBalance())
}

func TestRefundIsFoundByClientID(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	input := f.buildRefund(1000)
	expected := apitest.Decode[api.RefundResult](f.Admin.Post("/refunds", input)).Refund

	assert.Equal(t, *expected, apitest.Decode[api.RefundRecord](f.Admin.Get("/client-ids/refunds/"+*input.ClientID)))
}

func TestVoidedRefundLeavesItsMonthAndReturnsTheCredit(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	refund := f.RecordRefund(f.studentID, 3000)
	f.advanceTo("2027-05-05")

	effect := f.postCorrection("refunds", refund.ID, "void", apitest.JSON{"reason": "Never handed over"})

	assert.Equal(t, int64(-3000), effect.BalanceAfterMinor)
	assert.Empty(t, f.getCollected("2027-04"))
	assert.Empty(t, f.getCollected("2027-05"))
}

func TestPaymentIsVoidedOnlyAfterItsRefund(t *testing.T) {
	t.Parallel()
	f, payment := createOverpayment(t)
	refund := f.RecordRefund(f.studentID, 3000)
	response := f.Admin.Post(buildPath("payments", payment.ID, "void"), apitest.JSON{"reason": "Wrong student"})
	assert.Equal(t, "payment_has_refund", response.RequireProblem(http.StatusConflict).Code)

	f.postCorrection("refunds", refund.ID, "void", apitest.JSON{"reason": "Wrong student"})

	assert.Equal(t, int64(8000), f.VoidPayment(payment.ID).BalanceAfterMinor)
}

// createCreditOfAFormerTeacher leaves the student with 90 of credit that went to A, and with B as
// the group's teacher from April.
func createCreditOfAFormerTeacher(t *testing.T) *fixture {
	t.Helper()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.recordPayment(18000)
	f.FreezeMonth(f.studentID, "2027-04")
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)
	return f
}

func TestRefundIsTakenFromTheTeacherWhoHeldTheCredit(t *testing.T) {
	t.Parallel()
	f := createCreditOfAFormerTeacher(t)

	refund := f.RecordRefund(f.studentID, 3000)

	actual := apitest.Decode[api.RefundDetail](f.Admin.Get("/refunds/" + refund.ID.String())).Splits
	require.Len(t, actual, 1)
	assert.Equal(t, f.teacherA, actual[0].Teacher.ID)
	assert.Equal(t, int64(-3000), actual[0].AmountMinor)
}

func TestBackdatedRefundMovesOnlyItsOwnAmountInAnEarlierMonth(t *testing.T) {
	t.Parallel()
	f := createCreditOfAFormerTeacher(t)
	f.advanceTo("2027-04-05")
	input := f.buildRefund(3000)
	input.RefundedOn = new(apitest.ParseDate("2027-03-20"))

	f.Admin.Post("/refunds", input).RequireSuccess()

	assert.Equal(t, amounts{"A": 15000}, f.getCollected("2027-03"))
}

func TestBackdatedRefundWithAnAdjustmentMovesTheReleasedMoneyToday(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.postCorrection("enrollments", f.enrollInNewGroup(9000, 10000), "end", apitest.JSON{"endDate": "2027-03-31"})
	f.recordPayment(9000)
	input := f.buildRefund(4000)
	input.RefundedOn = new(apitest.ParseDate("2027-03-20"))
	input.Adjustment = &api.RefundAdjustmentInput{ChargeID: f.listCharges()[0].ID, AmountMinor: 0, Reason: new("Never attended")}
	f.advanceTo("2027-04-05")
	f.Enroll(f.studentID, f.createGroup(5000, 0), "2027-04-01")

	f.Admin.Post("/refunds", input).RequireSuccess()

	assert.Equal(t, amounts{"A": 5000}, f.getCollected("2027-03"))
	assert.Equal(t, amounts{"A": -5000, "B": 5000}, f.getCollected("2027-04"))
}

func TestVoidingTheFirstOfTwoRefundsKeepsTheProportionsOfAManualSplit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildPayment(9000)
	input.Splits = new(f.buildSplit(6000, 3000))
	f.Admin.Post("/payments", input).RequireSuccess()
	first := f.RecordRefund(f.studentID, 3000)
	f.RecordRefund(f.studentID, 6000)

	f.postCorrection("refunds", first.ID, "void", apitest.JSON{"reason": "Never handed over"})

	assert.Equal(t, amounts{"A": 2000, "B": 1000}, f.getCollected("2027-03"))
}

func TestRefundClientIDWithAnotherBodyIsAConflict(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	input := f.buildRefund(1000)
	f.Admin.Post("/refunds", input).RequireSuccess()
	input.AmountMinor = new(int64(2000))

	assert.Equal(t, "client_id_reused", f.Admin.Post("/refunds", input).RequireProblem(http.StatusConflict).Code)
}

func TestRepeatedRefundSucceedsDespiteItsStaleVersion(t *testing.T) {
	t.Parallel()
	f, _ := createOverpayment(t)
	input := f.buildRefund(1000)
	input.LedgerVersion = new(f.previewPayment(nil).LedgerVersion)
	f.Admin.Post("/refunds", input).RequireSuccess()

	f.Admin.Post("/refunds", input).RequireSuccess()
}
