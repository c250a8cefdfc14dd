package pdf

import (
	"context"
	"slices"

	"classtally/server/internal/report/document"
)

const (
	cellPadding        = 6.0
	gridCellPadding    = 3.0
	minGridColumnWidth = 33.0
	maxGridColumnWidth = 96.0
	// maxJournalNameWidth leaves most of the page to a journal's grid columns.
	maxJournalNameWidth = 170.0
)

// columnLayout positions one column of a table on the page.
type columnLayout struct {
	document.Column
	// index is the column's position in the table.
	index int
	width float64
}

func (l columnLayout) padding() float64 {
	if l.IsGrid {
		return gridCellPadding
	}
	return cellPadding
}

func (l columnLayout) canWrap() bool { return l.Kind == document.KindText && !l.IsGrid }

// measureColumns returns the columns of table, each as wide as its widest cell.
func (c *canvas) measureColumns(ctx context.Context, table document.Table) ([]columnLayout, error) {
	columns := make([]columnLayout, len(table.Columns))
	for index, column := range table.Columns {
		width := max(
			c.measureText(c.prepareText(column.Title), headerStyle),
			c.measureText(c.prepareText(column.Subtitle), headerSubtitleStyle),
		)
		if column.IsGrid {
			width = min(max(width, minGridColumnWidth-2*gridCellPadding), maxGridColumnWidth)
		}
		columns[index] = columnLayout{Column: column, index: index, width: width}
	}
	widenColumns := func(values []document.Value, style textStyle) {
		for index, value := range values {
			columns[index].width = max(columns[index].width, c.measureText(c.prepareValue(value), style))
		}
	}
	for rowIndex := range table.RowCount {
		if err := c.checkProgress(ctx); err != nil {
			return nil, err
		}
		widenColumns(table.BuildRow(rowIndex).Values, bodyStyle)
	}
	widenColumns(table.Totals, totalsStyle)
	for index := range columns {
		columns[index].width += 2 * columns[index].padding()
	}
	return columns, nil
}

// splitIntoBands returns the sets of columns that are drawn as separate tables, each pageWidth
// wide. Only a journal has more than one: every band repeats the columns before the grid, and the
// last band has the columns after it.
func splitIntoBands(columns []columnLayout, pageWidth float64) [][]columnLayout {
	gridStart := slices.IndexFunc(columns, func(column columnLayout) bool { return column.IsGrid })
	if gridStart < 0 {
		return [][]columnLayout{fitColumns(columns, pageWidth)}
	}
	gridEnd := gridStart
	for gridEnd < len(columns) && columns[gridEnd].IsGrid {
		gridEnd++
	}
	leading, grid, trailing := columns[:gridStart], columns[gridStart:gridEnd], columns[gridEnd:]
	for index := range leading {
		leading[index].width = min(leading[index].width, maxJournalNameWidth)
	}

	var bands [][]columnLayout
	gridWidth := pageWidth - sumWidths(leading)
	for len(grid) > 1 && sumWidths(grid)+sumWidths(trailing) > gridWidth {
		columnCount := 1
		for columnCount < len(grid)-1 && sumWidths(grid[:columnCount+1]) <= gridWidth {
			columnCount++
		}
		bands = append(bands, fitColumns(slices.Concat(leading, grid[:columnCount]), pageWidth))
		grid = grid[columnCount:]
	}
	return append(bands, fitColumns(slices.Concat(leading, grid, trailing), pageWidth))
}

// fitColumns resizes columns to pageWidth. Spare width is shared in proportion. Missing width is
// taken from the widest text columns, which then wrap, so that an amount is never broken.
func fitColumns(columns []columnLayout, pageWidth float64) []columnLayout {
	const minTextWidth = 48
	for textWidthLimit := pageWidth; sumWidths(columns) > pageWidth && textWidthLimit > minTextWidth; textWidthLimit-- {
		for index, column := range columns {
			if column.canWrap() {
				columns[index].width = min(column.width, textWidthLimit)
			}
		}
	}
	scale := pageWidth / sumWidths(columns)
	for index := range columns {
		columns[index].width *= scale
	}
	return columns
}

func sumWidths(columns []columnLayout) float64 {
	total := 0.0
	for _, column := range columns {
		total += column.width
	}
	return total
}
