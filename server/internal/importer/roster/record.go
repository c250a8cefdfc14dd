package roster

import (
	"slices"
	"strings"
	"unicode"

	"classtally/server/internal/importer/spreadsheet"
)

var totalWords = foldWords("total totals subtotal sum итого всего cəmi yekun toplam summe gesamt totaux")

// Record is one parsed row of students.
type Record struct {
	RowNumber   int
	FullName    string
	Phone       string
	ParentName  string
	ParentPhone string
	GroupName   string
	// DiscountBasisPoints is nil when the cell is empty.
	DiscountBasisPoints *int
	// OpeningBalanceMinor is a debt when positive and a credit when negative.
	OpeningBalanceMinor int64
	// Errors are messages for the user. A record with any is not imported.
	Errors []string
}

// SkippedRow is a row that holds no student to add.
type SkippedRow struct {
	RowNumber int
	Text      string
	// Reason is in the user's words.
	Reason string
}

// RecordOptions says how to read amounts.
type RecordOptions struct {
	Currency Currency
	// IsDebtNegative is true for a file that writes a debt with a minus sign.
	IsDebtNegative bool
}

// ParseRecords parses the rows below the header. Its only error is spreadsheet.ErrTooManyRows.
func ParseRecords(table spreadsheet.Table, layout Layout, options RecordOptions) ([]Record, []SkippedRow, error) {
	rows := selectDataRows(table, layout.HeaderRowNumber)
	balanceCells := make([]spreadsheet.Cell, len(rows))
	for index, row := range rows {
		balanceCells[index] = row.GetCell(layout.FindColumn(FieldOpeningBalance))
	}
	parser := recordParser{
		layout:         layout,
		amounts:        newAmountParser(options.Currency, balanceCells, table.IsWorkbook()),
		isDebtNegative: options.IsDebtNegative,
		isWorkbook:     table.IsWorkbook(),
	}

	var records []Record
	var skippedRows []SkippedRow
	// Listing these shows the admin any student whom a wrong header row would lose.
	for _, row := range table.Rows[:len(table.Rows)-len(rows)] {
		if row.Number < layout.HeaderRowNumber {
			skippedRows = append(skippedRows, SkippedRow{RowNumber: row.Number, Text: DescribeRow(row), Reason: "Above the column names"})
		}
	}
	for index, row := range rows {
		record := parser.parseRecord(row)
		reason := parser.findSkipReason(row, record)
		if reason == "" && index == len(rows)-1 && isSumOf(record, records) {
			reason = totalRowReason
		}
		if reason == "" {
			records = append(records, record)
		} else {
			skippedRows = append(skippedRows, SkippedRow{RowNumber: row.Number, Text: DescribeRow(row), Reason: reason})
		}
	}
	if len(records) > spreadsheet.MaxDataRowCount {
		return nil, nil, spreadsheet.ErrTooManyRows
	}
	return records, skippedRows, nil
}

type recordParser struct {
	layout         Layout
	amounts        amountParser
	isDebtNegative bool
	isWorkbook     bool
}

func (p recordParser) parseRecord(row spreadsheet.Row) Record {
	getCell := func(field Field) spreadsheet.Cell { return row.GetCell(p.layout.FindColumn(field)) }
	record := Record{
		RowNumber:  row.Number,
		FullName:   readText(getCell(FieldFullName)),
		ParentName: readText(getCell(FieldParentName)),
		GroupName:  readText(getCell(FieldGroup)),
	}
	if record.FullName == "" {
		record.FullName = strings.TrimSpace(readText(getCell(FieldFirstName)) + " " + readText(getCell(FieldLastName)))
	}

	var phoneMessage, parentPhoneMessage, amountMessage string
	record.Phone, phoneMessage = parsePhone(getCell(FieldPhone))
	record.ParentPhone, parentPhoneMessage = parsePhone(getCell(FieldParentPhone))
	record.OpeningBalanceMinor, amountMessage = p.amounts.parseAmount(getCell(FieldOpeningBalance))
	if p.isDebtNegative {
		record.OpeningBalanceMinor = -record.OpeningBalanceMinor
	}
	discount, discountMessage := parseDiscount(getCell(FieldDiscount))
	if !isBlank(getCell(FieldDiscount)) {
		record.DiscountBasisPoints = &discount
	}

	nameMessage := checkName(record.FullName, "name")
	if record.FullName == "" {
		nameMessage = "The name is missing"
	}
	record.Errors = slices.DeleteFunc([]string{
		p.checkWidth(row), nameMessage, phoneMessage, checkName(record.ParentName, "parent's name"),
		parentPhoneMessage, checkName(record.GroupName, "group"), discountMessage, amountMessage,
	}, func(message string) bool { return message == "" })
	return record
}

