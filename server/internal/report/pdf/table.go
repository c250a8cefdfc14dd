package pdf

import (
	"context"
	"fmt"

	"classtally/server/internal/report/document"
)

const (
	rowPadding = 3.6
	bandRadius = 5.0
	// minTableHeight keeps a title on the page of its header and first rows.
	minTableHeight = 110.0
)

var (
	headerStyle         = textStyle{size: 7.5, isBold: true, color: document.ColorAccentDark}
	headerSubtitleStyle = textStyle{size: 6.5, color: document.ColorTextMuted}
	bodyStyle           = textStyle{size: 8.5, color: document.ColorText}
	totalsStyle         = textStyle{size: 8.5, isBold: true, color: document.ColorText}
	captionStyle        = textStyle{size: 8, color: document.ColorTextMuted}
)

// cell is a value that is wrapped to its column.
type cell struct {
	lines []string
	style textStyle
	// isHighlighted puts a tint behind a journal mark that needs attention.
	isHighlighted bool
}

// checkProgress returns the reason to stop drawing, if there is one.
func (c *canvas) checkProgress(ctx context.Context) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	return c.pdf.Error()
}

func (c *canvas) drawTable(ctx context.Context, table document.Table) error {
	if table.RowCount == 0 {
		c.drawEmptyTable(table)
		return c.checkProgress(ctx)
	}
	columns, err := c.measureColumns(ctx, table)
	if err != nil {
		return err
	}
	bands := splitIntoBands(columns, c.contentWidth)
	for index, band := range bands {
		title := table.Title
		if len(bands) > 1 {
			title = fmt.Sprintf("%s, part %d of %d", title, index+1, len(bands))
		}
		if err := c.drawBand(ctx, table, title, band); err != nil {
			return err
		}
	}
	return nil
}

func (c *canvas) drawEmptyTable(table document.Table) {
	const messageHeight = 32
	c.reserveHeight(2 * messageHeight)
	c.drawTableTitle(table.Title, "")
	area := rectangle{pageMargin, c.top, c.contentWidth, messageHeight}
	c.fillRectangle(area, bandRadius, document.ColorBackground)
	style := textStyle{size: 9, color: document.ColorTextMuted, alignment: document.AlignCenter}
	area.top += (messageHeight - style.lineHeight()) / 2
	c.drawLines(area, style, c.prepareText(table.EmptyMessage))
	c.top += messageHeight + blockGap
}

func (c *canvas) drawTableTitle(title, caption string) {
	c.drawParagraph(title, sectionStyle)
	c.drawParagraph(caption, captionStyle)
	c.top += 5
}

func (c *canvas) drawBand(ctx context.Context, table document.Table, title string, columns []columnLayout) error {
	c.reserveHeight(minTableHeight)
	c.drawTableTitle(title, table.Caption)
	c.drawHeader(columns)
	continueOnNextPage := func() {
		c.addPage()
		c.drawTableTitle(title+" (continued)", "")
		c.drawHeader(columns)
	}

	totals := c.wrapRow(columns, document.Row{Values: table.Totals}, totalsStyle)
	for rowIndex := range table.RowCount {
		if err := c.checkProgress(ctx); err != nil {
			return err
		}
		cells := c.wrapRow(columns, table.BuildRow(rowIndex), bodyStyle)
		requiredHeight := measureRowHeight(cells)
		isLastRow := rowIndex == table.RowCount-1
		if isLastRow && totals != nil {
			// The totals never stand alone on a page.
			requiredHeight += measureRowHeight(totals)
		}
		if c.top+requiredHeight > c.bottom {
			continueOnNextPage()
		}
		// A row that is taller than a page is divided between its lines.
		for c.top+measureRowHeight(cells) > c.bottom {
			fittingLineCount := int((c.bottom - c.top - 2*rowPadding) / bodyStyle.lineHeight())
			c.drawRow(columns, takeLines(cells, fittingLineCount))
			continueOnNextPage()
		}
		c.drawRow(columns, cells)
		if !isLastRow || totals == nil {
			c.drawRule(c.top)
		}
	}
	if totals != nil {
		c.fillRectangle(rectangle{pageMargin, c.top, c.contentWidth, measureRowHeight(totals)}, bandRadius, document.ColorSurface)
		c.drawRow(columns, totals)
	}
	c.top += blockGap
	return nil
}

