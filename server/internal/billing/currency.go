package billing

import (
	"context"

	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
)

// ApplyCurrencyChange keeps the course's fees, typed amounts and rates per lesson as they were typed
// when the new currency has another number of decimals: 90.00 becomes 90, not 9000. The course must
// have no money record.
func (l *Ledger) ApplyCurrencyChange(ctx context.Context, oldCurrencyCode, newCurrencyCode string) error {
	exponent := money.GetMinorUnitDigits(newCurrencyCode) - money.GetMinorUnitDigits(oldCurrencyCode)
	if exponent == 0 {
		return nil
	}
	return l.queries.RescaleCoursePrices(ctx, store.RescaleCoursePricesParams{CourseID: l.course.ID, Exponent: exponent})
}
