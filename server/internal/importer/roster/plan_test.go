package roster_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/importer/roster"
	"classtally/server/internal/importer/spreadsheet"
)

const header = "Name,Phone,Group,Discount,Debt\n"

func describeStudents(plan roster.Plan) []string {
	var descriptions []string
	for _, student := range plan.Students {
		description := fmt.Sprintf("%s|%s|%s|%s|%d", student.FullName, student.Phone, student.ParentName, student.ParentPhone, student.GetDiscount())
		for _, entry := range student.Entries {
			groupName := ""
			if entry.Group != nil {
				groupName = entry.Group.Name
			}
			description += fmt.Sprintf("|%s:%d", groupName, entry.OpeningBalanceMinor)
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func listErrors(plan roster.Plan) map[int][]string {
	errorsByRow := map[int][]string{}
	for _, record := range plan.InvalidRecords {
		errorsByRow[record.RowNumber] = record.Errors
	}
	return errorsByRow
}

// convertToWorkbook writes the cells of a text fixture into a workbook.
func convertToWorkbook(t *testing.T, content []byte) []byte {
	t.Helper()
	var rows [][]any
	for _, row := range readTable(t, content).Rows {
		rows = append(rows, make([][]any, row.Number-len(rows))...)
		for _, cell := range row.Cells {
			rows[row.Number-1] = append(rows[row.Number-1], cell.Text)
		}
	}
	return createWorkbook(t, rows...)
}

func TestEveryFormOfARosterGivesTheSameStudents(t *testing.T) {
	t.Parallel()
	expected := []string{
		"Gülşən Example|0550000101|Aytən Example|0550000201|1500|English B1:6275",
		"Айгерім Үлгі|0550000102|||0|Physics 10:240000",
		"Robin Example||Jo Example|0550000203|0|Physics 10:-3500",
	}
	clean := string(readFixture(t, "clean.csv"))
	contents := map[string]string{
		"carriage returns": strings.ReplaceAll(clean, "\n", "\r"),
		"separator hint":   "sep=|\n" + strings.ReplaceAll(clean, ",", "|"),
		"padded values":    strings.ReplaceAll(clean, ",", " ,\u00a0"),
		"code fence":       "```\n" + clean + "```\n",
	}
	for _, fileName := range []string{"clean.csv", "semicolon-bom.csv", "title-and-total.csv", "split-name-utf16.txt"} {
		contents[fileName] = string(readFixture(t, fileName))
		contents[fileName+" as a workbook"] = string(convertToWorkbook(t, readFixture(t, fileName)))
	}
	for name, content := range contents {
		assert.Equal(t, expected, describeStudents(buildPlan(t, content, roster.PlanInput{})), name)
	}
}

func TestErrorsAreReportedByRow(t *testing.T) {
	t.Parallel()
	expected := map[int][]string{
		4: {"The name is missing"},
		5: {"The discount 120 is outside 0 to 100"},
		6: {"There is no group “Ceramics”", "“twelve” is not an amount"},
	}
	content := readFixture(t, "row-errors.csv")

	assert.Equal(t, expected, listErrors(buildPlan(t, string(content), roster.PlanInput{})))
	assert.Equal(t, expected, listErrors(buildPlan(t, string(convertToWorkbook(t, content)), roster.PlanInput{})))
}

func TestRowsWithOneNameAndPhoneAreOneStudent(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, string(readFixture(t, "row-errors.csv")), roster.PlanInput{})

	assert.Equal(t, []string{
		"Robin Example|0550000103|||0|Physics 10:2000|English B1:500",
		"=4+5|0550000107|||0|Physics 10:0",
	}, describeStudents(plan))
}

func TestNamesakesWithDifferentPhonesAreTwoStudents(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, header+"Robin,0550000101,Physics 10\nRobin,0550000102,Physics 10", roster.PlanInput{})

	assert.Len(t, plan.Students, 2)
}

func TestNamesakesWithoutPhonesAreMergedUnlessTheAdminSeparatesThem(t *testing.T) {
	t.Parallel()
	content := header + "Robin,,Physics 10\nRobin,,English B1"

	merged := buildPlan(t, content, roster.PlanInput{})
	separated := buildPlan(t, content, roster.PlanInput{DistinctRowNumbers: []int{3}})

	assert.Len(t, merged.Duplicates, 1)
	assert.Len(t, merged.Students, 1)
	assert.Len(t, separated.Students, 2)
}

func TestRepeatedRowDoesNotDoubleTheDebt(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, header+strings.Repeat("Robin,0550000101,Physics 10,0,20\n", 2), roster.PlanInput{})

	assert.Equal(t, []string{"Robin|0550000101|||0|Physics 10:2000"}, describeStudents(plan))
	assert.Equal(t, []roster.SkippedRow{{RowNumber: 3, Text: "Robin", Reason: "Repeats row 2"}}, plan.SkippedRows)
}

