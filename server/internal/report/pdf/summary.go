package pdf

import (
	"math"
	"strings"

	"classtally/server/internal/report/document"
)

const (
	logoSize      = 26.0
	figureHeight  = 52.0
	figureGap     = 8.0
	figurePadding = 11.0
	cardRadius    = 10.0
	plotHeight    = 46.0
	maxBarWidth   = 26.0
)

var (
	courseNameStyle = textStyle{size: 11, isBold: true, color: document.ColorText}
	titleStyle      = textStyle{size: 22, isBold: true, color: document.ColorText}
	scopeStyle      = textStyle{size: 10, color: document.ColorTextMuted}
	sectionStyle    = textStyle{size: 11, isBold: true, color: document.ColorText}
	barLabelStyle   = textStyle{size: 6.5, color: document.ColorTextMuted, alignment: document.AlignCenter}
)

func (c *canvas) drawHeading(doc document.Document) {
	const createdAtWidth = 150
	c.drawLogo(pageMargin, c.top)

	nameArea := rectangle{left: pageMargin + logoSize + 9}
	nameArea.width = pageMargin + c.contentWidth - createdAtWidth - nameArea.left
	nameLines := c.wrapText(c.prepareText(doc.CourseName), nameArea.width, courseNameStyle)
	nameHeight := float64(len(nameLines)) * courseNameStyle.lineHeight()
	nameArea.top = c.top + max(0, logoSize-nameHeight)/2
	c.drawLines(nameArea, courseNameStyle, nameLines...)

	createdAtStyle := textStyle{size: 8, color: document.ColorTextMuted, alignment: document.AlignRight}
	createdAtArea := rectangle{left: pageMargin, top: c.top + (logoSize-createdAtStyle.lineHeight())/2, width: c.contentWidth}
	c.drawLines(createdAtArea, createdAtStyle, "Created "+doc.CreatedAt.Format(document.DateLayout+", 15:04"))

	c.top += max(logoSize, nameHeight) + 12
	c.drawParagraph(doc.Title, titleStyle)
	c.drawParagraph(strings.Join(doc.Scope, " · "), scopeStyle)
	c.top += 12
}

// drawLogo draws the product's mark: four tally strokes crossed by a fifth.
func (c *canvas) drawLogo(left, top float64) {
	c.fillGradient(rectangle{left, top, logoSize, logoSize}, 7)
	c.pdf.SetLineCapStyle("round")
	c.pdf.SetLineWidth(1.8)
	c.pdf.SetDrawColor(document.ColorWhite.RGB())
	for _, offset := range []float64{7.9, 11.3, 14.7, 18.1} {
		c.pdf.Line(left+offset, top+7.5, left+offset, top+18.5)
	}
	c.pdf.SetDrawColor(document.ColorTeal.RGB())
	c.pdf.Line(left+5.5, top+16.4, left+20.5, top+9.6)
	c.pdf.SetLineCapStyle("butt")
}

func (c *canvas) drawFigures(figures []document.Figure) {
	if len(figures) == 0 {
		return
	}
	cardWidth := (c.contentWidth+figureGap)/float64(len(figures)) - figureGap
	for index, figure := range figures {
		card := rectangle{pageMargin + float64(index)*(cardWidth+figureGap), c.top, cardWidth, figureHeight}
		labelStyle := textStyle{size: 8, color: document.ColorTextMuted}
		valueStyle := textStyle{size: 15, isBold: true, color: figure.Value.Tone.Color()}
		if index == 0 {
			c.fillGradient(card, cardRadius)
			labelStyle.color, valueStyle.color = document.ColorWhite, document.ColorWhite
		} else {
			c.fillRectangle(card, cardRadius, document.ColorBackground)
		}

		area := rectangle{left: card.left + figurePadding, top: card.top + 9, width: card.width - 2*figurePadding}
		c.drawLines(area, labelStyle, c.shortenText(c.prepareText(figure.Label), area.width, labelStyle))
		text := c.prepareValue(figure.Value)
		if text == "" {
			text = "–"
		}
		// A long amount shrinks, since it can be neither wrapped nor cut.
		valueStyle.size *= min(1, area.width/c.measureText(text, valueStyle))
		area.top += labelStyle.lineHeight() + 2
		c.drawLines(area, valueStyle, text)
	}
	c.top += figureHeight + figureGap
}

// drawChart draws bars from a zero line. A single bar compares nothing, so it is omitted.
func (c *canvas) drawChart(chart document.Chart) {
	var lowest, highest float64
	for _, bar := range chart.Bars {
		lowest, highest = min(lowest, float64(bar.Value.Number)), max(highest, float64(bar.Value.Number))
	}
	if len(chart.Bars) < 2 || lowest == highest {
		return
	}
	c.drawParagraph(chart.Title, sectionStyle)

	slotWidth := c.contentWidth / float64(len(chart.Bars))
	barWidth := min(maxBarWidth, slotWidth*0.6)
	scale := plotHeight / (highest - lowest)
	plotTop := c.top + barLabelStyle.lineHeight() + 4
	zeroTop := plotTop + highest*scale
	hasRoomForValues := c.measureWidestValue(chart.Bars) < slotWidth-2
	c.drawRule(zeroTop)

	for index, bar := range chart.Bars {
		slot := rectangle{left: pageMargin + float64(index)*slotWidth, width: slotWidth}
		signedHeight := float64(bar.Value.Number) * scale
		area := rectangle{slot.left + (slotWidth-barWidth)/2, zeroTop - max(0, signedHeight), barWidth, math.Abs(signedHeight)}
		if bar.Value.Number != 0 {
			color := document.ColorAccent
			if bar.Value.Number < 0 {
				color = document.ColorDanger
			}
			c.fillRectangle(area, min(2.5, area.height/2, barWidth/2), color)
			if hasRoomForValues || float64(bar.Value.Number) == highest {
				slot.top = area.top - barLabelStyle.lineHeight() - 1
				c.drawLines(slot, barLabelStyle, c.prepareValue(bar.Value))
			}
		}
		slot.top = plotTop + plotHeight + 3
		c.drawLines(slot, barLabelStyle, c.shortenText(c.prepareText(bar.Label), slotWidth-1, barLabelStyle))
	}
	c.top = plotTop + plotHeight + 3 + barLabelStyle.lineHeight() + blockGap
}

func (c *canvas) measureWidestValue(bars []document.Figure) float64 {
	widest := 0.0
	for _, bar := range bars {
		widest = max(widest, c.measureText(c.prepareValue(bar.Value), barLabelStyle))
	}
	return widest
}
