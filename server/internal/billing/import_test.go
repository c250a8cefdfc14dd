package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
)

func (f *fixture) importRows(balanceIncludesCurrentMonth bool, rows ...billing.ImportRow) {
	f.t.Helper()
	ctx := f.t.Context()
	admin := access.Member{ID: f.Admin.ID, Course: access.Course{ID: f.ID, Location: time.UTC}}
	require.NoError(f.t, f.DB.RunInTransaction(ctx, func(queries *store.Queries) error {
		ledger, err := billing.Begin(ctx, queries, admin, f.Clock.Now())
		if err != nil {
			return err
		}
		if err := ledger.ImportRows(ctx, rows, balanceIncludesCurrentMonth); err != nil {
			return err
		}
		return ledger.Finish(ctx)
	}))
}

func TestOpeningDebtIsDatedTheMonthBeforeBillingStarts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.advanceTo("2027-03-20")

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: 5000})

	assert.Equal(t, amounts{"2027-02": 5000, "2027-03": 9000}, f.getCharged())
}

func TestOpeningDebtThatIncludesThisMonthIsNotChargedTwice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(true, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: 5000})
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-03": 5000, "2027-04": 9000}, f.getCharged())
}

func TestOpeningCreditSettlesChargesButStaysWithTheCourse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, GroupID: new(f.createGroup(9000, 7000)), OpeningBalanceMinor: -5000})

	assert.Equal(t, amounts{"2027-03": 4000}, f.getUnpaid())
	assert.Equal(t, amounts{"course": 5000}, f.getCollected("2027-03"))
}

func TestSplitOfAnOpeningCreditCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importRows(false, billing.ImportRow{StudentID: f.studentID, OpeningBalanceMinor: -5000})
	paymentID := apitest.QueryValue[uuid.UUID](f.Server, "SELECT id FROM payments")

	response := f.Admin.Put(buildPath("payments", paymentID, "split"), api.PaymentSplitInput{Splits: f.buildSplit(3000, 2000)})

	assert.Equal(t, "opening_credit", response.RequireProblem(http.StatusConflict).Code)
}

func TestOpeningCreditTakesNoReceiptNumber(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importRows(false, billing.ImportRow{StudentID: f.studentID, OpeningBalanceMinor: -5000})

	assert.Equal(t, int64(1), f.recordPayment(100).ReceiptNumber)
}
