package document

import (
	"strconv"

	"github.com/bojanz/currency"
)

// Formatter writes values as text.
type Formatter struct {
	currency Currency
	amounts  *currency.Formatter
}

// NewFormatter returns a Formatter whose amounts follow the BCP 47 tag locale and always have
// every decimal of the currency. An unknown or empty locale means English.
func NewFormatter(amountCurrency Currency, locale string) Formatter {
	amounts := currency.NewFormatter(currency.NewLocale(locale))
	amounts.MinDigits = uint8(amountCurrency.MinorUnitDigits)
	amounts.MaxDigits = amounts.MinDigits
	amounts.SymbolMap[amountCurrency.Code] = amountCurrency.Symbol
	return Formatter{currency: amountCurrency, amounts: amounts}
}

// Format returns the text of value.
func (f Formatter) Format(value Value) string {
	switch value.Kind {
	case KindCount, KindSerial:
		return strconv.FormatInt(value.Number, 10)
	case KindAmount:
		return f.FormatAmount(value.Number)
	case KindPercent:
		// Rates are shown in whole percents, as on the screens.
		return strconv.FormatInt((value.Number+50)/100, 10) + "%"
	case KindScore:
		return FormatHundredths(value.Number)
	case KindDate:
		return value.Date.Format(DateLayout)
	case KindMonth:
		return value.Date.Format(MonthLayout)
	default:
		return value.Text
	}
}

// FormatAmount returns amountMinor with the currency's symbol.
func (f Formatter) FormatAmount(amountMinor int64) string {
	decimal := FormatDecimal(amountMinor, f.currency.MinorUnitDigits)
	amount, err := currency.NewAmount(decimal, f.currency.Code)
	if err != nil {
		// The code has been withdrawn from ISO 4217 since the course chose it.
		return decimal + " " + f.currency.Code
	}
	return f.amounts.Format(amount)
}
