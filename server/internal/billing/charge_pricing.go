package billing

import (
	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/schedule"
)

// The values of charges.state, and charges.proration_unit of a whole month.
const (
	stateActive       = string(api.ChargeStateActive)
	stateFrozen       = string(api.ChargeStateFrozen)
	stateCancelled    = string(api.ChargeStateCancelled)
	prorationUnitNone = "none"
)

// billedPeriod is what an enrollment is charged for in one month. The zero value is nothing.
type billedPeriod struct {
	isBilled          bool
	firstDay, lastDay calendar.Date
	isCustom          bool
	customMinor       int64
}

// isWithdrawn reports whether the enrollment covers no day at all.
func isWithdrawn(enrollment store.Enrollment) bool {
	return enrollment.EndDate != nil && enrollment.EndDate.Before(enrollment.StartDate)
}

func coversMonth(enrollment store.Enrollment, month calendar.Month) bool {
	hasEnded := enrollment.EndDate != nil && enrollment.EndDate.Before(month.FirstDay())
	return !isWithdrawn(enrollment) && !hasEnded && !enrollment.StartDate.After(month.LastDay())
}

// getBilledPeriod applies the pricing chosen on joining to the first billing month, and the one
// chosen on leaving to the last month. In a month that is both, leaving decides.
func getBilledPeriod(enrollment store.Enrollment, month calendar.Month) billedPeriod {
	if !coversMonth(enrollment, month) || month.Before(enrollment.FirstBillingMonth) {
		return billedPeriod{}
	}
	period := billedPeriod{isBilled: true, firstDay: month.FirstDay(), lastDay: month.LastDay()}
	mode, customMinor := api.MonthPricingModeProrated, int64(0)
	if month == enrollment.FirstBillingMonth {
		mode, customMinor = api.MonthPricingMode(enrollment.StartPricing), enrollment.StartAmountMinor
	}
	if enrollment.EndDate != nil && enrollment.EndDate.Month() == month {
		// The end pricing of an archived enrollment belongs to end_date_before_archive.
		endMode := api.MonthPricingMode(enrollment.EndPricing)
		if endMode != api.MonthPricingModeProrated && enrollment.StartDateBeforeArchive == nil {
			mode, customMinor = endMode, enrollment.EndAmountMinor
		} else if enrollment.EndDate.Before(period.lastDay) {
			mode = api.MonthPricingModeProrated
		}
	}

	switch mode {
	case api.MonthPricingModeProrated:
		period.firstDay = pickLatest(period.firstDay, enrollment.StartDate)
		period.lastDay = pickEarliest(period.lastDay, valueOr(enrollment.EndDate, period.lastDay))
	case api.MonthPricingModeCustom:
		period.isCustom, period.customMinor = true, customMinor
	case api.MonthPricingModeFull:
	}
	return period
}

// setProration prorates by the schedule's lessons, or by days for a group without a schedule.
func setProration(charge *store.Charge, period billedPeriod, slots []schedule.Slot) {
	firstDay, lastDay := charge.Month.FirstDay(), charge.Month.LastDay()
	unit, count, total := api.ChargeProrationUnitDays, period.lastDay.DaysSince(period.firstDay)+1, lastDay.Day()
	if len(slots) > 0 && count < total {
		unit = api.ChargeProrationUnitLessons
		count = schedule.CountOccurrences(slots, period.firstDay, period.lastDay)
		total = schedule.CountOccurrences(slots, firstDay, lastDay)
	}
	charge.ProrationUnit, charge.ProratedCount, charge.ProratedTotal = string(unit), count, total
	if count == total {
		charge.ProrationUnit, charge.ProratedCount, charge.ProratedTotal = prorationUnitNone, 1, 1
	}
}

// updateOverride decides what becomes of a typed or adjusted amount when the billed period changes.
// An adjustment outlives the change only as a reduction, so that leaving never undoes a write-off.
func updateOverride(charge *store.Charge, before, after billedPeriod) {
	switch {
	case after.isCustom:
		charge.OverrideMinor = &after.customMinor
	case charge.OverrideMinor == nil:
	case before.isCustom && *charge.OverrideMinor == before.customMinor,
		after.isBilled && *charge.OverrideMinor >= computeBreakdownAmount(*charge):
		charge.OverrideMinor = nil
	}
}

func computeBreakdownAmount(charge store.Charge) int64 {
	return money.ComputeCharge(charge.FeeMinor, charge.DiscountBasisPoints, charge.ProratedCount, charge.ProratedTotal)
}

func computeAmount(charge store.Charge) int64 {
	if charge.State != stateActive {
		return 0
	}
	return valueOr(charge.OverrideMinor, computeBreakdownAmount(charge))
}
