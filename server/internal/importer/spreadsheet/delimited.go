package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxLineBytes bounds the fields that encoding/csv allocates for one line.
const maxLineBytes = 64 << 10

var (
	separators = []rune{'\t', ';', ',', '|'}
	// Excel's "sep=;" first line names the separator.
	separatorHintPattern = regexp.MustCompile(`^(?i:sep)=([\t;,|])\n`)
	lineEndReplacer      = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")
)

func readDelimitedText(content []byte) (Table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(decoded) || bytes.IndexByte(decoded, 0) >= 0 {
		return Table{}, NewFileError(
			"This file is not Unicode text. Save it as “CSV UTF-8” or as an Excel Workbook (.xlsx), and choose it again.",
			"file is neither UTF-8 nor UTF-16 with a byte order mark")
	}
	text := lineEndReplacer.Replace(string(decoded))
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return Table{}, NewFileError("This file has a line that is too long to be a list of students.",
				"line of %d bytes exceeds %d", len(line), maxLineBytes)
		}
	}

	var separator rune
	if hint := separatorHintPattern.FindStringSubmatch(text); hint != nil {
		separator, text = rune(hint[1][0]), text[len(hint[0]):]
	} else {
		separator = detectSeparator(text)
	}

	// Lenient quoting would let an unclosed quote swallow the following rows, so it is used only
	// for a file that has a quote inside an unquoted value, such as a nickname.
	rows, err := readRecords(newCSVReader(text, separator, false))
	if errors.Is(err, csv.ErrBareQuote) {
		rows, err = readRecords(newCSVReader(text, separator, true))
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return Table{}, NewFileError(
			fmt.Sprintf("Row %d has a quotation mark that is not closed. Fix it and choose the file again.", parseError.StartLine),
			"parse CSV: %v", err)
	}
	return Table{Rows: rows}, err
}

func newCSVReader(text string, separator rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = hasLazyQuotes
	reader.ReuseRecord = true
	// Trimming would also remove the tabs around an empty field.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

func readRecords(reader *csv.Reader) ([]Row, error) {
	var buffer rowBuffer
	for {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return buffer.rows, nil
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		if reader.LazyQuotes && hasSwallowedRow(fields, reader.Comma) {
			return nil, &csv.ParseError{StartLine: lineNumber, Err: csv.ErrQuote}
		}
		if err := buffer.appendRow(lineNumber, fields, fields); err != nil {
			return nil, err
		}
	}
}

func hasSwallowedRow(fields []string, separator rune) bool {
	for _, field := range fields {
		if _, nextLines, ok := strings.Cut(field, "\n"); ok && strings.ContainsRune(nextLines, separator) {
			return true
		}
	}
	return false
}

// detectSeparator returns the separator that gives the most leading records the same number of
// fields. A decimal comma loses to the real separator because the header has none.
func detectSeparator(text string) rune {
	bestSeparator, bestRecordCount, bestFieldCount := separators[0], 0, 0
	for _, separator := range separators {
		reader := newCSVReader(text, separator, true)
		recordCounts := map[int]int{}
		for range 2 * HeadRowCount {
			fields, err := reader.Read()
			if err != nil {
				break
			}
			fieldCount := len(fields)
			if fieldCount < 2 {
				continue
			}
			recordCounts[fieldCount]++
			recordCount := recordCounts[fieldCount]
			if recordCount > bestRecordCount || (recordCount == bestRecordCount && fieldCount > bestFieldCount) {
				bestSeparator, bestRecordCount, bestFieldCount = separator, recordCount, fieldCount
			}
		}
	}
	return bestSeparator
}
