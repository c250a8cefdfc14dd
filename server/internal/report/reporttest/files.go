// Package reporttest reads exported files back, for tests.
package reporttest

import (
	"bytes"
	"strings"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
)

// PDFPage holds the lines of a page. A line has the texts that were drawn in sequence on one
// baseline, such as the non-empty cells of a row.
type PDFPage [][]string

// Text returns the page's texts, separated by spaces.
func (p PDFPage) Text() string {
	lines := make([]string, len(p))
	for index, line := range p {
		lines[index] = strings.Join(line, " ")
	}
	return strings.Join(lines, " ")
}

// ReadPDFPages returns the text of each page of content.
func ReadPDFPages(t testing.TB, content []byte) []PDFPage {
	t.Helper()
	reader, err := pdf.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	pages := make([]PDFPage, reader.NumPage())
	for index := range pages {
		pages[index] = readPDFPage(t, reader.Page(index+1))
	}
	return pages
}

// ReadPDF returns the lines of all pages of content, as one page.
func ReadPDF(t testing.TB, content []byte) PDFPage {
	t.Helper()
	var lines PDFPage
	for _, page := range ReadPDFPages(t, content) {
		lines = append(lines, page...)
	}
	return lines
}

// readPDFPage decodes strings itself: fpdf's identity character map makes them UTF-16, and the
// reader's text functions apply that map to the low byte only.
func readPDFPage(t testing.TB, page pdf.Page) PDFPage {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var lines PDFPage
	var baseline float64
	pdf.Interpret(page.V.Key("Contents"), func(operands *pdf.Stack, operator string) {
		lastOperand := operands.Pop()
		for operands.Len() > 0 {
			operands.Pop()
		}
		switch operator {
		case "Td":
			if lastOperand.Float64() != baseline {
				baseline, lines = lastOperand.Float64(), append(lines, nil)
			}
		case "Tj":
			text, err := decoder.String(lastOperand.RawString())
			require.NoError(t, err)
			lines[len(lines)-1] = append(lines[len(lines)-1], text)
		}
	})
	return lines
}

// OpenWorkbook opens content until the test ends.
func OpenWorkbook(t testing.TB, content []byte) *excelize.File {
	t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

// ReadSheet returns the table of a sheet as it is displayed: its header, rows and totals. Empty
// cells at the end of a row are left out.
func ReadSheet(t testing.TB, content []byte, sheetName string) [][]string {
	t.Helper()
	const headingRowCount = 3
	rows, err := OpenWorkbook(t, content).GetRows(sheetName)
	require.NoError(t, err)
	require.Greater(t, len(rows), headingRowCount)
	return rows[headingRowCount:]
}
