package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// recordMarchPayments has Adam overpay and get a refund, Bella's payment voided and Caleb pay a part.
func (f fixture) recordMarchPayments() {
	f.RecordPayment(f.adam, 18000)
	f.VoidPayment(f.RecordPayment(f.bella, 10000).ID)
	f.SetTime("2027-03-05T08:00:00Z")
	f.Admin.Post("/payments", apitest.JSON{
		"clientId": apitest.GenerateClientID(), "studentId": f.caleb, "amountMinor": 2050, "method": "card", "note": "=2+3",
	}).RequireSuccess()
	f.RecordRefund(f.adam, 3000)
}

func (f fixture) getMarchCashTotals() api.CashTotals {
	return apitest.Decode[api.CashEntryList](f.Admin.Get("/payments?from=2027-03-01&to=2027-03-31")).Totals
}

func (f fixture) getAlgebraCollectedMinor(t *testing.T, month string) int64 {
	t.Helper()
	for _, total := range apitest.Decode[api.FinanceCharts](f.Admin.Get("/finance/charts?month=" + month)).Groups {
		if total.Group != nil && total.Group.ID == f.algebra {
			return total.CollectedMinor
		}
	}
	require.FailNow(t, "the finance charts have no row for Algebra")
	return 0
}

func TestPaymentsFilesListEveryRecordAndTheCashiersTotal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordMarchPayments()

	selectMarch(api.ReportTypePayments).assertTable(t, f.Admin, "Payments", [][]string{
		{"1 Mar 2027", "1", "Adam", "Payment", "Cash", "Ada Admin", "$180.00"},
		{"1 Mar 2027", "2", "Bella", "Payment", "Cash", "Ada Admin", "Voided: Entered by mistake", "$100.00"},
		{"5 Mar 2027", "3", "Caleb", "Payment", "Card", "Ada Admin", "=2+3", "$20.50"},
		{"5 Mar 2027", "Adam", "Refund", "Cash", "Ada Admin", "-$30.00"},
		{"Total", formatAmount(f.getMarchCashTotals().NetMinor)},
	})
}

func TestPaymentsFiguresAgreeWithTheCashier(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordMarchPayments()
	totals := f.getMarchCashTotals()
	expected := map[string]int64{"Received, less refunds": totals.NetMinor, "Payments": int64(totals.PaymentCount), "Refunds": -totals.RefundedMinor}
	for _, total := range totals.Methods {
		expected[map[api.PaymentMethod]string{"cash": "Cash", "card": "Card", "transfer": "Transfer"}[total.Method]] = total.NetMinor
	}

	assert.Equal(t, expected, selectMarch(api.ReportTypePayments).getFigures(f.Admin))
}

func TestPaymentsOfAGroupHoldOnlyItsPart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordMarchPayments()

	selectMarch(api.ReportTypePayments).withGroup(f.algebra).assertTable(t, f.Admin, "Payments", [][]string{
		{"1 Mar 2027", "1", "Adam", "Payment", "Cash", "Ada Admin", "$120.00"},
		{"1 Mar 2027", "2", "Bella", "Payment", "Cash", "Ada Admin", "Voided: Entered by mistake", "$100.00"},
		{"5 Mar 2027", "1", "Adam", "Refund", "Cash", "Ada Admin", "-$20.00"},
		{"Total", formatAmount(f.getAlgebraCollectedMinor(t, "2027-03"))},
	})
}

func TestPaymentsOfAGroupShowMoneyThatFollowedACharge(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.RecordPayment(f.caleb, 8000)
	f.SetTime("2027-03-31T08:00:00Z")
	f.Admin.Post("/charges", apitest.JSON{
		"clientId": apitest.GenerateClientID(), "studentId": f.caleb, "groupId": f.algebra, "description": "Books", "amountMinor": 3000,
	}).RequireSuccess()

	selectMarch(api.ReportTypePayments).withGroup(f.algebra).assertTable(t, f.Admin, "Payments", [][]string{
		{"31 Mar 2027", "1", "Caleb", "Moved", "Cash", "Ada Admin", "$30.00"},
		{"Total", formatAmount(f.getAlgebraCollectedMinor(t, "2027-03"))},
	})
}

func TestPaymentsPeriodIncludesBothEndsOnly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for day, amountMinor := range map[string]int64{"01": 1, "02": 10, "03": 100, "04": 1000} {
		f.SetTime("2027-03-" + day + "T08:00:00Z")
		f.RecordPayment(f.bella, amountMinor)
	}

	actual := selection{reportType: api.ReportTypePayments, from: "2027-03-02", to: "2027-03-03"}.getFigures(f.Admin)

	assert.Equal(t, int64(110), actual["Cash"])
}

func TestPreviewHasTheFirstRowsAndTheTotalOfAll(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 7 {
		f.RecordPayment(f.bella, 1000)
	}

	actual := selectMarch(api.ReportTypePayments).getPreview(f.Admin).Sections[0]

	assert.Len(t, actual.Rows, 5)
	assert.Equal(t, 7, actual.RowCount)
	assert.Equal(t, int64(7000), actual.Total.Number)
}

func TestPreviewMarksAVoidedPayment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordMarchPayments()
	expected := api.ReportPreviewRow{
		Title: "Bella", Details: []string{"1 Mar 2027", "Payment", "Cash"}, IsVoided: true,
		Result: api.ReportValue{Kind: api.ReportValueKindAmount, Number: 10000, Tone: api.ReportToneNeutral},
	}

	assert.Equal(t, expected, selectMarch(api.ReportTypePayments).getPreview(f.Admin).Sections[0].Rows[1])
}
