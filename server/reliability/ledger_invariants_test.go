package reliability_test

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
	"classtally/server/internal/money"
)

// Check runs after every operation.
func (m *ledgerMachine) Check(t *rapid.T) {
	violations, err := billing.VerifyLedger(t.Context(), m.course.DB)
	require.NoError(t, err)
	require.Empty(t, violations)
	require.Zero(t, m.countSplitsApartFromTheirCharges(), "a default split differs from its charges' shares by more than rounding")
	require.Zero(t, m.countNegativeSplitLines())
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
	collectedMinor, outstandingMinor := m.sumSalaries(t)
	require.Equal(t, netPaidMinor, collectedMinor+courseMinor)
	require.Equal(t, outstandingMinor, dashboard.Salaries.AmountMinor)

	today := m.getToday()
	cashier := call[api.CashEntryList](t, m, http.MethodGet, fmt.Sprintf("/payments?from=%s&to=%s", today.Month().FirstDay(), today), nil)
	require.Equal(t, cashier.Totals.NetMinor, dashboard.Cash.MonthMinor)
}

// sumSalaries adds up the Salaries screen of every month in which a payment may be dated.
func (m *ledgerMachine) sumSalaries(t *rapid.T) (collectedMinor, outstandingMinor int64) {
	earnedByTeacher := map[uuid.UUID]int64{}
	for month := apitest.ParseMonth("2027-02"); !month.After(m.getToday().Month()); month = month.AddMonths(1) {
		for _, salary := range call[api.SalaryList](t, m, http.MethodGet, fmt.Sprint("/salaries?month=", month), nil).Items {
			require.Equal(t, money.ApplyRate(*salary.CollectedMinor, salaryRate), salary.EarnedMinor)
			collectedMinor += *salary.CollectedMinor
			earnedByTeacher[salary.Teacher.ID] += salary.EarnedMinor
		}
	}
	for _, earnedMinor := range earnedByTeacher {
		outstandingMinor += max(earnedMinor, 0)
	}
	return collectedMinor, outstandingMinor
}

func (m *ledgerMachine) querySum(query string) int64 {
	return apitest.QueryValue[int64](m.course.Server, "SELECT coalesce(("+query+"), 0)::bigint")
}
