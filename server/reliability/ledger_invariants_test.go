package reliability_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
	"classtally/server/internal/money"
	"classtally/server/internal/report/reporttest"
)

// firstRecordMonth is the earliest month in which an operation dates a record.
var firstRecordMonth = apitest.ParseMonth("2027-01")

// Check runs after every operation.
func (m *ledgerMachine) Check(t *rapid.T) {
	violations, err := billing.VerifyLedger(t.Context(), m.course.DB)
	require.NoError(t, err)
	require.Empty(t, violations)
	require.Zero(t, m.countSplitsApartFromTheirCharges(), "a default split differs from its charges' shares by more than rounding")
	require.Zero(t, m.countNegativeSplitLines())
	require.Zero(t, m.querySum(`SELECT sum(amount_minor) FROM payment_splits WHERE kind = 'refund' AND amount_minor > 0`), "a refund credits a teacher")
}

// countSplitsApartFromTheirCharges looks at the payments that have no credit left.
func (m *ledgerMachine) countSplitsApartFromTheirCharges() int {
	return apitest.QueryValue[int](m.course.Server, `
		SELECT count(*) FROM (
			SELECT FROM (
				SELECT payment_id, membership_id, amount_minor FROM payment_splits WHERE active
				UNION ALL
				SELECT payment_id, membership_id, -allocations.amount_minor * coalesce(share_basis_points, 10000) / 10000.0
				FROM allocations JOIN charges ON charges.id = charge_id LEFT JOIN group_shares USING (share_version_id)
			) parts
			JOIN payments ON payments.id = payment_id
			WHERE NOT is_split_manual AND allocated_minor + refunded_minor = payments.amount_minor
			GROUP BY payment_id, membership_id HAVING abs(sum(parts.amount_minor)) >= 1
		) differences`)
}

func (m *ledgerMachine) countNegativeSplitLines() int {
	return apitest.QueryValue[int](m.course.Server, `
		SELECT count(*) FROM (
			SELECT FROM payment_splits WHERE active GROUP BY payment_id, membership_id, group_id HAVING sum(amount_minor) < 0
		) lines`)
}

// checkScreensAgree requires the dashboard, students, debts and salaries to show the same money.
func (m *ledgerMachine) checkScreensAgree(t *rapid.T) {
	require.NoError(t, m.course.App.Services.Billing.PostDueCharges(t.Context()))
	dashboard := call[api.Dashboard](t, m, http.MethodGet, "/dashboard", nil)
	debts := call[api.DebtList](t, m, http.MethodGet, "/debts", nil)

	var debtMinor, netPaidMinor int64
	for _, studentID := range m.studentIDs {
		balanceMinor := call[api.StudentDetail](t, m, http.MethodGet, fmt.Sprint("/students/", studentID), nil).BalanceMinor
		statement := call[api.Statement](t, m, http.MethodGet, fmt.Sprintf("/students/%s/statement", studentID), nil)
		require.Equal(t, balanceMinor, statement.BalanceMinor)
		require.Equal(t, balanceMinor, statement.ChargedMinor-statement.PaidMinor+statement.RefundedMinor)
		debtMinor += max(balanceMinor, 0)
		netPaidMinor += statement.PaidMinor - statement.RefundedMinor
	}
	require.Equal(t, debtMinor, dashboard.Debt.AmountMinor)
	require.Equal(t, debtMinor, debts.TotalMinor)
	require.Equal(t, debtMinor, debts.MonthlyMinor+debts.CarriedMinor)

	openingCreditMinor := m.querySum(`SELECT sum(amount_minor) FROM payments WHERE kind = 'openingCredit' AND voided_at IS NULL`)
	require.Equal(t, m.expectedNetCashMinor, netPaidMinor-openingCreditMinor)
	courseMinor := m.querySum(`SELECT sum(amount_minor) FROM payment_splits WHERE active AND membership_id IS NULL`)
	salaries := m.sumSalaries(t)
	require.Equal(t, netPaidMinor, salaries.collectedMinor+courseMinor)
	require.Equal(t, m.expectedPaidOutMinor, salaries.paidMinor)
	require.Equal(t, salaries.outstandingMinor, dashboard.Salaries.AmountMinor)

	today := m.getToday()
	cashier := call[api.CashEntryList](t, m, http.MethodGet, fmt.Sprintf("/payments?from=%s&to=%s", today.Month().FirstDay(), today), nil)
	require.Equal(t, cashier.Totals.NetMinor, dashboard.Cash.MonthMinor)
}

