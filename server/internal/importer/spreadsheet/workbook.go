package spreadsheet

import (
	"bytes"
	"errors"
	"math"
	"slices"

	"github.com/xuri/excelize/v2"
)

// maxInMemoryPartBytes is the size above which excelize keeps a sheet in a temporary file.
const maxInMemoryPartBytes = 4 << 20

func newUnreadableWorkbookError(cause error) *FileError {
	return NewFileError(
		"This file can't be read as a workbook. Save it as an Excel Workbook (.xlsx), and choose it again.",
		"read workbook: %v", cause)
}

func readWorkbook(content []byte, options Options) (Table, error) {
	if err := inspectArchive(content); err != nil {
		return Table{}, err
	}
	file, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: MaxUnzippedBytes, UnzipXMLSizeLimit: maxInMemoryPartBytes})
	if file != nil {
		// Close only removes temporary files, and its failure does not affect the rows.
		defer func() { _ = file.Close() }()
	}
	if err != nil {
		return Table{}, newUnreadableWorkbookError(err)
	}

	table := Table{SheetName: options.SheetName}
	table.SheetNames = slices.DeleteFunc(file.GetSheetList(), func(sheetName string) bool {
		isVisible, err := file.GetSheetVisible(sheetName)
		return err != nil || !isVisible
	})
	if len(table.SheetNames) == 0 {
		return Table{}, newUnreadableWorkbookError(errors.New("no visible sheet"))
	}
	if table.SheetName == "" {
		table.SheetName = chooseSheet(file, table.SheetNames, options.ScoreSheet)
	}
	if !slices.Contains(table.SheetNames, table.SheetName) {
		return Table{}, NewFileError("This workbook has no sheet with that name.",
			"sheetName %q is not in %q", table.SheetName, table.SheetNames)
	}
	table.Rows, err = readSheet(file, table.SheetName, math.MaxInt)
	return table, err
}

// chooseSheet returns the first of the sheets with the highest score.
func chooseSheet(file *excelize.File, sheetNames []string, scoreSheet func([]Row) int) string {
	if len(sheetNames) == 1 {
		return sheetNames[0]
	}
	bestName, bestScore := sheetNames[0], math.MinInt
	for _, sheetName := range sheetNames {
		head, err := readSheet(file, sheetName, HeadRowCount)
		if err != nil || len(head) == 0 {
			continue
		}
		if score := scoreSheet(head); score > bestScore {
			bestName, bestScore = sheetName, score
		}
	}
	return bestName
}

// readSheet streams up to rowLimit rows. An excelize iterator yields either displayed or stored
// values, so two of them advance together. Random access is avoided because it loads the sheet.
func readSheet(file *excelize.File, sheetName string, rowLimit int) ([]Row, error) {
	textRows, err := file.Rows(sheetName)
	if err != nil {
		return nil, newUnreadableWorkbookError(err)
	}
	defer func() { _ = textRows.Close() }()
	rawRows, err := file.Rows(sheetName)
	if err != nil {
		return nil, newUnreadableWorkbookError(err)
	}
	defer func() { _ = rawRows.Close() }()

	var buffer rowBuffer
	for number := 1; len(buffer.rows) < rowLimit && textRows.Next() && rawRows.Next(); number++ {
		texts, textErr := textRows.Columns()
		rawValues, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(textErr, rawErr); err != nil {
			return nil, newUnreadableWorkbookError(err)
		}
		if err := buffer.appendRow(number, texts, rawValues); err != nil {
			return nil, err
		}
	}
	if err := textRows.Error(); err != nil {
		return nil, newUnreadableWorkbookError(err)
	}
	return buffer.rows, nil
}
