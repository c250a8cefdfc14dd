package xlsx

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"

	"classtally/server/internal/report/document"
)

const (
	headerRowNumber = headingRowCount + 1
	// widthSampleSize is the number of rows from which column widths are estimated.
	widthSampleSize = 200
	// Widths are in characters.
	minColumnWidth    = 7
	maxColumnWidth    = 48
	filterButtonWidth = 4
)

// filterRange is the header and the rows of a table, without its totals.
type filterRange struct {
	reference string
	panes     excelize.Panes
}

func buildFilterRange(table document.Table) (*filterRange, error) {
	lastCell, err := excelize.CoordinatesToCellName(len(table.Columns), headerRowNumber+table.RowCount)
	if err != nil {
		return nil, fmt.Errorf("address %d columns and %d rows: %w", len(table.Columns), table.RowCount, err)
	}
	panes := excelize.Panes{
		Freeze: true, YSplit: headerRowNumber, TopLeftCell: fmt.Sprintf("A%d", headerRowNumber+1), ActivePane: "bottomLeft",
	}
	// A journal also keeps its students in view.
	if slices.ContainsFunc(table.Columns, func(column document.Column) bool { return column.IsGrid }) {
		panes.XSplit, panes.TopLeftCell, panes.ActivePane = 1, fmt.Sprintf("B%d", headerRowNumber+1), "bottomRight"
	}
	return &filterRange{reference: fmt.Sprintf("A%d:%s", headerRowNumber, lastCell), panes: panes}, nil
}

func (w *workbook) writeTable(ctx context.Context, table document.Table) error {
	filter, err := buildFilterRange(table)
	if err != nil {
		return err
	}
	sheet, err := w.openSheet(table.Title, w.estimateColumnWidths(table), filter)
	if err != nil {
		return err
	}
	sheet.writeHeading(table.Title, table.Caption)
	sheet.writeHeader(table.Columns)
	for rowIndex := range table.RowCount {
		if err := ctx.Err(); err != nil {
			return err
		}
		sheet.writeRecord(table.Columns, table.BuildRow(rowIndex))
	}
	switch {
	case table.RowCount == 0:
		sheet.writeCaption(table.EmptyMessage)
	case table.Totals != nil:
		if err := sheet.writeTotals(table); err != nil {
			return err
		}
	}
	return sheet.flush()
}

func (s *sheet) writeHeader(columns []document.Column) {
	cells := make([]any, len(columns))
	titleLineCount := 1
	for index, column := range columns {
		titleLineCount = max(titleLineCount, s.estimateLineCount(column.Title, index))
		title := strings.TrimSpace(column.Title + "\n" + column.Subtitle)
		cells[index] = s.buildCell(document.Text(title), cellStyle{role: roleHeader, alignment: column.Alignment()})
	}
	// The further line holds the subtitles, and keeps the filter buttons off the titles.
	s.writeRow(float64(titleLineCount+1)*lineHeight, cells...)
}

func (s *sheet) writeRecord(columns []document.Column, row document.Row) {
	role := roleBody
	if row.IsVoided {
		role = roleVoided
	}
	cells := make([]any, len(columns))
	height := 0.0
	for index, value := range row.Values {
		if lineCount := s.estimateLineCount(value.Text, index); lineCount > 1 {
			height = max(height, min(float64(lineCount)*lineHeight, excelize.MaxRowHeight))
		}
		if value.Kind != document.KindEmpty {
			cells[index] = s.buildCell(value, cellStyle{role: role, alignment: columns[index].Alignment()})
		}
	}
	s.writeRow(height, cells...)
}

// estimateLineCount returns how many lines text takes when it wraps in the column at columnIndex.
func (s *sheet) estimateLineCount(text string, columnIndex int) int {
	lineCount := 0
	for line := range strings.Lines(text) {
		lineCount += int(math.Ceil(float64(utf8.RuneCountInString(line)) / s.columnWidths[columnIndex]))
	}
	return lineCount
}

// writeTotals gives a summed column a formula that follows the filter. The cell also stores the
// total, for viewers that do not calculate.
func (s *sheet) writeTotals(table document.Table) error {
	cells := make([]any, len(table.Columns))
	for index, column := range table.Columns {
		cell := s.buildCell(table.Totals[index], cellStyle{role: roleTotal, alignment: column.Alignment()})
		if column.IsSummed {
			columnName, err := excelize.ColumnNumberToName(index + 1)
			if err != nil {
				return fmt.Errorf("name column %d: %w", index+1, err)
			}
			cell.Formula = fmt.Sprintf("SUBTOTAL(109,%[1]s%[2]d:%[1]s%[3]d)", columnName, headerRowNumber+1, s.rowCount)
		}
		cells[index] = cell
	}
	s.writeRow(0, cells...)
	return nil
}

// estimateColumnWidths fits the header, the totals and a sample of rows. Longer text wraps.
func (w *workbook) estimateColumnWidths(table document.Table) []float64 {
	// The margin also covers a number that is a few digits longer than any in the sample.
	const margin = 3
	characterCounts := make([]int, len(table.Columns))
	for index, column := range table.Columns {
		characterCounts[index] = max(utf8.RuneCountInString(column.Title), utf8.RuneCountInString(column.Subtitle)) + filterButtonWidth
	}
	widenColumns := func(values []document.Value) {
		for index, value := range values {
			characterCounts[index] = max(characterCounts[index], utf8.RuneCountInString(w.formatter.Format(value))+margin)
		}
	}
	for rowIndex := 0; rowIndex < table.RowCount; rowIndex += table.RowCount/widthSampleSize + 1 {
		widenColumns(table.BuildRow(rowIndex).Values)
	}
	widenColumns(table.Totals)

	widths := make([]float64, len(characterCounts))
	for index, characterCount := range characterCounts {
		widths[index] = float64(min(max(characterCount, minColumnWidth), maxColumnWidth))
	}
	return widths
}
