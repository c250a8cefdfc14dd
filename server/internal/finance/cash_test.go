package finance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/collection"
)

const marchQuery = "from=2027-03-01&to=2027-03-31"

func getEntryAmount(entry api.CashEntry) int64 { return entry.AmountMinor }

func TestMethodTotalsAreNetOfRefunds(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.recordPaymentAs(course.Admin, api.PaymentMethodCash, 10000)
	course.recordPaymentAs(course.Admin, api.PaymentMethodCard, 2000)
	course.RecordRefund(course.studentID, 2500)

	actual := course.listPayments(marchQuery).Totals

	expected := []api.CashMethodTotal{{Method: "cash", NetMinor: 7500}, {Method: "card", NetMinor: 2000}, {Method: "transfer"}}
	assert.Equal(t, expected, actual.Methods)
	assert.EqualValues(t, 9500, actual.NetMinor)
	assert.EqualValues(t, 2500, actual.RefundedMinor)
}

func TestRefundCountsAgainstWhoHandedItOver(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	receiver := course.CreateAdmin("Bea")
	course.recordPaymentAs(receiver, api.PaymentMethodCash, 10000)
	course.recordPaymentAs(receiver, api.PaymentMethodCard, 2000)
	course.RecordRefund(course.studentID, 1000)

	actual := course.listPayments(marchQuery).Totals.Receivers

	expected := []api.CashReceiverTotal{
		{
			Receiver: api.NamedReference{ID: course.Admin.ID, Name: "Ada Admin"}, NetMinor: -1000,
			Methods: []api.CashMethodTotal{{Method: "cash", NetMinor: -1000}},
		},
		{
			Receiver: api.NamedReference{ID: receiver.ID, Name: "Bea"}, NetMinor: 12000,
			Methods: []api.CashMethodTotal{{Method: "cash", NetMinor: 10000}, {Method: "card", NetMinor: 2000}},
		},
	}
	assert.Equal(t, expected, actual)
}

func TestVoidedPaymentIsListedAndNotCounted(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.VoidPayment(course.RecordPayment(course.studentID, 9000).ID)

	actual := course.listPayments(marchQuery)

	require.Len(t, actual.Items, 1)
	assert.True(t, actual.Items[0].IsVoided)
	assert.Zero(t, actual.Totals.NetMinor)
	assert.Zero(t, actual.Totals.PaymentCount)
}

func TestRefundIsListedOnItsOwnDate(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 12000)
	course.SetTime("2027-03-02T08:00:00Z")
	course.RecordRefund(course.studentID, 3000)

	firstDay := course.listPayments("from=2027-03-01&to=2027-03-01")
	secondDay := course.listPayments("from=2027-03-02&to=2027-03-02")

	assert.Equal(t, []int64{12000}, collection.Map(firstDay.Items, getEntryAmount))
	assert.Equal(t, []int64{-3000}, collection.Map(secondDay.Items, getEntryAmount))
}

func TestPagesInterleavePaymentsAndRefundsNewestFirst(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 12000)
	course.RecordRefund(course.studentID, 3000)
	course.RecordPayment(course.studentID, 500)

	firstPage := course.listPayments(marchQuery + "&limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := course.listPayments(marchQuery + "&limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []int64{500, -3000}, collection.Map(firstPage.Items, getEntryAmount))
	assert.Equal(t, []int64{12000}, collection.Map(lastPage.Items, getEntryAmount))
	assert.Nil(t, lastPage.NextCursor)
}

func TestCashTotalsCoverRowsBeyondThePage(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 1000)
	course.RecordPayment(course.studentID, 2000)

	actual := course.listPayments(marchQuery + "&limit=1").Totals

	assert.EqualValues(t, 3000, actual.NetMinor)
	assert.Equal(t, 2, actual.PaymentCount)
}

func TestReversedOrLongPeriodIsRefused(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	for _, query := range []string{"from=2027-03-02&to=2027-03-01", "from=2027-03-01&to=2027-04-01"} {
		actual := course.Admin.Get("/payments?" + query).RequireProblem(http.StatusUnprocessableEntity)

		assert.Equal(t, []api.FieldError{{Field: "to", Message: "Choose a period of 1 to 31 days"}}, actual.Errors)
	}
}
