package importer_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/internal/apitest"
)

var includingThisMonth = apitest.JSON{"balanceIncludesCurrentMonth": true}

func createCourse(t testing.TB) *apitest.Course {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	course.CreateGroup(apitest.GroupFixture{Name: "English B1", FeeMinor: 10000})
	course.CreateGroup(apitest.GroupFixture{Name: "Physics 10", FeeMinor: 8000})
	return course
}

func readFixture(t testing.TB, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile("testdata/" + fileName)
	require.NoError(t, err)
	return content
}

// createUpload names every file students.xls, since only the content may decide its format.
func createUpload(t testing.TB, content []byte, options apitest.JSON) apiclient.RawBody {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "students.xls")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	if options != nil {
		encoded, err := json.Marshal(options)
		require.NoError(t, err)
		require.NoError(t, writer.WriteField("options", string(encoded)))
	}
	require.NoError(t, writer.Close())
	return apiclient.RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}

func listStudents(course *apitest.Course) []api.StudentSummary {
	return apitest.Decode[api.StudentPage](course.Admin.Get("/students")).Items
}

func listBalances(course *apitest.Course) map[string]int64 {
	balances := map[string]int64{}
	for _, student := range listStudents(course) {
		balances[student.FullName] = student.BalanceMinor
	}
	return balances
}

func TestPreviewGivesTotalsAndStoresNothing(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	preview := apitest.Decode[api.ImportPreview](course.Admin.Post("/imports/preview", createUpload(t, readFixture(t, "title-and-total.csv"), nil)))

	assert.Equal(t, api.ImportTotals{
		StudentCount: 3, EnrollmentCount: 3, OpeningDebtMinor: 246275, OpeningCreditMinor: 3500, MonthlyFeesMinor: 24500,
	}, preview.Totals)
	assert.Equal(t, []api.ImportSkippedRow{
		{RowNumber: 1, Text: "Autumn term students", Reason: "Above the column names"},
		{RowNumber: 8, Text: "Total · $2,427.75", Reason: "A total, not a student"},
	}, preview.SkippedRows)
	assert.Empty(t, listStudents(course))
}

func TestBalancesThatIncludeThisMonthAreNotChargedAgain(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	course.Admin.Post("/imports", createUpload(t, readFixture(t, "clean.csv"), includingThisMonth)).RequireSuccess()
	course.RunJobs()

	assert.Equal(t, map[string]int64{"Gülşən Example": 6275, "Айгерім Үлгі": 240000, "Robin Example": -3500}, listBalances(course))
}

func TestBalancesThatExcludeThisMonthGetItsFullFee(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	course.SetTime("2027-03-20T08:00:00Z")

	course.Admin.Post("/imports", createUpload(t, readFixture(t, "clean.csv"), apitest.JSON{"balanceIncludesCurrentMonth": false})).RequireSuccess()

	assert.Equal(t, map[string]int64{"Gülşən Example": 14775, "Айгерім Үлгі": 248000, "Robin Example": 4500}, listBalances(course))
}

func TestImportRequiresTheAnswerAboutThisMonth(t *testing.T) {
	t.Parallel()
	refusal := createCourse(t).Admin.Post("/imports", createUpload(t, readFixture(t, "clean.csv"), nil)).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "balanceIncludesCurrentMonth", refusal.Errors[0].Field)
}

func TestImportingAgainAddsNothingEvenAfterAStudentWasCorrected(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	upload := createUpload(t, readFixture(t, "clean.csv"), includingThisMonth)
	course.Admin.Post("/imports", upload).RequireSuccess()
	course.Admin.Put("/students/"+listStudents(course)[0].ID.String(), apitest.JSON{"fullName": "Another Name", "version": 1}).RequireSuccess()
	expected := listBalances(course)

	totals := apitest.Decode[api.ImportTotals](course.Admin.Post("/imports", upload))

	assert.Zero(t, totals)
	assert.Equal(t, expected, listBalances(course))
}

func TestConcurrentImportsOfOneFileAddItsStudentsOnce(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	upload := createUpload(t, readFixture(t, "clean.csv"), includingThisMonth)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, course.Admin.Post("/imports", upload).Status) })
	}
	requests.Wait()

	assert.Len(t, listStudents(course), 3)
}

