package roster

import (
	"fmt"
	"math/big"
	"regexp"
	"slices"
	"strings"

	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
)

var (
	// The text before the digits, the digits with their separators, and the text after them. The
	// point of "Rs.500" is not a decimal mark, and the dash of "45,-" is not a minus sign.
	amountPartsPattern = regexp.MustCompile(`^([^0-9]*\pL\.|[^0-9]*?)([.,]?[0-9](?:[0-9., '’]*[0-9])?)(?:[.,]-)?([^0-9]*)$`)
	// What a date or time format displays: 15/03/2027, 15-Mar, Mar-27, 10:30.
	displayedDatePattern = regexp.MustCompile(`[0-9][-/:][0-9\pL]|\pL{3}[-/][0-9]{1,2}$|^[0-9]{1,2}\.[0-9]{1,2}\.[0-9]{2,4}$`)
	minusReplacer        = strings.NewReplacer("−", "-", "–", "-", "—", "-")
	signRemover          = strings.NewReplacer("-", "", "+", "", "(", "", ")", "", " ", "")
)

// Currency describes the course's currency.
type Currency struct {
	Code string
	// Symbols may stand before or after an amount, as may Code.
	Symbols         []string
	MinorUnitDigits int
}

// amountParser parses the amounts of one column.
type amountParser struct {
	currency Currency
	// decimalMarks holds the marks that the column's unambiguous values use.
	decimalMarks map[rune]bool
}

func newAmountParser(currency Currency, cells []spreadsheet.Cell, isWorkbook bool) amountParser {
	// A workbook stores its numbers with a decimal point.
	decimalMarks := map[rune]bool{'.': isWorkbook}
	for _, cell := range cells {
		if parts := amountPartsPattern.FindStringSubmatch(cell.Raw); parts != nil {
			decimalMarks[detectDecimalMark(parts[2])] = true
		}
	}
	return amountParser{currency: currency, decimalMarks: decimalMarks}
}

// parseAmount returns a signed amount in minor units, or a message for the user.
func (p amountParser) parseAmount(cell spreadsheet.Cell) (amountMinor int64, message string) {
	// An accounting format displays zero as "$ -". Words such as "n/a" may hide a debt, so they fail.
	if p.isCourseCurrency(signRemover.Replace(minusReplacer.Replace(cell.Raw))) {
		return 0, ""
	}
	value, isStored := parseStoredNumber(cell.Raw)
	if isStored && cell.IsFormattedNumber() {
		if displayedDatePattern.MatchString(cell.Text) {
			return 0, fmt.Sprintf("“%s” is a date, not an amount", problem.Abbreviate(cell.Text))
		}
	} else if !isStored || !strings.ContainsAny(cell.Raw, "eE") {
		if value, message = p.parseText(cell.Raw); message != "" {
			return 0, fmt.Sprintf("“%s” %s", problem.Abbreviate(cell.Raw), message)
		}
	}
	amountMinor, ok := scaleAndRound(value, p.currency.MinorUnitDigits, money.MaxAmountMinor)
	if !ok {
		return 0, fmt.Sprintf("“%s” is too large an amount", problem.Abbreviate(cell.Text))
	}
	return amountMinor, ""
}

func (p amountParser) parseText(text string) (value *big.Rat, message string) {
	const notAnAmount = "is not an amount"
	parts := amountPartsPattern.FindStringSubmatch(minusReplacer.Replace(text))
	if parts == nil {
		return nil, notAnAmount
	}
	prefix, digits, suffix := parts[1], parts[2], parts[3]
	if unit := strings.TrimSuffix(signRemover.Replace(prefix+suffix), "."); !p.isCourseCurrency(unit) {
		return nil, notAnAmount + " in " + p.currency.Code
	}

	var ok bool
	if tail := threeDigitTailPattern.FindStringSubmatch(digits); tail != nil {
		if value, ok = p.parseThreeDigitTail(digits, rune(tail[1][0])); !ok {
			return nil, fmt.Sprintf("can be read in two ways. Write %s, or round the fraction", extractDigits(digits))
		}
	} else if value, ok = parseEitherDecimal(digits); !ok {
		return nil, notAnAmount
	}

	isParenthesized := strings.Contains(prefix, "(") && strings.Contains(suffix, ")")
	if isParenthesized || strings.Contains(prefix+suffix, "-") {
		value.Neg(value)
	}
	return value, ""
}

func (p amountParser) isCourseCurrency(unit string) bool {
	return unit == "" || strings.EqualFold(unit, p.currency.Code) ||
		slices.ContainsFunc(p.currency.Symbols, func(symbol string) bool { return strings.EqualFold(unit, strings.TrimSuffix(symbol, ".")) })
}

// parseThreeDigitTail reads 1,200 as a typed amount is read: the separator is grouping, except in a
// three-decimal currency. It reports false when other values of the column contradict that.
func (p amountParser) parseThreeDigitTail(digits string, separator rune) (*big.Rat, bool) {
	otherMark := '.'
	if separator == '.' {
		otherMark = ','
	}
	decimalMark, groupingMark := otherMark, separator
	if p.currency.MinorUnitDigits == 3 {
		decimalMark, groupingMark = separator, otherMark
	}
	if p.decimalMarks[groupingMark] {
		return nil, false
	}
	return parseDecimal(digits, decimalMark)
}
