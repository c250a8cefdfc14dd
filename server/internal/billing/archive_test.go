package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestArchivingEndsTheEnrollmentAndKeepsTheDebt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.advanceTo("2027-03-15")

	f.archiveStudent()
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 4000}, f.getUnpaid())
}

func TestRestoringInTheSameMonthUndoesTheArchive(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.Enroll(f.studentID, f.createGroup(3000, 0), "2027-04-21")
	f.advanceTo("2027-03-15")
	f.archiveStudent()

	f.restoreStudent()
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 10000}, f.getCharged())
}

func TestRestoringInALaterMonthDoesNotBillTheTimeBetween(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(3100, 10000)
	f.advanceTo("2027-03-15")
	f.archiveStudent()
	f.advanceTo("2027-05-22")

	f.restoreStudent()

	assert.Equal(t, amounts{"2027-03": 1500, "2027-05": 1000}, f.getCharged())
}

func TestRestoringAGroupSkipsArchivedStudents(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(3100, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.archiveGroup(groupID)
	f.archiveStudent()

	f.Admin.Post(buildPath("groups", groupID, "restore"), nil).RequireSuccess()

	assert.Equal(t, amounts{"2027-03": 100}, f.getCharged())
}

func TestArchivedStudentCannotJoin(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.archiveStudent()

	response := f.Admin.Post("/enrollments", api.EnrollmentInput{StudentID: f.studentID, GroupID: f.createGroup(0, 0), StartDate: apitest.ParseDate("2027-03-01")})

	assert.Equal(t, "student_archived", response.RequireProblem(http.StatusConflict).Code)
}

// createArchivedAdjustment archives the student after 4 of 9 lessons, with March's fee of 90
// adjusted to amountMinor.
func createArchivedAdjustment(t *testing.T, amountMinor int64) *fixture {
	t.Helper()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000, tuesdayAndThursday...)
	f.adjustCharge(f.listCharges()[0].ID, amountMinor)
	f.advanceTo("2027-03-15")
	f.archiveStudent()
	return f
}

func TestArchivingProratesAChargeThatWasAdjustedToMore(t *testing.T) {
	t.Parallel()
	f := createArchivedAdjustment(t, 8000)

	assert.Equal(t, amounts{"2027-03": 4000}, f.getCharged())
}

func TestArchivingKeepsAChargeThatWasAdjustedToLess(t *testing.T) {
	t.Parallel()
	f := createArchivedAdjustment(t, 1000)

	assert.Equal(t, amounts{"2027-03": 1000}, f.getCharged())
}

func TestRestoringReturnsTheAdjustedAmount(t *testing.T) {
	t.Parallel()
	f := createArchivedAdjustment(t, 9500)

	f.restoreStudent()

	assert.Equal(t, amounts{"2027-03": 9500}, f.getCharged())
}

func TestRestoringDoesNotUndoAWriteOffMadeInTheArchive(t *testing.T) {
	t.Parallel()
	f := createArchivedAdjustment(t, 8000)
	f.postCorrection("charges", f.listCharges()[0].ID, "write-off", apitest.JSON{"reason": "Moved away"})

	f.restoreStudent()

	assert.Zero(t, f.getBalance())
}

func TestRestoringInALaterMonthKeepsAPlannedFreeze(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(3100, 10000)
	f.FreezeMonth(f.studentID, "2027-06")
	f.archiveStudent()
	f.advanceTo("2027-05-01")

	f.restoreStudent()
	f.advanceTo("2027-06-01")

	assert.Equal(t, amounts{"2027-03": 100, "2027-05": 3100}, f.getCharged())
}
