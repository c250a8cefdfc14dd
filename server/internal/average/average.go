// Package average rounds attendance rates and mean scores, so that screens and reports agree.
package average

import "classtally/server/internal/money"

// ComputeMean returns total / count rounded half up, or nil when count is 0. Neither may be negative.
func ComputeMean[Integer int | int64](total, count Integer) *int {
	if count == 0 {
		return nil
	}
	return new(int((2*total + count) / (2 * count)))
}

// ComputeRate returns partCount as basis points of totalCount, or nil when totalCount is 0.
func ComputeRate[Integer int | int64](partCount, totalCount Integer) *int {
	return ComputeMean(partCount*money.WholeBasisPoints, totalCount)
}
