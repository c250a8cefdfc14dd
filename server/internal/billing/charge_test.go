package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestOneOffChargeCreditsTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(0, 10000)
	f.Admin.Post("/charges", api.ChargeInput{StudentID: f.studentID, Description: "Registration", AmountMinor: 1500}).RequireSuccess()

	f.recordPayment(1500)

	assert.Equal(t, amounts{"course": 1500}, f.getCollected("2027-03"))
}

func TestOneOffChargeCreditsTheTeachersOfItsGroup(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post("/charges", api.ChargeInput{StudentID: f.studentID, Description: "Books", AmountMinor: 1000, GroupID: new(f.createGroup(9000, 7000))}).RequireSuccess()

	f.recordPayment(1000)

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
	f.recordPayment(2500)
	chargeID := f.listCharges()[0].ID

	f.postCorrection("charges", chargeID, "write-off", apitest.JSON{"reason": "Moved away"})

	assert.Equal(t, int64(2500), apitest.Decode[api.LedgerCharge](f.Admin.Get("/charges/"+chargeID.String())).AmountMinor)
}

func TestReducedChargeReleasesItsNewestAllocationFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	olderPayment, newerPayment := f.recordPayment(5000), f.recordPayment(4000)

	f.adjustCharge(f.listCharges()[0].ID, 4500)

	actual := apitest.QueryValue[map[uuid.UUID]int64](f.Server, `SELECT jsonb_object_agg(id, allocated_minor) FROM payments`)
	assert.Equal(t, map[uuid.UUID]int64{olderPayment.ID: 4500, newerPayment.ID: 0}, actual)
}

func TestCreditIsAllocatedOldestPaymentFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	newerPayment := f.recordPayment(5000)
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

func TestRepeatedOneOffChargeReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := api.ChargeInput{ClientID: new(apitest.GenerateClientID()), StudentID: f.studentID, Description: "Books", AmountMinor: 1000}
	expected := apitest.Decode[api.LedgerEffect](f.Admin.Post("/charges", input))
	input.LedgerVersion = new(f.previewPayment(nil).LedgerVersion)

	actual := apitest.Decode[api.LedgerEffect](f.Admin.Post("/charges", input))

	assert.Equal(t, expected, actual)
	assert.Equal(t, int64(1000), f.getBalance())
}
