package pdf

import (
	"bytes"
	"strings"

	"codeberg.org/go-pdf/fpdf"

	"classtally/server/internal/report/document"
)

// Lengths are in points.
const (
	pageMargin      = 36.0
	footerHeight    = 16.0
	lineHeightRatio = 1.36
	// baselineRatio is the distance from the top of a line to its baseline, per point of size.
	baselineRatio = 1.04
	fontFamily    = "NotoSans"
)

type textStyle struct {
	size      float64
	isBold    bool
	isStruck  bool
	color     document.Color
	alignment document.Alignment
}

func (s textStyle) lineHeight() float64 { return s.size * lineHeightRatio }

type rectangle struct{ left, top, width, height float64 }

// canvas draws on the pages of one PDF. As in fpdf, the first error is kept and stops all drawing.
type canvas struct {
	pdf       *fpdf.Fpdf
	charset   *charset
	formatter document.Formatter
	// top is where the next block starts, and bottom where the page's content must end.
	top, bottom  float64
	contentWidth float64
	// fontStyle and fontSize are the selected font, which is written to the page only on change.
	fontStyle string
	fontSize  float64
}

func newCanvas(doc document.Document) (*canvas, error) {
	characters, err := newCharset()
	if err != nil {
		return nil, err
	}
	orientation := fpdf.OrientationPortrait
	if doc.IsLandscape {
		orientation = fpdf.OrientationLandscape
	}
	pdf := fpdf.New(orientation, fpdf.UnitPoint, fpdf.PageSizeA4, "")
	pdf.SetAutoPageBreak(false, 0)
	// fpdf writes into the font's bytes while it subsets them.
	pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))

	pageWidth, pageHeight := pdf.GetPageSize()
	return &canvas{
		pdf:          pdf,
		charset:      characters,
		formatter:    selectFormatter(doc, characters),
		bottom:       pageHeight - pageMargin - footerHeight,
		contentWidth: pageWidth - 2*pageMargin,
	}, pdf.Error()
}

// selectFormatter replaces a currency symbol or a locale's digits that the font cannot draw with
// the ISO code or with English formatting.
func selectFormatter(doc document.Document, characters *charset) document.Formatter {
	if !characters.hasGlyphs(doc.Currency.Symbol) {
		doc.Currency.Symbol = doc.Currency.Code
	}
	const sampleAmountMinor = 1234567
	formatter := document.NewFormatter(doc.Currency, doc.Locale)
	if !characters.hasGlyphs(formatter.FormatAmount(sampleAmountMinor)) {
		return document.NewFormatter(doc.Currency, "")
	}
	return formatter
}

func (c *canvas) addPage() {
	c.pdf.AddPage()
	c.top = pageMargin
}

// reserveHeight starts a new page unless height still fits on this one.
func (c *canvas) reserveHeight(height float64) {
	if c.top+height > c.bottom && c.top > pageMargin {
		c.addPage()
	}
}

func (c *canvas) selectFont(style textStyle) {
	fontStyle := ""
	if style.isBold {
		fontStyle = "B"
	}
	if style.isStruck {
		fontStyle += "S"
	}
	if fontStyle != c.fontStyle || style.size != c.fontSize {
		c.fontStyle, c.fontSize = fontStyle, style.size
		c.pdf.SetFont(fontFamily, fontStyle, style.size)
	}
}

// prepareText returns text in the form that the other methods of canvas require.
func (c *canvas) prepareText(text string) string {
	filtered, err := c.charset.filterText(text)
	c.pdf.SetError(err)
	return filtered
}

func (c *canvas) prepareValue(value document.Value) string {
	return c.prepareText(c.formatter.Format(value))
}

func (c *canvas) measureText(text string, style textStyle) float64 {
	c.selectFont(style)
	return c.pdf.GetStringWidth(text)
}

// wrapText breaks text into lines of at most width: at a space, else after a hyphen, else
// inside the word.
func (c *canvas) wrapText(text string, width float64, style textStyle) []string {
	const roundingTolerance = 0.01
	var lines []string
	for text != "" {
		lineEnd, lineWidth := len(text), 0.0
		for index, character := range text {
			lineWidth += c.measureText(string(character), style)
			if lineWidth > width+roundingTolerance && index > 0 {
				lineEnd = index
				if spaceIndex := strings.LastIndexByte(text[:index+1], ' '); spaceIndex > 0 {
					lineEnd = spaceIndex
				} else if hyphenIndex := strings.LastIndexByte(text[:index], '-'); hyphenIndex > 0 {
					lineEnd = hyphenIndex + 1
				}
				break
			}
		}
		lines = append(lines, text[:lineEnd])
		text = strings.TrimLeft(text[lineEnd:], " ")
	}
	return lines
}

// shortenText returns the first line of text, with an ellipsis if there are more.
func (c *canvas) shortenText(text string, width float64, style textStyle) string {
	if c.measureText(text, style) <= width {
		return text
	}
	characters := []rune(text)
	for len(characters) > 0 && c.measureText(string(characters)+"…", style) > width {
		characters = characters[:len(characters)-1]
	}
	return strings.TrimSpace(string(characters)) + "…"
}

// drawLines draws lines from the top of area, aligned within its width.
func (c *canvas) drawLines(area rectangle, style textStyle, lines ...string) {
	c.pdf.SetTextColor(style.color.RGB())
	for index, line := range lines {
		left, spareWidth := area.left, area.width-c.measureText(line, style)
		switch style.alignment {
		case document.AlignCenter:
			left += spareWidth / 2
		case document.AlignRight:
			left += spareWidth
		case document.AlignLeft:
		}
		c.pdf.Text(left, area.top+float64(index)*style.lineHeight()+style.size*baselineRatio, line)
	}
}

// drawParagraph draws text as the next block, across the page.
func (c *canvas) drawParagraph(text string, style textStyle) {
	for _, line := range c.wrapText(c.prepareText(text), c.contentWidth, style) {
		c.reserveHeight(style.lineHeight())
		c.drawLines(rectangle{left: pageMargin, top: c.top, width: c.contentWidth}, style, line)
		c.top += style.lineHeight()
	}
}

func (c *canvas) fillRectangle(area rectangle, radius float64, color document.Color) {
	c.pdf.SetFillColor(color.RGB())
	c.pdf.RoundedRect(area.left, area.top, area.width, area.height, radius, "1234", "F")
}

func (c *canvas) fillGradient(area rectangle, radius float64) {
	startRed, startGreen, startBlue := document.ColorAccent.RGB()
	endRed, endGreen, endBlue := document.ColorAccentDark.RGB()
	c.pdf.ClipRoundedRect(area.left, area.top, area.width, area.height, radius, false)
	c.pdf.LinearGradient(area.left, area.top, area.width, area.height,
		startRed, startGreen, startBlue, endRed, endGreen, endBlue, 0, 1, 1, 0)
	c.pdf.ClipEnd()
}

// drawRule draws a hairline across the page at top.
func (c *canvas) drawRule(top float64) {
	c.pdf.SetDrawColor(document.ColorBorder.RGB())
	c.pdf.SetLineWidth(0.5)
	c.pdf.Line(pageMargin, top, pageMargin+c.contentWidth, top)
}
