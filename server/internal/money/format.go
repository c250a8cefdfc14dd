package money

import (
	"fmt"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/bojanz/currency"
	"golang.org/x/text/language"
)

// Unicode's Currency Symbols block.
const (
	firstCurrencySign = '\u20a0'
	lastCurrencySign  = '\u20cf'
)

var englishLocale = currency.NewLocale("en")

// GetMinorUnitDigits returns the number of decimals of an ISO 4217 currency.
func GetMinorUnitDigits(currencyCode string) int {
	digits, _ := currency.GetDigits(currencyCode)
	return int(digits)
}

// GetSymbol returns the English symbol of a currency, or its code. English has no symbol for
// currencies such as AZN and TRY, which get the sign that their own country uses.
func GetSymbol(currencyCode string) string {
	symbol, isKnown := currency.GetSymbol(currencyCode, englishLocale)
	if !isKnown || symbol != currencyCode {
		return symbol
	}
	// A currency code starts with the ISO 3166 code of its country.
	country := currencyCode[:2]
	countryLanguage, _ := language.Make("und-" + country).Base()
	localSymbol, _ := currency.GetSymbol(currencyCode, currency.NewLocale(countryLanguage.String()+"-"+country))
	if sign, _ := utf8.DecodeRuneInString(localSymbol); sign >= firstCurrencySign && sign <= lastCurrencySign {
		return localSymbol
	}
	return symbol
}

// Format returns an amount for people to read, such as ₼1,200.50.
func Format(amountMinor int64, currencyCode string) string {
	amount, err := currency.NewAmountFromInt64(amountMinor, currencyCode)
	if err != nil {
		// The library drops currencies that ISO withdraws, and a course may still hold one.
		return strconv.FormatInt(amountMinor, 10) + " minor units of " + currencyCode
	}
	formatter := currency.NewFormatter(englishLocale)
	formatter.SymbolMap[currencyCode] = GetSymbol(currencyCode)
	return formatter.Format(amount)
}

// FormatPercent returns basisPoints, which must not be negative, as a percentage such as 12.5%.
func FormatPercent(basisPoints int) string {
	decimal := fmt.Sprintf("%d.%02d", basisPoints/100, basisPoints%100)
	return strings.TrimSuffix(strings.TrimRight(decimal, "0"), ".") + "%"
}
