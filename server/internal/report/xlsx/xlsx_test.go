package xlsx_test

import (
	"archive/zip"
	"bytes"
	"context"
	"io"
	"io/fs"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"classtally/server/internal/report/document"
	"classtally/server/internal/report/reporttest"
	"classtally/server/internal/report/xlsx"
)

func renderWorkbook(t *testing.T, doc document.Document) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, xlsx.Render(t.Context(), doc, &output))
	return output.Bytes()
}

func renderPayments(t *testing.T, note string) []byte {
	t.Helper()
	return renderWorkbook(t, reporttest.NewPaymentsDocument([]string{"Şagird Əİı", "王小明 🎓"}, note))
}

func TestRenderWritesHeaderRowsAndTotals(t *testing.T) {
	t.Parallel()
	expected := [][]string{
		{"Date", "Receipt", "Student", "Phone", "Method", "Handled by", "Note", "Amount"},
		{"20 Mar 2027", "1001", "Şagird Əİı", "0501234567", "Cash", "Nora Hale", "<b> & co", "$90.50"},
		{"20 Mar 2027", "1002", "王小明 🎓", "0501234567", "Cash", "Nora Hale", "<b> & co", "$90.50"},
		{"Total", "", "", "", "", "", "", "$181.00"},
	}

	assert.Equal(t, expected, reporttest.ReadSheet(t, renderPayments(t, "<b> & co"), "Payments"))
}

func TestRenderStoresAmountsAndDatesAsNumbers(t *testing.T) {
	t.Parallel()
	workbook := reporttest.OpenWorkbook(t, renderPayments(t, ""))

	for cell, expected := range map[string]string{"A5": "46466", "H5": "90.5"} {
		actual, err := workbook.GetCellValue("Payments", cell, excelize.Options{RawCellValue: true})
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestRenderKeepsFormulasAndLeadingZerosAsText(t *testing.T) {
	t.Parallel()
	workbook := reporttest.OpenWorkbook(t, renderPayments(t, "=2+3"))

	for cell, expected := range map[string]string{"D5": "0501234567", "G5": "=2+3"} {
		actual, err := workbook.CalcCellValue("Payments", cell)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
		cellType, err := workbook.GetCellType("Payments", cell)
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
	}
}

func TestRenderGivesATotalAFormulaOverItsRows(t *testing.T) {
	t.Parallel()
	actual, err := reporttest.OpenWorkbook(t, renderPayments(t, "")).GetCellFormula("Payments", "H7")

	require.NoError(t, err)
	assert.Equal(t, "SUBTOTAL(109,H5:H6)", actual)
}

func TestRenderMakesARowTallEnoughForItsWrappedText(t *testing.T) {
	t.Parallel()
	actual, err := reporttest.OpenWorkbook(t, renderPayments(t, strings.Repeat("note ", 25))).GetRowHeight("Payments", 5)

	require.NoError(t, err)
	assert.InDelta(t, 3*15, actual, 0)
}

func TestRenderFreezesTheHeader(t *testing.T) {
	t.Parallel()
	actual, err := reporttest.OpenWorkbook(t, renderPayments(t, "")).GetPanes("Payments")

	require.NoError(t, err)
	assert.True(t, actual.Freeze)
	assert.Equal(t, 4, actual.YSplit)
}

func TestRenderFiltersTheRowsWithoutTheTotals(t *testing.T) {
	t.Parallel()
	content := renderPayments(t, "")
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)

	actual, err := fs.ReadFile(archive, "xl/worksheets/sheet1.xml")

	require.NoError(t, err)
	assert.Contains(t, string(actual), `<autoFilter ref="$A$4:$H$6">`)
}

func TestRenderGivesEverySheetAValidAndUniqueName(t *testing.T) {
	t.Parallel()
	doc := reporttest.NewPaymentsDocument(nil, "")
	table := doc.Tables[0]
	doc.Tables = nil
	for _, title := range []string{"A1/A2 [Nora's]", "summary", "History", "???", strings.Repeat("🎓", 20), strings.Repeat("🎓", 21)} {
		table.Title = title
		doc.Tables = append(doc.Tables, table)
	}
	expected := []string{
		"A1 A2  Nora s", "summary", "History sheet", "sheet", strings.Repeat("🎓", 15), strings.Repeat("🎓", 13) + " (2)", "Summary (2)",
	}

	assert.Equal(t, expected, reporttest.OpenWorkbook(t, renderWorkbook(t, doc)).GetSheetList())
}

func TestRenderSaysThatATableIsEmpty(t *testing.T) {
	t.Parallel()
	actual := reporttest.ReadSheet(t, renderWorkbook(t, reporttest.NewPaymentsDocument(nil, "")), "Payments")

	assert.Equal(t, [][]string{{"No payments in this period."}}, actual[1:])
}

func TestRenderStopsWhenTheContextIsCancelled(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := xlsx.Render(ctx, reporttest.NewPaymentsDocument([]string{"Adam Novak"}, ""), io.Discard)

	assert.ErrorIs(t, err, context.Canceled)
}

func BenchmarkRender(b *testing.B) {
	for _, rowCount := range []int{500, 5000} {
		doc := reporttest.NewPaymentsDocument(reporttest.NewStudentNames(rowCount), "March fee")
		b.Run(strconv.Itoa(rowCount), func(b *testing.B) {
			for b.Loop() {
				require.NoError(b, xlsx.Render(b.Context(), doc, io.Discard))
			}
		})
	}
}
