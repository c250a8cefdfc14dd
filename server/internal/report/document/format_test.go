package document_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/report/document"
)

func TestFormatAmountKeepsEveryDecimalOfTheCurrency(t *testing.T) {
	t.Parallel()
	dollar := document.Currency{Code: "USD", Symbol: "$", MinorUnitDigits: 2}
	cases := []struct {
		currency    document.Currency
		locale      string
		amountMinor int64
		expected    string
	}{
		{dollar, "", 9000, "$90.00"},
		{dollar, "", -5, "-$0.05"},
		{dollar, "de-DE", 1250000000, "12.500.000,00\u00a0$"},
		{dollar, "zz-unknown", 120050, "$1,200.50"},
		{document.Currency{Code: "JPY", Symbol: "¥"}, "", 1200, "¥1,200"},
		{document.Currency{Code: "KWD", Symbol: "KD", MinorUnitDigits: 3}, "", 1200, "KD\u00a01.200"},
	}
	for _, testCase := range cases {
		actual := document.NewFormatter(testCase.currency, testCase.locale).FormatAmount(testCase.amountMinor)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestFormatDropsTheTrailingZerosOfAScore(t *testing.T) {
	t.Parallel()
	for hundredths, expected := range map[int]string{0: "0", 5: "0.05", 3450: "34.5", 10000: "100"} {
		assert.Equal(t, expected, document.Formatter{}.Format(document.Score(hundredths)))
	}
}
