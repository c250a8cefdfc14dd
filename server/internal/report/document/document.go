// Package document is the tabular model that the preview, the PDF and the workbook of a report
// are all rendered from.
package document

import (
	"time"
)

// Document is a report, a statement or a payslip.
type Document struct {
	// Name is the name of the file, without its extension.
	Name       string
	CourseName string
	Title      string
	// Scope names the period and each filter, such as "March 2027" and "All groups".
	Scope []string
	// CreatedAt is in the course's time zone.
	CreatedAt time.Time
	Currency  Currency
	// Locale is the BCP 47 tag by which the PDF formats amounts. Empty means English.
	Locale      string
	IsLandscape bool
	Figures     []Figure
	Chart       Chart
	Tables      []Table
	// Notes say how the figures are counted.
	Notes []string
}

// Currency describes the amounts of a document.
type Currency struct {
	Code            string
	Symbol          string
	MinorUnitDigits int
}

// Figure is one number of the summary. The first figure of a document is its main result.
type Figure struct {
	Label string
	Value Value
}

// Chart is a series of bars whose values are of one kind.
type Chart struct {
	Title string
	// IsRanking states that the bars are names, largest first, and not dates.
	IsRanking bool
	Bars      []Figure
}

// Table is one section of a document.
type Table struct {
	Title   string
	Caption string
	Columns []Column
	// RowCount is the number of rows that BuildRow returns.
	RowCount int
	// OmittedRowCount is the number of further rows that a preview did not load. It is 0 in a file.
	OmittedRowCount int
	// BuildRow returns the row at index. Rows are built on demand, so that a large export holds
	// its query result only.
	BuildRow func(index int) Row
	// Totals has one value per column, or is nil.
	Totals []Value
	// EmptyMessage stands in for the rows when RowCount is 0.
	EmptyMessage string
}

// Row has one value per column.
type Row struct {
	Values []Value
	// IsVoided marks a record that no total counts.
	IsVoided bool
}

// Column describes one column of a table.
type Column struct {
	Title    string
	Subtitle string
	Kind     Kind
	// IsGrid marks a lesson or exam column of a journal. Grid columns are adjacent. The PDF
	// continues them in a further table when they do not fit the page.
	IsGrid bool
	// IsSummed states that the column's total is the sum of its rows.
	IsSummed bool
	Preview  PreviewRole
}

// PreviewRole says where the app's preview shows a column.
type PreviewRole uint8

// The preview shows a row as a title, a line of details and its first non-empty result.
const (
	PreviewHidden PreviewRole = iota
	PreviewTitle
	PreviewDetail
	PreviewResult
)

// Alignment is the horizontal position of a column's values.
type Alignment uint8

// Text and dates are left-aligned, numbers right-aligned and journal marks centred.
const (
	AlignLeft Alignment = iota
	AlignCenter
	AlignRight
)

// Alignment returns the alignment of the column's header and values.
func (c Column) Alignment() Alignment {
	switch {
	case c.IsGrid:
		return AlignCenter
	case c.Kind == KindText || c.Kind == KindDate || c.Kind == KindMonth || c.Kind == KindSerial:
		return AlignLeft
	default:
		return AlignRight
	}
}

// WithRows returns table with one row per record.
func WithRows[Record any](table Table, records []Record, buildRow func(Record) Row) Table {
	table.RowCount = len(records)
	table.BuildRow = func(index int) Row { return buildRow(records[index]) }
	return table
}

// NewRow returns a row of values.
func NewRow(values ...Value) Row { return Row{Values: values} }
