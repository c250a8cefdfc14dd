package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/apitest"
)

func createCourseWithPayment(t *testing.T) *apitest.Course {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	course.RecordPayment(course.CreateStudent("Sam Student"), 9000)
	t.Setenv("DATABASE_URL", course.DatabaseURL)
	return course
}

func TestVerifyLedgerAcceptsAConsistentDatabase(t *testing.T) {
	createCourseWithPayment(t)
	var output strings.Builder

	require.NoError(t, verifyLedger(t.Context(), &output))

	assert.Equal(t, "The ledger is consistent.\n", output.String())
}

func TestVerifyLedgerPrintsAViolationAndFails(t *testing.T) {
	createCourseWithPayment(t).Exec(`UPDATE student_balances SET balance_minor = 0`)
	var output strings.Builder

	require.Error(t, verifyLedger(t.Context(), &output))

	assert.Contains(t, output.String(), "expected -9000, actual 0")
}