// checkExportsAgree requires the payments, debts and salaries workbooks to show the money of the screens.
func (m *ledgerMachine) checkExportsAgree(t *rapid.T) {
	payments := m.exportWorkbook(t, api.ReportTypePayments)
	m.checkColumnSum(t, payments, "Payments", "Amount", m.expectedNetCashMinor)

	debts, debtList := m.exportWorkbook(t, api.ReportTypeDebts), call[api.DebtList](t, m, http.MethodGet, "/debts", nil)
	m.checkColumnSum(t, debts, "Debts by month", "Owed", debtList.MonthlyMinor)
	m.checkColumnSum(t, debts, "Carried from frozen months", "Owed", debtList.CarriedMinor)

	salaries, totals := m.exportWorkbook(t, api.ReportTypeSalaries), m.sumSalaries(t)
	m.checkColumnSum(t, salaries, "Salaries", "Collected", totals.collectedMinor)
	m.checkColumnSum(t, salaries, "Salaries", "Earned", totals.earnedMinor)
	m.checkColumnSum(t, salaries, "Salaries", "Paid", totals.paidMinor)
	m.checkColumnSum(t, salaries, "Salaries", "Left", totals.remainingMinor)
	m.checkColumnSum(t, salaries, "Payouts", "Amount", totals.paidMinor)
}

func (m *ledgerMachine) exportWorkbook(t *rapid.T, reportType api.ReportType) []byte {
	body := apitest.JSON{"format": api.DocumentFormatXlsx, "from": firstRecordMonth.FirstDay(), "to": m.getToday()}
	workbook, isAccepted := m.attempt(t, http.MethodPost, fmt.Sprint("/reports/", reportType), body)
	require.True(t, isAccepted, "export of %s", reportType)
	return workbook
}

// checkColumnSum requires the sum of a column's rows, and its total, to equal expectedMinor.
func (m *ledgerMachine) checkColumnSum(t *rapid.T, workbook []byte, sheetName, columnTitle string, expectedMinor int64) {
	rows := reporttest.ReadSheet(m.test, workbook, sheetName)
	columnIndex := slices.Index(rows[0], columnTitle)
	require.GreaterOrEqual(t, columnIndex, 0, "sheet %s has no column %s", sheetName, columnTitle)
	var rowSumMinor, totalMinor int64
	for _, row := range rows[1:] {
		if columnIndex >= len(row) || row[columnIndex] == "" {
			continue
		}
		amountMinor, err := strconv.ParseInt(strings.NewReplacer("$", "", ",", "", ".", "").Replace(row[columnIndex]), 10, 64)
		require.NoError(t, err)
		if row[0] == "Total" {
			totalMinor = amountMinor
		} else {
			rowSumMinor += amountMinor
		}
	}
	require.Equal(t, expectedMinor, rowSumMinor, "rows of %s in sheet %s", columnTitle, sheetName)
	require.Equal(t, expectedMinor, totalMinor, "total of %s in sheet %s", columnTitle, sheetName)
}

type salaryTotals struct {
	collectedMinor, earnedMinor, paidMinor, remainingMinor, outstandingMinor int64
}

// sumSalaries adds up the Salaries screen of every month.
func (m *ledgerMachine) sumSalaries(t *rapid.T) salaryTotals {
	var totals salaryTotals
	runningTotals := map[uuid.UUID]int64{}
	for month := firstRecordMonth; !month.After(m.getToday().Month()); month = month.AddMonths(1) {
		list := call[api.SalaryList](t, m, http.MethodGet, fmt.Sprint("/salaries?month=", month), nil)
		totals.earnedMinor += list.EarnedMinor
		totals.paidMinor += list.PaidMinor
		totals.remainingMinor += list.RemainingMinor
		for _, salary := range list.Items {
			require.Equal(t, money.ApplyRate(*salary.CollectedMinor, salary.Terms.RateBasisPoints), salary.EarnedMinor)
			totals.collectedMinor += *salary.CollectedMinor
			runningTotals[salary.Teacher.ID] += salary.EarnedMinor - salary.PaidMinor
		}
	}
	for _, runningTotalMinor := range runningTotals {
		totals.outstandingMinor += max(runningTotalMinor, 0)
	}
	return totals
}

func (m *ledgerMachine) querySum(query string) int64 {
	return apitest.QueryValue[int64](m.course.Server, "SELECT coalesce(("+query+"), 0)::bigint")
}
