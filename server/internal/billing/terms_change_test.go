package billing_test

import (
	"testing"

	"github.com/google/uuid"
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
	f.recordPayment(9000)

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
	f.recordPayment(6410)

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
	f.recordPayment(100)

	actual, err := billing.GetGroupChargeStatus(t.Context(), f.DB.Queries, f.ID, groupID, apitest.ParseMonth("2027-03"))

	require.NoError(t, err)
	assert.Equal(t, api.MonthChargeStatus{ChargeCount: 2, HasPayments: true}, actual)
}

func TestSharesChangeForThisMonthLeavesNextMonthsFeeOut(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingNextMonth)

	f.changeGroup(groupID, 12000, 7000, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestFeeChangeForThisMonthLeavesNextMonthsSharesOut(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.recordPayment(9000)
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingNextMonth)

	f.changeGroup(groupID, 12000, 0, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"A": 9000}, f.getCollected("2027-03"))
}

// createEarlyCharge posts April's charge of 90, and then moves the course to a time zone in which
// it is still 31 March.
func createEarlyCharge(t *testing.T) (f *fixture, groupID uuid.UUID) {
	t.Helper()
	f = createFixture(t)
	groupID = f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.advanceTo("2027-04-01")
	f.changeCourse("USD", "Pacific/Honolulu")
	return f, groupID
}

func TestFeeChangeForNextMonthReachesAChargeThatWasPostedEarly(t *testing.T) {
	t.Parallel()
	f, groupID := createEarlyCharge(t)

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingNextMonth)

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 12000}, f.getCharged())
}

func TestDiscountChangeForThisMonthStartsInTheMonthOfTheCoursesDate(t *testing.T) {
	t.Parallel()
	f, _ := createEarlyCharge(t)

	f.changeDiscount(1000, api.ChangeTimingThisMonth)

	assert.Equal(t, amounts{"2027-03": 8100, "2027-04": 8100}, f.getCharged())
}

func TestMonthThatBeginsTwiceIsChargedOnce(t *testing.T) {
	t.Parallel()
	f, _ := createEarlyCharge(t)

	f.advanceTo("2027-04-02")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000}, f.getCharged())
}