func TestStudentWithConflictingRowsIsWithheld(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, header+"Robin,0550000101,Physics 10,10\nRobin,0550000101,English B1,20", roster.PlanInput{})

	assert.Empty(t, plan.Students)
	assert.Equal(t, map[int][]string{
		2: {"This student is also in row 3, which has an error"},
		3: {"The discount differs from this student's in row 2"},
	}, listErrors(plan))
}

func TestUnknownGroupsAreMappedOrLeftOut(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, header+"Robin,,Phys\nNoor,,Ceramics", roster.PlanInput{
		GroupChoices: []roster.GroupChoice{{Name: "Phys", GroupID: &physicsGroup.ID}, {Name: "Ceramics"}},
	})

	assert.Equal(t, []string{"Robin||||0|Physics 10:0", "Noor||||0|:0"}, describeStudents(plan))
}

func TestCellListsSeveralGroups(t *testing.T) {
	t.Parallel()
	plan := buildPlan(t, header+`Robin,,"Physics 10, English B1"`, roster.PlanInput{})

	assert.Equal(t, []string{"Robin||||0|Physics 10:0|English B1:0"}, describeStudents(plan))
}

func TestExistingStudentIsRecognizedInAnotherSpelling(t *testing.T) {
	t.Parallel()
	existing := roster.ExistingStudent{Identity: roster.Identity{FullName: "Gülşən Example", Phone: "+994 55 000 01 01"}}

	plan := buildPlan(t, header+"EXAMPLE Gulsen,0550000101", roster.PlanInput{ExistingStudents: []roster.ExistingStudent{existing}})

	assert.Empty(t, plan.Students)
	require.Len(t, plan.SkippedRows, 1)
	assert.Equal(t, "Already in the course", plan.SkippedRows[0].Reason)
}

func TestLikelyDuplicatesAreLeftOutButSiblingsAreNot(t *testing.T) {
	t.Parallel()
	existing := roster.ExistingStudent{Identity: roster.Identity{FullName: "Alexander Example", Phone: "0550000101"}}

	plan := buildPlan(t, header+"Alex Example,0550000101\nAlexander Example,0550000999\nMia Example,0550000101",
		roster.PlanInput{ExistingStudents: []roster.ExistingStudent{existing}})

	assert.Len(t, plan.Duplicates, 2)
	assert.Equal(t, []string{"Mia Example|0550000101|||0|:0"}, describeStudents(plan))
}

// FuzzBuildPlan checks that any bytes give either a refusal or students that can be stored.
func FuzzBuildPlan(f *testing.F) {
	for _, fileName := range []string{"clean.csv", "semicolon-bom.csv", "title-and-total.csv", "split-name-utf16.txt", "row-errors.csv"} {
		f.Add(readFixture(f, fileName))
	}
	f.Add(createWorkbook(f, []any{"Name", "Discount", "Debt"}, []any{"Robin", formattedNumber{0.1, "0%"}, 1.5}))
	f.Add([]byte("Name;Debt\nRobin;(1.200,50 $)\nNoor;1e99\n\"Ira"))

	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := spreadsheet.Read(content, spreadsheet.Options{ScoreSheet: roster.ScoreSheet})
		if err != nil {
			require.ErrorAs(t, err, new(*spreadsheet.FileError))
			return
		}
		records, _, err := roster.ParseRecords(table, roster.ResolveLayout(table, roster.LayoutChoice{}), roster.RecordOptions{Currency: usd})
		if err != nil {
			require.ErrorIs(t, err, spreadsheet.ErrTooManyRows)
			return
		}
		for _, student := range roster.BuildPlan(records, roster.PlanInput{Groups: courseGroups}).Students {
			require.NotEmpty(t, student.FullName)
			require.NotContains(t, student.FullName+student.ParentName, "\x00")
			for _, entry := range student.Entries {
				require.InDelta(t, 0, entry.OpeningBalanceMinor, 1e12)
			}
		}
	})
}
