// Package xlsx renders a document as an Excel workbook: one sheet per table, then a summary.
package xlsx

import (
	"archive/zip"
	"compress/flate"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"
	"unicode/utf16"

	"github.com/xuri/excelize/v2"

	"classtally/server/internal/report/document"
)

const summarySheetName = "Summary"

// workbook builds one file.
type workbook struct {
	file      *excelize.File
	document  document.Document
	formatter document.Formatter
	styleIDs  map[cellStyle]int
	// sheetNames holds the names in use, in lower case, since Excel ignores their case.
	sheetNames map[string]bool
}

// Render writes doc to output. It stops when ctx is cancelled.
func Render(ctx context.Context, doc document.Document, output io.Writer) (err error) {
	w := &workbook{
		file:       excelize.NewFile().SetZipWriter(newFastZipWriter),
		document:   doc,
		formatter:  document.NewFormatter(doc.Currency, ""),
		styleIDs:   map[cellStyle]int{},
		sheetNames: map[string]bool{},
	}
	// Close removes the temporary files of large sheets.
	defer func() { err = errors.Join(err, w.file.Close()) }()

	for index, table := range doc.Tables {
		if err := w.writeTable(ctx, table); err != nil {
			return fmt.Errorf("write table %d: %w", index, err)
		}
	}
	if err := w.writeSummary(); err != nil {
		return fmt.Errorf("write summary: %w", err)
	}
	createdAt := doc.CreatedAt.UTC().Format(time.RFC3339)
	properties := excelize.DocProperties{Title: doc.Title, Creator: "Classtally", Created: createdAt, Modified: createdAt}
	if err := w.file.SetDocProps(&properties); err != nil {
		return fmt.Errorf("set workbook properties: %w", err)
	}
	if err := w.file.Write(output); err != nil {
		return fmt.Errorf("write workbook: %w", err)
	}
	return nil
}

// newFastZipWriter compresses at the fastest level; the default level takes most of an export's time.
func newFastZipWriter(output io.Writer) excelize.ZipWriter {
	var compressor *flate.Writer
	writer := zip.NewWriter(output)
	writer.RegisterCompressor(zip.Deflate, func(entry io.Writer) (_ io.WriteCloser, err error) {
		if compressor == nil {
			compressor, err = flate.NewWriter(entry, flate.BestSpeed)
			return compressor, err
		}
		compressor.Reset(entry)
		return compressor, nil
	})
	return writer
}

// addSheet adds a sheet named after title and returns its name.
func (w *workbook) addSheet(title string) (string, error) {
	name := buildSheetName(title, "")
	for copyNumber := 2; w.sheetNames[strings.ToLower(name)]; copyNumber++ {
		name = buildSheetName(title, fmt.Sprintf(" (%d)", copyNumber))
	}
	w.sheetNames[strings.ToLower(name)] = true
	if len(w.sheetNames) == 1 {
		return name, w.file.SetSheetName(w.file.GetSheetName(0), name)
	}
	_, err := w.file.NewSheet(name)
	return name, err
}

// buildSheetName returns title and suffix within Excel's rules for sheet names.
func buildSheetName(title, suffix string) string {
	characters := []rune(strings.Map(func(character rune) rune {
		if strings.ContainsRune(`:\/?*[]'`, character) || unicode.IsControl(character) {
			return ' '
		}
		return character
	}, title))
	for len(utf16.Encode(characters))+len(suffix) > excelize.MaxSheetNameLength {
		characters = characters[:len(characters)-1]
	}
	name := strings.TrimSpace(string(characters))
	// Excel reserves the name History.
	if name == "" || strings.EqualFold(name, "History") {
		name = strings.TrimSpace(name + " sheet")
	}
	return name + suffix
}

func (w *workbook) writeSummary() error {
	sheet, err := w.openSheet(summarySheetName, []float64{30, 22}, nil)
	if err != nil {
		return err
	}
	sheet.writeHeading(w.document.Title, "")
	for _, figure := range w.document.Figures {
		sheet.writeRow(0,
			sheet.buildCell(document.Text(figure.Label), cellStyle{}),
			sheet.buildCell(figure.Value, cellStyle{role: roleTotal, alignment: document.AlignRight}),
		)
	}
	sheet.writeRow(0)
	for _, note := range w.document.Notes {
		sheet.writeCaption(note)
	}
	sheet.writeCaption("Created " + w.document.CreatedAt.Format(document.DateLayout+", 15:04"))
	return sheet.flush()
}
