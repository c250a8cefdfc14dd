package portal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/calendar"
)

func TestHomeShowsBalanceAndUnpaidMonths(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordPayment(fixture.childID, 4000, "")

	home := fixture.getHome()

	assert.Equal(t, int64(5000), home.BalanceMinor)
	assert.Equal(t, []calendar.Month{apitest.ParseMonth("2027-03")}, home.UnpaidMonths)
}

func TestStatementAgreesWithAdminsStatement(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordPayment(fixture.childID, 4000, "")

	actual := apitest.Decode[api.PortalStatement](fixture.parent.Get(fixture.childPath + "/statement"))

	expected := apitest.Decode[api.PortalStatement](fixture.Admin.Get("/students/" + fixture.childID.String() + "/statement"))
	require.Len(t, actual.Entries, 2)
	assert.Equal(t, expected.Entries, actual.Entries)
	assert.Equal(t, expected.BalanceMinor, actual.BalanceMinor)
}

func TestReceiptShowsWhatPaymentSettledAndItsCredit(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	paymentID := fixture.recordPayment(fixture.childID, 10_000, "")

	receipt := apitest.Decode[api.PortalReceipt](fixture.parent.Get("/portal/receipts/" + paymentID.String()))

	require.Len(t, receipt.Allocations, 1)
	assert.Equal(t, int64(9000), receipt.Allocations[0].AmountMinor)
	assert.Equal(t, int64(1000), receipt.CreditMinor)
}

func TestReceiptOfVoidedPaymentSaysSo(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	paymentID := fixture.recordPayment(fixture.childID, 9000, "").String()
	fixture.Admin.Post("/payments/"+paymentID+"/void", apitest.JSON{"reason": "Wrong student"}).RequireSuccess()

	assert.NotNil(t, apitest.Decode[api.PortalReceipt](fixture.parent.Get("/portal/receipts/"+paymentID)).Void)
}
