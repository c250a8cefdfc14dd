package report_test

import (
	"mime"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/report/reporttest"
)

var marchPayments = selectMarch(api.ReportTypePayments)

func TestAnEmptyPeriodSaysSo(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	for reportType, expected := range map[api.ReportType]string{
		api.ReportTypeAttendance: "No finished lessons in this period.",
		api.ReportTypePayments:   "No payments in this period.",
		api.ReportTypeDebts:      "No debts in this period.",
		api.ReportTypeSalaries:   "No salaries in this period.",
		api.ReportTypeGrades:     "No grades or exam results in this period.",
	} {
		march := selectMarch(reportType)
		assert.Empty(t, march.getPreview(course.Admin).Sections)
		assert.Contains(t, reporttest.ReadPDF(t, march.exportFile(course.Admin, api.DocumentFormatPdf)), []string{expected})
		workbook := march.exportFile(course.Admin, api.DocumentFormatXlsx)
		assert.Contains(t, reporttest.ReadSheet(t, workbook, reporttest.OpenWorkbook(t, workbook).GetSheetName(0)), []string{expected})
	}
}

func TestAFileIsNamedAfterItsReport(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{Name: "Şəms \"School\"\r\n🎓"})
	groupID := course.CreateGroup(apitest.GroupFixture{Name: "A1/A2"})

	response := marchPayments.withGroup(groupID).requestFile(course.Admin, api.DocumentFormatPdf)

	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, "Payments - A1 A2 - 2027-03 - Şəms School.pdf", parameters["filename"])
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestAPDFPrintsAmountsInTheCoursesCurrencyAndTheDevicesLocale(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{Currency: "AZN"})
	course.RecordPayment(course.CreateStudent("Şagird Əİı"), 120050)

	response := course.Admin.Post("/reports/payments", apitest.JSON{"format": "pdf", "locale": "az-AZ", "from": "2027-03-01", "to": "2027-03-31"})

	assert.Contains(t, reporttest.ReadPDF(t, response.Body).Text(), "Şagird Əİı Payment Cash Ada Admin 1.200,50\u00a0₼")
}

func TestAScriptThatThePDFLacksIsRefusedWithExcelOffered(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.RecordPayment(course.CreateStudent("王小明"), 1000)

	actual := marchPayments.requestFile(course.Admin, api.DocumentFormatPdf).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "pdf_unsupported_script", actual.Code)
	assert.Equal(t, "A PDF can't show the letters in “王小明”. The Excel file shows them correctly.", actual.Title)
}

// insertPayments adds payments in bulk. They have no split, which only a group's report reads.
func insertPayments(course *apitest.Course, paymentCount int) {
	course.Exec(`
		INSERT INTO payments (course_id, kind, client_id, request_hash, receipt_number, student_id, amount_minor,
			method, paid_on, received_by, is_split_manual, created_at)
		SELECT $1, 'payment', number, '', number, $2, 100, 'cash', '2027-03-01', $3, false, $4
		FROM generate_series(1, $5::integer) AS number`,
		course.ID, course.CreateStudent("Adam"), course.Admin.ID, course.Clock.Now(), paymentCount)
}

func TestAReportPastThePDFLimitIsRefusedWithHowToNarrowIt(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	insertPayments(course, 20001)

	actual := marchPayments.requestFile(course.Admin, api.DocumentFormatPdf).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "report_too_large", actual.Code)
	assert.Equal(t, "A PDF holds up to 20,000 rows, and this report needs 20,001. Choose a shorter period or one group, or export as Excel.", actual.Title)
}

func TestConcurrentExportsAllHaveEveryRow(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	insertPayments(course, 300)

	responses := make([]*apitest.Response, 12)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = marchPayments.requestFile(course.Admin, api.DocumentFormatXlsx) })
	}
	requests.Wait()

	const headerAndTotalsRowCount = 2
	for _, response := range responses {
		assert.Len(t, reporttest.ReadSheet(t, response.Body, "Payments"), 300+headerAndTotalsRowCount)
	}
}

func TestAnInvalidPeriodIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	for invalid, expectedField := range map[selection]string{
		{reportType: api.ReportTypePayments}:                                       "from",
		{reportType: api.ReportTypeDebts, from: "2027-03-01"}:                      "to",
		{reportType: api.ReportTypePayments, from: "2027-03-02", to: "2027-03-01"}: "to",
	} {
		actual := invalid.requestFile(course.Admin, api.DocumentFormatPdf).RequireProblem(http.StatusUnprocessableEntity)
		assert.Equal(t, expectedField, actual.Errors[0].Field)
	}
}

func TestTheChartsUnitFollowsTheLengthOfThePeriod(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	for _, testCase := range []struct {
		from, to, expectedTitle string
		expectedBarCount        int
	}{
		{"2027-03-01", "2027-03-31", "Received by day", 31},
		{"2027-01-01", "2027-03-31", "Received by week", 14},
		{"2026-11-15", "2027-10-01", "Received by month", 12},
		{"2000-01-01", "2099-12-31", "Received by year", 100},
	} {
		actual := selection{reportType: api.ReportTypePayments, from: testCase.from, to: testCase.to}.getPreview(course.Admin).Chart
		assert.Equal(t, testCase.expectedTitle, actual.Title)
		assert.Len(t, actual.Bars, testCase.expectedBarCount)
	}
}

func TestATeacherCannotRunAMoneyReport(t *testing.T) {
	t.Parallel()
	teacher := apitest.CreateTestCourse(t).CreateTeacher("Nora")

	for _, reportType := range []api.ReportType{api.ReportTypePayments, api.ReportTypeDebts, api.ReportTypeSalaries} {
		selectMarch(reportType).requestPreview(teacher).RequireProblem(http.StatusForbidden)
		selectMarch(reportType).requestFile(teacher, api.DocumentFormatXlsx).RequireProblem(http.StatusForbidden)
	}
}

func TestAReportHoldsNothingOfAnotherCourse(t *testing.T) {
	t.Parallel()
	f := createJournalFixture(t)
	f.recordMarchPayments()
	otherAdmin := f.CreateCourse(api.CourseInput{}).Admin

	for _, reportType := range []api.ReportType{"attendance", "payments", "debts", "salaries", "grades"} {
		assert.Empty(t, selectMarch(reportType).getPreview(otherAdmin).Sections)
		selectMarch(reportType).withGroup(f.algebra).requestPreview(otherAdmin).RequireProblem(http.StatusNotFound)
	}
}
