package finance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func (f fixture) createSplitLines(noraMinor, omarMinor int64) []api.SavedSplitLine {
	return []api.SavedSplitLine{
		{Teacher: &api.NamedReference{ID: f.nora.ID, Name: "Nora"}, AmountMinor: noraMinor, GroupNames: []string{"Algebra"}},
		{Teacher: &api.NamedReference{ID: f.omar.ID, Name: "Omar"}, AmountMinor: omarMinor, GroupNames: []string{"Algebra"}},
	}
}

func TestReceiptDividesPaymentIntoChargesAndCredit(t *testing.T) {
	t.Parallel()
	course := createFixture(t)

	actual := course.getPayment(course.RecordPayment(course.studentID, 10000).ID)

	require.Len(t, actual.Allocations, 1)
	expected := api.PaymentAllocation{
		ChargeID: actual.Allocations[0].ChargeID, Month: apitest.ParseMonth("2027-03"), Title: "Algebra", AmountMinor: 9000,
	}
	assert.Equal(t, expected, actual.Allocations[0])
	assert.EqualValues(t, 1000, actual.CreditMinor)
}

func TestReceiptShowsOnlyTheEditedSplit(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	payment := course.RecordPayment(course.studentID, 9000)
	course.Admin.Put("/payments/"+payment.ID.String()+"/split", api.PaymentSplitInput{Splits: []api.SplitLineInput{
		{MembershipID: &course.nora.ID, AmountMinor: 6000}, {MembershipID: &course.omar.ID, AmountMinor: 3000},
	}}).RequireSuccess()

	actual := course.getPayment(payment.ID)

	assert.Equal(t, course.createSplitLines(6000, 3000), actual.Splits)
	assert.True(t, actual.Manual)
}

func TestReceiptSplitIsNetOfRefunds(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	payment := course.RecordPayment(course.studentID, 12000)
	refund := course.RecordRefund(course.studentID, 3000)

	actual := course.getPayment(payment.ID)

	assert.Equal(t, course.createSplitLines(6300, 2700), actual.Splits)
	assert.Equal(t, []api.PaymentRefund{{ID: refund.ID, RefundedOn: refund.RefundedOn, AmountMinor: 3000}}, actual.Refunds)
}

func TestVoidedReceiptHasItsReasonAndNoMoney(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	payment := course.RecordPayment(course.studentID, 10000)
	course.VoidPayment(payment.ID)

	actual := course.getPayment(payment.ID)

	assert.Equal(t, &api.CashVoid{Date: apitest.ParseDate("2027-03-01"), Reason: "Entered by mistake"}, actual.Void)
	assert.Empty(t, actual.Splits)
	assert.Empty(t, actual.Allocations)
	assert.Zero(t, actual.CreditMinor)
}

func TestRefundNamesItsPaymentAndTeachers(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	payment := course.RecordPayment(course.studentID, 12000)
	refund := course.RecordRefund(course.studentID, 3000)

	actual := apitest.Decode[api.RefundDetail](course.Admin.Get("/refunds/" + refund.ID.String()))

	expectedSource := api.RefundSource{PaymentID: payment.ID, ReceiptNumber: &payment.ReceiptNumber, PaidOn: payment.PaidOn, AmountMinor: 3000}
	assert.Equal(t, []api.RefundSource{expectedSource}, actual.Sources)
	assert.Equal(t, course.createSplitLines(-2100, -900), actual.Splits)
}

func TestReceiptOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	payment := course.RecordPayment(course.studentID, 9000)

	response := course.CreateCourse(api.CourseInput{}).Admin.Get("/payments/" + payment.ID.String())

	response.RequireProblem(http.StatusNotFound)
}
