// Package pdf renders a document as an A4 PDF.
package pdf

import (
	"context"
	"fmt"
	"io"
	"strings"

	"classtally/server/internal/report/document"
)

const (
	blockGap           = 16.0
	omittedSymbolsNote = "Emoji and some symbols are left out of this PDF. The Excel file keeps them."
)

var noteStyle = textStyle{size: 7.5, color: document.ColorTextMuted}

// Render writes doc to output. It returns an *UnsupportedTextError, and writes nothing, when doc
// holds letters that the embedded font cannot draw. It stops when ctx is cancelled.
func Render(ctx context.Context, doc document.Document, output io.Writer) error {
	c, err := newCanvas(doc)
	if err != nil {
		return err
	}
	c.addPage()
	c.drawHeading(doc)
	c.drawFigures(doc.Figures)
	for _, note := range doc.Notes {
		c.drawParagraph(note, noteStyle)
	}
	c.top += blockGap - figureGap
	c.drawChart(doc.Chart)
	for _, table := range doc.Tables {
		if err := c.drawTable(ctx, table); err != nil {
			return fmt.Errorf("draw table: %w", err)
		}
	}
	if c.charset.hasOmittedSymbols {
		c.drawParagraph(omittedSymbolsNote, noteStyle)
	}

	fullTitle := c.prepareText(strings.Join(append([]string{doc.CourseName, doc.Title}, doc.Scope...), " · "))
	c.drawFooters(fullTitle)
	c.pdf.SetTitle(fullTitle, true)
	c.pdf.SetCreator("Classtally", true)
	c.pdf.SetLang("en")
	c.pdf.SetCreationDate(doc.CreatedAt)
	c.pdf.SetModificationDate(doc.CreatedAt)
	if err := c.pdf.Output(output); err != nil {
		return fmt.Errorf("write PDF: %w", err)
	}
	return nil
}

// drawFooters runs last, when the page count is known.
func (c *canvas) drawFooters(fullTitle string) {
	const pageNumberWidth = 90
	area := rectangle{left: pageMargin, top: c.bottom + footerHeight, width: c.contentWidth}
	title := c.shortenText(fullTitle, area.width-pageNumberWidth, noteStyle)
	pageNumberStyle := noteStyle
	pageNumberStyle.alignment = document.AlignRight

	pageCount := c.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		c.pdf.SetPage(pageNumber)
		// Each page ended with a font and a fill colour of its own.
		c.fontSize = 0
		c.pdf.SetFillColor(noteStyle.color.RGB())
		c.drawLines(area, noteStyle, title)
		c.drawLines(area, pageNumberStyle, fmt.Sprintf("Page %d of %d", pageNumber, pageCount))
	}
}
