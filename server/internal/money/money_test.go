package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/money"
)

func TestComputeCharge(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		feeMinor                          int64
		discountBasisPoints, count, total int
		expected                          int64
	}{
		"100 less 10%":                   {10000, 1000, 1, 1, 9000},
		"a half rounds up":               {6410, 1500, 1, 1, 5449},
		"3 of 9 lessons":                 {12000, 1000, 3, 9, 3600},
		"rounds once, not per step":      {101, 5000, 1, 2, 25},
		"a full discount":                {10000, 10000, 1, 1, 0},
		"the largest fee does not wrap":  {money.MaxAmountMinor, 0, 1550, 3100, money.MaxAmountMinor / 2},
		"no remaining lesson costs zero": {10000, 0, 0, 9, 0},
	}
	for name, testCase := range testCases {
		actual := money.ComputeCharge(testCase.feeMinor, testCase.discountBasisPoints, testCase.count, testCase.total)
		assert.Equal(t, testCase.expected, actual, name)
	}
}

func TestApplyRateReturnsThePercentage(t *testing.T) {
	t.Parallel()
	assert.Equal(t, int64(20000), money.ApplyRate(50000, 4000))
}

func TestApplyRateRoundsHalfAwayFromZero(t *testing.T) {
	t.Parallel()
	assert.Equal(t, int64(51), money.ApplyRate(101, 5000))
	assert.Equal(t, int64(-51), money.ApplyRate(-101, 5000))
}

func TestFormat(t *testing.T) {
	t.Parallel()
	expectedByCurrency := map[string]string{
		"USD": "-$1,200.50",
		"AZN": "-₼1,200.50",
		"TRY": "-₺1,200.50",
		"KZT": "-₸1,200.50",
		"JPY": "-¥120,050",
		"KWD": "-KWD\u00a0120.050",
	}
	for currencyCode, expected := range expectedByCurrency {
		assert.Equal(t, expected, money.Format(-120050, currencyCode))
	}
}

func TestFormatPercentOmitsTrailingZeros(t *testing.T) {
	t.Parallel()
	for basisPoints, expected := range map[int]string{0: "0%", 5: "0.05%", 1250: "12.5%", 10000: "100%"} {
		assert.Equal(t, expected, money.FormatPercent(basisPoints))
	}
}
