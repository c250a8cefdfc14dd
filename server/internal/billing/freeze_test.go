package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func (f *fixture) unfreezeMonth(month string) {
	f.t.Helper()
	f.postCorrection("students", f.studentID, "unfreeze", apitest.JSON{"month": month})
}

// createCarriedDebt leaves the student owing 90 for March on 1 April, which is frozen.
func createCarriedDebt(t *testing.T) (f *fixture, groupID uuid.UUID) {
	t.Helper()
	f = createFixture(t)
	groupID = f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.FreezeMonth(f.studentID, "2027-04")
	f.advanceTo("2027-04-01")
	return f, groupID
}

func TestFrozenMonthGetsNoChargeAndCarriesTheDebt(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
	assert.Equal(t, amounts{"2027-03": 9000}, f.getCarried())
}

func TestCarriedDebtCreditsItsOriginalTeachers(t *testing.T) {
	t.Parallel()
	f, groupID := createCarriedDebt(t)
	f.changeGroup(groupID, 9000, 0, api.ChangeTimingThisMonth)

	f.recordPayment(9000)

	assert.Equal(t, amounts{"A": 9000}, f.getCollected("2027-04"))
}

func TestDebtIsNotCarriedBeforeTheFrozenMonthBegins(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.FreezeMonth(f.studentID, "2027-04")

	assert.Empty(t, f.getCarried())
}

func TestDebtStaysCarriedUntilItIsPaid(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)
	f.advanceTo("2027-05-01")

	f.recordPayment(8000)

	assert.Equal(t, amounts{"2027-03": 1000}, f.getCarried())
}

func (f *fixture) endOnlyEnrollment(endDate string) {
	enrollmentID := apitest.QueryValue[uuid.UUID](f.Server, "SELECT id FROM enrollments")
	f.postCorrection("enrollments", enrollmentID, "end", apitest.JSON{"endDate": endDate})
}

func TestDebtStaysCarriedWhenTheStudentNeverReturns(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)

	f.endOnlyEnrollment("2027-03-31")

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCarried())
}

func TestFreezeOfADepartedStudentCanBeRemoved(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)
	f.endOnlyEnrollment("2027-03-31")

	f.unfreezeMonth("2027-04")

	assert.Equal(t, amounts{"2027-03": 9000}, f.getUnpaid())
	assert.Empty(t, f.getCarried())
}

func TestLeavingBeforeAFrozenMonthBeginsCarriesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.FreezeMonth(f.studentID, "2027-04")
	f.endOnlyEnrollment("2027-03-31")

	f.advanceTo("2027-04-01")

	assert.Empty(t, f.getCarried())
}

func TestVoidCarriesThePaidDebtAgain(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)

	f.VoidPayment(f.recordPayment(9000).ID)

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCarried())
}

func TestRemovingTheFreezePostsTheChargeAndEndsTheCarry(t *testing.T) {
	t.Parallel()
	f, _ := createCarriedDebt(t)

	f.unfreezeMonth("2027-04")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000}, f.getCharged())
	assert.Empty(t, f.getCarried())
}

func TestDebtOfAGroupThatIsStillAttendedIsNotCarried(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	frozenID := f.enrollInNewGroup(9000, 10000)
	f.enrollInNewGroup(5000, 0)
	f.postCorrection("students", f.studentID, "freeze", apitest.JSON{"month": "2027-04", "enrollmentIds": []uuid.UUID{frozenID}})

	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCarried())
	assert.Equal(t, amounts{"2027-03": 14000, "2027-04": 5000}, f.getUnpaid())
}

func TestFreezingAPaidMonthTurnsThePaymentIntoCredit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.recordPayment(9000)

	effect := f.FreezeMonth(f.studentID, "2027-03")

	assert.Equal(t, int64(-9000), effect.BalanceAfterMinor)
}

func TestRemovingTheFreezeRestoresAnAdjustedAmount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.adjustCharge(f.listCharges()[0].ID, 7000)
	f.FreezeMonth(f.studentID, "2027-03")

	f.unfreezeMonth("2027-03")

	assert.Equal(t, amounts{"2027-03": 7000}, f.getCharged())
}

func TestFreezingAMonthOutsideTheEnrollmentIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.Admin.Post(buildPath("students", f.studentID, "freeze"), apitest.JSON{"month": "2027-02"}).RequireProblem(http.StatusUnprocessableEntity)
}

func TestFreezingAnEnrollmentOfAnotherStudentIsNotFound(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherID := f.Enroll(f.CreateStudent("Other Student"), f.createGroup(9000, 10000), "2027-03-01")

	response := f.Admin.Post(buildPath("students", f.studentID, "freeze"), apitest.JSON{"month": "2027-03", "enrollmentIds": []uuid.UUID{otherID}})

	response.RequireProblem(http.StatusNotFound)
}
