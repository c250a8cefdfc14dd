package billing_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/audit"
)

// getAuditedChange returns the change with label in the only audit entry of action.
func (f *fixture) getAuditedChange(action, label string) audit.Change {
	f.t.Helper()
	changes := apitest.QueryValue[[]audit.Change](f.Server, `SELECT changes FROM audit_logs WHERE action = $1`, action)
	index := slices.IndexFunc(changes, func(change audit.Change) bool { return change.Label == label })
	require.GreaterOrEqual(f.t, index, 0, "%s has no change with label %q", action, label)
	return changes[index]
}

func TestArchivingAuditsTheBalance(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(3100, 10000)

	f.archiveStudent()

	expected := audit.Change{Label: "Balance", Before: audit.Balance(3100), After: audit.Balance(100)}
	assert.Equal(t, expected, f.getAuditedChange("student.archive", "Balance"))
}

func TestDiscountChangeAuditsTheBalance(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.changeDiscount(1000, api.ChangeTimingThisMonth)

	expected := audit.Change{Label: "Balance", Before: audit.Balance(9000), After: audit.Balance(8100)}
	assert.Equal(t, expected, f.getAuditedChange("student.discount", "Balance"))
}

func TestAmountTypedForAFutureFirstMonthIsAudited(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(9000, 10000), "2027-04-20")
	input.Pricing = buildCustomPricing(2000)

	f.Admin.Post("/enrollments", input).RequireSuccess()

	assert.Equal(t, audit.Amount(2000), f.getAuditedChange("enrollment.create", "First month").After)
}

func TestAmountTypedForAFutureLastMonthIsAudited(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.postCorrection("enrollments", f.enrollInNewGroup(9000, 10000), "end", apitest.JSON{"endDate": "2027-04-10", "pricing": buildCustomPricing(0)})

	expected := audit.Change{Label: "Last month", Before: audit.Text("Prorated"), After: audit.Amount(0)}
	assert.Equal(t, expected, f.getAuditedChange("enrollment.end", "Last month"))
}

func TestFeeChangeAuditsWhatTheGroupIsCharged(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")
	f.Enroll(f.CreateStudent("Other Student"), groupID, "2027-03-01")

	f.changeGroup(groupID, 12000, 10000, api.ChangeTimingThisMonth)

	expected := audit.Change{Label: "Charged for March 2027", Before: audit.Amount(18000), After: audit.Amount(24000)}
	assert.Equal(t, expected, f.getAuditedChange("group.update", expected.Label))
}

func TestArchivingAGroupAuditsWhatItIsCharged(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(3100, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")

	f.archiveGroup(groupID)

	expected := audit.Change{Label: "Charged for March 2027", Before: audit.Amount(3100), After: audit.Amount(100)}
	assert.Equal(t, expected, f.getAuditedChange("group.archive", expected.Label))
}

func TestSplitEditThatKeepsEveryLineIsAuditedAsManual(t *testing.T) {
	t.Parallel()
	f, payment := createPaidMonth(t)

	f.Admin.Put(buildPath("payments", payment.ID, "split"), api.PaymentSplitInput{Splits: f.buildSplit(6300, 2700)}).RequireSuccess()

	expected := audit.Change{Label: "Split", Before: audit.Text("Automatic"), After: audit.Text("Manual")}
	assert.Equal(t, expected, f.getAuditedChange("payment.editSplit", "Split"))
}
