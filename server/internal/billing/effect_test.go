package billing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

// createPaidMonth leaves the student with a charge of 90 at 70/30 that one payment settles.
func createPaidMonth(t *testing.T) (*fixture, api.PaymentRecord) {
	t.Helper()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 7000)
	return f, f.recordPayment(9000)
}

func TestVoidPreviewNamesEachSalaryThatChanges(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)
	f.Exec(`INSERT INTO salary_terms (course_id, membership_id, month, mode, rate_basis_points, rate_minor)
		VALUES ($1, $2, '2027-01-01', 'percent', 4000, 0), ($1, $2, '2027-04-01', 'percent', 9000, 0), ($1, $3, '2027-01-01', 'perLesson', 0, 2000)`,
		f.ID, f.teacherA, f.teacherB)
	f.advanceTo("2027-04-01")

	effect := f.postCorrection("payments", payment.ID, "void", apitest.JSON{"dryRun": true})

	march := apitest.ParseMonth("2027-03")
	assert.Equal(t, []api.LedgerTeacherChange{
		{Teacher: api.NamedReference{ID: f.teacherA, Name: "A"}, Month: march, CollectedChangeMinor: -6300, SalaryChangeMinor: -2520},
		{Teacher: api.NamedReference{ID: f.teacherB, Name: "B"}, Month: march, CollectedChangeMinor: -2700},
	}, effect.Teachers)
}

func TestVoidPreviewShowsTheChargeThatIsUnpaidAgain(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)

	effect := f.postCorrection("payments", payment.ID, "void", apitest.JSON{"dryRun": true})

	require.Len(t, effect.Charges, 1)
	assert.Equal(t, int64(9000), effect.Charges[0].PaidBeforeMinor)
	assert.Equal(t, int64(9000), effect.Charges[0].Charge.UnpaidMinor)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)
	expected := f.previewPayment(nil)

	f.postCorrection("payments", payment.ID, "void", apitest.JSON{"dryRun": true})

	assert.Equal(t, expected, f.previewPayment(nil))
}

func TestSaveHasTheEffectOfItsPreview(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)
	expected := f.postCorrection("payments", payment.ID, "void", apitest.JSON{"dryRun": true})

	actual := f.postCorrection("payments", payment.ID, "void", apitest.JSON{"reason": "Wrong student", "ledgerVersion": expected.LedgerVersion})

	assert.Equal(t, expected, actual)
}

func TestCorrectionWithAStalePreviewSavesNothing(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)
	preview := f.postCorrection("payments", payment.ID, "void", apitest.JSON{"dryRun": true})
	f.recordPayment(100)

	response := f.Admin.Post(buildPath("payments", payment.ID, "void"), apitest.JSON{"reason": "Wrong student", "ledgerVersion": preview.LedgerVersion})

	assert.Equal(t, "ledger_changed", response.RequireProblem(http.StatusConflict).Code)
	assert.Equal(t, int64(-100), f.getBalance())
}

func TestAuditLogHoldsTheReasonAndTheBalance(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)

	f.VoidPayment(payment.ID)

	actual := apitest.QueryValue[string](f.Server, `
		SELECT jsonb_build_object('summary', summary, 'reason', reason, 'balance', changes -> -1)::text
		FROM audit_logs WHERE action = 'payment.void' AND actor_membership_id = $1 AND student_id = $2`, f.Admin.ID, f.studentID)
	assert.JSONEq(t, `{"summary": "Voided receipt 1", "reason": "Entered by mistake", "balance": {
		"label": "Balance", "before": {"kind": "balance", "text": "0"}, "after": {"kind": "balance", "text": "9000"}
	}}`, actual)
}

func TestDeletingTheCourseRemovesItsLedger(t *testing.T) {
	t.Parallel()
	f, _ := createPaidMonth(t)
	f.adjustCharge(f.listCharges()[0].ID, 5000)
	f.RecordRefund(f.studentID, 1000)

	f.Admin.Post("/course/delete", apitest.JSON{"name": "Test Course"}).RequireSuccess()

	assert.Zero(t, apitest.QueryValue[int](f.Server, `SELECT (SELECT count(*) FROM charges) + (SELECT count(*) FROM payments)`))
}

func TestVerifyLedgerFindsEachCorruption(t *testing.T) {
	t.Parallel()
	statementsByRule := map[string]string{
		"student_balance":             `UPDATE student_balances SET balance_minor = 1`,
		"payment_split_total":         `UPDATE payment_splits SET active = false`,
		"charge_paid":                 `DELETE FROM allocations`,
		"credit_beside_unpaid_charge": `UPDATE charges SET paid_minor = 0; UPDATE payments SET allocated_minor = 0`,
		"charge_breakdown":            `UPDATE charges SET discount_basis_points = 1000`,
		"one_charge_per_billed_month": `UPDATE course_ledgers SET posted_month = '2027-04-01'`,
		"receipt_gap":                 `UPDATE payments SET receipt_number = 2`,
		"teacher_collected":           `DELETE FROM teacher_month_totals`,
		"group_charged":               `UPDATE group_month_totals SET charged_minor = 1`,
		"cash_received":               `UPDATE cash_month_totals SET method = 'card'`,
	}
	for expectedRule, statement := range statementsByRule {
		t.Run(expectedRule, func(t *testing.T) {
			t.Parallel()
			course := apitest.CreateTestCourse(t)
			studentID := course.CreateStudent("Sam Student")
			course.Enroll(studentID, course.CreateGroup(apitest.GroupFixture{FeeMinor: 9000}), "2027-03-01")
			course.RecordPayment(studentID, 9000)
			course.Exec(statement)

			violations, err := billing.VerifyLedger(t.Context(), course.DB)

			require.NoError(t, err)
			assert.Contains(t, fmt.Sprint(violations), expectedRule)
		})
	}
}

func TestPreviewBeforeTheJobRefersToChargesThatExist(t *testing.T) {
	t.Parallel()
	f, _ := createPaidMonth(t)
	f.SetTime("2027-04-01T00:00:01Z")

	preview := f.postCorrection("students", f.studentID, "freeze", apitest.JSON{"month": "2027-04", "dryRun": true})

	assert.Equal(t, f.listCharges()[0].ID, preview.Charges[0].Charge.ID)
}
