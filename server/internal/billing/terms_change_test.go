package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

func TestFeeChangeForNextMonthKeepsThisMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingNextMonth)
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 12000}, f.getCharged())
}

func TestDueChargesArePostedBeforeAFeeChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.SetTime("2027-04-01T00:00:01Z")

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingNextMonth)

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000}, f.getCharged())
}

func TestFeeChangeForThisMonthKeepsTheProration(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000, tuesdayAndThursday...)
	f.Enroll(f.studentID, groupID, "2027-03-20")

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"2027-03": 4000}, f.getCharged())
}

func TestFeeChangeForThisMonthKeepsATypedAmount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Admin.Post("/enrollments", api.EnrollmentInput{
		StudentID: f.studentID, GroupID: groupID, StartDate: apitest.ParseDate("2027-03-20"), Pricing: buildCustomPricing(2500),
	}).RequireSuccess()

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"2027-03": 2500}, f.getCharged())
}

func TestSharesChangeForThisMonthMovesWhatWasPaid(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.pay(9000)

	f.changeGroup(groupID, 9000, 7000, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"A": 6300, "B": 2700}, f.getCollected("2027-03"))
}

func TestSharesChangeMakesAPaymentPreviewStale(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	versionBefore := f.previewPayment(nil).LedgerVersion

	f.changeGroup(groupID, 9000, 7000, api.ChangeTimingNextMonth)

	assert.Greater(t, f.previewPayment(nil).LedgerVersion, versionBefore)
}

func TestDiscountChangeForThisMonthTurnsTheExcessIntoCredit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(6410, 10000)
	f.pay(6410)

	f.changeDiscount(1500, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"2027-03": 5449}, f.getCharged())
	assert.Equal(t, int64(-961), f.getBalance())
}

func TestChargeStatusReportsPayments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.Enroll(f.CreateStudent("Other Student"), groupID, "2027-03-01")
	f.pay(100)

	actual, err := billing.GetGroupChargeStatus(t.Context(), f.DB.Queries, f.ID, groupID, apitest.ParseMonth("2027-03"))

	require.NoError(t, err)
	assert.Equal(t, api.MonthChargeStatus{ChargeCount: 2, HasPayments: true}, actual)
}
