package roster

import (
	"math/big"
	"regexp"
	"strings"
)

var (
	// The stored form of a workbook's number.
	storedNumberPattern = regexp.MustCompile(`^-?[0-9]{0,30}\.?[0-9]{1,30}([eE][-+]?[0-9]{1,2})?$`)
	// A single separator before exactly three digits, which may be a decimal mark or grouping.
	threeDigitTailPattern = regexp.MustCompile(`^[1-9][0-9]{0,2}([.,])[0-9]{3}$`)
	// Digit groups of three, or of two before the last as in India. Each pattern captures the
	// integer part and the fraction.
	numberPatterns = map[rune]*regexp.Regexp{
		'.': regexp.MustCompile(`^([0-9]{0,30}|[1-9][0-9]{0,2}(?:[, '’][0-9]{2,3}){0,9}[, '’][0-9]{3})(?:\.([0-9]{0,30}))?$`),
		',': regexp.MustCompile(`^([0-9]{0,30}|[1-9][0-9]{0,2}(?:[. '’][0-9]{3}){1,9})(?:,([0-9]{0,30}))?$`),
	}
)

// parseDecimal parses unsigned digits whose decimal mark is decimalMark.
func parseDecimal(digits string, decimalMark rune) (*big.Rat, bool) {
	match := numberPatterns[decimalMark].FindStringSubmatch(digits)
	if match == nil || match[1]+match[2] == "" {
		return nil, false
	}
	return new(big.Rat).SetString("0" + extractDigits(match[1]) + "." + match[2] + "0")
}

// detectDecimalMark returns the only decimal mark with which digits can be read, or 0.
func detectDecimalMark(digits string) rune {
	_, isPointValid := parseDecimal(digits, '.')
	_, isCommaValid := parseDecimal(digits, ',')
	switch {
	case isPointValid && !isCommaValid:
		return '.'
	case isCommaValid && !isPointValid:
		return ','
	default:
		return 0
	}
}

// parseEitherDecimal parses unsigned digits with a decimal point, or else a decimal comma.
func parseEitherDecimal(digits string) (*big.Rat, bool) {
	if value, ok := parseDecimal(digits, '.'); ok {
		return value, true
	}
	return parseDecimal(digits, ',')
}

func parseStoredNumber(raw string) (*big.Rat, bool) {
	if !storedNumberPattern.MatchString(raw) {
		return nil, false
	}
	return new(big.Rat).SetString(raw)
}

// scaleAndRound returns value × 10^exponent, rounded half away from zero. It reports false when the
// result's magnitude is above limit.
func scaleAndRound(value *big.Rat, exponent int, limit int64) (int64, bool) {
	scale := new(big.Int).Exp(big.NewInt(10), big.NewInt(int64(exponent)), nil)
	// FloatString rounds halves away from zero.
	rounded, _ := new(big.Int).SetString(new(big.Rat).Mul(value, new(big.Rat).SetInt(scale)).FloatString(0), 10)
	return rounded.Int64(), rounded.CmpAbs(big.NewInt(limit)) <= 0
}

func extractDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}
