package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"classtally/server/internal/importer/spreadsheet"
)

var options = spreadsheet.Options{ScoreSheet: func(head []spreadsheet.Row) int { return len(head) }}

func writeWorkbook(t *testing.T, file *excelize.File) []byte {
	t.Helper()
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

// createWorkbookWithRows returns a workbook whose only sheet has the given row elements.
func createWorkbookWithRows(t *testing.T, rowsXML string) []byte {
	t.Helper()
	content := writeWorkbook(t, excelize.NewFile())
	source, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for _, part := range source.File {
		if part.Name != "xl/worksheets/sheet1.xml" {
			require.NoError(t, archive.Copy(part))
			continue
		}
		writer, err := archive.Create(part.Name)
		require.NoError(t, err)
		_, err = io.WriteString(writer, "<worksheet><sheetData>"+rowsXML+"</sheetData></worksheet>")
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func TestRefusalsSayWhatToDo(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		content  []byte
		expected string
	}{
		"legacy xls":       {[]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"), "Save it as an Excel Workbook (.xlsx)"},
		"Windows-1251":     {[]byte("Name\n\xc0\xed\xed\xe0"), "Save it as “CSV UTF-8”"},
		"NUL byte":         {[]byte("Name\nRo\x00bin"), "not Unicode text"},
		"truncated zip":    {[]byte("PK\x03\x04"), "can't be read as a workbook"},
		"unclosed quote":   {[]byte("Name,Debt\n\"Robin,1\nNoor,2"), "Row 2 has a quotation mark"},
		"unclosed, bare":   {[]byte("Name,Debt\nJo \"JJ\",1\n\"Robin,1\nNoor,2"), "Row 3 has a quotation mark"},
		"file size":        {make([]byte, spreadsheet.MaxFileBytes+1), "larger than 5 MB"},
		"line length":      {bytes.Repeat([]byte(","), 1<<20), "line that is too long"},
		"column count":     {bytes.Repeat([]byte("a,"), 101), "more than 100 columns"},
		"row count":        {bytes.Repeat([]byte("a\n"), 2_000_000), "more than 10,000 rows"},
		"unzipped size":    {createWorkbookWithRows(t, strings.Repeat(" ", spreadsheet.MaxUnzippedBytes)), "workbook is too large"},
		"cell count":       {createWorkbookWithRows(t, "<row>"+strings.Repeat("<c/>", 2_000_000)+"</row>"), "workbook is too large"},
		"uncached formula": {createWorkbookWithRows(t, `<row r="2"><c r="B2"><f>1+2</f><v></v></c></row>`), "formula in cell B2"},
	} {
		_, err := spreadsheet.Read(testCase.content, options)

		var actual *spreadsheet.FileError
		require.ErrorAs(t, err, &actual, name)
		assert.Contains(t, actual.Message, testCase.expected, name)
	}
}

func TestQuoteInsideAValueIsKept(t *testing.T) {
	t.Parallel()
	table, err := spreadsheet.Read([]byte(`Jo "JJ" Example,1`), options)

	require.NoError(t, err)
	assert.Equal(t, `Jo "JJ" Example`, table.Rows[0].Cells[0].Text)
}

func TestFormulaGivesItsSavedResult(t *testing.T) {
	t.Parallel()
	content := createWorkbookWithRows(t, `<row r="3"><c r="A3" t="str"><f>""</f><v></v></c><c r="B3"><f>40+5.5</f><v>45.5</v></c></row>`)

	table, err := spreadsheet.Read(content, options)

	require.NoError(t, err)
	assert.Equal(t, []spreadsheet.Row{{Number: 3, Cells: []spreadsheet.Cell{{}, {Text: "45.5", Raw: "45.5"}}}}, table.Rows)
}

func TestNamedSheetIsReadInPlaceOfTheBestOne(t *testing.T) {
	t.Parallel()
	file := excelize.NewFile()
	require.NoError(t, file.SetSheetCol("Sheet1", "A1", &[]string{"Name", "Robin"}))
	_, err := file.NewSheet("Last year")
	require.NoError(t, err)
	require.NoError(t, file.SetCellValue("Last year", "A1", "Noor"))

	table, err := spreadsheet.Read(writeWorkbook(t, file), spreadsheet.Options{SheetName: "Last year"})

	require.NoError(t, err)
	assert.Equal(t, []string{"Sheet1", "Last year"}, table.SheetNames)
	assert.Equal(t, "Noor", table.Rows[0].Cells[0].Text)
}
