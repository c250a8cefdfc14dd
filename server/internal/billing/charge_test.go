package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

func TestOneOffChargeCreditsTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(0, 10000)
	f.Admin.Post("/charges", api.ChargeInput{StudentID: f.studentID, Description: "Registration", AmountMinor: 1500}).RequireSuccess()

	f.pay(1500)

	assert.Equal(t, amounts{"course": 1500}, f.getCollected("2027-03"))
}

func TestOneOffChargeCreditsTheTeachersOfItsGroup(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post("/charges", api.ChargeInput{StudentID: f.studentID, Description: "Books", AmountMinor: 1000, GroupID: new(f.createGroup(9000, 7000))}).RequireSuccess()

	f.pay(1000)

	assert.Equal(t, amounts{"A": 700, "B": 300}, f.getCollected("2027-03"))
}

func TestOneOffChargeInAFutureMonthIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := api.ChargeInput{StudentID: f.studentID, Description: "Books", AmountMinor: 1000, Month: new(apitest.ParseMonth("2027-04"))}

	f.Admin.Post("/charges", input).RequireProblem(http.StatusUnprocessableEntity)
}

func TestWriteOffReducesAChargeToItsPaidPart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.pay(2500)
	chargeID := f.listCharges()[0].ID

	f.postCorrection("charges", chargeID, "write-off", apitest.JSON{"reason": "Moved away"})

	assert.Equal(t, int64(2500), apitest.Decode[api.LedgerCharge](f.Admin.Get("/charges/"+chargeID.String())).AmountMinor)
}

func TestReducedChargeReleasesItsNewestAllocationFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	olderPayment, newerPayment := f.pay(5000), f.pay(4000)

	f.adjustCharge(f.listCharges()[0].ID, 4500)

	actual := apitest.QueryValue[map[uuid.UUID]int64](f.Server, `SELECT jsonb_object_agg(id, allocated_minor) FROM payments`)
	assert.Equal(t, map[uuid.UUID]int64{olderPayment.ID: 4500, newerPayment.ID: 0}, actual)
}

func TestCreditIsAllocatedOldestPaymentFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	newerPayment := f.pay(5000)
	input := f.buildPayment(5000)
	input.PaidOn = new(apitest.ParseDate("2027-02-10"))
	olderPayment := apitest.Decode[api.PaymentRecord](f.Admin.Post("/payments", input))

	f.enrollInNewGroup(6000, 10000)

	actual := apitest.QueryValue[map[uuid.UUID]int64](f.Server, `SELECT jsonb_object_agg(id, allocated_minor) FROM payments`)
	assert.Equal(t, map[uuid.UUID]int64{olderPayment.ID: 5000, newerPayment.ID: 1000}, actual)
}

func TestFrozenChargeCannotBeAdjusted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	chargeID := f.FreezeMonth(f.studentID, "2027-03").Charges[0].Charge.ID

	response := f.Admin.Post(buildPath("charges", chargeID, "adjust"), apitest.JSON{"amountMinor": 100, "reason": "Agreed"})

	assert.Equal(t, "charge_not_active", response.RequireProblem(http.StatusConflict).Code)
}

func (f *fixture) importRows(balanceIncludesCurrentMonth bool, rows ...billing.ImportRow) {
	f.t.Helper()
	f.changeLedger(func(ledger *billing.Ledger) error {
		return ledger.ImportRows(f.t.Context(), rows, balanceIncludesCurrentMonth)
	}, "SELECT")
}

func TestOpeningDebtIsDatedTheMonthBeforeBillingStarts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.advanceTo("2027-03-20")

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: 5000})

	assert.Equal(t, amounts{"2027-02": 5000, "2027-03": 9000}, f.getCharged())
}

func TestOpeningDebtThatIncludesThisMonthIsNotChargedTwice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(true, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: 5000})
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 5000, "2027-04": 9000}, f.getCharged())
}

func TestOpeningCreditSettlesChargesButStaysWithTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: -5000})

	assert.Equal(t, amounts{"2027-03": 4000}, f.getUnpaid())
	assert.Equal(t, amounts{"course": 5000}, f.getCollected("2027-03"))
}

func TestOpeningCreditTakesNoReceiptNumber(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, OpeningBalanceMinor: -5000})

	assert.Equal(t, int64(1), f.pay(100).ReceiptNumber)
}
