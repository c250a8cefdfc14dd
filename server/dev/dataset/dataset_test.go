package dataset_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/dataset"
	"classtally/server/internal/apitest"
)

var smallSize = dataset.Size{Name: "small", StudentCount: 100, TeacherCount: 4, EnrollmentCount: 130, MonthCount: 4}

// buildCourse relies on Build to verify the ledger.
func buildCourse(t *testing.T, seed uint64) (*apitest.Server, dataset.Course) {
	t.Helper()
	server := apitest.StartServer(t)
	course, err := dataset.Build(t.Context(), server.DB, smallSize, seed, server.Clock.Now())
	require.NoError(t, err)
	return server, course
}

func TestBuildFillsEveryHistoryTable(t *testing.T) {
	t.Parallel()
	server, _ := buildCourse(t, 1)

	for _, table := range []string{
		"charges", "frozen_months", "payments", "refunds", "lessons", "attendance", "grades", "exam_results", "salary_payouts", "audit_logs",
	} {
		assert.True(t, apitest.QueryValue[bool](server, "SELECT EXISTS (SELECT FROM "+table+")"), table)
	}
}

func TestBuildRestoresTheForeignKeys(t *testing.T) {
	t.Parallel()
	const query = `SELECT array_agg(conname || pg_get_constraintdef(oid) ORDER BY conname) FROM pg_constraint WHERE contype = 'f'`
	expected := apitest.QueryValue[[]string](apitest.StartServer(t), query)

	server, _ := buildCourse(t, 1)

	assert.Equal(t, expected, apitest.QueryValue[[]string](server, query))
}

func TestSeedDecidesTheFigures(t *testing.T) {
	t.Parallel()
	buildFigures := func(seed uint64) string {
		server, _ := buildCourse(t, seed)
		return apitest.QueryValue[string](server, `SELECT concat_ws(' ',
			(SELECT sum(balance_minor) FROM student_balances), (SELECT sum(score) FROM grades), (SELECT sum(amount_minor) FROM salary_payouts))`)
	}
	expected := buildFigures(1)

	assert.Equal(t, expected, buildFigures(1))
	assert.NotEqual(t, expected, buildFigures(2))
}

func TestServerContinuesTheGeneratedLedger(t *testing.T) {
	t.Parallel()
	server, course := buildCourse(t, 1)
	admin := server.SignInWithGoogle(course.Admin.Email, course.Admin.Name)
	admin.CourseID = course.ID.String()

	server.RunJobsAt("2027-04-01T08:00:00Z")
	admin.Post("/payments", api.PaymentInput{
		ClientID: apitest.GenerateClientID(), StudentID: course.StudentIDs[0], AmountMinor: 5000, Method: api.PaymentMethodCash,
	}).RequireSuccess()

	server.RequireConsistentLedger()
}
