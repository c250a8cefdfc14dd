package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/report/reporttest"
)

// createSalaryFixture returns March, in which Omar also substituted in Algebra and was overpaid.
func createSalaryFixture(t *testing.T) (fixture, api.SalaryList) {
	t.Helper()
	f := createFixture(t)
	f.recordMarchPayments()
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.biology, TeacherID: f.omar.ID, Date: "2027-03-02"})
	f.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.algebra, TeacherID: f.omar.ID, Date: "2027-03-03"})
	f.recordPayout(f.nora.ID, 1500)
	f.recordPayout(f.omar.ID, 6000)
	f.Admin.Post("/payouts/"+f.recordPayout(f.nora.ID, 900).String()+"/void", apitest.JSON{"reason": "Twice"}).RequireSuccess()
	return f, apitest.Decode[api.SalaryList](f.Admin.Get("/salaries?month=2027-03"))
}

func (f fixture) recordPayout(membershipID uuid.UUID, amountMinor int64) uuid.UUID {
	return apitest.Decode[api.SalaryPayout](f.Admin.Post("/payouts", api.SalaryPayoutInput{
		ClientID: apitest.GenerateClientID(), MembershipID: membershipID, Month: apitest.ParseMonth("2027-03"), AmountMinor: amountMinor,
		Method: api.PaymentMethodCash, PaidOn: apitest.ParseDate("2027-03-05"), IsOverrideConfirmed: true,
	})).ID
}

func requestPayslip(caller, teacher *apitest.Member) *apitest.Response {
	return caller.Post("/salaries/"+teacher.ID.String()+"/payslip", apitest.JSON{"format": "pdf", "month": "2027-03"})
}

func TestSalariesFilesListEveryTeacherAndTheScreensTotals(t *testing.T) {
	t.Parallel()
	f, salaries := createSalaryFixture(t)

	selectMarch(api.ReportTypeSalaries).assertTable(t, f.Admin, "Salaries", [][]string{
		{"March 2027", "Nora", "40% of collected fees", "0", "$100.00", "$40.00", "$15.00", "$25.00", "$0.00"},
		{"March 2027", "Omar", "$25.00 per lesson", "2", "$70.50", "$50.00", "$60.00", "$0.00", "$10.00"},
		{"Total", "2", "$170.50", formatAmount(salaries.EarnedMinor), formatAmount(salaries.PaidMinor), formatAmount(salaries.RemainingMinor), "$10.00"},
	})
}

func TestSalariesFilesMarkAVoidedPayoutAndDoNotCountIt(t *testing.T) {
	t.Parallel()
	f, salaries := createSalaryFixture(t)

	selectMarch(api.ReportTypeSalaries).assertTable(t, f.Admin, "Payouts", [][]string{
		{"5 Mar 2027", "Nora", "March 2027", "Cash", "Ada Admin", "$15.00"},
		{"5 Mar 2027", "Omar", "March 2027", "Cash", "Ada Admin", "$60.00"},
		{"5 Mar 2027", "Nora", "March 2027", "Cash", "Ada Admin", "Voided: Twice", "$9.00"},
		{"Total", formatAmount(salaries.PaidMinor)},
	})
}

func TestSalariesOfAGroupHoldOnlyItsPart(t *testing.T) {
	t.Parallel()
	f, _ := createSalaryFixture(t)

	selectMarch(api.ReportTypeSalaries).withGroup(f.algebra).assertTable(t, f.Admin, "Salaries", [][]string{
		{"March 2027", "Nora", "40% of collected fees", "0", "$100.00", "$40.00"},
		{"March 2027", "Omar", "$25.00 per lesson", "1", "$0.00", "$25.00"},
		{"Total", "1", "$100.00", "$65.00"},
	})
}

func TestSalariesOfTheGroupsAddUpToARoundedSalary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	chemistry := f.CreateGroup(apitest.GroupFixture{Name: "Chemistry", FeeMinor: 1004, Shares: map[uuid.UUID]int{f.nora.ID: 10000}})
	dana := f.CreateEnrolledStudent("Dana", chemistry, "2027-03-01")
	f.RecordPayment(dana, 1004)
	f.RecordPayment(f.bella, 1004)
	march := selectMarch(api.ReportTypeSalaries)

	actual := march.withGroup(f.algebra).getFigures(f.Admin)["Earned"] + march.withGroup(chemistry).getFigures(f.Admin)["Earned"]

	assert.Equal(t, int64(803), actual)
}

func TestPayslipHasTotalsPerGroupAndThePayouts(t *testing.T) {
	t.Parallel()
	f, _ := createSalaryFixture(t)

	actual := reporttest.ReadPDF(t, requestPayslip(f.Admin, f.omar).Body)

	assert.Subset(t, actual, [][]string{
		{"Omar · March 2027"}, {"Overpaid"}, {"$25.00 per lesson"},
		{"Algebra", "1", "$25.00"}, {"Biology", "1", "$25.00"}, {"Total", "2", "$50.00"},
		{"5 Mar 2027", "Cash", "$60.00"},
	})
}

func TestATeachersOwnPayslipNamesNoStudent(t *testing.T) {
	t.Parallel()
	f, _ := createSalaryFixture(t)

	actual := reporttest.ReadPDF(t, requestPayslip(f.nora, f.nora).Body).Text()

	assert.Contains(t, actual, "Algebra 0 $100.00 $40.00")
	assert.NotContains(t, actual, "Adam")
}

func TestATeacherCannotExportAColleaguesPayslip(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	requestPayslip(f.nora, f.omar).RequireProblem(http.StatusNotFound)
}
