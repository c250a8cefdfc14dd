package billing

import (
	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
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
	// isCustomAMaximum means that the prorated amount applies when it is below customMinor.
	isCustomAMaximum bool
}

// isWithdrawn reports whether the enrollment covers no day at all.
func isWithdrawn(enrollment store.Enrollment) bool {
	return enrollment.EndDate != nil && enrollment.EndDate.Before(enrollment.StartDate)
}

// isArchived reports whether archiving its student or group is what ended the enrollment.
func isArchived(enrollment store.Enrollment) bool {
	return enrollment.StartDateBeforeArchive != nil
}

func coversMonth(enrollment store.Enrollment, month calendar.Month) bool {
	hasEnded := enrollment.EndDate != nil && enrollment.EndDate.Before(month.FirstDay())
	return !isWithdrawn(enrollment) && !hasEnded && !enrollment.StartDate.After(month.LastDay())
}

// getBilledPeriod applies the pricing chosen on joining to the first billing month, and the one
// chosen on leaving to the last month. In a month that is both, leaving decides, but its proration
// never exceeds an amount that was typed on joining.
func getBilledPeriod(enrollment store.Enrollment, month calendar.Month) billedPeriod {
	if !coversMonth(enrollment, month) || month.Before(enrollment.FirstBillingMonth) {
		return billedPeriod{}
	}
	mode, customMinor := api.MonthPricingModeProrated, int64(0)
	if month == enrollment.FirstBillingMonth {
		mode, customMinor = api.MonthPricingMode(enrollment.StartPricing), enrollment.StartAmountMinor
	}
	endDate := optional.GetOr(enrollment.EndDate, month.LastDay())
	endsEarly := endDate.Before(month.LastDay())
	isLastMonth := enrollment.EndDate != nil && endDate.Month() == month
	// The end pricing of an archived enrollment belongs to end_date_before_archive.
	hasEndPricing := isLastMonth && enrollment.EndPricing != string(api.MonthPricingModeProrated) && !isArchived(enrollment)
	if hasEndPricing {
		mode, customMinor = api.MonthPricingMode(enrollment.EndPricing), enrollment.EndAmountMinor
	}

	period := billedPeriod{
		isBilled: true, firstDay: month.FirstDay(), lastDay: month.LastDay(),
		isCustom: mode == api.MonthPricingModeCustom, customMinor: customMinor,
	}
	if mode == api.MonthPricingModeProrated || (endsEarly && !hasEndPricing) {
		period.firstDay = pickLatest(period.firstDay, enrollment.StartDate)
		period.lastDay = pickEarliest(period.lastDay, endDate)
		period.isCustomAMaximum = period.isCustom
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

// applyCustomAmount replaces the charge's override with the amount that was typed for period, if any.
func applyCustomAmount(charge *store.Charge, period billedPeriod) {
	charge.OverrideMinor = nil
	if period.isCustom && (!period.isCustomAMaximum || period.customMinor < computeBreakdownAmount(*charge)) {
		charge.OverrideMinor = &period.customMinor
	}
}

// updateOverride decides what becomes of a typed or adjusted amount when the billed period changes.
// A newly typed amount replaces an adjustment. Otherwise an adjustment stays only as a reduction,
// so that a change of dates never undoes a write-off.
func updateOverride(charge *store.Charge, before, after billedPeriod) {
	previousOverride := charge.OverrideMinor
	wasAdjusted := previousOverride != nil && (!before.isCustom || *previousOverride != before.customMinor)
	isNewlyTyped := after.isCustom && !after.isCustomAMaximum && (!before.isCustom || before.customMinor != after.customMinor)
	applyCustomAmount(charge, after)
	if wasAdjusted && !isNewlyTyped && (!after.isBilled || *previousOverride < computeActiveAmount(*charge)) {
		charge.OverrideMinor = previousOverride
	}
}

// suspendOverride stores the override for a restore, and keeps it only as a reduction.
func suspendOverride(charge *store.Charge) {
	charge.OverrideBeforeArchiveMinor = charge.OverrideMinor
	if computeActiveAmount(*charge) >= computeBreakdownAmount(*charge) {
		charge.OverrideMinor = nil
	}
}

func computeBreakdownAmount(charge store.Charge) int64 {
	return money.ComputeCharge(charge.FeeMinor, charge.DiscountBasisPoints, charge.ProratedCount, charge.ProratedTotal)
}

func computeActiveAmount(charge store.Charge) int64 {
	return optional.GetOr(charge.OverrideMinor, computeBreakdownAmount(charge))
}

func computeAmount(charge store.Charge) int64 {
	if charge.State != stateActive {
		return 0
	}
	return computeActiveAmount(charge)
}
