package xlsx

import (
	"cmp"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"classtally/server/internal/calendar"
	"classtally/server/internal/money"
	"classtally/server/internal/report/document"
)

const (
	// headingRowCount is the number of rows that writeHeading writes.
	headingRowCount = 3
	// Heights are in points. They are set explicitly, since not every viewer fits a row to its text.
	titleHeight = 26
	lineHeight  = 15
)

// dateEpoch is day 0 of Excel's 1900 date system, for dates after February 1900.
var dateEpoch = calendar.NewDate(1899, 12, 30)

// sheet streams the rows of one worksheet. The first error is kept and returned by flush.
type sheet struct {
	workbook *workbook
	stream   *excelize.StreamWriter
	// columnWidths are in characters.
	columnWidths []float64
	rowCount     int
	err          error
}

// openSheet adds a sheet. filter is nil for a sheet that is not a table.
func (w *workbook) openSheet(title string, columnWidths []float64, filter *filterRange) (*sheet, error) {
	name, err := w.addSheet(title)
	if err != nil {
		return nil, fmt.Errorf("add sheet: %w", err)
	}
	// A stream writer keeps the sheet's settings only if they are made before it is created.
	if filter != nil {
		if err := w.file.AutoFilter(name, filter.reference, nil); err != nil {
			return nil, fmt.Errorf("set filter %s: %w", filter.reference, err)
		}
	}
	if err := w.setPageLayout(name); err != nil {
		return nil, fmt.Errorf("set page layout: %w", err)
	}
	stream, err := w.file.NewStreamWriter(name)
	if err != nil {
		return nil, fmt.Errorf("open stream writer: %w", err)
	}
	for index, width := range columnWidths {
		if err := stream.SetColWidth(index+1, index+1, width); err != nil {
			return nil, fmt.Errorf("set width of column %d: %w", index+1, err)
		}
	}
	if filter != nil {
		if err := stream.SetPanes(&filter.panes); err != nil {
			return nil, fmt.Errorf("freeze header: %w", err)
		}
	}
	return &sheet{workbook: w, stream: stream, columnWidths: columnWidths}, nil
}

// setPageLayout makes the sheet print on A4, one page wide.
func (w *workbook) setPageLayout(sheetName string) error {
	const paperSizeA4, unlimitedPages = 9, 0
	if err := w.file.SetSheetProps(sheetName, &excelize.SheetPropsOptions{FitToPage: new(true)}); err != nil {
		return err
	}
	orientation := "portrait"
	if w.document.IsLandscape {
		orientation = "landscape"
	}
	return w.file.SetPageLayout(sheetName, &excelize.PageLayoutOptions{
		Size: new(paperSizeA4), Orientation: &orientation, FitToWidth: new(1), FitToHeight: new(unlimitedPages),
	})
}

func (s *sheet) writeHeading(title, caption string) {
	doc := s.workbook.document
	s.writeRow(titleHeight, s.buildCell(document.Text(title), cellStyle{role: roleTitle}))
	s.writeCaption(strings.Join(append([]string{doc.CourseName}, doc.Scope...), " · "))
	s.writeCaption(caption)
}

func (s *sheet) writeCaption(text string) {
	s.writeRow(0, s.buildCell(document.Text(text), cellStyle{role: roleCaption}))
}

// writeRow appends a row of excelize.Cell values. A nil cell is left out, and a height of 0 is the default.
func (s *sheet) writeRow(height float64, cells ...any) {
	s.rowCount++
	s.err = cmp.Or(s.err, s.stream.SetRow("A"+strconv.Itoa(s.rowCount), cells, excelize.RowOpts{Height: height}))
}

// buildCell returns value as a typed cell. Text is written as a string, never as a formula.
func (s *sheet) buildCell(value document.Value, style cellStyle) excelize.Cell {
	style.kind, style.tone = value.Kind, value.Tone
	styleID, err := s.workbook.getStyleID(style)
	s.err = cmp.Or(s.err, err)
	return excelize.Cell{StyleID: styleID, Value: s.convertValue(value)}
}

// convertValue returns value in Excel's types. Excel has no number but float64. One division
// gives the float64 nearest to the decimal, which is exact to 15 digits.
func (s *sheet) convertValue(value document.Value) any {
	switch value.Kind {
	case document.KindText:
		return value.Text
	case document.KindCount, document.KindSerial:
		return value.Number
	case document.KindAmount:
		return float64(value.Number) / math.Pow10(s.workbook.document.Currency.MinorUnitDigits)
	case document.KindPercent:
		return float64(value.Number) / money.WholeBasisPoints
	case document.KindScore:
		return float64(value.Number) / 100
	case document.KindDate, document.KindMonth:
		return value.Date.DaysSince(dateEpoch)
	default:
		return nil
	}
}

func (s *sheet) flush() error {
	if s.err != nil {
		return s.err
	}
	return s.stream.Flush()
}
