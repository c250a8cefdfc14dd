package xlsx

import (
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"classtally/server/internal/report/document"
)

type cellRole uint8

const (
	roleBody cellRole = iota
	roleVoided
	roleTitle
	roleCaption
	roleHeader
	roleTotal
)

// cellStyle identifies a style of the workbook.
type cellStyle struct {
	role      cellRole
	kind      document.Kind
	tone      document.Tone
	alignment document.Alignment
}

var horizontalAlignments = map[document.Alignment]string{
	document.AlignLeft:   "left",
	document.AlignCenter: "center",
	document.AlignRight:  "right",
}

// getStyleID adds style to the workbook on its first use.
func (w *workbook) getStyleID(style cellStyle) (int, error) {
	if styleID, isKnown := w.styleIDs[style]; isKnown {
		return styleID, nil
	}
	styleID, err := w.file.NewStyle(buildStyle(style, w.document.Currency))
	if err != nil {
		return 0, fmt.Errorf("add style %+v: %w", style, err)
	}
	w.styleIDs[style] = styleID
	return styleID, nil
}

func buildStyle(style cellStyle, currency document.Currency) *excelize.Style {
	result := &excelize.Style{
		Font: &excelize.Font{Family: "Calibri", Size: 11, Color: formatColor(style.tone.Color())},
		Alignment: &excelize.Alignment{
			Horizontal: horizontalAlignments[style.alignment],
			Vertical:   "top",
			WrapText:   style.kind == document.KindText,
		},
	}
	if numberFormat := getNumberFormat(style.kind, currency); numberFormat != "" {
		result.CustomNumFmt = &numberFormat
	}
	switch style.role {
	case roleBody:
	case roleVoided:
		result.Font.Color, result.Font.Strike = formatColor(document.ColorTextMuted), style.kind == document.KindAmount
	case roleTitle:
		result.Font.Bold, result.Font.Size, result.Alignment.WrapText = true, 16, false
	case roleCaption:
		result.Font.Color, result.Alignment.WrapText = formatColor(document.ColorTextMuted), false
	case roleHeader:
		result.Font.Bold, result.Font.Color = true, formatColor(document.ColorWhite)
		result.Fill = buildFill(document.ColorAccent)
	case roleTotal:
		result.Font.Bold, result.Fill = true, buildFill(document.ColorSurface)
	}
	return result
}

func getNumberFormat(kind document.Kind, currency document.Currency) string {
	switch kind {
	case document.KindText:
		// A text cell stays text when it is edited, even if it starts with = or 0.
		return "@"
	case document.KindCount:
		return "#,##0"
	case document.KindAmount:
		digits := "#,##0"
		if currency.MinorUnitDigits > 0 {
			digits += "." + strings.Repeat("0", currency.MinorUnitDigits)
		}
		if len([]rune(currency.Symbol)) > 1 {
			return fmt.Sprintf(`"%s "%s`, currency.Symbol, digits)
		}
		return fmt.Sprintf(`"%s"%s`, currency.Symbol, digits)
	case document.KindPercent:
		return "0%"
	case document.KindDate:
		return "d mmm yyyy"
	case document.KindMonth:
		return "mmmm yyyy"
	default:
		return ""
	}
}

func buildFill(color document.Color) excelize.Fill {
	const solidPattern = 1
	return excelize.Fill{Type: "pattern", Pattern: solidPattern, Color: []string{formatColor(color)}}
}

func formatColor(color document.Color) string { return fmt.Sprintf("%06X", int(color)) }
