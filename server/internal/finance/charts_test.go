package finance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestChartHasSixMonthsOfChargedAndCollected(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 20000)
	course.RunJobsAt("2027-04-01T08:00:00Z")
	course.RecordRefund(course.studentID, 2000)

	actual := apitest.Decode[api.FinanceCharts](course.Admin.Get("/finance/charts?month=2027-04")).Months

	expected := []api.FinanceMonth{
		{Month: apitest.ParseMonth("2026-11")},
		{Month: apitest.ParseMonth("2026-12")},
		{Month: apitest.ParseMonth("2027-01")},
		{Month: apitest.ParseMonth("2027-02")},
		{Month: apitest.ParseMonth("2027-03"), ChargedMinor: 9000, CollectedMinor: 20000},
		{Month: apitest.ParseMonth("2027-04"), ChargedMinor: 9000, CollectedMinor: -2000},
	}
	assert.Equal(t, expected, actual)
}

func TestMoneyWithoutGroupHasItsOwnChartRow(t *testing.T) {
	t.Parallel()
	course := createFixture(t)
	course.RecordPayment(course.studentID, 4000)
	course.RecordPayment(course.CreateStudent("Bella"), 1500)

	actual := apitest.Decode[api.FinanceCharts](course.Admin.Get("/finance/charts?month=2027-03")).Groups

	expected := []api.FinanceGroup{
		{Group: &api.NamedReference{ID: course.groupID, Name: "Algebra"}, ChargedMinor: 9000, CollectedMinor: 4000},
		{CollectedMinor: 1500},
	}
	assert.Equal(t, expected, actual)
}