// checkWidth detects an unquoted separator inside a value, which shifts the values after it.
func (p recordParser) checkWidth(row spreadsheet.Row) string {
	lastColumn := p.layout.Columns[len(row.Cells)-1]
	if p.isWorkbook || p.layout.HeaderRowNumber == 0 || lastColumn.Header != "" || lastColumn.Field != FieldIgnored {
		return ""
	}
	if slices.ContainsFunc(p.layout.Columns[len(row.Cells):], func(column Column) bool { return column.Header != "" }) {
		return ""
	}
	return "The row has more values than the header. Put a value that contains the separator in quotation marks, or name the extra column"
}

const totalRowReason = "A total, not a student"

// findSkipReason returns why row is not a student's row, or "".
func (p recordParser) findSkipReason(row spreadsheet.Row, record Record) string {
	mappedValueCount, repeatedHeaderCount := 0, 0
	for index, cell := range row.Cells {
		if column := p.layout.Columns[index]; column.Field != FieldIgnored && !isBlank(cell) {
			mappedValueCount++
			if strings.EqualFold(cell.Text, column.Header) {
				repeatedHeaderCount++
			}
		}
	}
	hasPhone := record.Phone != "" || record.ParentPhone != ""
	switch {
	case !hasPhone && isTotalLabel(record.FullName),
		!hasPhone && record.FullName == "" && slices.ContainsFunc(row.Cells, func(cell spreadsheet.Cell) bool { return isTotalLabel(cell.Text) }):
		return totalRowReason
	case mappedValueCount == 0:
		return "No student details"
	case repeatedHeaderCount == mappedValueCount:
		return "Repeats the header"
	case row.CountValues() == 1 && len(p.layout.Columns) > 1 && isNote(record.FullName):
		return "A note, not a student"
	default:
		return ""
	}
}

// isTotalLabel matches "Total", "Grand total" and "Total (3 students)", but not the name "Sum Yee".
func isTotalLabel(text string) bool {
	words := foldWords(text)
	if len(words) > 1 && (words[0] == "grand" || words[0] == "sub") {
		words = words[1:]
	}
	return len(words) > 0 && slices.Contains(totalWords, words[0]) && (len(words) == 1 || words[0] != "sum")
}

// isNote matches a footnote or section title that stands alone in the name column.
func isNote(text string) bool {
	const maxNameWordCount = 6
	isName := strings.ContainsFunc(text, unicode.IsLetter) && !strings.ContainsFunc(text, unicode.IsDigit) &&
		!strings.ContainsAny(text, ":#*") && len(strings.Fields(text)) <= maxNameWordCount
	return text != "" && !isName
}

// isSumOf recognizes a total row in any language: it carries the sum of the records above it, and
// none of the details that each of them has.
func isSumOf(record Record, records []Record) bool {
	lacksDetails := func(record Record) bool { return record.Phone+record.ParentPhone+record.GroupName == "" }
	if len(records) < 2 || record.OpeningBalanceMinor == 0 || !lacksDetails(record) {
		return false
	}
	var totalMinor int64
	for _, other := range records {
		totalMinor += other.OpeningBalanceMinor
	}
	return totalMinor == record.OpeningBalanceMinor && (record.FullName == "" || !slices.ContainsFunc(records, lacksDetails))
}
