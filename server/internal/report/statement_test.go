package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/report/reporttest"
)

var pdfInput = api.DocumentInput{Format: api.DocumentFormatPdf}

func TestStatementExplainsEveryEntry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.CreateGroup(apitest.GroupFixture{Name: "Chess", FeeMinor: 12000, Weekdays: []int{2, 4}})
	dana := f.CreateStudent("Dana")
	f.Exec(`UPDATE students SET discount_basis_points = 1000 WHERE id = $1`, dana)
	f.SetTime("2027-03-20T08:00:00Z")
	f.Enroll(dana, groupID, "2027-03-20")
	f.VoidPayment(f.RecordPayment(dana, 500).ID)
	f.RecordPayment(dana, 5000)
	f.RecordRefund(dana, 1400)
	f.RunJobsAt("2027-04-01T08:00:00Z")
	f.FreezeMonth(dana, "2027-04")

	actual := reporttest.ReadPDF(t, f.Admin.Post("/students/"+dana.String()+"/statement/export", pdfInput).Body)

	assert.Subset(t, actual, [][]string{
		{"20 Mar 2027", "March 2027 fee", "Chess · $120.00 less 10%, 3 of 9 lessons", "$36.00", "$36.00"},
		{"20 Mar 2027", "Cash payment", "Receipt 1 · Voided, was $5.00"},
		{"20 Mar 2027", "Cash payment", "Receipt 2", "-$50.00", "-$14.00"},
		{"20 Mar 2027", "Cash refund", "$14.00", "$0.00"},
		{"1 Apr 2027", "April 2027 fee", "Chess · $120.00 less 10%", "$108.00", "$108.00"},
		{"1 Apr 2027", "April 2027 fee, frozen", "Chess · $108.00 to $0.00", "-$108.00", "$0.00"},
		{"Total", "$0.00"},
	})
}

func TestAParentsStatementHasNoStaffNotes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordMarchPayments()

	response := f.SignInAsParent(f.bella).Post("/portal/students/"+f.bella.String()+"/statement/export", pdfInput)

	actual := reporttest.ReadPDF(t, response.Body).Text()
	assert.Contains(t, actual, "Balance due $100.00")
	assert.NotContains(t, actual, "Entered by mistake")
}

func TestAParentCannotExportAnotherChildsStatement(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.SignInAsParent(f.bella).Post("/portal/students/"+f.adam.String()+"/statement/export", pdfInput).RequireProblem(http.StatusNotFound)
}
