package statement_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// fixture is a student with a 10% discount who joined a Tuesday and Thursday group, with a fee of
// 100, on 1 March.
type fixture struct {
	*apitest.Course
	student api.StudentDetail
	path    string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{Name: "IELTS", FeeMinor: 10000, Weekdays: []int{2, 4}})
	student := apitest.Decode[api.StudentDetail](course.Admin.Post("/students", apitest.JSON{
		"fullName": "Adam", "discountBasisPoints": 1000, "joins": []apitest.JSON{{"groupId": groupID, "startDate": "2027-03-01"}},
	}))
	return fixture{Course: course, student: student, path: "/students/" + student.ID.String()}
}

func (f fixture) getStatement() api.Statement {
	return apitest.Decode[api.Statement](f.Admin.Get(f.path + "/statement"))
}

func (f fixture) recordMoney(path string, amountMinor int64) {
	f.Admin.Post(path, apitest.JSON{
		"clientId": apitest.GenerateClientID(), "studentId": f.student.ID, "amountMinor": amountMinor, "method": "cash",
	}).RequireSuccess()
}

func describeEntries(statement api.Statement) []string {
	descriptions := make([]string, len(statement.Entries))
	for index, entry := range statement.Entries {
		descriptions[index] = fmt.Sprintf("%s %s %d = %d", entry.Date, entry.Kind, entry.AmountMinor, entry.BalanceMinor)
	}
	return descriptions
}

func TestEntriesAreNewestFirstWithARunningBalance(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordMoney("/payments", 12000)
	fixture.SetTime("2027-03-02T08:00:00Z")
	fixture.recordMoney("/refunds", 1000)
	fixture.RunJobsAt("2027-04-01T08:00:00Z")

	statement := fixture.getStatement()

	assert.Equal(t, []string{
		"2027-04-01 charge 9000 = 7000",
		"2027-03-02 refund 1000 = -2000",
		"2027-03-01 payment -12000 = -3000",
		"2027-03-01 charge 9000 = 9000",
	}, describeEntries(statement))
	assert.Equal(t, []int64{18000, 12000, 1000}, []int64{statement.ChargedMinor, statement.PaidMinor, statement.RefundedMinor})
	assert.Equal(t, apitest.Decode[api.StudentDetail](fixture.Admin.Get(fixture.path)).BalanceMinor, statement.BalanceMinor)
}

func TestVoidedPaymentStaysVisibleAndMovesNoBalance(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.recordMoney("/payments", 9000)
	paymentID := fixture.getStatement().Entries[0].RecordID

	fixture.Admin.Post("/payments/"+paymentID.String()+"/void", apitest.JSON{"reason": "Wrong student"}).RequireSuccess()

	actual := fixture.getStatement().Entries[0]
	assert.True(t, actual.IsVoided)
	assert.Equal(t, int64(9000), actual.BalanceMinor)
	assert.Equal(t, new("Wrong student"), actual.Note)
}

func TestChargeCarriesItsBreakdown(t *testing.T) {
	t.Parallel()
	actual := createFixture(t).getStatement().Entries[0]

	assert.Equal(t, "IELTS", actual.Title)
	assert.Equal(t, &api.ChargeBreakdown{FeeMinor: 10000, DiscountBasisPoints: 1000}, actual.Breakdown)
}

func TestRecomputedChargeExplainsEachAmountWithItsOwnBreakdown(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	fixture.Admin.Post("/enrollments/"+fixture.student.Enrollments[0].ID.String()+"/end", apitest.JSON{"endDate": "2027-03-09"}).RequireSuccess()

	entries := fixture.getStatement().Entries
	assert.Equal(t, &api.StatementAdjustment{Kind: api.ChargeAdjustmentKindEnrollmentChange, AmountBeforeMinor: 9000, AmountAfterMinor: 3000}, entries[0].Adjustment)
	assert.Equal(t, &api.ChargeProration{Unit: api.ChargeProrationUnitLessons, Count: 3, Total: 9}, entries[0].Breakdown.Proration)
	assert.Equal(t, &api.ChargeBreakdown{FeeMinor: 10000, DiscountBasisPoints: 1000}, entries[1].Breakdown)
}

func TestFrozenMonthIsAnAdjustmentWhenChargedAndAFreezeOtherwise(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	for _, month := range []string{"2027-03", "2027-04"} {
		fixture.Admin.Post(fixture.path+"/freeze", apitest.JSON{"month": month}).RequireSuccess()
	}

	assert.Equal(t, []string{
		"2027-04-01 freeze 0 = 0",
		"2027-03-01 adjustment -9000 = 0",
		"2027-03-01 charge 9000 = 9000",
	}, describeEntries(fixture.getStatement()))
}

func TestStudentOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	fixture.CreateCourse(api.CourseInput{}).Admin.Get(fixture.path + "/statement").RequireProblem(http.StatusNotFound)
}