func (c *canvas) drawHeader(columns []columnLayout) {
	titles, subtitles := make([]cell, len(columns)), make([]cell, len(columns))
	for index, column := range columns {
		titles[index] = c.wrapCell(column, c.prepareText(column.Title), headerStyle)
		subtitles[index] = c.wrapCell(column, c.prepareText(column.Subtitle), headerSubtitleStyle)
	}
	const headerPadding = rowPadding + 1.5
	titleHeight := measureTextHeight(titles)
	height := titleHeight + measureTextHeight(subtitles) + 2*headerPadding
	c.fillRectangle(rectangle{pageMargin, c.top, c.contentWidth, height}, bandRadius, document.ColorSurface)
	c.drawCells(columns, titles, c.top+headerPadding)
	c.drawCells(columns, subtitles, c.top+headerPadding+titleHeight)
	c.top += height
}

// wrapRow returns the cells of row that are in columns, or nil for a row without values.
func (c *canvas) wrapRow(columns []columnLayout, row document.Row, baseStyle textStyle) []cell {
	if row.Values == nil {
		return nil
	}
	cells := make([]cell, len(columns))
	for index, column := range columns {
		value, style := row.Values[column.index], baseStyle
		style.color = value.Tone.Color()
		if row.IsVoided {
			style.color, style.isStruck = document.ColorTextMuted, value.Kind == document.KindAmount
		}
		cells[index] = c.wrapCell(column, c.prepareValue(value), style)
		cells[index].isHighlighted = column.IsGrid && (value.Tone == document.ToneWarning || value.Tone == document.ToneDanger)
	}
	return cells
}

func (c *canvas) wrapCell(column columnLayout, text string, style textStyle) cell {
	style.alignment = column.Alignment()
	return cell{lines: c.wrapText(text, column.width-2*column.padding(), style), style: style}
}

func (c *canvas) drawRow(columns []columnLayout, cells []cell) {
	c.drawCells(columns, cells, c.top+rowPadding)
	c.top += measureRowHeight(cells)
}

func (c *canvas) drawCells(columns []columnLayout, cells []cell, top float64) {
	left := pageMargin
	for index, column := range columns {
		area := rectangle{left: left + column.padding(), top: top, width: column.width - 2*column.padding()}
		if cells[index].isHighlighted {
			const width, overhang = 17.0, 1.0
			tintArea := rectangle{left + (column.width-width)/2, top - overhang, width, bodyStyle.lineHeight() + 2*overhang}
			c.fillRectangle(tintArea, 4, cells[index].style.color.Tint())
		}
		c.drawLines(area, cells[index].style, cells[index].lines...)
		left += column.width
	}
}

// takeLines removes the first lineCount lines from each of cells and returns them.
func takeLines(cells []cell, lineCount int) []cell {
	taken := make([]cell, len(cells))
	for index, source := range cells {
		splitIndex := min(lineCount, len(source.lines))
		taken[index] = cell{lines: source.lines[:splitIndex], style: source.style}
		cells[index].lines = source.lines[splitIndex:]
	}
	return taken
}

func measureTextHeight(cells []cell) float64 {
	height := 0.0
	for _, wrapped := range cells {
		height = max(height, float64(len(wrapped.lines))*wrapped.style.lineHeight())
	}
	return height
}

func measureRowHeight(cells []cell) float64 {
	return max(measureTextHeight(cells), bodyStyle.lineHeight()) + 2*rowPadding
}