func TestRowInErrorBlocksTheWholeImport(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	refusal := course.Admin.Post("/imports", createUpload(t, readFixture(t, "row-errors.csv"), includingThisMonth)).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "Row 4: The name is missing", refusal.Title)
	assert.Empty(t, listStudents(course))
}

func TestRowsInErrorCanBeSkipped(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	course.Admin.Post("/imports", createUpload(t, readFixture(t, "row-errors.csv"),
		apitest.JSON{"balanceIncludesCurrentMonth": true, "skipInvalidRows": true})).RequireSuccess()

	assert.Equal(t, map[string]int64{"Robin Example": 2500, "=4+5": 0}, listBalances(course))
}

func TestHeadersInAnyLanguageWorkOnceMapped(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	course.Admin.Post("/imports", createUpload(t, []byte("未払い,氏名\n40,山田 花子"),
		apitest.JSON{"fields": []string{"openingBalance", "fullName"}})).RequireSuccess()

	assert.Equal(t, map[string]int64{"山田 花子": 4000}, listBalances(course))
}

func TestFilledTemplateIsImported(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	template, err := excelize.OpenReader(bytes.NewReader(course.Admin.Get("/imports/template").Body))
	require.NoError(t, err)
	require.NoError(t, template.SetSheetRow("Students", "A2", &[]any{"Robin", "0550000101", "Jo", "0550000201", "Physics 10", 10, 12.5}))
	content, err := template.WriteToBuffer()
	require.NoError(t, err)

	preview := apitest.Decode[api.ImportPreview](course.Admin.Post("/imports/preview", createUpload(t, content.Bytes(), nil)))

	assert.Equal(t, []api.ImportStudent{{
		RowNumbers: []int{2}, FullName: "Robin", Phone: "0550000101", ParentPhone: "0550000201",
		GroupNames: []string{"Physics 10"}, DiscountBasisPoints: 1000, OpeningBalanceMinor: 1250,
	}}, preview.Students)
}

func TestBadUploadsAreRefused(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	clean := readFixture(t, "clean.csv")
	for name, testCase := range map[string]struct {
		body           any
		expectedStatus int
	}{
		"past the size limit": {createUpload(t, make([]byte, 5<<20+1), nil), http.StatusRequestEntityTooLarge},
		"past the row limit":  {createUpload(t, bytes.Repeat([]byte("Robin\n"), 20_000), nil), http.StatusRequestEntityTooLarge},
		"empty file":          {createUpload(t, nil, nil), http.StatusUnprocessableEntity},
		"unknown field":       {createUpload(t, clean, apitest.JSON{"fields": []string{"age"}}), http.StatusUnprocessableEntity},
		"repeated field":      {createUpload(t, clean, apitest.JSON{"fields": []string{"phone", "phone"}}), http.StatusUnprocessableEntity},
		"no file part":        {apiclient.RawBody{ContentType: "multipart/form-data; boundary=x", Content: []byte("--x--\r\n")}, http.StatusUnprocessableEntity},
		"JSON body":           {apitest.JSON{}, http.StatusBadRequest},
	} {
		assert.Equal(t, testCase.expectedStatus, course.Admin.Post("/imports/preview", testCase.body).Status, name)
	}
}

// BenchmarkImport5000Rows times the request that imports a workbook into a new course.
func BenchmarkImport5000Rows(b *testing.B) {
	const rowCount = 5000
	file := excelize.NewFile()
	require.NoError(b, file.SetSheetRow("Sheet1", "A1", &[]string{"Full name", "Phone", "Parent phone", "Group", "Discount", "Opening debt"}))
	for index := range rowCount {
		require.NoError(b, file.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+2), &[]any{
			fmt.Sprintf("Student %d", index), fmt.Sprintf("055%07d", index), fmt.Sprintf("070%07d", index),
			[]string{"English B1", "Physics 10"}[index%2], index % 3 * 5, []int{0, 90, 0, 45, 180, 0, 0, 90, 0, -20}[index%10],
		}))
	}
	content, err := file.WriteToBuffer()
	require.NoError(b, err)
	upload := createUpload(b, content.Bytes(), apitest.JSON{"balanceIncludesCurrentMonth": false})

	for b.Loop() {
		b.StopTimer()
		course := createCourse(b)
		b.StartTimer()
		require.Equal(b, rowCount, apitest.Decode[api.ImportTotals](course.Admin.Post("/imports", upload)).StudentCount)
	}
}
