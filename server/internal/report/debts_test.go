package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var allDebts = selection{reportType: api.ReportTypeDebts}

// createDebtFixture returns April, in which Bella is frozen and still owes for March.
func createDebtFixture(t *testing.T) (fixture, api.DebtList) {
	t.Helper()
	f := createFixture(t)
	f.recordMarchPayments()
	f.FreezeMonth(f.bella, "2027-04")
	f.RunJobsAt("2027-04-01T08:00:00Z")
	return f, apitest.Decode[api.DebtList](f.Admin.Get("/debts"))
}

func TestDebtsFilesListEveryUnpaidChargeAndTheScreensTotal(t *testing.T) {
	t.Parallel()
	f, debts := createDebtFixture(t)

	allDebts.assertTable(t, f.Admin, "Debts by month", [][]string{
		{"March 2027", "Caleb", "Biology", "Omar", "$50.00", "$20.50", "$29.50"},
		{"April 2027", "Adam", "Algebra", "Nora", "$100.00", "$0.00", "$100.00"},
		{"April 2027", "Adam", "Biology", "Omar", "$50.00", "$0.00", "$50.00"},
		{"April 2027", "Caleb", "Biology", "Omar", "$50.00", "$0.00", "$50.00"},
		{"Total", "$250.00", "$20.50", formatAmount(debts.MonthlyMinor)},
	})
}

func TestCarriedDebtHasItsOwnSection(t *testing.T) {
	t.Parallel()
	f, debts := createDebtFixture(t)

	allDebts.assertTable(t, f.Admin, "Carried from frozen months", [][]string{
		{"March 2027", "Bella", "Algebra", "Nora", "$100.00", "$0.00", "$100.00"},
		{"Total", "$100.00", "$0.00", formatAmount(debts.CarriedMinor)},
	})
}

func TestDebtsFiguresAgreeWithTheDebtsScreen(t *testing.T) {
	t.Parallel()
	f, debts := createDebtFixture(t)
	expected := map[string]int64{
		"Total debt": debts.TotalMinor, "By month": debts.MonthlyMinor, "Carried": debts.CarriedMinor, "Students": int64(debts.StudentCount),
	}

	assert.Equal(t, expected, allDebts.getFigures(f.Admin))
}

func TestDebtsOfAGroupHoldOnlyItsCharges(t *testing.T) {
	t.Parallel()
	f, _ := createDebtFixture(t)

	allDebts.withGroup(f.algebra).assertTable(t, f.Admin, "Debts by month", [][]string{
		{"April 2027", "Adam", "Algebra", "Nora", "$100.00", "$0.00", "$100.00"},
		{"Total", "$100.00", "$0.00", "$100.00"},
	})
}

func TestDebtsCoverTheWholeMonthsOfThePeriod(t *testing.T) {
	t.Parallel()
	f, _ := createDebtFixture(t)

	actual := selection{reportType: api.ReportTypeDebts, from: "2027-03-10", to: "2027-03-12"}.getPreview(f.Admin)

	assert.Equal(t, []string{"March 2027", "All groups"}, actual.Scope)
	assert.Equal(t, int64(12950), actual.Figures[0].Value.Number)
}
