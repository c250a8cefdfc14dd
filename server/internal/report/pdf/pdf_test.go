package pdf_test

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/report/document"
	"classtally/server/internal/report/pdf"
	"classtally/server/internal/report/reporttest"
)

func renderPDF(t *testing.T, doc document.Document) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, pdf.Render(t.Context(), doc, &output))
	return output.Bytes()
}

func renderText(t *testing.T, doc document.Document) string {
	t.Helper()
	return reporttest.ReadPDF(t, renderPDF(t, doc)).Text()
}

func TestRenderNamesTheCourseAndScope(t *testing.T) {
	t.Parallel()
	actual := renderText(t, reporttest.NewPaymentsDocument([]string{"Adam Novak"}, ""))

	assert.True(t, strings.HasPrefix(actual, "Northside School Created 1 Apr 2027, 09:30 Payments report March 2027 · All groups"), actual)
}

func TestRenderDrawsEveryRowOfManyPages(t *testing.T) {
	t.Parallel()
	names := reporttest.NewStudentNames(200)

	actual := reporttest.ReadPDF(t, renderPDF(t, reporttest.NewPaymentsDocument(names, "")))

	for index, name := range names {
		assert.Contains(t, actual, []string{"20 Mar 2027", strconv.Itoa(1001 + index), name, "0501234567", "Cash", "Nora Hale", "$90.50"})
	}
	assert.Contains(t, actual, []string{"Total", "$18,100.00"})
}

func TestRenderRepeatsTheHeaderAndNumbersEveryPage(t *testing.T) {
	t.Parallel()
	pages := reporttest.ReadPDFPages(t, renderPDF(t, reporttest.NewPaymentsDocument(reporttest.NewStudentNames(200), "")))

	require.Greater(t, len(pages), 1)
	for index, page := range pages {
		assert.Contains(t, page.Text(), "Date Receipt Student Phone Method Handled by Note Amount")
		assert.Contains(t, page.Text(), fmt.Sprintf("Page %d of %d", index+1, len(pages)))
	}
}

func TestRenderWrapsLongTextWithoutLosingAny(t *testing.T) {
	t.Parallel()
	for name, note := range map[string]string{
		"words":              strings.Repeat("ЖЖЖЖ ", 100),
		"one word":           strings.Repeat("Ж", 500),
		"taller than a page": strings.Repeat("ЖЖЖЖ ", 1000),
	} {
		actual := renderText(t, reporttest.NewPaymentsDocument([]string{"Adam Novak"}, note))

		assert.Equal(t, strings.Count(note, "Ж"), strings.Count(actual, "Ж"), name)
		assert.NotContains(t, actual, strings.Repeat("Ж", 100), name)
	}
}

func TestRenderDrawsLatinCyrillicGreekAndCurrencySigns(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{"Ученик Әғқ", "Şagird Əİı", "Μαθητής", "Nguyễn", "₼ ₺ ₽ ₹ ₸ ₴"} {
		assert.Contains(t, renderText(t, reporttest.NewPaymentsDocument([]string{expected}, "")), expected)
	}
}

func TestRenderComposesAccents(t *testing.T) {
	t.Parallel()
	assert.Contains(t, renderText(t, reporttest.NewPaymentsDocument([]string{"Zoe\u0308"}, "")), "Zoë")
}

func TestRenderOmitsEmojiAndSaysSo(t *testing.T) {
	t.Parallel()
	actual := renderText(t, reporttest.NewPaymentsDocument([]string{"Adam 👨‍👩‍👧"}, "Paid ❤️"))

	assert.Contains(t, actual, "Adam 0501234567 Cash Nora Hale Paid $90.50")
	assert.Contains(t, actual, "Emoji and some symbols are left out")
}

func TestRenderRefusesScriptsThatTheFontLacks(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"محمد", "王小明", "שרה", "अर्जुन", "𠮷田"} {
		var output bytes.Buffer

		err := pdf.Render(t.Context(), reporttest.NewPaymentsDocument([]string{name}, ""), &output)

		var unsupported *pdf.UnsupportedTextError
		require.ErrorAs(t, err, &unsupported)
		assert.Equal(t, name, unsupported.Text)
		assert.Zero(t, output.Len())
	}
}

func TestRenderUsesTheCurrencyCodeForASymbolThatTheFontLacks(t *testing.T) {
	t.Parallel()
	doc := reporttest.NewPaymentsDocument([]string{"Adam Novak"}, "")
	doc.Currency = document.Currency{Code: "AMD", Symbol: "֏", MinorUnitDigits: 2}

	assert.Contains(t, renderText(t, doc), "AMD\u00a090.50")
}

func TestRenderUsesLatinDigitsForALocaleThatTheFontLacks(t *testing.T) {
	t.Parallel()
	doc := reporttest.NewPaymentsDocument([]string{"Adam Novak"}, "")
	doc.Locale = "fa-IR"

	assert.Contains(t, renderText(t, doc), "$90.50")
}

func TestRenderSaysThatATableIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Contains(t, renderText(t, reporttest.NewPaymentsDocument(nil, "")), "No payments in this period.")
}

func TestRenderContinuesAWideJournalInFurtherParts(t *testing.T) {
	t.Parallel()
	columns, values := []document.Column{{Title: "Student", Kind: document.KindText}}, []document.Value{document.Text("Adam Novak")}
	var expected []string
	for grade := range 70 {
		columns = append(columns, document.Column{Title: "Day", Kind: document.KindCount, IsGrid: true})
		values = append(values, document.Count(grade))
		expected = append(expected, strconv.Itoa(grade))
	}
	doc := reporttest.NewPaymentsDocument(nil, "")
	doc.Tables = []document.Table{document.WithRows(document.Table{Title: "Algebra", Columns: columns}, [][]document.Value{values},
		func(values []document.Value) document.Row { return document.NewRow(values...) })}

	lines := reporttest.ReadPDF(t, renderPDF(t, doc))

	var actual []string
	for _, line := range lines {
		if line[0] == "Adam Novak" {
			actual = slices.Concat(actual, line[1:])
		}
	}
	assert.Equal(t, expected, actual)
	assert.Contains(t, lines.Text(), "Algebra, part 2 of")
}

func TestRenderStopsWhenTheContextIsCancelled(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := pdf.Render(ctx, reporttest.NewPaymentsDocument([]string{"Adam Novak"}, ""), io.Discard)

	assert.ErrorIs(t, err, context.Canceled)
}

func BenchmarkRender(b *testing.B) {
	for _, rowCount := range []int{500, 20000} {
		doc := reporttest.NewPaymentsDocument(reporttest.NewStudentNames(rowCount), "March fee")
		b.Run(strconv.Itoa(rowCount), func(b *testing.B) {
			for b.Loop() {
				require.NoError(b, pdf.Render(b.Context(), doc, io.Discard))
			}
		})
	}
}
