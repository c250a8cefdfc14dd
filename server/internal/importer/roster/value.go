package roster

import (
	"fmt"
	"math/big"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/money"
	"classtally/server/internal/phone"
	"classtally/server/internal/problem"
)

// maxNameLength is the bound of the contract's Name schema.
const maxNameLength = 120

var (
	blankMarkers            = []string{"", "-", "--", "–", "—", "n/a", "none", "null"}
	scientificNumberPattern = regexp.MustCompile(`^[0-9]([.,][0-9]+)?[eE]\+?[0-9]+$`)
	// A whole number that a program wrote as a float, such as 500000001.0.
	zeroFractionPattern = regexp.MustCompile(`^([0-9]+)[.,]0$`)
	// ="0500" and '0500 keep a leading zero through Excel.
	textGuardPattern = regexp.MustCompile(`^="(.*)"$|^'(.*)$`)
	// A formula's failure, such as #N/A or #REF!.
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?])$`)
)

func isBlank(cell spreadsheet.Cell) bool {
	return slices.Contains(blankMarkers, strings.ToLower(cell.Raw))
}

func readText(cell spreadsheet.Cell) string {
	if isBlank(cell) {
		return ""
	}
	return cell.Text
}

// checkName returns a message for the user when name cannot be stored.
func checkName(name, label string) string {
	switch {
	case utf8.RuneCountInString(name) > maxNameLength:
		return fmt.Sprintf("The %s is longer than %d characters", label, maxNameLength)
	case formulaErrorPattern.MatchString(name):
		return fmt.Sprintf("The %s is the spreadsheet error %s", label, name)
	default:
		return ""
	}
}

// parsePhone returns a phone number as the file displays it, or a message for the user.
func parsePhone(cell spreadsheet.Cell) (number, message string) {
	number = textGuardPattern.ReplaceAllString(readText(cell), "$1$2")
	// A format such as 0000000000 supplies a leading zero; any other number format only obscures.
	value, isStored := parseStoredNumber(cell.Raw)
	if isStored && cell.IsFormattedNumber() && value.IsInt() && strings.ContainsAny(number, ".,eE") {
		number = value.Num().String()
	}
	number = zeroFractionPattern.ReplaceAllString(number, "$1")

	switch {
	case number == "" || number == "0":
		return "", ""
	case scientificNumberPattern.MatchString(number):
		return "", fmt.Sprintf("The phone number “%s” has lost its digits. Format the column as text, or use the Excel file", problem.Abbreviate(number))
	case !phone.IsValid(number):
		return "", fmt.Sprintf("“%s” is not one phone number", problem.Abbreviate(number))
	default:
		return number, ""
	}
}

// parseDiscount returns a discount in basis points, or a message for the user.
func parseDiscount(cell spreadsheet.Cell) (basisPoints int, message string) {
	if isBlank(cell) {
		return 0, ""
	}
	hasPercentSign := strings.Contains(cell.Text, "%")
	digits, isNegative := strings.CutPrefix(strings.Trim(cell.Text, "% +"), "-")
	percent, ok := parseStoredNumber(digits)
	if !ok {
		percent, ok = parseEitherDecimal(digits)
	}
	if !ok {
		return 0, fmt.Sprintf("The discount “%s” is not a percentage", problem.Abbreviate(cell.Text))
	}
	if stored, isStored := parseStoredNumber(cell.Raw); isStored && cell.IsFormattedNumber() {
		percent = resolveStoredPercent(stored.Abs(stored), percent, hasPercentSign)
	}

	scaled, ok := scaleAndRound(percent, 2, money.WholeBasisPoints)
	switch {
	case !ok || (isNegative && scaled != 0):
		return 0, fmt.Sprintf("The discount %s is outside 0 to 100", problem.Abbreviate(cell.Text))
	case !hasPercentSign && percent.Sign() > 0 && percent.Cmp(big.NewRat(1, 1)) < 0:
		return 0, fmt.Sprintf("The discount %s can be read in two ways. Write it with a %% sign", problem.Abbreviate(cell.Text))
	default:
		return int(scaled), ""
	}
}

// resolveStoredPercent returns the unrounded percentage behind a displayed one. A percent format
// displays the stored number times 100, while a literal "%" in a custom format does not scale it.
func resolveStoredPercent(stored, displayed *big.Rat, hasPercentSign bool) *big.Rat {
	scaled := new(big.Rat).Mul(stored, big.NewRat(100, 1))
	difference := new(big.Rat).Sub(scaled, displayed)
	if hasPercentSign && difference.Abs(difference).Cmp(big.NewRat(1, 1)) < 0 {
		return scaled
	}
	return stored
}
