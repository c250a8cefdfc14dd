package billing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/internal/apitest"
)

func (f *fixture) correctDates(enrollmentID uuid.UUID, body apitest.JSON) {
	f.t.Helper()
	f.Admin.Put(buildPath("enrollments", enrollmentID, "dates"), body).RequireSuccess()
}

func TestLeavingProratesThatMonthAndCancelsLaterOnes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.advanceTo("2027-05-01")

	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-15"})

	assert.Equal(t, amounts{"2027-03": 4000}, f.getCharged())
}

func TestLeavingMayKeepTheFullFee(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.postCorrection("enrollments", f.enrollInNewGroup(9000, 10000), "end", apitest.JSON{"endDate": "2027-03-15", "pricing": apitest.JSON{"mode": "full"}})

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestFutureEndIsBilledAsChosenWhenItsMonthBegins(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.postCorrection("enrollments", f.enrollInNewGroup(9000, 10000), "end", apitest.JSON{"endDate": "2027-04-10", "pricing": buildCustomPricing(1000)})

	f.advanceTo("2027-05-01")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 1000}, f.getCharged())
}

func TestJoiningAndLeavingInOneMonthChargesTheLessonsBetween(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.Enroll(f.studentID, f.createGroup(9000, 10000, tuesdayAndThursday...), "2027-03-09")

	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-16"})

	assert.Equal(t, amounts{"2027-03": 3000}, f.getCharged())
}

func TestLeavingDoesNotUndoAWriteOff(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.postCorrection("charges", f.listCharges()[0].ID, "write-off", apitest.JSON{"reason": "Moved away"})

	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-15"})

	assert.Zero(t, f.getBalance())
}

func TestLeavingProratesAChargeThatWasAdjustedToMore(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.adjustCharge(f.listCharges()[0].ID, 8000)

	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-15"})

	assert.Equal(t, amounts{"2027-03": 4000}, f.getCharged())
}

func TestEndOnTheDayBeforeTheStartWithdrawsTheEnrollment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.Enroll(f.studentID, f.createGroup(9000, 10000), "2027-03-10")

	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-09"})

	assert.Zero(t, f.getBalance())
}

func TestEarlierEndIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.Admin.Post(buildPath("enrollments", f.enrollInNewGroup(9000, 10000), "end"), apitest.JSON{"endDate": "2027-02-20"})

	assert.Equal(t, "endDate", response.RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestTransferMovesThePaymentWithTheCharges(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.recordPayment(9000)
	f.advanceTo("2027-03-16")

	effect := f.postCorrection("enrollments", enrollmentID, "transfer",
		apitest.JSON{"groupId": f.createGroup(12000, 0, mondayAndWednesday...), "startDate": "2027-03-16"})

	assert.Equal(t, []int64{4000, 6000}, []int64{effect.Charges[0].Charge.AmountMinor, effect.Charges[1].Charge.AmountMinor})
	assert.Equal(t, amounts{"A": 4000, "B": 5000}, f.getCollected("2027-03"))
	assert.Equal(t, int64(1000), effect.BalanceAfterMinor)
}

func TestTransferInAnEarlierMonthLeavesNoMonthUnbilled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.advanceTo("2027-05-10")

	f.postCorrection("enrollments", enrollmentID, "transfer", apitest.JSON{"groupId": f.createGroup(12000, 0), "startDate": "2027-04-01"})

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 12000, "2027-05": 12000}, f.getCharged())
}

func TestTransferKeepsLaterFrozenMonths(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.FreezeMonth(f.studentID, "2027-04")

	f.postCorrection("enrollments", enrollmentID, "transfer", apitest.JSON{"groupId": f.createGroup(12000, 0), "startDate": "2027-03-01"})
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 12000}, f.getCharged())
}

func TestRefusedTransferLeavesTheEnrollmentOpen(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	archivedID := f.createGroup(12000, 0)
	f.archiveGroup(archivedID)

	response := f.Admin.Post(buildPath("enrollments", enrollmentID, "transfer"), apitest.JSON{"groupId": archivedID, "startDate": "2027-03-16"})

	assert.Equal(t, "group_archived", response.RequireProblem(http.StatusConflict).Code)
	assert.Equal(t, int64(9000), f.getBalance())
}

func TestCorrectingTheStartDateProratesAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.correctDates(f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...), apitest.JSON{"startDate": "2027-03-20"})

	assert.Equal(t, amounts{"2027-03": 3000}, f.getCharged())
}

func TestCorrectingTheStartToAnEarlierMonthBillsNoEarlierMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.Enroll(f.studentID, f.createGroup(9000, 10000), "2027-03-20")

	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2026-09-15"})

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestRemovingTheEndDateBillsTheMonthsSince(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.advanceTo("2027-04-01")
	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-15", "pricing": buildCustomPricing(1000)})
	f.advanceTo("2027-05-01")

	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-01"})

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000, "2027-05": 9000}, f.getCharged())
}

func TestCorrectingTheEndDateKeepsTheAmountTypedOnJoining(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.Enroll(f.studentID, f.createGroup(9000, 10000), "2027-03-20")
	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-20", "startPricing": buildCustomPricing(5000)})

	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-20", "endDate": "2027-06-30"})

	assert.Equal(t, amounts{"2027-03": 5000}, f.getCharged())
}

func TestLeavingChargesTheLowerOfTheProrationAndTheAmountTypedOnJoining(t *testing.T) {
	t.Parallel()
	// 4 of 9 lessons at 90 are 40.
	for typedMinor, expected := range map[int64]int64{1000: 1000, 8000: 4000} {
		t.Run(fmt.Sprint(typedMinor), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			enrollmentID := f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
			f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-01", "startPricing": buildCustomPricing(typedMinor)})

			f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": "2027-03-15"})

			assert.Equal(t, amounts{"2027-03": expected}, f.getCharged())
		})
	}
}

func TestRemovingTheEndDateDoesNotUndoAWriteOffOfATypedAmount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-01", "startPricing": buildCustomPricing(8000), "endDate": "2027-03-15"})
	f.postCorrection("charges", f.listCharges()[0].ID, "write-off", apitest.JSON{"reason": "Hardship"})

	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-01"})

	assert.Zero(t, f.getBalance())
}

func TestTransferRefusesAnAmountForAMonthThatIsNotBilled(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000)
	f.correctDates(enrollmentID, apitest.JSON{"startDate": "2027-03-01", "firstBillingMonth": "2027-04"})

	response := f.Admin.Post(buildPath("enrollments", enrollmentID, "transfer"),
		apitest.JSON{"groupId": f.createGroup(12000, 0), "startDate": "2027-03-16", "startPricing": buildCustomPricing(3000)})

	assert.Equal(t, "startPricing.amountMinor", response.RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestUnfreezingAfterATransferProratesBothGroups(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	enrollmentID := f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.FreezeMonth(f.studentID, "2027-03")
	f.postCorrection("enrollments", enrollmentID, "transfer", apitest.JSON{"groupId": f.createGroup(12000, 0, mondayAndWednesday...), "startDate": "2027-03-16"})

	f.unfreezeMonth("2027-03")

	assert.Equal(t, amounts{"2027-03": 4000 + 6000}, f.getCharged())
}
