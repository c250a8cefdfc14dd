// Package money is the exact arithmetic of charges, splits and salaries. Amounts are integers in
// a currency's minor unit, and every function rounds once.
package money

import (
	"cmp"
	"math/big"
	"slices"
)

const (
	// MaxAmountMinor is the largest amount of a single record.
	MaxAmountMinor = 1_000_000_000_000
	// WholeBasisPoints is 100%.
	WholeBasisPoints = 10_000
)

// ComputeCharge returns feeMinor less the discount, for count out of total lessons or days.
func ComputeCharge(feeMinor int64, discountBasisPoints, count, total int) int64 {
	return multiplyByFraction(feeMinor, int64(WholeBasisPoints-discountBasisPoints)*int64(count), WholeBasisPoints*int64(total))
}

// ApplyRate returns basisPoints of amountMinor, which may be negative. It is the percent salary.
func ApplyRate(amountMinor int64, basisPoints int) int64 {
	// Running totals call this for every teacher and month, so it avoids big.Int. Dividing first
	// keeps both products within int64.
	quotient, remainder := amountMinor/WholeBasisPoints, amountMinor%WholeBasisPoints
	half := int64(cmp.Compare(amountMinor, 0)) * WholeBasisPoints / 2
	return quotient*int64(basisPoints) + (remainder*int64(basisPoints)+half)/WholeBasisPoints
}

// ComputeShare returns partMinor as basis points of totalMinor, or 0 when totalMinor is 0.
func ComputeShare(partMinor, totalMinor int64) int {
	if totalMinor == 0 {
		return 0
	}
	return int(multiplyByFraction(partMinor, WholeBasisPoints, totalMinor))
}

// multiplyByFraction rounds half away from zero. The product may exceed int64; the result may not.
func multiplyByFraction(value, numerator, denominator int64) int64 {
	product := multiply(value, numerator)
	quotient, remainder := new(big.Int).QuoRem(product, big.NewInt(denominator), new(big.Int))
	if multiply(remainder.Int64(), 2).CmpAbs(big.NewInt(denominator)) >= 0 {
		return quotient.Int64() + int64(product.Sign())
	}
	return quotient.Int64()
}

func multiply(factors ...int64) *big.Int {
	product := big.NewInt(1)
	for _, factor := range factors {
		product.Mul(product, big.NewInt(factor))
	}
	return product
}

// apportion divides totalMinor in proportion to positive weights, by largest remainder. A tie
// goes to the larger weight, then to the lower index.
func apportion(totalMinor int64, weights []*big.Int) []int64 {
	weightSum := sumWeights(weights)
	amounts := make([]int64, len(weights))
	remainders := make([]*big.Int, len(weights))
	indexes := make([]int, len(weights))
	undistributedMinor := totalMinor
	for index, weight := range weights {
		product := new(big.Int).Mul(big.NewInt(totalMinor), weight)
		quotient, remainder := product.QuoRem(product, weightSum, new(big.Int))
		amounts[index], remainders[index], indexes[index] = quotient.Int64(), remainder, index
		undistributedMinor -= amounts[index]
	}
	slices.SortFunc(indexes, func(a, b int) int {
		return cmp.Or(remainders[b].Cmp(remainders[a]), weights[b].Cmp(weights[a]), cmp.Compare(a, b))
	})
	for _, index := range indexes[:undistributedMinor] {
		amounts[index]++
	}
	return amounts
}

func sumWeights(weights []*big.Int) *big.Int {
	sum := new(big.Int)
	for _, weight := range weights {
		sum.Add(sum, weight)
	}
	return sum
}
