package report_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/money"
	"classtally/server/internal/report/reporttest"
)

// fixture is a course on 1 March 2027. Nora earns 40% and teaches Algebra (fee 100), with Adam
// and Bella. Omar earns 25 a lesson and teaches Biology (fee 50), with Adam and Caleb.
type fixture struct {
	*apitest.Course
	nora, omar         *apitest.Member
	algebra, biology   uuid.UUID
	adam, bella, caleb uuid.UUID
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{Course: apitest.CreateTestCourse(t)}
	f.nora, f.omar = f.CreateTeacher("Nora"), f.CreateTeacher("Omar")
	f.Exec(`INSERT INTO salary_terms (course_id, membership_id, month, mode, rate_basis_points, rate_minor)
		VALUES ($1, $2, '2027-01-01', 'percent', 4000, 0), ($1, $3, '2027-01-01', 'perLesson', 0, 2500)`, f.ID, f.nora.ID, f.omar.ID)
	f.algebra = f.CreateGroup(apitest.GroupFixture{Name: "Algebra", FeeMinor: 10000, Shares: map[uuid.UUID]int{f.nora.ID: 10000}})
	f.biology = f.CreateGroup(apitest.GroupFixture{Name: "Biology", FeeMinor: 5000, Shares: map[uuid.UUID]int{f.omar.ID: 10000}})
	f.adam, f.bella, f.caleb = f.CreateStudent("Adam"), f.CreateStudent("Bella"), f.CreateStudent("Caleb")
	f.Enroll(f.adam, f.algebra, "2027-03-01")
	f.Enroll(f.adam, f.biology, "2027-03-01")
	f.Enroll(f.bella, f.algebra, "2027-03-01")
	f.Enroll(f.caleb, f.biology, "2027-03-01")
	return f
}

// selection names a report and its filters. An empty filter is left out.
type selection struct {
	reportType api.ReportType
	from, to   string
	groupID    uuid.UUID
}

func selectMarch(reportType api.ReportType) selection {
	return selection{reportType: reportType, from: "2027-03-01", to: "2027-03-31"}
}

func (s selection) withGroup(groupID uuid.UUID) selection {
	s.groupID = groupID
	return s
}

func (s selection) buildFilters() url.Values {
	filters := url.Values{}
	if s.from != "" {
		filters.Set("from", s.from)
	}
	if s.to != "" {
		filters.Set("to", s.to)
	}
	if s.groupID != uuid.Nil {
		filters.Set("groupId", s.groupID.String())
	}
	return filters
}

func (s selection) requestPreview(member *apitest.Member) *apitest.Response {
	return member.Get("/reports/" + string(s.reportType) + "/preview?" + s.buildFilters().Encode())
}

func (s selection) getPreview(member *apitest.Member) api.ReportPreview {
	return apitest.Decode[api.ReportPreview](s.requestPreview(member))
}

// getFigures returns the numbers of the preview's figures by label.
func (s selection) getFigures(member *apitest.Member) map[string]int64 {
	figures := map[string]int64{}
	for _, figure := range s.getPreview(member).Figures {
		figures[figure.Label] = figure.Value.Number
	}
	return figures
}

func (s selection) requestFile(member *apitest.Member, format api.DocumentFormat) *apitest.Response {
	body := apitest.JSON{"format": format}
	for name, values := range s.buildFilters() {
		body[name] = values[0]
	}
	return member.Post("/reports/"+string(s.reportType), body)
}

func (s selection) exportFile(member *apitest.Member, format api.DocumentFormat) []byte {
	response := s.requestFile(member, format)
	response.RequireSuccess()
	return response.Body
}

// assertTable checks that the PDF and the workbook both have exactly the expected rows and totals
// after the header of the table called title. Empty cells are left out of expected.
func (s selection) assertTable(t *testing.T, member *apitest.Member, title string, expected [][]string) {
	t.Helper()
	sheetRows := reporttest.ReadSheet(t, s.exportFile(member, api.DocumentFormatXlsx), title)[1:]
	for index, row := range sheetRows {
		sheetRows[index] = slices.DeleteFunc(row, func(cell string) bool { return cell == "" })
	}
	assert.Equal(t, expected, sheetRows, "workbook")

	lines := [][]string(reporttest.ReadPDF(t, s.exportFile(member, api.DocumentFormatPdf)))
	firstIndex := slices.IndexFunc(lines, func(line []string) bool { return slices.Equal(line, expected[0]) })
	require.GreaterOrEqual(t, firstIndex, 0, "PDF lacks row %q: %q", expected[0], lines)
	assert.Equal(t, expected, lines[firstIndex:min(len(lines), firstIndex+len(expected))], "PDF")
}

func formatAmount(amountMinor int64) string { return money.Format(amountMinor, "USD") }
