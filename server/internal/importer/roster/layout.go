// Package roster interprets a table of students: it finds the header, gives each column a meaning,
// parses the rows and plans what an import adds. It is pure: it reads no database and no clock.
package roster

import (
	"regexp"
	"slices"
	"strings"

	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/phone"
	"classtally/server/internal/problem"
)

const sampleCount = 3

// A cell that is a phone number or an amount, which no header is.
var numericCellPattern = regexp.MustCompile(`^[-+(]?\p{Sc}?[0-9][0-9 .,()%-]*$`)

// Column is one column of the table.
type Column struct {
	Header string
	// Samples are the first values below the header.
	Samples []string
	Field   Field
}

// Layout says where the students are in a table.
type Layout struct {
	// HeaderRowNumber is 0 when the table has no header.
	HeaderRowNumber int
	Columns         []Column
}

// LayoutChoice overrides the guessed layout. Its zero value overrides nothing.
type LayoutChoice struct {
	HeaderRowNumber *int
	// Fields has one entry per column.
	Fields []Field
}

// FindColumn returns the index of the column that holds field, or -1.
func (l Layout) FindColumn(field Field) int {
	return slices.IndexFunc(l.Columns, func(column Column) bool { return column.Field == field })
}

// HasName reports whether a column holds the student's name or a part of it.
func (l Layout) HasName() bool {
	return slices.ContainsFunc(l.Columns, func(column Column) bool { return column.Field.isName() })
}

// DescribeRow returns the values of row, shortened to one line.
func DescribeRow(row spreadsheet.Row) string {
	var values []string
	for _, cell := range row.Cells {
		if cell.Text != "" {
			values = append(values, cell.Text)
		}
	}
	return problem.Abbreviate(strings.Join(values, " · "))
}

// ScoreSheet rates how much the first rows of a sheet look like a list of students.
func ScoreSheet(head []spreadsheet.Row) int {
	return countMappedFields(guessFields(findHeaderRow(head)))
}

// ResolveLayout guesses the layout of table, and applies choice over the guess.
func ResolveLayout(table spreadsheet.Table, choice LayoutChoice) Layout {
	header := findHeaderRow(table.Rows[:min(len(table.Rows), spreadsheet.HeadRowCount)])
	if choice.HeaderRowNumber != nil {
		header = spreadsheet.Row{Number: *choice.HeaderRowNumber}
		if index := slices.IndexFunc(table.Rows, func(row spreadsheet.Row) bool { return row.Number == header.Number }); index >= 0 {
			header = table.Rows[index]
		}
	}
	fields := choice.Fields
	if fields == nil {
		fields = guessFields(header)
	}

	dataRows := selectDataRows(table, header.Number)
	columnCount := len(header.Cells)
	for _, row := range dataRows {
		columnCount = max(columnCount, len(row.Cells))
	}
	columns := make([]Column, columnCount)
	for index := range columns {
		columns[index] = Column{Header: header.GetCell(index).Text, Samples: collectSamples(dataRows, index), Field: FieldIgnored}
		if index < len(fields) {
			columns[index].Field = fields[index]
		}
	}
	layout := Layout{HeaderRowNumber: header.Number, Columns: columns}
	if choice.Fields == nil {
		layout.correctParentColumn()
	}
	return layout
}

// findHeaderRow returns the row of head that names the student and the most other fields. Without
// one, it is the first row that is wider than a title, or the zero Row when that row holds data.
func findHeaderRow(head []spreadsheet.Row) spreadsheet.Row {
	widestValueCount := 0
	for _, row := range head {
		widestValueCount = max(widestValueCount, row.CountValues())
	}
	var header spreadsheet.Row
	// One recognized word may be a title, such as "Students", unless the table has one column.
	bestMappedCount := min(widestValueCount-1, 1)
	for _, row := range head {
		fields := guessFields(row)
		if mappedCount := countMappedFields(fields); mappedCount > bestMappedCount && slices.ContainsFunc(fields, Field.isName) {
			header, bestMappedCount = row, mappedCount
		}
	}
	if header.Number > 0 {
		return header
	}
	index := slices.IndexFunc(head, func(row spreadsheet.Row) bool { return 2*row.CountValues() > widestValueCount })
	if index < 0 || slices.ContainsFunc(head[index].Cells, isNumericCell) {
		return spreadsheet.Row{}
	}
	return head[index]
}

// correctParentColumn reads a column headed only "Parent" as phones when that is what it holds.
func (l Layout) correctParentColumn() {
	index := l.FindColumn(FieldParentName)
	if index >= 0 && l.FindColumn(FieldParentPhone) < 0 && slices.ContainsFunc(l.Columns[index].Samples, phone.IsValid) {
		l.Columns[index].Field = FieldParentPhone
	}
}

func isNumericCell(cell spreadsheet.Cell) bool { return numericCellPattern.MatchString(cell.Text) }

func selectDataRows(table spreadsheet.Table, headerRowNumber int) []spreadsheet.Row {
	index := slices.IndexFunc(table.Rows, func(row spreadsheet.Row) bool { return row.Number > headerRowNumber })
	if index < 0 {
		return nil
	}
	return table.Rows[index:]
}

func collectSamples(rows []spreadsheet.Row, columnIndex int) []string {
	samples := []string{}
	for _, row := range rows {
		if text := row.GetCell(columnIndex).Text; text != "" {
			samples = append(samples, problem.Abbreviate(text))
		}
		if len(samples) == sampleCount {
			break
		}
	}
	return samples
}
