// Package spreadsheet reads an uploaded XLSX or delimited text file into rows of cells, in bounded
// memory. It knows nothing of what the columns mean.
package spreadsheet

import (
	"bytes"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Limits of one file.
const (
	MaxFileBytes     = 5 << 20
	MaxUnzippedBytes = 50 << 20
	MaxDataRowCount  = 10_000
	MaxColumnCount   = 100
	// HeadRowCount is the number of leading rows that may hold titles and the header.
	HeadRowCount = 20

	maxTextBytes = 2 * MaxFileBytes
)

var (
	zipSignature = []byte("PK\x03\x04")
	// Legacy .xls files and password-protected workbooks are both OLE compound files.
	oleSignature = []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1")
)

// Cell is one value. Both fields are trimmed, with runs of white space collapsed.
type Cell struct {
	// Text is what a spreadsheet program displays, such as "10%".
	Text string
	// Raw is what the file stores, such as "0.1". It equals Text unless a number format applies.
	Raw string
}

// IsFormattedNumber reports whether Raw is a number that a format displays differently.
func (c Cell) IsFormattedNumber() bool { return c.Raw != c.Text }

// Row is a row with at least one value.
type Row struct {
	// Number is the 1-based row or line number in the file.
	Number int
	Cells  []Cell
}

// GetCell returns the cell at columnIndex, or an empty one when the row has no such column.
func (r Row) GetCell(columnIndex int) Cell {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[columnIndex]
}

// CountValues returns the number of cells that are not empty.
func (r Row) CountValues() int {
	valueCount := 0
	for _, cell := range r.Cells {
		if cell.Raw != "" {
			valueCount++
		}
	}
	return valueCount
}

// Table is the content of a text file or of one sheet.
type Table struct {
	// SheetNames lists a workbook's visible sheets. It is empty for a text file.
	SheetNames []string
	SheetName  string
	Rows       []Row
}

// IsWorkbook reports whether the table comes from an XLSX file.
func (t Table) IsWorkbook() bool { return len(t.SheetNames) > 0 }

// Options chooses the sheet of a workbook.
type Options struct {
	// SheetName is the sheet to read. When it is empty, the sheet with the highest score is read.
	SheetName string
	// ScoreSheet rates the first HeadRowCount rows of a sheet that is not empty.
	ScoreSheet func(head []Row) int
}

// FileError is the refusal of a whole file.
type FileError struct {
	// Message tells the user what is wrong and how to fix it.
	Message string
	// Detail is the technical cause.
	Detail string
}

func (e *FileError) Error() string { return e.Detail }

// NewFileError returns a FileError with a formatted detail.
func NewFileError(message, detailFormat string, arguments ...any) *FileError {
	return &FileError{Message: message, Detail: fmt.Sprintf(detailFormat, arguments...)}
}

// The refusals of a file that is past a limit.
var (
	ErrFileTooLarge = NewFileError("This file is larger than 5 MB. Split it into smaller files.",
		"file exceeds %d bytes", MaxFileBytes)
	ErrTooManyRows = NewFileError("This file has more than 10,000 rows. Split it into smaller files.",
		"table exceeds %d data rows", MaxDataRowCount)
	ErrWorkbookTooLarge = NewFileError(
		"This workbook is too large. Copy the students, up to 10,000 rows, into a new workbook and choose that.",
		"workbook exceeds %d unzipped bytes, %d parts or %d XML tags", MaxUnzippedBytes, maxPartCount, maxTagCount)
)

// Read parses content by its signature, whatever the file's name. Every error is a *FileError.
func Read(content []byte, options Options) (Table, error) {
	switch {
	case len(content) > MaxFileBytes:
		return Table{}, ErrFileTooLarge
	case bytes.HasPrefix(content, oleSignature):
		return Table{}, NewFileError(
			"This is an old Excel file, or one with a password. Save it as an Excel Workbook (.xlsx) without a password, and choose it again.",
			"file is an OLE compound file")
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, options)
	default:
		return readDelimitedText(content)
	}
}

// rowBuffer collects the rows that have a value, and enforces the limits on their size.
type rowBuffer struct {
	rows      []Row
	byteCount int
}

func (b *rowBuffer) appendRow(number int, texts, rawValues []string) error {
	columnCount := len(rawValues)
	for columnCount > 0 && strings.TrimSpace(rawValues[columnCount-1]) == "" {
		columnCount--
	}
	if columnCount > MaxColumnCount {
		return NewFileError(
			fmt.Sprintf("Row %d has more than %d columns. Delete the columns you don't need.", number, MaxColumnCount),
			"row %d has %d columns, above %d", number, columnCount, MaxColumnCount)
	}
	row := Row{Number: number, Cells: make([]Cell, columnCount)}
	for index := range row.Cells {
		// Cells may all repeat one long shared string, so the file's size does not bound their text.
		if b.byteCount += len(rawValues[index]); b.byteCount > maxTextBytes {
			return ErrWorkbookTooLarge
		}
		raw := normalizeText(rawValues[index])
		row.Cells[index] = Cell{Text: raw, Raw: raw}
		if index < len(texts) && texts[index] != rawValues[index] {
			row.Cells[index].Text = normalizeText(texts[index])
		}
	}
	if row.CountValues() == 0 {
		return nil
	}
	if len(b.rows) >= MaxDataRowCount+HeadRowCount {
		return ErrTooManyRows
	}
	b.rows = append(b.rows, row)
	return nil
}

// invisibleRunes come along when text is pasted from a web page or a phone's contacts. The joiners
// U+200C and U+200D are absent because they are part of the spelling in some scripts.
var invisibleRunes = []rune{'\u00ad', '\u200b', '\u200e', '\u200f', '\u202a', '\u202b', '\u202c', '\u202d', '\u2060', '\ufeff'}

func normalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsControl(character):
			return ' '
		case slices.Contains(invisibleRunes, character):
			return -1
		default:
			return character
		}
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}
