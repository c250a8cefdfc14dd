package roster_test

import (
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"classtally/server/internal/importer/roster"
	"classtally/server/internal/importer/spreadsheet"
)

var (
	usd          = roster.Currency{Code: "USD", Symbols: []string{"$"}, MinorUnitDigits: 2}
	englishGroup = roster.Group{ID: uuid.New(), Name: "English B1"}
	physicsGroup = roster.Group{ID: uuid.New(), Name: "Physics 10"}
	courseGroups = []roster.Group{englishGroup, physicsGroup}
)

func readFixture(t testing.TB, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile("../testdata/" + fileName)
	require.NoError(t, err)
	return content
}

func readTable(t *testing.T, content []byte) spreadsheet.Table {
	t.Helper()
	table, err := spreadsheet.Read(content, spreadsheet.Options{ScoreSheet: roster.ScoreSheet})
	require.NoError(t, err)
	return table
}

func parseRecords(t *testing.T, content []byte, currency roster.Currency) ([]roster.Record, []roster.SkippedRow) {
	t.Helper()
	table := readTable(t, content)
	records, skippedRows, err := roster.ParseRecords(table, roster.ResolveLayout(table, roster.LayoutChoice{}),
		roster.RecordOptions{Currency: currency})
	require.NoError(t, err)
	return records, skippedRows
}

func buildPlan(t *testing.T, content string, input roster.PlanInput) roster.Plan {
	t.Helper()
	records, _ := parseRecords(t, []byte(content), usd)
	input.Groups = courseGroups
	return roster.BuildPlan(records, input)
}

// formattedNumber is a numeric cell with a custom number format.
type formattedNumber struct {
	value  float64
	format string
}

// createWorkbook returns a workbook with a cover sheet before the sheet that holds rows.
func createWorkbook(t testing.TB, rows ...[]any) []byte {
	t.Helper()
	const sheetName = "Students"
	file := excelize.NewFile()
	require.NoError(t, file.SetCellValue("Sheet1", "A1", "Kept by the front desk"))
	_, err := file.NewSheet(sheetName)
	require.NoError(t, err)
	for rowIndex, row := range rows {
		for columnIndex, value := range row {
			reference, err := excelize.CoordinatesToCellName(columnIndex+1, rowIndex+1)
			require.NoError(t, err)
			if number, ok := value.(formattedNumber); ok {
				styleID, err := file.NewStyle(&excelize.Style{CustomNumFmt: &number.format})
				require.NoError(t, err)
				require.NoError(t, file.SetCellStyle(sheetName, reference, reference, styleID))
				value = number.value
			}
			require.NoError(t, file.SetCellValue(sheetName, reference, value))
		}
	}
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}
