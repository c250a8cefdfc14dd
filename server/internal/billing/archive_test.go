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

	f.setStudentActive(false)
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 4000}, f.getUnpaid())
}

func TestRestoringInTheSameMonthUndoesTheArchive(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.Enroll(f.studentID, f.createGroup(3000, 0), "2027-04-21")
	f.advanceTo("2027-03-15")
	f.setStudentActive(false)

	f.setStudentActive(true)
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 10000}, f.getCharged())
}

func TestRestoringInALaterMonthDoesNotBillTheTimeBetween(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(3100, 10000)
	f.advanceTo("2027-03-15")
	f.setStudentActive(false)
	f.advanceTo("2027-05-22")

	f.setStudentActive(true)

	assert.Equal(t, amounts{"2027-03": 1500, "2027-05": 1000}, f.getCharged())
}

func TestRestoringAGroupSkipsArchivedStudents(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(3100, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.setGroupActive(groupID, false)
	f.setStudentActive(false)

	f.setGroupActive(groupID, true)

	assert.Equal(t, amounts{"2027-03": 100}, f.getCharged())
}

func TestArchivedStudentCannotJoin(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.setStudentActive(false)

	response := f.Admin.Post("/enrollments", api.EnrollmentInput{StudentID: f.studentID, GroupID: f.createGroup(0, 0), StartDate: apitest.ParseDate("2027-03-01")})

	assert.Equal(t, "student_archived", response.RequireProblem(http.StatusConflict).Code)
}
