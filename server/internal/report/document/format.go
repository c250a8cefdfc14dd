package document

import (
	"strconv"

	"github.com/bojanz/currency"

	"classtally/server/internal/money"
)

// Formatter writes values as text.
type Formatter struct {
	currencyCode string
	amounts      *currency.Formatter
}

// NewFormatter returns a Formatter whose amounts follow the BCP 47 tag locale and always have
// every decimal of the currency. An unknown or empty locale means English.
func NewFormatter(amountCurrency Currency, locale string) Formatter {
	amounts := currency.NewFormatter(currency.NewLocale(locale))
	amounts.SymbolMap[amountCurrency.Code] = amountCurrency.Symbol
	return Formatter{currencyCode: amountCurrency.Code, amounts: amounts}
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
		// The shortest form of the nearest float64 is the decimal itself, without trailing zeros.
		return strconv.FormatFloat(float64(value.Number)/100, 'f', -1, 64)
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
	amount, err := currency.NewAmountFromInt64(amountMinor, f.currencyCode)
	if err != nil {
		// The code has been withdrawn from ISO 4217, which package money has a form for.
		return money.Format(amountMinor, f.currencyCode)
	}
	return f.amounts.Format(amount)
}
